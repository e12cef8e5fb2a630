const BASE_DELAY_MS = 2000;

/** The time between checks for other devices' changes, and the longest backoff. */
export const POLL_INTERVAL_MS = 5 * 60_000;

export function getBackoffDelayMs(attemptCount: number): number {
  return Math.min(BASE_DELAY_MS * 2 ** attemptCount, POLL_INTERVAL_MS);
}
