import { buildExercise, buildWeight } from '../../../../../test/builders/recordBuilders';
import {
  buildExerciseFormValues,
  createExerciseFormSchema,
  pickEditedSettings,
} from '../exerciseForm';

function parseForm(changes) {
  const values = { ...buildExerciseFormValues(buildExercise(), 'kg'), ...changes };
  return createExerciseFormSchema('external', 'kg').safeParse(values);
}

test.each([
  ['setCount', ''],
  ['setCount', '2.5'],
  ['setCount', '1e1'],
  ['repMin', '13'],
  ['repMax', '51'],
  ['startingWeight', '1000.5'],
  ['startingWeight', 'heavy'],
  ['increment', '0'],
  ['increment', ''],
  ['restSec', '14'],
])('reports %s "%s" at its field', (name, text) => {
  expect(parseForm({ [name]: text }).error.issues.map(issue => issue.path)).toEqual([[name]]);
});

test.each([
  [{ startingWeight: ' ' }, { startingWeight: null, unit: null }],
  [{ startingWeight: '62,5' }, { startingWeight: buildWeight(62.5) }],
  [
    { unit: 'lb', increment: '5' },
    { unit: 'lb', increment: buildWeight(5, 'lb') },
  ],
])('parses %j to %j', (changes, expected) => {
  expect(parseForm(changes).data).toMatchObject(expected);
});

test('converts the weights to the chosen unit', () => {
  const exercise = buildExercise({ startingWeight: buildWeight(100) });
  expect(buildExerciseFormValues(exercise, 'kg', 'lb')).toMatchObject({
    startingWeight: '220.5',
    increment: '5',
  });
});

test.each([
  [{}, {}],
  [{ setCount: '5' }, { setCount: 5 }],
  [{ unit: 'lb' }, { unit: 'lb' }],
  [{ increment: '10' }, { increment: buildWeight(10, 'lb') }],
  [{ startingWeight: '' }, { startingWeight: null }],
])('editing %j of a kg exercise shown in lb changes only %j', (changes, expected) => {
  const exercise = buildExercise({ startingWeight: buildWeight(100), increment: buildWeight(2) });
  const values = { ...buildExerciseFormValues(exercise, 'lb'), ...changes };
  const submitted = createExerciseFormSchema('external', 'lb').parse(values);
  expect(pickEditedSettings(exercise, values, submitted, 'lb')).toEqual(expected);
});
