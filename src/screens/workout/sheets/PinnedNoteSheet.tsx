import type { ReactElement } from 'react';
import type { SessionExercise } from '../../../domain/session/session';
import { MovementNoteSheet } from '../../library/MovementNoteSheet';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import type { SheetVisibility } from '../WorkoutControls';

interface PinnedNoteSheetProps extends SheetVisibility {
  exercise: SessionExercise;
}

export function PinnedNoteSheet({
  exercise,
  ...sheetProps
}: PinnedNoteSheetProps): ReactElement | null {
  const { movement } = useExerciseDetails(exercise);
  return movement ? <MovementNoteSheet movement={movement} {...sheetProps} /> : null;
}
