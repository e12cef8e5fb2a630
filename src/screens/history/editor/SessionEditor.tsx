import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatStrip } from '../../../components/cards/StatStrip';
import { SetEditorSheet } from '../../../components/sets/SetEditorSheet';
import { formatSessionDuration } from '../../../domain/history/formatSession';
import type { Session, SessionExercise } from '../../../domain/session/session';
import type { RecordResult } from '../../../domain/statistics/recordResults';
import { getSessionTotals } from '../../../domain/statistics/sessionDigest';
import { formatVolume } from '../../../domain/weight/formatWeight';
import type { WeightUnit } from '../../../domain/weight/weight';
import { findSet } from '../../../domain/workout/activeWorkout';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useSheet } from '../../../hooks/useSheet';
import { selectExercisesById, selectUnits } from '../../../store/log/logSelectors';
import { MovementPickerSheet } from '../../library/MovementPickerSheet';
import { SessionDetailsCard } from './SessionDetailsCard';
import { SessionDetailsSheet } from './SessionDetailsSheet';
import { SessionExerciseCard } from './SessionExerciseCard';
import { SessionExerciseMenu } from './SessionExerciseMenu';
import { useSetEditor, type ApplySessionEdit } from './useSetEditor';

interface SessionEditorProps {
  session: Session;
  recordResults?: readonly RecordResult[];
  onEdit: ApplySessionEdit;
}

/** A completed session, saved or not, whose details, exercises and sets can all be edited. */
export function SessionEditor({
  session,
  recordResults = [],
  onEdit,
}: SessionEditorProps): ReactElement {
  const unit = useAppSelector(selectUnits);
  const exercisesById = useAppSelector(selectExercisesById);
  const { sheetProps, openSet, openNewSet, openNewExercise } = useSetEditor(onEdit);
  const detailsSheet = useSheet();
  const picker = useSheet();
  const { setCount, volume } = getSessionTotals(session);
  const { entry, onRemove } = sheetProps;

  function getUnit({ exerciseId }: Partial<SessionExercise> = {}): WeightUnit {
    return exercisesById.get(exerciseId ?? '')?.unit ?? unit;
  }

  return (
    <>
      <SessionDetailsCard session={session} onPress={detailsSheet.open} />
      <StatStrip
        stats={[
          { label: 'Time', value: formatSessionDuration(session) ?? '–' },
          { label: 'Volume', value: formatVolume(volume, unit) },
          { label: 'Sets', value: setCount },
        ]}
      />
      {session.exercises.map(exercise => (
        <SessionExerciseCard
          key={exercise.id}
          exercise={exercise}
          record={recordResults.find(({ movement }) => movement.id === exercise.movementId)?.record}
          unit={getUnit(exercise)}
          menu={<SessionExerciseMenu exercise={exercise} onEdit={onEdit} />}
          onPressSet={set => openSet({ exercise, set })}
          onAddSet={() => openNewSet(exercise)}
        />
      ))}
      <Button variant="secondary" icon={Plus} label="Add exercise" onPress={picker.open} />

      <SetEditorSheet
        {...sheetProps}
        unit={getUnit(entry?.exercise)}
        onRemove={entry && findSet(session, entry.set.id) ? onRemove : undefined}
      />
      <SessionDetailsSheet
        key={detailsSheet.key}
        session={session}
        onEdit={onEdit}
        {...detailsSheet.props}
      />
      <MovementPickerSheet
        key={picker.key}
        onSelect={movement => {
          picker.props.onClose();
          openNewExercise(movement);
        }}
        {...picker.props}
      />
    </>
  );
}
