import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import type { HealthSource } from '../../services/health/HealthSource';
import { selectDeviceSettings } from '../../store/device/deviceSettingsSlice';
import { selectLifecycle } from '../../store/device/deviceStatusSlice';

export type HealthQuery<T> = (source: HealthSource, now: number) => Promise<T>;

/**
 * Runs `query`, which must be stable, every `intervalMs` in the foreground. The result stays in
 * component state, never in the store. It is null while health sync is off and after a failed read.
 */
export function useHealthQuery<T>(query: HealthQuery<T>, intervalMs: number): T | null {
  const { healthSource, clock } = useServices();
  const isEnabled = useAppSelector(state => selectDeviceSettings(state).healthSync);
  const isPolling = useAppSelector(state => isEnabled && selectLifecycle(state) === 'active');
  const [result, setResult] = useState<{ query: HealthQuery<T>; value: T | null }>();

  useEffect(() => {
    if (!isPolling) {
      return undefined;
    }
    let isCurrent = true;
    async function runQuery(): Promise<void> {
      const value = await query(healthSource, clock.now()).catch(() => null);
      if (isCurrent) {
        setResult({ query, value });
      }
    }
    void runQuery();
    const timer = setInterval(runQuery, intervalMs);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [clock, healthSource, intervalMs, isPolling, query]);

  return isEnabled && result?.query === query ? result.value : null;
}
