import * as fc from 'fast-check';
import { buildProgramDay } from '../../../../test/builders/recordBuilders';
import {
  buildSchedule,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/builders/scheduleBuilders';
import { toTimestamp, WEEKDAYS } from '../../calendar/localDate';
import { describeReschedule } from '../formatSchedule';
import { assignWeekdays, rescheduleProgram } from '../rescheduleProgram';
import { getTodayState } from '../todayState';

function buildDays(weekdays) {
  return weekdays.map((weekday, index) => buildProgramDay({ name: 'ABCDEFG'[index], weekday }));
}

function getRescheduledState({ program, sessions }, gymDays, today) {
  const gymHours = { gymDays, gymStart: '17:00', gymEnd: '20:00' };
  const movedProgram = rescheduleProgram(program, sessions, gymHours, toTimestamp(today, '21:00'));
  return getTodayState({ program: movedProgram, sessions }, today);
}

describe('assignWeekdays', () => {
  it.each([
    { gymDays: [2, 4, 6], expected: 'A2 B4 C6' },
    { gymDays: [1, 3, 6], expected: 'A1 B3 C6' },
    { gymDays: [3, 5, 0], expected: 'B3 C5 A0' },
    { gymDays: [1, 2, 3, 5], expected: 'A1 B3 C5' },
    { gymDays: [2, 4], expected: 'A2 B4 C5' },
  ])('assigns $expected to Mon, Wed and Fri for gymDays $gymDays', ({ gymDays, expected }) => {
    const days = assignWeekdays(buildDays([1, 3, 5]), gymDays);

    expect(days.map(day => day.name + day.weekday).join(' ')).toBe(expected);
  });

  it('keeps every day, in cyclic order, on as many distinct gym days as possible', () => {
    const weekdaySets = fc.subarray([...WEEKDAYS], { minLength: 1 });
    fc.assert(
      fc.property(weekdaySets, weekdaySets, (weekdays, gymDays) => {
        const days = assignWeekdays(buildDays(weekdays), gymDays);

        const names = days.map(day => day.name).join('');
        expect(names + names).toContain('ABCDEFG'.slice(0, weekdays.length));
        expect(new Set(days.map(day => day.weekday)).size).toBe(weekdays.length);
        expect(days.filter(day => gymDays.includes(day.weekday))).toHaveLength(
          Math.min(weekdays.length, gymDays.length),
        );
      }),
      { seed: 20270111 },
    );
  });
});

describe('rescheduleProgram', () => {
  it('reports no missed workout for a day that moves to yesterday', () => {
    const state = getRescheduledState(buildSchedule(), [1, 2, 5], WEDNESDAY);

    expect(state.missedWorkout).toBeUndefined();
  });

  it('does not repeat today’s workout when its day moves to tomorrow', () => {
    const sessions = [{ date: MONDAY, scheduledFor: MONDAY, programDayId: 'push' }];

    const state = getRescheduledState(buildSchedule({ sessions }), [2, 4, 6], MONDAY);

    expect(state.nextWorkout).toMatchObject({ date: THURSDAY, day: { id: 'pull' } });
  });

  it('advances workout one to an earlier new gym day', () => {
    const state = getRescheduledState(buildSchedule({ startsOn: WEDNESDAY }), [2, 4, 6], MONDAY);

    expect(state.nextWorkout.date).toBe(TUESDAY);
  });
});

describe('describeReschedule', () => {
  it.each([
    [[1, 3], 'Your workouts are already on these days.'],
    [[1, 4], 'B moves to Thursday.'],
    [[1, 3, 6], 'Saturday has no workout until you add one in Plan.'],
    [[1], 'B has no gym day. It is on Wednesday until you remove it in Plan.'],
  ])('describes gymDays %j as "%s"', (gymDays, expected) => {
    expect(describeReschedule(buildDays([1, 3]), gymDays)).toBe(expected);
  });
});
