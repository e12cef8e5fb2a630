import { truncateSync } from 'node:fs';
import { queryLog, runCommand, TEMPORARY_DIRECTORY, writeLogFile } from '../../test/support/cli';
import { buildStrongCsv, getSamplePath } from '../../test/support/store/transfer';

const HEVY_PATH = getSamplePath('hevy-english');

it('prints the counts of a CSV as JSON', async () => {
  expect(await queryLog(HEVY_PATH, 'summary')).toMatchObject({
    workoutCount: 2,
    repSetCount: 6,
    warmupSetCount: 1,
    totalReps: 45,
    firstDate: '2026-06-03',
    lastDate: '2026-07-04',
    skippedRowCount: 0,
  });
});

it.each([
  [['summary'], /Sets with reps +6/],
  [['sessions'], /2026-07-04 +Lower +1 h 5 min +2 +3 +1,220/],
  [['exercise', 'bench'], /2026-06-03 +2 +62.5 kg × 8 +79.2 +938/],
  [['records'], /Plank +Longest time +60 s +2026-07-04/],
  [['targets', '--date', '2026-06-10'], /Wednesday +Upper +Bench Press +2 × 8 · 62.5 kg +\w+/],
  [['volume'], /2026-06-01 +1 +3 +938/],
  [['food'], /no food log/],
  [['sessions', '--from', '2027-01-01'], /No results/],
  [['exercise', 'assisted', 'pull', 'up'], /^Assisted Pull-Up/],
  [['--help'], /summary[^]*mcp/],
])('prints text for %j', async (args, pattern) => {
  expect(await runCommand('--log-file', HEVY_PATH, ...args)).toEqual({
    stdout: expect.stringMatching(pattern),
    stderr: '',
    exitCode: 0,
  });
});

it.each([
  [['--from', '2026-07-04'], 'Lower'],
  [['--to', '2026-06-03'], 'Upper'],
  [['--limit', '1'], 'Lower'],
  [['--offset', '1'], 'Upper'],
])('lists one session with %j', async (args, name) => {
  expect((await queryLog(HEVY_PATH, 'sessions', ...args)).sessions).toMatchObject([{ name }]);
});

it('reads a file without a unit in the unit given', async () => {
  const summary = await queryLog(getSamplePath('strong-ios-german'), 'summary', '--unit', 'lb');
  expect(summary).toMatchObject({ unit: 'lb', workoutCount: 2 });
});

it('prints no control character from the file', async () => {
  const path = writeLogFile('escape.csv', buildStrongCsv({ workout: 'A\u001b[2JB' }));
  expect((await runCommand('sessions', '--log-file', path)).stdout).toContain('A [2JB');
});

describe('an unknown set marker', () => {
  const path = writeLogFile('marker.csv', buildStrongCsv({ order: 'R', weight: 20 }, {}));

  it('prints the guess on stderr', async () => {
    expect(await runCommand('summary', '--log-file', path)).toEqual({
      stdout: expect.stringMatching(/Of which warm-up +1/),
      stderr: expect.stringMatching(/^warning: .*“R”: guessed 1 warm-up\. .*--set-marker/),
      exitCode: 0,
    });
  });

  it('includes the guess in the JSON', async () => {
    expect((await queryLog(path, 'records')).warnings).toEqual([
      expect.stringContaining('“R”: guessed 1 warm-up'),
    ]);
  });

  it('warns when --set-marker names another marker', async () => {
    const { stderr } = await runCommand('summary', '--log-file', path, '--set-marker', 'W=drop');
    expect(stderr).toContain('--set-marker ignored “W”');
  });

  it('takes the kind from --set-marker without a warning', async () => {
    expect(await runCommand('summary', '--log-file', path, '--set-marker', 'r=working')).toEqual({
      stdout: expect.stringMatching(/Of which warm-up +0/),
      stderr: '',
      exitCode: 0,
    });
  });
});

describe('errors', () => {
  const largePath = writeLogFile('large.csv', '');
  truncateSync(largePath, 50_000_001);
  const rowsPath = writeLogFile(
    'rows.csv',
    buildStrongCsv({ exercise: 'Viking Pull' }, { exercise: 'Viking Push' }),
  );

  it.each([
    ['--unit kg', getSamplePath('strong-ios-german'), ['summary']],
    ['--date-order', writeLogFile('dates.csv', buildStrongCsv({ date: '3/6/2026' })), ['summary']],
    ['ENOENT', `${TEMPORARY_DIRECTORY}/absent.csv`, ['summary']],
    ['regular file', TEMPORARY_DIRECTORY, ['summary']],
    ['50 MB', largePath, ['summary']],
    [
      'UTF-8',
      writeLogFile('latin1.csv', Buffer.from(buildStrongCsv({ exercise: 'Écarté' }), 'latin1')),
      ['summary'],
    ],
    ['YYYY-MM-DD', HEVY_PATH, ['sessions', '--from', '2026-02-30']],
    ['must not be after', HEVY_PATH, ['volume', '--from', '2026-07-01', '--to', '2026-06-01']],
    ['an integer of at least 1', HEVY_PATH, ['records', '--limit', 'ten']],
    ['an integer of at least 0', HEVY_PATH, ['records', '--offset', '-1']],
    ['MARKER=KIND', HEVY_PATH, ['summary', '--set-marker', 'R=heavy']],
    ['Pass --log-file', '', ['summary']],
    ['No logged exercise', HEVY_PATH, ['exercise', 'snatch']],
    ['Viking Pull; Viking Push', rowsPath, ['exercise', 'viking']],
    ['unknown command', HEVY_PATH, ['delete']],
  ])('exits with 1 and names "%s" on stderr', async (cause, path, args) => {
    expect(await runCommand(...args, '--log-file', path)).toEqual({
      stdout: '',
      stderr: expect.stringContaining(cause),
      exitCode: 1,
    });
  });
});
