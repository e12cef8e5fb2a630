import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { Tag } from '../../../components/chips/Tag';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { FoodEntry } from '../../../domain/nutrition/food';
import {
  getGoalProgress,
  getGoalRemainder,
  hasUnknownMacros,
  MACROS,
  NUTRIENT_LABELS,
  sumNutrients,
  type NutritionGoals,
} from '../../../domain/nutrition/nutrients';
import { formatKcal } from '../../../domain/nutrition/portion';
import { colors, maxFontScales, sizes, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';
import { GoalFigure } from '../components/GoalFigure';
import { NUTRIENT_COLORS } from '../components/nutrientColors';

interface DaySummaryCardProps {
  entries: readonly FoodEntry[];
  goals: NutritionGoals;
  isFuture: boolean;
  onEditGoals: () => void;
}

export function DaySummaryCard({
  entries,
  goals,
  isFuture,
  onEditGoals,
}: DaySummaryCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const totals = sumNutrients(entries);
  const remainder = goals.kcal === null ? undefined : getGoalRemainder(totals.kcal, goals.kcal);

  return (
    <Card
      variant="hero"
      accessibilityHint="Edits your daily goals"
      onPress={onEditGoals}
      style={styles.card}
    >
      <View style={[styles.content, !isNarrow && styles.row]}>
        <ProgressRing
          progress={getGoalProgress(totals.kcal, goals.kcal)}
          size={sizes.ringLarge}
          strokeWidth={sizes.ringLargeStroke}
        >
          <AppText variant="clock" maxFontSizeMultiplier={maxFontScales.fixed}>
            {formatNumber(remainder?.amount ?? totals.kcal)}
          </AppText>
          <AppText
            variant="footnoteStrong"
            color={colors.textData}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {`kcal ${remainder?.direction ?? (isFuture ? 'planned' : 'eaten')}`}
          </AppText>
        </ProgressRing>
        <View style={[styles.details, isNarrow ? styles.stackedDetails : styles.sideDetails]}>
          {goals.kcal === null ? (
            <Tag icon={Target} text="Set a calorie goal" color={colors.action} />
          ) : (
            <Figure
              variant="smallFigure"
              value={formatNumber(totals.kcal)}
              unit={`of ${formatKcal(goals.kcal)}`}
            />
          )}
          {MACROS.map(macro => (
            <View key={macro} style={styles.macro}>
              <View style={styles.macroFigures}>
                <AppText variant="footnoteStrong" color={colors.textData}>
                  {NUTRIENT_LABELS[macro]}
                </AppText>
                <GoalFigure amount={totals[macro]} goal={goals[macro]} unit="g" />
              </View>
              {goals[macro] !== null && (
                <ProgressBar
                  progress={getGoalProgress(totals[macro], goals[macro])}
                  color={NUTRIENT_COLORS[macro]}
                />
              )}
            </View>
          ))}
        </View>
      </View>
      {hasUnknownMacros(entries) && (
        <AppText variant="footnote" color={colors.textData} align="center">
          Some foods don’t list every macro, so these may be low.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  content: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  details: { gap: spacing.md },
  sideDetails: { flex: 1 },
  stackedDetails: { alignSelf: 'stretch' },
  macro: { gap: spacing.xs },
  macroFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
