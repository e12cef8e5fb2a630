import type { LocalDate } from '../../../domain/calendar/localDate';
import type { Overview } from '../../../domain/statistics/overview';
import { listRecordResults, type RecordResult } from '../../../domain/statistics/recordResults';
import type { WeightUnit } from '../../../domain/weight/weight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useCurrentDate } from '../../../hooks/useClockValue';
import { selectMovementLibrary, selectUnits } from '../../../store/log/logSelectors';
import { useGetImprovementsQuery } from '../../../store/progress/historyApi';
import { selectMovementTrends, selectOverview } from '../../../store/progress/progressSelectors';

interface OverviewState extends Overview {
  hasWorkouts: boolean;
  today: LocalDate;
  unit: WeightUnit;
  /** Oldest first. Undefined until they have loaded. */
  recordResults: RecordResult[] | undefined;
}

export function useOverview(): OverviewState {
  const today = useCurrentDate();
  const unit = useAppSelector(selectUnits);
  const library = useAppSelector(selectMovementLibrary);
  const hasWorkouts = useAppSelector(selectMovementTrends).length > 0;
  const overview = useAppSelector(state => selectOverview(state, today));
  const { data } = useGetImprovementsQuery({ startDate: overview.startDate, endDate: today });
  return {
    ...overview,
    hasWorkouts,
    today,
    unit,
    recordResults: data && listRecordResults(data, library),
  };
}
