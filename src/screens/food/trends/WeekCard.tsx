import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { Overline } from '../../../components/text/Overline';
import type { LocalDate } from '../../../domain/calendar/localDate';
import {
  calculateDailyAverage,
  getTrendEndDate,
  getTrendPeriod,
} from '../../../domain/nutrition/nutritionTrend';
import { formatKcal } from '../../../domain/nutrition/portion';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useGetDailyTotalsQuery } from '../../../store/food/foodApi';
import { colors, iconSizes, spacing } from '../../../theme';

interface WeekCardProps {
  date: LocalDate;
}

/** The calories of the seven days up to `date`, or up to today if that is earlier. Opens the trends. */
export function WeekCard({ date }: WeekCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const endDate = getTrendEndDate(date, today);
  const { data, error } = useGetDailyTotalsQuery(getTrendPeriod('week', endDate));
  // After an error, `data` still holds the previous period.
  const days = data && !error ? data : [];
  return (
    <Card
      variant="data"
      onPress={() => navigation.navigate('FoodTrends', { date })}
      style={styles.card}
    >
      <View style={styles.header}>
        <Overline text="Trends" color={colors.textChart} />
        <ChevronRight size={iconSizes.row} color={colors.textChart} />
      </View>
      {days.some(day => day.isLogged) ? (
        <View style={styles.body}>
          <View style={styles.column}>
            <Figure
              variant="trendFigure"
              value={formatKcal(calculateDailyAverage(days, 'kcal', today))}
            />
            <AppText variant="footnoteStrong" color={colors.textData}>
              7-day average
            </AppText>
          </View>
          <View aria-hidden style={styles.column}>
            <BarChart
              label="Calories by day"
              hasAxes={false}
              bars={days.map(day => ({ value: day.kcal, label: day.date }))}
              selectedIndex={days.length - 1}
            />
          </View>
        </View>
      ) : (
        <AppText variant="caption" color={colors.textData}>
          Your calories and protein by week and month.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { flex: 1 },
});
