import { createTestStore, stopStore } from '../../../../test/support/createTestStore';
import { buildSetEvent } from '../../../../test/support/store/companions';
import { createStoreWithPlan } from '../../../../test/support/store/workoutActions';
import { listSets } from '../../../domain/workout/activeWorkout';
import { editSet, undoSet } from '../../../domain/workout/logSet';
import { adjustRest } from '../../../domain/workout/timers';
import { collections } from '../../../storage/records/collections';
import { readRecords } from '../../../storage/records/readRecords';
import { selectActiveProgram, selectMovementLibrary } from '../../log/logSelectors';
import { addMovement, swapPlannedMovement } from '../exerciseThunks';
import { saveJustToday } from '../saveJustToday';
import { startWorkout } from '../startWorkout';
import { selectActiveWorkout } from '../workoutSlice';
import { finishWorkout, logWorkoutSet, receiveSetEvent, updateWorkout } from '../workoutThunks';

let app, session;

function getSetId(exerciseIndex, setIndex) {
  return session.exercises[exerciseIndex].sets[setIndex].id;
}

function getMovement(id) {
  return selectMovementLibrary(app.store.getState()).get(id);
}

function getFirstDayId() {
  return selectActiveProgram(app.store.getState()).days[0].id;
}

function receiveWatchSet(setId) {
  return receiveSetEvent(buildSetEvent(session, setId, 'log', session.startedAt));
}

/** Each write of one workout, in order, as the function that creates its thunk. */
const WRITES = {
  start: () => startWorkout({ kind: 'day', programDayId: getFirstDayId() }),
  'first set': () => logWorkoutSet(getSetId(0, 0), { values: { reps: 9 } }),
  effort: () => updateWorkout(workout => editSet(workout, getSetId(0, 0), { values: { rpe: 8 } })),
  'longer rest': () => updateWorkout((workout, now) => adjustRest(workout, 15, now)),
  'second set': () => logWorkoutSet(getSetId(0, 1)),
  undo: () => updateWorkout((workout, now) => undoSet(workout, getSetId(0, 1), now)),
  'swap in the plan': () => swapPlannedMovement(getMovement('pull-up'), session.exercises[1].id),
  'watch set': () => receiveWatchSet(getSetId(1, 0)),
  'added exercise': () => addMovement(getMovement('dip')),
  finish: () => finishWorkout(session.id),
  'late watch set': () => receiveWatchSet(getSetId(2, 0)),
  'Just today': () => saveJustToday(session.id, session.exercises[0].id, true),
};
const WRITE_NAMES = Object.keys(WRITES);

async function runWrites(names) {
  for (const name of names) {
    session = selectActiveWorkout(app.store.getState())?.session ?? session;
    await app.store.dispatch(WRITES[name]());
  }
}

async function relaunchStore() {
  stopStore(app.store);
  app = await createTestStore({ services: app.services });
}

async function failWrite(name) {
  jest.spyOn(app.services.keyValueStore, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(runWrites([name])).rejects.toThrow();
}

/** Kills the app inside the first `setMany` of the write `name`, and relaunches it. */
async function killDuringWrite(name, { isCommitted }) {
  const { keyValueStore } = app.services;
  const { setMany } = keyValueStore;
  await new Promise(resolve => {
    jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(entries => {
      resolve(isCommitted ? setMany(entries) : undefined);
      return new Promise(() => {});
    });
    void runWrites([name]);
  });
  await relaunchStore();
}

async function readState() {
  const { workout, log } = app.store.getState();
  return {
    workout,
    log,
    sessions: await readRecords(app.database, collections.sessions, '2027-01'),
  };
}

async function expectCompleteSession() {
  const { workout, sessions } = await readState();
  expect(workout.active).toBeNull();
  expect(sessions.flatMap(listSets)).toMatchObject([
    { exercise: { movementId: 'bench-press', isJustToday: true }, set: { reps: 9, rpe: 8 } },
    { exercise: { movementId: 'pull-up' } },
    { exercise: { movementId: 'dip' } },
  ]);
}

describe.each(WRITE_NAMES.map((name, index) => [name, index]))('the write "%s"', (name, index) => {
  let confirmedState;

  beforeEach(async () => {
    app = await createStoreWithPlan([{}, { movementId: 'barbell-row' }]);
    await runWrites(WRITE_NAMES.slice(0, index));
    confirmedState = await readState();
  });

  it('changes nothing when it fails', async () => {
    await failWrite(name);
    expect(await readState()).toEqual(confirmedState);
  });

  it('succeeds on a retry after it fails', async () => {
    await failWrite(name);
    await runWrites(WRITE_NAMES.slice(index));
    await expectCompleteSession();
  });

  it('keeps every earlier write when the app is killed before it commits', async () => {
    await killDuringWrite(name, { isCommitted: false });
    expect(await readState()).toEqual(confirmedState);
  });

  it('is complete when the app is killed as it commits', async () => {
    await killDuringWrite(name, { isCommitted: true });
    await runWrites(WRITE_NAMES.slice(index + 1));
    await expectCompleteSession();
  });
});
