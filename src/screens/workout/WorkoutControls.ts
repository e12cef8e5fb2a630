import { createContext, use } from 'react';
import type { ViewInstance } from 'react-native';
import type { SessionExercise } from '../../domain/session/session';
import type { WorkoutSet } from '../../domain/workout/activeWorkout';

export type ExerciseSheetName = 'exerciseMenu' | 'reason' | 'swap' | 'pinnedNote' | 'restLength';

export type SheetRequest =
  | { name: 'overview' | 'addExercise' | 'workoutNote' | 'finish' | 'discard' }
  | { name: ExerciseSheetName; exercise: SessionExercise }
  | { name: 'editSet' | 'firstWeight'; entry: WorkoutSet };

export interface SetSelection {
  selectedSetId: string | null;
  /** The set that was last logged on this screen. */
  loggedSetId: string | null;
}

export const SetSelectionContext = createContext<SetSelection>({
  selectedSetId: null,
  loggedSetId: null,
});

/** The actions of the Workout screen. The object keeps its identity when the workout changes. */
export interface WorkoutControls {
  selectSet(setId: string | null): void;
  notifySetLogged(setId: string): void;
  openSheet(request: SheetRequest): void;
  /** Scrolls until `view` is above the rest bar. */
  scrollIntoView(view: ViewInstance | null): void;
}

export const WorkoutControlsContext = createContext<WorkoutControls | null>(null);

export function useWorkoutControls(): WorkoutControls {
  const controls = use(WorkoutControlsContext);
  if (!controls) {
    throw new Error('useWorkoutControls must be called inside WorkoutControlsContext');
  }
  return controls;
}
