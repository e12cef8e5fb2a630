import type { ReactElement } from 'react';
import type { SessionExercise } from '../../../domain/session/session';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { MovementNoteSheet } from '../../library/MovementNoteSheet';
import { useExerciseDetails } from '../hooks/useExerciseDetails';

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
