import { useEffect, useEffectEvent, useState } from 'react';
import { toLocalDate, type LocalDate } from '../domain/calendar/localDate';
import { useServices } from './useServices';

const DATE_POLL_INTERVAL_MS = 15_000;

/**
 * Returns `select(now)`. It is evaluated every `intervalMs` and when the app resumes, and the
 * component renders again only when the result changes.
 */
export function useClockValue<T extends string | number | boolean | null>(
  select: (now: number) => T,
  intervalMs: number,
): T {
  const { clock, lifecycle } = useServices();
  const value = select(clock.now());
  const [, setRenderCount] = useState(0);
  const renderIfChanged = useEffectEvent(() => {
    if (select(clock.now()) !== value) {
      setRenderCount(count => count + 1);
    }
  });

  useEffect(() => {
    const timer = setInterval(() => renderIfChanged(), intervalMs);
    const unsubscribe = lifecycle.subscribe(() => renderIfChanged());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);

  return value;
}

/** Returns the local date, and follows it past midnight. */
export function useCurrentDate(): LocalDate {
  return useClockValue(toLocalDate, DATE_POLL_INTERVAL_MS);
}
