import type { ReactElement } from 'react';
import { EffortPicker } from '../../../components/sets/EffortPicker';
import type { SetLog } from '../../../domain/session/session';
import { editSet } from '../../../domain/workout/logSet';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';

interface SetEffortPickerProps {
  set: SetLog;
}

export function SetEffortPicker({ set }: SetEffortPickerProps): ReactElement {
  const applyUpdate = useWorkoutUpdate();
  return (
    <EffortPicker
      rpe={set.rpe}
      onChange={rpe => applyUpdate(workout => editSet(workout, set.id, { values: { rpe } }))}
    />
  );
}
