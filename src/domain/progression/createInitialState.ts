import Decimal from 'decimal.js';
import { clamp } from 'es-toolkit';
import type { MovementHistoryEntry } from '../statistics/movementHistory';
import { toDisplayWeight, toEstimateWeight } from '../weight/convertWeight';
import { fromMilligrams, toMilligrams, type Milligrams } from '../weight/milligrams';
import type { Weight } from '../weight/weight';
import { getRepLimit } from './prescription';
import type { ExerciseState, Prescription } from './progression';
import { roundToIncrement } from './weightSteps';

type Seed = Pick<ExerciseState, 'workingWeight' | 'targetReps' | 'reason'>;

/** Keeps a mass that was entered in the prescription's unit, and rounds any other. */
function toLoadableWeight(milligrams: Milligrams, prescription: Prescription): Weight {
  const weight = fromMilligrams(milligrams, prescription.unit);
  return toMilligrams(weight) === milligrams ? weight : roundToIncrement(milligrams, prescription);
}

/** Inverts the Epley formula. */
function estimateWeightForReps(oneRepMax: Milligrams, reps: number): Milligrams {
  return reps === 1 ? oneRepMax : Math.round((oneRepMax * 30) / (30 + reps));
}

function seedFromHistory(
  { topWeight, topReps, oneRepMax }: MovementHistoryEntry,
  prescription: Prescription,
): Seed {
  const { repMin, repMax, unit, minWeight } = prescription;
  if (oneRepMax !== null && (topReps < repMin || topReps > repMax)) {
    const lowerLimit = Math.min(topWeight, toMilligrams({ value: minWeight, unit }));
    const estimate = Math.max(estimateWeightForReps(oneRepMax, repMin), lowerLimit);
    return {
      workingWeight: roundToIncrement(estimate, prescription, Decimal.ROUND_DOWN),
      targetReps: repMin,
      reason: { code: 'seededFromEstimate', oneRepMax: toEstimateWeight(oneRepMax, unit) },
    };
  }
  const workingWeight = toLoadableWeight(topWeight, prescription);
  return {
    workingWeight,
    targetReps: clamp(topReps, repMin, getRepLimit(prescription, workingWeight)),
    reason: { code: 'seededFromTopSet', weight: toDisplayWeight(topWeight, unit), reps: topReps },
  };
}

/** Creates the state of a new exercise. A starting weight takes precedence over history. */
export function createInitialState(
  prescription: Prescription,
  startingWeight: Weight | null,
  latestEntry: MovementHistoryEntry | undefined,
): ExerciseState {
  const state: ExerciseState = {
    workingWeight: startingWeight,
    targetReps: prescription.repMin,
    failStreak: 0,
    lastDone: null,
    rampStep: null,
    reason: { code: startingWeight ? 'startingWeight' : 'firstSession' },
  };
  if (startingWeight || !latestEntry) {
    return state;
  }
  return { ...state, ...seedFromHistory(latestEntry, prescription), lastDone: latestEntry.date };
}
