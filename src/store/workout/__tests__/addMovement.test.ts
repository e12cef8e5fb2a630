import { millisecondsInDay } from 'date-fns/constants';
import {
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../../test/builders/recordBuilders';
import {
  completeWorkout,
  createStoreWithPlan,
  startPlannedWorkout,
} from '../../../../test/support/store/workoutActions';
import { formatReason } from '../../../domain/progression/presentation/formatReason';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import { listRemainingSets } from '../../../domain/workout/setOrder';
import { collections } from '../../../storage/records/collections';
import { saveRecords } from '../../../storage/records/writeRecords';
import { selectMovementLibrary } from '../../log/logSelectors';
import { addMovement } from '../exerciseThunks';
import { startWorkout } from '../startWorkout';
import { selectActiveWorkout } from '../workoutSlice';
import { finishWorkout, logWorkoutSet } from '../workoutThunks';

const SQUAT_SESSION_ID = 'squat-session';

let app;

/** Saves five sets of Back Squat, 100 kg × 5, without a plan. */
function saveSquatHistory(date) {
  const sets = Array.from({ length: 5 }, () => buildSet({ weight: buildWeight(100), reps: 5 }));
  const exercises = [
    buildSessionExercise({ movementId: 'back-squat', exerciseId: null, plan: null, sets }),
  ];
  return app.database.transact(transaction =>
    saveRecords(transaction, collections.sessions, [
      buildSession({ id: SQUAT_SESSION_ID, date, exercises }),
    ]),
  );
}

function addToWorkout(movementId, replacedId) {
  const { dispatch, getState } = app.store;
  return dispatch(addMovement(selectMovementLibrary(getState()).get(movementId), replacedId));
}

async function startEmptyWorkout(movementId) {
  app.services.clock.advanceTime(millisecondsInDay);
  await app.store.dispatch(startWorkout({ kind: 'empty' }));
  await addToWorkout(movementId);
}

function getWorkout() {
  return selectActiveWorkout(app.store.getState());
}

function describeFirstTarget() {
  const { plan } = getWorkout().session.exercises[0];
  return `${formatTarget(plan)}: ${formatReason(plan).text}`;
}

beforeEach(async () => {
  app = await createStoreWithPlan();
});

it('gives a movement without history a first-session target', async () => {
  await startEmptyWorkout('back-squat');
  expect(describeFirstTarget()).toBe('3 × 8: First session → find your weight');
});

it.each([
  ['2027-01-08', '5 × 5 · 100 kg: From your last top set, 100 kg × 5'],
  ['2026-12-23', '5 × 5 · 80 kg: 20 days away → ease in at 80%'],
])('gives an added movement last done on %s the target %s', async (date, expectedTarget) => {
  await saveSquatHistory(date);
  await startEmptyWorkout('back-squat');
  expect(describeFirstTarget()).toBe(expectedTarget);
});

it('fits a swapped-in movement to the sets and rep range that it replaces', async () => {
  await saveSquatHistory('2027-01-08');
  const { session } = await startPlannedWorkout(app);
  await addToWorkout('back-squat', session.exercises[0].id);
  expect(describeFirstTarget()).toBe('3 × 8 · 90 kg: From your estimated 1RM of 116.7 kg');
});

it.each([
  [100, 7, '5 × 5 · 102.5 kg: Hit 5×7 → +2.5 kg'],
  [100, 4, '5 × 5 · 100 kg: Short of 5 reps → Same again'],
  [60, 6, '5 × 6 · 60 kg: From your last top set, 60 kg × 6'],
])('follows an added movement at %d kg × %d with %s', async (weight, reps, expectedTarget) => {
  await saveSquatHistory('2027-01-08');
  await startEmptyWorkout('back-squat');
  await completeWorkout(app, { weight: buildWeight(weight), reps });

  await startEmptyWorkout('back-squat');

  expect(describeFirstTarget()).toBe(expectedTarget);
});

it('leaves the target of a plan entry for the same movement unchanged', async () => {
  await completeWorkout(app);
  await startEmptyWorkout('bench-press');
  await completeWorkout(app, { weight: buildWeight(80) });

  await startPlannedWorkout(app);

  expect(describeFirstTarget()).toBe('3 × 9 · 60 kg: Hit 3×8 → +1 rep');
});

it.each([
  ['2027-01-08', '5 × 5 · 100 kg: From your last top set, 100 kg × 5'],
  ['2026-12-22', '5 × 5 · 80 kg: 20 days away → ease in at 80%'],
])('repeats an unplanned exercise of %s with the target %s', async (date, expectedTarget) => {
  await saveSquatHistory(date);
  await app.store.dispatch(startWorkout({ kind: 'repeat', sessionId: SQUAT_SESSION_ID }));
  expect(describeFirstTarget()).toBe(expectedTarget);
});

describe('a planned movement that was swapped out after one set', () => {
  beforeEach(async () => {
    const { setIds } = await startPlannedWorkout(app);
    await app.store.dispatch(logWorkoutSet(setIds[0]));
    await addToWorkout('push-up', getWorkout().currentExerciseId);
  });

  it('continues as one exercise when it is swapped back', async () => {
    await addToWorkout('bench-press', getWorkout().currentExerciseId);
    expect(getWorkout().session.exercises).toMatchObject([
      {
        id: getWorkout().currentExerciseId,
        sets: [{ done: true }, { done: false }, { done: false }],
      },
    ]);
  });

  it.each([
    ['swapped back', true],
    ['added again', false],
  ])('progresses when it is %s and completed', async (_name, isSwap) => {
    await addToWorkout('bench-press', isSwap ? getWorkout().currentExerciseId : null);
    for (const { set } of listRemainingSets(getWorkout())) {
      await app.store.dispatch(logWorkoutSet(set.id));
    }
    await app.store.dispatch(finishWorkout(getWorkout().session.id));

    await startPlannedWorkout(app);

    expect(describeFirstTarget()).toBe('3 × 9 · 60 kg: Hit 3×8 → +1 rep');
  });
});
