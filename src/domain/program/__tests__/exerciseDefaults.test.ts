import { getCatalogMovement } from '../../../data/movements/catalog';
import { getDefaultExerciseSettings } from '../exerciseDefaults';

describe('getDefaultExerciseSettings', () => {
  it.each([
    ['bench-press', 'strength', 4, 6, 180],
    ['bench-press', 'muscle', 8, 12, 90],
    ['bench-press', 'lean', 8, 15, 90],
    ['bench-press', 'fitness', 10, 15, 90],
    ['lat-pulldown', 'strength', 6, 10, 120],
    ['romanian-deadlift', 'strength', 6, 10, 120],
    ['deadlift', 'strength', 4, 6, 180],
    ['lateral-raise', 'strength', 8, 12, 90],
    ['deadlift', 'fitness', 5, 8, 120],
    ['snatch', 'muscle', 2, 3, 180],
    ['plank', 'strength', 30, 60, 90],
  ])('gives %s for %s a range of %i–%i and %i s of rest', (id, goal, repMin, repMax, restSec) => {
    expect(getDefaultExerciseSettings(getCatalogMovement(id), goal, 'kg')).toMatchObject({
      repMin,
      repMax,
      restSec,
    });
  });

  it.each([
    ['bench-press', '2.5', 'kg'],
    ['bench-press', '5', 'lb'],
    ['dumbbell-curl', '2', 'kg'],
    ['leg-press', '10', 'lb'],
    ['assisted-dip', '5', 'kg'],
  ])('gives %s an increment of %s %s', (id, value, unit) => {
    expect(getDefaultExerciseSettings(getCatalogMovement(id), 'muscle', unit).increment).toEqual({
      value,
      unit,
    });
  });
});
