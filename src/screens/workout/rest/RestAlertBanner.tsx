import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/states/Banner';
import { hasDoneSet } from '../../../domain/statistics/movementHistory';
import type { ActiveWorkout } from '../../../domain/workout/activeWorkout';
import { useServices } from '../../../hooks/useServices';
import { useRestAlertPermission } from './useRestAlertPermission';

interface RestAlertBannerProps {
  workout: ActiveWorkout;
}

/** Explains a denied permission during the first exercise only. */
export function RestAlertBanner({ workout }: RestAlertBannerProps): ReactElement | null {
  const { systemLinks } = useServices();
  const startedExerciseCount = workout.session.exercises.filter(hasDoneSet).length;
  const permission = useRestAlertPermission(startedExerciseCount > 0);
  if (permission !== 'denied' || startedExerciseCount > 1) {
    return null;
  }
  return (
    <Banner
      icon={BellOff}
      title="Rest alerts are off"
      message="Allow notifications to get them on your lock screen."
      action={{ label: 'Turn on', onPress: () => systemLinks.openSettings() }}
    />
  );
}
