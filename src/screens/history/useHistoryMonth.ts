import type { SerializedError } from '@reduxjs/toolkit';
import { countBy } from 'es-toolkit';
import { useState } from 'react';
import { getMonth, type LocalDate, type LocalMonth } from '../../domain/calendar/localDate';
import {
  buildMonthCalendar,
  getMonthRange,
  type CalendarDay,
} from '../../domain/history/monthCalendar';
import { listRecordResults } from '../../domain/statistics/recordResults';
import type { SessionDigest } from '../../domain/statistics/sessionDigest';
import type { WeightUnit } from '../../domain/weight/weight';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { selectMovementLibrary, selectUnits } from '../../store/log/logSelectors';
import { useGetImprovementsQuery, useGetMonthSessionsQuery } from '../../store/progress/historyApi';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';

interface HistoryMonth {
  month: LocalMonth;
  /** The latest month that can be shown. */
  lastMonth: LocalMonth;
  today: LocalDate;
  unit: WeightUnit;
  weeks: Array<Array<CalendarDay | null>>;
  /** Newest first. Undefined while loading and after `error`. */
  sessions: SessionDigest[] | undefined;
  error: ReadFailure | SerializedError | undefined;
  recordCountsBySession: Partial<Record<string, number>>;
  setMonth(month: LocalMonth): void;
}

/** Loads one month of history, and no other. */
export function useHistoryMonth(): HistoryMonth {
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const library = useAppSelector(selectMovementLibrary);
  const schedule = useAppSelector(selectSchedule);
  const [selectedMonth, setMonth] = useState<LocalMonth>();
  const month = selectedMonth ?? getMonth(today);
  const { currentData, error } = useGetMonthSessionsQuery(month);
  const { currentData: improvements = [] } = useGetImprovementsQuery(getMonthRange(month));

  const sessions = error ? undefined : currentData;
  const recordResults = sessions ? listRecordResults(improvements, library) : [];
  // A session from a time zone further east can be dated after today.
  const latestDate = schedule.sessions.at(-1)?.date ?? today;
  return {
    month,
    lastMonth: getMonth(latestDate > today ? latestDate : today),
    today,
    unit,
    weeks: buildMonthCalendar(month, { today, sessions: sessions ?? [], recordResults, schedule }),
    sessions,
    error,
    recordCountsBySession: countBy(recordResults, ({ record }) => record.entry.id),
    setMonth,
  };
}
