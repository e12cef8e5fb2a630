import { openApp } from './test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openPlanner(page, parameters) {
  await openApp(page, parameters);
  await page.getByRole('tab', { name: 'Plan' }).click();
  await getButton(page, /AI Planner/).click();
}

export async function openProPage(page, parameters) {
  await openApp(page, parameters);
  await getButton(page, 'Settings').click();
  await getButton(page, /Ironsage Pro/).click();
}
