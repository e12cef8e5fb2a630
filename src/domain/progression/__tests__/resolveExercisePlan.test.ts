import { toTimestamp } from '../../calendar/localDate';
import { applyAdvice, getProgressionAdvice } from '../advice';
import { buildSkipRampOverride, buildTargetOverride } from '../overrides';
import { convertIncrement } from '../prescription';
import { resolveExercisePlan } from '../resolveExercisePlan';
import {
  appendSessions,
  ASSISTED,
  BODYWEIGHT,
  buildLog,
  buildWeight,
  editExercise,
  resolveTarget,
  switchUnits,
  TIMED,
  type TrainingLog,
} from './trainingLog';

function changeTarget(log: TrainingLog, weight: number | null, reps: number) {
  const target = { weight: weight === null ? null : buildWeight(weight), reps };
  return editExercise(log, {
    override: buildTargetOverride(target, log.exercise, toTimestamp(log.date)),
  });
}

describe('overrides', () => {
  it.each([
    ['replaces the target', '', '70x10'],
    ['is superseded by a later session', '70x10*3', '70x11'],
    ['clears the streak', '70x9*3', '70x10'],
    ['suppresses the comeback 13 days after its date', '16d', '70x10'],
    ['allows the comeback 14 days after its date', '17d', '55x10'],
  ])('an override %s', (_name, sessions, expected) => {
    const log = changeTarget(buildLog('60x8', '60x7; 60x7'), 70, 10);
    expect(resolveTarget(appendSessions(log, sessions))).toBe(expected);
  });

  it('keeps reps outside the rep range', () => {
    expect(resolveTarget(changeTarget(buildLog('60x8'), 70, 5))).toBe('70x5');
  });

  it('progresses from a timed override that has no weight', () => {
    const log = changeTarget(buildLog('-x30', '', TIMED), null, 50);
    expect(resolveTarget(appendSessions(log, '-x50*3'))).toBe('0x55');
  });

  it.each(['20d', '20d 80x9*3'])(
    'restores the full target when the ramp is skipped after "%s"',
    sessions => {
      const log = buildLog('100x9', sessions);
      const override = buildSkipRampOverride(resolveExercisePlan(log), toTimestamp(log.date));
      expect(resolveTarget(editExercise(log, { override }))).toBe('100x9');
    },
  );
});

describe('rep range changes', () => {
  it.each([
    [4, 6, '60x6'],
    [12, 15, '60x12'],
    [6, 15, '60x10'],
  ])('clamps 10 reps to %d–%d as %s', (repMin, repMax, expected) => {
    expect(resolveTarget(editExercise(buildLog('60x10'), { repMin, repMax }))).toBe(expected);
  });

  it('clamps an earlier override', () => {
    const log = changeTarget(buildLog('60x8'), 70, 10);
    expect(resolveTarget(editExercise(log, { repMin: 3, repMax: 5 }))).toBe('70x5');
  });
});

describe('a new exercise', () => {
  it.each([
    ['a top set in the range', 'imported 50x12 61x10', '61x10', {}],
    ['the estimated 1RM', 'imported 100x5', '90x8', {}],
    ['the estimated 1RM for singles', 'imported 100x5', '115x1', { repMin: 1, repMax: 1 }],
    ['the bar when the estimate is lower', 'imported 20x1', '20x8', {}],
    ['a top set that has no estimate', 'imported 40x20', '40x12', {}],
    ['a top set in pounds', 'imported 225lbx8', '102.5x8', {}],
    ['a ramp when the history is old', 'imported 100x8; 60d', '80x8', {}],
    ['the least assistance', 'imported 40x10 30x9', '30x9', ASSISTED],
    ['bodyweight reps past the range', 'imported -x20', '0x20', BODYWEIGHT],
  ])('starts from %s', (_name, sessions, expected, options) => {
    expect(resolveTarget(buildLog('-x8', sessions, options))).toBe(expected);
  });

  it('prefers its starting weight to history', () => {
    const log = editExercise(buildLog('-x8', 'imported 100x10'), {
      startingWeight: buildWeight(50),
    });
    expect(resolveTarget(log)).toBe('50x8');
  });
});

describe('units', () => {
  it.each([
    ['72.5x8', '160lbx8', {}],
    ['20x8', '45lbx8', { increment: 5 }],
    ['0x8', '0lbx8', BODYWEIGHT],
    ['1000x8', '2204.6lbx8', {}],
  ])('moves %s to %s', (start, expected, options) => {
    expect(resolveTarget(switchUnits(buildLog(start, '', options), 'lb'))).toBe(expected);
  });

  it("prefers the exercise's own unit", () => {
    expect(resolveTarget(editExercise(buildLog('72.5x8'), { unit: 'lb' }))).toBe('160lbx8');
  });

  it.each([
    [1.25, 2.5],
    [2.5, 5],
    [5, 10],
    [10, 20],
  ])('converts increments between %d kg and %d lb', (kg, lb) => {
    expect([
      convertIncrement(buildWeight(lb, 'lb'), 'kg'),
      convertIncrement(buildWeight(kg), 'lb'),
    ]).toEqual([buildWeight(kg), buildWeight(lb, 'lb')]);
  });
});

describe('advice', () => {
  const getAdvice = (log: TrainingLog) => getProgressionAdvice(log.result!.exercise);

  it.each([
    ['60x10*3', 'Continue from 60 kg'],
    ['120x3*3', 'Switch to 3–5 reps at 120 kg'],
  ])('follows "%s" with the offer "%s"', (sessions, expected) => {
    expect(getAdvice(buildLog('100x8', sessions))?.actionLabel).toBe(expected);
  });

  it.each(['100x8*3', '100x5*3', '110x8*3', '100x8*2 120x3', 'justToday 60x10*3'])(
    'offers nothing after "%s"',
    sessions => {
      expect(getAdvice(buildLog('100x8', sessions))).toBeNull();
    },
  );

  it.each([
    ['60x10*3', '60x10'],
    ['120x3*3', '120x3'],
  ])('accepted after "%s" sets the target %s', (sessions, expected) => {
    const log = buildLog('100x8', sessions);
    const exercise = applyAdvice(log.exercise, getAdvice(log)!, toTimestamp(log.date));
    expect(resolveTarget({ ...log, exercise })).toBe(expected);
  });
});
