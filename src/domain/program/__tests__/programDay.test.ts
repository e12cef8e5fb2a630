import { buildExercise } from '../../../../test/builders/recordBuilders';
import { MOVEMENT_CATALOG } from '../../../data/movements/catalog';
import { groupDayExercises } from '../dayGroups';
import { estimateDayMinutes } from '../estimateDayMinutes';

describe('groupDayExercises', () => {
  it('puts a pair at the index of its earlier member', () => {
    const day = { exerciseIds: ['a', 'b', 'c', 'd'], pairs: [['d', 'b']] };

    expect(groupDayExercises(day)).toEqual([['a'], ['d', 'b'], ['c']]);
  });
});

describe('estimateDayMinutes', () => {
  const exercises = [
    buildExercise({ id: 'a' }),
    buildExercise({ id: 'b', restSec: 120 }),
    buildExercise({ id: 'timed', movementId: 'plank', repMin: 120, repMax: 120 }),
  ];

  it.each([
    ['an empty day', 0, [], []],
    ['two singles', 25, ['a', 'b'], []],
    ['a pair', 20, ['a', 'b'], [['a', 'b']]],
    ['a timed exercise', 15, ['timed'], []],
  ])('estimates %s at %i minutes', (_, expected, exerciseIds, pairs) => {
    expect(estimateDayMinutes({ exerciseIds, pairs }, exercises, MOVEMENT_CATALOG)).toBe(expected);
  });
});
