import type { ReactElement } from 'react';
import { KeypadSheet } from '../../../components/sheets/KeypadSheet';
import { formatReps } from '../../../domain/session/formatSet';
import { parseWeightInput } from '../../../domain/weight/weightInput';
import type { WorkoutSet } from '../../../domain/workout/activeWorkout';
import { formatSetName } from '../../../domain/workout/describeWorkout';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { useExerciseDetails } from '../hooks/useExerciseDetails';
import { useLogSet } from '../hooks/useLogSet';

interface FirstWeightSheetProps extends SheetVisibility {
  entry: WorkoutSet;
}

/** Asks for the weight of a set that has none, and logs the set. */
export function FirstWeightSheet({ entry, ...sheetProps }: FirstWeightSheetProps): ReactElement {
  const { name, loadType } = entry.exercise;
  const { unit, barbell, movement } = useExerciseDetails(entry.exercise);
  const { logSet } = useLogSet(entry);
  const caption = [
    formatSetName(entry),
    formatReps(entry.set.reps, loadType),
    barbell && 'Include the bar',
    movement?.equipment === 'dumbbell' && 'Per hand',
  ];

  function submitText(text: string): string | null {
    const input = parseWeightInput(text, unit);
    if (input.status !== 'valid') {
      return input.message;
    }
    void logSet({ values: { weight: input.weight } });
    return null;
  }

  return (
    <KeypadSheet
      hasLargeCloseButton
      overline={name}
      title={loadType === 'assisted' ? 'How much assistance?' : 'What weight?'}
      caption={caption.filter(Boolean).join(' · ')}
      unit={unit}
      initialValue=""
      submitLabel="Log set"
      onSubmit={submitText}
      {...sheetProps}
    />
  );
}
