import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openPhotosTab, openUnlockedVault } from '../support/screens/photoActions';
import { createDeviceWithSets } from '../support/storage/photoSupport';
import { pressControl, relaunchApp } from '../support/renderApp';
import { createSyncDevice, getCloudRecords } from '../support/storage/syncDevice';

async function typeEraseConfirmation(text) {
  await pressControl('Photo settings');
  await pressControl(/^Erase all/);
  await fireEvent.changeText(await screen.findByLabelText('Type ERASE to confirm'), text);
}

/** Syncs two sets, goes offline and erases them. */
async function eraseSyncedPhotosOffline() {
  const services = await createDeviceWithSets(2);
  const device = createSyncDevice({}, services);
  await device.enablePhotoSync();
  await device.runSync();
  services.connectivity.setOnline(false);
  const app = await openUnlockedVault({ services });
  await typeEraseConfirmation('ERASE');
  await pressControl('Erase photos');
  await screen.findByText('Cloud deletion pending');
  return app;
}

function countCloudSets({ cloudStore }) {
  return Object.keys(getCloudRecords(cloudStore.cloud, 'photos')).filter(name => name !== 'vault')
    .length;
}

describe('acceptance check 7', () => {
  test('cancelling the biometric prompt keeps the grid hidden and decrypts nothing', async () => {
    const services = await createDeviceWithSets(2);
    const decrypt = jest.spyOn(services.cipher, 'decrypt');
    services.biometrics.result = 'cancelled';
    await openPhotosTab({ services });

    await pressControl('Unlock');

    expect(services.biometrics.promptCount).toBe(1);
    expect(screen.getByText('Photos are locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/photo,/, { includeHiddenElements: true })).toBeNull();
    expect(decrypt).not.toHaveBeenCalled();
  });
});

describe('acceptance check 8', () => {
  test.each(['erase', 'ERASE '])('typing "%s" leaves the button disabled', async text => {
    await openUnlockedVault({ services: await createDeviceWithSets(1) });

    await typeEraseConfirmation(text);

    expect(screen.getByRole('button', { name: 'Erase photos' })).toBeDisabled();
  });

  test('typing "ERASE" while offline removes the photos and shows the pending deletion', async () => {
    const { services } = await eraseSyncedPhotosOffline();

    expect(await screen.findByText('Cloud deletion pending')).toBeOnTheScreen();
    expect(services.photoFileStore.files.size).toBe(0);
    expect(services.secureStore.secrets.has('photoDeviceKey')).toBe(false);
    expect([...services.keyValueStore.values.values()].join()).not.toContain('wrappedKey');
  });

  test('the deletion is still pending after a restart', async () => {
    const { services } = await relaunchApp(await eraseSyncedPhotosOffline());

    await pressControl('Photos', 'tab');
    await pressControl('Unlock');

    expect(await screen.findByText('Cloud deletion pending')).toBeOnTheScreen();
    expect(countCloudSets(services)).toBe(2);
  });

  test('reconnecting deletes the iCloud copies and clears the status', async () => {
    const { services } = await eraseSyncedPhotosOffline();

    await act(() => services.connectivity.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Cloud deletion pending')).toBeNull());
    expect(countCloudSets(services)).toBe(0);
  });
});
