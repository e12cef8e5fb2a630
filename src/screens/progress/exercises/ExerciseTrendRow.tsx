import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Sparkline } from '../../../components/charts/Sparkline';
import { MuscleStripe } from '../../../components/graphics/MuscleStripe';
import { AppText } from '../../../components/text/AppText';
import { TrendLabel } from '../../../components/text/TrendLabel';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { formatPastDate } from '../../../domain/history/formatHistoryDate';
import { formatPercentChange, getProgressSign } from '../../../domain/statistics/metrics';
import type { MovementTrend } from '../../../domain/statistics/movementTrends';
import { formatTopSet } from '../../../domain/statistics/personalRecords';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors, getMuscleGroupColor, getTint, sizes, spacing } from '../../../theme';
import { useIsListNarrow } from '../useIsListNarrow';

interface ExerciseTrendRowProps {
  trend: MovementTrend;
  today: LocalDate;
  unit: WeightUnit;
  isSelected: boolean;
  onPress: () => void;
}

export function ExerciseTrendRow({
  trend,
  today,
  unit,
  isSelected,
  onPress,
}: ExerciseTrendRowProps): ReactElement {
  const { movement, summary, latestEntry, metric, values, percentChange } = trend;
  const sign = getProgressSign(metric);
  const isNarrow = useIsListNarrow();
  return (
    <Card onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <MuscleStripe muscleGroup={movement.muscleGroup} />
      <View style={styles.text}>
        <AppText variant="exerciseName">{movement.name}</AppText>
        <AppText variant="footnote">{`${formatTopSet(latestEntry, movement.loadType, unit)} · ${formatPastDate(latestEntry.date, today)}`}</AppText>
      </View>
      <View style={isNarrow ? styles.stackedTrend : styles.trend}>
        <Sparkline
          dates={summary.recentEntries.map(entry => entry.date)}
          values={values.map(value => sign * value)}
          color={getMuscleGroupColor(movement.muscleGroup)}
        />
        <View style={styles.change}>
          {percentChange !== null && (
            <TrendLabel change={sign * percentChange} text={formatPercentChange(percentChange)} />
          )}
          {values.length === 1 && <AppText variant="footnoteStrong">New</AppText>}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.rowPadding,
    paddingVertical: spacing.cardGap,
  },
  selected: getTint(colors.action),
  text: { flex: 1 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedTrend: { alignItems: 'flex-end' },
  change: { minWidth: sizes.thumbnail, alignItems: 'flex-end' },
});
