import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { PLAINTEXT_MARKER } from '../../../../test/fakes/photos/fakeCamera';
import {
  openUnlockedVault,
  startCapture,
  waitForShots,
} from '../../../../test/support/screens/photoActions';
import { createDeviceWithSets } from '../../../../test/support/storage/photoSupport';
import { pressControl } from '../../../../test/support/renderApp';

async function captureThreePoses() {
  const app = await openUnlockedVault();
  await startCapture();
  await waitForShots(app.services, 3);
  return app;
}

/** Lists `bytes` as raw, hex, JSON and base64 text, the last at each of its three alignments. */
function listEncodings(bytes) {
  const base64Fragments = [0, 1, 2].map(offset =>
    bytes.subarray(offset, offset + 12).toString('base64'),
  );
  return [bytes.toString('latin1'), bytes.toString('hex'), bytes.join(), ...base64Fragments];
}

test('one press takes front, side and back, with a cue after each', async () => {
  const { services } = await captureThreePoses();

  expect(services.camera.capturedPoses).toEqual(['front', 'side', 'back']);
  expect(services.sounds.playedCues).toEqual(['turn', 'turn', 'done']);
  expect(services.wakeLock.isHeld).toBe(false);
});

test('a capture puts no image data or unwrapped key in a file, the database or the store', async () => {
  const { services, store } = await openUnlockedVault();
  const writeFile = jest.spyOn(services.photoFileStore, 'writeFile');

  await startCapture();
  await waitForShots(services, 3);
  await pressControl('Save set');
  await screen.findByRole('button', { name: /^Back photo, 11 Jan 2027/ });

  const [[setId]] = writeFile.mock.calls;
  const { envelope } = await act(() =>
    store.dispatch((_dispatch, _getState, { photoVault }) => photoVault.exportSet(setId)),
  );
  const secrets = [
    Buffer.from(PLAINTEXT_MARKER),
    Buffer.from(envelope.key, 'hex'),
    Buffer.from(services.secureStore.secrets.get('photoDeviceKey'), 'hex'),
  ];
  const writtenText = [
    ...writeFile.mock.calls.flat().map(argument => Buffer.from(argument).toString('latin1')),
    ...services.keyValueStore.writes.flatMap(Object.entries).flat(),
    JSON.stringify(store.getState()),
  ]
    .join()
    // JSON writes a typed array as an object with index keys.
    .replaceAll(/"\d+":/g, '');
  expect(writeFile).toHaveBeenCalledTimes(6);
  expect(secrets.flatMap(listEncodings).filter(text => writtenText.includes(text))).toEqual([]);
});

test('movement cancels the countdown, which then restarts at 5', async () => {
  const { services } = await openUnlockedVault();
  await startCapture();
  await act(() => services.motionSensor.emit({ x: 0, y: -1, z: 0 }));
  services.clock.advanceTime(5000);
  await screen.findByText('1');

  await act(() => services.motionSensor.emit({ x: 0.3, y: -1, z: 0 }));
  services.clock.advanceTime(1000);

  expect(await screen.findByText('5')).toBeOnTheScreen();
  expect(services.sounds.playedCues).toEqual(['tick', 'cancel', 'tick']);
  expect(services.camera.capturedPoses).toEqual([]);
});

test('a retake shoots only the selected pose and returns to the review', async () => {
  const { services } = await captureThreePoses();

  await pressControl(/^New side photo/, 'radio');
  await pressControl('Retake side');
  await pressControl('Start hands-free');
  await waitForShots(services, 1);

  expect(services.camera.capturedPoses).toEqual(['front', 'side', 'back', 'side']);
  expect(screen.getByRole('button', { name: 'Save set' })).toBeOnTheScreen();
});

test('a save that failed on a full disk can be retried with the same shots', async () => {
  const { services } = await captureThreePoses();
  services.photoFileStore.remainingWriteCount = 2;
  await pressControl('Save set');
  await screen.findByText(/Check that the phone has free space/);
  services.photoFileStore.remainingWriteCount = Infinity;

  await pressControl('Save set');

  expect(await screen.findByText('Private vault · 1 set')).toBeOnTheScreen();
});

test('a set saved on the next day keeps the date of its shots', async () => {
  const { services } = await captureThreePoses();
  services.clock.advanceTime(millisecondsInDay);

  await pressControl('Save set');

  expect(await screen.findByLabelText('Back photo, 11 Jan 2027')).toBeOnTheScreen();
});

test('the background hides the unsaved shots until the next unlock', async () => {
  const { services } = await captureThreePoses();

  await act(() => services.lifecycle.emit('background'));
  await act(() => services.lifecycle.emit('active'));

  expect(screen.queryByLabelText('New side photo')).toBeNull();
  await pressControl('Unlock');
  expect(await screen.findByLabelText('New side photo')).toBeOnTheScreen();
});

test('closing the camera after a shot asks before discarding it', async () => {
  const { services } = await openUnlockedVault();
  await startCapture();
  await waitForShots(services, 1);

  await pressControl('Close camera');

  expect(await screen.findByText('Discard these photos?')).toBeOnTheScreen();
});

test('a failed shot keeps the earlier poses', async () => {
  const { services } = await openUnlockedVault();
  await startCapture();
  await waitForShots(services, 1);
  services.camera.isFailing = true;

  services.clock.advanceTime(6000);
  await pressControl('Retry');

  expect(screen.getByLabelText(/^Camera, side pose/)).toBeOnTheScreen();
});

test('denied permission disables the shutter and links to the settings', async () => {
  const { services } = await openUnlockedVault();
  services.cameraPermission.answer = 'denied';

  await pressControl('New photos');
  await pressControl('Open Settings');

  expect(screen.getByRole('button', { name: 'Start hands-free' })).toBeDisabled();
  expect(services.systemLinks.openedUrls).toEqual(['app-settings:']);
});

test('the first capture shows an outline', async () => {
  await openUnlockedVault();

  await pressControl('New photos');

  expect(await screen.findByLabelText('Body outline and floor mark')).toBeOnTheScreen();
});

describe('after a set taken with the back lens', () => {
  async function findGhostImage() {
    return waitFor(() => {
      const [image] = screen.getByLabelText('Ghost: Front photo, 11 Jan 2027').children;
      expect(image).toBeDefined();
      return image;
    });
  }

  beforeEach(async () => {
    await openUnlockedVault({ services: await createDeviceWithSets(2, { lens: 'back' }) });
    await pressControl('New photos');
  });

  test('the camera opens on that lens with the ghost at 40%', async () => {
    const ghost = await findGhostImage();

    expect(screen.getByLabelText('Camera, front pose, back lens')).toBeOnTheScreen();
    expect(ghost).toHaveStyle({ opacity: 0.4, transform: undefined });
  });

  test('switching to the front lens mirrors the ghost', async () => {
    await pressControl('Switch camera');

    expect(await findGhostImage()).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });
});
