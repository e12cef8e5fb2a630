import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';
import { ResumeButton } from './ResumeButton';

/** Shows a minimised workout above the tabs. It reopens one that was in progress at launch. */
export function ResumeBar(): ReactElement | null {
  const navigation = useNavigation();
  const workout = useAppSelector(selectActiveWorkout);

  const reopenWorkout = useEffectEvent(() => {
    if (workout) {
      navigation.navigate('Workout');
    }
  });
  useEffect(() => reopenWorkout(), []);

  return workout && <ResumeButton workout={workout} />;
}
