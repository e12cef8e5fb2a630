import { chooseFile, clickButton } from '../support/importPage';
import { expect, openApp, test } from '../support/test';

const ONBOARDING_QUESTION_COUNT = 6;

test('a lifter from Strong keeps their routine and unit through onboarding', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Import my history');
  await chooseFile(page, 'test/fixtures/imports/strong-ios-german.csv');
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Import 2 workouts');
  await clickButton(page, 'Use this plan');
  await expect(page.getByText('2 workouts in your log')).toBeVisible();

  await clickButton(page, 'Get started');
  for (let index = 0; index < ONBOARDING_QUESTION_COUNT; index += 1) {
    await clickButton(page, 'Continue');
  }

  await expect(page.getByText(/ · lb$/)).toBeVisible();
  await clickButton(page, 'Start now');
  await expect(page.getByRole('button', { name: 'Minimise' })).toBeVisible();
});
