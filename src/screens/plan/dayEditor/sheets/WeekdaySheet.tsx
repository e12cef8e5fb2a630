import type { ReactElement } from 'react';
import { CheckDisc } from '../../../../components/graphics/CheckDisc';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { ListRow } from '../../../../components/lists/ListRow';
import { Sheet } from '../../../../components/sheets/Sheet';
import { formatWeekday } from '../../../../domain/calendar/formatDate';
import { WEEKDAYS, type Weekday } from '../../../../domain/calendar/localDate';
import { setDayWeekday } from '../../../../domain/program/editing/programEdits';
import type { DraftSheetProps } from './DraftSheetProps';

export function WeekdaySheet({ draft, ...sheetProps }: DraftSheetProps): ReactElement {
  const { day, otherDays } = draft;

  function selectWeekday(weekday: Weekday): void {
    draft.applyEdit(records => setDayWeekday(records, day.id, weekday));
    sheetProps.onClose();
  }

  return (
    <Sheet title="Day of the week" {...sheetProps}>
      <ListGroup variant="raised">
        {WEEKDAYS.map(weekday => {
          const otherDay = otherDays.find(other => other.weekday === weekday);
          return (
            <ListRow
              key={weekday}
              role="radio"
              aria-checked={weekday === day.weekday}
              label={formatWeekday(weekday, 'weekday')}
              caption={
                otherDay && `${otherDay.name} moves to ${formatWeekday(day.weekday, 'weekday')}`
              }
              hasChevron={false}
              trailing={<CheckDisc isChecked={weekday === day.weekday} />}
              onPress={() => selectWeekday(weekday)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
