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
