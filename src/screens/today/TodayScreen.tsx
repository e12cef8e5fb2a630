import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { formatDate } from '../../domain/calendar/formatDate';
import { useCurrentDate } from '../../hooks/useClockValue';
import { NutritionCard } from '../food/today/NutritionCard';
import { HealthCard } from '../health/HealthCard';
import { TrendCards } from '../progress/TrendCards';
import { RestoreBanner } from '../sync/restore/RestoreBanner';
import { UnsyncedLogBanner } from '../sync/UnsyncedLogBanner';
import { UnsyncedPhotosBanner } from '../sync/UnsyncedPhotosBanner';
import { WeekStrip } from './components/WeekStrip';
import { WorkoutSection } from './components/WorkoutSection';
import { useOnboardingDestination } from './useOnboardingDestination';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  useOnboardingDestination();
  return (
    <TabScreen
      overline={formatDate(today, 'long')}
      compactOverline={formatDate(today, 'medium')}
      title="Today"
      action={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <TwoColumns
        left={
          <>
            <RestoreBanner />
            <WeekStrip today={today} />
            <WorkoutSection today={today} />
            <UnsyncedLogBanner />
            <UnsyncedPhotosBanner />
          </>
        }
        right={
          <>
            <TrendCards />
            <NutritionCard />
            <HealthCard date={today} />
          </>
        }
      />
    </TabScreen>
  );
}
