import { ProgressPage } from '../support/ProgressPage';
import { expect, test } from '../support/test';

async function openChart(page) {
  const progress = await ProgressPage.open(page, 'Exercises');
  await progress.openExercise('Barbell Row');
  return page.getByRole('slider');
}

test('a tap selects the nearest session', async ({ page }) => {
  const chart = await openChart(page);
  await chart.click({ position: { x: 5, y: 80 } });
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
});

test('a drag scrubs the chart before it is released', async ({ page }) => {
  const chart = await openChart(page);
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 5, y + height / 2, { steps: 8 });
  await expect(chart).toHaveAttribute('aria-valuenow', '0');
});

test('the detail pane follows a window resize', async ({ page }) => {
  await ProgressPage.open(page, 'Exercises');
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(page.getByRole('slider')).toBeVisible();
  await page.setViewportSize({ width: 767, height: 1024 });
  await expect(page.getByRole('slider')).toBeHidden();
});

test('a note typed in the detail pane is saved after the window narrows', async ({ page }) => {
  await page.setViewportSize({ width: 1133, height: 744 });
  const progress = await ProgressPage.open(page, 'History', { scenario: 'two-workouts' });
  await progress.pressButton('Edit date and note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Slept badly');
  await page.setViewportSize({ width: 744, height: 1133 });
  await expect(progress.getButton('Workout options')).toBeHidden();
  await progress.pressSheetButton('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(progress.getButton('Undo')).toBeInViewport();
  await page.setViewportSize({ width: 1133, height: 744 });
  await expect(page.getByText('Slept badly')).toBeInViewport();
});

test('a body weight is logged with the keyboard alone', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'Overview', { scenario: 'first-workout' });
  await progress.getButton('Body weight').press('Enter');
  await page.getByText('No weigh-ins yet').waitFor();
  await progress.getButton('Log weight').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
  await page.keyboard.type('78,4\n');
  await expect(progress.getButton(/^Mon 11 Jan\s*78\.4 kg/)).toBeVisible();
});

test('scrolling the weigh-ins loads months before the range', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'Overview');
  await progress.pressButton('Body weight');
  await page.getByRole('heading', { name: 'Weigh-ins' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(progress.getButton(/Jul.*kg/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a weigh-in backdated to before the range names the one it replaces', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'Overview');
  await progress.pressButton('Body weight');
  await progress.pressButton('Log weight');
  await page.getByRole('textbox', { name: 'Weight' }).fill('90');
  await page.getByLabel('Date', { exact: true }).fill('2025-03-01');
  await progress.pressSheetButton('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await progress.pressButton('Log weight');
  await page.getByLabel('Date', { exact: true }).fill('2025-03-01');

  await expect(page.getByText('Replaces the 90 kg logged on this date.')).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a workout moved to the first of the month shows on that day', async ({ page }) => {
      const progress = await ProgressPage.open(page, 'History', { scenario: 'two-workouts' });
      await progress.pressButton(/trained/);
      await progress.pressButton('Edit date and note');
      await page.getByLabel('Date', { exact: true }).fill('2027-01-01');
      await progress.pressSheetButton('Save');
      await progress.pressButton('Back');
      await expect(progress.getButton('Friday 1 January, trained')).toBeVisible();
    });
  });
}
