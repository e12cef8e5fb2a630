import {
  buildSession,
  buildSessionExercise,
  buildSet,
} from '../../../../test/builders/recordBuilders';
import { toTimestamp } from '../../calendar/localDate';
import { deleteSet } from '../editSession';
import { fillMissingWeights } from '../pastSession';
import {
  applySessionDetails,
  createSessionDetailsSchema,
  getSessionDetails,
} from '../sessionDetails';

describe('deleteSet', () => {
  it('removes an exercise and its pairing with its last set', () => {
    const first = buildSessionExercise({ id: 'first', pairId: 'second' });
    const second = buildSessionExercise({ id: 'second', pairId: 'first' });
    const session = deleteSet(buildSession({ exercises: [first, second] }), {
      exercise: first,
      set: first.sets[0],
    });
    expect(session.exercises).toEqual([{ ...second, pairId: null }]);
  });
});

describe('fillMissingWeights', () => {
  it.each([
    ['external', '60'],
    ['bodyweight', undefined],
  ])('gives an empty %s set the weight %p', (loadType, expected) => {
    const exercise = buildSessionExercise({
      loadType,
      sets: [buildSet(), buildSet({ weight: null })],
    });
    const { exercises } = fillMissingWeights(buildSession({ exercises: [exercise] }));
    expect(exercises[0].sets[1].weight?.value).toBe(expected);
  });
});

describe('applySessionDetails', () => {
  it.each([
    ['2027-01-03', '2027-01-04'],
    ['2026-12-28', null],
  ])('schedules a session moved to %s for %p', (date, expected) => {
    const session = buildSession({ scheduledFor: '2027-01-04' });
    expect(applySessionDetails(session, { date }).scheduledFor).toBe(expected);
  });
});

describe('createSessionDetailsSchema', () => {
  const now = toTimestamp('2027-01-11', '12:00');

  it.each([
    ['12:00', true],
    ['12:01', false],
  ])('validates a start today at %s as %p', (startTime, expected) => {
    const session = buildSession();
    const details = { ...getSessionDetails(session), date: '2027-01-11', startTime };
    expect(createSessionDetailsSchema(session, now).safeParse(details).success).toBe(expected);
  });

  it.each([
    ['name', ' '],
    ['date', '2027-01-12'],
    ['minutes', '0'],
    ['minutes', '1441'],
    ['minutes', '1.5'],
    ['note', 'x'.repeat(1001)],
  ])('rejects an invalid %s (case %#)', (field, text) => {
    const session = buildSession();
    const { error } = createSessionDetailsSchema(session, now).safeParse({
      ...getSessionDetails(session),
      [field]: text,
    });
    expect(error.issues).toMatchObject([{ path: [field] }]);
  });

  it('accepts the unchanged values of an imported session beyond the limits', () => {
    const session = buildSession({ name: 'x'.repeat(100), note: 'x'.repeat(2000), startedAt: 0 });
    expect(
      createSessionDetailsSchema(session, now).safeParse(getSessionDetails(session)).success,
    ).toBe(true);
  });
});
