import { clamp } from 'es-toolkit';
import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import type { Movement } from '../movement/movement';
import type { Preferences } from '../preferences/preferences';
import type { Exercise, TargetOverride } from '../program/exercise';
import type { Unsaved } from '../record/storedRecord';
import type { MovementSummary } from '../statistics/movementSummary';
import type { ExerciseResult } from '../statistics/trainingSummary';
import { toMilligrams } from '../weight/milligrams';
import { buildPlan } from './buildPlan';
import { COMEBACK_DAY_COUNT } from './constants';
import { createInitialState } from './createInitialState';
import { getNextState } from './getNextState';
import { buildPrescription, isSameRepRange } from './prescription';
import type { ExercisePlan, ExerciseState, Prescription, RepRange } from './progression';
import type { Reason } from './reason';
import { isWeightRequired, roundToIncrement } from './weightSteps';

export interface ExercisePlanInput {
  exercise: Unsaved<Exercise>;
  movement: Pick<Movement, 'loadType' | 'equipment'>;
  preferences: Pick<Preferences, 'units' | 'barbell'>;
  /** The exercise's latest result; null before its first session. */
  result: ExerciseResult | null;
  movementSummary: MovementSummary | undefined;
  /** The date on which the exercise will be performed. */
  date: LocalDate;
}

/** These reasons state that the top of the rep range was reached. */
const RANGE_DEPENDENT_CODES: Reason['code'][] = ['highEffort', 'loadSuggested', 'weightLimit'];

function applyRepRange(state: ExerciseState, previous: RepRange, current: RepRange): ExerciseState {
  if (isSameRepRange(previous, current)) {
    return state;
  }
  const targetReps = clamp(state.targetReps, current.repMin, current.repMax);
  const isReasonValid =
    targetReps === state.targetReps && !RANGE_DEPENDENT_CODES.includes(state.reason.code);
  return isReasonValid ? state : { ...state, targetReps, reason: { code: 'repRangeChanged' } };
}

function deriveState(
  { exercise, result, movementSummary }: ExercisePlanInput,
  prescription: Prescription,
): ExerciseState {
  const entries = movementSummary?.recentEntries ?? [];
  const plan = result?.exercise.plan;
  if (!plan || plan.prescription.loadType !== prescription.loadType) {
    return createInitialState(prescription, exercise.startingWeight, entries.at(-1));
  }
  const state = getNextState(plan, result.exercise, result.date);
  if (state.workingWeight) {
    return applyRepRange(state, plan.prescription, prescription);
  }
  // Every session of this exercise was excluded, so none of them may seed its weight.
  const otherEntries = entries.filter(entry => !entry.exerciseIds.includes(exercise.id));
  return createInitialState(prescription, exercise.startingWeight, otherEntries.at(-1));
}

function findActiveOverride({
  exercise: { override },
  result,
}: ExercisePlanInput): TargetOverride | null {
  const isSuperseded = override && result?.exercise.plan && result.startedAt > override.createdAt;
  return isSuperseded ? null : override;
}

function applyOverride(
  { lastDone }: ExerciseState,
  override: TargetOverride,
  prescription: Prescription,
): ExerciseState {
  const { loadType, unit } = prescription;
  const state: ExerciseState = {
    workingWeight: override.weight ?? (isWeightRequired(loadType) ? null : { value: '0', unit }),
    targetReps: override.reps,
    failStreak: 0,
    lastDone,
    rampStep: null,
    reason: { code: 'override', date: override.date },
  };
  return applyRepRange(state, override.repRange, prescription);
}

function applyUnit(state: ExerciseState, prescription: Prescription): ExerciseState {
  const { workingWeight } = state;
  if (!workingWeight || workingWeight.unit === prescription.unit) {
    return state;
  }
  return { ...state, workingWeight: roundToIncrement(toMilligrams(workingWeight), prescription) };
}

function applyComeback(
  state: ExerciseState,
  override: TargetOverride | null,
  date: LocalDate,
): ExerciseState {
  const isSuppressed = override && countDaysBetween(override.date, date) < COMEBACK_DAY_COUNT;
  if (isSuppressed || !state.workingWeight || !state.lastDone) {
    return state;
  }
  const dayCount = countDaysBetween(state.lastDone, date);
  return dayCount < COMEBACK_DAY_COUNT
    ? state
    : { ...state, rampStep: 1, reason: { code: 'comeback', dayCount } };
}

/** Resolves an exercise's prescription, state and target for `date` from stored records alone. */
export function resolveExercisePlan(input: ExercisePlanInput): ExercisePlan {
  const prescription = buildPrescription(input.exercise, input.movement, input.preferences);
  const override = findActiveOverride(input);
  const derivedState = deriveState(input, prescription);
  const state = override ? applyOverride(derivedState, override, prescription) : derivedState;
  return buildPlan(
    prescription,
    applyComeback(applyUnit(state, prescription), override, input.date),
  );
}
