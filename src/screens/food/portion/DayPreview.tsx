import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { AppText } from '../../../components/text/AppText';
import { SectionHeader } from '../../../components/text/SectionHeader';
import type { Portion } from '../../../domain/nutrition/food';
import {
  getGoalRemainder,
  NUTRIENT_LABELS,
  NUTRIENTS,
  sumNutrients,
} from '../../../domain/nutrition/nutrients';
import { formatKcal } from '../../../domain/nutrition/portion';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectNutritionGoals } from '../../../store/food/foodSelectors';
import { colors, foodSizes, spacing } from '../../../theme';
import { GoalFigure } from '../components/GoalFigure';
import { NUTRIENT_COLORS } from '../components/nutrientColors';

interface DayPreviewProps {
  /** The day's entries other than `portion`. */
  otherEntries: readonly Portion[];
  portion: Portion | null;
}

export function DayPreview({ otherEntries, portion }: DayPreviewProps): ReactElement {
  const goals = useAppSelector(selectNutritionGoals);
  const baseline = sumNutrients(otherEntries);
  const totals = portion ? sumNutrients([...otherEntries, portion]) : baseline;
  const remainder = goals.kcal === null ? undefined : getGoalRemainder(totals.kcal, goals.kcal);

  return (
    <>
      <SectionHeader
        title="Your day with this"
        caption={remainder && `${formatKcal(remainder.amount)} ${remainder.direction}`}
      />
      {NUTRIENTS.map(nutrient => {
        // Without a goal, the bar shows the portion's share of the day.
        const fullAmount = goals[nutrient] ?? totals[nutrient];
        return (
          <View accessible key={nutrient} style={styles.row}>
            <AppText variant="captionStrong" color={colors.textData} style={styles.label}>
              {NUTRIENT_LABELS[nutrient]}
            </AppText>
            <ProgressBar
              progress={totals[nutrient] / fullAmount}
              baseline={baseline[nutrient] / fullAmount}
              color={NUTRIENT_COLORS[nutrient]}
              style={styles.bar}
            />
            <View style={styles.value}>
              <GoalFigure
                amount={totals[nutrient]}
                goal={goals[nutrient]}
                unit={nutrient === 'kcal' ? undefined : 'g'}
              />
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  label: { minWidth: foodSizes.barLabelWidth },
  bar: { flex: 1 },
  value: { minWidth: foodSizes.barValueWidth, alignItems: 'flex-end' },
});
