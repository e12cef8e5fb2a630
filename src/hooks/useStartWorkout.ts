import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/states/showToast';
import { startWorkout, type WorkoutSource } from '../store/workout/startWorkout';
import { useAppDispatch } from './storeHooks';
import { useSaveAction } from './useSaveAction';

interface StartWorkoutAction {
  /** Opens the new workout, or the one in progress. Resolves false after a failed save. */
  startWorkout(source: WorkoutSource): Promise<boolean>;
  isStarting: boolean;
}

export function useStartWorkout(): StartWorkoutAction {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runSave, isSaving } = useSaveAction();

  async function openWorkout(source: WorkoutSource): Promise<void> {
    const { status, session } = await dispatch(startWorkout(source));
    const isRequestedDay = source.kind === 'day' && source.programDayId === session.programDayId;
    if (status === 'alreadyActive' && !isRequestedDay) {
      showToast({ tone: 'info', message: 'Finish this workout before you start another.' });
    }
    navigation.navigate('Workout', undefined, { pop: true });
  }

  return { startWorkout: source => runSave(() => openWorkout(source)), isStarting: isSaving };
}
