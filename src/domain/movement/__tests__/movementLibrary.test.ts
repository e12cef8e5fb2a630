import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { formatEquipmentSet } from '../movementLabels';
import { buildMovementLibrary } from '../movementLibrary';
import { getTrainedMuscles, listMuscleGroups } from '../trainedMuscles';

const noteRecord = { id: 'leg-press', definition: null, note: 'Seat 4', isArchived: false };

describe('buildMovementLibrary', () => {
  it('adds a note to a catalog movement', () => {
    expect(buildMovementLibrary([noteRecord]).get('leg-press')).toMatchObject({
      name: 'Leg Press',
      note: 'Seat 4',
      isCustom: false,
    });
  });

  it('adds a custom movement', () => {
    expect(buildMovementLibrary([buildCustomMovementRecord()]).get('custom')).toMatchObject({
      name: 'Svend Press',
      isCustom: true,
    });
  });

  it('ignores the note of an unknown movement', () => {
    expect(buildMovementLibrary([{ ...noteRecord, id: 'unknown' }]).has('unknown')).toBe(false);
  });
});

describe('the muscles of several movements', () => {
  const library = buildMovementLibrary([]);
  const movements = ['bench-press', 'triceps-pushdown', 'cable-fly'].map(id => library.get(id));

  it('omits a primary muscle from the secondary muscles', () => {
    expect(getTrainedMuscles(movements)).toEqual({
      primaryMuscles: ['chest', 'triceps'],
      secondaryMuscles: ['shoulders'],
    });
  });

  it('lists each muscle group once', () => {
    expect(listMuscleGroups(movements)).toEqual(['chest', 'arms']);
  });
});

describe('formatEquipmentSet', () => {
  it.each([
    [['barbell', 'dumbbell', 'machine', 'cable'], 'Full gym'],
    [[], 'Bodyweight only'],
    [['bodyweight', 'dumbbell'], 'Dumbbells'],
    [['band', 'dumbbell', 'barbell'], 'Barbell, Dumbbells +1'],
  ])('formats %j as %s', (equipment, expected) => {
    expect(formatEquipmentSet(equipment)).toBe(expected);
  });
});
