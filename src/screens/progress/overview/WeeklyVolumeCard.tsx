import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { Figure } from '../../../components/text/Figure';
import { Overline } from '../../../components/text/Overline';
import { formatDate } from '../../../domain/calendar/formatDate';
import { formatDateRange } from '../../../domain/history/formatHistoryDate';
import { getHeadlineWeekIndex, type WeekTotals } from '../../../domain/statistics/weeklyTotals';
import { toUnitValue } from '../../../domain/weight/convertWeight';
import { formatVolume } from '../../../domain/weight/formatWeight';
import type { WeightUnit } from '../../../domain/weight/weight';
import { colors, spacing } from '../../../theme';
import { WeekVolumeChange } from '../components/WeekVolumeChange';

interface WeeklyVolumeCardProps {
  weeks: readonly WeekTotals[];
  unit: WeightUnit;
}

export function WeeklyVolumeCard({ weeks, unit }: WeeklyVolumeCardProps): ReactElement | null {
  const [scrubbedIndex, setScrubbedIndex] = useState<number>();
  const selectedIndex = scrubbedIndex ?? getHeadlineWeekIndex(weeks);
  const week = weeks[selectedIndex];
  if (!week) {
    return null;
  }
  const period = week.isCurrent ? 'This week' : formatDateRange(week.startDate, week.endDate);
  const volumeText = formatVolume(week.volume, unit);
  return (
    <Card variant="data" style={styles.card}>
      <Overline color={colors.textChart} text={`Weekly volume · ${period}`} />
      <View style={styles.readout}>
        <Figure variant="trendFigure" value={volumeText} />
        <WeekVolumeChange week={week} />
      </View>
      <BarChart
        label="Weekly volume"
        bars={weeks.map(({ volume, startDate, isCurrent }) => ({
          value: toUnitValue(volume, unit),
          label: formatDate(startDate, 'short'),
          isPartial: isCurrent,
        }))}
        selectedIndex={selectedIndex}
        valueText={`${period}, ${volumeText}`}
        onSelect={setScrubbedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.cardGap },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
