import endedFixture from '../../../../test/fixtures/companions/live-session-ended.json';
import {
  createCompanionStore,
  getPublishedWorkout,
} from '../../../../test/support/store/companions';
import { startPlannedWorkout } from '../../../../test/support/store/workoutActions';
import { CloudError } from '../../../services/sync/CloudError';
import { setLogSync } from '../../sync/syncSettingsThunks';
import { finishWorkout, logWorkoutSet } from '../../workout/workoutThunks';

async function createSyncedStore() {
  const app = await createCompanionStore();
  await app.store.dispatch(setLogSync(true));
  return app;
}

async function readLiveRecord({ services }, delayMs = 1000) {
  await jest.advanceTimersByTimeAsync(delayMs);
  const record = services.cloudStore.cloud['account-1/live']?.records.session;
  return record && JSON.parse(record.payload);
}

async function startRateLimitedWorkout(app, retryAfterMs) {
  app.services.cloudStore.beforeRequest = () => {
    throw new CloudError('rateLimited', { retryAfterMs });
  };
  const workout = await startPlannedWorkout(app);
  await jest.advanceTimersByTimeAsync(1000);
  app.services.cloudStore.beforeRequest = undefined;
  return workout;
}

describe('live session record', () => {
  it('holds the workout after a set is logged', async () => {
    const app = await createSyncedStore();
    const { setIds } = await startPlannedWorkout(app);

    await app.store.dispatch(logWorkoutSet(setIds[0]));

    expect((await readLiveRecord(app)).data.workout).toEqual(getPublishedWorkout(app));
  });

  it('equals the shared fixture after Finish', async () => {
    const app = await createSyncedStore();
    const { session } = await startPlannedWorkout(app);

    await app.store.dispatch(finishWorkout(session.id));

    expect(await readLiveRecord(app)).toEqual(endedFixture);
  });

  it('is not written while sync is off', async () => {
    const app = await createCompanionStore();

    await startPlannedWorkout(app);

    expect(await readLiveRecord(app)).toBeUndefined();
  });

  it('is not written by a device without a workout', async () => {
    expect(await readLiveRecord(await createSyncedStore())).toBeUndefined();
  });

  it('is not written to another iCloud account', async () => {
    const app = await createSyncedStore();
    await jest.advanceTimersByTimeAsync(10_000);
    await startPlannedWorkout(app);

    app.services.cloudStore.setAccountId('account-2');
    await jest.advanceTimersByTimeAsync(1000);

    expect(Object.keys(app.services.cloudStore.cloud)).not.toContain('account-2/live');
  });

  it('is written when the phone reconnects', async () => {
    const app = await createSyncedStore();
    app.services.connectivity.setOnline(false);
    await startPlannedWorkout(app);
    await jest.advanceTimersByTimeAsync(1000);

    app.services.connectivity.setOnline(true);

    expect((await readLiveRecord(app, 0)).data.workout.name).toBe('Upper A');
  });

  it('is retried only after the delay that iCloud asks for', async () => {
    const app = await createSyncedStore();

    await startRateLimitedWorkout(app, 30_000);

    expect(await readLiveRecord(app, 20_000)).toBeUndefined();
    expect((await readLiveRecord(app, 10_000)).data.workout.name).toBe('Upper A');
  });

  it('is not written during that delay when another set is logged', async () => {
    const app = await createSyncedStore();
    const { setIds } = await startRateLimitedWorkout(app, 30_000);

    await app.store.dispatch(logWorkoutSet(setIds[0]));

    expect(await readLiveRecord(app, 20_000)).toBeUndefined();
    expect((await readLiveRecord(app, 20_000)).data.workout).toEqual(getPublishedWorkout(app));
  });
});
