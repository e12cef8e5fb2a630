import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ChartSurface } from '../../components/charts/ChartSurface';
import { Sparkline } from '../../components/charts/Sparkline';
import { SkeletonChart } from '../../components/states/SkeletonChart';
import { SkeletonGroup } from '../../components/states/SkeletonGroup';
import { TrendLabel } from '../../components/text/TrendLabel';
import { buildBodyWeightTrend, getBodyWeightChange } from '../../domain/bodyWeight/bodyWeightTrend';
import { addDays, WEEKDAYS } from '../../domain/calendar/localDate';
import { formatPastDate } from '../../domain/history/formatHistoryDate';
import { formatWeight } from '../../domain/weight/formatWeight';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import { selectUnits } from '../../store/log/logSelectors';
import { useGetRecentBodyWeightsQuery } from '../../store/progress/bodyWeightApi';
import { sizes } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { TrendCard } from '../progress/components/TrendCard';

const TREND_DAY_COUNT = 28;

function formatPeriod(dayCount: number): string {
  return dayCount < 2 * WEEKDAYS.length
    ? formatCount(dayCount, 'day')
    : formatCount(Math.round(dayCount / WEEKDAYS.length), 'week');
}

export function BodyWeightCard(): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const { data, isLoading } = useGetRecentBodyWeightsQuery();
  const points = useMemo(() => {
    const trend = buildBodyWeightTrend(data?.entries ?? []);
    const startDate = addDays(trend.at(-1)?.date ?? today, -TREND_DAY_COUNT);
    return trend.filter(point => point.date >= startDate);
  }, [data, today]);
  const latest = points.at(-1);
  const change = getBodyWeightChange(points, unit);

  if (isLoading) {
    return (
      <SkeletonGroup label="Loading body weight">
        <SkeletonChart variant="sparkline" />
      </SkeletonGroup>
    );
  }
  return (
    <TrendCard
      title="Body weight"
      value={latest ? formatWeight(latest.entry.weight, unit) : null}
      caption={latest && formatPastDate(latest.date, today)}
      emptyMessage={
        data?.failures.length === 0
          ? 'Log a weigh-in to start your trend.'
          : 'Your weigh-ins couldn’t be read.'
      }
      trend={
        change && (
          <TrendLabel
            change={change.amount}
            text={`${Math.abs(change.amount)} ${unit} in ${formatPeriod(change.dayCount)}`}
          />
        )
      }
      onPress={() => navigation.navigate('BodyWeight')}
    >
      <ChartSurface height={sizes.chartSmall}>
        {width => (
          <Sparkline
            isFilled
            width={width}
            height={sizes.chartSmall}
            dates={points.map(point => point.date)}
            values={points.map(point => point.average)}
          />
        )}
      </ChartSurface>
    </TrendCard>
  );
}
