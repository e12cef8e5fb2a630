import { sumBy } from 'es-toolkit';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import type { TabScrollProps } from '../../components/layout/TabScreen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { SkeletonList } from '../../components/states/SkeletonList';
import { SectionHeader } from '../../components/text/SectionHeader';
import { formatDate } from '../../domain/calendar/formatDate';
import type { LocalDate } from '../../domain/calendar/localDate';
import { formatSessionTotals } from '../../domain/history/formatSession';
import { getMonthRange, type CalendarDay } from '../../domain/history/monthCalendar';
import { formatVolume } from '../../domain/weight/formatWeight';
import { useSheet } from '../../hooks/useSheet';
import { formatCount } from '../../utils/formatNumber';
import { GroupedList } from '../progress/components/GroupedList';
import { ReadFailureBanner } from '../recovery/ReadFailureBanner';
import type { ItemSelection } from '../progress/useProgressSelection';
import { EmptyMonth } from './calendar/EmptyMonth';
import { MonthCalendar } from './calendar/MonthCalendar';
import { MonthSwitcher } from './calendar/MonthSwitcher';
import { SessionRow } from './calendar/SessionRow';
import { useHistoryMonth } from './useHistoryMonth';

interface HistorySegmentProps extends ItemSelection {
  scrollProps: TabScrollProps;
  onLogPastWorkout: (date: LocalDate | undefined) => void;
}

export function HistorySegment({
  scrollProps,
  selectedId,
  onSelect,
  onLogPastWorkout,
}: HistorySegmentProps): ReactElement {
  const { month, lastMonth, today, unit, weeks, sessions, error, recordCountsBySession, setMonth } =
    useHistoryMonth();
  const daySheet = useSheet<CalendarDay>();
  const { endDate } = getMonthRange(month);
  const monthName = formatDate(endDate, 'monthAndYear');

  function openDay(day: CalendarDay): void {
    const [session, ...otherSessions] = day.sessions;
    if (!session) {
      onLogPastWorkout(day.date);
    } else if (otherSessions.length > 0) {
      daySheet.open(day);
    } else {
      onSelect(session.id);
    }
  }

  function renderStatus(): ReactElement {
    if (error) {
      return <ReadFailureBanner title={`${monthName} couldn’t be read`} error={error} />;
    }
    if (!sessions) {
      return <SkeletonList label="Loading workouts" />;
    }
    return sessions.length > 0 ? (
      <SectionHeader
        title={formatCount(sessions.length, 'workout')}
        caption={formatVolume(
          sumBy(sessions, session => session.volume),
          unit,
        )}
      />
    ) : (
      <EmptyMonth month={month} onChangeMonth={setMonth} />
    );
  }

  const header = (
    <>
      <MonthCalendar weeks={weeks} today={today} onPressDay={sessions && openDay}>
        <MonthSwitcher month={month} lastMonth={lastMonth} onChange={setMonth} />
      </MonthCalendar>
      {renderStatus()}
    </>
  );
  return (
    <>
      <GroupedList
        items={sessions ?? []}
        header={header}
        renderRow={session => (
          <SessionRow
            session={session}
            recordCount={recordCountsBySession[session.id] ?? 0}
            unit={unit}
            isSelected={session.id === selectedId}
            onPress={() => onSelect(session.id)}
          />
        )}
        {...scrollProps}
      />
      <MenuSheet
        title={formatDate(daySheet.value?.date ?? today, 'long')}
        actions={(daySheet.value?.sessions ?? []).map(session => ({
          icon: Dumbbell,
          label: session.name,
          caption: formatSessionTotals(session, unit),
          onPress: () => onSelect(session.id),
        }))}
        {...daySheet.props}
      />
    </>
  );
}
