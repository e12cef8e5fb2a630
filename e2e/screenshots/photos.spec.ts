import { captureScreen } from '../support/captureScreen';
import { openPhotos, pressButton, captureThreePoses, unlockPhotos } from '../support/photos';
import { test } from '../support/test';

test('vault, viewer and settings', async ({ page, context }) => {
  await openPhotos(page, { scenario: 'trained' });
  await captureScreen(page, 'photos-locked');
  await pressButton(page, 'Unlock');
  await captureScreen(page, 'photos-grid');
  await pressButton(page, 'Side photo, 10 Jan 2027');
  await captureScreen(page, 'photos-viewer');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'photos-viewer-zoomed');
  await pressButton(page, 'Delete this set');
  await captureScreen(page, 'photos-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Photo settings');
  await captureScreen(page, 'photos-settings');
  await context.setOffline(true);
  await pressButton(page, /^Erase all/);
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await captureScreen(page, 'photos-erase');
  await pressButton(page, 'Erase photos');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'photos-erased');
});

test('compare', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'trained' });
  await pressButton(page, 'Compare');
  await captureScreen(page, 'photos-compare');
  await pressButton(page, /^After date/);
  await captureScreen(page, 'photos-compare-dates');
  await pressButton(page, /^13 Dec 2026/);
  await pressButton(page, 'Show side by side');
  await captureScreen(page, 'photos-compare-side-by-side');
  await page
    .getByText(/kg to /)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-compare-lifts');
});

test('capture with a ghost', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'trained' });
  await pressButton(page, 'New photos');
  await pressButton(page, 'Switch camera');
  await captureScreen(page, 'photos-capture-other-lens');
  await pressButton(page, 'Switch camera');
  await pressButton(page, 'Start hands-free');
  await page.getByRole('button', { name: /^4 Steady/ }).waitFor();
  await captureScreen(page, 'photos-capture');
});

test('first capture', async ({ page }) => {
  await page.clock.install();
  await unlockPhotos(page, { scenario: 'no-plan' });
  await captureScreen(page, 'photos-empty');
  await pressButton(page, 'New photos');
  await captureScreen(page, 'photos-capture-outline');
  await captureThreePoses(page);
  await page.getByRole('radio', { name: 'New side photo' }).click();
  await captureScreen(page, 'photos-review');
  await pressButton(page, 'Retake side');
  await captureScreen(page, 'photos-retake');
  await pressButton(page, 'Close camera');
  await pressButton(page, 'Back');
  await captureScreen(page, 'photos-discard');
  await pressButton(page, 'Keep them');
  await pressButton(page, 'Save set');
  await page.getByText('Kept only on this phone').waitFor();
  await captureScreen(page, 'photos-first-set');
});

test('loading', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'trained', storage: 'slow' });
  await captureScreen(page, 'photos-grid-loading');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'photos-compare-loading');
});

for (const photos of ['damaged', 'unreadable']) {
  test(`${photos} photo`, async ({ page }) => {
    await unlockPhotos(page, { scenario: 'trained', photos });
    await captureScreen(page, `photos-${photos}`);
    await pressButton(page, /^Side photo, 10 Jan 2027\./);
    await captureScreen(page, `photos-viewer-${photos}`);
  });
}

for (const biometrics of ['fail', 'no-passcode']) {
  test(`unlock with biometrics=${biometrics}`, async ({ page }) => {
    await unlockPhotos(page, { scenario: 'no-plan', biometrics });
    await captureScreen(page, `photos-unlock-${biometrics}`);
  });
}

test('camera denied', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'no-plan', camera: 'denied' });
  await pressButton(page, 'New photos');
  await captureScreen(page, 'photos-camera-denied');
});

for (const [camera, text] of [
  ['shaking', 'Settling'],
  ['error', 'The camera stopped'],
]) {
  test(`capture with camera=${camera}`, async ({ page }) => {
    await unlockPhotos(page, { scenario: 'no-plan', camera });
    await pressButton(page, 'New photos');
    await pressButton(page, 'Start hands-free');
    await page.getByText(text).waitFor({ timeout: 15_000 });
    await captureScreen(page, `photos-camera-${camera}`);
  });
}
