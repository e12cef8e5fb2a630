import { openApp } from './test';

export function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

export async function openSettingsRow(page, name, parameters = { scenario: 'no-plan' }) {
  await openApp(page, parameters);
  await clickButton(page, 'Settings');
  await clickButton(page, name);
}

/** Exports the `trained` scenario from the Settings row `name` and returns the file's path. */
export async function downloadExport(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    openSettingsRow(page, name, { scenario: 'trained' }),
  ]);
  return download.path();
}

/** Picks `file`: a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles(file);
}
