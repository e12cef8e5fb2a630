import {
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../../test/builders/recordBuilders';
import { fromMilligrams } from '../../weight/milligrams';
import { buildHistoryEntries } from '../movementHistory';
import { summarizeMovement } from '../movementSummary';
import { getSessionTotals } from '../sessionDigest';
import { estimateOneRepMax } from '../setMeasures';

const KG = 1_000_000;

function buildEntry(loadType, sets) {
  const exercise = buildSessionExercise({ loadType, sets: sets.map(buildSet) });
  return buildHistoryEntries(buildSession({ exercises: [exercise] })).get('bench-press');
}

describe('estimateOneRepMax', () => {
  it.each([
    [0, null],
    [1, 90 * KG],
    [2, 96 * KG],
    [12, 126 * KG],
    [13, null],
  ])('estimates 90 kg × %i as %p mg', (reps, expected) => {
    expect(estimateOneRepMax(90 * KG, reps)).toBe(expected);
  });
});

describe('getSessionTotals', () => {
  it('adds 100 kg × 5 and 100 lb × 10 to 953.59 kg', () => {
    const sets = [
      buildSet({ weight: buildWeight(100), reps: 5 }),
      buildSet({ weight: buildWeight(100, 'lb'), reps: 10 }),
    ];
    const { volume } = getSessionTotals({ exercises: [buildSessionExercise({ sets })] });
    expect(fromMilligrams(volume, 'kg').value).toBe('953.59');
  });

  it.each([
    ['a drop set', 'external', { kind: 'drop' }, 1, 480],
    ['no warm-up', 'external', { kind: 'warmup' }, 0, 0],
    ['no unlogged set', 'external', { done: false }, 0, 0],
    ['no missed lift', 'external', { reps: 0 }, 0, 0],
    ['an assisted set without volume', 'assisted', {}, 1, 0],
  ])('counts %s', (_name, loadType, set, setCount, volumeKg) => {
    const exercises = [buildSessionExercise({ loadType, sets: [buildSet(set)] })];
    expect(getSessionTotals({ exercises })).toMatchObject({ setCount, volume: volumeKg * KG });
  });
});

describe('buildHistoryEntries', () => {
  const SETS = [
    { weight: buildWeight(30), reps: 12 },
    { weight: buildWeight(35), reps: 3 },
  ];

  it('takes the top set and the estimated 1RM from different sets', () => {
    expect(buildEntry('external', SETS)).toMatchObject({
      topWeight: 35 * KG,
      topReps: 3,
      oneRepMax: 42 * KG,
    });
  });

  it('ranks the least assisted set highest', () => {
    expect(buildEntry('assisted', SETS)).toMatchObject({ topWeight: 30 * KG, oneRepMax: null });
  });

  it('ranks the longest timed set highest', () => {
    const sets = [45, 60].map(seconds => ({ weight: null, reps: 0, seconds }));
    expect(buildEntry('timed', sets)).toMatchObject({ topReps: 60, totalReps: 105 });
  });

  it('merges two exercises of one movement', () => {
    const session = buildSession({ exercises: [buildSessionExercise(), buildSessionExercise()] });
    expect([...buildHistoryEntries(session).values()]).toMatchObject([{ setCount: 2 }]);
  });
});

describe('summarizeMovement', () => {
  it('returns null after only warm-ups', () => {
    expect(summarizeMovement([buildEntry('external', [{ kind: 'warmup' }])])).toBeNull();
  });

  it('keeps a best that is older than the recent entries', () => {
    const history = [100, ...Array(8).fill(60)].map(value =>
      buildEntry('external', [{ weight: buildWeight(value) }]),
    );
    expect(summarizeMovement(history)).toMatchObject({
      sessionCount: 9,
      bests: { heaviestWeight: 100 * KG },
      recentEntries: history.slice(1),
    });
  });
});
