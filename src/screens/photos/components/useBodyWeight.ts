import type { LocalDate } from '../../../domain/calendar/localDate';
import { convertWeight } from '../../../domain/weight/convertWeight';
import type { Weight } from '../../../domain/weight/weight';
import { useAppSelector } from '../../../hooks/storeHooks';
import { selectUnits } from '../../../store/log/logSelectors';
import { useGetNearestBodyWeightQuery } from '../../../store/progress/bodyWeightApi';

/** Returns the weigh-in nearest to `date` in the lifter's unit, or null when none is close. */
export function useBodyWeight(date: LocalDate): Weight | null {
  const units = useAppSelector(selectUnits);
  const { currentData: entry } = useGetNearestBodyWeightQuery(date);
  return entry ? convertWeight(entry.weight, units) : null;
}
