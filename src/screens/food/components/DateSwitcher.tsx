import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { formatDate } from '../../../domain/calendar/formatDate';
import { addDays, countDaysBetween, type LocalDate } from '../../../domain/calendar/localDate';
import { getMaxFoodDate } from '../../../domain/nutrition/foodDates';
import { formatRelativeDate } from '../../../domain/schedule/formatSchedule';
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

export function DateSwitcher({
  date,
  periodName = 'day',
  onChange,
}: DateSwitcherProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useCurrentDate();
  const dateSheet = useSheet();
  const tomorrow = addDays(today, 1);
  const maxDate = getMaxFoodDate(today);
  const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;

  function selectDate(selectedDate: LocalDate): void {
    onChange(selectedDate);
    dateSheet.props.onClose();
  }

  return (
    <>
      <PeriodSwitcher
        periodName={periodName}
        title={hasRelativeName ? formatRelativeDate(date, today) : formatDate(date, 'weekday')}
        detail={formatDate(date, hasRelativeName ? 'medium' : 'withYear')}
        hasNext={date < maxDate}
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
                maximumDate={maxDate}
                onChange={onChange}
              />
            }
          />
          <ListRow
            label="Go to today"
            isDisabled={date === today}
            onPress={() => selectDate(today)}
          />
          <ListRow
            label="Go to tomorrow"
            isDisabled={date === tomorrow}
            onPress={() => selectDate(tomorrow)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
