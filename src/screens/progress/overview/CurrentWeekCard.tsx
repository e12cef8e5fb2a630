import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListItem } from '../../../components/lists/ListItem';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { TrendLabel } from '../../../components/text/TrendLabel';
import type { WeekTotals } from '../../../domain/statistics/weeklyTotals';
import { formatVolume } from '../../../domain/weight/formatWeight';
import type { WeightUnit } from '../../../domain/weight/weight';
import { maxFontScales, spacing } from '../../../theme';
import { formatCount, formatNumber } from '../../../utils/formatNumber';

interface CurrentWeekCardProps {
  week: WeekTotals;
  weekStreak: number;
  unit: WeightUnit;
}

export function CurrentWeekCard({ week, weekStreak, unit }: CurrentWeekCardProps): ReactElement {
  const measures = [
    { label: 'Workouts', field: 'workoutCount', formatValue: formatNumber },
    { label: 'Sets', field: 'setCount', formatValue: formatNumber },
    {
      label: 'Volume',
      field: 'volume',
      formatValue: (volume: number): string => formatVolume(volume, unit, { compact: true }),
    },
  ] as const;
  return (
    <ListGroup title="This week" caption="Against this point last week">
      <ListItem>
        {measures.map(({ label, field, formatValue }) => {
          const change = week[field] - week.previous[field];
          return (
            <View key={field} accessible style={styles.measure}>
              <AppText variant="footnoteStrong" maxFontSizeMultiplier={maxFontScales.display}>
                {label}
              </AppText>
              <Figure
                variant="smallFigure"
                maxFontSizeMultiplier={maxFontScales.display}
                value={formatValue(week[field])}
              />
              <TrendLabel
                change={change}
                text={change === 0 ? 'Same' : formatValue(Math.abs(change))}
              />
            </View>
          );
        })}
      </ListItem>
      <ListRow
        icon={Flame}
        label={weekStreak === 0 ? 'No streak yet' : `${formatCount(weekStreak, 'week')} in a row`}
        caption={
          week.workoutCount > 0
            ? 'This week already counts'
            : `Train by Sunday to make it ${formatCount(weekStreak + 1, 'week')}`
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  measure: { flex: 1, alignSelf: 'flex-start', gap: spacing.xxs, paddingVertical: spacing.xs },
});
