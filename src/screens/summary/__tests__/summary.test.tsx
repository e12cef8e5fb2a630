import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { pressControl } from '../../../../test/support/renderApp';
import {
  completeWorkout,
  createStoreWithPlan,
} from '../../../../test/support/store/workoutActions';
import {
  logSets,
  pressControls,
  renderPlannedWorkout,
  renderWorkout,
} from '../../../../test/support/screens/workoutScreen';

describe('the Summary', () => {
  it('shows a record and the workout note', async () => {
    const device = await createStoreWithPlan();
    await completeWorkout(device, { reps: 12 });
    device.services.clock.advanceTime(millisecondsInWeek);
    await renderWorkout(device);
    await pressControls('Overview', /Workout note/);
    await fireEvent.changeText(await screen.findByLabelText('Note'), 'Felt strong');
    await pressControl('Save note');
    await logSets(1);

    await pressControls('Finish', 'Finish anyway');

    expect(await screen.findByText('Record · heaviest weight')).toBeOnTheScreen();
    expect(await screen.findByText('Felt strong')).toBeOnTheScreen();
  });

  it('holds the target of an exercise marked Just today', async () => {
    await renderPlannedWorkout({ setCount: 1 });
    await logSets(1);
    await pressControls('Finish', /^Just today/);
    await pressControl(/Bench Press/, 'switch');
    expect(await screen.findByText('Next time 1 × 8 · 60 kg')).toBeOnTheScreen();
  });

  it('continues from a lighter weight when its offer is accepted', async () => {
    await renderPlannedWorkout({ setCount: 1 });
    await pressControls(
      /^Set 1,/,
      'Edit',
      /^Weight,/,
      '4',
      '0',
      'Confirm',
      'Save',
      'Done',
      'Finish',
    );
    await pressControl('Continue from 40 kg');
    expect(await screen.findByText('1 × 8 · 40 kg')).toBeOnTheScreen();
  });
});

describe('reading the saved workout', () => {
  /** Finishes a workout. Afterwards, each read of a key that starts with `prefix` awaits `beforeRead`. */
  async function finishWithReadHook(prefix, beforeRead) {
    const { services, database } = await renderPlannedWorkout({ setCount: 1 });
    const { getItem } = services.keyValueStore;
    await logSets(1);
    database.subscribeToWrites(() => {
      services.keyValueStore.getItem = async key => {
        if (key.startsWith(prefix)) {
          await beforeRead();
        }
        return getItem(key);
      };
    });
    await pressControl('Finish');
  }

  it('shows a skeleton until the read resolves', async () => {
    let resolveRead;
    const pendingRead = new Promise(resolve => (resolveRead = resolve));
    await finishWithReadHook('sessions:', () => pendingRead);
    const skeleton = await screen.findByLabelText('Loading your summary');

    await act(() => resolveRead());

    await screen.findByText('Next time');
    expect(skeleton).not.toBeOnTheScreen();
  });

  it.each(['sessions:', 'improvements'])(
    'recovers on Try again after a failed read of %s',
    async prefix => {
      const beforeRead = jest.fn().mockRejectedValue(new Error('Simulated read failure'));
      await finishWithReadHook(prefix, beforeRead);
      await screen.findByText('Couldn’t show the summary');
      beforeRead.mockReset();

      await pressControl('Retry');

      expect(await screen.findByText('Next time')).toBeOnTheScreen();
    },
  );
});
