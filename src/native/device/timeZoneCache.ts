import { millisecondsInDay } from 'date-fns/constants';

/** Twice the 32 entries of Hermes's `LocalTimeOffsetCache`. */
const LOOKUP_COUNT = 64;
/** Hermes merges timestamps within 19 days of each other into one entry. */
const LOOKUP_INTERVAL_MS = 60 * millisecondsInDay;

/**
 * Makes `Date` use the device's current time zone. Hermes caches UTC offsets and reads the zone
 * again only on a cache miss, and React Native does not call its native `resetTimezoneCache`.
 * See https://github.com/facebook/hermes/issues/1751.
 */
export function evictTimeZoneCache(): void {
  for (let index = 1; index <= LOOKUP_COUNT; index += 1) {
    new Date(index * LOOKUP_INTERVAL_MS).getTimezoneOffset();
  }
}
