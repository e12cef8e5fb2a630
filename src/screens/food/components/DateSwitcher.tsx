import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatDate } from '../../../domain/calendar/formatDate';
import { addDays, countDaysBetween, type LocalDate } from '../../../domain/calendar/localDate';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { PeriodSwitcher } from './PeriodSwitcher';

interface DateSwitcherProps {
  date: LocalDate;
  /** Tells two switchers apart for screen readers. */
  periodName?: string;
  onChange: (date: LocalDate) => void;
}

/** Indexed by the number of days before today. */
const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

export function DateSwitcher({
  date,
  periodName = 'day',
  onChange,
}: DateSwitcherProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useCurrentDate();
  const dateSheet = useSheet();
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(date, today)];

  function showToday(): void {
    onChange(today);
    dateSheet.props.onClose();
  }

  return (
    <>
      <PeriodSwitcher
        periodName={periodName}
        title={relativeName ?? formatDate(date, 'weekday')}
        detail={formatDate(date, relativeName ? 'medium' : 'withYear')}
        hasNext={date < today}
        onPrevious={() => onChange(addDays(date, -1))}
        onNext={() => onChange(addDays(date, 1))}
        onPressTitle={() => dateSheet.open()}
      />
      <Sheet
        title="Choose a day"
        footer={<Button label="Done" onPress={dateSheet.props.onClose} />}
        {...dateSheet.props}
      >
        <ListGroup variant="raised">
          <ListRow
            label="Date"
            control={
              <DateTimePicker
                label="Date"
                mode="date"
                value={date}
                maximumDate={today}
                onChange={onChange}
              />
            }
          />
          <ListRow label="Go to today" isDisabled={date === today} onPress={showToday} />
        </ListGroup>
      </Sheet>
    </>
  );
}
