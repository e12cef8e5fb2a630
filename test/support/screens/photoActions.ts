import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';

/** One second of steadiness and five of countdown. */
const SHOT_DURATION_MS = 6000;

export async function openPhotosTab(options = { scenario: 'no-plan' }) {
  const app = await renderApp(options);
  await pressControl('Photos', 'tab');
  return app;
}

export async function openUnlockedVault(options) {
  const app = await openPhotosTab(options);
  await pressControl('Unlock');
  await screen.findByRole('button', { name: 'New photos' });
  return app;
}

export async function startCapture() {
  await pressControl('New photos');
  await screen.findByLabelText(/^Camera, front pose/);
  await pressControl('Start hands-free');
}

/** Lets the armed shutter fire `shotCount` times. */
export async function waitForShots({ camera, clock }, shotCount) {
  for (let index = 0; index < shotCount; index += 1) {
    const expectedCount = camera.capturedPoses.length + 1;
    await act(() => clock.advanceTime(SHOT_DURATION_MS));
    await waitFor(() => expect(camera.capturedPoses).toHaveLength(expectedCount));
    await waitFor(() => expect(screen.queryByText('Steady')).toBeNull());
  }
}
