import { buildOutlineDay, buildOutlineExercise } from '../../../../test/builders/outlineBuilders';
import { buildWeight } from '../../../../test/builders/recordBuilders';
import { MOVEMENT_CATALOG } from '../../../data/movements/catalog';
import { createExerciseSettingsSchema } from '../exerciseValidation';
import { createProgramOutlineSchema } from '../programValidation';

function listIssues(result) {
  return result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('createExerciseSettingsSchema', () => {
  function parseSettings(overrides, loadType = 'external') {
    return createExerciseSettingsSchema(loadType).safeParse(buildOutlineExercise(overrides));
  }

  it.each([
    { setCount: 1, repMin: 1, repMax: 1, restSec: 15, startingWeight: buildWeight(0) },
    { setCount: 20, repMin: 50, repMax: 50, restSec: 600, startingWeight: buildWeight(1000) },
  ])('accepts the limits %j', overrides => {
    expect(listIssues(parseSettings(overrides))).toEqual([]);
  });

  it.each([
    [{ setCount: 0 }, 'setCount: Enter 1 to 20 sets.'],
    [{ setCount: 21 }, 'setCount: Enter 1 to 20 sets.'],
    [{ setCount: NaN }, 'setCount: Enter 1 to 20 sets.'],
    [{ setCount: 2.5 }, 'setCount: Enter a whole number.'],
    [{ repMin: 0 }, 'repMin: Enter 1 to 50 reps.'],
    [{ repMax: 51 }, 'repMax: Enter 1 to 50 reps.'],
    [{ repMin: 13 }, 'repMin: The minimum can’t be above the maximum.'],
    [{ restSec: 14 }, 'restSec: Enter 15 to 600 seconds.'],
    [{ restSec: 601 }, 'restSec: Enter 15 to 600 seconds.'],
    [{ increment: buildWeight(0) }, 'increment: Enter an increment above 0.'],
    [{ increment: buildWeight('abc') }, 'increment: Enter a number, such as 62.5.'],
    [{ startingWeight: buildWeight(1000.5) }, 'startingWeight: Enter a weight from 0 to 1,000 kg.'],
  ])('rejects %j at the field', (overrides, expectedIssue) => {
    expect(listIssues(parseSettings(overrides))).toEqual([expectedIssue]);
  });

  it.each([
    [600, []],
    [601, ['repMax: Enter 1 to 600 seconds.']],
  ])('for a timed maximum of %i reports %j', (repMax, expected) => {
    expect(listIssues(parseSettings({ repMax }, 'timed'))).toEqual(expected);
  });

  it('normalizes a decimal comma', () => {
    expect(parseSettings({ startingWeight: buildWeight('62,5') }).data.startingWeight).toEqual(
      buildWeight(62.5),
    );
  });
});

describe('createProgramOutlineSchema', () => {
  const schema = createProgramOutlineSchema(MOVEMENT_CATALOG);

  it('returns a valid outline unchanged', () => {
    const outline = { name: 'x'.repeat(80), days: [buildOutlineDay({ pairs: [[0, 1]] })] };

    expect(schema.parse(outline)).toEqual(outline);
  });

  it.each([
    ['a blank name', { name: ' ' }, 'name'],
    ['an 81-character name', { name: 'x'.repeat(81) }, 'name'],
    ['a repeated weekday', { weekday: 1 }, 'weekday'],
    ['a self-pair', { pairs: [[0, 0]] }, 'pairs'],
    ['a partner outside the day', { pairs: [[0, 2]] }, 'pairs'],
    [
      'an exercise in two pairs',
      {
        pairs: [
          [0, 1],
          [1, 0],
        ],
      },
      'pairs',
    ],
    [
      'an unknown movement',
      { exercises: [buildOutlineExercise({ movementId: 'unknown' })] },
      'exercises.0.movementId',
    ],
    ['60 reps', { exercises: [buildOutlineExercise({ repMax: 60 })] }, 'exercises.0.repMax'],
  ])('rejects a day with %s', (_, overrides, expectedPath) => {
    const days = [buildOutlineDay(), buildOutlineDay({ weekday: 2, ...overrides })];

    expect(listIssues(schema.safeParse({ name: 'Plan', days }))).toEqual([
      expect.stringContaining(`days.1.${expectedPath}:`),
    ]);
  });
});
