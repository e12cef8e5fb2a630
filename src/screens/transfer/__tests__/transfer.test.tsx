import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createTestStore } from '../../../../test/support/createTestStore';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import {
  buildStrongCsv,
  exportFile,
  importCsv,
  readSample,
} from '../../../../test/support/store/transfer';
import { readLogRecords } from '../../../storage/transfer/backupRepository';
import { selectActiveProgram } from '../../../store/log/logSelectors';

async function openImport(options = { scenario: 'no-plan' }) {
  const app = await renderApp(options);
  await pressControl('Settings');
  await pressControl(/Import or restore/);
  return app;
}

async function openImportAfter(text) {
  const app = await createTestStore({ scenario: 'no-plan' });
  await importCsv(app, text);
  return openImport({ services: app.services });
}

async function chooseFile({ services }, text, overrides) {
  services.documentPicker.selectDocument(text, overrides);
  await pressControl('Choose a file');
}

async function readSessions({ database }) {
  return (await readLogRecords(database)).sessions;
}

it('shows the source, dates, matches and skipped rows before saving', async () => {
  const app = await openImport();
  await chooseFile(
    app,
    buildStrongCsv({}, { date: '2026-07-04', exercise: 'Viking Pull' }, { reps: 0 }),
  );
  expect(await screen.findByText('From Strong')).toBeOnTheScreen();
  expect(screen.getByText('3 Jun 2026 – 4 Jul 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Imports as Bench Press/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Viking Pull.*a new exercise/ })).toBeOnTheScreen();
  await pressControl(/1 row skipped/);
  expect(await screen.findByText('No reps or time')).toBeOnTheScreen();
  expect(await readSessions(app)).toEqual([]);
});

it('saves weights in the unit that the lifter answers', async () => {
  const app = await openImport();
  await chooseFile(app, readSample('strong-ios-german'));
  await pressControl(/Pounds/, 'radio');
  await pressControl('Continue');
  await pressControl('Import 2 workouts');
  await screen.findByText('Your history is in');
  expect((await readSessions(app))[0].exercises[0].sets[0].weight).toEqual({
    value: '20',
    unit: 'lb',
  });
});

it('shows how the sets with an unknown marker were read', async () => {
  await chooseFile(await openImport(), buildStrongCsv({ order: 'É', weight: 20 }, { order: 'É' }));
  expect(
    await screen.findByRole('button', { name: /marked “É”.*1 warm-up and 1 working set/ }),
  ).toBeOnTheScreen();
});

it('saves the kind that the lifter chooses for an unknown marker', async () => {
  const app = await openImport();
  await chooseFile(app, buildStrongCsv({ order: 'R' }, {}));
  await pressControl(/marked “R”/);
  await pressControl(/^Warm-up/);
  await pressControl('Import 1 workout');
  await screen.findByText('Your history is in');
  const { sets } = (await readSessions(app))[0].exercises[0];
  expect(sets.map(set => set.kind)).toEqual(['warmup', 'working']);
});

it('keeps a corrected match through a failed save and its retry', async () => {
  const app = await openImport();
  await chooseFile(app, buildStrongCsv({ exercise: 'Heavy pull' }));
  await pressControl(/Heavy pull/);
  await app.user.paste(await screen.findByLabelText(/^Search/), 'sumo deadlift');
  await pressControl(/Sumo Deadlift/);
  app.services.keyValueStore.remainingWriteCount = 0;
  await pressControl('Import 1 workout');
  await screen.findByText(/Couldn’t save/);
  app.services.keyValueStore.remainingWriteCount = Infinity;
  await pressControl('Import 1 workout');
  await screen.findByText('Your history is in');
  expect(await readSessions(app)).toMatchObject([{ exercises: [{ movementId: 'sumo-deadlift' }] }]);
});

it('shows a failed save although the back button was pressed during it', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openImport();
  await chooseFile(app, buildStrongCsv({}));
  await screen.findByText('From Strong');
  let rejectWrite;
  jest
    .spyOn(app.services.keyValueStore, 'setMany')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectWrite = reject)));
  await pressControl('Import 1 workout');
  await waitFor(() => expect(app.services.keyValueStore.setMany).toHaveBeenCalled());
  const [, pressBack] = addEventListener.mock.calls.at(-1);
  await act(async () => pressBack());
  await act(async () => rejectWrite(new Error('ENOSPC')));
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});

it('activates the plan built from the history', async () => {
  const app = await openImport();
  await chooseFile(app, buildStrongCsv({ date: '2027-01-06 18:00:00' }));
  await pressControl('Import 1 workout');
  await screen.findByText('Starts at 60 kg × 8');
  await pressControl('Use this plan');
  await screen.findByText('“My routine” is now your plan');
  expect(selectActiveProgram(app.store.getState()).days).toMatchObject([
    { name: 'Upper', weekday: 3 },
  ]);
});

it('reports nothing new for a file that was imported before', async () => {
  await chooseFile(await openImportAfter(readSample('hevy-english')), readSample('hevy-english'));
  expect(await screen.findByText('2 workouts already in your log')).toBeOnTheScreen();
});

it('undoes an import after a relaunch', async () => {
  const app = await openImportAfter(readSample('hevy-english'));
  await pressControl('Undo import of 2 workouts from Hevy');
  await pressControl('Remove workouts');
  await screen.findByText('Import undone');
  expect(await readSessions(app)).toEqual([]);
});

it('shows the cause when a file cannot be opened', async () => {
  await chooseFile(await openImport(), '', { readText: () => Promise.reject(new Error('EIO')) });
  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('opens Today after a restore from onboarding', async () => {
  const backup = await exportFile(await createTestStore({ scenario: 'two-workouts' }));
  const app = await renderApp();
  await pressControl(/Import/);
  await chooseFile(app, backup);
  await pressControl('Restore backup');
  expect(await screen.findByRole('tab', { name: /Today/ })).toBeOnTheScreen();
});

it.each([
  [/Export a backup/, 'ironsage-backup-2027-01-11.json'],
  [/Export sets as CSV/, 'ironsage-sets-2027-01-11.csv'],
])('shares a file from the row %s', async (rowName, name) => {
  const { services } = await renderApp({ scenario: 'two-workouts' });
  await pressControl('Settings');
  await pressControl(rowName);
  expect(services.fileSharing.sharedFiles).toMatchObject([{ name }]);
});

it('copies the MCP configuration', async () => {
  const { services } = await renderApp({ scenario: 'no-plan' });
  await pressControl('Settings');
  await pressControl(/MCP and CLI/);
  await pressControl('Copy configuration');
  expect(JSON.parse(services.clipboard.copiedTexts[0]).mcpServers.ironsage.args).toContain('mcp');
});
