import { FoodPage } from '../support/FoodPage';
import { expect, test } from '../support/test';

test('a food logged by weight is still in the totals after a relaunch', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'no-plan' });
  await food.pressButton('Add food to lunch');
  await food.submitSearch('chilli');
  await food.pressButton(/^Chilli con carne/);
  await food.selectOption('Grams');
  await food.fillField('Grams', '62,5');
  await food.pressButton('Add to lunch');
  await food.getButton(/kcal eaten/).waitFor();

  await page.reload();
  await food.selectTab();

  await expect(food.getButton(/^68 kcal eaten/)).toBeVisible();
});

test('the nutrition card opens today after another day was viewed', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'trained' });
  await food.pressButton('Previous day');
  await page.getByRole('tab', { name: 'Today' }).click();

  await food.pressButton(/^Nutrition/);

  await expect(food.getButton(/^Today ·/)).toBeVisible();
});

test('a day is copied forward to tomorrow', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'no-plan' });
  await food.pressButton('Add food to breakfast');
  await food.pressButton('Add Egg');
  await food.pressButton(/^Done/);

  await food.pressButton('Copy a day');
  await food.pressButton('Copy 1 food');
  await food.pressButton('Next day');

  await expect(food.getButton(/^72 kcal planned/)).toBeVisible();
});

test('a double tap on the add button logs one portion', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'no-plan' });
  await food.pressButton('Add food to breakfast');

  await food.getButton('Add Egg').dblclick({ delay: 80 });
  await food.pressButton(/^Done/);

  await expect(food.getButton(/^72 kcal eaten/)).toBeVisible();
});
