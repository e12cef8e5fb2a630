import { captureScreen } from '../support/captureScreen';
import { FoodPage } from '../support/FoodPage';
import { openApp, test } from '../support/test';

test('food day and its sheets', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'trained' });
  await captureScreen(page, 'food-day');
  await food.captureSheet(/^Water/, 'food-water');
  await food.captureSheet(/kcal left/, 'food-goals');
  await food.captureSheet(/^Today ·/, 'food-choose-day');
  await food.captureSheet(/^Porridge/, 'food-edit-entry');
  await food.pressButton('Breakfast options');
  await captureScreen(page, 'food-meal-menu');
  await food.captureSheet(/^Copy a meal/, 'food-copy-meal');
  await food.pressButton('Breakfast options');
  await food.captureSheet('Save as a meal', 'food-save-meal');
  await food.getButton('Nutrition goals').scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-day-scrolled');
});

test('food planned for tomorrow', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'trained' });
  await food.pressButton('Next day');
  await food.pressButton('Copy a day');
  await captureScreen(page, 'food-copy-day');
  await food.pressButton(/^Copy \d+ foods/);
  await food.getButton('Next day').scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-day-tomorrow');
  await food.pressButton('Add food');
  await captureScreen(page, 'food-add-tomorrow');
});

for (const scenario of ['trained', 'first-workout']) {
  test(`nutrition card for scenario=${scenario}`, async ({ page }) => {
    await openApp(page, { scenario });
    await page.getByRole('button', { name: /^Nutrition/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, `food-card-${scenario}`);
  });
}

test('food trends', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'trained' });
  await food.pressButton(/^Trends/);
  await captureScreen(page, 'food-trends-week');
  await food.selectOption('Month');
  await captureScreen(page, 'food-trends-month');
});

test('adding food', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'trained' });
  await food.pressButton('Add food');
  await captureScreen(page, 'food-add');
  await food.pressButton(/^Chilli con carne/);
  await captureScreen(page, 'food-portion');
  await food.fillField('Servings', '-2');
  await captureScreen(page, 'food-portion-invalid');
  await food.closeSheet();
  await food.captureSheet('Quick add', 'food-quick-add');
  await food.selectOption('Meals');
  await food.captureSheet(/^Post-workout shake/, 'food-saved-meal');
  await food.selectOption('My foods');
  await food.captureSheet('Create a food', 'food-custom');
  await food.submitSearch('durian');
  await page.getByText('No match').waitFor();
  await captureScreen(page, 'food-search-no-match');
  // The scrolled search comes last: react-native-web blurs the field when the scroll offset resets.
  await food.submitSearch('chicken');
  await page.getByText(/ODbL/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-search');
});

test('an empty food log, offline', async ({ page, context }) => {
  const food = await FoodPage.open(page, { scenario: 'no-plan' });
  await captureScreen(page, 'food-day-empty');
  await food.pressButton(/^Trends/);
  await captureScreen(page, 'food-trends-empty');
  await food.pressButton('Back');
  await food.pressButton('Add food');
  await captureScreen(page, 'food-add-first');
  await food.selectOption('Meals');
  await captureScreen(page, 'food-add-no-meals');
  await food.selectOption('Basics');
  await food.pressButton('Add Egg');
  await captureScreen(page, 'food-add-basics');
  await context.setOffline(true);
  await food.submitSearch('eggs');
  await captureScreen(page, 'food-search-offline');
});

for (const outcome of ['slow', 'timeout', 'busy']) {
  test(`food search with food=${outcome}`, async ({ page }) => {
    const food = await FoodPage.open(page, { scenario: 'no-plan', food: outcome });
    await food.pressButton('Add food');
    await food.submitSearch('skyr');
    await page.getByRole(outcome === 'slow' ? 'progressbar' : 'alert').waitFor();
    await captureScreen(page, `food-search-${outcome}`);
  });
}

test('a damaged month of food', async ({ page }) => {
  const now = '2027-01-01T12:00:00Z';
  const food = await FoodPage.open(page, { scenario: 'no-plan', storage: 'damaged-month', now });
  await food.pressButton('Previous day');
  await captureScreen(page, 'food-day-unreadable');
});

test('food screens while loading', async ({ page }) => {
  await openApp(page, { scenario: 'trained', storage: 'slow' });
  await page.getByRole('tab', { name: 'Food' }).click();
  await captureScreen(page, 'food-day-loading');
  await new FoodPage(page).pressButton('Add food');
  await captureScreen(page, 'food-add-loading');
});
