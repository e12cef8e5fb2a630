import Undo2 from 'lucide-react-native/icons/undo-2';
import { use, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { CheckDisc } from '../../../components/graphics/CheckDisc';
import { ListRow } from '../../../components/lists/ListRow';
import { formatSet } from '../../../domain/session/formatSet';
import type { SessionExercise } from '../../../domain/session/session';
import { findSet, type ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { formatSetName, getExerciseUnit } from '../../../domain/workout/describeWorkout';
import { undoSet } from '../../../domain/workout/logSet';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';
import { EffortPrompt } from '../sets/EffortPrompt';
import { SetSelectionContext } from '../WorkoutControls';

interface PreviousSetCardProps {
  workout: ActiveWorkout;
  group: SessionExercise[];
}

/** Keeps Undo and the effort keys of the last set on screen after its exercise has left it. */
export function PreviousSetCard({ workout, group }: PreviousSetCardProps): ReactElement | null {
  const entry = findSet(workout.session, use(SetSelectionContext).loggedSetId);
  const units = useAppSelector(selectUnits);
  const applyUpdate = useWorkoutUpdate();
  if (!entry?.set.done || group.includes(entry.exercise)) {
    return null;
  }
  const { exercise, set } = entry;
  const result = formatSet(set, exercise.loadType, getExerciseUnit(exercise, units));
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<CheckDisc isChecked />}
        label={exercise.name}
        caption={`${formatSetName(entry)} · ${result}`}
        control={
          <Button
            variant="tertiary"
            icon={Undo2}
            label="Undo"
            onPress={() => applyUpdate((current, now) => undoSet(current, set.id, now))}
          />
        }
      />
      <EffortPrompt set={set} />
    </Card>
  );
}
