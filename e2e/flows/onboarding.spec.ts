import { expect, openApp, test } from '../support/test';

test('a new lifter sets up across a relaunch and starts workout one', async ({ page }) => {
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await openApp(page, { now: '2027-01-11T21:30:00Z' });
  await page.getByRole('button', { name: 'Get started' }).click();
  await continueButton.click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await continueButton.click();
  await continueButton.click();
  await continueButton.click();
  await page.getByRole('radio', { name: 'Dumbbells only' }).click();
  await continueButton.click();
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await continueButton.click();
  await expect(page.getByText('Wednesday 13 January')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Dumbbells · lb')).toBeVisible();
  await page.getByRole('button', { name: 'Start now' }).click();
  await page.getByRole('button', { name: 'Minimise' }).click();
  await expect(page.getByRole('button', { name: 'Resume', exact: true })).toBeVisible();
});
