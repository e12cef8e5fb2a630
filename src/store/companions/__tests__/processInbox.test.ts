import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';
import fixture from '../../../../test/fixtures/companions/events.json';
import {
  createCompanionStore,
  deliverEvents,
  getPublishedSchedule,
  getPublishedWorkout,
} from '../../../../test/support/store/companions';
import { createTestStore, stopStore } from '../../../../test/support/createTestStore';
import {
  completeWorkout,
  startPlannedWorkout,
} from '../../../../test/support/store/workoutActions';
import { listSets } from '../../../domain/workout/activeWorkout';
import { readSession } from '../../../storage/records/sessionRepository';
import { selectTrainingSummary } from '../../log/logSelectors';
import { startWorkout } from '../../workout/startWorkout';
import { discardWorkout, finishWorkout, logWorkoutSet } from '../../workout/workoutThunks';

const { events, finishEvent, expected } = fixture;
const [logEvent, skipRestEvent] = events;
/** Each workout has one write for its start, one for each event and one for Finish. */
const TWO_WORKOUTS_WRITE_COUNT = 2 * (events.length + 2);

function moveToNextWeek(event) {
  const timestamp = event.timestamp + millisecondsInWeek;
  const movedEvent = JSON.parse(JSON.stringify(event).replaceAll('2027-01-11', '2027-01-18'));
  return { ...movedEvent, id: `next-${event.id}`, timestamp };
}

function listLoggedReps(workout) {
  return listSets(workout).flatMap(({ set }) => (set.done ? set.reps : []));
}

async function readSavedReps({ store, database }) {
  const { recentSessions } = selectTrainingSummary(store.getState());
  const sessions = await Promise.all(recentSessions.map(({ id }) => readSession(database, id)));
  return sessions.map(listLoggedReps);
}

describe('companion events', () => {
  it.each([
    ['in order', events],
    ['reversed', [...events].reverse()],
    ['twice', [...events, ...events]],
  ])('give the result of the shared fixture when they arrive %s', async (_name, batch) => {
    const app = await createCompanionStore();

    await deliverEvents(app, ...batch);

    const workout = getPublishedWorkout(app);
    expect({
      loggedReps: listLoggedReps(workout),
      nextSetId: workout.queue[0].setId,
      rest: workout.rest,
    }).toEqual(expected);
  });

  it('change nothing when they arrive again after their acknowledgement', async () => {
    const app = await createCompanionStore();
    await deliverEvents(app, ...events);
    const workout = getPublishedWorkout(app);

    await deliverEvents(app, ...events);

    expect(getPublishedWorkout(app)).toEqual(workout);
  });

  it('skip the rest', async () => {
    const app = await createCompanionStore();

    await deliverEvents(app, logEvent, skipRestEvent);

    expect(getPublishedWorkout(app).rest).toBeNull();
  });

  it('log a timed set by its session and set ids', async () => {
    const app = await createCompanionStore();
    const { session, setIds } = await startPlannedWorkout(app);
    const values = { reps: 0, seconds: 45 };

    await deliverEvents(app, { ...logEvent, workoutId: session.id, setId: setIds.at(-1), values });

    expect(getPublishedWorkout(app).exercises[3].sets).toMatchObject([{ done: true, seconds: 45 }]);
  });

  it('keep one set when the phone logged it too', async () => {
    const app = await createCompanionStore();
    const { setIds } = await startPlannedWorkout(app);
    await app.store.dispatch(logWorkoutSet(setIds[0]));

    await deliverEvents(app, logEvent, finishEvent);

    expect(await readSavedReps(app)).toEqual([[8]]);
  });

  it('progress once when the phone finished too', async () => {
    const app = await createCompanionStore();
    await completeWorkout(app, { reps: 12 });

    await deliverEvents(app, logEvent, finishEvent);

    expect(await readSavedReps(app)).toHaveLength(1);
    expect(getPublishedSchedule(app).days[0].exercises[0].target).toBe('2 × 8 · 65 kg');
  });

  it.each([
    ['at Finish', finishEvent.timestamp, finishEvent.timestamp],
    [
      'at its last set when Finish comes a day later',
      finishEvent.timestamp + millisecondsInDay,
      logEvent.timestamp,
    ],
  ])('end a workout %s', async (_name, timestamp, expectedEndedAt) => {
    const app = await createCompanionStore();
    const { session } = await startPlannedWorkout(app);

    await deliverEvents(app, logEvent, { ...finishEvent, timestamp });

    expect((await readSession(app.database, session.id)).endedAt).toBe(expectedEndedAt);
  });

  it('add a set that arrives after Finish', async () => {
    const app = await createCompanionStore();
    await deliverEvents(app, logEvent, finishEvent);

    await deliverEvents(app, events[2]);

    expect(await readSavedReps(app)).toEqual([[9, 8]]);
  });

  it('save a whole workout that arrived while the app was not running', async () => {
    const { store, services } = await createCompanionStore();
    stopStore(store);
    services.companionBridge.inbox = [...events, finishEvent];

    const app = await createTestStore({ services });
    await jest.advanceTimersByTimeAsync(0);

    expect(await readSavedReps(app)).toEqual([expected.loggedReps]);
  });

  it.each(range(TWO_WORKOUTS_WRITE_COUNT + 1))(
    'save each of two workouts once when the app is killed after %i writes',
    async writeCount => {
      const { store, services } = await createCompanionStore();
      const batch = [...events, finishEvent];
      const twoWorkouts = [...batch, ...batch.map(moveToNextWeek)];
      services.keyValueStore.remainingWriteCount = writeCount;
      await deliverEvents({ services }, ...twoWorkouts);
      stopStore(store);
      services.keyValueStore.remainingWriteCount = Infinity;
      services.companionBridge.inbox = twoWorkouts;

      const app = await createTestStore({ services });
      await jest.advanceTimersByTimeAsync(2000);

      expect(await readSavedReps(app)).toEqual([expected.loggedReps, expected.loggedReps]);
    },
  );

  it.each([
    ['discarded', () => discardWorkout()],
    ['finished without a set', sessionId => finishWorkout(sessionId)],
  ])('start a planned workout again after it was %s', async (_name, endWorkout) => {
    const app = await createCompanionStore();
    const { session } = await startPlannedWorkout(app);
    await app.store.dispatch(endWorkout(session.id));

    await deliverEvents(app, logEvent);

    expect(listLoggedReps(getPublishedWorkout(app))).toEqual([9]);
  });

  it('start no workout when they only change a rest', async () => {
    const app = await createCompanionStore();

    await deliverEvents(app, skipRestEvent);

    expect(getPublishedWorkout(app)).toBeNull();
  });

  it('are applied once another workout in progress ends', async () => {
    const app = await createCompanionStore();
    const { session } = await app.store.dispatch(startWorkout({ kind: 'empty' }));
    await deliverEvents(app, logEvent, finishEvent);

    await app.store.dispatch(finishWorkout(session.id));
    await jest.advanceTimersByTimeAsync(2000);

    expect(await readSavedReps(app)).toEqual([[9]]);
  });
});

describe('acknowledgement', () => {
  it('is withheld when the write fails', async () => {
    const app = await createCompanionStore();
    await startPlannedWorkout(app);
    app.services.keyValueStore.remainingWriteCount = 0;

    await deliverEvents(app, logEvent);

    expect(app.services.companionBridge.inbox).toEqual([logEvent]);
  });

  it('follows the retry of a failed write', async () => {
    const app = await createCompanionStore();
    app.services.keyValueStore.remainingWriteCount = 0;
    await deliverEvents(app, logEvent);
    app.services.keyValueStore.remainingWriteCount = Infinity;

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listLoggedReps(getPublishedWorkout(app))).toEqual([9]);
    expect(app.services.companionBridge.inbox).toEqual([]);
  });

  it.each([
    ['values', { values: { reps: -1 } }],
    ['JSON', { sessionExercise: '{' }],
  ])('skips an event with invalid %s and covers the events after it', async (_name, fields) => {
    const app = await createCompanionStore();
    const invalidEvent = { ...logEvent, id: 'invalid', ...fields };

    await deliverEvents(app, invalidEvent, logEvent);

    expect(app.services.companionBridge.inbox).toEqual([invalidEvent]);
  });
});
