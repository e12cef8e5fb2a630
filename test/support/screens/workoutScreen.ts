import { screen } from '@testing-library/react-native';
import { stopStore } from '../createTestStore';
import { pressControl, renderApp } from '../renderApp';
import { createStoreWithPlan, startPlannedWorkout } from '../store/workoutActions';

/** Renders the Workout screen on the first day of `device`, a result of `createStoreWithPlan`. */
export async function renderWorkout(device) {
  const app = device ?? (await createStoreWithPlan());
  await startPlannedWorkout(app);
  stopStore(app.store);
  const renderedApp = await renderApp({ services: app.services });
  await screen.findByRole('button', { name: 'Minimise workout' });
  return renderedApp;
}

/** Logs each of the sets `setNumbers` with its two taps. */
export async function logSets(...setNumbers) {
  for (const setNumber of setNumbers) {
    await pressControl(new RegExp(`^Set ${setNumber},`));
    await pressControl('Done');
  }
}

export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Renders the Workout screen for a day that has these exercises. */
export async function renderPlannedWorkout(...exerciseOverrides) {
  return renderWorkout(await createStoreWithPlan(exerciseOverrides));
}
