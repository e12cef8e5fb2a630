import { captureScreen } from '../support/captureScreen';
import { openApp, test } from '../support/test';

const QUESTION_NAMES = ['goal', 'experience', 'days', 'hours', 'equipment', 'units'];

test('onboarding outside gym hours', async ({ page }) => {
  test.slow();
  await openApp(page, { now: '2027-01-11T21:30:00Z', notifications: 'denied' });
  await captureScreen(page, 'onboarding-welcome');
  await page.getByRole('button', { name: 'Get started' }).click();
  for (const name of QUESTION_NAMES) {
    await captureScreen(page, `onboarding-${name}`);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await captureScreen(page, 'onboarding-ready');
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await page.getByText('Notifications are off').waitFor();
  await page.getByText('Build your own instead').scrollIntoViewIfNeeded();
  await captureScreen(page, 'onboarding-denied');
  await page.getByRole('button', { name: 'Go to Today' }).click();
  await page.getByText('Next targets').waitFor();
  await captureScreen(page, 'today-workout-one');
});
