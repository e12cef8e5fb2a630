import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWeekday } from '../../domain/calendar/formatDate';
import { WEEKDAYS, type Weekday } from '../../domain/calendar/localDate';
import { borderWidths, colors, maxFontScales, radii, sizes, spacing } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { AppText } from '../text/AppText';

interface WeekdayPickerProps {
  label: string;
  value: readonly Weekday[];
  /** Receives the selection in display order. */
  onChange: (weekdays: Weekday[]) => void;
}

/** Belongs directly on a page or sheet: at 320 wide its targets extend into the gutters. */
export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps): ReactElement {
  function toggleWeekday(toggled: Weekday): void {
    const selection = xor(value, [toggled]);
    onChange(WEEKDAYS.filter(weekday => selection.includes(weekday)));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      {WEEKDAYS.map(weekday => {
        const isSelected = value.includes(weekday);
        return (
          <AppPressable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <AppText
                variant="footnoteStrong"
                color={isSelected ? colors.textOnAction : colors.textData}
                maxFontSizeMultiplier={maxFontScales.fixed}
              >
                {formatWeekday(weekday, 'shortWeekday')}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    minWidth: WEEKDAYS.length * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: { flex: 1, maxWidth: sizes.tileLarge, padding: spacing.xxs },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.controlBorder,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
