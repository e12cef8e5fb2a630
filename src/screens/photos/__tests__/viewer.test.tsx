import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../test/support/renderApp';
import { openUnlockedVault } from '../../../../test/support/screens/photoActions';
import { createDeviceWithSets } from '../../../../test/support/storage/photoSupport';

test.each([
  ['Zoom out', 'button'],
  ['Earlier set', 'button'],
  ['Front', 'radio'],
])('pressing %s resets the zoom', async (name, role) => {
  await openUnlockedVault({ services: await createDeviceWithSets(2) });
  await pressControl(/^Side photo, 11 Jan 2027/);
  await pressControl('Zoom in');
  await screen.findByRole('button', { name: 'Zoom out' });

  await pressControl(name, role);

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a missing photo has no zoom button', async () => {
  const services = await createDeviceWithSets(1);
  services.photoFileStore.files.clear();
  await openUnlockedVault({ services });

  await pressControl(/^Side photo/);

  await screen.findByText('This photo can’t be opened');
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});
