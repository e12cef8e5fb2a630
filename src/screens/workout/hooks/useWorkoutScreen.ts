import { useEffect, useEffectEvent, useState } from 'react';
import type { SessionExercise } from '../../../domain/session/session';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { findGroup } from '../../../domain/workout/setOrder';
import { useServices } from '../../../hooks/useServices';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import type { SheetRequest, WorkoutControls } from '../WorkoutControls';
import { useDisplayedWorkout } from './useDisplayedWorkout';
import { useWorkoutScroll, type WorkoutScroll } from './useWorkoutScroll';
import { useIdleEndTime } from './workoutClocks';

interface WorkoutScreenModel extends Pick<WorkoutScroll, 'scrollProps'> {
  workout: ActiveWorkout | null;
  hasEnded: boolean;
  /** The exercise on screen, with its superset partner. */
  group: SessionExercise[];
  controls: WorkoutControls;
  sheet: SheetController<SheetRequest>;
}

export function useWorkoutScreen(): WorkoutScreenModel {
  const { wakeLock } = useServices();
  const { workout, hasEnded } = useDisplayedWorkout();
  const [selectedSetId, selectSet] = useState(workout?.stopwatch?.setId ?? null);
  const [loggedSetId, setLoggedSetId] = useState<string | null>(null);
  const sheet = useSheet<SheetRequest>();
  const group = workout ? findGroup(workout.session, workout.currentExerciseId) : [];
  const { scrollProps, scrollIntoView } = useWorkoutScroll(workout?.currentExerciseId);

  const isIdle = useIdleEndTime(workout) !== null;
  const offerToFinish = useEffectEvent(() => {
    if (!sheet.props.isVisible) {
      sheet.open({ name: 'finish' });
    }
  });
  useEffect(() => {
    if (isIdle) {
      offerToFinish();
      return undefined;
    }
    wakeLock.acquire();
    return () => wakeLock.release();
  }, [isIdle, wakeLock]);

  const controls: WorkoutControls = {
    selectedSetId,
    loggedSetId,
    selectSet,
    notifySetLogged(setId) {
      selectSet(null);
      setLoggedSetId(setId);
    },
    openSheet: sheet.open,
    scrollIntoView,
  };
  return { workout, hasEnded, group, controls, sheet, scrollProps };
}
