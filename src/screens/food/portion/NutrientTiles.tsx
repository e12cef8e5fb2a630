import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import type { Portion } from '../../../domain/nutrition/food';
import { getNutrientAmount, NUTRIENT_LABELS, NUTRIENTS } from '../../../domain/nutrition/nutrients';
import { borderWidths, colors, getTint, radii, sizes, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';
import { NUTRIENT_COLORS } from '../components/nutrientColors';

interface NutrientTilesProps {
  /** Null while the amount is invalid. */
  portion: Portion | null;
}

export function NutrientTiles({ portion }: NutrientTilesProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.tiles}>
      {NUTRIENTS.map(nutrient => {
        const amount = portion && getNutrientAmount(portion, nutrient);
        const isMacro = nutrient !== 'kcal';
        const color = NUTRIENT_COLORS[nutrient];
        return (
          <View
            accessible
            key={nutrient}
            style={[styles.tile, !isNarrow && styles.quarterWidth, isMacro && getTint(color)]}
          >
            <Figure
              variant="stepperValue"
              value={amount === null ? '–' : formatNumber(amount)}
              unit={isMacro && amount !== null ? 'g' : undefined}
            />
            <AppText variant="footnoteStrong" color={isMacro ? color : undefined}>
              {isMacro ? NUTRIENT_LABELS[nutrient] : 'kcal'}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: sizes.tileLarge,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.control,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.cardRaised,
  },
  quarterWidth: { minWidth: '23%' },
});
