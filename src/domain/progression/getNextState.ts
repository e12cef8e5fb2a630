import type { LocalDate } from '../calendar/localDate';
import type { SessionExercise } from '../session/session';
import { applyProgressionRules } from './applyProgressionRules';
import {
  compareWithTolerance,
  getLowestReps,
  listEvaluatedSets,
  listSetsAtOrAbove,
  type EvaluatedSet,
} from './evaluatedSets';
import type { ExercisePlan, ExerciseState } from './progression';
import { isSameWeight } from './weightSteps';

type Exclusion = 'noWorkingSets' | 'justToday' | 'lightDay';

/** Returns why a session does not count for progression, or null when it counts. */
export function findExclusion(
  { target: { weight }, prescription }: ExercisePlan,
  sets: EvaluatedSet[],
  isJustToday: boolean,
): Exclusion | null {
  if (sets.length === 0) {
    return 'noWorkingSets';
  }
  if (isJustToday) {
    return 'justToday';
  }
  const isLightDay =
    weight && sets.every(set => compareWithTolerance(set.weight, weight, prescription) < 0);
  return isLightDay ? 'lightDay' : null;
}

function holdState(state: ExerciseState, code: Exclusion): ExerciseState {
  const { workingWeight: weight, targetReps: reps } = state;
  return weight ? { ...state, reason: { code, baseline: { weight, reps } } } : state;
}

function isRampEndedEarly(
  { state, target, prescription }: ExercisePlan,
  sets: EvaluatedSet[],
): boolean {
  const { workingWeight, targetReps } = state;
  if (
    !workingWeight ||
    listSetsAtOrAbove(sets, workingWeight, prescription).length < prescription.setCount
  ) {
    return false;
  }
  // A ramp that scales reps prescribes the working weight, so only the full reps can end it.
  return !isSameWeight(target.weight, workingWeight) || getLowestReps(sets) >= targetReps;
}

function advanceRamp({ state, target }: ExercisePlan): ExerciseState {
  if (state.rampStep === 2) {
    return { ...state, failStreak: 0, rampStep: null, reason: { code: 'rampCompleted' } };
  }
  const code = target.reason.code === 'comeback' ? 'secondSessionBack' : 'rampInProgress';
  return { ...state, failStreak: 0, rampStep: 2, reason: { code } };
}

/** Returns the state after an exercise that started with `plan` was performed on `date`. */
export function getNextState(
  plan: ExercisePlan,
  performed: Pick<SessionExercise, 'sets' | 'isJustToday'>,
  date: LocalDate,
): ExerciseState {
  const { state, prescription } = plan;
  const sets = listEvaluatedSets(performed.sets, prescription);
  const lastDone = performed.sets.some(set => set.done) ? date : state.lastDone;
  const exclusion = findExclusion(plan, sets, performed.isJustToday);
  if (exclusion) {
    return { ...holdState(state, exclusion), lastDone };
  }
  if (state.rampStep !== null && !isRampEndedEarly(plan, sets)) {
    return { ...advanceRamp(plan), lastDone };
  }
  return { ...applyProgressionRules(state, sets, prescription), rampStep: null, lastDone };
}
