import type { LocalDate } from '../../domain/calendar/localDate';
import { getGymDate } from '../../domain/schedule/gymHours';
import { useAppSelector } from '../../hooks/storeHooks';
import { useClockValue } from '../../hooks/useClockValue';
import { selectPreferences } from '../../store/log/logSelectors';

const POLL_INTERVAL_MS = 60_000;

export function useGymDate(): LocalDate {
  const preferences = useAppSelector(selectPreferences);
  return useClockValue(now => getGymDate(preferences, now), POLL_INTERVAL_MS);
}
