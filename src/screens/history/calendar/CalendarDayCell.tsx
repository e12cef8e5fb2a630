import { compact } from 'es-toolkit';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionalPressable } from '../../../components/buttons/OptionalPressable';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { CalendarDay } from '../../../domain/history/monthCalendar';
import {
  borderWidths,
  colors,
  maxFontScales,
  progressSizes,
  radii,
  sizes,
  spacing,
} from '../../../theme';

interface CalendarDayCellProps {
  day: CalendarDay;
  today: LocalDate;
  onPress?: (day: CalendarDay) => void;
}

export function CalendarDayCell({ day, today, onPress }: CalendarDayCellProps): ReactElement {
  const { date, sessions, hasRecord, isPlanned } = day;
  const isTrained = sessions.length > 0;
  const isToday = date === today;
  const isPressable = onPress && (isTrained || date <= today);
  const restingColor = isPlanned || isToday ? colors.textPrimary : colors.textTertiary;
  const label = compact([
    formatDate(date, 'long'),
    isToday && 'today',
    isTrained && 'trained',
    hasRecord && 'record',
    isPlanned && 'planned',
  ]).join(', ');
  return (
    <OptionalPressable
      accessible
      role={isPressable ? 'button' : 'img'}
      aria-label={label}
      onPress={isPressable ? () => onPress(day) : undefined}
      style={styles.target}
    >
      <View style={[styles.ring, isToday && styles.today]}>
        <View style={[styles.disc, isPlanned && styles.planned, isTrained && styles.trained]}>
          <AppText
            variant="captionStrong"
            color={isTrained ? colors.textOnAction : restingColor}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {formatDate(date, 'day')}
          </AppText>
        </View>
        {hasRecord && (
          <View style={styles.badge}>
            <Star
              size={progressSizes.recordBadgeIcon}
              color={colors.textOnAction}
              fill={colors.textOnAction}
            />
          </View>
        )}
      </View>
    </OptionalPressable>
  );
}

const CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  ring: {
    ...CIRCLE,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.textPrimary },
  disc: { ...CIRCLE, width: sizes.dayDisc, height: sizes.dayDisc },
  planned: {
    borderWidth: borderWidths.thin,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  trained: { backgroundColor: colors.action },
  badge: {
    ...CIRCLE,
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xs,
    width: progressSizes.recordBadge,
    height: progressSizes.recordBadge,
    borderWidth: borderWidths.thick,
    borderColor: colors.card,
    backgroundColor: colors.personalRecord,
  },
});
