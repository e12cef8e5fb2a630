import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/states/Skeleton';
import { SkeletonGroup } from '../../../components/states/SkeletonGroup';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { NutritionGoals } from '../../../domain/nutrition/nutrients';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { foodSizes, radii, spacing } from '../../../theme';
import { ReadFailureBanner } from '../../recovery/ReadFailureBanner';
import { DateSwitcher } from '../components/DateSwitcher';
import type { FoodDayState } from '../hooks/useFoodDay';
import { WaterCard } from '../water/WaterCard';
import { DaySummaryCard } from './DaySummaryCard';

interface DayOverviewProps extends FoodDayState {
  date: LocalDate;
  goals: NutritionGoals;
  onChangeDate: (date: LocalDate) => void;
  onEditGoals: () => void;
}

export function DayOverview({
  date,
  day,
  failure,
  goals,
  onChangeDate,
  onEditGoals,
}: DayOverviewProps): ReactElement {
  const today = useCurrentDate();
  const isFuture = date > today;
  return (
    <View style={styles.overview}>
      <DateSwitcher date={date} onChange={onChangeDate} />
      {failure && <ReadFailureBanner title="This day couldn’t be read" error={failure} />}
      {!day && !failure && (
        <SkeletonGroup label="Loading the day">
          <Skeleton height={foodSizes.summarySkeletonHeight} radius={radii.hero} />
          <Skeleton height={foodSizes.waterSkeletonHeight} radius={radii.card} />
        </SkeletonGroup>
      )}
      {day && (
        <>
          <DaySummaryCard
            entries={day.entries}
            goals={goals}
            isFuture={isFuture}
            onEditGoals={onEditGoals}
          />
          {/* Water logged in a time zone further east can be dated tomorrow. */}
          {(!isFuture || day.waterEntries.length > 0) && (
            <WaterCard date={date} entries={day.waterEntries} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.cardGap },
});
