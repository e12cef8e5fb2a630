import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { buildWeight } from '../builders/recordBuilders';
import { pressControl } from '../support/renderApp';
import { completeWorkout, createStoreWithPlan } from '../support/store/workoutActions';
import { logSets, pressControls, renderWorkout } from '../support/screens/workoutScreen';

async function changeRepsOfAllSets(...keys) {
  await pressControls(/^Set 1,/, 'Edit', /^Reps,/, ...keys, 'Confirm');
  await pressControl(/Use for remaining sets/, 'switch');
  await pressControls('Save', /^Set 1,/);
}

describe('acceptance check 3', () => {
  it('shows 62.5 kg × 8 with its reason after 3×12 at RPE 8 with 60 kg', async () => {
    await renderWorkout();
    await changeRepsOfAllSets('1', '2');
    for (const setNumber of [1, 2, 3]) {
      await logSets(setNumber);
      await pressControl('RPE 8', 'radio');
    }

    await pressControl('Finish');

    await screen.findByText('Next time');
    expect(screen.getByRole('button', { name: /^Bench Press/ })).toHaveTextContent(
      /3 × 8 · 62\.5 kgHit 3×12 at RPE 8 → \+2\.5 kg/,
    );
  });
});

describe('acceptance check 4', () => {
  it('resets to 55 kg after three failed sessions at 62.5 kg', async () => {
    const device = await createStoreWithPlan([{ startingWeight: buildWeight(62.5) }]);
    for (const reps of [7, 7]) {
      await completeWorkout(device, { reps });
      device.services.clock.advanceTime(7 * millisecondsInDay);
    }
    await renderWorkout(device);
    await changeRepsOfAllSets('7');
    await logSets(1, 2, 3);

    await pressControl('Finish');

    await screen.findByText('Adjust my plan');
    expect(screen.getByRole('button', { name: /^Bench Press/ })).toHaveTextContent(/3 × 8 · 55 kg/);
  });
});

describe('acceptance check 5', () => {
  it('targets 80, 90 and 100 kg after 20 days away from 100 kg', async () => {
    const device = await createStoreWithPlan([{ startingWeight: buildWeight(100) }]);
    await completeWorkout(device);

    const targetWeights = [];
    for (const dayCount of [20, 3, 3]) {
      device.services.clock.advanceTime(dayCount * millisecondsInDay);
      const session = await completeWorkout(device);
      targetWeights.push(session.exercises[0].plan.target.weight.value);
    }

    expect(targetWeights).toEqual(['80', '90', '100']);
  });
});

describe('acceptance check 6', () => {
  it('logs a set in two taps and shows its rest on the lock screen', async () => {
    const { services } = await renderWorkout();

    await pressControls(/^Set 1,/, 'Done');

    expect(screen.getByRole('button', { name: /^Set 1, logged/ })).toHaveTextContent(/60 kg/);
    expect(services.notifications.permission).toBe('granted');
    expect(services.notifications.restTimer).toEqual({
      endsAt: services.clock.now() + 90_000,
      body: 'Bench Press · 60 kg × 8',
      hasSound: true,
    });
  });
});
