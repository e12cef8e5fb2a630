import {
  buildDraft,
  buildDraftDay,
  buildOneDayDraft,
} from '../../../../test/builders/draftBuilders';
import { createPlannerStore } from '../../../../test/support/plannerStore';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import { buildTargetOverride } from '../../../domain/progression/overrides';
import { selectPrograms } from '../../log/logSelectors';
import { updateExercise } from '../../plan/programThunks';
import { acceptDraft } from '../plannerThunks';

function receiveDraft(app, draft, options) {
  app.network.queuedResponses.push({ status: 200, body: draft });
  return app.generatePlan(options);
}

async function acceptExercises(app, ...exerciseOverrides) {
  await receiveDraft(app, buildOneDayDraft(...exerciseOverrides));
  await app.store.dispatch(acceptDraft());
  return app.listDays()[0].exercises;
}

/** Receives the current plan as a draft, after `editDays` has mutated its days. */
async function receiveAdjustment(app, editDays) {
  const { days } = structuredClone(
    (await app.buildRequest({ isAdjustment: true })).body.context.currentPlan,
  );
  days.flatMap(day => day.exercises).forEach(exercise => (exercise.startingWeight = '20'));
  editDays(days);
  await receiveDraft(app, buildDraft({ days }), { isAdjustment: true });
}

describe('validation', () => {
  it.each([
    ['a minimum above the maximum', buildOneDayDraft({ repMin: 13 })],
    ['more than 50 reps', buildOneDayDraft({ repMax: 51 })],
    ['an increment of 0', buildOneDayDraft({ increment: '0' })],
    ['a rest under 15 s', buildOneDayDraft({ restSec: 5 })],
    ['a weight above 1000 kg', buildOneDayDraft({ startingWeight: '1001' })],
    ['a pair of one', buildOneDayDraft({ pairLabel: 'A' })],
    ['a repeated weekday', buildDraft({ days: [buildDraftDay(), buildDraftDay()] })],
    ['no days', buildDraft({ days: [] })],
  ])('rejects a draft with %s', async (_name, draft) => {
    const app = await createPlannerStore({ scenario: 'no-plan' });

    expect(await receiveDraft(app, draft)).toBe('unusableDraft');
  });
});

describe('movements', () => {
  it.each([
    [{ movementName: 'Barbell Bench Press' }, 'Bench Press', false],
    [{ equipment: 'dumbbell' }, 'Dumbbell Bench Press', false],
    [{ movementName: 'Triceps Pushdown', equipment: 'machine' }, 'Triceps Pushdown', false],
    [{ movementName: 'Sandbag Toss' }, 'Sandbag Toss', true],
    [{ movementName: 'Leg Press', equipment: 'band' }, 'Leg Press (Bands)', true],
    [{ loadType: 'timed', repMax: 60 }, 'Bench Press (Timed)', true],
  ])('matches %j to %s', async (overrides, name, isCustom) => {
    const app = await createPlannerStore({ scenario: 'no-plan' });

    const [first, second] = await acceptExercises(app, overrides, overrides);

    expect(first.movement).toMatchObject({ name, isCustom, id: second.movement.id });
  });
});

describe('accepting', () => {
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

  it.each(['one-year', 'comeback'])(
    'keeps every unchanged target exactly in %s',
    async scenario => {
      const app = await createPlannerStore({ scenario, subscription: 'active' });
      const listPlans = () => app.listDays().flatMap(day => day.exercises.map(({ plan }) => plan));
      const expected = listPlans().slice(1);
      await receiveAdjustment(app, days => (days[0].exercises[0].setCount = 4));

      await app.store.dispatch(acceptDraft());

      expect(listPlans().slice(1)).toEqual(expected);
    },
  );
});

describe('changes', () => {
  function listChanges({ days }) {
    return days
      .flatMap(change => [change, ...change.exercises])
      .filter(({ kind }) => kind !== 'unchanged')
      .map(({ day, planned, kind, notes }) =>
        [(day ?? planned.movement).name, kind, ...notes].join(': '),
      );
  }

  it.each([
    ['an identical plan', () => {}, []],
    [
      'a rep range',
      days => (days[0].exercises[0].repMin = 6),
      ['Upper A: changed', 'Bench Press: changed: 8–12 reps → 6–12 reps'],
    ],
    [
      'a swap',
      days => (days[1].exercises[0].movementName = 'Front Squat'),
      ['Lower A: changed', 'Front Squat: added', 'Back Squat: removed'],
    ],
    ['a moved day', days => (days[3].weekday = 6), ['Lower B: changed: Moved from Friday']],
    ['a renamed day', days => (days[3].name = 'Legs'), ['Legs: changed: Was Lower B']],
    ['a new order', days => days[3].exercises.reverse(), ['Lower B: changed: New order']],
    ['a removed day', days => days.pop(), ['Lower B: removed']],
    ['an added day', days => days.push(buildDraftDay({ weekday: 0 })), ['Push: added']],
  ])('describes %s', async (_name, editDays, expected) => {
    const app = await createPlannerStore();

    await receiveAdjustment(app, editDays);

    expect(listChanges(app.getPreview())).toEqual(expected);
  });
});
