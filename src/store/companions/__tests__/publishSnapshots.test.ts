import { millisecondsInDay } from 'date-fns/constants';
import scheduleFixture from '../../../../test/fixtures/companions/schedule.json';
import workoutFixture from '../../../../test/fixtures/companions/workout.json';
import {
  createCompanionStore,
  getPublishedSchedule,
  getPublishedWorkout,
} from '../../../../test/support/store/companions';
import { createTestStore } from '../../../../test/support/createTestStore';
import {
  completeWorkout,
  startPlannedWorkout,
} from '../../../../test/support/store/workoutActions';
import { lifecycleChanged } from '../../device/deviceStatusSlice';
import { discardWorkout, finishWorkout } from '../../workout/workoutThunks';

async function waitForSchedule(app) {
  await jest.advanceTimersByTimeAsync(300);
  return getPublishedSchedule(app);
}

describe('workout snapshot', () => {
  it('equals the shared fixture when a workout starts', async () => {
    const app = await createCompanionStore();

    await startPlannedWorkout(app);

    expect(JSON.parse(app.services.companionBridge.workoutJson)).toEqual(workoutFixture);
  });

  it.each([
    ['finished', sessionId => finishWorkout(sessionId)],
    ['discarded', () => discardWorkout()],
  ])('is null once the workout is %s', async (_name, endWorkout) => {
    const app = await createCompanionStore();
    const { session } = await startPlannedWorkout(app);

    await app.store.dispatch(endWorkout(session.id));

    expect(getPublishedWorkout(app)).toBeNull();
  });

  it('is published again at launch', async () => {
    const app = await createCompanionStore();
    await startPlannedWorkout(app);
    app.services.companionBridge.workoutJson = undefined;

    await createTestStore({ services: app.services });

    expect(getPublishedWorkout(app)).toEqual(workoutFixture.data);
  });
});

describe('schedule snapshot', () => {
  it('starts with the days and the workout of the shared fixture', async () => {
    const { days, workouts } = await waitForSchedule(await createCompanionStore());

    expect({ days: days.slice(0, 2), workouts: workouts.slice(0, 1) }).toEqual(
      scheduleFixture.data,
    );
  });

  it('labels the next workout relative to each date', async () => {
    const { days } = await waitForSchedule(await createCompanionStore());

    expect(days.slice(5, 8).map(({ date, dayLabel }) => [date, dayLabel])).toEqual([
      ['2027-01-16', 'Monday'],
      ['2027-01-17', 'Tomorrow'],
      ['2027-01-18', 'Today'],
    ]);
  });

  it('is empty without a plan', async () => {
    const app = await createTestStore({ scenario: 'no-plan' });

    expect(await waitForSchedule(app)).toEqual({ days: [], workouts: [] });
  });

  it('moves to the next workout and its targets after Finish', async () => {
    const app = await createCompanionStore();

    await completeWorkout(app, { reps: 12 });

    const [today] = (await waitForSchedule(app)).days;
    expect([today.dayLabel, today.exercises[0].target]).toEqual(['Mon 18 Jan', '2 × 8 · 65 kg']);
  });

  it('is published without a delay when the app enters the background', async () => {
    const app = await createCompanionStore();
    app.services.clock.advanceTime(millisecondsInDay);

    app.store.dispatch(lifecycleChanged('background'));
    await jest.advanceTimersByTimeAsync(0);

    expect(getPublishedSchedule(app).days[0].date).toBe('2027-01-12');
  });
});
