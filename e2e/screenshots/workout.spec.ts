import { captureScreen } from '../support/captureScreen';
import { openApp, test } from '../support/test';
import { WorkoutPage } from '../support/WorkoutPage';

const LONG_NAME =
  'Half-kneeling single-arm landmine press with a three-second pause at the bottom!';
const EXTRA_EXERCISE_COUNT = 14;

let workout;

test.beforeEach(({ page }) => {
  workout = new WorkoutPage(page);
});

/** Makes reads of sessions hang or fail once a session has been written. */
function breakReadsAfterFinish(fault) {
  const { get, put } = IDBObjectStore.prototype;
  const isSessionKey = key => String(key).startsWith('sessions:');
  let isFinished = false;
  IDBObjectStore.prototype.put = function (value, key) {
    isFinished ||= isSessionKey(key);
    return put.call(this, value, key);
  };
  IDBObjectStore.prototype.get = function (key) {
    if (!isFinished || !isSessionKey(key)) {
      return get.call(this, key);
    }
    if (fault === 'error') {
      throw new Error('Simulated read failure');
    }
    // This request never fires an event.
    return {};
  };
}

test('logging sets', async ({ page }) => {
  await openApp(page, { scenario: 'trained' });
  await workout.startToday();
  await captureScreen(page, 'workout');
  await workout.pressRow('Options for');
  await captureScreen(page, 'workout-exercise-menu');
  await workout.pressSheetRow('Add suggested warm-ups');
  await workout.logSet('Warm-up 1');
  await workout.logSet('Warm-up 2');
  await workout.logSet('Set 1');
  await workout.pressRow('RPE 8', 'radio');
  await captureScreen(page, 'workout-resting');
  await workout.pressRow('Set 2,');
  await captureScreen(page, 'workout-set-selected');
  await workout.pressButton('Edit');
  await captureScreen(page, 'workout-edit-set');
  await workout.pressSheetRow('Weight,');
  await workout.typeOnKeypad(2030);
  await workout.pressButton('Confirm');
  await captureScreen(page, 'workout-keypad-error');
  await workout.pressButton('Backspace');
  await workout.pressButton('Confirm');
  await captureScreen(page, 'workout-nearest-load');
  await workout.pressSheetRow('Done');
  await captureScreen(page, 'workout-record');
  await workout.fillSet('Set 1', {});
  await captureScreen(page, 'workout-edit-logged-set');
  await openApp(page, { scenario: 'trained', now: '2027-01-11T18:45:00Z' });
  await captureScreen(page, 'workout-second-hour');
  await workout.pressExerciseOption('Progress and records');
  await captureScreen(page, 'workout-exercise-history');
});

test('a superset and the Summary', async ({ page }) => {
  await openApp(page, { scenario: 'trained' });
  await workout.startToday();
  await workout.logSets(2);
  await workout.logEditedSet('Set 3', { Weight: 70 });
  await captureScreen(page, 'workout-next-exercise');
  await workout.logEditedSet('Set 1', { Weight: 30 });
  await workout.pressRow('Next');
  await workout.logSet('Set 1');
  await captureScreen(page, 'workout-superset-effort');
  await workout.pressRow('Set 1,');
  await captureScreen(page, 'workout-superset');
  await workout.pressButton('Done');
  await workout.pressButton('Overview');
  await workout.pressButton('Skip Dumbbell Curl');
  await captureScreen(page, 'workout-overview');
  await workout.pressButton('Reorder');
  await captureScreen(page, 'workout-reorder');
  await workout.pressButton('Close');
  await workout.pressButton('Finish');
  await captureScreen(page, 'workout-finish');
  await workout.pressButton('Finish anyway');
  await page.getByText('Next time').last().waitFor();
  await captureScreen(page, 'summary');
  await workout.pressRow('Just today');
  await workout.pressSheetRow('Bench Press', 'switch');
  await captureScreen(page, 'summary-just-today');
});

test('an empty workout with timed and assisted sets', async ({ page }) => {
  await openApp(page, { scenario: 'no-plan', notifications: 'denied' });
  await workout.pressRow('Start an empty workout');
  await captureScreen(page, 'workout-empty');
  await workout.pressButton('Finish');
  await captureScreen(page, 'workout-discard');
  await workout.pressButton('Keep training');
  await workout.pressButton('Add exercise');
  await workout.pickMovement('Plank');
  await workout.pressRow('Set 1,');
  await workout.pressButton('Start stopwatch');
  await captureScreen(page, 'workout-stopwatch');
  await workout.pressExerciseOption('Swap exercise');
  await workout.pickMovement('Assisted Dip');
  await workout.pressRow('Set 1,');
  await workout.pressButton('Done');
  await workout.typeOnKeypad(30);
  await captureScreen(page, 'workout-first-weight');
  await workout.pressButton('Log set');
  await workout.logSet('Set 2');
  await workout.logSet('Set 3');
  await captureScreen(page, 'workout-all-logged');
  await workout.pressButton('Overview');
  await workout.pressSheetRow('Workout note');
  await workout.getField('Note').fill('Hotel gym, short on time.');
  await captureScreen(page, 'workout-note');
  await workout.pressButton('Save note');
  await workout.pressButton('Finish');
  await page.getByText('Outside your plan').waitFor();
  await captureScreen(page, 'summary-unplanned');
});

test('a workout that is minimised, fails to save and is left open', async ({ page }) => {
  await openApp(page, { scenario: 'two-workouts' });
  await workout.startToday();
  await workout.logSet('Set 1');
  await workout.pressButton('Minimise workout');
  await captureScreen(page, 'workout-minimised');
  await openApp(page, { scenario: 'two-workouts', storage: 'write-error' });
  await workout.pressRow('Set 2,');
  await workout.pressButton('Done');
  await captureScreen(page, 'workout-save-error');
  await openApp(page, { scenario: 'two-workouts', now: '2027-01-12T08:00:00Z' });
  await captureScreen(page, 'workout-left-open');
});

test('a long name in a day of 20 exercises', async ({ page }) => {
  await openApp(page, { scenario: 'first-workout' });
  await workout.openTab();
  await workout.pressRow('Upper A');
  await workout.getField('Name').fill(LONG_NAME);
  await workout.pressButton('Add exercise');
  for (let count = 0; count < EXTRA_EXERCISE_COUNT; count += 1) {
    await workout.sheet.getByRole('checkbox', { checked: false, name: /·/ }).first().click();
  }
  await workout.pressSheetRow(`Add ${EXTRA_EXERCISE_COUNT} exercises`);
  await workout.saveDay();
  await page.getByRole('tab', { name: 'Today' }).click();
  await workout.startToday();
  await workout.pressExerciseOption('Swap exercise');
  await workout.pressSheetRow('In the plan', 'radio');
  await captureScreen(page, 'workout-swap');
  await workout.pressButton('New exercise');
  await workout.getField('Exercise name').fill(LONG_NAME);
  await workout.pressSheetRow('Shoulders', 'checkbox');
  await workout.pressSheetRow('Save exercise');
  await workout.waitForSheetsToClose();
  await workout.pressExerciseOption('Pin a note');
  await workout.sheet.getByRole('textbox').fill('Seat 4');
  await workout.pressSheetRow('Save');
  await captureScreen(page, 'workout-long-name');
  await workout.pressButton('Overview');
  await captureScreen(page, 'workout-long-overview');
});

for (const fault of ['loading', 'error']) {
  test(`the Summary's ${fault} state`, async ({ page }) => {
    await openApp(page, { scenario: 'two-workouts' });
    await workout.startToday();
    await workout.logSet('Set 1');
    await page.evaluate(breakReadsAfterFinish, fault);
    await workout.pressButton('Finish');
    await workout.pressButton('Finish anyway');
    await page.getByRole('button', { name: 'Done', exact: true }).waitFor();
    await captureScreen(page, `summary-${fault}`);
  });
}

test('a first workout, its rest length, and bar and plates', async ({ page }) => {
  await openApp(page, { scenario: 'first-workout' });
  await workout.startToday();
  await captureScreen(page, 'workout-first');
  await workout.pressExerciseOption('Rest between sets');
  await page.getByRole('button', { name: 'Increase rest' }).click();
  await captureScreen(page, 'workout-rest-length');
  await workout.pressButton('Save');
  await workout.pressExerciseOption('Bar and plates');
  await captureScreen(page, 'bar-and-plates');
});
