import { captureScreen } from '../support/captureScreen';
import { openApp, test } from '../support/test';

test('Today with a workout due', async ({ page }) => {
  await openApp(page, { scenario: 'trained' });
  await captureScreen(page, 'today');
  await page.getByText('Do another workout').evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'today-scrolled');
  await page.getByRole('button', { name: 'Do another workout' }).click();
  await captureScreen(page, 'today-workout-menu');
});

test('reason sheet and Change target', async ({ page }) => {
  await openApp(page, { scenario: 'trained' });
  await page.getByRole('button', { name: 'Bench Press' }).click();
  await captureScreen(page, 'reason-sheet');
  await page.getByRole('button', { name: 'Change target' }).click();
  await captureScreen(page, 'reason-change-target');
});

test('Today after a break', async ({ page }) => {
  await openApp(page, { scenario: 'comeback' });
  await captureScreen(page, 'today-comeback');
  await page.getByRole('button', { name: 'Bench Press' }).click();
  await captureScreen(page, 'reason-comeback');
});

test('Today in two columns at 768 wide', async ({ page }) => {
  await openApp(page, { scenario: 'trained' });
  await page.setViewportSize({ width: 768, height: 1024 });
  await captureScreen(page, 'today');
});

test('Today without a plan', async ({ page }) => {
  await openApp(page, { scenario: 'no-plan' });
  await captureScreen(page, 'today-no-plan');
});

test('Today while history loads', async ({ page }) => {
  await openApp(page, { scenario: 'two-workouts', storage: 'slow' });
  await page.getByText('Do another workout').evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'today-loading');
});

test('Today during a workout', async ({ page }) => {
  await openApp(page, { scenario: 'first-workout' });
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Minimise' }).click();
  await captureScreen(page, 'today-in-progress');
});

const DATES_BY_STATE = {
  done: '2027-01-08',
  rest: '2027-01-10',
  'due-and-missed': '2027-01-12',
  missed: '2027-01-13',
  'easing-in': '2027-01-18',
};

for (const [state, date] of Object.entries(DATES_BY_STATE)) {
  test(`Today in the ${state} state`, async ({ page }) => {
    // The first launch seeds the plan around the default date; the second moves the clock.
    await openApp(page, { scenario: 'trained' });
    await openApp(page, { scenario: 'trained', now: `${date}T19:30:00Z` });
    await captureScreen(page, `today-${state}`);
  });
}
