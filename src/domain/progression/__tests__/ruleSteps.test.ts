import { buildWeight } from '../../../../test/builders/recordBuilders';
import { getRuleSteps } from '../presentation/ruleSteps';

function buildExercisePlan({
  reps = 8,
  weight = 60,
  rampStep = null,
  reason = { code: 'repAdded' },
  ...prescription
}) {
  return {
    prescription: {
      loadType: 'external',
      repMin: 8,
      repMax: 12,
      unit: 'kg',
      increment: '2.5',
      ...prescription,
    },
    state: { rampStep },
    target: { weight: buildWeight(weight), reps, reason },
  };
}

function formatSteps({ labels, currentIndex, outcome, isOutcomeReached }) {
  const steps = labels.map((label, index) => (index === currentIndex ? `[${label}]` : label));
  return `${steps.join(' ')} → ${isOutcomeReached ? `[${outcome}]` : outcome}`;
}

describe('getRuleSteps', () => {
  it.each([
    ['8 [9] 10 11 12 → +2.5 kg', { reps: 9 }],
    ['8 9 10 11 [12] → [+2.5 kg]', { reason: { code: 'weightAdded' } }],
    ['8 … [14] … 20 → +2.5 kg', { reps: 14, repMax: 20 }],
    ['80% [90%] → Full target', { rampStep: 2 }],
    ['Miss 1 [Miss 2] Miss 3 → Reset', { reason: { code: 'failure', failStreak: 2 } }],
    ['Miss 1 Miss 2 [Miss 3] → [Reset]', { reason: { code: 'stallReset' } }],
  ])('returns %s for %j', (expected, overrides) => {
    expect(formatSteps(getRuleSteps(buildExercisePlan(overrides)))).toBe(expected);
  });

  it.each(['timed', 'bodyweight'])('returns null for an unloaded %s exercise', loadType => {
    expect(getRuleSteps(buildExercisePlan({ loadType, weight: 0 }))).toBeNull();
  });
});
