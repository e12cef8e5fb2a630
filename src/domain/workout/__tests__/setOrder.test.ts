import { buildPendingExercise, buildWorkout } from '../../../../test/builders/workoutBuilders';
import { updateSession } from '../activeWorkout';
import {
  addExercise,
  moveExercise,
  replaceExercise,
  setExerciseRest,
  skipExercise,
} from '../editExercises';
import { focusExercise, logSet } from '../logSet';
import { listRemainingSets } from '../setOrder';

function buildPair(setsA, setsB) {
  return [
    buildPendingExercise('a', setsA, { pairId: 'b', restSec: 60 }),
    buildPendingExercise('b', setsB, { pairId: 'a', restSec: 120 }),
  ];
}

/** Formats each remaining set as `id:restSec`. */
function formatOrder(workout) {
  return listRemainingSets(workout)
    .map(({ set, restSec }) => `${set.id}:${restSec}`)
    .join(' ');
}

const single = buildPendingExercise('c', 1);
const pairWorkout = buildWorkout(...buildPair(2, 2), single);

describe('listRemainingSets', () => {
  it.each([
    [
      'rests after every set but the last',
      buildWorkout(buildPendingExercise('a')),
      'a1:90 a2:90 a3:0',
    ],
    ['alternates a pair and takes its longer rest', pairWorkout, 'a1:0 b1:120 a2:0 b2:120 c1:0'],
    [
      'finishes the longer half of an uneven pair alone',
      buildWorkout(...buildPair(4, 3), single),
      'a1:0 b1:120 a2:0 b2:120 a3:0 b3:120 a4:60 c1:0',
    ],
    [
      'puts the warm-ups of a pair first, with a short rest',
      buildWorkout(...buildPair(1, [{ kind: 'warmup' }, {}])),
      'b1:60 a1:0 b2:0',
    ],
    [
      'drops a warm-up once a working set of its exercise is logged',
      logSet(buildWorkout(...buildPair([{ kind: 'warmup' }, {}, {}], 2)), 'a2', 0),
      'b1:120 a3:0 b2:0',
    ],
    [
      'gives a changed rest to both halves of a pair',
      setExerciseRest(pairWorkout, 'a', 45),
      'a1:0 b1:45 a2:0 b2:45 c1:0',
    ],
    [
      'gives no rest before a drop set',
      buildWorkout(...buildPair([{}, { kind: 'drop' }], 1), single),
      'a1:0 a2:0 b1:120 c1:0',
    ],
    [
      'starts at the current exercise and wraps around',
      focusExercise(pairWorkout, 'c'),
      'c1:90 a1:0 b1:120 a2:0 b2:0',
    ],
    ['omits a skipped partner and its rest', skipExercise(pairWorkout, 'b'), 'a1:60 a2:60 c1:0'],
    [
      'rests after the last set of an unplanned workout',
      updateSession(buildWorkout(single), { programDayId: null }),
      'c1:90',
    ],
    ['moves a pair as one', moveExercise(pairWorkout, 'c', -1), 'c1:90 a1:0 b1:120 a2:0 b2:0'],
    [
      'pairs a replacement with the partner',
      replaceExercise(pairWorkout, 'a', buildPendingExercise('d', 2)),
      'd1:0 b1:120 d2:0 b2:120 c1:0',
    ],
  ])('%s', (_name, workout, expectedOrder) => {
    expect(formatOrder(workout)).toBe(expectedOrder);
  });
});

describe('the current exercise', () => {
  it.each([
    ['moves to B after a set of A', logSet(pairWorkout, 'a1', 0), 'b'],
    ['moves on when it is skipped', skipExercise(focusExercise(pairWorkout, 'c'), 'c'), 'a'],
    ['stays when an exercise is added', addExercise(pairWorkout, buildPendingExercise('d')), 'a'],
    ['is the first one added to an empty workout', addExercise(buildWorkout(), single), 'c'],
    [
      'stays when it is moved after its first set',
      moveExercise(logSet(pairWorkout, 'a1', 0), 'a', 1),
      'b',
    ],
  ])('%s', (_name, workout, expectedId) => {
    expect(workout.currentExerciseId).toBe(expectedId);
  });
});

it('rests after A when B was logged first', () => {
  expect(logSet(logSet(pairWorkout, 'b1', 0), 'a1', 0).rest.endsAt).toBe(120_000);
});

it('keeps the logged sets of a replaced exercise', () => {
  const { session } = replaceExercise(logSet(pairWorkout, 'a1', 0), 'a', buildPendingExercise('d'));
  expect(session.exercises[0]).toMatchObject({ pairId: null, sets: [{ id: 'a1', done: true }] });
});

it('ignores a move past the first position', () => {
  expect(moveExercise(pairWorkout, 'a', -1)).toBe(pairWorkout);
});
