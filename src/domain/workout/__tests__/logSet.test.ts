import { millisecondsInHour } from 'date-fns/constants';
import { buildWeight } from '../../../../test/builders/recordBuilders';
import { buildPendingExercise, buildWorkout } from '../../../../test/builders/workoutBuilders';
import { addSets, removeSet } from '../editSets';
import { getIdleEndTime } from '../finishWorkout';
import { editSet, logSet, undoSet } from '../logSet';
import { adjustRest, startStopwatch } from '../timers';

const workout = buildWorkout(buildPendingExercise('a'));
const restingWorkout = logSet(workout, 'a1', 1000);
const firstWorkout = buildWorkout(buildPendingExercise('a', Array(3).fill({ weight: null })));
const values = { weight: buildWeight(40) };

function getSets({ session }) {
  return session.exercises[0].sets;
}

function listWeights(result) {
  return getSets(result).map(set => set.weight?.value);
}

describe('logSet', () => {
  it('starts the rest at the given time', () => {
    expect(restingWorkout.rest).toEqual({ setId: 'a1', startedAt: 1000, endsAt: 91_000 });
  });

  it.each([
    ['is already logged', restingWorkout, 'a1'],
    ['is unknown', workout, 'z1'],
    ['lacks a required weight', firstWorkout, 'a1'],
  ])('ignores a set that %s', (_name, initialWorkout, setId) => {
    expect(logSet(initialWorkout, setId, 5000)).toBe(initialWorkout);
  });

  it.each([
    ['carries a first weight down', firstWorkout, { values }, ['40', '40', '40']],
    [
      'accepts a first weight of zero',
      firstWorkout,
      { values: { weight: buildWeight(0) } },
      ['0', '0', '0'],
    ],
    ['changes only the edited set', workout, { values }, ['40', '60', '60']],
    [
      'copies an edit on request',
      workout,
      { values, appliesToFollowingSets: true },
      ['40', '40', '40'],
    ],
  ])('%s', (_name, initialWorkout, edit, expectedWeights) => {
    expect(listWeights(logSet(initialWorkout, 'a1', 0, edit))).toEqual(expectedWeights);
  });

  it('applies the edit of a set that is already logged without restarting its rest', () => {
    const result = logSet(restingWorkout, 'a1', 5000, { values });
    expect([listWeights(result)[0], result.rest]).toEqual(['40', restingWorkout.rest]);
  });

  it.each([
    ['keeps the start for a first set after 1 hour', workout, 1, 0],
    ['moves the start to a first set after 20 hours', workout, 20, 20],
    ['keeps the start for a second set after 20 hours', restingWorkout, 20, 0],
  ])('%s', (_name, initialWorkout, hourCount, expectedHour) => {
    const { session } = logSet(initialWorkout, 'a2', hourCount * millisecondsInHour);
    expect(session.startedAt).toBe(expectedHour * millisecondsInHour);
  });

  it('keeps the identity of the other sets', () => {
    expect(getSets(restingWorkout)[1]).toBe(getSets(workout)[1]);
  });

  it('stops the stopwatch of the set', () => {
    expect(logSet(startStopwatch(workout, 'a1', 1000), 'a1', 48_400).stopwatch).toBeNull();
  });
});

describe('the rest', () => {
  const laterWorkout = logSet(restingWorkout, 'a2', 10_000);

  it.each([
    ['continues when an earlier set is edited', editSet(laterWorkout, 'a1', { values }), 100_000],
    ['continues when an earlier set is undone', undoSet(laterWorkout, 'a1', 20_000), 100_000],
    ['ends when its set is undone', undoSet(laterWorkout, 'a2', 20_000), undefined],
    ['ends when its set is removed', removeSet(laterWorkout, 'a2'), undefined],
    ['gains 15 seconds', adjustRest(laterWorkout, 15, 20_000), 115_000],
    ['ends when shortened into the past', adjustRest(laterWorkout, -15, 90_000), undefined],
    ['does not restart after it has ended', adjustRest(laterWorkout, 15, 101_000), 100_000],
  ])('%s', (_name, result, expectedEndTime) => {
    expect(result.rest?.endsAt).toBe(expectedEndTime);
  });
});

describe('addSets', () => {
  it.each([
    ['warmup', 'external', ['30', '60']],
    ['added', 'external', ['60', '60']],
    ['drop', 'external', ['60', '47.5']],
    ['drop', 'assisted', ['60', '72.5']],
  ])('derives a %s set of an %s lift', (kind, loadType, expectedWeights) => {
    const initialWorkout = buildWorkout(buildPendingExercise('a', 1, { loadType }));
    expect(listWeights(addSets(initialWorkout, 'a', [{ id: 'new', kind }]))).toEqual(
      expectedWeights,
    );
  });

  it.each([
    [3, 'added'],
    [2, 'working'],
  ])('gives a set after %i of 3 planned sets the kind %s', (setCount, expectedKind) => {
    const exercise = buildPendingExercise('a', setCount, {
      plan: { prescription: { setCount: 3 } },
    });
    const result = addSets(buildWorkout(exercise), 'a', [{ id: 'new', kind: 'added' }]);
    expect(getSets(result).at(-1).kind).toBe(expectedKind);
  });
});

describe('getIdleEndTime', () => {
  it.each([
    [1, null],
    [3, 1000],
  ])('%i hours after the last set returns %s', (hourCount, expectedTime) => {
    expect(getIdleEndTime(restingWorkout, hourCount * millisecondsInHour)).toBe(expectedTime);
  });
});
