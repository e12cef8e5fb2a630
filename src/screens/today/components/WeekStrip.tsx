import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import type { DayState, WeekStripDay } from '../../../domain/schedule/weekStrip';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectWeekStrip } from '../../../store/schedule/todaySelectors';
import {
  borderWidths,
  colors,
  getTint,
  iconSizes,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../../../theme';

interface WeekStripProps {
  today: LocalDate;
}

const DISC_STYLES: Record<DayState, ViewStyle> = {
  done: getTint(colors.action),
  planned: { borderStyle: 'dashed', borderColor: colors.controlBorder },
  missed: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  skipped: { borderColor: colors.borderStrong },
  rest: { borderColor: colors.transparent },
};

function describeDay({ date, state, isToday, plannedDay }: WeekStripDay): string {
  const workoutName = state === 'done' ? 'workout' : plannedDay?.name;
  const status = state === 'rest' ? 'rest day' : `${workoutName} ${state}`;
  return compact([isToday && 'Today', formatDate(date, 'long'), status]).join(', ');
}

function renderMark({ date, state, isToday }: WeekStripDay): ReactElement {
  if (state === 'done') {
    return <Check size={iconSizes.row} color={colors.action} />;
  }
  if (state === 'skipped') {
    return <Minus size={iconSizes.row} color={colors.textSecondary} />;
  }
  return (
    <AppText
      variant="bodyStrong"
      color={isToday || state === 'planned' ? colors.textPrimary : colors.textSecondary}
      maxFontSizeMultiplier={maxFontScales.fixed}
    >
      {formatDate(date, 'day')}
    </AppText>
  );
}

export function WeekStrip({ today }: WeekStripProps): ReactElement {
  const days = useAppSelector(state => selectWeekStrip(state, today));
  return (
    <View style={styles.strip}>
      {days.map(day => (
        <View key={day.date} accessible role="img" aria-label={describeDay(day)} style={styles.day}>
          <AppText
            variant="micro"
            color={day.isToday ? colors.action : colors.textSecondary}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {formatDate(day.date, 'shortWeekday')}
          </AppText>
          <View style={[styles.disc, DISC_STYLES[day.state], day.isToday && styles.today]}>
            {renderMark(day)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.iconGap,
  },
  day: { alignItems: 'center', gap: spacing.iconGap },
  disc: {
    width: sizes.dayDisc,
    height: sizes.dayDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
  },
  today: { borderStyle: 'solid', borderWidth: borderWidths.thick, borderColor: colors.action },
});
