import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { buildFood } from '../../../../test/builders/foodBuilders';
import {
  fillField,
  findButton,
  openFoodTab,
  submitSearch,
} from '../../../../test/support/screens/foodActions';
import { pressControl } from '../../../../test/support/renderApp';

async function openAddFood(...entryOverrides) {
  const { services } = await openFoodTab(...entryOverrides);
  await pressControl('Add food to breakfast');
  return services;
}

function delayReadsAfterNextWrite(keyValueStore, delayMs) {
  const { getItem, writes } = keyValueStore;
  const initialWriteCount = writes.length;
  keyValueStore.getItem = async key => {
    if (writes.length > initialWriteCount) {
      await delay(delayMs);
    }
    return getItem(key);
  };
}

describe('foods on the phone', () => {
  test('the second tap logs a recent food with its last portion', async () => {
    await openAddFood({ date: '2027-01-09', servings: 2 });
    await pressControl('Add Chilli con carne');
    await pressControl('Back');
    expect(await findButton(/^540 kcal eaten/)).toBeOnTheScreen();
  });

  test('a new log offers the staples of the meal, and Done sums what was added', async () => {
    await openAddFood();
    await pressControl('Add Egg');
    await screen.findByLabelText('Egg added');
    await pressControl('Add Banana');
    expect(await findButton('Done · 2 foods · 177 kcal')).toBeOnTheScreen();
  });

  test('an added food loses its add button, so a double tap logs it once', async () => {
    await openAddFood();
    await pressControl('Add Egg');
    await screen.findByLabelText('Egg added');
    expect(screen.queryByRole('button', { name: 'Add Egg' })).toBeNull();
  });

  test('Undo restores the add button', async () => {
    await openAddFood();
    await pressControl('Add Egg');
    await screen.findByLabelText('Egg added');
    await pressControl('Undo');
    expect(await findButton('Add Egg')).toBeOnTheScreen();
  });

  test('a food can be added again after Undo', async () => {
    await openAddFood();
    await pressControl('Add Egg');
    await screen.findByLabelText('Egg added');
    await pressControl('Undo');
    await pressControl('Add Egg');
    expect(await findButton('Done · 1 food · 72 kcal')).toBeOnTheScreen();
  });

  test('a second tap before the check mark appears logs nothing more', async () => {
    const { keyValueStore } = await openAddFood();
    delayReadsAfterNextWrite(keyValueStore, 1000);
    await pressControl('Add Egg');
    await pressControl('Add Egg');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(await findButton('Done · 1 food · 72 kcal')).toBeOnTheScreen();
  });

  test('typing finds a common food without searching the database', async () => {
    const { foodSearch } = await openAddFood();
    await fillField('Search foods', 'bana');
    expect(await findButton(/^Banana 1 banana · 105 kcal/)).toBeOnTheScreen();
    expect(foodSearch.queries).toEqual([]);
  });

  test('a portion typed in grams reopens in grams', async () => {
    await openAddFood({ date: '2027-01-09' });
    await pressControl(/^Chilli con carne/);
    await pressControl('Grams', 'radio');
    await fillField('Grams', '175');
    await pressControl('Add to breakfast');
    await pressControl('Add food to lunch');
    await pressControl(/^Chilli con carne 175 g · 189 kcal/);
    expect(await screen.findByLabelText('Grams')).toHaveDisplayValue('175');
  });

  test('a quick add logs calories and notes the unknown macros', async () => {
    await openAddFood();
    await pressControl('Quick add');
    await fillField('Calories', '450');
    await pressControl('Add to breakfast');
    expect(await findButton(/^450 kcal eaten.*don’t list every macro/)).toBeOnTheScreen();
  });

  test('editing a custom food leaves its earlier entry unchanged', async () => {
    await openAddFood();
    await fillField('Search foods', 'goulash');
    await pressControl('Create a food');
    await fillField('Calories', '300');
    await pressControl('Save food');
    await pressControl('Add to breakfast');
    await pressControl('Add food to lunch');
    await pressControl(/^Goulash 1 serving · 300 kcal/);
    await pressControl('Edit food');
    await fillField('Calories', '500');
    await pressControl('Save food');
    await pressControl('Add to lunch');
    expect(await findButton(/^800 kcal eaten/)).toBeOnTheScreen();
  });

  test('a saved meal logs all of its foods', async () => {
    await openFoodTab({ meal: 'breakfast', kcal: 100 }, { meal: 'breakfast', kcal: 200 });
    await pressControl('Breakfast options');
    await pressControl('Save as a meal');
    await fillField('Meal name', 'Usual');
    await pressControl('Save meal');
    await pressControl('Add food to lunch');
    await pressControl('Meals', 'radio');
    await pressControl(/^Usual 2 foods/);
    await pressControl('Add to lunch');
    expect(await findButton(/^600 kcal eaten/)).toBeOnTheScreen();
  });
});

describe('the database search', () => {
  test('a barcode number finds its product', async () => {
    await openAddFood();
    await submitSearch('20000141');
    expect(await findButton(/^Vanilla skyr/)).toBeOnTheScreen();
  });

  test('a query without results shows the no-match state', async () => {
    await openAddFood();
    await submitSearch('durian');
    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });

  test.each([
    ['timeout', 'The search took too long'],
    ['busy', 'The food database is busy'],
    ['offline', 'Offline – food search unavailable'],
  ])('Retry on the %s row repeats the search', async (status, title) => {
    const { foodSearch } = await openAddFood();
    foodSearch.queuedResults.push({ status });
    await submitSearch('chilli');
    await screen.findByText(title);
    await pressControl('Retry');
    expect(await findButton(/^Chilli con carne/)).toBeOnTheScreen();
  });

  test('a late reply does not replace a newer one', async () => {
    const { foodSearch } = await openAddFood();
    let sendLateReply;
    foodSearch.queuedResults.push(new Promise(resolve => (sendLateReply = resolve)));
    await submitSearch('chilli');
    await submitSearch('burrito');
    await act(async () => sendLateReply({ status: 'completed', foods: [buildFood()] }));
    expect(screen.getByText('Chicken burrito')).toBeOnTheScreen();
    expect(screen.queryByText('Chilli con carne')).toBeNull();
  });

  test('a result without a serving offers the serving of its product record', async () => {
    const { foodSearch } = await openAddFood();
    const food = buildFood({
      servingLabel: '100 g',
      servingQuantity: { amount: 100, unit: 'g' },
      kcal: 108,
    });
    foodSearch.queuedResults.push({ status: 'completed', foods: [food] });
    await submitSearch('chilli');
    await pressControl(/^Chilli con carne/);
    await pressControl('Use it');
    await pressControl('Add to breakfast');
    expect(await findButton(/^270 kcal eaten/)).toBeOnTheScreen();
  });
});
