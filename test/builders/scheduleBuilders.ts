import { buildSessionDigest } from '../../src/domain/statistics/sessionDigest';
import { buildProgram, buildProgramDay, buildSession } from './recordBuilders';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const NEXT_MONDAY = '2027-01-18';

/** Builds a schedule from `weekdayByDayId` and from `sessions`, which are session overrides. */
export function buildSchedule({
  weekdayByDayId = { push: 1, pull: 3, legs: 5 },
  startsOn = MONDAY,
  sessions = [],
} = {}) {
  const days = Object.entries(weekdayByDayId).map(([id, weekday]) =>
    buildProgramDay({ id, weekday, exerciseIds: ['exercise'] }),
  );
  return {
    program: buildProgram({ days, startsOn }),
    sessions: sessions.map(session => buildSessionDigest(buildSession(session))),
  };
}
