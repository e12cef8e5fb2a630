import { chunk } from 'es-toolkit';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { SectionHeader } from '../../components/text/SectionHeader';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { HealthReading } from '../../domain/health/healthContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { readHealthReadings } from '../../services/health/readHealthReadings';
import { selectUnits } from '../../store/log/logSelectors';
import { spacing } from '../../theme';
import { HealthCell } from './HealthCell';
import { useHealthQuery, type HealthQuery } from './useHealthQuery';

interface HealthCardProps {
  date: LocalDate;
  /** With both, the card adds the heart rate of that workout. */
  startedAt?: number;
  endedAt?: number | null;
}

const REFRESH_INTERVAL_MS = 5 * 60_000;

export function HealthCard({ date, startedAt, endedAt }: HealthCardProps): ReactElement | null {
  const unit = useAppSelector(selectUnits);
  const isNarrow = useIsNarrowLayout();
  const loadReadings = useCallback<HealthQuery<HealthReading[]>>(
    (source, now) =>
      readHealthReadings(
        source,
        date,
        startedAt && endedAt ? { startAt: startedAt, endAt: endedAt } : null,
        now,
      ),
    [date, startedAt, endedAt],
  );
  const readings = useHealthQuery(loadReadings, REFRESH_INTERVAL_MS);
  if (!readings?.length) {
    return null;
  }
  const columnCount = readings.length === 3 && !isNarrow ? 3 : 2;
  return (
    <View style={styles.section}>
      <SectionHeader title="From Health" caption="Against your 4-week average" />
      <Card isPadded={false} style={styles.card}>
        {chunk(readings, columnCount).map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((reading, index) => (
              <HealthCell
                key={reading.metric}
                reading={reading}
                unit={unit}
                hasSeparator={index > 0}
              />
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.lg, paddingVertical: spacing.rowPadding },
  row: { flexDirection: 'row' },
});
