import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { waitForSheetDismissal } from '../../../components/sheets/modalQueue';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectTrainingSummary } from '../../../store/log/logSelectors';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';

/**
 * Returns the workout in progress. Once it ends, here or on the watch, this keeps its last value
 * and leaves the screen: for the Summary if a session was saved, and otherwise back.
 */
export function useDisplayedWorkout(): { workout: ActiveWorkout | null; hasEnded: boolean } {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const activeWorkout = useAppSelector(selectActiveWorkout);
  const [workout, setWorkout] = useState(activeWorkout);
  if (activeWorkout && activeWorkout !== workout) {
    setWorkout(activeWorkout);
  }
  const sessionId = workout?.session.id;
  const isSaved = useAppSelector(state =>
    selectTrainingSummary(state).recentSessions.some(({ id }) => id === sessionId),
  );
  const hasEnded = activeWorkout === null;

  const leaveScreen = useEffectEvent(() => {
    if (hasEnded && navigation.isFocused()) {
      navigation.dispatch(
        isSaved ? StackActions.replace('Summary', { sessionId }) : StackActions.pop(),
      );
    }
  });
  useEffect(() => {
    if (hasEnded && isFocused) {
      void waitForSheetDismissal().then(() => leaveScreen());
    }
  }, [hasEnded, isFocused]);

  return { workout, hasEnded };
}
