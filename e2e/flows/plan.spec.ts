import { PlanEditorPage } from '../support/PlanEditorPage';
import { expect, openApp, pauseTimers, test } from '../support/test';

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

let editor;

test.beforeEach(async ({ page }) => {
  editor = new PlanEditorPage(page);
  await openApp(page, { scenario: 'first-workout' });
  await editor.openTab();
});

test('keeps a dragged order after a relaunch', async ({ page }) => {
  await editor.pressRow('Upper A');
  await editor.dragExercise('Bench Press', 90, 'Barbell Row');
  await editor.saveDay();
  await page.reload();
  await editor.openTab();
  await editor.pressRow('Upper A');

  expect((await editor.listExerciseNames()).slice(0, 2)).toEqual(['Barbell Row', 'Bench Press']);
});

test('drags a pair as one', async () => {
  await editor.pressRow('Upper A');
  await editor.dragExercise('Lat Pulldown', -260, 'Bench Press');

  await expect
    .poll(async () => (await editor.listExerciseNames()).slice(0, 3))
    .toEqual(['Overhead Press', 'Lat Pulldown', 'Bench Press']);
});

test('scrolls the day while an exercise is held at its edge', async ({ page }) => {
  await page.setViewportSize({ ...PHONE, height: 480 });
  await editor.pressRow('Upper A');
  await editor.dragExercise('Bench Press', 190, 'Triceps Pushdown');

  await expect.poll(async () => (await editor.listExerciseNames()).at(-1)).toBe('Bench Press');
});

test('edits an exercise from the keyboard in the detail pane', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await editor.getExercise('Bench Press').press('Enter');
  await editor.getField('Sets').fill('5');
  await page.keyboard.press('Tab');
  await page.keyboard.type('180');
  await page.keyboard.press('Enter');

  await expect(editor.getExercise('Bench Press')).toHaveText(/5 × 8–12.*3:00/);
});

test('keeps a digit typed before the timers of a newly focused field run', async ({ page }) => {
  await editor.pressRow('Upper A');
  await editor.getExercise('Bench Press').click();
  await editor.getField('Sets').click();
  await page.clock.install();
  await pauseTimers(page);

  await page.keyboard.press('Tab');
  await page.keyboard.type('1');
  await page.clock.runFor(1);
  await page.keyboard.type('80');

  await expect(editor.getField('Rest')).toHaveValue('180');
});

test('keeps unsaved edits when the window narrows', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await editor.getField('Name').fill('Push');
  await page.setViewportSize(PHONE);
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();

  await expect(editor.getField('Name')).toHaveValue('Push');
});

test('asks before another day replaces unsaved edits in the detail pane', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await editor.getField('Name').fill('Push');
  await editor.pressRow('Lower A');
  await editor.pressButton('Discard changes');

  await expect(editor.getField('Name')).toHaveValue('Lower A');
});

test('returns the detail pane to the first day when an added day is deleted', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await editor.addDay('Arms', 'Saturday');
  await editor.saveDay();
  await editor.pressButton('Delete day');
  await editor.pressButton('Delete');

  await expect(editor.getField('Name')).toHaveValue('Upper A');
});
