import { buildSession } from '../../../../test/builders/recordBuilders';
import { buildMovementLibrary } from '../../movement/movementLibrary';
import { countMuscleSets } from '../muscleSets';
import { buildSessionDigest } from '../sessionDigest';
import { countWeekStreak, listWeekTotals } from '../weeklyTotals';

const WEDNESDAY = '2027-01-13';

function buildDigests(...dates) {
  return dates.map(date => buildSessionDigest(buildSession({ date })));
}

describe('listWeekTotals', () => {
  it('compares the current week with the same weekdays of the week before', () => {
    const sessions = buildDigests('2027-01-04', '2027-01-06', '2027-01-07', '2027-01-11');
    expect(listWeekTotals(sessions, WEDNESDAY, 1)).toMatchObject([
      { workoutCount: 1, previous: { workoutCount: 2 } },
    ]);
  });

  it('ends a week on Sunday and keeps an empty week', () => {
    const weeks = listWeekTotals(
      buildDigests('2026-12-28', '2027-01-03', '2027-01-11'),
      WEDNESDAY,
      3,
    );
    expect(weeks.map(week => week.workoutCount)).toEqual([2, 0, 1]);
  });

  it('ignores a skipped session', () => {
    const skipped = buildSessionDigest(buildSession({ date: WEDNESDAY, status: 'skipped' }));
    expect(listWeekTotals([skipped], WEDNESDAY, 1)).toMatchObject([{ workoutCount: 0 }]);
  });
});

describe('countWeekStreak', () => {
  it.each([
    ['no workout', [], 0],
    ['two workouts in one week', ['2027-01-04', '2027-01-10'], 1],
    ['a current week without a workout yet', ['2026-12-28', '2027-01-10'], 2],
    ['a current week with a workout', ['2027-01-03', '2027-01-04', '2027-01-11'], 3],
    ['a gap before the current week', ['2027-01-03', '2027-01-11'], 1],
    ['a whole week without a workout', ['2027-01-03'], 0],
  ])('counts %s', (_name, dates, expected) => {
    expect(countWeekStreak(dates, WEDNESDAY)).toBe(expected);
  });
});

describe('countMuscleSets', () => {
  it('lists the most trained muscle group first', () => {
    const sessions = [
      { setCountByMovement: { 'bench-press': 3, 'back-squat': 2 } },
      { setCountByMovement: { 'back-squat': 2, unknown: 9 } },
    ];
    expect(countMuscleSets(sessions, buildMovementLibrary([])).groups.slice(0, 3)).toEqual([
      { muscleGroup: 'legs', setCount: 4 },
      { muscleGroup: 'chest', setCount: 3 },
      { muscleGroup: 'back', setCount: 0 },
    ]);
  });
});
