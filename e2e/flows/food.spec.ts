import { FoodPage } from '../support/FoodPage';
import { expect, test } from '../support/test';

test('a food logged by weight is still in the totals after a relaunch', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'no-plan' });
  await food.press('Add food to lunch');
  await food.search('chilli');
  await food.press(/^Chilli con carne/);
  await food.choose('Grams');
  await food.fill('Grams', '62,5');
  await food.press('Add to lunch');
  await food.getButton(/kcal eaten/).waitFor();

  await page.reload();
  await food.selectTab();

  await expect(food.getButton(/^68 kcal eaten/)).toBeVisible();
});

test('the nutrition card opens today after another day was viewed', async ({ page }) => {
  const food = await FoodPage.open(page, { scenario: 'trained' });
  await food.press('Previous day');
  await page.getByRole('tab', { name: 'Today' }).click();

  await food.press(/^Nutrition/);

  await expect(food.getButton(/^Today ·/)).toBeVisible();
});
