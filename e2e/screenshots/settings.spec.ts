import { captureScreen } from '../support/captureScreen';
import { openApp, test } from '../support/test';

async function openSettings(page, parameters = {}) {
  await openApp(page, { scenario: 'two-workouts', ...parameters });
  await page.getByRole('button', { name: 'Settings' }).click();
}

test('Settings', async ({ page }) => {
  await openSettings(page, { scenario: 'trained' });
  await captureScreen(page, 'settings');
  await page.getByText(/^Ironsage \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');
});

test('Settings with notifications denied', async ({ page }) => {
  await openSettings(page, { notifications: 'denied' });
  await page.getByRole('switch', { name: 'Morning brief' }).click();
  await captureScreen(page, 'settings-denied');
});

test('Settings without exact alarms', async ({ page }) => {
  await openSettings(page, { notifications: 'inexact' });
  await page.getByText('During a workout').evaluate(title => title.scrollIntoView());
  await captureScreen(page, 'settings-inexact-alarms');
});

test('gym days sheet', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Gym days and hours' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await captureScreen(page, 'settings-gym-days');
});

for (const label of ['Training goal', 'Equipment', 'Nutrition goals']) {
  test(`${label} sheet`, async ({ page }) => {
    await openSettings(page);
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
    await captureScreen(page, `settings-${label.toLowerCase().replace(' ', '-')}`);
  });
}
