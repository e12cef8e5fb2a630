import { utimesSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StdioClientTransport } from '@modelcontextprotocol/sdk/client/stdio.js';
import { listDates } from '../../src/domain/calendar/localDate';
import { MCP_CONFIGURATION } from '../../src/screens/transfer/cliSetup';
import { queryLog, TEMPORARY_DIRECTORY, writeLogFile } from '../../test/support/cli';
import { buildStrongCsv, readSample } from '../../test/support/store/transfer';

// The server is a child process, which reads the system clock.
jest.useRealTimers();

const LOG_NAME = 'log.csv';
const client = new Client({ name: 'test', version: '1.0.0' });
let logPath;

function callTool(name, input = {}) {
  return client.callTool({ name, arguments: input });
}

// Starts the configuration that Settings shows, from another directory and with a relative path.
beforeAll(async () => {
  const { command, args } = JSON.parse(MCP_CONFIGURATION).mcpServers.ironsage;
  const paths = { '/path/to/ironsage': join(__dirname, '../..'), '/path/to/backup.json': LOG_NAME };
  writeLogFile(LOG_NAME, readSample('hevy-english'));
  await client.connect(
    new StdioClientTransport({
      command,
      args: args.map(argument => paths[argument] ?? argument),
      cwd: TEMPORARY_DIRECTORY,
    }),
  );
});

beforeEach(() => {
  logPath = writeLogFile(LOG_NAME, readSample('hevy-english'));
});

afterAll(() => client.close());

it('lists read-only tools whose parameters are described', async () => {
  const { tools } = await client.listTools();
  const parameters = tools.flatMap(tool => Object.values(tool.inputSchema.properties));
  expect(tools.map(tool => tool.annotations.readOnlyHint)).toEqual(Array(7).fill(true));
  expect([...tools, ...parameters].filter(item => !item.description)).toEqual([]);
});

it.each([
  ['get_summary', {}, ['summary']],
  ['list_sessions', { to: '2026-06-30' }, ['sessions', '--to', '2026-06-30']],
  ['get_exercise_history', { name: 'squat' }, ['exercise', 'squat']],
  ['list_records', {}, ['records']],
  ['list_targets', { date: '2026-07-05' }, ['targets', '--date', '2026-07-05']],
  ['list_weekly_volume', {}, ['volume']],
  ['list_food_days', {}, ['food']],
])('returns the command’s JSON from %s', async (name, input, args) => {
  expect((await callTool(name, input)).structuredContent).toMatchObject(
    await queryLog(logPath, ...args),
  );
});

it('reports the age of the export to a call without arguments', async () => {
  const modifiedAt = new Date();
  modifiedAt.setDate(modifiedAt.getDate() - 3);
  utimesSync(logPath, modifiedAt, modifiedAt);
  expect(await client.callTool({ name: 'get_summary' })).toMatchObject({
    structuredContent: { exportAgeDays: 3 },
  });
});

it('includes a guessed set marker in the result', async () => {
  writeLogFile(LOG_NAME, buildStrongCsv({ order: 'R', weight: 20 }, {}));
  expect((await callTool('list_weekly_volume')).structuredContent.warnings).toEqual([
    expect.stringContaining('“R”: guessed 1 warm-up'),
  ]);
});

it('returns 20 results by default from a replaced file', async () => {
  writeLogFile(LOG_NAME, buildStrongCsv(...listDates('2026-01-01', 30).map(date => ({ date }))));
  const { totalCount, sessions } = (await callTool('list_sessions')).structuredContent;
  expect([totalCount, sessions.length]).toEqual([30, 20]);
});

it('returns an error in place of an oversized result', async () => {
  writeLogFile(LOG_NAME, buildStrongCsv({ note: 'x'.repeat(100_000) }));
  expect(await callTool('list_sessions')).toMatchObject({
    isError: true,
    content: [{ text: expect.stringContaining('lower limit') }],
  });
});

it.each([
  ['list_sessions', { limit: 101 }, 'limit'],
  ['get_summary', { from: 'June' }, 'YYYY-MM-DD'],
  ['get_exercise_history', { name: 'snatch' }, 'snatch'],
])('returns an error from %s for %j', async (name, input, cause) => {
  expect(await callTool(name, input)).toMatchObject({
    isError: true,
    content: [{ text: expect.stringContaining(cause) }],
  });
});
