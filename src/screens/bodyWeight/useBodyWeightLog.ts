import type { SerializedError } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import type { LineChartPoint } from '../../components/charts/geometry/lineChartLayout';
import type { BodyWeight } from '../../domain/bodyWeight/bodyWeight';
import {
  buildBodyWeightTrend,
  type BodyWeightTrendPoint,
} from '../../domain/bodyWeight/bodyWeightTrend';
import type { LocalDate } from '../../domain/calendar/localDate';
import {
  filterByTimeRange,
  getDefaultTimeRange,
  type TimeRange,
} from '../../domain/statistics/timeRange';
import { toUnitValue } from '../../domain/weight/convertWeight';
import { toMilligrams } from '../../domain/weight/milligrams';
import type { WeightUnit } from '../../domain/weight/weight';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCurrentDate } from '../../hooks/useClockValue';
import type { ReadFailure } from '../../storage/database/storageErrors';
import { selectUnits } from '../../store/log/logSelectors';
import { useGetBodyWeightsQuery } from '../../store/progress/bodyWeightApi';

interface BodyWeightLogState {
  isLoading: boolean;
  error: ReadFailure | SerializedError | undefined;
  unit: WeightUnit;
  today: LocalDate;
  /** Newest first. */
  entries: BodyWeight[];
  latest: BodyWeightTrendPoint | undefined;
  /** The part of the trend within `range`. */
  points: Array<BodyWeightTrendPoint & LineChartPoint>;
  range: TimeRange;
  setRange(range: TimeRange): void;
}

export function useBodyWeightLog(): BodyWeightLogState {
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const { data, error, isLoading } = useGetBodyWeightsQuery();
  const entries = useMemo(() => [...(data?.entries ?? [])].reverse(), [data]);
  const trend = useMemo(() => buildBodyWeightTrend(data?.entries ?? []), [data]);
  const [selectedRange, setRange] = useState<TimeRange>();
  const range = selectedRange ?? getDefaultTimeRange(trend, today);
  const points = useMemo(
    () =>
      filterByTimeRange(trend, range, today).map(point => ({
        ...point,
        value: toUnitValue(point.average, unit),
        sampleValue: toUnitValue(toMilligrams(point.entry.weight), unit),
      })),
    [trend, range, today, unit],
  );
  return {
    isLoading,
    error: error ?? data?.failures[0],
    unit,
    today,
    entries,
    latest: trend.at(-1),
    points,
    range,
    setRange,
  };
}
