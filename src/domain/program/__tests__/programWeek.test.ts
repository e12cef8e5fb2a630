import {
  buildProgram,
  buildProgramDay,
  buildSession,
} from '../../../../test/builders/recordBuilders';
import { getProgramWeek } from '../programWeek';

const program = buildProgram({
  startsOn: '2027-01-07',
  days: [1, 4].map(weekday => buildProgramDay({ weekday, exerciseIds: ['bench'] })),
});
const mondaySession = buildSession({ date: '2027-01-11', scheduledFor: '2027-01-11' });

test.each([
  ['2027-01-01', [], { weekNumber: 1, completions: [], todayIndex: -1 }],
  ['2027-01-07', [], { weekNumber: 1, completions: [false], todayIndex: 0 }],
  ['2027-01-11', [mondaySession], { weekNumber: 2, completions: [true, false], todayIndex: -1 }],
  ['2027-01-14', [mondaySession], { weekNumber: 2, completions: [true, false], todayIndex: 1 }],
])('counts the week and its workouts on %s', (today, sessions, expected) => {
  expect(getProgramWeek(program, sessions, today)).toEqual(expected);
});
