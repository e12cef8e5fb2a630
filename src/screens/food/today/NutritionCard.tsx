import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Skeleton } from '../../../components/states/Skeleton';
import { AppText } from '../../../components/text/AppText';
import { MACROS, NUTRIENT_LABELS, sumNutrients } from '../../../domain/nutrition/nutrients';
import { formatWaterTotal, sumWaterMl } from '../../../domain/nutrition/water';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectNutritionGoals, selectWaterUnit } from '../../../store/food/foodSelectors';
import { colors, foodSizes, radii, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/formatNumber';
import { ReadFailureBanner } from '../../recovery/ReadFailureBanner';
import { GoalFigure } from '../components/GoalFigure';
import { NUTRIENT_COLORS } from '../components/nutrientColors';
import { useFoodDay } from '../hooks/useFoodDay';
import { NutritionRing } from './NutritionRing';

function formatGrams(grams: number): string {
  return `${formatNumber(grams)} g`;
}

/** Today's totals against the goals, for the Today tab. Opens the Food tab. */
export function NutritionCard(): ReactElement {
  const navigation = useNavigation();
  const goals = useAppSelector(selectNutritionGoals);
  const waterUnit = useAppSelector(selectWaterUnit);
  const { day, failure } = useFoodDay(useCurrentDate());

  if (failure) {
    return <ReadFailureBanner title="Today’s food couldn’t be read" error={failure} />;
  }
  if (!day) {
    return <Skeleton height={foodSizes.summarySkeletonHeight} radius={radii.card} />;
  }
  const totals = sumNutrients(day.entries);
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Food', params: { date: undefined } })}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="overline">Nutrition</AppText>
        <GoalFigure variant="button" amount={totals.kcal} goal={goals.kcal} unit="kcal" />
      </View>
      <View style={styles.rings}>
        {MACROS.map(macro => (
          <NutritionRing
            key={macro}
            label={NUTRIENT_LABELS[macro]}
            color={NUTRIENT_COLORS[macro]}
            amount={totals[macro]}
            goal={goals[macro]}
            formatAmount={formatGrams}
          />
        ))}
        <NutritionRing
          label="Water"
          color={colors.water}
          amount={sumWaterMl(day.waterEntries)}
          goal={goals.waterMl}
          formatAmount={amountMl =>
            `${formatWaterTotal(amountMl, waterUnit)} ${waterUnit.total.label}`
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.rowPadding },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  rings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
