import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { buildMovementLibrary } from '../movementLibrary';
import { areAntagonists, listSwapCandidates, rankPairCandidates } from '../relatedMovements';

const library = buildMovementLibrary([
  buildCustomMovementRecord({ id: 'archived', isArchived: true }),
]);
const benchPress = library.get('bench-press');

describe('listSwapCandidates', () => {
  it.each([
    [['barbell', 'dumbbell'], 'dumbbell-bench-press'],
    [['cable'], 'cable-chest-press'],
    [[], 'push-up'],
  ])('with %j available ranks %s first', (equipment, expectedId) => {
    expect(listSwapCandidates(benchPress, library, equipment)[0].id).toBe(expectedId);
  });

  it.each(['bench-press', 'archived', 'back-squat'])('omits %s for the bench press', id => {
    expect(listSwapCandidates(benchPress, library, [])).not.toContain(library.get(id));
  });
});

describe('areAntagonists', () => {
  it.each([
    ['triceps-pushdown', 'dumbbell-curl', true],
    ['overhead-press', 'lat-pulldown', true],
    ['back-squat', 'deadlift', false],
    ['bench-press', 'overhead-press', false],
  ])('for %s and %s returns %s', (a, b, expected) => {
    expect(areAntagonists(library.get(a), library.get(b))).toBe(expected);
  });
});

describe('rankPairCandidates', () => {
  it('ranks the opposing pattern above the opposing muscle', () => {
    const candidates = ['plank', 'lat-pulldown', 'barbell-row'].map(id => ({
      movement: library.get(id),
    }));

    expect(rankPairCandidates(benchPress, candidates).map(({ movement }) => movement.id)).toEqual([
      'barbell-row',
      'lat-pulldown',
      'plank',
    ]);
  });
});
