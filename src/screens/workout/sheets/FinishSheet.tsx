import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { FieldError } from '../../../components/forms/FieldError';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import { toLocalDate } from '../../../domain/calendar/localDate';
import { toTimeOfDay } from '../../../domain/calendar/timeOfDay';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { listRemainingSets } from '../../../domain/workout/setOrder';
import type { SheetVisibility } from '../../../hooks/useSheet';
import { finishWorkout } from '../../../store/workout/workoutThunks';
import { colors } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { ExerciseStripe } from '../components/ExerciseStripe';
import { useSheetSave } from '../hooks/useWorkoutUpdate';
import { useIdleEndTime } from '../hooks/workoutClocks';

interface FinishSheetProps extends SheetVisibility {
  workout: ActiveWorkout;
}

function getTexts(idleEndTime: number | null): Record<'title' | 'message' | 'finishLabel', string> {
  if (idleEndTime === null) {
    return {
      title: 'Finish workout?',
      message: 'The sets you logged are saved. The others are left out and don’t count as misses.',
      finishLabel: 'Finish anyway',
    };
  }
  const time = toTimeOfDay(idleEndTime);
  const date = formatDate(toLocalDate(idleEndTime), 'long');
  return {
    title: 'Still training?',
    message: `Your last set was at ${time} on ${date}. Finish there to keep the workout’s length right.`,
    finishLabel: `Finish at ${time}`,
  };
}

export function FinishSheet({ workout, ...sheetProps }: FinishSheetProps): ReactElement {
  const { saveThunk, isSaving, errorMessage } = useSheetSave();
  const idleEndTime = useIdleEndTime(workout);
  const { title, message, finishLabel } = getTexts(idleEndTime);
  const remainingSets = listRemainingSets(workout);
  const setCountsByExerciseId = countBy(remainingSets, ({ exercise }) => exercise.id);
  const sessionId = workout.session.id;
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label={finishLabel}
        isBusy={isSaving}
        onPress={() => saveThunk(finishWorkout(sessionId, idleEndTime ?? undefined))}
      />
      {idleEndTime !== null && (
        <Button
          variant="secondary"
          label="Finish now"
          onPress={() => saveThunk(finishWorkout(sessionId))}
        />
      )}
      <Button variant="tertiary" label="Keep training" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} {...sheetProps}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {remainingSets.length > 0 && (
        <ListGroup
          variant="raised"
          title={`${formatCount(remainingSets.length, 'set')} not logged`}
        >
          {workout.session.exercises.flatMap(exercise => {
            const setCount = setCountsByExerciseId[exercise.id];
            return setCount ? (
              <ListRow
                key={exercise.id}
                leading={<ExerciseStripe exercise={exercise} />}
                label={exercise.name}
                value={formatCount(setCount, 'set')}
              />
            ) : (
              []
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}
