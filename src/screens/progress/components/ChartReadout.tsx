import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/chips/Tag';
import { AppText } from '../../../components/text/AppText';
import { Figure } from '../../../components/text/Figure';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { isYearNeeded } from '../../../domain/history/formatHistoryDate';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { colors, sizes, spacing } from '../../../theme';

export interface PointDescription {
  value: string;
  isRecord?: boolean;
  detail: string;
  caption: string;
}

interface ChartReadoutProps extends PointDescription {
  date: LocalDate;
}

/** Each line is kept from wrapping, so that the chart stays still under a finger. */
export function ChartReadout({
  date,
  value,
  isRecord,
  detail,
  caption,
}: ChartReadoutProps): ReactElement {
  const today = useCurrentDate();
  return (
    <View>
      <View style={[styles.row, styles.heading]}>
        <AppText
          variant="overline"
          color={colors.textChart}
          numberOfLines={1}
          style={styles.shrinkable}
        >
          {formatDate(date, isYearNeeded(date, today) ? 'withYear' : 'long')}
        </AppText>
        {isRecord && <Tag icon={Trophy} color={colors.personalRecord} text="Record" />}
      </View>
      <View style={styles.row}>
        <Figure variant="trendFigure" value={value} />
        <View style={styles.shrinkable}>
          <Figure variant="bodyStrong" align="right" numberOfLines={1} value={detail} />
          <AppText variant="footnote" align="right" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { minHeight: sizes.tileSmall },
  shrinkable: { flexShrink: 1 },
});
