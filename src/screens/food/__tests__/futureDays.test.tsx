import { screen } from '@testing-library/react-native';
import { findButton, openFoodTab } from '../../../../test/support/screens/foodActions';
import { pressControl } from '../../../../test/support/renderApp';

test('the date picker opens tomorrow', async () => {
  await openFoodTab();
  await pressControl(/^Today ·/);
  await pressControl('Go to tomorrow');
  expect(await findButton('Tomorrow · Tue 12 Jan')).toBeOnTheScreen();
});

test('the next day is disabled 14 days ahead', async () => {
  await openFoodTab();
  for (let dayCount = 0; dayCount < 14; dayCount += 1) {
    await pressControl('Next day');
  }
  await findButton('Monday · 25 Jan 2027');
  expect(await findButton('Next day')).toBeDisabled();
});

test('an entry moved to tomorrow counts as planned', async () => {
  await openFoodTab({ meal: 'breakfast' });
  await pressControl(/^Chilli con carne/);
  await pressControl('Next day for this entry');
  await pressControl('Save');
  await findButton(/^0 kcal eaten/);
  await pressControl('Next day');
  expect(await findButton(/^270 kcal planned/)).toBeOnTheScreen();
});

test('a future day offers no water', async () => {
  await openFoodTab();
  await pressControl('Next day');
  await findButton(/^0 kcal planned/);
  expect(screen.queryByRole('button', { name: 'Add 250 ml of water' })).toBeNull();
});

describe('with food planned for tomorrow', () => {
  beforeEach(async () => {
    await openFoodTab({ date: '2027-01-05', kcal: 2000 }, { date: '2027-01-12', kcal: 500 });
    await pressControl('Next day');
    await findButton(/^500 kcal planned/);
  });

  test('the week card averages the seven days up to today', async () => {
    expect(await findButton(/^Trends 2,000/)).toBeOnTheScreen();
  });

  test('the trends end today', async () => {
    await pressControl(/^Trends/);
    expect(await screen.findByText('5 Jan – 11 Jan 2027')).toBeOnTheScreen();
  });

  test('the card on Today leaves it out', async () => {
    await pressControl('Today', 'tab');
    expect(await findButton(/^Nutrition 0 /)).toBeOnTheScreen();
  });
});
