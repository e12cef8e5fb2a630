import { readFileSync } from 'node:fs';
import { captureScreen } from '../support/captureScreen';
import { chooseFile, clickButton, downloadExport, openSettingsRow } from '../support/importPage';
import { expect, openApp, test } from '../support/test';

const EXTRA_ROWS = [
  '2027-01-02 10:00,Extra,,Single-Arm Half-Kneeling Viking Pull with a Long Pause (Cable),,1,working,20,kg,12,,,,',
  '2027-01-02 10:00,Extra,,Bench Press,,1,working,60,kg,877777,,,,',
  'rack height 7',
];

function buildCsvFile(text) {
  return { name: 'workouts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test('import of a CSV', async ({ page }) => {
  const csv = readFileSync(await downloadExport(page, 'Export sets as CSV'), 'utf8');
  const file = buildCsvFile([csv, ...EXTRA_ROWS].join('\n'));
  await openSettingsRow(page, 'Import or restore', { scenario: 'first-workout' });
  await captureScreen(page, 'import-start');
  await chooseFile(page, file);
  await expect(page.getByText('Check your import')).toBeVisible();
  await captureScreen(page, 'import-review');
  await clickButton(page, 'rows skipped');
  await captureScreen(page, 'import-skipped-rows');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Viking Pull');
  await captureScreen(page, 'import-match');
  await page.keyboard.press('Escape');
  await clickButton(page, /^Import \d+ workouts/);
  await expect(page.getByText('A plan from your routine')).toBeVisible();
  await captureScreen(page, 'import-plan');
  await clickButton(page, 'Undo');
  await captureScreen(page, 'import-undo');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep only the history');
  await clickButton(page, 'Import or restore');
  await captureScreen(page, 'import-earlier');
  await chooseFile(page, file);
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});

test('refused, ambiguous and slow files', async ({ page }) => {
  await openSettingsRow(page, 'Import or restore');
  await chooseFile(page, buildCsvFile('Date,Payee,Amount\n2027-01-02,Gym,30'));
  await captureScreen(page, 'import-refused');
  await chooseFile(page, 'test/fixtures/imports/strong-ios-german.csv');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await captureScreen(page, 'import-question');
  await clickButton(page, /^Back$/);
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => {});
  });
  await chooseFile(page, buildCsvFile(''));
  await captureScreen(page, 'import-progress');
});

test('import with an unknown set marker', async ({ page }) => {
  await openSettingsRow(page, 'Import or restore');
  await chooseFile(page, 'test/fixtures/imports/strong-ios-french.csv');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('button', { name: 'Check sets marked' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-marker');
  await clickButton(page, 'Check sets marked');
  await captureScreen(page, 'import-marker-sheet');
});

test('import while its plan loads', async ({ page }) => {
  await openSettingsRow(page, 'Import or restore');
  await chooseFile(page, 'test/fixtures/imports/hevy-english.csv');
  // After the import is written, no read completes.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key === 'imports') {
        IDBObjectStore.prototype.get = () => ({});
      }
      return put.call(this, value, key);
    };
  });
  await clickButton(page, /^Import \d+ workouts/);
  await expect(page.getByLabel('Building a plan')).toBeVisible();
  await captureScreen(page, 'import-plan-loading');
});

test('restore from onboarding', async ({ page }) => {
  const path = await downloadExport(page, 'Export a backup');
  await openApp(page);
  await clickButton(page, 'Import');
  await chooseFile(page, path);
  await expect(page.getByText('In this backup')).toBeVisible();
  await captureScreen(page, 'restore-review');
  await clickButton(page, 'Restore backup');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await captureScreen(page, 'restore-done');
});

test('MCP and CLI setup', async ({ page }) => {
  await openSettingsRow(page, 'MCP and CLI');
  await captureScreen(page, 'cli-setup');
  await page.getByRole('button', { name: 'Copy command' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cli-setup-scrolled');
});
