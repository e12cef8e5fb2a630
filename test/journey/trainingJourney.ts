import { addDays } from '../../src/domain/calendar/localDate';
import { formatReason } from '../../src/domain/progression/presentation/formatReason';
import { formatTarget } from '../../src/domain/progression/presentation/formatTarget';
import { describePendingWorkout } from '../../src/domain/schedule/describeToday';
import { listSets } from '../../src/domain/workout/activeWorkout';
import { selectTodayOverview } from '../../src/store/schedule/todaySelectors';
import { startWorkout } from '../../src/store/workout/startWorkout';
import { finishWorkout, logWorkoutSet } from '../../src/store/workout/workoutThunks';
import { buildWeight } from '../builders/recordBuilders';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTestStore, stopStore } from '../support/createTestStore';

const FIRST_MONDAY = '2027-01-11';
const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const FIRST_WEIGHT = buildWeight(40);
const ACTION_INTERVAL_MS = 60_000;
const SET_DURATION_MS = 150_000;

/** Converts a label such as `week 2 Wed` to its date. */
export function getJourneyDate(label) {
  const [, weekNumber, dayName] = label.split(' ');
  return addDays(FIRST_MONDAY, (weekNumber - 1) * DAY_NAMES.length + DAY_NAMES.indexOf(dayName));
}

/** Returns the text of Today's hero and of each target, keyed by exercise name. */
function describeOverview(overview, date) {
  if (overview.kind === 'noPlan') {
    return {};
  }
  const { targets, comebackPhase, missedWorkout } = overview;
  return {
    ...describePendingWorkout(overview, date),
    ...Object.fromEntries(
      targets.map(({ name, plan }) => [name, `${formatTarget(plan)} (${formatReason(plan).text})`]),
    ),
    comebackPhase,
    missedWorkoutName: missedWorkout?.day.name,
  };
}

/** Completes the workout that Today offers, at its targets except for `repsByExerciseName`. */
export async function completeOfferedWorkout(
  { store, services, overview },
  repsByExerciseName = {},
) {
  const programDayId = overview.workout.day.id;
  const { session } = await store.dispatch(startWorkout({ kind: 'day', programDayId }));
  for (const { exercise, set } of listSets(session)) {
    const values = {
      weight: set.weight ?? (exercise.loadType === 'external' ? FIRST_WEIGHT : null),
      reps: repsByExerciseName[exercise.name] ?? set.reps,
    };
    services.clock.advanceTime(SET_DURATION_MS);
    await store.dispatch(logWorkoutSet(set.id, { values }));
  }
  await store.dispatch(finishWorkout(session.id));
}

/**
 * Launches one install at 18:00 on each date of `actionsByLabel`, records what Today shows, runs
 * that date's actions and kills the app.
 */
export async function runJourney(actionsByLabel) {
  const services = createFakeServices();
  const todayByLabel = {};
  for (const [label, actions] of Object.entries(actionsByLabel)) {
    const date = getJourneyDate(label);
    services.clock.setTime(`${date}T18:00:00`);
    const { store } = await createTestStore({ services });
    const overview = selectTodayOverview(store.getState(), date);
    todayByLabel[label] = describeOverview(overview, date);
    for (const runAction of actions) {
      await runAction({ store, services, overview, date });
      services.clock.advanceTime(ACTION_INTERVAL_MS);
    }
    stopStore(store);
  }
  return { services, todayByLabel };
}
