import { act, fireEvent, screen } from '@testing-library/react-native';
import { openPhotosTab, openUnlockedVault } from '../support/photoActions';
import { createDeviceWithSets } from '../support/photoSupport';
import { pressControl } from '../support/renderApp';

async function typeEraseConfirmation(text) {
  await pressControl('Photo settings');
  await pressControl(/^Erase all/);
  await fireEvent.changeText(await screen.findByLabelText('Type ERASE to confirm'), text);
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

describe('acceptance check 8, on the device', () => {
  test.each(['erase', 'ERASE '])('typing "%s" leaves the button disabled', async text => {
    await openUnlockedVault({ services: await createDeviceWithSets(1) });

    await typeEraseConfirmation(text);

    expect(screen.getByRole('button', { name: 'Erase photos' })).toBeDisabled();
  });

  test('typing "ERASE" while offline removes the photos and shows the pending deletion', async () => {
    const services = await createDeviceWithSets(2, { wasSyncEnabled: true });
    await openUnlockedVault({ services });
    await act(() => services.connectivity.setOnline(false));

    await typeEraseConfirmation('ERASE');
    await pressControl('Erase photos');

    expect(await screen.findByText('Cloud deletion pending')).toBeOnTheScreen();
    expect(services.photoFileStore.files.size).toBe(0);
    expect(services.secureStore.secrets.has('photoDeviceKey')).toBe(false);
    expect([...services.keyValueStore.values.values()].join()).not.toContain('wrappedKey');
  });
});
