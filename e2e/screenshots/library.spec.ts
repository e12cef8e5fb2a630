import { captureScreen } from '../support/captureScreen';
import { PlanEditorPage } from '../support/PlanEditorPage';
import { openApp, test } from '../support/test';

test('exercise library', async ({ page }) => {
  const editor = new PlanEditorPage(page);
  await openApp(page, { scenario: 'two-workouts' });
  await editor.openTab();
  await editor.pressRow('Exercise library');
  await captureScreen(page, 'library');
  await editor.pressButton('Filter by equipment');
  await editor.pressRow('Barbell', 'radio');
  await page.getByRole('searchbox').fill('bench press');
  await editor.getExercise('Bench Press').click();
  await captureScreen(page, 'library-movement');
  await editor.pressRow('Pin a note');
  await captureScreen(page, 'library-note');
  await editor.pressButton('Close');
  await editor.pressButton('Back');
  await page.getByRole('searchbox').fill('Viking Press');
  await captureScreen(page, 'library-no-results');
  await editor.pressButton('Create it');
  await editor.pressSheetRow('Shoulders', 'checkbox');
  await captureScreen(page, 'library-custom-movement');
  await editor.pressButton('Save exercise');
  await editor.waitForSheetsToClose();
  await editor.pressButton('Exercise options');
  await captureScreen(page, 'library-custom-menu');
});
