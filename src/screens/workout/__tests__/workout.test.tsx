import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { buildWeight } from '../../../../test/builders/recordBuilders';
import { pressControl, relaunchApp } from '../../../../test/support/renderApp';
import {
  logSets,
  pressControls,
  renderPlannedWorkout,
  renderWorkout,
} from '../../../../test/support/screens/workoutScreen';
import { deviceSettingsChanged } from '../../../store/device/deviceSettingsSlice';

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function resumeAfter({ clock, lifecycle }, durationMs) {
  clock.advanceTime(durationMs);
  await act(() => lifecycle.emit('active'));
}

describe('sets', () => {
  it('asks for a first weight and carries 233 lb down unchanged', async () => {
    await renderPlannedWorkout({ startingWeight: null, unit: 'lb' });
    await pressControls(/^Set 1,/, 'Done', '2', '3', '3', 'Log set');
    expect(await screen.findByRole('button', { name: /^Set 3,/ })).toHaveTextContent(/233 lb/);
  });

  it.each([
    [/^Weight,/, 'Enter a weight from 0 to 1,000 kg.'],
    [/^Reps,/, 'Enter 0 to 200 reps.'],
  ])('refuses 1001 in the field %s', async (field, expectedMessage) => {
    await renderWorkout();
    await pressControls(/^Set 1,/, 'Edit', field, '1', '0', '0', '1', 'Confirm');
    await expectText(expectedMessage);
  });

  it('logs the set on Retry after a failed save', async () => {
    const { keyValueStore } = (await renderWorkout()).services;
    keyValueStore.remainingWriteCount = 0;
    await logSets(1);
    keyValueStore.remainingWriteCount = Infinity;

    await pressControl('Retry');

    await expectButton(/^Set 1,.*logged/);
  });

  it('returns to the previous exercise on Undo', async () => {
    await renderPlannedWorkout({ setCount: 1 }, { movementId: 'barbell-row' });
    await logSets(1);
    await pressControl('Undo');
    await expectButton('Options for Bench Press');
  });

  it('rates a set with a half step', async () => {
    await renderWorkout();
    await logSets(1);
    await pressControl('RPE 9', 'radio');
    await pressControl('+0.5 RPE', 'checkbox');
    await expectButton(/RPE 9\.5/);
  });

  it('shows no effort keys when the prompt is off', async () => {
    const { store } = await renderWorkout();
    await act(() => store.dispatch(deviceSettingsChanged({ effortPrompt: false })));
    await logSets(1);
    expect(screen.queryByRole('radio', { name: 'RPE 8' })).toBeNull();
  });

  it('logs the time on the stopwatch', async () => {
    const { services } = await renderPlannedWorkout({ movementId: 'plank', startingWeight: null });
    await pressControls(/^Set 1,/, 'Start stopwatch');
    await resumeAfter(services, 47_000);
    await pressControl('Done');
    expect(await screen.findByRole('button', { name: /^Set 1, logged/ })).toHaveTextContent(/47 s/);
  });

  it('logs the stopwatch time of the first attempt on Retry', async () => {
    const { services } = await renderPlannedWorkout({ movementId: 'plank', startingWeight: null });
    await pressControls(/^Set 1,/, 'Start stopwatch');
    await resumeAfter(services, 47_000);
    jest.spyOn(services.keyValueStore, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Done');
    await resumeAfter(services, 5000);

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: /^Set 1, logged/ })).toHaveTextContent(/47 s/);
  });

  it('shows the nearest load after a plate is removed in Bar and plates', async () => {
    await renderPlannedWorkout({ startingWeight: buildWeight(62.5) });
    await pressControls(
      /^Options for/,
      /Bar and plates/,
      'Fewer 1.25 kg plates',
      'Back',
      /^Set 1,/,
    );
    await expectText('Nearest you can load: 60 kg');
  });
});

describe('the workout', () => {
  it('counts an extended rest down from its timestamp', async () => {
    const { services } = await renderWorkout();
    await logSets(1);
    await pressControl('+15 seconds');
    await resumeAfter(services, 30_000);
    await expectText('1:15 of 1:45');
  });

  it('keeps the screen awake except while it is minimised', async () => {
    const { wakeLock } = (await renderWorkout()).services;
    await pressControl('Minimise workout');
    const wasHeldWhileMinimised = wakeLock.isHeld;
    await pressControl(/Return to workout/);
    expect([wasHeldWhileMinimised, wakeLock.isHeld]).toEqual([false, true]);
  });

  it('is discarded when it finishes without a set', async () => {
    await renderWorkout();
    await pressControls('Finish', 'Discard workout');
    await expectButton('Start');
  });

  it('finishes at its last set after being left open', async () => {
    const app = await renderWorkout();
    await resumeAfter(app.services, millisecondsInHour / 2);
    await logSets(1);
    app.services.clock.advanceTime(5 * millisecondsInHour);
    await relaunchApp(app);

    await pressControl('Finish at 18:12');

    await expectText('Next time');
    await expectText('30 min');
  });
});

describe('rest', () => {
  it.each([
    ['denied', true, ['alert']],
    ['denied', false, []],
    ['granted', true, []],
  ])(
    'with notifications %s and sound %s, ends with the sounds %j',
    async (permission, sound, expectedCues) => {
      const { store, services } = await renderWorkout();
      services.notifications.permission = permission;
      await act(() => store.dispatch(deviceSettingsChanged({ sound })));
      await logSets(1);

      await resumeAfter(services, 90_000);

      expect(services.sounds.playedCues).toEqual(expectedCues);
    },
  );

  it('ends with one haptic while another screen is open', async () => {
    const { services } = await renderWorkout();
    await logSets(1);
    await pressControls(/^Options for/, /Bar and plates/);
    await resumeAfter(services, 90_000);
    expect(services.haptics.playedPatterns).toEqual(['medium', 'success']);
  });

  it('takes the length that was set in the exercise menu', async () => {
    await renderWorkout();
    await pressControls(/^Options for/, /Rest between sets/, 'Increase rest', 'Save');
    await logSets(1);
    await expectText('1:45 of 1:45');
  });
});

describe('rendering', () => {
  function listTextElements() {
    return screen.container.queryAll(({ type }) => type === 'Text');
  }

  /** A host element gets a new props object each time that it renders. */
  async function describeRenderedText(action) {
    const previousProps = new Set(listTextElements().map(({ props }) => props));
    await action();
    return listTextElements()
      .filter(({ props }) => !previousProps.has(props))
      .flatMap(({ children }) => children.filter(child => typeof child === 'string'))
      .join(' ')
      .replace(/\s+/g, ' ');
  }

  it('updates only the clocks and countdowns on a tick', async () => {
    const { services } = await renderPlannedWorkout({}, { movementId: 'barbell-row' });
    await logSets(1);
    expect(await describeRenderedText(() => resumeAfter(services, 1000))).toBe(
      'Rest 1:29 · Upper A 00:01 00:01 Rest 1:29 of 1:30',
    );
  });

  it('updates only two rows, the effort keys and the rest when a set is logged', async () => {
    await renderPlannedWorkout({ setCount: 5 }, { movementId: 'barbell-row' });
    await logSets(1);
    await pressControl(/^Set 2,/);
    const expectedTexts = {
      resumeBar: 'Rest 1:30 · Upper A Bench Press · 60 kg × 8 00:00',
      loggedRow: '– 60 kg 8 –',
      effortKeys: 'Effort · optional 6 7 8 9 10 +0.5',
      nextRow: '3 – 60 kg 8 –',
      restBar: 'Rest 1:30 of 1:30',
    };

    const renderedText = await describeRenderedText(() => pressControl('Done'));

    expect(renderedText).toBe(Object.values(expectedTexts).join(' '));
  });
});
