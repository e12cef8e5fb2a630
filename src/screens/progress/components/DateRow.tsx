import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useServices } from '../../../hooks/useServices';

interface DateRowProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Picks a date that is not in the future. */
export function DateRow({ value, onChange }: DateRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useCurrentDate();
  // A record made in a time zone further east can be dated tomorrow.
  const maximumDate = value > today ? value : today;
  return (
    <ListRow
      icon={CalendarDays}
      label="Date"
      control={
        <DateTimePicker
          mode="date"
          label="Date"
          value={value}
          maximumDate={maximumDate}
          onChange={onChange}
        />
      }
    />
  );
}
