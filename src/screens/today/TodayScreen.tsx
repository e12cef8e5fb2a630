import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { formatDate } from '../../domain/calendar/formatDate';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { selectTodayOverview, selectWeekStrip } from '../../store/schedule/todaySelectors';
import { TargetList } from './components/TargetList';
import { WeekStrip } from './components/WeekStrip';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const weekStrip = useAppSelector(state => selectWeekStrip(state, today));
  const overview = useAppSelector(state => selectTodayOverview(state, today));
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
      <WeekStrip days={weekStrip} />
      {overview.kind !== 'noPlan' && <TargetList overview={overview} today={today} />}
    </TabScreen>
  );
}
