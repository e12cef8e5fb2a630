import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { PushedScreen } from '../../../components/layout/PushedScreen';
import { SkeletonChart } from '../../../components/states/SkeletonChart';
import { SkeletonGroup } from '../../../components/states/SkeletonGroup';
import { SkeletonStatStrip } from '../../../components/states/SkeletonStatStrip';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { ReadFailureBanner } from '../../recovery/ReadFailureBanner';
import { PeriodSwitcher } from '../components/PeriodSwitcher';
import { TrendCharts } from './TrendCharts';
import { useFoodTrends } from './useFoodTrends';

type FoodTrendsScreenProps = StaticScreenProps<{ date: LocalDate }>;

const RANGE_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function FoodTrendsScreen({ route }: FoodTrendsScreenProps): ReactElement {
  const trends = useFoodTrends(route.params.date);
  const { range, startDate, endDate, today, days } = trends;
  return (
    <PushedScreen title="Nutrition trends" onBack={trends.goBack}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={trends.setRange}
      />
      <PeriodSwitcher
        periodName={range}
        title={`${formatDate(startDate, 'short')} – ${formatDate(endDate, 'withYear')}`}
        hasNext={endDate < today}
        onPrevious={() => trends.shiftPeriod(-1)}
        onNext={() => trends.shiftPeriod(1)}
      />
      {trends.failure && (
        <ReadFailureBanner title="These days couldn’t be read" error={trends.failure} />
      )}
      {!days && !trends.failure && (
        <SkeletonGroup label="Loading the charts">
          <SkeletonStatStrip />
          <SkeletonChart variant="bars" />
          <SkeletonChart variant="bars" />
        </SkeletonGroup>
      )}
      {days && (
        <TrendCharts
          key={`${startDate}/${endDate}`}
          range={range}
          days={days}
          goals={trends.goals}
          today={today}
        />
      )}
    </PushedScreen>
  );
}
