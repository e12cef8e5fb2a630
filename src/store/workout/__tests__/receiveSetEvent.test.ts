import { buildSetEvent } from '../../../../test/support/store/companions';
import {
  createStoreWithPlan,
  startPlannedWorkout,
} from '../../../../test/support/store/workoutActions';
import { listSets } from '../../../domain/workout/activeWorkout';
import { collections } from '../../../storage/records/collections';
import { readSession } from '../../../storage/records/sessionRepository';
import { deleteRecords } from '../../../storage/records/writeRecords';
import { selectActiveWorkout } from '../workoutSlice';
import { discardWorkout, finishWorkout, receiveSetEvent } from '../workoutThunks';

let app, session, setIds;

/** `events` lists `type:setIndex@seconds after the start` in order of arrival. */
async function sendEvents(events) {
  for (const event of events.split(' ')) {
    const [type, setIndex, offsetSec] = event.split(/[:@]/);
    const timestamp = session.startedAt + offsetSec * 1000;
    await app.store.dispatch(
      receiveSetEvent(buildSetEvent(session, setIds[setIndex], type, timestamp)),
    );
  }
}

async function readLoggedIndexes() {
  const result =
    selectActiveWorkout(app.store.getState())?.session ??
    (await readSession(app.database, session.id));
  return listSets(result ?? { exercises: [] })
    .filter(({ set }) => set.done)
    .map(({ set }) => setIds.indexOf(set.id));
}

beforeEach(async () => {
  app = await createStoreWithPlan([{}, { movementId: 'barbell-row' }]);
  ({ session, setIds } = await startPlannedWorkout(app));
});

describe.each([
  ['during the workout', false],
  ['after Finish', true],
])('%s', (_phase, isFinished) => {
  it.each([
    ['logs a repeated event once', 'log:0@1 log:0@1', [0]],
    ['keeps the planned order', 'log:4@3 log:1@2 log:0@1', [0, 1, 4]],
    ['ignores a log that is repeated after its undo', 'log:0@1 undo:0@2 log:0@1', []],
    ['ignores a log that arrives after its undo', 'undo:0@2 log:0@1', []],
    ['logs an undone set again', 'log:0@1 undo:0@2 log:0@3 undo:0@2', [0]],
    ['ignores an undo that arrives after the second log', 'log:0@1 log:0@3 undo:0@2', [0]],
  ])('%s', async (_name, events, expectedIndexes) => {
    if (isFinished) {
      await app.store.dispatch(finishWorkout(session.id));
    }
    await sendEvents(events);
    expect(await readLoggedIndexes()).toEqual(expectedIndexes);
  });
});

it('keeps the rest of a later set', async () => {
  await sendEvents('log:1@200 log:0@10');
  expect(selectActiveWorkout(app.store.getState()).rest.setId).toBe(setIds[1]);
});

async function finishAndDelete() {
  await app.store.dispatch(finishWorkout(session.id));
  await app.database.transact(transaction =>
    deleteRecords(transaction, collections.sessions, [session]),
  );
}

describe.each([
  ['deleted', finishAndDelete],
  ['discarded', () => app.store.dispatch(discardWorkout())],
])('a workout that the lifter %s', (_name, removeWorkout) => {
  beforeEach(async () => {
    await sendEvents('log:0@1');
    await removeWorkout();
  });

  it('leaves its sets under no key', () => {
    const entries = [...app.services.keyValueStore.values];
    expect(entries.filter(([, value]) => value.includes('"done"')).map(([key]) => key)).toEqual([]);
  });

  it('is not restored by a set that was undone', async () => {
    await sendEvents('log:1@2 undo:1@3 log:1@2');
    expect(await readLoggedIndexes()).toEqual([]);
  });
});
