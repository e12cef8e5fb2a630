import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  createMovement,
  fillField,
  matchThumbnailRow,
  pressButtons,
  renderPlanTab,
} from '../../../../test/support/screens/planControls';
import { pressControl } from '../../../../test/support/renderApp';
import { removeDay } from '../../../domain/program/editing/programEdits';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import { planDay } from '../../../domain/session/plannedExercise';
import { selectActiveProgram, selectTrainingContext } from '../../../store/log/logSelectors';
import { editProgram } from '../../../store/plan/programThunks';
import { selectActiveWorkout } from '../../../store/workout/workoutSlice';

// Reanimated follows the scroll offset by native tag, which the preset's ScrollView lacks.
const SCROLL_VIEW_TAG = 1;
ScrollView.prototype.getScrollableNode.mockReturnValue(SCROLL_VIEW_TAG);

describe('programs', () => {
  test('starting a template shows its days', async () => {
    await renderPlanTab('no-plan');
    await pressButtons('New program', /^Full Body/, 'Start this program');
    expect(
      await screen.findByRole('button', { name: matchThumbnailRow('Full Body C') }),
    ).toBeOnTheScreen();
  });

  test('saving a template for later leaves it inactive', async () => {
    await renderPlanTab();
    await pressButtons('New program', /^5×5/, 'Save for later');
    expect(await screen.findByText('Not active')).toBeOnTheScreen();
  });

  test('creating a blank program without a name shows an error', async () => {
    await renderPlanTab('no-plan');
    await pressButtons('New program', /^Blank program/, 'Create program');
    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test('renaming shows the trimmed name', async () => {
    await renderPlanTab();
    await pressButtons('Program options', 'Rename');
    await fillField('Program name', ' Winter block ');
    await pressButtons('Save name');
    expect(await screen.findByRole('heading', { name: 'Winter block' })).toBeOnTheScreen();
  });

  test('activating a duplicate lists the original under other programs', async () => {
    await renderPlanTab();
    await pressButtons(
      'Program options',
      'Duplicate',
      'Make this my active program',
      /^Other programs/,
    );
    expect(
      await screen.findByRole('button', { name: /^Upper \/ Lower ?Upper A/ }),
    ).toBeOnTheScreen();
  });

  test('deleting the active program shows the empty state', async () => {
    await renderPlanTab();
    await pressButtons('Program options', 'Delete program', 'Delete');
    expect(await screen.findByText('No active program')).toBeOnTheScreen();
  });
});

test('a starting weight typed for a trained exercise becomes its target', async () => {
  const { store } = await renderPlanTab('two-workouts');
  await pressButtons(matchThumbnailRow('Lower B'), /^Leg Press/);
  await fillField('Starting weight', '35');
  await pressButtons('Done', 'Save');
  await screen.findByRole('button', { name: 'Program options' });
  const day = selectActiveProgram(store.getState()).days.at(-1);
  const { plan } = planDay(selectTrainingContext(store.getState()), day, '2027-01-11').find(
    ({ movement }) => movement.id === 'leg-press',
  );
  expect(formatTarget(plan)).toMatch(/· 35 kg$/);
});

describe('day editor', () => {
  let app;

  const getDays = () => selectActiveProgram(app.store.getState()).days;
  const listExerciseNames = () =>
    screen
      .getAllByLabelText(/^Options for /)
      .map(button => button.props.accessibilityLabel.replace('Options for ', ''));

  async function saveDay(buttonName = 'Save') {
    await pressButtons(buttonName);
    await screen.findByRole('button', { name: 'Program options' });
  }

  beforeEach(async () => {
    app = await renderPlanTab();
    await pressButtons(matchThumbnailRow('Upper A'));
  });

  test('going back with unsaved changes asks first', async () => {
    await fillField('Name', 'Push');
    await pressButtons('Back', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Push');
  });

  test('discarding changes returns to the unchanged plan', async () => {
    await fillField('Name', 'Push');
    await pressButtons('Back', 'Discard changes');
    expect(
      await screen.findByRole('button', { name: matchThumbnailRow('Upper A') }),
    ).toBeOnTheScreen();
  });

  test('saving an 81-character name shows an error', async () => {
    await fillField('Name', 'x'.repeat(81));
    await pressButtons('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 80 characters.');
  });

  test('retrying a failed save stores the edits', async () => {
    await fillField('Name', 'Push ');
    app.services.keyValueStore.remainingWriteCount = 0;
    await pressButtons('Save');
    await screen.findByText(/Couldn’t save/);
    app.services.keyValueStore.remainingWriteCount = Infinity;
    await saveDay('Retry');
    expect(getDays()[0].name).toBe('Push');
  });

  test('raising the maximum clears the error at the minimum', async () => {
    await pressButtons(/^Bench Press/);
    await fillField('Min reps', '15');
    await pressButtons('Done');
    await screen.findByText('The minimum can’t be above the maximum.');
    await fillField('Max reps', '20');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('switching the unit converts the increment and keeps a typed weight', async () => {
    await pressButtons(/^Bench Press/);
    await fillField('Starting weight', '135');
    await pressControl('lb', 'radio');
    const values = ['Starting weight', 'Increment'].map(
      label => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['135', '5']);
  });

  test('adding an exercise appends it', async () => {
    await pressButtons('Add exercise');
    await fillField('Search exercises', 'rdl');
    await pressControl(matchThumbnailRow('Romanian Deadlift'), 'checkbox');
    await pressButtons('Add 1 exercise');
    expect(listExerciseNames().at(-1)).toBe('Romanian Deadlift');
  });

  test.each([
    [['Move down'], ['Barbell Row', 'Bench Press']],
    [['Remove from this day'], ['Barbell Row', 'Overhead Press']],
    [
      ['Swap exercise', matchThumbnailRow('Dumbbell Bench Press')],
      ['Dumbbell Bench Press', 'Barbell Row'],
    ],
  ])('choosing %p from the menu starts the day with %p', async (buttonNames, expected) => {
    await pressButtons('Options for Bench Press', ...buttonNames);
    expect(listExerciseNames().slice(0, 2)).toEqual(expected);
  });

  test('pairing with the suggested antagonist saves the pair', async () => {
    await pressButtons('Options for Dumbbell Curl', 'Pair as a superset', /Antagonist$/);
    await saveDay();
    expect(getDays()[0].pairs).toContainEqual(getDays()[0].exerciseIds.slice(-2));
  });

  test('moving a partner to another day saves no pair', async () => {
    await pressButtons('Options for Lat Pulldown', /^Move to another day/, /^Lower A/);
    await saveDay();
    expect(getDays()[0].pairs).toEqual([]);
  });

  test('turning sharing off leaves the exercise on the other day only', async () => {
    const [exerciseId] = getDays()[0].exerciseIds;
    await pressButtons(
      'Options for Bench Press',
      'Share with another day',
      /^Lower A/,
      /^Bench Press.*Also on Lower A/,
    );
    await pressControl(/^Shared with Lower A/, 'switch');
    await pressButtons('Done');
    await saveDay();
    expect(getDays().filter(day => day.exerciseIds.includes(exerciseId))).toMatchObject([
      { name: 'Lower A' },
    ]);
  });

  test('saving omits an added custom movement that was deleted since', async () => {
    const { exerciseIds } = getDays()[0];
    await pressButtons('Add exercise');
    await createMovement('Kelso Shrug');
    await pressButtons('Add 1 exercise', 'Options for Kelso Shrug', 'About this exercise');
    await pressButtons('Exercise options', 'Delete exercise', 'Delete');
    await saveDay();
    expect(getDays()[0].exerciseIds).toEqual(exerciseIds);
  });

  test('starting the workout opens a session of the day', async () => {
    await pressButtons('Start workout');
    await screen.findByRole('button', { name: 'Finish' });
    expect(selectActiveWorkout(app.store.getState()).session.programDayId).toBe(getDays()[0].id);
  });

  test('a deletion from another device replaces the editor with a notice', async () => {
    const { id, days } = selectActiveProgram(app.store.getState());
    await act(() =>
      app.store.dispatch(editProgram(id, [records => removeDay(records, days[0].id)])),
    );
    expect(await screen.findByText('Day deleted')).toBeOnTheScreen();
  });

  test('deleting the day removes it from the plan', async () => {
    await pressButtons('Delete day');
    await saveDay('Delete');
    expect(getDays().map(day => day.name)).toEqual(['Lower A', 'Upper B', 'Lower B']);
  });
});
