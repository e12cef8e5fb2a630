import { clamp, cloneDeep } from 'es-toolkit';
import * as fc from 'fast-check';
import { toMilligrams } from '../../weight/milligrams';
import { compareWeights } from '../evaluatedSets';
import { explainReason } from '../presentation/explainReason';
import { formatReason } from '../presentation/formatReason';
import { listLookAheadRows } from '../presentation/lookAhead';
import { exercisePlanSchema } from '../progression';
import { resolveExercisePlan } from '../resolveExercisePlan';
import {
  appendSessions,
  buildLog,
  resolveTarget,
  switchUnits,
  type TrainingLog,
} from './trainingLog';

const setArbitrary = fc.record({
  offset: fc.constantFrom(0, 0, 0, 0, -20, -2.5, 2.5, 20),
  reps: fc.integer({ min: 0, max: 15 }),
  rpe: fc.constantFrom('', '@7', '@8.5', '@10'),
  count: fc.constantFrom(1, 3),
});

const sessionArbitrary = fc.record({
  prefix: fc.constantFrom('', '', '', '20d', 'justToday'),
  sets: fc.array(setArbitrary, { minLength: 1, maxLength: 2 }),
});

const logArbitrary = fc
  .record({
    weight: fc.constantFrom(0, 1, 20, 22.5, 61, 100, 999),
    sessions: fc.array(sessionArbitrary, { minLength: 1, maxLength: 6 }),
    options: fc.record({
      loadType: fc.constantFrom('external', 'bodyweight', 'assisted', 'timed'),
      equipment: fc.constantFrom('barbell', 'machine'),
      increment: fc.constantFrom(0.125, 2.5, 10),
      repMin: fc.constantFrom(1, 5, 8),
      repMax: fc.constantFrom(8, 12),
    }),
  })
  .map(({ weight, sessions, options }) => {
    const sessionTexts = sessions.map(({ prefix, sets }) => {
      const tokens = sets.map(
        ({ offset, reps, rpe, count }) =>
          `${clamp(weight + offset, 0, 1000)}x${reps}${rpe}*${count}`,
      );
      return [prefix, ...tokens].join(' ');
    });
    return buildLog(`${weight}x8`, sessionTexts.join(';'), options);
  });

function checkEveryLog(assertInvariant: (log: TrainingLog) => void) {
  fc.assert(fc.property(logArbitrary, assertInvariant), { seed: 20270111, numRuns: 300 });
}

describe('for any training log', () => {
  it('resolves a plan that its schema accepts', () => {
    checkEveryLog(log => {
      const plan = resolveExercisePlan(log);
      expect(exercisePlanSchema.parse(plan)).toEqual(plan);
    });
  });

  it('keeps the weight, reps and streak within their bounds', () => {
    checkEveryLog(log => {
      const { target, state } = resolveExercisePlan(log);
      expect(Number(target.weight?.value)).toBeLessThanOrEqual(1000);
      expect(target.reps).toBe(clamp(target.reps, 1, 50));
      expect(state.failStreak).toBeLessThan(3);
    });
  });

  it('never sets a target heavier than the working weight', () => {
    checkEveryLog(log => {
      const { target, state, prescription } = resolveExercisePlan(log);
      expect(
        compareWeights(target.weight!, state.workingWeight!, prescription),
      ).toBeLessThanOrEqual(0);
    });
  });

  it('never counts the prescribed sets as a failure', () => {
    checkEveryLog(log => {
      const nextLog = appendSessions(log, `${resolveTarget(log)}*3`);
      expect(resolveExercisePlan(nextLog).state.failStreak).toBe(0);
    });
  });

  it('says "Same again" only when the working target is unchanged', () => {
    checkEveryLog(log => {
      const plan = resolveExercisePlan(log);
      fc.pre(formatReason(plan).text.includes('Same again'));
      const { workingWeight, targetReps } = log.result!.exercise.plan!.state;
      expect(plan.state).toMatchObject({ workingWeight, targetReps });
    });
  });

  it('moves the working weight by at most one increment in a unit switch', () => {
    checkEveryLog(log => {
      const original = resolveExercisePlan(log).state.workingWeight!;
      const { state, prescription } = resolveExercisePlan(switchUnits(log, 'lb'));
      const distance = Math.abs(toMilligrams(state.workingWeight!) - toMilligrams(original));
      expect(distance).toBeLessThanOrEqual(
        toMilligrams({ value: prescription.increment, unit: 'lb' }),
      );
    });
  });

  it('restores the plan after kg → lb → kg', () => {
    checkEveryLog(log => {
      const expected = cloneDeep(resolveExercisePlan(log));
      const poundLog = switchUnits(log, 'lb');
      resolveExercisePlan(poundLog);
      expect(resolveExercisePlan(switchUnits(poundLog, 'kg'))).toEqual(expected);
    });
  });

  it('writes complete text without kilograms after a switch to pounds', () => {
    checkEveryLog(log => {
      const plan = resolveExercisePlan(switchUnits(log, 'lb'));
      const output = [formatReason(plan), explainReason(plan), listLookAheadRows(plan, log.date)];
      expect(JSON.stringify(output)).not.toMatch(/kg|NaN|undefined|null|Infinity/);
    });
  });
});
