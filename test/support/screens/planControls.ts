import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';

export async function renderPlanTab(scenario = 'first-workout') {
  const app = await renderApp({ scenario });
  await pressControl('Plan', 'tab');
  return app;
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function createMovement(name) {
  await pressButtons('New exercise');
  await fillField('Exercise name', name);
  await pressControl('Traps', 'checkbox');
  await pressControl('Bands', 'radio');
  await pressButtons('Save exercise');
}

/** Testing Library includes the hidden label of a row's body thumbnail in the row's name. */
export function matchThumbnailRow(label) {
  return new RegExp(`^male-body-(front|back) ?${label}`);
}
