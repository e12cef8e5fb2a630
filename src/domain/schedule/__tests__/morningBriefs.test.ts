import {
  buildSchedule,
  FRIDAY,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/builders/scheduleBuilders';
import { toTimestamp } from '../../calendar/localDate';
import { listMorningBriefs } from '../morningBriefs';

function listMondayBriefs(schedule, time = '06:00') {
  return listMorningBriefs(schedule, {
    gymDays: [2],
    morningTime: '07:30',
    now: toTimestamp(MONDAY, time),
  });
}

describe('listMorningBriefs', () => {
  it('lists the workouts of two weeks', () => {
    expect(listMondayBriefs(buildSchedule()).map(brief => brief.day.id)).toEqual([
      'push',
      'pull',
      'legs',
      'push',
      'pull',
      'legs',
    ]);
  });

  it.each([
    ['07:29', MONDAY],
    ['07:30', WEDNESDAY],
  ])('at %s starts on %s at morningTime', (time, expectedDate) => {
    expect(listMondayBriefs(buildSchedule(), time)[0].timestamp).toBe(
      toTimestamp(expectedDate, '07:30'),
    );
  });

  it('omits dates before startsOn', () => {
    expect(listMondayBriefs(buildSchedule({ startsOn: FRIDAY }))[0].date).toBe(FRIDAY);
  });

  it('omits a workout that was done early', () => {
    const sessions = [{ programDayId: 'pull', date: MONDAY, scheduledFor: WEDNESDAY }];

    expect(listMondayBriefs(buildSchedule({ sessions }), '20:00')[0].date).toBe(FRIDAY);
  });

  it('uses gymDays without a program', () => {
    expect(listMondayBriefs({ program: undefined, sessions: [] })[0]).toMatchObject({
      date: TUESDAY,
      day: undefined,
    });
  });
});
