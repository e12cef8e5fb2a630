import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { getHeadlineWeekIndex, listWeekTotals } from '../../../domain/statistics/weeklyTotals';
import { toUnitValue } from '../../../domain/weight/convertWeight';
import { formatVolume } from '../../../domain/weight/formatWeight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectTrainingSummary, selectUnits } from '../../../store/log/logSelectors';
import { TrendCard } from './TrendCard';
import { WeekVolumeChange } from './WeekVolumeChange';

const WEEK_COUNT = 8;

export function VolumeTrendCard(): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const { recentSessions } = useAppSelector(selectTrainingSummary);
  const recentWeeks = listWeekTotals(recentSessions, today, WEEK_COUNT + 1);
  const weeks = recentWeeks.slice(0, getHeadlineWeekIndex(recentWeeks) + 1).slice(-WEEK_COUNT);
  const week = weeks.some(({ volume }) => volume > 0) ? weeks.at(-1) : undefined;
  return (
    <TrendCard
      title="Weekly volume"
      value={week ? formatVolume(week.volume, unit) : null}
      caption={week?.isCurrent ? 'This week so far' : 'Last week'}
      emptyMessage="Adds up here as you lift."
      trend={week && <WeekVolumeChange week={week} />}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Progress', params: { segment: 'overview' } })
      }
    >
      <BarChart
        hasAxes={false}
        label={`Volume over ${WEEK_COUNT} weeks`}
        bars={weeks.map(({ volume, startDate }) => ({
          value: toUnitValue(volume, unit),
          label: startDate,
        }))}
        selectedIndex={weeks.length - 1}
      />
    </TrendCard>
  );
}
