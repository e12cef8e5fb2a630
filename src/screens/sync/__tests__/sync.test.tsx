import { act, screen } from '@testing-library/react-native';
import { syncWholeLog } from '../../../../dev/sync/syncWholeLog';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { resetEncryptionKeys } from '../../../../test/fakes/sync/fakeCloudStore';
import { createTestStore, stopStore } from '../../../../test/support/createTestStore';
import { acceptDefaultAnswers } from '../../../../test/support/screens/onboardingActions';
import { openUnlockedVault } from '../../../../test/support/screens/photoActions';
import { pressControl, relaunchApp, renderApp } from '../../../../test/support/renderApp';
import {
  createSyncDevice,
  getCloudRecords,
  interceptRequest,
  listCloudSetIds,
} from '../../../../test/support/storage/syncDevice';
import { CloudError } from '../../../services/sync/CloudError';
import { unsupportedSyncServices } from '../../../services/sync/SyncServices';
import { searchFoodDatabase } from '../../../store/food/searchFoodDatabase';
import { selectActiveProgram, selectPreferences } from '../../../store/log/logSelectors';

const SYNC_OFFER = /^Without iCloud sync/;

async function createNewPhone() {
  const oldPhone = await createTestStore({ scenario: 'two-workouts' });
  stopStore(oldPhone.store);
  await syncWholeLog(oldPhone.services);
  const services = createFakeServices();
  services.cloudStore.cloud = oldPhone.services.cloudStore.cloud;
  services.clock.advanceTime(60_000);
  return { services, oldState: oldPhone.store.getState() };
}

async function openSettings(services = createFakeServices()) {
  const app = await renderApp({ scenario: 'no-plan', services });
  await pressControl('Settings');
  return app;
}

async function restoreFromBanner() {
  await pressControl('Restore');
  await pressControl('Restore my log');
  await pressControl('Continue');
}

describe('restoring', () => {
  test('onboarding restores the plan and skips the questions', async () => {
    const { services, oldState } = await createNewPhone();
    const { store } = await renderApp({ services });

    await restoreFromBanner();
    await pressControl('Go to Today');

    expect(selectPreferences(store.getState())).toEqual(selectPreferences(oldState));
    expect(store.getState().log.programs).toEqual(oldState.log.programs);
    expect(store.getState().log.trainingSummary).toEqual(oldState.log.trainingSummary);
  });

  test('a result that arrives after onboarding is offered on Today and keeps the cloud setup', async () => {
    const { services, oldState } = await createNewPhone();
    let resumeCheck;
    interceptRequest(
      services,
      'beforeRequest',
      'fetchChanges',
      () => new Promise(resolve => (resumeCheck = resolve)),
    );
    const { store } = await renderApp({ services });
    await acceptDefaultAnswers();
    await pressControl('Go to Today');

    await act(async () => resumeCheck());
    await restoreFromBanner();

    expect(selectActiveProgram(store.getState())).toEqual(selectActiveProgram(oldState));
    expect(selectPreferences(store.getState())).toEqual(selectPreferences(oldState));
  });

  test('an interrupted restore shows its progress after a relaunch', async () => {
    const { services } = await createNewPhone();
    services.cloudStore.pageSize = 5;
    const app = await renderApp({ services });
    await pressControl('Restore');
    interceptRequest(services, 'afterRequest', 'fetchChanges', () =>
      interceptRequest(services, 'beforeRequest', 'fetchChanges', () =>
        services.connectivity.setOnline(false),
      ),
    );
    await pressControl('Restore my log');

    await relaunchApp(app);

    expect(await screen.findByText('5 entries so far')).toBeOnTheScreen();
  });

  test('a failed check is retried from Settings', async () => {
    const { services } = await createNewPhone();
    interceptRequest(services, 'beforeRequest', 'fetchChanges', () =>
      Promise.reject(new CloudError('unknown')),
    );
    await renderApp({ services });
    await acceptDefaultAnswers();
    await pressControl('Go to Today');
    await pressControl('Settings');

    await pressControl(/The last check failed/);

    expect(await screen.findByRole('button', { name: 'Restore my log' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each([
    ['Synced at 17:42', () => undefined],
    ['Offline · changes waiting', ({ connectivity }) => connectivity.setOnline(false)],
    ['Signed out of iCloud · changes waiting', ({ cloudStore }) => cloudStore.setAccountId(null)],
    ['iCloud is full · changes waiting', ({ cloudStore }) => (cloudStore.remainingQuota = 0)],
  ])('turning sync on shows "%s"', async (expected, prepareServices) => {
    const services = createFakeServices();
    prepareServices(services);
    await openSettings(services);

    await pressControl(/^iCloud sync/, 'switch');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a changed account receives the log after confirmation', async () => {
    const { cloudStore } = (await openSettings()).services;
    await pressControl(/^iCloud sync/, 'switch');
    await act(async () => cloudStore.setAccountId('account-2'));

    await pressControl(/^Sync with this account/);
    await pressControl('Use this account');

    expect(await screen.findByText('Synced at 17:42')).toBeOnTheScreen();
    expect(getCloudRecords(cloudStore.cloud, 'log', 'account-2')).not.toEqual({});
  });

  test('Android has no iCloud or health row', async () => {
    await openSettings({ ...createFakeServices(), ...unsupportedSyncServices });

    await pressControl(/^Privacy/);

    expect(screen.queryByText(/iCloud|Health|TV/, { includeHiddenElements: true })).toBeNull();
  });

  test('Privacy shows when the log and a food search last left', async () => {
    const { store, services } = await openSettings();
    await pressControl(/^iCloud sync/, 'switch');
    services.clock.advanceTime(60_000);
    await act(() => store.dispatch(searchFoodDatabase('oats')));

    await pressControl(/^Privacy/);

    expect(
      (await screen.findAllByText(/^(Last|Nothing) sent/)).map(({ props }) => props.children),
    ).toEqual([
      'Last sent at 17:42',
      'Nothing sent yet',
      'Nothing sent yet',
      'Last sent at 17:43',
      'Nothing sent yet',
      'Nothing sent yet',
    ]);
  });
});

describe('Today', () => {
  test('accepting the sync offer uploads the log', async () => {
    const { services } = await renderApp({ scenario: 'two-workouts' });

    await pressControl('Turn on');

    expect(getCloudRecords(services.cloudStore.cloud, 'log')).not.toEqual({});
    expect(screen.queryByText(SYNC_OFFER)).toBeNull();
  });

  test('the sync offer returns when the iCloud copy is deleted', async () => {
    const { services } = await renderApp({ scenario: 'two-workouts' });
    await pressControl('Turn on');
    await services.cloudStore.deleteZone('log');

    await act(async () => services.lifecycle.emit('active'));

    expect(await screen.findByText(SYNC_OFFER)).toBeOnTheScreen();
  });

  test('a full iCloud shows a warning', async () => {
    const { services } = await renderApp({ scenario: 'two-workouts' });
    services.cloudStore.remainingQuota = 0;

    await pressControl('Turn on');

    expect(await screen.findByText('iCloud is full')).toBeOnTheScreen();
  });
});

describe('photos after a key reset', () => {
  const WARNING = /^iCloud no longer has your photos/;

  async function renderAfterKeyReset() {
    const { store, services } = await createTestStore({ scenario: 'two-workouts' });
    stopStore(store);
    const phone = createSyncDevice({}, services);
    const set = await phone.savePhotoSet();
    await phone.enablePhotoSync();
    await phone.runSync();
    resetEncryptionKeys(phone.cloud);
    await renderApp({ services });
    return { phone, set };
  }

  test('Today shows the warning together with the log sync offer', async () => {
    await renderAfterKeyReset();

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
    expect(screen.getByText(SYNC_OFFER)).toBeOnTheScreen();
  });

  test('the warning leads to a button that uploads the photos', async () => {
    const { phone, set } = await renderAfterKeyReset();
    await pressControl('Review');
    await pressControl('Unlock');

    await pressControl('Upload photos again');

    expect(await screen.findByText('Synced at 17:42')).toBeOnTheScreen();
    expect(listCloudSetIds(phone)).toEqual([set.id]);
  });

  test('dismissing the warning hides it', async () => {
    await renderAfterKeyReset();
    await pressControl('Turn on');
    await screen.findByText(WARNING);

    await pressControl('Dismiss');

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});

describe('photo settings', () => {
  test('Show on TV is disabled without photo sync', async () => {
    await openUnlockedVault();

    await pressControl('Photo settings');

    expect(await screen.findByRole('switch', { name: /^Show on TV/ })).toBeDisabled();
  });

  test.each([
    [/^Keep the iCloud copies/, ['account-1/photos']],
    [/^Delete the iCloud copies/, []],
  ])('turning photo sync off with %s leaves the zones %j', async (choice, expected) => {
    const { services } = await openUnlockedVault();
    await pressControl('Photo settings');
    await pressControl(/^Photo sync/, 'switch');
    await screen.findByText('Synced at 17:42');

    await pressControl(/^Photo sync/, 'switch');
    await pressControl(choice);

    expect(Object.keys(services.cloudStore.cloud)).toEqual(expected);
  });
});
