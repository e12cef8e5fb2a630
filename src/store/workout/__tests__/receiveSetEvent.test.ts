import { createStoreWithPlan, startPlannedWorkout } from '../../../../test/support/workoutActions';
import { listSets } from '../../../domain/workout/activeWorkout';
import { collections } from '../../../storage/records/collections';
import { readSession } from '../../../storage/records/sessionRepository';
import { deleteRecords } from '../../../storage/records/writeRecords';
import { selectActiveWorkout } from '../workoutSlice';
import { finishWorkout, receiveSetEvent } from '../workoutThunks';

let app, session, setIds;

/** Each of `events` is `[type, setIndex, seconds after the start]`. */
async function sendEvents(events) {
  for (const [type, setIndex, offsetSec] of events) {
    const timestamp = session.startedAt + offsetSec * 1000;
    await app.store.dispatch(
      receiveSetEvent({ type, sessionId: session.id, setId: setIds[setIndex], timestamp }),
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
    [
      'logs a repeated event once',
      [
        ['log', 0, 1],
        ['log', 0, 1],
      ],
      [0],
    ],
    [
      'keeps the planned order',
      [
        ['log', 4, 3],
        ['log', 1, 2],
        ['log', 0, 1],
      ],
      [0, 1, 4],
    ],
    [
      'ignores a log that is repeated after its undo',
      [
        ['log', 0, 1],
        ['undo', 0, 2],
        ['log', 0, 1],
      ],
      [],
    ],
    [
      'ignores a log that arrives after its undo',
      [
        ['undo', 0, 2],
        ['log', 0, 1],
      ],
      [],
    ],
    [
      'logs an undone set again',
      [
        ['log', 0, 1],
        ['undo', 0, 2],
        ['log', 0, 3],
        ['undo', 0, 2],
      ],
      [0],
    ],
  ])('%s', async (_name, events, expectedIndexes) => {
    if (isFinished) {
      await app.store.dispatch(finishWorkout(session.id));
    }
    await sendEvents(events);
    expect(await readLoggedIndexes()).toEqual(expectedIndexes);
  });
});

it('keeps the rest of a later set', async () => {
  await sendEvents([
    ['log', 1, 200],
    ['log', 0, 10],
  ]);
  expect(selectActiveWorkout(app.store.getState()).rest.setId).toBe(setIds[1]);
});

it('does not restore a session that the lifter deleted', async () => {
  await sendEvents([['log', 0, 1]]);
  await app.store.dispatch(finishWorkout(session.id));
  await app.database.transact(transaction =>
    deleteRecords(transaction, collections.sessions, [session]),
  );

  await sendEvents([['log', 1, 2]]);

  expect(await readSession(app.database, session.id)).toBeNull();
});
