import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only the real one makes Node change its time zone.
const environment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Changes the time zone of every `Date` until the end of the test. */
export function setTimeZone(timeZone) {
  environment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
