import { fireEvent, screen } from '@testing-library/react-native';
import { addFoodEntries } from '../../../src/store/food/foodThunks';
import { buildFoodEntry } from '../../builders/foodBuilders';
import { createTestStore, stopStore } from '../createTestStore';
import { pressControl, renderApp } from '../renderApp';

/** Opens the Food tab over one entry for each of `entryOverrides`. */
export async function openFoodTab(...entryOverrides) {
  const { store, services } = await createTestStore({ scenario: 'no-plan' });
  await store.dispatch(addFoodEntries(entryOverrides.map(buildFoodEntry)));
  stopStore(store);
  const app = await renderApp({ services });
  await pressControl('Food', 'tab');
  await findButton('Add food to breakfast');
  return app;
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSearch(query) {
  await fillField('Search foods', query);
  await fireEvent(screen.getByLabelText('Search foods'), 'submitEditing');
}
