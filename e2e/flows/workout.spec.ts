import { expect, openApp, pauseTimers, test } from '../support/test';
import { WorkoutPage } from '../support/WorkoutPage';

/** A lifter's first three Bench Press workouts, published in ys-math/strength-training (MIT). */
const REAL_WORKOUTS = [
  { date: '2027-01-11', weight: 40, reps: [10, 10, 10], expectedTarget: '3 × 9 · 40 kg' },
  { date: '2027-01-18', weight: 42.5, reps: [10], expectedTarget: '3 × 8 · 42.5 kg' },
  { date: '2027-01-25', weight: 45, reps: [10, 10, 8], expectedTarget: '3 × 9 · 45 kg' },
];

const DOUBLE_TAP_INTERVAL_MS = 300;

let workout;

test.beforeEach(({ page }) => {
  workout = new WorkoutPage(page);
});

async function doubleTapButton(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  // With the page's timers paused, a slow machine cannot stretch the interval between the taps.
  await pauseTimers(page);
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: DOUBLE_TAP_INTERVAL_MS / 2 });
  await page.clock.resume();
}

test('gives the next targets for a real lifter’s first three workouts', async ({ page }) => {
  for (const { date, weight, reps, expectedTarget } of REAL_WORKOUTS) {
    await openApp(page, { scenario: 'first-workout', now: `${date}T18:00:00Z` });
    await workout.startToday();
    for (const [index, repCount] of reps.entries()) {
      await workout.logEditedSet(`Set ${index + 1}`, { Weight: weight, Reps: repCount });
    }
    await workout.finishWithUnloggedSets();

    await expect(workout.getExercise('Bench Press')).toContainText(expectedTarget);
  }
});

test('resumes the workout and its rest after a relaunch', async ({ page }) => {
  await openApp(page, { scenario: 'two-workouts' });
  await workout.startToday();
  await workout.logSet('Set 1');

  await page.reload();

  await expect(page.getByRole('button', { name: /^Set 1,.*logged/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Skip rest' })).toBeVisible();
});

test.describe('a double tap', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openApp(page, { scenario: 'trained' });
    await workout.startToday();
  });

  // The next row replaces Done under a plate diagram, and the effort keys replace it elsewhere.
  for (const name of ['Bench Press', 'Dumbbell Curl']) {
    test(`of Done logs one unrated set of ${name}`, async ({ page }) => {
      await workout.openExercise(name);
      await workout.pressRow('Set 1,');

      await doubleTapButton(page, 'Done');

      await expect(page.getByRole('button', { name: /^Set \d,.*logged/ })).toHaveCount(1);
      await expect(page.getByRole('button', { name: /^Set \d,/, expanded: false })).toHaveCount(3);
      await expect(page.getByRole('radio', { name: /^RPE/, checked: false })).toHaveCount(5);
    });
  }

  test('of Undo leaves an earlier set unlogged', async ({ page }) => {
    await workout.openExercise('Dumbbell Curl');
    await workout.logSets(2);
    await workout.pressRow('Set 1,');

    await doubleTapButton(page, 'Undo');

    await expect(page.getByRole('button', { name: /^Set \d,.*logged/ })).toHaveCount(1);
  });

  test('of Next moves on by one exercise', async ({ page }) => {
    await doubleTapButton(page, /^Next/);

    await expect(page.getByRole('button', { name: 'Options for Barbell Row' })).toBeVisible();
  });

  test('of Finish stays on the Summary', async ({ page }) => {
    await workout.logSet('Set 1');

    await doubleTapButton(page, 'Finish');
    await doubleTapButton(page, 'Finish anyway');

    await expect(page.getByRole('button', { name: /^Just today/ })).toBeVisible();
  });
});

test('follows a new plan through a swap, a warm-up, an added set and an uneven pair', async ({
  page,
}) => {
  await openApp(page, { scenario: 'no-plan' });
  await workout.openTab();
  await workout.createBlankProgram('My plan');
  await workout.addDay('Upper', 'Monday');
  await workout.addExercises(['Bench Press', 'Dumbbell Curl', 'Triceps Pushdown']);
  await workout.editExercise('Dumbbell Curl', { Sets: '4', 'Starting weight': '10' });
  await workout.editExercise('Triceps Pushdown', { 'Starting weight': '20' });
  await workout.pairExercises('Dumbbell Curl', 'Triceps Pushdown');
  await workout.saveDay();
  await workout.addDay('Lower', 'Thursday');
  await workout.addExercises(['Back Squat']);
  await workout.saveDay();
  await page.getByRole('tab', { name: 'Today' }).click();

  await workout.startToday();
  await workout.pressExerciseOption('Swap exercise');
  await workout.pressSheetRow('In the plan', 'radio');
  await workout.pickMovement('Dumbbell Bench Press');
  await workout.fillSet('Set 1', { Weight: 24, Reps: 12 });
  await workout.pressSheetRow('Use for remaining sets', 'switch');
  await workout.pressSheetRow('Save');
  await workout.pressButton('Add warm-up');
  await workout.logSet('Warm-up 1');
  await workout.pressButton('Add set');
  await workout.logSets(3);
  await workout.logEditedSet('Set 4', { Reps: 5 });
  for (const [index, setNumber] of [1, 1, 2, 2, 3, 3, 4].entries()) {
    const name = index % 2 === 0 ? 'Dumbbell Curl' : 'Triceps Pushdown';
    await expect(page.getByRole('button', { name: `Options for ${name}` })).toBeVisible();
    await workout.logSet(`Set ${setNumber}`);
  }
  await workout.pressButton('Finish workout');

  await expect(workout.getExercise('Dumbbell Bench Press')).toContainText('3 × 8 · 26 kg');
  await expect(workout.getExercise('Dumbbell Curl')).toContainText('4 × 11 · 10 kg');
  await expect(workout.getExercise('Triceps Pushdown')).toContainText('3 × 11 · 20 kg');
});
