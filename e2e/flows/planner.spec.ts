import { getButton, openPlanner } from '../support/plannerPages';
import { startPlannerServers } from '../support/startPlannerServers';
import { expect, test } from '../support/test';

// One worker runs both tests, so the servers start once.
test.describe.configure({ mode: 'default' });

let servers;

test.beforeAll(async () => {
  servers = await startPlannerServers();
});

test.afterAll(() => servers?.stopServers());

test('generates and accepts a plan through the Flask server', async ({ page }) => {
  await openPlanner(page, { scenario: 'two-workouts', apiPort: servers.apiPort });
  await page.getByRole('textbox', { name: 'Your request' }).fill('Three full-body days');
  await getButton(page, 'Generate').click();
  await expect(page.getByRole('heading', { name: 'Three-Day Full Body' })).toBeVisible();

  await getButton(page, 'Accept').click();
  await expect(page.getByText('Three-Day Full Body is now your plan')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Full Body A' })).toBeVisible();
});

test('subscribes and adjusts the plan through the Flask server', async ({ page }) => {
  await openPlanner(page, { scenario: 'comeback', apiPort: servers.apiPort });
  await getButton(page, 'Adjust my plan').click();
  await getButton(page, 'Generate').click();
  await getButton(page, 'See plans').click();
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('Hosted comes with your Pro plan')).toBeVisible();

  await getButton(page, 'Generate').click();

  await expect(page.getByText('3 sets → 4 sets')).toBeVisible();
});
