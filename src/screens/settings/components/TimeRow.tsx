import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import type { TimeOfDay } from '../../../domain/calendar/timeOfDay';
import { useServices } from '../../../hooks/useServices';

interface TimeRowProps extends Pick<ListRowProps, 'label' | 'caption' | 'icon'> {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeRow({ value, onChange, ...rowProps }: TimeRowProps): ReactElement {
  const { DateTimePicker } = useServices();
  return (
    <ListRow
      control={
        <DateTimePicker mode="time" label={rowProps.label} value={value} onChange={onChange} />
      }
      {...rowProps}
    />
  );
}
