import { matchMovementName } from '../../../domain/movement/matchMovementName';
import { MUSCLE_GROUP_BY_MUSCLE } from '../../../domain/movement/movement';
import { getCatalogMovement, MOVEMENT_CATALOG } from '../catalog';

const movements = [...MOVEMENT_CATALOG.values()];

describe('MOVEMENT_CATALOG', () => {
  it('holds at least 170 movements', () => {
    expect(movements.length).toBeGreaterThanOrEqual(170);
  });

  it.each([
    ['a kebab-case id', ({ id }) => /^[a-z]+(-[a-z]+)*$/.test(id)],
    ['a one-line cue', ({ cue }) => /^.{20,80}$/.test(cue)],
    [
      'the group of its first muscle',
      ({ muscleGroup, primaryMuscles }) =>
        muscleGroup === MUSCLE_GROUP_BY_MUSCLE[primaryMuscles[0]],
    ],
    [
      'a name and aliases that match only itself',
      ({ id, name, aliases, equipment }) =>
        [name, ...aliases].every(
          text =>
            matchMovementName(text, MOVEMENT_CATALOG)?.id === id &&
            matchMovementName(text, MOVEMENT_CATALOG, equipment)?.id === id,
        ),
    ],
  ])('gives every movement %s', (_, isValid) => {
    expect(movements.filter(movement => !isValid(movement)).map(({ id }) => id)).toEqual([]);
  });

  it('classes no EZ-bar, trap bar or landmine lift as a barbell lift', () => {
    const specialtyLifts = movements.filter(({ id }) =>
      /^(ez-bar|t-bar|trap-bar|landmine)/.test(id),
    );

    expect(new Set(specialtyLifts.map(({ equipment }) => equipment))).toEqual(
      new Set(['specialtyBar']),
    );
  });
});

describe('getCatalogMovement', () => {
  it('throws for an unknown id', () => {
    expect(() => getCatalogMovement('unknown')).toThrow('received unknown');
  });
});
