import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { hideRecordToast } from '../../../components/states/showToast';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { useServices } from '../../../hooks/useServices';
import { useSheet, type SheetController } from '../../../hooks/useSheet';
import type { SetSelection, SheetRequest, WorkoutControls } from '../WorkoutControls';
import { useDisplayedWorkout } from './useDisplayedWorkout';
import { useWorkoutScroll, type WorkoutScroll } from './useWorkoutScroll';
import { useIdleEndTime } from './workoutClocks';

interface WorkoutScreenModel extends Pick<WorkoutScroll, 'scrollProps'> {
  workout: ActiveWorkout | null;
  hasEnded: boolean;
  controls: WorkoutControls;
  selection: SetSelection;
  sheet: SheetController<SheetRequest>;
}

export function useWorkoutScreen(): WorkoutScreenModel {
  const { wakeLock } = useServices();
  const { workout, hasEnded } = useDisplayedWorkout();
  const [selectedSetId, selectSet] = useState(workout?.stopwatch?.setId ?? null);
  const [loggedSetId, setLoggedSetId] = useState<string | null>(null);
  const sheet = useSheet<SheetRequest>();
  // `open` only calls a state setter, so its first instance stays valid.
  const [openSheet] = useState(() => sheet.open);
  const { scrollProps, scrollIntoView } = useWorkoutScroll(workout?.currentExerciseId);

  const isIdle = useIdleEndTime(workout) !== null;
  const offerToFinish = useEffectEvent(() => {
    if (!sheet.props.isVisible) {
      openSheet({ name: 'finish' });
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

  // The record toast is laid out for this screen's header and would cover another screen's title.
  useFocusEffect(useCallback(() => hideRecordToast, []));

  const controls = useMemo<WorkoutControls>(
    () => ({
      selectSet,
      notifySetLogged(setId) {
        selectSet(null);
        setLoggedSetId(setId);
      },
      openSheet,
      scrollIntoView,
    }),
    [openSheet, scrollIntoView],
  );
  const selection = { selectedSetId, loggedSetId };
  return { workout, hasEnded, controls, selection, sheet, scrollProps };
}
