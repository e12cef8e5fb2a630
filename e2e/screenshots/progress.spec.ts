import { captureScreen } from '../support/captureScreen';
import { ProgressPage } from '../support/ProgressPage';
import { test } from '../support/test';

test('overview and body weight', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'Overview');
  await captureScreen(page, 'progress-overview');
  await progress.scrollToHeading('This week');
  await captureScreen(page, 'progress-overview-records');
  await progress.scrollToHeading('Body');
  await captureScreen(page, 'progress-overview-insights');
  await progress.pressButton('Body weight');
  await captureScreen(page, 'body-weight');
  await progress.pressButton('Log weight');
  await page.getByRole('textbox', { name: 'Weight' }).fill('7');
  await progress.pressSheetButton('Save');
  await captureScreen(page, 'body-weight-invalid');
});

test('exercises', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'Exercises');
  await captureScreen(page, 'progress-exercises');
  await page.getByRole('searchbox').fill('zercher');
  await captureScreen(page, 'progress-exercises-no-match');
  await progress.openExercise('Barbell Row');
  await progress.pressButton('Previous session');
  await captureScreen(page, 'progress-exercise');
  await progress.scrollToHeading('Records');
  await captureScreen(page, 'progress-exercise-records');
});

for (const [state, scenario, exercise] of [
  ['timed', 'trained', 'Plank'],
  ['assisted', 'trained', 'Assisted Dip'],
  ['one-session', 'two-workouts', 'Bench Press'],
  ['ten-years', 'ten-years', 'Bench Press'],
]) {
  test(`exercise chart: ${state}`, async ({ page }) => {
    const progress = await ProgressPage.open(page, 'Exercises', { scenario });
    await progress.openExercise(exercise);
    await progress.selectOption('All time');
    await captureScreen(page, `progress-exercise-${state}`);
  });
}

test('history and session detail', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'History');
  await captureScreen(page, 'progress-history');
  await progress.pressButton('January 2027');
  await captureScreen(page, 'history-month-picker');
  await progress.pressSheetButton(/^Jan/);
  await progress.pressButton(/^Thursday 7 January/);
  await captureScreen(page, 'session-detail');
  await progress.pressButton(/^Set 1.*Edit Bench Press/);
  await progress.pressSheetButton('Remove set');
  await captureScreen(page, 'session-target-changed');
  await progress.pressButton('Edit date and note');
  await captureScreen(page, 'session-details-form');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Upper body with paused bench and extra arm work at the hotel');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Slept badly and cut it short. '.repeat(4));
  await progress.pressSheetButton('Save');
  await captureScreen(page, 'session-long-name');
  await progress.pressButton('Bench Press options');
  await captureScreen(page, 'session-exercise-menu');
});

test('past workout', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'Overview', { scenario: 'first-workout' });
  await captureScreen(page, 'progress-overview-empty');
  await progress.pressButton('Body weight');
  await captureScreen(page, 'body-weight-empty');
  await progress.pressButton('Back');
  await progress.selectOption('Exercises');
  await captureScreen(page, 'progress-exercises-empty');
  await progress.selectOption('History');
  await captureScreen(page, 'progress-history-empty');
  await progress.pressButton('Log a past workout');
  await captureScreen(page, 'past-workout-menu');
  await progress.pressSheetButton(/^Upper A/);
  await progress.pressButton('Save workout');
  await captureScreen(page, 'past-workout');
});

test('loading', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'History', { storage: 'slow' });
  await captureScreen(page, 'progress-history-loading');
  await progress.selectOption('Overview');
  await progress.scrollToHeading('Body');
  await captureScreen(page, 'progress-overview-loading');
  await progress.selectOption('Exercises');
  await progress.pressButton('Body weight');
  await captureScreen(page, 'body-weight-loading');
  await progress.pressButton('Back');
  await progress.openExercise('Barbell Row');
  await captureScreen(page, 'progress-exercise-loading');
});

test('damaged month', async ({ page }) => {
  const progress = await ProgressPage.open(page, 'History', { storage: 'damaged-month' });
  await progress.pressButton('Previous month');
  await captureScreen(page, 'progress-history-damaged');
});
