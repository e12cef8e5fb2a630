import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { cancelStopwatch, startStopwatch } from '../../../domain/workout/timers';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';
import { colors } from '../../../theme';
import { useWorkoutUpdate } from '../hooks/useWorkoutUpdate';
import { RunningStopwatch } from './RunningStopwatch';

interface SetStopwatchProps {
  setId: string;
  targetSec: number;
}

export function SetStopwatch({ setId, targetSec }: SetStopwatchProps): ReactElement {
  const stopwatch = useAppSelector(state => selectActiveWorkout(state)?.stopwatch);
  const applyUpdate = useWorkoutUpdate();
  return stopwatch?.setId === setId ? (
    <RunningStopwatch
      startedAt={stopwatch.startedAt}
      targetSec={targetSec}
      onReset={() => applyUpdate(cancelStopwatch)}
    />
  ) : (
    <Button
      variant="secondary"
      color={colors.textChart}
      icon={Timer}
      label="Start stopwatch"
      onPress={() => applyUpdate((workout, now) => startStopwatch(workout, setId, now))}
    />
  );
}
