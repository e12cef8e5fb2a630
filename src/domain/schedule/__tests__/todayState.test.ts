import { buildProgram } from '../../../../test/builders/recordBuilders';
import {
  buildSchedule,
  FRIDAY,
  MONDAY,
  NEXT_MONDAY,
  SATURDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/builders/scheduleBuilders';
import { getScheduledFor } from '../plannedWorkouts';
import { getTodayState } from '../todayState';
import { buildWeekStrip } from '../weekStrip';

const push = { programDayId: 'push', date: MONDAY, scheduledFor: MONDAY };
const pull = { programDayId: 'pull', date: WEDNESDAY, scheduledFor: WEDNESDAY };
const skippedPull = { ...pull, status: 'skipped' };

describe('getTodayState', () => {
  it.each([
    ['due', 'on a planned date', MONDAY, [], MONDAY],
    ['done', 'after the workout', MONDAY, [push], WEDNESDAY],
    ['done', 'after another day’s workout', WEDNESDAY, [{ ...push, date: WEDNESDAY }], WEDNESDAY],
    ['rest', 'between workouts', TUESDAY, [push], WEDNESDAY],
    ['missed', 'after a pending workout', TUESDAY, [], WEDNESDAY],
    ['rest', 'after skipping today’s workout', WEDNESDAY, [push, skippedPull], FRIDAY],
    ['rest', 'after skipping the later of two missed workouts', THURSDAY, [skippedPull], FRIDAY],
    ['rest', 'when the workout was done early', WEDNESDAY, [{ ...pull, date: TUESDAY }], FRIDAY],
    ['rest', 'after an unscheduled replacement', THURSDAY, [push, { date: WEDNESDAY }], FRIDAY],
    [
      'rest',
      'after a completed day is replaced',
      THURSDAY,
      [push, { ...pull, programDayId: 'deleted' }],
      FRIDAY,
    ],
  ])('returns %s %s', (kind, _, today, sessions, nextDate) => {
    expect(getTodayState(buildSchedule({ sessions }), today)).toMatchObject({
      kind,
      nextWorkout: { date: nextDate },
    });
  });

  it('includes the missed workout when another is due', () => {
    expect(getTodayState(buildSchedule(), WEDNESDAY)).toMatchObject({
      kind: 'due',
      missedWorkout: { date: MONDAY },
    });
  });

  it('keeps yesterday’s workout due while its gym hours run past midnight', () => {
    expect(getTodayState(buildSchedule(), TUESDAY, MONDAY)).toMatchObject({
      kind: 'due',
      nextWorkout: { date: MONDAY },
    });
  });

  it('returns notStarted on a planned weekday before startsOn', () => {
    expect(getTodayState(buildSchedule({ startsOn: FRIDAY }), WEDNESDAY)).toMatchObject({
      kind: 'notStarted',
      nextWorkout: { date: FRIDAY },
    });
  });

  it.each([
    ['a program', undefined],
    ['exercises', buildProgram()],
  ])('returns noPlan without %s', (_, program) => {
    expect(getTodayState({ program, sessions: [] }, MONDAY)).toEqual({ kind: 'noPlan' });
  });
});

describe('getScheduledFor', () => {
  it.each([
    ['today for today’s day', 'push', MONDAY, {}, MONDAY],
    ['the coming date for an early start', 'pull', TUESDAY, {}, WEDNESDAY],
    [
      'the first date for a start before startsOn',
      'pull',
      MONDAY,
      { startsOn: WEDNESDAY },
      WEDNESDAY,
    ],
    ['the past date for a repeat', 'push', TUESDAY, { sessions: [push] }, MONDAY],
    ['next week’s date when it is nearer', 'push', SATURDAY, {}, NEXT_MONDAY],
    ['the missed date after five days', 'push', SATURDAY, { weekdayByDayId: { push: 1 } }, MONDAY],
    ['null when the nearest date precedes startsOn', 'push', TUESDAY, { startsOn: TUESDAY }, null],
    ['null for a day of another program', 'unknown', MONDAY, {}, null],
  ])('returns %s', (_, dayId, today, options, expected) => {
    expect(getScheduledFor(buildSchedule(options), dayId, today)).toBe(expected);
  });
});

describe('buildWeekStrip', () => {
  it.each([
    [['done', 'rest', 'missed'], [push]],
    [['missed', 'rest', 'skipped'], [skippedPull]],
    [
      ['rest', 'done', 'done'],
      [{ ...push, date: TUESDAY }, pull],
    ],
  ])('marks the past three days %j', (expectedStates, sessions) => {
    const strip = buildWeekStrip(buildSchedule({ sessions }), THURSDAY);

    expect(strip.map(day => day.state)).toEqual([
      ...expectedStates,
      'rest',
      'planned',
      'rest',
      'rest',
    ]);
  });

  it('puts today in the middle', () => {
    expect(buildWeekStrip(buildSchedule(), MONDAY)[3]).toMatchObject({
      date: MONDAY,
      isToday: true,
      state: 'planned',
    });
  });
});
