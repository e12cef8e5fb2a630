import { act, screen } from '@testing-library/react-native';
import { findButton, openFoodTab, submitSearch } from '../support/screens/foodActions';
import { pressControl } from '../support/renderApp';

describe('acceptance check 10', () => {
  test('a food search while offline shows the offline message and sends nothing', async () => {
    const { services } = await openFoodTab();
    await act(() => services.connectivity.setOnline(false));
    await pressControl('Add food');
    await submitSearch('chilli');

    expect(screen.getByText('Offline – food search unavailable')).toBeOnTheScreen();
    expect(services.foodSearch.queries).toEqual([]);
  });

  test('adding 2 servings while online doubles the per-serving values in the totals', async () => {
    await openFoodTab();
    await pressControl('Add food');
    await submitSearch('chilli');
    await pressControl(/^Chilli con carne.*1 serving · 270 kcal/);
    await pressControl('Increase servings');
    await pressControl('Add to dinner');

    expect(
      await findButton(/^540 ?kcal eaten.*Protein ?42 +g ?Carbs ?48 +g ?Fat ?20 +g/),
    ).toBeOnTheScreen();
  });
});
