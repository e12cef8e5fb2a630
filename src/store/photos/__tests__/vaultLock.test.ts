import { createTestStore } from '../../../../test/support/createTestStore';
import { flushSettings } from '../../persistence/storageThunks';
import { selectIsVaultUnlocked } from '../vaultSlice';
import { lockVault, requestCameraPermission, unlockVault } from '../vaultThunks';

async function createVaultStore(options) {
  const { store, services } = await createTestStore(options);
  return { store, services, isUnlocked: () => selectIsVaultUnlocked(store.getState()) };
}

/** Makes the system prompt `method` enter `state`, and return to the app after `durationMs`. */
function simulatePrompt(services, [service, method], state, durationMs) {
  const showPrompt = services[service][method];
  services[service][method] = () => {
    services.lifecycle.emit(state);
    setImmediate(() => {
      services.clock.advanceTime(durationMs);
      services.lifecycle.emit('active');
    });
    return showPrompt();
  };
}

test.each(['cancelled', 'failed', 'unavailable'])(
  'stays locked when authentication is %s',
  async result => {
    const { store, services, isUnlocked } = await createVaultStore();
    services.biometrics.result = result;

    await store.dispatch(unlockVault());

    expect(isUnlocked()).toBe(false);
  },
);

test('stays locked when the privacy cover cannot be enabled', async () => {
  const { store, services, isUnlocked } = await createVaultStore();
  jest.spyOn(services.privacyCover, 'setEnabled').mockRejectedValueOnce(new Error('no window'));

  await store.dispatch(unlockVault());

  expect(isUnlocked()).toBe(false);
});

test('a lock during a successful prompt leaves the vault locked and uncovered', async () => {
  const { store, services, isUnlocked } = await createVaultStore();
  const unlockRequest = store.dispatch(unlockVault());

  store.dispatch(lockVault());
  await unlockRequest;

  expect(isUnlocked()).toBe(false);
  expect(services.privacyCover.isEnabled).toBe(false);
});

test('an unanswered permission request does not suspend locking after the next unlock', async () => {
  const { store, services, isUnlocked } = await createVaultStore();
  services.cameraPermission.request = () => new Promise(() => {});
  void store.dispatch(requestCameraPermission());
  store.dispatch(lockVault());
  await store.dispatch(unlockVault());

  services.lifecycle.emit('background');

  expect(isUnlocked()).toBe(false);
});

test('prompts once for a double tap', async () => {
  const { store, services } = await createVaultStore();

  await Promise.all([store.dispatch(unlockVault()), store.dispatch(unlockVault())]);

  expect(services.biometrics.promptCount).toBe(1);
});

test.each([
  ['inactive', 1000, true],
  ['background', 1000, true],
  ['background', 60_000, false],
])(
  'a prompt that leaves the app %s for %i ms gives unlocked = %s',
  async (state, durationMs, expected) => {
    const { store, services, isUnlocked } = await createVaultStore();
    simulatePrompt(services, ['biometrics', 'authenticate'], state, durationMs);

    await store.dispatch(unlockVault());

    expect(isUnlocked()).toBe(expected);
  },
);

test.each([
  [5000, true],
  [60_000, false],
])(
  'a camera permission dialog open for %i ms gives unlocked = %s',
  async (durationMs, expected) => {
    const { store, services, isUnlocked } = await createVaultStore();
    await store.dispatch(unlockVault());
    simulatePrompt(services, ['cameraPermission', 'request'], 'background', durationMs);

    await store.dispatch(requestCameraPermission());

    expect(isUnlocked()).toBe(expected);
  },
);

test.each([
  [['inactive'], { isUnlocked: true, isCovered: true }],
  [['inactive', 'background'], { isUnlocked: false, isCovered: true }],
  [['background', 'active'], { isUnlocked: false, isCovered: false }],
])('the lifecycle states %j give %j without another prompt', async (states, expected) => {
  const { store, services, isUnlocked } = await createVaultStore();
  await store.dispatch(unlockVault());

  states.forEach(state => services.lifecycle.emit(state));

  expect({ isUnlocked: isUnlocked(), isCovered: services.privacyCover.isEnabled }).toEqual(
    expected,
  );
  expect(services.biometrics.promptCount).toBe(1);
});

test('is locked after a relaunch', async () => {
  const { store, services } = await createVaultStore();
  await store.dispatch(unlockVault());
  await store.dispatch(flushSettings());

  const { isUnlocked } = await createVaultStore({ services });

  expect(isUnlocked()).toBe(false);
});
