import { act, screen } from '@testing-library/react-native';
import { buildSession, buildSessionExercise } from '../../../../test/builders/recordBuilders';
import {
  createMovement,
  fillField,
  matchThumbnailRow,
  pressButtons,
  renderPlanTab,
} from '../../../../test/support/screens/planControls';
import { pressControl } from '../../../../test/support/renderApp';
import { collections } from '../../../storage/records/collections';
import { readRecords } from '../../../storage/records/readRecords';
import { saveRecords } from '../../../storage/records/writeRecords';

let app;

beforeEach(async () => {
  app = await renderPlanTab();
  await pressButtons(/^Exercise library/);
});

test('filtering by equipment omits other equipment', async () => {
  await fillField('Search exercises', 'ohp');
  await screen.findByRole('button', { name: matchThumbnailRow('Overhead Press') });
  await pressButtons('Filter by equipment');
  await pressControl('Dumbbells', 'radio');
  expect(screen.queryByRole('button', { name: matchThumbnailRow('Overhead Press') })).toBeNull();
});

test('pinning a note shows it on the movement page', async () => {
  await fillField('Search exercises', 'ohp');
  await pressButtons(matchThumbnailRow('Overhead Press'), /^Pin a note/);
  await fillField('Note', 'Pins at 11');
  await pressButtons('Save note');
  expect(await screen.findByRole('button', { name: /^Pins at 11/ })).toBeOnTheScreen();
});

test('creating a movement opens its page', async () => {
  await createMovement('Kelso Shrug');
  expect(await screen.findByText('Back · Bands · Custom')).toBeOnTheScreen();
});

test('creating a movement with an existing name shows an error', async () => {
  await createMovement('bench press');
  expect(await screen.findByRole('alert')).toHaveTextContent(/already has an exercise/);
});

test('deleting a movement without history removes its record', async () => {
  await createMovement('Kelso Shrug');
  await pressButtons('Exercise options', 'Delete exercise', 'Delete');
  await screen.findByRole('heading', { name: 'Exercise library' });
  expect(await readRecords(app.database, collections.movements)).toEqual([]);
});

test('archiving a movement with history marks it archived', async () => {
  await createMovement('Kelso Shrug');
  await screen.findByRole('button', { name: 'Exercise options' });
  const [{ id }] = await readRecords(app.database, collections.movements);
  const session = buildSession({ exercises: [buildSessionExercise({ movementId: id })] });
  await act(() =>
    app.database.transact(transaction => saveRecords(transaction, collections.sessions, [session])),
  );
  await pressButtons('Exercise options', /^Archive/);
  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});
