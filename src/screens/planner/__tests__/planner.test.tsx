import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { selectActiveProgram } from '../../../store/log/logSelectors';
import { saveOwnProvider } from '../../../store/planner/ownProviderThunks';

async function renderPlanner(outcome = 'draft') {
  const app = await renderApp({ scenario: 'two-workouts' });
  const network = Object.assign(app.services.plannerNetwork, { outcome });
  await pressControl('Plan', 'tab');
  await pressControl(/AI Planner/);
  await screen.findByText('See the exact text');
  await fillField('Your request', 'Three days');
  return { ...app, network };
}

async function renderWithOwnKey(outcome) {
  const app = await renderPlanner(outcome);
  const connection = {
    presetId: 'custom',
    baseUrl: 'https://llm.example/v1',
    model: 'coach',
    apiKey: 'key',
  };
  await act(() => app.store.dispatch(saveOwnProvider(connection)));
  return app;
}

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('request', () => {
  it('sends exactly the text that the preview shows, and only on Generate', async () => {
    const { network } = await renderPlanner();
    await pressControl(/Goal/, 'checkbox');
    await pressControl('See the exact text');
    const shownText = (await screen.findAllByText(/^\{?"/))
      .map(block => block.props.children)
      .join('');
    await pressControl('Close');

    await pressControl('Generate');

    expect(network.requests.map(({ body }) => JSON.stringify(body))).toEqual([shownText]);
    expect(shownText).not.toContain('"profile"');
  });

  it.each([
    ['unavailable', 'Planner unavailable'],
    ['limit', 'Limit reached'],
    ['unusable', 'That draft wasn’t usable'],
  ])('keeps the text when the outcome is %s', async (outcome, title) => {
    await renderPlanner(outcome);

    await pressControl('Generate');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your request')).toHaveDisplayValue('Three days');
  });

  it('shows the planner as unavailable while the keychain is locked', async () => {
    const { services } = await renderPlanner();
    services.secureStore.isAvailable = false;

    await pressControl('Generate');

    expect(await screen.findByText('Planner unavailable')).toBeOnTheScreen();
  });

  it('replaces Retry with Generate when a part is left out', async () => {
    await renderPlanner('unavailable');
    await pressControl('Generate');
    await screen.findByRole('button', { name: 'Retry' });

    await pressControl(/Lifts/, 'checkbox');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
  });

  it('aborts the request on Cancel', async () => {
    const { network } = await renderPlanner('timeout');
    await pressControl('Generate');

    await pressControl('Cancel');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(network.requests[0].signal.aborted).toBe(true);
  });

  it('disables Generate for text over the limit', async () => {
    await renderPlanner();

    await fillField('Your request', 'x'.repeat(2001));

    expect(screen.getByText(/Use at most 2,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });
});

describe('draft', () => {
  it.each([
    ['Accept', 'Three-Day Full Body'],
    ['Discard', 'Upper / Lower'],
  ])('after %s, the active program is %s', async (label, expected) => {
    const { store } = await renderPlanner();
    await pressControl('Generate');

    await pressControl(label);

    expect(selectActiveProgram(store.getState()).name).toBe(expected);
  });

  it('restores a discarded draft on Undo', async () => {
    await renderPlanner();
    await pressControl('Generate');
    await pressControl('Discard');

    await pressControl('Undo');

    expect(await screen.findByText('Three-Day Full Body')).toBeOnTheScreen();
  });

  it('shows an adjustment as changes', async () => {
    await renderPlanner();
    await pressControl('Adjust my plan');

    await pressControl('Generate');

    expect(await screen.findByText('3 sets → 4 sets')).toBeOnTheScreen();
    expect(screen.getAllByText('No changes')).toHaveLength(3);
  });
});

describe('hosted provider settings', () => {
  async function openProviderSettings(scenario) {
    await renderApp({ scenario });
    await pressControl('Settings');
    await pressControl(/^AI provider/);
    await screen.findByText('Never sent');
  }

  it.each([
    ['first-workout', /Free for 3 more workouts\./],
    ['two-workouts', /Free for 1 more workout\./],
  ])('counts the free workouts and omits Pro in the %s scenario', async (scenario, expected) => {
    await openProviderSettings(scenario);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/\bPro\b/)).toBeNull();
  });

  it('leads to the Pro page after the third workout', async () => {
    await openProviderSettings('trained');

    await pressControl(/^Ironsage Pro/);

    expect(await screen.findByText('Hosted planning needs Pro')).toBeOnTheScreen();
  });
});

describe('own provider', () => {
  it('offers the provider settings when the key is rejected', async () => {
    await renderWithOwnKey('rejected-key');

    await pressControl('Generate');

    expect(await screen.findByRole('button', { name: 'Open provider settings' })).toBeOnTheScreen();
  });

  it('refuses a plain HTTP endpoint at its field', async () => {
    await renderWithOwnKey();
    await pressControl(/llm\.example/);
    await fillField('Endpoint', 'http://llm.example/v1');

    await pressControl('Save');

    expect(await screen.findByText(/Plain HTTP would expose your key/)).toBeOnTheScreen();
  });

  it('saves a preset and returns to the request', async () => {
    await renderWithOwnKey();
    await pressControl(/llm\.example/);
    await pressControl(/Anthropic/, 'radio');
    await fillField('API key', 'second-key');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Anthropic/ })).toBeOnTheScreen();
  });

  it('keeps the typed key when the keychain fails', async () => {
    const { services } = await renderWithOwnKey();
    await pressControl(/llm\.example/);
    await fillField('API key', 'second-key');
    services.secureStore.isAvailable = false;

    await pressControl('Save');

    expect(await screen.findByText('The keychain wasn’t updated')).toBeOnTheScreen();
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('second-key');
  });
});
