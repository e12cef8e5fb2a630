import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import { selectDeviceSettings } from '../store/device/deviceSettingsSlice';
import { selectActiveWorkout } from '../store/workout/workoutSlice';

const TODAY_URL = 'ironsage://today';
const WORKOUT_URL = 'ironsage://workout';

/** Follows the links of the widgets and the Live Activity. A link never changes data. */
export function useAppLinks(navigation: NavigationContainerRef<ParamListBase>): void {
  const { appLinks } = useServices();
  const hasTabs = useAppSelector(state => selectDeviceSettings(state).hasCompletedOnboarding);
  const hasActiveWorkout = useAppSelector(state => selectActiveWorkout(state) !== null);

  const openLink = useEffectEvent((url: string) => {
    if (url === WORKOUT_URL && hasActiveWorkout) {
      navigation.navigate('Workout', undefined, { pop: true });
    } else if (hasTabs && [TODAY_URL, WORKOUT_URL].includes(url)) {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  });
  useEffect(() => appLinks.subscribe(url => openLink(url)), [appLinks]);
}
