import {
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../../test/builders/recordBuilders';
import { createPlannerStore } from '../../../../test/support/store/plannerStore';
import { collections } from '../../../storage/records/collections';
import { saveRecords } from '../../../storage/records/writeRecords';
import { contextPartToggled } from '../plannerSlice';

function saveSession({ database }, session) {
  return database.transact(transaction =>
    saveRecords(transaction, collections.sessions, [session]),
  );
}

async function logBenchPress(app, date, reps) {
  const { exercise, plan } = app.listDays()[0].exercises[0];
  const sets = [buildSet({ reps }), buildSet({ reps }), buildSet({ reps })];
  await saveSession(
    app,
    buildSession({
      date,
      exercises: [buildSessionExercise({ exerciseId: exercise.id, plan, sets })],
    }),
  );
}

async function getContext(app, options) {
  return (await app.buildRequest(options)).body.context;
}

it('holds the preferences and working sets, and no note, id or warm-up', async () => {
  const app = await createPlannerStore({ scenario: 'no-plan' });
  const sets = [buildSet({ kind: 'warmup' }), buildSet({ weight: buildWeight(135, 'lb'), rpe: 8 })];
  await saveSession(
    app,
    buildSession({ note: 'Private', exercises: [buildSessionExercise({ note: 'Private', sets })] }),
  );

  expect(await getContext(app)).toEqual({
    unit: 'kg',
    profile: { goal: 'muscle', experience: 'intermediate' },
    schedule: { weekdays: [1, 3, 5] },
    equipment: expect.arrayContaining(['barbell']),
    lifts: [
      {
        movementName: 'Bench Press',
        loadType: 'external',
        unit: 'kg',
        recentResults: [{ date: '2027-01-04', sets: [{ weight: '61.2', reps: 8, rpe: 8 }] }],
      },
    ],
  });
});

it.each(['profile', 'schedule', 'equipment', 'lifts'])(
  'omits %s when it is left out',
  async part => {
    const app = await createPlannerStore();

    app.store.dispatch(contextPartToggled(part));

    expect(await getContext(app)).not.toHaveProperty(part);
  },
);

it.each([
  [2, { failStreak: 2, wasReset: false }],
  [3, { failStreak: 0, wasReset: true }],
])('reports a stall after %i failed sessions', async (failureCount, expected) => {
  const app = await createPlannerStore({ scenario: 'first-workout' });
  await logBenchPress(app, '2027-01-04', 8);
  for (const date of ['2027-01-06', '2027-01-08', '2027-01-10'].slice(0, failureCount)) {
    await logBenchPress(app, date, 5);
  }

  const { currentPlan } = await getContext(app, { isAdjustment: true });

  expect(currentPlan.stalls).toEqual([{ movementName: 'Bench Press', ...expected }]);
});

it('lists the planned days of a three-week break as missed', async () => {
  const app = await createPlannerStore({ scenario: 'comeback' });

  const { currentPlan } = await getContext(app, { isAdjustment: true });

  expect(currentPlan.missedDays).toHaveLength(12);
});

it('omits stalls and missed days when setbacks are left out', async () => {
  const app = await createPlannerStore({ scenario: 'comeback' });

  app.store.dispatch(contextPartToggled('setbacks'));

  expect((await getContext(app, { isAdjustment: true })).currentPlan).toMatchObject({
    stalls: [],
    missedDays: [],
  });
});
