import { acceptExercises, receiveAdjustment } from '../../../../test/support/store/draftActions';
import { createPlannerStore } from '../../../../test/support/store/plannerStore';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import { buildTargetOverride } from '../../../domain/progression/overrides';
import { readAllProgramRecords, saveProgramRecords } from '../../../storage/plan/programRepository';
import { selectPrograms } from '../../log/logSelectors';
import { updateExercise } from '../../plan/programThunks';
import { acceptDraft } from '../acceptDraft';

it('activates the draft and keeps the old program', async () => {
  const app = await createPlannerStore();

  await acceptExercises(app, {});

  expect(selectPrograms(app.store.getState())).toMatchObject([
    { name: 'Upper / Lower', active: false },
    { name: 'Bench Focus', active: true, source: 'ai' },
  ]);
});

it('moves the day ids and the start date to the next version of an adjusted plan', async () => {
  const app = await createPlannerStore();
  const [{ days, startsOn }] = selectPrograms(app.store.getState());
  await app.generatePlan({ isAdjustment: true });

  await app.store.dispatch(acceptDraft());

  expect(selectPrograms(app.store.getState())).toMatchObject([
    {
      name: 'Upper / Lower',
      active: false,
      days: days.map(day => ({ ...day, id: expect.not.stringMatching(day.id) })),
    },
    { name: 'Upper / Lower v2', active: true, startsOn, days: days.map(({ id }) => ({ id })) },
  ]);
});

it('leaves the old program unchanged when a kept exercise is edited', async () => {
  const app = await createPlannerStore();
  const [{ exercise }] = await acceptExercises(app, {});

  await app.store.dispatch(updateExercise(exercise.id, { setCount: 9 }));

  const [replaced] = await readAllProgramRecords(app.database);
  expect(replaced.exercises.map(({ setCount }) => setCount)).not.toContain(9);
});

it('keeps an edit of the old program that is still being saved', async () => {
  const app = await createPlannerStore();
  const [program] = selectPrograms(app.store.getState());
  await app.generatePlan({ isAdjustment: true });
  const renamed = { program: { ...program, name: 'Renamed' }, exercises: [] };

  await Promise.all([
    app.database.transact(transaction => saveProgramRecords(transaction, renamed)),
    app.store.dispatch(acceptDraft()),
  ]);

  expect(selectPrograms(app.store.getState())[0].name).toBe('Renamed');
});

it('starts an adjusted plan today when a day moves', async () => {
  const app = await createPlannerStore();
  await receiveAdjustment(app, days => (days[3].weekday = 6));

  await app.store.dispatch(acceptDraft());

  expect(selectPrograms(app.store.getState())[1].startsOn).toBe('2027-01-11');
});

it('keeps the draft when the save fails', async () => {
  const app = await createPlannerStore();
  await app.generatePlan();
  app.services.keyValueStore.remainingWriteCount = 0;

  await expect(app.store.dispatch(acceptDraft())).rejects.toThrow();
  expect(app.getPreview().name).toBe('Three-Day Full Body');
});

it('uses the drafted weight for a movement without history', async () => {
  const app = await createPlannerStore({ scenario: 'no-plan' });

  const [{ plan }] = await acceptExercises(app, { startingWeight: '40' });

  expect(formatTarget(plan)).toBe('3 × 8 · 40 kg');
});

it('carries over a working weight that differs from the last session', async () => {
  const app = await createPlannerStore({ scenario: 'one-year', subscription: 'active' });
  const [{ exercise }] = app.listDays()[0].exercises;
  const target = { weight: { value: '45', unit: 'kg' }, reps: 8 };
  const override = buildTargetOverride(target, exercise, app.services.clock.now());
  await app.store.dispatch(updateExercise(exercise.id, { override }));

  const [{ plan }] = await acceptExercises(app, { setCount: 5, startingWeight: '20' });

  expect(formatTarget(plan)).toBe('5 × 8 · 45 kg');
});

it('estimates the weight from history for a different rep range', async () => {
  const app = await createPlannerStore();

  const [{ plan }] = await acceptExercises(app, {
    repMin: 15,
    repMax: 20,
    startingWeight: '200',
  });

  expect(plan.target.reason.code).toBe('seededFromEstimate');
});

it('keeps the comeback ramp of a changed exercise', async () => {
  const app = await createPlannerStore({ scenario: 'comeback', subscription: 'active' });

  const [{ plan }] = await acceptExercises(app, { setCount: 5 });

  expect(plan.target.reason.code).toBe('comeback');
});

it.each(['one-year', 'comeback'])('keeps every unchanged target exactly in %s', async scenario => {
  const app = await createPlannerStore({ scenario, subscription: 'active' });
  const listPlans = () => app.listDays().flatMap(day => day.exercises.map(({ plan }) => plan));
  const expected = listPlans().slice(1);
  await receiveAdjustment(app, days => (days[0].exercises[0].setCount = 4));

  await app.store.dispatch(acceptDraft());

  expect(listPlans().slice(1)).toEqual(expected);
});
