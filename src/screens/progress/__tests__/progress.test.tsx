import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWeight } from '../../../../test/builders/recordBuilders';
import { openSegment } from '../../../../test/support/screens/progressActions';
import { pressControl } from '../../../../test/support/renderApp';
import { listDates } from '../../../domain/calendar/localDate';
import { saveBodyWeight } from '../../../store/progress/bodyWeightThunks';

async function logWeight(text) {
  await pressControl('Body weight');
  await screen.findByText('No weigh-ins yet');
  await pressControl('Log weight');
  await fireEvent.changeText(await screen.findByLabelText('Weight'), text);
  await pressControl('Save');
}

describe('Overview', () => {
  it('shows the weeks trained in a row', async () => {
    await openSegment('Overview', 'trained');
    expect(await screen.findByText('26 weeks in a row')).toBeOnTheScreen();
  });
});

describe('the exercise list', () => {
  it('shows less assistance as progress', async () => {
    await openSegment('Exercises', 'trained');
    await fireEvent.changeText(screen.getByLabelText('Search your exercises'), 'assisted dip');
    expect(await screen.findByLabelText(/^Up \d+%/)).toBeOnTheScreen();
  });
});

describe('the exercise page', () => {
  beforeEach(async () => {
    await openSegment('Exercises', 'trained');
    await fireEvent.changeText(screen.getByLabelText('Search your exercises'), 'barbell row');
    await pressControl(/^Barbell Row/);
    await fireEvent(await screen.findByTestId('chart-surface'), 'layout', {
      nativeEvent: { layout: { width: 324 } },
    });
  });

  it('selects the previous session with a button', async () => {
    await pressControl('Previous session');
    expect(screen.getByText('Monday 28 December')).toBeOnTheScreen();
  });

  it('selects the previous session with a screen reader adjustment', async () => {
    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: /^Monday 28 December 2026/,
    });
  });
});

describe('Body weight', () => {
  let store;
  let services;

  function saveWeight(date, weightKg) {
    return act(() => store.dispatch(saveBodyWeight({ date, weight: buildWeight(weightKg) })));
  }

  beforeEach(async () => {
    ({ store, services } = await openSegment('Overview', 'no-plan'));
  });

  it('reads only the keys of the last three months when it opens', async () => {
    await saveWeight('2026-09-30', 82);
    for (const date of listDates('2026-12-20', 20)) {
      await saveWeight(date, 80);
    }
    await screen.findByRole('button', { name: /^Body weight 80/ });
    services.keyValueStore.readKeys = [];
    await pressControl('Body weight');
    await screen.findByText('7-day avg');
    expect(services.keyValueStore.readKeys).toEqual(['bodyWeights:2026-12', 'bodyWeights:2027-01']);
  });

  it('shows an out-of-range weight as an error at the field', async () => {
    await logWeight('784');
    expect(await screen.findByText(/^Enter a weight from 20 to 500 kg/)).toBeOnTheScreen();
  });

  it('edits a weigh-in that is dated tomorrow after a flight west', async () => {
    await saveWeight('2027-01-12', 80);
    await pressControl('Body weight');
    await pressControl(/^Tue 12 Jan/);
    await fireEvent.changeText(await screen.findByLabelText('Weight'), '79');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: /^Tue 12 Jan\s*79/ })).toBeOnTheScreen();
  });

  it('keeps another weigh-in of the same date when a deletion is undone', async () => {
    await logWeight('78.4');
    await pressControl(/^Mon 11 Jan/);
    await pressControl('Delete weigh-in');
    await saveWeight('2027-01-11', 79);
    await pressControl('Undo');
    await screen.findByRole('button', { name: /^Mon 11 Jan\s*78\.4/ });
    expect(screen.getByRole('button', { name: /^Mon 11 Jan\s*79/ })).toBeOnTheScreen();
  });

  it('restores a deleted weigh-in with Undo', async () => {
    await logWeight('78.4');
    await pressControl(/^Mon 11 Jan/);
    await pressControl('Delete weigh-in');
    await screen.findByText('No weigh-ins yet');
    await pressControl('Undo');
    expect(await screen.findByRole('button', { name: /^Mon 11 Jan\s*78\.4/ })).toBeOnTheScreen();
  });
});
