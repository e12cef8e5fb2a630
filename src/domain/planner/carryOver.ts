import { isEqual } from 'es-toolkit';
import type { LocalDate } from '../calendar/localDate';
import type { OutlineExercise } from '../program/programOutline';
import { isSameWeight } from '../progression/weightSteps';
import {
  planExercise,
  type PlannedExercise,
  type TrainingContext,
} from '../session/plannedExercise';
import type { Weight, WeightUnit } from '../weight/weight';

function listCounts({ setCount, repMin, repMax, restSec }: OutlineExercise): number[] {
  return [setCount, repMin, repMax, restSec];
}

/** Whether `drafted` prescribes exactly what `current` does. `units` is the preferred unit. */
export function isUnchanged(
  drafted: OutlineExercise,
  { exercise, plan: { prescription } }: PlannedExercise,
  units: WeightUnit,
): boolean {
  const { unit, increment } = prescription;
  return (
    drafted.movementId === exercise.movementId &&
    isEqual(listCounts(drafted), listCounts(exercise)) &&
    (drafted.unit ?? units) === unit &&
    isSameWeight(drafted.increment, { value: increment, unit })
  );
}

/**
 * Returns the starting weight that carries a working weight over to `drafted`. It is null wherever
 * the movement's history serves, because a starting weight discards the reps and the comeback ramp.
 */
export function getCarriedWeight(
  drafted: OutlineExercise,
  currentExercises: readonly PlannedExercise[],
  context: TrainingContext,
  date: LocalDate,
): Weight | null {
  const { movementId, repMin, repMax } = drafted;
  const plans = currentExercises
    .filter(({ movement }) => movement.id === movementId)
    .map(({ plan }) => plan);
  const comparablePlan =
    plans.find(
      ({ prescription }) => prescription.repMin === repMin && prescription.repMax === repMax,
    ) ?? plans.find(({ state }) => state.targetReps >= repMin && state.targetReps <= repMax);
  const workingWeight = comparablePlan?.state.workingWeight ?? null;

  if (!context.summary.movements[movementId]) {
    return workingWeight ?? drafted.startingWeight;
  }
  const unseeded = { ...drafted, id: '', updatedAt: 0, override: null, startingWeight: null };
  const fromHistory = planExercise(context, unseeded, date)?.plan.state;
  const isHistorySufficient =
    fromHistory &&
    (fromHistory.rampStep !== null || isSameWeight(fromHistory.workingWeight, workingWeight));
  return isHistorySufficient ? null : workingWeight;
}
