import type { SerializedError } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import {
  buildBodyWeightSeries,
  type BodyWeightSeries,
} from '../../domain/bodyWeight/bodyWeightSeries';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { TimeRange } from '../../domain/statistics/timeRange';
import type { WeightUnit } from '../../domain/weight/weight';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import type { BodyWeightRangeLog } from '../../storage/bodyWeight/bodyWeightRepository';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { selectUnits } from '../../store/log/logSelectors';
import { useGetBodyWeightsQuery } from '../../store/progress/bodyWeightApi';

interface BodyWeightLogState extends BodyWeightSeries {
  isLoading: boolean;
  error: ReadFailure | SerializedError | undefined;
  unit: WeightUnit;
  today: LocalDate;
  /** The entries read so far, newest first. */
  entries: BodyWeight[];
  hasOlderMonths: boolean;
  /** Changes when the selected range has been read, so it always describes `points`. */
  range: TimeRange;
  setRange(range: TimeRange): void;
  loadOlderEntries(): void;
}

const EMPTY_LOG: BodyWeightRangeLog = {
  entries: [],
  failures: [],
  hasOlderMonths: false,
  range: 'All',
};

export function useBodyWeightLog(): BodyWeightLogState {
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const [range, setRange] = useState<TimeRange>();
  const [minDateCount, setMinDateCount] = useState<number>();
  const { data, error, isLoading } = useGetBodyWeightsQuery({ today, range, minDateCount });
  const log = data ?? EMPTY_LOG;
  const entries = useMemo(() => [...log.entries].reverse(), [log]);
  const series = useMemo(
    () => buildBodyWeightSeries(log.entries, log.range, today, unit),
    [log, today, unit],
  );
  return {
    ...series,
    isLoading,
    error: error ?? log.failures[0],
    unit,
    today,
    entries,
    hasOlderMonths: log.hasOlderMonths,
    range: log.range,
    setRange,
    loadOlderEntries() {
      if (log.hasOlderMonths) {
        // Each request reads from the latest month again; doubling keeps the total cost linear.
        setMinDateCount(2 * entries.length);
      }
    },
  };
}
