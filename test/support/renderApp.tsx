import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestStore, stopStore } from './createTestStore';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app over a real store. `options` are those of `createTestStore`. */
export async function renderApp(options = {}) {
  const { store, services, database } = await createTestStore(options);
  await render(<App store={store} services={services} initialMetrics={PHONE_METRICS} />);
  return { store, services, database, user: userEvent.setup() };
}

/** Kills `app` and launches it again from its storage. */
export async function relaunchApp({ store, services }) {
  await screen.unmount();
  await act(() => stopStore(store));
  return renderApp({ services });
}

/** Presses the control that has `role` and the accessible `name`, once it appears. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
