import {
  buildDraft,
  buildDraftDay,
  buildOneDayDraft,
} from '../../../../test/builders/draftBuilders';
import {
  acceptExercises,
  receiveAdjustment,
  receiveDraft,
} from '../../../../test/support/store/draftActions';
import { createPlannerStore } from '../../../../test/support/store/plannerStore';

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
