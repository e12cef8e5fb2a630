import { buildStrongCsv } from '../../../../test/support/store/transfer';
import { parseLogFile } from '../parseLogFile';

function parseMonthNames(names) {
  return parseLogFile(buildStrongCsv(...names.map(name => ({ date: `3 ${name} 2026 18:05` }))));
}

it.each([
  ['Croatian', ['svi', 'lip'], ['2026-05-03', '2026-06-03']],
  ['Croatian', ['lip', 'srp', 'lis'], ['2026-06-03', '2026-07-03', '2026-10-03']],
  ['Croatian', ['listopada', 'studenoga'], ['2026-10-03', '2026-11-03']],
  ['Polish', ['lip', 'sie', 'lis'], ['2026-07-03', '2026-08-03', '2026-11-03']],
  ['Czech', ['srp', 'zář', 'lis'], ['2026-08-03', '2026-09-03', '2026-11-03']],
  ['Croatian or Czech', ['pro'], ['2026-12-03']],
])('reads the %s months %j', async (_language, names, expectedDates) => {
  const { history } = await parseMonthNames(names);
  expect(history.workouts.map(({ date }) => date)).toEqual(expectedDates);
});

it.each([[['lip']], [['listopada']], [['srp', 'lis', 'pro']]])(
  'refuses a file whose only months are %j',
  async names => {
    expect((await parseMonthNames(names)).message).toContain(
      `“3 ${names[0]} 2026 18:05” is unclear: Croatian`,
    );
  },
);
