import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { formatDate } from '../../domain/calendar/formatDate';
import { toLocalDate, toTimestamp } from '../../domain/calendar/localDate';
import { toTimeOfDay } from '../../domain/calendar/timeOfDay';
import type { DateTimePickerProps } from '../../services/device/DateTimePicker';
import { colors } from '../../theme';

/** The time picker needs a date; no time zone changes its clocks on this one. */
const REFERENCE_DATE = '2025-01-15';

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, maximumDate, onChange } = props;
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: new Date(isDate ? toTimestamp(value, '12:00') : toTimestamp(REFERENCE_DATE, value)),
    maximumDate: maximumDate ? new Date(toTimestamp(maximumDate, '23:59')) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? toLocalDate(date.getTime()) : toTimeOfDay(date.getTime())),
  };

  if (Platform.OS === 'android') {
    const valueText = isDate ? formatDate(value, 'withYear') : value;
    return (
      <Button
        variant="secondary"
        isCompact
        label={valueText}
        aria-label={`${label}, ${valueText}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <NativePicker
      {...pickerProps}
      accessibilityLabel={label}
      accentColor={colors.action}
      display="compact"
      themeVariant="dark"
    />
  );
}
