import type { WeightUnit } from '../weight/weight';
import type { ImportedHistory, ImportedWorkout } from './importedHistory';
import type { LiftMatch } from './matchLifts';

/** What an import would save, for the lifter to check first. */
export interface ImportReview extends ImportedHistory {
  /** The `workouts` that the log does not hold yet. */
  newWorkouts: ImportedWorkout[];
  /** The lifts of `newWorkouts`. */
  lifts: LiftMatch[];
  hasCorrections: boolean;
  /** The unit of most weights. */
  unit: WeightUnit;
}

export function correctLift(review: ImportReview, correction: LiftMatch): ImportReview {
  const lifts = review.lifts.map(lift => (lift.liftKey === correction.liftKey ? correction : lift));
  return { ...review, lifts, hasCorrections: true };
}
