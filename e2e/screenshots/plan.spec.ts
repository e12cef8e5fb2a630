import { captureScreen } from '../support/captureScreen';
import { PlanEditorPage } from '../support/PlanEditorPage';
import { openApp, test } from '../support/test';

const LONG_NAME =
  'Heavy upper body with paused presses, strict rows and far too much arm work 2027';

async function openPlan(page, parameters = { scenario: 'two-workouts' }) {
  await openApp(page, parameters);
  const editor = new PlanEditorPage(page);
  await editor.openTab();
  return editor;
}

test('programs', async ({ page }) => {
  const editor = await openPlan(page, { scenario: 'trained' });
  await captureScreen(page, 'plan');
  await editor.pressButton('Program options');
  await captureScreen(page, 'plan-program-menu');
  await editor.pressSheetRow('Duplicate');
  await editor.waitForSheetsToClose();
  await captureScreen(page, 'plan-inactive-program');
  await editor.pressButton('Back');
  await editor.pressRow('Other programs');
  await captureScreen(page, 'plan-other-programs');
});

test('new program', async ({ page }) => {
  const editor = await openPlan(page, { scenario: 'no-plan' });
  await captureScreen(page, 'plan-empty');
  await editor.pressButton('New program');
  await captureScreen(page, 'plan-new-program');
  await editor.pressRow('Upper / Lower');
  await captureScreen(page, 'plan-template');
  await editor.pressButton('Close');
  await editor.pressButton('Back');
  await editor.createBlankProgram('Winter block');
  await editor.pressRow('Add day');
  await captureScreen(page, 'plan-day-empty');
});

test('day editor', async ({ page }) => {
  const editor = await openPlan(page);
  await editor.pressRow('Upper A');
  await captureScreen(page, 'plan-day-editor');
  await editor.openWeekdaySheet();
  await captureScreen(page, 'plan-weekday');
  await editor.pressButton('Close');
  await editor.pressButton('Options for Barbell Row');
  await editor.pressSheetRow('Swap exercise');
  await page.getByText('Same muscles').waitFor();
  await captureScreen(page, 'plan-swap');
  await editor.pressButton('Close');
  await editor.pressButton('Options for Barbell Row');
  await captureScreen(page, 'plan-exercise-menu');
  await editor.pressSheetRow('Pair as a superset');
  await page.getByText('Antagonist').first().waitFor();
  await captureScreen(page, 'plan-pair');
});

test('exercise form', async ({ page }) => {
  const editor = await openPlan(page, { scenario: 'first-workout', storage: 'write-error' });
  await editor.pressRow('Upper A');
  await editor.getExercise('Bench Press').click();
  await captureScreen(page, 'plan-exercise-form');
  await editor.getField('Min reps').fill('14');
  await editor.getField('Increment').fill('0');
  await editor.pressButton('Done');
  await captureScreen(page, 'plan-exercise-form-errors');
  await editor.pressButton('Close');
  await captureScreen(page, 'plan-discard');
  await editor.pressButton('Discard changes');
  await editor.pressButton('Save');
  await captureScreen(page, 'plan-save-error');
});

test('shared and trained exercise', async ({ page }) => {
  const editor = await openPlan(page);
  await editor.pressRow('Lower B');
  await editor.pressButton('Options for Leg Press');
  await editor.pressSheetRow('Share with another day');
  await editor.sheet.getByText('Lower A').waitFor();
  await captureScreen(page, 'plan-share');
  await editor.pressSheetRow('Lower A');
  await editor.waitForSheetsToClose();
  await editor.getExercise('Leg Press').click();
  await captureScreen(page, 'plan-exercise-form-shared');
});

test('80-character names and a day of 20 exercises', async ({ page }) => {
  test.slow();
  const editor = await openPlan(page, { scenario: 'no-plan' });
  await editor.createBlankProgram(LONG_NAME);
  await editor.addDay(LONG_NAME, 'Wednesday');
  await editor.pressButton('Add exercise');
  await editor.pressButton('New exercise');
  await editor.getField('Exercise name').fill(LONG_NAME);
  await editor.pressSheetRow('Chest', 'checkbox');
  await editor.pressButton('Save exercise');
  await editor.getField('Exercise name').waitFor({ state: 'detached' });
  for (const query of ['press', 'row', 'curl', 'squat']) {
    await editor.sheet.getByRole('searchbox').fill(query);
    for (let count = query === 'press' ? 1 : 0; count < 5; count += 1) {
      await editor.sheet.getByRole('checkbox', { checked: false }).first().click();
    }
  }
  await captureScreen(page, 'plan-add-exercises');
  await editor.pressButton('Add 20 exercises');
  await editor.waitForSheetsToClose();
  await editor.pairExercises(LONG_NAME, (await editor.listExerciseNames())[1]);
  await captureScreen(page, 'plan-day-long');
  await editor.saveDay();
  await captureScreen(page, 'plan-long-names');
});
