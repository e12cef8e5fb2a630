import { formatCount } from '../../../utils/formatNumber';
import { formatDate } from '../../calendar/formatDate';
import { formatLoad, formatReps } from '../../session/formatSet';
import { formatEstimate } from '../../weight/formatWeight';
import { toMilligrams } from '../../weight/milligrams';
import { MAX_RPE_FOR_INCREASE, STALL_FAIL_STREAK } from '../constants';
import type { ExercisePlan, Prescription } from '../progression';
import type { SuccessReason } from '../reason';
import { isWeightRequired } from '../weightSteps';
import { describeChange, describeRampTarget } from './describeChange';
import { describeLoad, formatRepRange, formatSetsAndReps, formatTargetSet } from './formatTarget';

export type ReasonTone = 'increase' | 'hold' | 'comeback' | 'reset' | 'start';

export interface FormattedReason {
  text: string;
  tone: ReasonTone;
}

const EXCLUSION_LABELS = {
  noWorkingSets: 'No working sets',
  justToday: 'Marked “Just today”',
  lightDay: 'Light day',
};

function joinReason(tone: ReasonTone, cause: string, effect: string): FormattedReason {
  return { text: `${cause} → ${effect}`, tone };
}

function describeSuccessCause(reason: SuccessReason, { loadType, unit }: Prescription): string {
  const { code, baseline, setCount, lowestReps, highestRpe } = reason;
  // An added rep counts from the target, so that cause names the target and not the reps done.
  const reps = code === 'weightAdded' || code === 'highEffort' ? lowestReps : baseline.reps;
  const load = reason.isNewWeight ? formatLoad(baseline.weight, loadType, unit) : null;
  return [
    lowestReps > reps ? 'Beat' : 'Hit',
    formatSetsAndReps(setCount, reps, loadType).replace(' × ', '×'),
    load && `with ${load}`,
    highestRpe && `at RPE ${highestRpe}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeSuccessEffect(reason: SuccessReason, plan: ExercisePlan): string {
  const change = describeChange(reason.baseline, plan);
  switch (reason.code) {
    case 'effortGate':
      return `${change} (effort gate)`;
    case 'highEffort':
      return `RPE ${MAX_RPE_FOR_INCREASE} or less earns the increase`;
    case 'loadSuggested':
      return `${change}, or add weight`;
    default:
      return change;
  }
}

function formatSuccessReason(reason: SuccessReason, plan: ExercisePlan): FormattedReason {
  const isIncrease = reason.code === 'weightAdded' || plan.target.reps > reason.baseline.reps;
  return joinReason(
    isIncrease ? 'increase' : 'hold',
    describeSuccessCause(reason, plan.prescription),
    describeSuccessEffect(reason, plan),
  );
}

/** Formats the chip of the plan's target: `Hit 3×12 at RPE 8 → +2.5 kg`. */
export function formatReason(plan: ExercisePlan): FormattedReason {
  const { prescription, target } = plan;
  const { loadType, unit } = prescription;
  const { reason } = target;
  switch (reason.code) {
    case 'firstSession': {
      const effect = isWeightRequired(loadType) ? 'find your weight' : 'set your baseline';
      return joinReason('start', 'First session', effect);
    }
    case 'startingWeight':
      return { text: 'Your starting weight', tone: 'start' };
    case 'seededFromTopSet':
      return {
        text: `From your last top set, ${formatTargetSet(reason, prescription)}`,
        tone: 'start',
      };
    case 'seededFromEstimate':
      return {
        text: `From your estimated 1RM of ${formatEstimate(toMilligrams(reason.oneRepMax), unit)}`,
        tone: 'start',
      };
    case 'override':
      return { text: `Set by you on ${formatDate(reason.date, 'short')}`, tone: 'start' };
    case 'repRangeChanged':
      return joinReason(
        'start',
        `Range changed to ${formatRepRange(prescription)}`,
        `aim for ${formatReps(target.reps, loadType)}`,
      );
    case 'comeback':
      return joinReason(
        'comeback',
        `${formatCount(reason.dayCount, 'day')} away`,
        `ease in at ${describeRampTarget(plan)}`,
      );
    case 'secondSessionBack':
      return joinReason('comeback', 'Second session back', describeRampTarget(plan));
    case 'rampInProgress':
      return joinReason('comeback', 'Still easing in', describeRampTarget(plan));
    case 'rampCompleted':
      return joinReason('increase', 'Comeback done', formatTargetSet(target, prescription));
    case 'noWorkingSets':
    case 'justToday':
    case 'lightDay':
      return joinReason(
        'hold',
        EXCLUSION_LABELS[reason.code],
        describeChange(reason.baseline, plan),
      );
    case 'failure': {
      const cause = `Short of ${formatReps(reason.requiredReps, loadType)}`;
      const suffix = reason.failStreak > 1 ? ', second miss' : '';
      return joinReason('hold', cause + suffix, describeChange(reason.baseline, plan));
    }
    case 'stallReset':
    case 'stallRepReset':
      return joinReason(
        'reset',
        `Stalled ${STALL_FAIL_STREAK} sessions at ${describeLoad(reason.baseline.weight, prescription)}`,
        reason.code === 'stallReset' ? 'reset' : `reset to ${formatReps(target.reps, loadType)}`,
      );
    case 'partial':
      return joinReason(
        'hold',
        `Hit ${reason.completedSetCount} of ${formatCount(reason.setCount, 'set')}`,
        describeChange(reason.baseline, plan),
      );
    default:
      return formatSuccessReason(reason, plan);
  }
}
