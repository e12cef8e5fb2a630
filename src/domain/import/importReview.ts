import type { WeightUnit } from '../weight/weight';
import type { ImportedHistory, ImportedWorkout } from './importedHistory';
import type { LiftMatch } from './matchLifts';
import { assignMarkerKind, type MarkerKind } from './setMarkers';

/** What an import would save, for the lifter to check first. */
export interface ImportReview extends ImportedHistory {
  /** The `workouts` that the log does not hold yet. Saving compares them by identity. */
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

export function correctMarker(
  review: ImportReview,
  marker: string,
  kind: MarkerKind,
): ImportReview {
  const workouts = assignMarkerKind(review.workouts, marker, kind);
  const uncorrectedNewWorkouts = new Set(review.newWorkouts);
  const isNewByIndex = review.workouts.map(workout => uncorrectedNewWorkouts.has(workout));
  const newWorkouts = workouts.filter((_, index) => isNewByIndex[index]);
  return { ...review, workouts, newWorkouts, hasCorrections: true };
}
