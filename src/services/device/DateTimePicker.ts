export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  maximumDate?: string;
  onChange(value: string): void;
}
