import {
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../../test/builders/recordBuilders';
import { addDays } from '../../calendar/localDate';
import { buildMovementLibrary } from '../../movement/movementLibrary';
import { DEFAULT_PREFERENCES } from '../../preferences/preferences';
import { buildHistoryOutline } from '../plan/buildHistoryOutline';

const MONDAY = '2026-06-01';
const THURSDAY = '2026-06-04';

function buildWeeklySessions(firstDate, name, movementIds, exercise = {}) {
  return [0, 7, 14].map(offset =>
    buildSession({
      name,
      date: addDays(firstDate, offset),
      exercises: movementIds.map(movementId => buildSessionExercise({ movementId, ...exercise })),
    }),
  );
}

function buildDays(...sessions) {
  return buildHistoryOutline(sessions.flat(), buildMovementLibrary([]), DEFAULT_PREFERENCES)?.days;
}

it('puts each routine on its usual weekday', () => {
  const days = buildDays(
    buildWeeklySessions(THURSDAY, 'Pull', ['deadlift', 'pull-up']),
    buildWeeklySessions(MONDAY, 'Push', ['bench-press']),
  );
  expect(days).toMatchObject([
    { name: 'Push', weekday: 1, exercises: [{ movementId: 'bench-press' }] },
    {
      name: 'Pull',
      weekday: 4,
      exercises: [{ movementId: 'deadlift' }, { movementId: 'pull-up' }],
    },
  ]);
});

it('separates and renames routines that share a default name', () => {
  const days = buildDays(
    buildWeeklySessions(MONDAY, 'Evening Workout', ['bench-press']),
    buildWeeklySessions(THURSDAY, 'Evening Workout', ['front-squat']),
  );
  expect(days.map(day => day.name)).toEqual(['Chest', 'Legs']);
});

it('repeats a routine that is done twice a week', () => {
  const days = buildDays(
    ...[MONDAY, THURSDAY].map(date => buildWeeklySessions(date, 'Full', ['deadlift'])),
  );
  expect(days.map(day => day.weekday)).toEqual([1, 4]);
});

it('leaves out a routine that was dropped', () => {
  const days = buildDays(
    buildWeeklySessions(addDays(MONDAY, -28), 'Old', ['deadlift']),
    buildWeeklySessions(MONDAY, 'New', ['bench-press']),
  );
  expect(days.map(day => day.name)).toEqual(['New']);
});

it('takes the set count and rep range from the heaviest working sets', () => {
  const sets = [
    buildSet({ kind: 'warmup', weight: buildWeight(20), reps: 15 }),
    buildSet({ weight: buildWeight(40), reps: 3 }),
    buildSet({ reps: 10 }),
    buildSet({ reps: 6 }),
    buildSet({ kind: 'drop', weight: buildWeight(40), reps: 20 }),
  ];
  const [day] = buildDays(
    buildWeeklySessions(MONDAY, 'Push', ['bench-press'], { sets, restSec: 150 }),
  );
  expect(day.exercises[0]).toMatchObject({
    setCount: 2,
    repMin: 6,
    repMax: 10,
    restSec: 150,
    startingWeight: null,
  });
});

it('clamps reps and rest to the limits of a plan', () => {
  const exercise = { sets: [buildSet({ reps: 200 })], restSec: 5 };
  const [day] = buildDays(buildWeeklySessions(MONDAY, 'Push', ['bench-press'], exercise));
  expect(day.exercises[0]).toMatchObject({ repMin: 50, repMax: 50, restSec: 15 });
});

it('builds no plan from warm-ups alone', () => {
  const sets = [buildSet({ kind: 'warmup' })];
  expect(buildDays(buildWeeklySessions(MONDAY, 'Push', ['bench-press'], { sets }))).toBeUndefined();
});
