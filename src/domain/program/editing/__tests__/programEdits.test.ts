import {
  buildExercise,
  buildProgram,
  buildProgramDay,
} from '../../../../../test/builders/recordBuilders';
import { getCatalogMovement } from '../../../../data/movements/catalog';
import { WEEKDAYS } from '../../../calendar/localDate';
import { DEFAULT_PREFERENCES } from '../../../preferences/preferences';
import { createReplacementExercise } from '../createExercise';
import {
  addExercise,
  ensureDay,
  moveExercise,
  replaceExercise,
  setDayWeekday,
  shareExercise,
} from '../programEdits';

const records = {
  program: buildProgram({
    days: [
      buildProgramDay({
        id: 'upper',
        weekday: 1,
        exerciseIds: ['bench', 'row'],
        pairs: [['bench', 'row']],
      }),
      buildProgramDay({ id: 'lower', weekday: 4 }),
    ],
  }),
  exercises: [
    buildExercise({ id: 'bench' }),
    buildExercise({ id: 'row', movementId: 'barbell-row' }),
  ],
};

function listDayExerciseIds({ program }) {
  return program.days.map(day => day.exerciseIds);
}

test('moving a partner to another day unpairs both', () => {
  expect(moveExercise(records, 'bench', 'upper', 'lower').program.days).toMatchObject([
    { exerciseIds: ['row'], pairs: [] },
    { exerciseIds: ['bench'], pairs: [] },
  ]);
});

test('moving to a deleted day keeps the exercise', () => {
  expect(moveExercise(records, 'bench', 'upper', 'deleted')).toEqual(records);
});

test('sharing a deleted exercise changes nothing', () => {
  expect(shareExercise(records, 'deleted', 'lower')).toEqual(records);
});

test('adding the movement of another day shares its exercise', () => {
  const edited = addExercise(records, 'lower', buildExercise({ id: 'new' }));
  expect(listDayExerciseIds(edited)).toEqual([['bench', 'row'], ['bench']]);
});

test('adding a movement to its own day again creates a second exercise', () => {
  const edited = addExercise(records, 'upper', buildExercise({ id: 'new' }));
  expect(listDayExerciseIds(edited)).toEqual([['bench', 'row', 'new'], []]);
});

test('replacing a shared exercise changes one day', () => {
  const shared = shareExercise(records, 'bench', 'lower');
  const edited = replaceExercise(shared, 'upper', 'bench', buildExercise({ id: 'new' }));
  expect(listDayExerciseIds(edited)).toEqual([['new', 'row'], ['bench']]);
});

test('taking the weekday of another day swaps the two', () => {
  expect(setDayWeekday(records, 'upper', 4).program.days.map(day => day.weekday)).toEqual([4, 1]);
});

test.each([
  [[1, 5], 5],
  [[1, 4], 2],
])('a new day with gym days %j takes weekday %i', (gymDays, weekday) => {
  expect(ensureDay(records, 'new', gymDays).program.days[2]).toMatchObject({
    name: 'Day 3',
    weekday,
  });
});

test('a program with seven days gains no eighth', () => {
  const program = buildProgram({ days: WEEKDAYS.map(weekday => buildProgramDay({ weekday })) });
  expect(ensureDay({ program, exercises: [] }, 'new', []).program.days).toHaveLength(7);
});

test.each([
  ['dumbbell-bench-press', { setCount: 5, repMin: 3, repMax: 5, increment: { value: '2' } }],
  ['plank', { setCount: 5, repMin: 30, repMax: 60 }],
])('replacing a barbell lift with %s keeps the settings that apply', (movementId, expected) => {
  const replacement = createReplacementExercise(
    'new',
    getCatalogMovement(movementId),
    DEFAULT_PREFERENCES,
    {
      exercise: buildExercise({ setCount: 5, repMin: 3, repMax: 5 }),
      movement: getCatalogMovement('bench-press'),
    },
  );
  expect(replacement).toMatchObject(expected);
});
