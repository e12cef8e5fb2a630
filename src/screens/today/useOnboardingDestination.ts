import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { findNextWorkout } from '../../domain/schedule/plannedWorkouts';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useStartWorkout } from '../../hooks/useStartWorkout';
import {
  destinationChanged,
  selectOnboardingDestination,
} from '../../store/onboarding/onboardingSlice';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';
import { useGymDate } from './useGymDate';

/** Opens the screen chosen on onboarding's last page, which unmounts before the tabs exist. */
export function useOnboardingDestination(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const destination = useAppSelector(selectOnboardingDestination);
  const schedule = useAppSelector(selectSchedule);
  const gymDate = useGymDate();
  const { startWorkout } = useStartWorkout();

  const openDestination = useEffectEvent(() => {
    dispatch(destinationChanged(null));
    const workout = findNextWorkout(schedule, gymDate);
    if (destination === 'workout' && workout) {
      void startWorkout({ kind: 'day', programDayId: workout.day.id });
    } else {
      navigation.navigate('Tabs', { screen: 'Plan' });
    }
  });

  useEffect(() => {
    if (destination) {
      openDestination();
    }
  }, [destination]);
}
