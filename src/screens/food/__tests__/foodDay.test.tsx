import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, findButton, openFoodTab } from '../../../../test/support/screens/foodActions';
import { pressControl } from '../../../../test/support/renderApp';
import { selectNutritionGoals } from '../../../store/food/foodSelectors';
import { updatePreferences } from '../../../store/log/logThunks';

const CHILLI = /^Chilli con carne/;
const YESTERDAY = '2027-01-10';

describe('editing an entry', () => {
  async function openEntry() {
    const app = await openFoodTab({ meal: 'breakfast', servings: 2 });
    await pressControl(CHILLI);
    return app;
  }

  test.each([
    ['3', /^810 kcal eaten/],
    ['0,5', /^135 kcal eaten/],
  ])('changing 2 servings to %p multiplies one serving', async (text, expected) => {
    await openEntry();
    await fillField('Servings', text);
    await pressControl('Save');
    expect(await findButton(expected)).toBeOnTheScreen();
  });

  test.each(['0', '-1', '9999'])('%p servings shows a message and saves nothing', async text => {
    const { services } = await openEntry();
    services.keyValueStore.writes = [];
    await fillField('Servings', text);
    await pressControl('Save');
    expect(screen.getByText('Enter a number from 0.01 to 50.')).toBeOnTheScreen();
    expect(services.keyValueStore.writes).toEqual([]);
  });

  test('a failed save shows the error and keeps the amount', async () => {
    const { services } = await openEntry();
    services.keyValueStore.remainingWriteCount = 0;
    await fillField('Servings', '3');
    await pressControl('Save');
    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Servings')).toHaveDisplayValue('3');
  });

  test('corrected values apply to each serving', async () => {
    await openEntry();
    await pressControl('Edit values');
    await fillField('Calories', '300');
    await pressControl('Use these values');
    await waitFor(() => expect(screen.queryByText('Use these values')).toBeNull());
    await pressControl('Save');
    expect(await findButton(/^600 kcal eaten/)).toBeOnTheScreen();
  });

  test('a moved entry appears on its new day', async () => {
    await openEntry();
    await pressControl('Previous day for this entry');
    await pressControl('Save');
    await findButton(/^0 kcal eaten/);
    await pressControl('Previous day');
    expect(await findButton(/^540 kcal eaten/)).toBeOnTheScreen();
  });

  test('Undo restores a deleted entry', async () => {
    await openEntry();
    await pressControl('Delete');
    await findButton(/^0 kcal eaten/);
    await pressControl('Undo');
    expect(await findButton(/^540 kcal eaten/)).toBeOnTheScreen();
  });
});

describe('copying from yesterday', () => {
  const entries = [
    { date: YESTERDAY, meal: 'breakfast', kcal: 400 },
    { date: YESTERDAY, meal: 'lunch', kcal: 500 },
  ];

  test('copying a meal adds only its entries', async () => {
    await openFoodTab(...entries);
    await pressControl('Breakfast options');
    await pressControl(/^Copy a meal/);
    await pressControl('Copy 1 food');
    expect(await findButton(/^400 kcal eaten/)).toBeOnTheScreen();
  });

  test('copying a day adds every meal', async () => {
    await openFoodTab(...entries);
    await pressControl('Copy a day');
    await pressControl('Copy 2 foods');
    expect(await findButton(/^900 kcal eaten/)).toBeOnTheScreen();
  });

  test('a day cannot be copied onto itself', async () => {
    await openFoodTab(...entries);
    await pressControl('Copy a day');
    await pressControl('Previous day to copy to');
    expect(await findButton('Choose another day')).toBeDisabled();
  });
});

describe('water', () => {
  test.each([
    ['kg', 'Add 250 ml of water', /^Water 0.25 +\/ 2.5 L/],
    ['lb', 'Add 8 fl oz of water', /^Water 8 +\/ 85 fl oz/],
  ])('a lifter who uses %s logs a glass in one tap', async (units, buttonName, expected) => {
    const { store } = await openFoodTab();
    await act(() => store.dispatch(updatePreferences({ units })));
    await pressControl(buttonName);
    expect(await findButton(expected)).toBeOnTheScreen();
  });

  test('removing a typed amount takes it off the total', async () => {
    await openFoodTab();
    await pressControl(/^Water 0 /);
    await fillField('Other amount', '400');
    await pressControl('Add water');
    await pressControl(/^Water 0.4 /);
    await pressControl('Remove 400 ml');
    expect(await findButton(/^Water 0 /)).toBeOnTheScreen();
  });
});

test('setting a calorie goal shows what is left of it', async () => {
  await openFoodTab({});
  await pressControl('Nutrition goals');
  await fillField('Calories', '2000');
  await pressControl('Save goals');
  expect(await findButton(/^1,730 kcal left/)).toBeOnTheScreen();
});

test('saving goals in fluid ounces leaves an unedited water goal unchanged', async () => {
  const { store } = await openFoodTab();
  await act(() => store.dispatch(updatePreferences({ units: 'lb' })));
  await pressControl('Nutrition goals');
  await fillField('Calories', '2000');
  await pressControl('Save goals');
  await findButton(/^2,000 kcal left/);
  expect(selectNutritionGoals(store.getState()).waterMl).toBe(2500);
});

test('the week card shows no average for a week that cannot be read', async () => {
  const { services } = await openFoodTab({ date: '2027-01-07', kcal: 2000 });
  services.keyValueStore.values.set('food:2026-12', '{');
  for (let dayCount = 0; dayCount < 5; dayCount += 1) {
    await findButton(/^Trends 2,000/);
    await pressControl('Previous day');
  }
  expect(await findButton(/^Trends Your calories/)).toBeOnTheScreen();
});

test('the month chart averages days from two calendar months', async () => {
  await openFoodTab({ date: '2026-12-20', kcal: 2000 }, { date: YESTERDAY, kcal: 3000 });
  await pressControl(/^Trends/);
  await pressControl('Month', 'radio');
  expect(await screen.findByText('2,500')).toBeOnTheScreen();
});

test('an unreadable month leads to the recovery sheet', async () => {
  const { services } = await openFoodTab();
  services.keyValueStore.values.set('food:2027-01', '{');
  await pressControl('Previous day');
  await pressControl('Review');
  expect(await screen.findByText('Part of your log is damaged')).toBeOnTheScreen();
});
