import { pick } from 'es-toolkit';
import { getSessionHeader } from '../../../src/domain/companions/sessionHeader';
import { findSet, listSets } from '../../../src/domain/workout/activeWorkout';
import { collections } from '../../../src/storage/records/collections';
import { saveRecords } from '../../../src/storage/records/writeRecords';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildWeight,
} from '../../builders/recordBuilders';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createTestStore } from '../createTestStore';
import { setTimeZone } from '../timeZone';

const START_TIME = Date.UTC(2027, 0, 11, 11);

/** Launches the device that test/fixtures/companions describes: bench, a superset and a plank. */
export async function createCompanionStore() {
  // The fixtures pair timestamps with the local dates that they have in UTC.
  setTimeZone('UTC');
  const services = createFakeServices();
  services.clock.advanceTime(START_TIME - services.clock.now());
  const app = await createTestStore({ scenario: 'no-plan', services });
  let idCount = 0;
  services.createId = () => `id-${++idCount}`;
  const exercises = [
    { id: 'bench', setCount: 2, startingWeight: buildWeight(62.5), restSec: 120 },
    { id: 'row', movementId: 'barbell-row', setCount: 2, startingWeight: buildWeight(55) },
    { id: 'press', movementId: 'overhead-press', setCount: 2 },
    { id: 'plank', movementId: 'plank', setCount: 1, repMin: 30, repMax: 50 },
  ].map(buildExercise);
  const exerciseIds = exercises.map(({ id }) => id);
  const days = [buildProgramDay({ id: 'upper', exerciseIds, pairs: [['row', 'press']] })];
  await app.database.transact(async transaction => {
    await saveRecords(transaction, collections.exercises, exercises);
    await saveRecords(transaction, collections.programs, [buildProgram({ days })]);
  });
  return app;
}

export function getPublishedWorkout({ services }) {
  return JSON.parse(services.companionBridge.workoutJson).data;
}

export function getPublishedSchedule({ services }) {
  return JSON.parse(services.companionBridge.scheduleJson).data;
}

export async function deliverEvents({ services }, ...events) {
  services.companionBridge.receiveEvents(...events);
  await jest.advanceTimersByTimeAsync(0);
}

/** Builds an event as the watch does from the snapshot `workout`, `offsetSec` after the launch. */
export function buildWatchEvent(workout, type, offsetSec) {
  const { id: workoutId, sessionHeader } = workout;
  const timestamp = START_TIME + offsetSec * 1000;
  return { id: `event-${offsetSec}`, type, workoutId, sessionHeader, timestamp };
}

/** Builds the event that logs the set at `setIndex` of `workout`, with `values` over its target. */
export function buildLogEvent(workout, setIndex, offsetSec, values = {}) {
  const { exercise, set } = listSets(workout)[setIndex];
  return {
    ...buildWatchEvent(workout, 'log', offsetSec),
    setId: set.id,
    sessionExercise: exercise.sessionExercise,
    values: { ...pick(set, ['weight', 'reps', 'seconds']), ...values },
  };
}

/** Builds the parsed event that `receiveSetEvent` takes. */
export function buildSetEvent(session, setId, type, timestamp) {
  const sessionHeader = getSessionHeader(session);
  const sessionExercise = findSet(session, setId).exercise;
  return { type, sessionId: session.id, setId, timestamp, sessionHeader, sessionExercise };
}
