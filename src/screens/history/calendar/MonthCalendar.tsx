import Circle from 'lucide-react-native/icons/circle';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { AppText } from '../../../components/text/AppText';
import { formatWeekday } from '../../../domain/calendar/formatDate';
import { WEEKDAYS, type LocalDate } from '../../../domain/calendar/localDate';
import type { CalendarDay } from '../../../domain/history/monthCalendar';
import { borderWidths, colors, progressSizes, sizes, spacing } from '../../../theme';
import { CalendarDayCell } from './CalendarDayCell';

interface MonthCalendarProps {
  weeks: ReadonlyArray<ReadonlyArray<CalendarDay | null>>;
  today: LocalDate;
  /** Omitted until the month has loaded. */
  onPressDay?: (day: CalendarDay) => void;
  /** The heading. */
  children: ReactNode;
}

const MIN_GRID_WIDTH = WEEKDAYS.length * sizes.touchTarget;

const LEGEND_ITEMS = [
  { label: 'Trained', Icon: Circle, color: colors.action, fill: colors.action },
  { label: 'Record', Icon: Star, color: colors.personalRecord, fill: colors.personalRecord },
  { label: 'Planned', Icon: CircleDashed, color: colors.textSecondary, fill: 'none' },
];

export function MonthCalendar({
  weeks,
  today,
  onPressDay,
  children,
}: MonthCalendarProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      {children}
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAYS.map(weekday => (
          <AppText key={weekday} variant="micro" align="center" style={styles.cell}>
            {formatWeekday(weekday, 'shortWeekday').charAt(0)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {day && <CalendarDayCell day={day} today={today} onPress={onPressDay} />}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {LEGEND_ITEMS.map(({ label, Icon, ...iconProps }) => (
          <View key={label} style={styles.legendItem}>
            <Icon size={progressSizes.legendMark} {...iconProps} />
            <AppText variant="micro">{label}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Where seven full-size targets do not fit, the card extends into the gutters.
  card: {
    width: '100%',
    minWidth: MIN_GRID_WIDTH + 2 * borderWidths.thin,
    alignSelf: 'center',
    paddingTop: spacing.iconGap,
  },
  week: { width: '96%', minWidth: MIN_GRID_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.xs },
  cell: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingTop: spacing.iconGap,
    paddingBottom: spacing.rowPadding,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
});
