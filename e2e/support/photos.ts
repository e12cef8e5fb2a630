import { openApp } from './test';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openPhotos(page, parameters) {
  await openApp(page, parameters);
  await page.getByRole('tab', { name: 'Photos' }).click();
}

export async function unlockPhotos(page, parameters) {
  await openPhotos(page, parameters);
  await pressButton(page, 'Unlock');
}

/** Arms the shutter and skips its countdowns. The test installs `page.clock` first. */
export async function captureThreePoses(page) {
  await pressButton(page, 'Start hands-free');
  for (const poseLabel of ['Front', 'Side', 'Back']) {
    await page.getByRole('img', { name: `${poseLabel}, pose` }).waitFor();
    await page.getByText('Steady', { exact: true }).waitFor();
    await page.clock.fastForward(5000);
  }
}
