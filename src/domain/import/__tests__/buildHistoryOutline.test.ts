import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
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
const LIBRARY = buildMovementLibrary([
  buildCustomMovementRecord({
    id: 'aerobics',
    name: 'Aerobics',
    muscleGroup: null,
    loadType: 'timed',
  }),
]);

function buildWeeklySessions(firstDate, name, movementIds, exercise = {}) {
  return [0, 7, 14].map(offset =>
    buildSession({
      name,
      date: addDays(firstDate, offset),
      exercises: movementIds.map(movementId => buildSessionExercise({ movementId, ...exercise })),
    }),
  );
}

function buildSingleSession(dayOffset, name, movementId) {
  const exercises = [buildSessionExercise({ movementId })];
  return buildSession({ name, date: addDays(MONDAY, dayOffset), exercises });
}

function buildDays(...sessions) {
  return buildHistoryOutline(sessions.flat(), LIBRARY, DEFAULT_PREFERENCES)?.days;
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

it('adds a letter to routines that share a name', () => {
  const days = buildDays(
    buildWeeklySessions(MONDAY, 'Push', ['bench-press']),
    buildWeeklySessions(THURSDAY, 'Push', ['overhead-press']),
  );
  expect(days.map(day => day.name)).toEqual(['Push A', 'Push B']);
});

it('replaces a long title that was used once with the muscle group', () => {
  const [day] = buildDays(
    buildSingleSession(0, 'Day 12 of the cut and still going', 'bench-press'),
  );
  expect(day.name).toBe('Chest');
});

it('covers each muscle group when no workout repeats', () => {
  const days = buildDays(
    buildSingleSession(0, 'Workout', 'front-squat'),
    buildSingleSession(2, 'Workout', 'pull-up'),
    buildSingleSession(7, 'Workout', 'dumbbell-bench-press'),
    buildSingleSession(11, 'Workout', 'bench-press'),
  );
  expect(days.map(day => day.name)).toEqual(['Legs', 'Back', 'Chest']);
});

it('leaves a rest day between workouts when no weekday is usual', () => {
  const days = buildDays(
    [0, 3, 8, 11].map(offset => buildSingleSession(offset, 'Full', 'deadlift')),
  );
  expect(days.map(day => day.weekday)).toEqual([1, 4]);
});

it('keeps consecutive weekdays that are usual', () => {
  const days = buildDays(
    buildWeeklySessions(MONDAY, 'Upper', ['bench-press']),
    buildWeeklySessions(addDays(MONDAY, 1), 'Lower', ['front-squat']),
  );
  expect(days.map(day => day.weekday)).toEqual([1, 2]);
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

it('plans two sets for a pyramid with one heavy set', () => {
  const sets = [40, 60, 80].map(value => buildSet({ weight: buildWeight(value) }));
  const [day] = buildDays(buildWeeklySessions(MONDAY, 'Push', ['bench-press'], { sets }));
  expect(day.exercises[0].setCount).toBe(2);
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

it('plans a timed hold and leaves out cardio', () => {
  const timed = { loadType: 'timed', sets: [buildSet({ weight: null, reps: 0, seconds: 12 })] };
  const days = buildDays(
    buildWeeklySessions(MONDAY, 'Core', ['aerobics', 'plank'], timed),
    buildWeeklySessions(THURSDAY, 'Cardio', ['aerobics'], timed),
  );
  expect(days).toMatchObject([{ name: 'Core', exercises: [{ movementId: 'plank' }] }]);
});
