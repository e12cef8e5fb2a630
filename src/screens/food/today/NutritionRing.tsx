import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { getGoalProgress, getGoalRemainder } from '../../../domain/nutrition/nutrients';
import { applyOpacity, maxFontScales, opacities, radii, spacing, type Color } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';

interface NutritionRingProps {
  label: string;
  color: Color;
  amount: number;
  goal: number | null;
  formatAmount: (amount: number) => string;
}

export function NutritionRing({
  label,
  color,
  amount,
  goal,
  formatAmount,
}: NutritionRingProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const progress = getGoalProgress(amount, goal);
  const remainder = goal === null ? undefined : getGoalRemainder(amount, goal);
  const backgroundColor = applyOpacity(color, opacities.highlight);
  return (
    <View style={[styles.tile, isNarrow && styles.halfWidth, { backgroundColor }]}>
      <ProgressRing progress={progress} color={color}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={maxFontScales.fixed}>
          {remainder ? `${formatNumber(progress * 100)}%` : formatAmount(amount)}
        </AppText>
      </ProgressRing>
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="micro" align="center">
        {remainder ? `${formatAmount(remainder.amount)} ${remainder.direction}` : 'No goal'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: spacing.cardGap,
    borderRadius: radii.field,
  },
  halfWidth: { flexBasis: '40%' },
  label: { marginTop: spacing.iconGap },
});
