import { captureScreen } from '../support/captureScreen';
import { pressButton, unlockPhotos } from '../support/photos';
import { ProgressPage } from '../support/ProgressPage';
import { openApp, test } from '../support/test';

async function openSettings(page, parameters = {}) {
  await openApp(page, { scenario: 'two-workouts', ...parameters });
  await pressButton(page, 'Settings');
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

test('restore during onboarding', async ({ page }) => {
  test.slow();
  await openApp(page, { cloud: 'slow' });
  await page.getByText('Your log is in iCloud').waitFor();
  await captureScreen(page, 'restore-banner');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'restore-offer');
  await pressButton(page, 'Restore my log');
  await page.getByText('200', { exact: true }).waitFor();
  await captureScreen(page, 'restore-progress');
  await page.context().setOffline(true);
  await page.getByText('Offline', { exact: true }).waitFor();
  await captureScreen(page, 'restore-paused');
  await page.context().setOffline(false);
  await openApp(page);
  await page.getByText(/^Your plan is here/).waitFor();
});

test('failed cloud check', async ({ page }) => {
  await openSettings(page, { cloud: 'error' });
  await page.getByRole('button', { name: 'Restore from iCloud' }).click();
  await page.getByRole('button', { name: 'Retry', exact: true }).waitFor();
  await captureScreen(page, 'restore-failed');
});

test('sync status and privacy', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'iCloud sync' }).click();
  await scrollToText(page, /^Synced at/);
  await captureScreen(page, 'sync-settings');
  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScreen(page, 'privacy');
  await scrollToText(page, 'Apple Watch');
  await captureScreen(page, 'privacy-scrolled');
  await openSettings(page, { cloud: 'other-account' });
  await scrollToText(page, 'iCloud account changed');
  await captureScreen(page, 'sync-account-changed');
  await page.getByRole('button', { name: 'Sync with this account' }).click();
  await captureScreen(page, 'sync-switch-account');
});

test('unsynced log', async ({ page }) => {
  await openApp(page, { scenario: 'two-workouts', cloud: 'full' });
  await scrollToText(page, /^Without iCloud sync/);
  await captureScreen(page, 'sync-offer');
  await pressButton(page, 'Turn on');
  await scrollToText(page, 'iCloud is full');
  await captureScreen(page, 'sync-blocked');
  await pressButton(page, 'Fix');
  await scrollToText(page, 'Free up iCloud storage');
  await captureScreen(page, 'sync-settings-full');
});

test('photo sync', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'no-plan', cloud: 'full' });
  await pressButton(page, 'Photo settings');
  await page.getByRole('switch', { name: /^Photo sync/ }).click();
  await page.getByText('iCloud is full').waitFor();
  await captureScreen(page, 'sync-photos-full');
  await page.getByRole('switch', { name: /^Photo sync/ }).click();
  await captureScreen(page, 'sync-photos-turn-off');
});

test('photo sync after a key reset', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'no-plan' });
  await pressButton(page, 'Photo settings');
  await page.getByRole('switch', { name: /^Photo sync/ }).click();
  await page.getByText(/^Synced at/).waitFor();
  await openApp(page, { scenario: 'no-plan', cloud: 'key-reset' });
  await scrollToText(page, /^iCloud no longer has/);
  await captureScreen(page, 'sync-photos-key-reset-today');
  await pressButton(page, 'Review');
  await pressButton(page, 'Unlock');
  await page.getByRole('button', { name: 'Upload photos again' }).waitFor();
  await captureScreen(page, 'sync-photos-key-reset');
});

test('health context', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Health sync' }).click();
  await pressButton(page, 'Back');
  await scrollToText(page, 'Resting HR');
  await captureScreen(page, 'health-today');
  await page
    .getByRole('button', { name: /^Start/ })
    .first()
    .click();
  await page.getByRole('img', { name: /^Heart rate/ }).waitFor();
  await captureScreen(page, 'health-workout');
});

test('health context of a session', async ({ page }) => {
  await ProgressPage.open(page, 'History');
  await page.getByRole('button', { name: /sets/ }).first().click();
  await scrollToText(page, 'Peak HR');
  await captureScreen(page, 'health-session');
});
