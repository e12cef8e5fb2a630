import type { CSSProperties, ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/services/device/DateTimePicker';
import { colors } from '../../src/theme';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, maximumDate, onChange } = props;
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 10,
  background: colors.progressTrack,
  color: colors.textPrimary,
  fontSize: 17,
};
