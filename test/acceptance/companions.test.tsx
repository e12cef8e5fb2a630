import { act, screen } from '@testing-library/react-native';
import { buildLogEvent, getPublishedWorkout } from '../support/store/companions';
import { pressControl, renderApp } from '../support/renderApp';
import { logSets, renderWorkout } from '../support/screens/workoutScreen';

// Check 11 is PhotoViewerTests in ios/IronsageKit.

describe('acceptance check 6 on the Live Activity and the watch', () => {
  it('sends the rest and the next set after two taps', async () => {
    const app = await renderWorkout();

    await logSets(1);

    const { exercises, queue, rest } = getPublishedWorkout(app);
    const [loggedSet, nextSet] = exercises[0].sets;
    const now = app.services.clock.now();
    expect(loggedSet.done).toBe(true);
    expect(rest).toEqual({ setId: loggedSet.id, startedAt: now, endsAt: now + 90_000 });
    expect(nextSet).toMatchObject({ id: queue[0].setId, title: 'Set 2 of 3', load: '60 kg' });
  });

  it('shows a set that the watch logged', async () => {
    const app = await renderWorkout();
    const event = buildLogEvent(getPublishedWorkout(app), 0, 0, { reps: 10 });

    await act(() =>
      app.services.companionBridge.receiveEvents({ ...event, timestamp: app.services.clock.now() }),
    );

    expect(await screen.findByRole('button', { name: /^Set 1, logged/ })).toHaveTextContent(
      /60 kg\D*10/,
    );
  });
});

describe('widget and Live Activity links', () => {
  it.each(['ironsage://today', 'ironsage://workout'])(
    '%s opens Today when no workout is in progress',
    async url => {
      const { services } = await renderApp({ scenario: 'first-workout' });
      await pressControl('Plan', 'tab');

      await act(() => services.appLinks.emit(url));

      expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
    },
  );

  it('ironsage://workout opens the minimised workout', async () => {
    const { services } = await renderWorkout();
    await pressControl('Minimise workout');

    await act(() => services.appLinks.emit('ironsage://workout'));

    expect(await screen.findByRole('button', { name: 'Minimise workout' })).toBeOnTheScreen();
  });

  it('any other link leaves the screen unchanged', async () => {
    const { services } = await renderWorkout();

    await act(() => services.appLinks.emit('ironsage://photos'));

    expect(screen.getByRole('button', { name: 'Minimise workout' })).toBeOnTheScreen();
  });
});
