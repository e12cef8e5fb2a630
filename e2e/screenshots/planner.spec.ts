import { captureScreen } from '../support/captureScreen';
import { getButton, openPlanner } from '../support/plannerPages';
import { openApp, test } from '../support/test';

const FREE_LIFTER = { scenario: 'two-workouts', planner: 'draft' };
const REQUEST_TEXT =
  'Keep my four days, but bring up my bench press. Under an hour a session, and go easy on my left knee.';

async function generatePlan(page) {
  await page.getByRole('textbox', { name: 'Your request' }).fill(REQUEST_TEXT);
  await getButton(page, 'Generate').click();
}

test('request, draft and adjustment', async ({ page }) => {
  await openPlanner(page, { scenario: 'trained', billing: 'active', planner: 'draft' });
  await page.getByRole('textbox', { name: 'Your request' }).fill(REQUEST_TEXT);
  await captureScreen(page, 'planner-request');
  await getButton(page, 'See the exact text').click();
  await captureScreen(page, 'planner-exact-text');
  await page.keyboard.press('Escape');
  await generatePlan(page);
  await captureScreen(page, 'planner-draft');
  await getButton(page, 'Discard').click();
  await page.getByText('Draft discarded').waitFor({ state: 'hidden' });
  await getButton(page, 'Adjust my plan').click();
  await page.getByRole('textbox', { name: 'Your request' }).clear();
  await page.getByRole('checkbox', { name: /Equipment/ }).click();
  await captureScreen(page, 'planner-adjust');
  await getButton(page, 'Generate').click();
  await captureScreen(page, 'planner-changes');
});

test('generating, cancelled and timed out', async ({ page }) => {
  await page.clock.install();
  await openPlanner(page, { ...FREE_LIFTER, planner: 'timeout' });
  await generatePlan(page);
  await page.clock.fastForward(30_000);
  await captureScreen(page, 'planner-timeout');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'planner-generating');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'planner-cancelled');
  await page.context().setOffline(true);
  await getButton(page, 'Generate').click();
  await captureScreen(page, 'planner-offline');
});

test('loading', async ({ page }) => {
  await openPlanner(page, { ...FREE_LIFTER, storage: 'slow' });
  await page.getByLabel('Loading your training').waitFor();
  await captureScreen(page, 'planner-loading');
});

test('unreadable workouts', async ({ page }) => {
  await openPlanner(page, { scenario: 'trained', planner: 'draft', storage: 'damaged-month' });
  await page.getByText('Your recent workouts couldn’t be read').waitFor();
  await captureScreen(page, 'planner-unreadable');
});

for (const planner of ['unavailable', 'limit', 'unusable', '402']) {
  test(`planner=${planner}`, async ({ page }) => {
    await openPlanner(page, { ...FREE_LIFTER, planner });
    await generatePlan(page);
    await captureScreen(page, `planner-${planner}`);
  });
}

test('hosted provider with Pro', async ({ page }) => {
  await openApp(page, { ...FREE_LIFTER, billing: 'active' });
  await getButton(page, 'Settings').click();
  await getButton(page, /^AI provider/).click();
  await captureScreen(page, 'planner-provider-pro');
});

test('own provider', async ({ page }) => {
  await openPlanner(page, { ...FREE_LIFTER, planner: 'rejected-key' });
  await page.getByRole('radio', { name: 'My own key' }).click();
  await getButton(page, /Add your key/).click();
  await page.getByRole('radio', { name: 'Hosted' }).click();
  await captureScreen(page, 'planner-provider-hosted');
  await page.getByRole('radio', { name: 'My own key' }).click();
  await captureScreen(page, 'planner-provider');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Endpoint').fill('http://llm.example/v1');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'planner-provider-errors');
  await page.getByLabel('Endpoint').fill('https://llm.example/v1');
  await page.getByLabel('Model').fill('coach-large');
  await page.getByLabel('API key').fill('sample-key');
  await getButton(page, 'Save').click();
  await generatePlan(page);
  await page.getByText('Provider saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'planner-rejected-key');
});
