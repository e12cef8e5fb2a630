import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { matchMovementName } from '../matchMovementName';
import { buildMovementLibrary } from '../movementLibrary';

const library = buildMovementLibrary([buildCustomMovementRecord({ name: 'Spider Curl' })]);

describe('matchMovementName', () => {
  it.each([
    ['Bench Press (Barbell)', 'bench-press'],
    ['Flat Barbell Bench Press', 'bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Bicep Curl (Cable)', 'cable-curl'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['EZ-Bar Skullcrusher', 'ez-bar-skull-crusher'],
    ['Cable Flyes (High to Low)', 'high-to-low-cable-fly'],
    ['Cable Flyes (Low to High)', 'low-to-high-cable-fly'],
  ])('matches "%s" to %s', (name, expectedId) => {
    expect(matchMovementName(name, library).id).toBe(expectedId);
  });

  it.each([
    'Bench Press (Band)',
    'Zercher Squat (Barbell)',
    'Pull Up (Band)',
    'Leg Curl',
    'Press',
    '()',
    '',
  ])('matches nothing to "%s"', name => {
    expect(matchMovementName(name, library)).toBeUndefined();
  });

  it.each([
    ['Bench Press', 'dumbbell', 'dumbbell-bench-press'],
    ['Pull-Up', 'bodyweight', 'pull-up'],
    ['Hammer Curl', 'band', undefined],
  ])('matches "%s" with %s equipment to %s', (name, equipment, expectedId) => {
    expect(matchMovementName(name, library, equipment)?.id).toBe(expectedId);
  });

  it('prefers a custom movement to a catalog movement of the same name', () => {
    expect(matchMovementName('spider curls', library).id).toBe('custom');
  });
});
