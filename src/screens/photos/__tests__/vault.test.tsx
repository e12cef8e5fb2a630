import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openPhotosTab, openUnlockedVault } from '../../../../test/support/screens/photoActions';
import { createDeviceWithSets } from '../../../../test/support/storage/photoSupport';
import { pressControl, relaunchApp } from '../../../../test/support/renderApp';
import { flushSettings } from '../../../store/persistence/storageThunks';
import { selectIsVaultUnlocked } from '../../../store/photos/vaultSlice';

function countMountedPhotos() {
  return screen.queryAllByLabelText(/photo, /, { includeHiddenElements: true }).length;
}

function expectNoOpenImages(services) {
  expect(services.decodedImages.filter(image => !image.isDisposed)).toEqual([]);
  expect(countMountedPhotos()).toBe(0);
}

async function openGridWithSets(setCount) {
  const app = await openUnlockedVault({ services: await createDeviceWithSets(setCount) });
  await screen.findByRole('button', { name: /^Front photo, 11 Jan 2027/ });
  await waitFor(() => expect(app.services.decodedImages).toHaveLength(countMountedPhotos()));
  return app;
}

test('a phone without a passcode is told to set one', async () => {
  const { services } = await openPhotosTab();
  services.biometrics.result = 'unavailable';

  await pressControl('Unlock');

  expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
});

test('a grid of 500 sets decrypts only the thumbnails that it renders', async () => {
  const { services } = await openGridWithSets(500);

  const { readPaths } = services.photoFileStore;
  expect(readPaths).toHaveLength(countMountedPhotos());
  expect(readPaths.length).toBeLessThan(60);
  expect(readPaths.filter(path => !path.endsWith('thumbnail.bin'))).toEqual([]);
});

test('locking disposes every image of the grid and the viewer', async () => {
  const { services } = await openGridWithSets(3);
  await pressControl(/^Side photo, 10 Jan 2027/);
  await waitFor(() => expect(services.decodedImages).toHaveLength(12));

  await act(() => services.lifecycle.emit('background'));

  expectNoOpenImages(services);
});

test('locking disposes every image of an open sheet', async () => {
  const { services } = await openGridWithSets(2);
  await pressControl('Compare');
  await pressControl(/^After date/);
  await screen.findByText('Sunday');

  await act(() => services.lifecycle.emit('background'));

  expectNoOpenImages(services);
});

test('switching tabs locks the vault', async () => {
  const { services } = await openGridWithSets(2);

  await pressControl('Today', 'tab');
  await pressControl('Photos', 'tab');

  expect(screen.getByText('Photos are locked')).toBeOnTheScreen();
  expectNoOpenImages(services);
});

test('unmounting the navigator, as the error boundary does, locks the vault', async () => {
  const { store } = await openGridWithSets(2);
  await pressControl('Compare');

  await screen.unmount();

  expect(selectIsVaultUnlocked(store.getState())).toBe(false);
});

test('the viewer closes and disposes its image when sync deletes the set', async () => {
  const { services, store } = await openGridWithSets(1);
  await pressControl(/^Side photo/);
  await waitFor(() => expect(services.decodedImages).toHaveLength(4));
  const [setId] = services.photoFileStore.readPaths[0].split('/');

  await act(() =>
    store.dispatch((_dispatch, _getState, { photoVault }) => photoVault.deleteSet(setId, 'cloud')),
  );

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete this set')).toBeNull();
  expectNoOpenImages(services);
});

test('a retry in the viewer opens a photo after a failed read', async () => {
  const { services } = await openGridWithSets(1);
  jest.spyOn(services.photoFileStore, 'readFile').mockRejectedValueOnce(new Error('EIO'));
  await pressControl(/^Side photo/);

  await pressControl('Retry');

  await waitFor(() => expect(screen.queryByText('Couldn’t open this photo')).toBeNull());
  expect(services.decodedImages).toHaveLength(4);
});

test.each([
  ['a changed byte', file => file.with(20, file[20] + 1)],
  ['a swapped file', (_file, otherFile) => otherFile],
])('%s shows one damaged tile', async (_name, getReplacement) => {
  const services = await createDeviceWithSets(2);
  const { files } = services.photoFileStore;
  const [path, otherPath] = [...files.keys()].filter(key => key.endsWith('side-thumbnail.bin'));
  files.set(path, getReplacement(files.get(path), files.get(otherPath)));

  await openUnlockedVault({ services });

  await waitFor(() => expect(services.decodedImages).toHaveLength(7));
  expect(await screen.findByLabelText(/Damaged photo/)).toHaveAccessibleName(
    'Side photo, 11 Jan 2027. Damaged photo',
  );
});

test('deleting the set shown in the viewer keeps the other set', async () => {
  const { services } = await openGridWithSets(2);
  await pressControl(/^Front photo, 11 Jan 2027/);
  await pressControl('Earlier set');

  await pressControl('Delete this set');
  await pressControl('Delete set');

  expect(await screen.findByText('Private vault · 1 set')).toBeOnTheScreen();
  expect(screen.getByText('Monday 11 January')).toBeOnTheScreen();
  expect(services.photoFileStore.files.size).toBe(6);
});

test('an unreadable index shows an error that a retry clears', async () => {
  const { services } = await openPhotosTab({ services: await createDeviceWithSets(1) });
  services.keyValueStore.unreadableKeys.add('photoIndex');
  await pressControl('Unlock');
  await screen.findByText('Couldn’t list your photos');
  services.keyValueStore.unreadableKeys.clear();

  await pressControl('Retry');

  expect(await screen.findByText('Private vault · 1 set')).toBeOnTheScreen();
});

test('the dismissed local-only notice does not return after a relaunch', async () => {
  const app = await openGridWithSets(1);
  await pressControl('Got it');
  await act(() => app.store.dispatch(flushSettings()));

  await relaunchApp(app);
  await pressControl('Photos', 'tab');
  await pressControl('Unlock');

  await screen.findByText('Private vault · 1 set');
  expect(screen.queryByText('Kept only on this phone')).toBeNull();
});

describe('Compare', () => {
  test('opens on the first and latest sets with body weight and main lifts', async () => {
    await openUnlockedVault({ scenario: 'trained' });

    await pressControl('Compare');

    expect(await screen.findByLabelText(/^Before date, 11 Oct 2026, [\d.]+ kg$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^After date, 10 Jan 2027, [\d.]+ kg$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Down [\d.]+ kg body weight$/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getAllByText(/^[\d.]+ kg to [\d.]+ kg$/)).toHaveLength(4));
  });

  test('shows the chosen pose on two chosen dates side by side', async () => {
    await openGridWithSets(4);
    await pressControl('Compare');

    await pressControl('Compare 9 Jan 2027');
    await pressControl(/^After date/);
    await pressControl(/10 Jan 2027 ?Sunday/);
    await pressControl('Side', 'radio');
    await pressControl('Show side by side');

    expect(screen.getByText('1 day apart')).toBeOnTheScreen();
    // Each compared photo also has a tile in the filmstrip.
    expect(screen.getAllByLabelText(/^Side photo, (9|10) Jan/)).toHaveLength(4);
    expect(screen.queryByRole('slider')).toBeNull();
  });

  test('moves the divider on a screen reader action', async () => {
    await openGridWithSets(2);
    await pressControl('Compare');

    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 60 });
  });
});
