import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { openSegment } from '../../../../test/support/screens/progressActions';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { getMonth } from '../../../domain/calendar/localDate';
import { collections } from '../../../storage/records/collections';
import { readRecords } from '../../../storage/records/readRecords';
import { saveSession } from '../../../store/progress/sessionThunks';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';

async function openSession() {
  const app = await openSegment('History');
  await pressControl(/^Thursday 7 January, trained/);
  return app;
}

async function readSessionOn({ database }, date) {
  const sessions = await readRecords(database, collections.sessions, getMonth(date));
  return sessions.find(session => session.date === date);
}

describe('History', () => {
  it('reads only the months on screen out of ten years', async () => {
    const { services } = await openSegment('Exercises', 'ten-years');
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');
    await pressControl('History', 'radio');
    await pressControl('Previous month');
    await screen.findByRole('button', { name: /^Monday 7 December, trained/ });
    expect(getItem.mock.calls.flat().sort()).toEqual([
      'improvements:2026-12',
      'improvements:2027-01',
      'sessions:2026-12',
      'sessions:2027-01',
    ]);
  });

  describe('with a damaged month', () => {
    beforeEach(async () => {
      const { services } = await openSegment('History', 'trained');
      services.keyValueStore.values.set('sessions:2026-12', '{');
      await pressControl('Previous month');
    });

    it('offers recovery', async () => {
      await pressControl('Review');
      expect(await screen.findByText('Part of your log is damaged')).toBeOnTheScreen();
    });

    it('shows the month before it', async () => {
      await pressControl('Previous month');
      expect(
        await screen.findByRole('button', { name: /^Monday 2 November, trained/ }),
      ).toBeOnTheScreen();
    });
  });

  it('leads from an empty month to the latest month with a workout', async () => {
    const { services } = await renderApp({ scenario: 'two-workouts' });
    await act(() => services.clock.advanceTime(60 * millisecondsInDay));
    await pressControl('Progress', 'tab');
    await pressControl('History', 'radio');
    await pressControl('Show January 2027');
    expect(await screen.findByText('2 workouts')).toBeOnTheScreen();
  });

  it('logs a past workout on a tapped day', async () => {
    await openSegment('History');
    await pressControl('Saturday 2 January');
    await pressControl(/^Upper B\s*\d+ exercises/);
    await pressControl('Save workout');
    expect(
      await screen.findByRole('button', { name: /^Saturday 2 January, trained/ }),
    ).toBeOnTheScreen();
  });

  it('refuses a past workout that lacks a weight', async () => {
    await openSegment('History', 'first-workout');
    await pressControl('Log a past workout');
    await pressControl(/^Upper A/);
    await pressControl('Save workout');
    expect(await screen.findByText(/^Enter a weight for Bench Press/)).toBeOnTheScreen();
  });
});

describe('Session detail', () => {
  it('names the target that an edit changed', async () => {
    await openSession();
    await pressControl(/^Set 1.*Edit Bench Press/);
    await pressControl('Remove set');
    expect(await screen.findByText(/Next Bench Press: \d+ → \d+ reps/)).toBeOnTheScreen();
  });

  it('starts no workout or rest timer when a set is added', async () => {
    const { store } = await openSession();
    await pressControl('Add set to Bench Press');
    await pressControl('Save');
    await screen.findByText(/^Set saved/);
    expect(selectActiveWorkout(store.getState())).toBeNull();
  });

  it('saves an added exercise with its first set', async () => {
    const app = await openSession();
    await pressControl('Add exercise');
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'side plank');
    await pressControl(/Side Plank/);
    await pressControl('Save');
    await screen.findByText(/^Set saved/);
    expect((await readSessionOn(app, '2027-01-07')).exercises.at(-1)).toMatchObject({
      name: 'Side Plank',
      sets: [{ done: true }],
    });
  });

  it('keeps the note in the form when the save fails', async () => {
    const { services } = await openSession();
    await pressControl('Edit date and note');
    await fireEvent.changeText(await screen.findByLabelText('Note'), 'Slept badly');
    services.keyValueStore.remainingWriteCount = 0;
    await pressControl('Save');
    await screen.findByText(/^Couldn’t save/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
  });

  it('keeps a note that changes elsewhere while the workout is being renamed', async () => {
    const app = await openSession();
    await pressControl('Edit date and note');
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Push');
    const session = await readSessionOn(app, '2027-01-07');
    await act(() => app.store.dispatch(saveSession({ ...session, note: 'From the tablet' })));
    await pressControl('Save');
    await screen.findByText('Details saved');
    expect(await readSessionOn(app, '2027-01-07')).toMatchObject({
      name: 'Push',
      note: 'From the tablet',
    });
  });

  it.each([
    ['Workout options', 'Delete workout'],
    ['Bench Press options', 'Remove exercise'],
  ])('restores the session with Undo after %s, %s', async (menuLabel, actionLabel) => {
    const app = await openSession();
    const original = await readSessionOn(app, '2027-01-07');
    await pressControl(menuLabel);
    await pressControl(actionLabel);
    await pressControl('Undo');
    await waitFor(async () =>
      expect(await readSessionOn(app, '2027-01-07')).toEqual({
        ...original,
        updatedAt: original.updatedAt + 2,
      }),
    );
  });

  it('withdraws Undo when the session changes elsewhere', async () => {
    const app = await openSession();
    await pressControl('Bench Press options');
    await pressControl('Remove exercise');
    await screen.findByRole('button', { name: 'Undo' });
    const session = await readSessionOn(app, '2027-01-07');
    await act(() => app.store.dispatch(saveSession({ ...session, note: 'From the tablet' })));
    await screen.findByText('From the tablet');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('repeats the workout', async () => {
    const { store } = await openSession();
    await pressControl('Workout options');
    await pressControl(/^Repeat workout/);
    await waitFor(() =>
      expect(selectActiveWorkout(store.getState())?.session.name).toBe('Upper B'),
    );
  });
});
