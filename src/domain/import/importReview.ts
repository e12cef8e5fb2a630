import type { WeightUnit } from '../weight/weight';
import type { ImportedHistory, ImportedWorkout } from './importedHistory';
import type { LiftMatch } from './matchLifts';
import { assignMarkerKind, type MarkerKind } from './setMarkers';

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

export function correctMarker(
  review: ImportReview,
  marker: string,
  kind: MarkerKind,
): ImportReview {
  const newWorkouts = assignMarkerKind(review.newWorkouts, marker, kind);
  return { ...review, newWorkouts, hasCorrections: true };
}
