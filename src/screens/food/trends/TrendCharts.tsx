import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StatStrip } from '../../../components/cards/StatStrip';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { StateMessage } from '../../../components/states/StateMessage';
import { AppText } from '../../../components/text/AppText';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { Nutrient, NutritionGoals } from '../../../domain/nutrition/nutrients';
import {
  calculateDailyAverage,
  type DailyTotals,
  type TrendRange,
} from '../../../domain/nutrition/nutritionTrend';
import { colors } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';
import { NutrientChartCard } from './NutrientChartCard';

interface TrendChartsProps {
  range: TrendRange;
  days: readonly DailyTotals[];
  goals: NutritionGoals;
  today: LocalDate;
}

export function TrendCharts({ goals, ...chartProps }: TrendChartsProps): ReactElement {
  const { days, today } = chartProps;
  const isNarrow = useIsNarrowLayout();
  const loggedDayCount = days.filter(day => day.isLogged).length;
  if (loggedDayCount === 0) {
    return (
      <StateMessage
        icon={ChartColumn}
        iconColor={colors.textChart}
        title="No food logged"
        message="Log a meal and your calories and protein show up here."
      />
    );
  }
  const formatAverage = (nutrient: Nutrient): string =>
    formatNumber(calculateDailyAverage(days, nutrient, today));
  return (
    <>
      <StatStrip
        stats={[
          { label: 'Avg kcal', value: formatAverage('kcal') },
          {
            label: isNarrow ? 'Protein' : 'Avg protein',
            value: formatAverage('protein'),
            unit: isNarrow ? 'g avg' : 'g',
          },
          { label: 'Logged', value: loggedDayCount, unit: `/ ${days.length}` },
        ]}
      />
      <NutrientChartCard nutrient="kcal" goal={goals.kcal} {...chartProps} />
      <NutrientChartCard nutrient="protein" goal={goals.protein} {...chartProps} />
      {loggedDayCount > 1 && (
        <AppText variant="footnote" align="center">
          Averages leave out today and days without food.
        </AppText>
      )}
    </>
  );
}
