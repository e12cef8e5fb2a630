import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { SessionExercise } from '../../../domain/session/session';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { ReasonSheet } from '../../targets/ReasonSheet';
import { useLastResult } from '../hooks/useExerciseDetails';

interface ExerciseReasonSheetProps extends SheetVisibility {
  exercise: SessionExercise;
  date: LocalDate;
}

/** Read-only, because a plan edit never changes a workout in progress. */
export function ExerciseReasonSheet({
  exercise,
  isVisible,
  ...sheetProps
}: ExerciseReasonSheetProps): ReactElement {
  const { name, plan } = exercise;
  const lastResult = useLastResult(exercise);
  const target = isVisible && plan ? { name, plan, lastResult, exerciseId: null } : null;
  return <ReasonSheet target={target} {...sheetProps} />;
}
