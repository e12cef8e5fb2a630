import type { LocalDate } from '../../calendar/localDate';
import { formatReps } from '../../session/formatSet';
import type { SetLog } from '../../session/session';
import { buildPlan } from '../buildPlan';
import { MAX_RPE_FOR_INCREASE } from '../constants';
import { getNextState } from '../getNextState';
import type { ExercisePlan } from '../progression';
import { isWeightRequired } from '../weightSteps';
import { UNCHANGED_TARGET_TEXT } from './describeChange';
import { formatReason, type ReasonTone } from './formatReason';
import { formatSetsAndReps, formatTarget, formatTargetSet } from './formatTarget';

/** One way that a session can go, and the target that it would earn. */
export interface LookAheadRow {
  /** Such as `3 × 12 at RPE 8 or less`. Unique within a list. */
  condition: string;
  /** Such as `3 × 8 · 65 kg` or `Same again`. */
  outcome: string;
  tone: ReasonTone;
}

type SimulatedSet = Pick<SetLog, 'weight' | 'reps'> & { rpe?: number };
type Scenario = [condition: string, set: SimulatedSet];

function simulateSession(
  plan: ExercisePlan,
  { weight, reps, rpe }: SimulatedSet,
  date: LocalDate,
): ExercisePlan {
  const sets = Array.from({ length: plan.prescription.setCount }, (_, index): SetLog => ({
    id: String(index),
    kind: 'working',
    weight,
    reps,
    seconds: null,
    rpe: rpe ?? null,
    done: true,
  }));
  return buildPlan(plan.prescription, getNextState(plan, { sets, isJustToday: false }, date));
}

function listScenarios(plan: ExercisePlan, date: LocalDate): Scenario[] {
  const { state, target, prescription } = plan;
  const { setCount, repMax, loadType } = prescription;
  const { weight, reps } = target;
  if (state.rampStep !== null) {
    const fullSet = { weight: state.workingWeight, reps: state.targetReps };
    return [
      ['Today’s sets as planned', target],
      [`${formatTargetSet(fullSet, prescription)} on every set`, fullSet],
    ];
  }

  const amount = loadType === 'timed' ? formatReps(reps, loadType) : reps;
  const success: Scenario = [`${amount} or more on every set`, target];
  const failure: Scenario = [`Any set under ${amount}`, { weight, reps: reps - 1 }];
  const topSet = { weight, reps: Math.max(reps, repMax) };
  if (simulateSession(plan, topSet, date).target.reason.code !== 'weightAdded') {
    return [success, failure];
  }
  const topSets = formatSetsAndReps(setCount, topSet.reps, loadType);
  return [
    [`${topSets} at RPE ${MAX_RPE_FOR_INCREASE} or less`, topSet],
    reps < repMax
      ? success
      : [
          `${topSets} above RPE ${MAX_RPE_FOR_INCREASE}`,
          { ...topSet, rpe: MAX_RPE_FOR_INCREASE + 1 },
        ],
    failure,
  ];
}

/** Lists what a session on `date` would earn. Empty until a required weight is known. */
export function listLookAheadRows(plan: ExercisePlan, date: LocalDate): LookAheadRow[] {
  if (!plan.target.weight && isWeightRequired(plan.prescription.loadType)) {
    return [];
  }
  return listScenarios(plan, date).map(([condition, set]) => {
    const nextPlan = simulateSession(plan, set, date);
    const outcome = formatTarget(nextPlan);
    return outcome === formatTarget(plan)
      ? { condition, outcome: UNCHANGED_TARGET_TEXT, tone: 'hold' }
      : { condition, outcome, tone: formatReason(nextPlan).tone };
  });
}
