import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { WEEKDAYS } from '../../../domain/calendar/localDate';
import { listDayEntries } from '../../../domain/program/dayEntries';
import { sortByWeekday } from '../../../domain/program/program';
import type { ProgramRecords } from '../../../domain/program/programOutline';
import { findPlannedDay } from '../../../domain/schedule/plannedWorkouts';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { useServices } from '../../../hooks/useServices';
import { selectMovementLibrary } from '../../../store/log/logSelectors';
import { colors } from '../../../theme';
import { DayRow } from './DayRow';

interface DayListProps {
  records: ProgramRecords;
  /** Highlighted in place of today's day. */
  selectedDayId?: string;
  /** Receives an unused id for a day to add. */
  onOpenDay: (dayId: string) => void;
}

export function DayList({
  records: { program, exercises },
  selectedDayId,
  onOpenDay,
}: DayListProps): ReactElement {
  const { createId } = useServices();
  const library = useAppSelector(selectMovementLibrary);
  const today = useCurrentDate();
  const todayDayId = program.active ? findPlannedDay(program, today)?.id : undefined;
  return (
    <ListGroup>
      {sortByWeekday(program.days).map(day => (
        <DayRow
          key={day.id}
          day={day}
          movements={listDayEntries(day.exerciseIds, exercises, library).map(
            entry => entry.movement,
          )}
          isToday={day.id === todayDayId}
          isHighlighted={day.id === (selectedDayId ?? todayDayId)}
          onPress={() => onOpenDay(day.id)}
        />
      ))}
      {program.days.length < WEEKDAYS.length && (
        <ListRow
          icon={Plus}
          label="Add day"
          labelColor={colors.action}
          caption={program.days.length === 0 && 'Name it, pick a weekday and add its lifts'}
          hasChevron={false}
          onPress={() => onOpenDay(createId())}
        />
      )}
    </ListGroup>
  );
}
