import { captureScreen } from '../support/captureScreen';
import { getButton, openProPage } from '../support/plannerPages';
import { openApp, test } from '../support/test';

const FREE_LIFTER = { scenario: 'two-workouts', planner: 'draft' };

test('before the first workout', async ({ page }) => {
  await openProPage(page, { ...FREE_LIFTER, scenario: 'first-workout' });
  await captureScreen(page, 'pro-no-workout');
  await getButton(page, 'Restore purchases').click();
  await captureScreen(page, 'pro-nothing-to-restore');
});

test('after the third workout', async ({ page }) => {
  await openApp(page, FREE_LIFTER);
  await getButton(page, 'Start').click();
  await getButton(page, /^Set 1,/).click();
  for (const name of ['Done', 'Finish', 'Finish anyway', 'Done']) {
    await getButton(page, name).click();
  }
  await page.getByText(/^Record ·/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'pro-intro');
});

test('prices, trial, unverified and ended', async ({ page }) => {
  await openProPage(page, FREE_LIFTER);
  await getButton(page, 'See plans').click();
  await captureScreen(page, 'pro-plans');
  await getButton(page, 'Start free trial').click();
  await getButton(page, /Ironsage Pro/).click();
  await captureScreen(page, 'pro-trial');
  await openProPage(page, { ...FREE_LIFTER, billing: 'unreachable', now: '2027-01-14T18:00:00Z' });
  await captureScreen(page, 'pro-unverified');
  await openProPage(page, { ...FREE_LIFTER, billing: 'expired' });
  await captureScreen(page, 'pro-ended');
});

for (const billing of ['cancel', 'pending', 'failed']) {
  test(`purchase with billing=${billing}`, async ({ page }) => {
    await openProPage(page, { ...FREE_LIFTER, billing });
    await getButton(page, 'See plans').click();
    await getButton(page, 'Start free trial').click();
    await captureScreen(page, `pro-purchase-${billing}`);
  });
}

test('prices unavailable', async ({ page }) => {
  await openProPage(page, { ...FREE_LIFTER, billing: 'unavailable' });
  await getButton(page, 'See plans').click();
  await captureScreen(page, 'pro-prices-unavailable');
});
