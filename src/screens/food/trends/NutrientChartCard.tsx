import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { Overline } from '../../../components/text/Overline';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import {
  getNutrientUnit,
  NUTRIENT_LABELS,
  type Nutrient,
} from '../../../domain/nutrition/nutrients';
import type { DailyTotals, TrendRange } from '../../../domain/nutrition/nutritionTrend';
import { colors, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';

interface NutrientChartCardProps {
  nutrient: Nutrient;
  range: TrendRange;
  /** At least one of them is logged. */
  days: readonly DailyTotals[];
  goal: number | null;
  today: LocalDate;
}

export function NutrientChartCard({
  nutrient,
  range,
  days,
  goal,
  today,
}: NutrientChartCardProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(
    days.map(day => day.isLogged).lastIndexOf(true),
  );
  const selectedDay = days[selectedIndex];
  const unit = getNutrientUnit(nutrient);
  const dateText = selectedDay ? formatDate(selectedDay.date, 'medium') : '';
  const amountText = selectedDay?.isLogged
    ? `${formatNumber(selectedDay[nutrient])} ${unit}`
    : 'Not logged';
  const bars = days.map(day => ({
    value: day[nutrient],
    label: formatDate(day.date, range === 'week' ? 'shortWeekday' : 'day'),
    isPartial: day.date === today,
  }));

  return (
    <Card variant="data" style={styles.card}>
      <View style={styles.row}>
        <Overline text={NUTRIENT_LABELS[nutrient]} color={colors.textChart} />
        {goal !== null && (
          <AppText
            variant="footnoteStrong"
            color={colors.textData}
          >{`Goal ${formatNumber(goal)} ${unit}`}</AppText>
        )}
      </View>
      <View style={styles.row}>
        <Figure variant="trendFigure" value={amountText} />
        <AppText variant="captionStrong" color={colors.textData}>
          {dateText}
        </AppText>
      </View>
      <BarChart
        label={`${NUTRIENT_LABELS[nutrient]} by day`}
        bars={bars}
        goal={goal}
        selectedIndex={selectedIndex}
        valueText={`${dateText}, ${amountText}`}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
