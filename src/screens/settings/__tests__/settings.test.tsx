import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, relaunchApp, renderApp } from '../../../../test/support/renderApp';
import { selectActiveProgram, selectUnits } from '../../../store/log/logSelectors';

async function renderSettings(permission = 'undetermined') {
  const app = await renderApp({ scenario: 'first-workout' });
  app.services.notifications.permission = permission;
  await pressControl('Settings');
  return app;
}

describe('Settings', () => {
  it('saves the selected unit', async () => {
    const { store } = await renderSettings();

    await pressControl('lb', 'radio');

    expect(selectUnits(store.getState())).toBe('lb');
  });

  it.each([/^Sound/, /^Effort prompt/])('keeps %s off after a relaunch', async name => {
    const app = await renderSettings();
    await pressControl(name, 'switch');

    await relaunchApp(app);

    await pressControl('Settings');
    expect(await screen.findByRole('switch', { name })).not.toBeChecked();
  });

  it('moves the plan’s workout when a gym day is replaced', async () => {
    const { store } = await renderSettings();
    await pressControl(/Gym days and hours/);
    await pressControl('Friday', 'checkbox');
    await pressControl('Saturday', 'checkbox');
    await screen.findByText('Lower B moves to Saturday.');

    await pressControl('Save');

    expect(selectActiveProgram(store.getState()).days.at(-1)).toMatchObject({
      name: 'Lower B',
      weekday: 6,
    });
  });

  it('saves gym hours that cross midnight', async () => {
    await renderSettings();
    await pressControl(/Gym days and hours/);
    await fireEvent.changeText(await screen.findByLabelText('Until'), '01:00');

    await pressControl('Save');

    expect(await screen.findByText('Mon, Tue, Thu, Fri · 17:00–01:00')).toBeOnTheScreen();
  });

  it('leaves the plan unchanged when the goal changes', async () => {
    const { store } = await renderSettings();
    const program = selectActiveProgram(store.getState());
    await pressControl(/^Training goal/);
    await pressControl(/Get stronger/, 'radio');

    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: /^Training goal.*Get stronger/ }),
    ).toBeOnTheScreen();
    expect(selectActiveProgram(store.getState())).toBe(program);
  });

  it('shows a saved calorie goal on the nutrition row', async () => {
    await renderSettings();
    await pressControl(/^Nutrition goals/);
    await fireEvent.changeText(await screen.findByLabelText(/^Calories/), '2400');

    await pressControl('Save goals');

    expect(
      await screen.findByRole('button', { name: /^Nutrition goals.*2,400 kcal/ }),
    ).toBeOnTheScreen();
  });

  it('opens the system settings from a denied notification permission', async () => {
    const { services } = await renderSettings('denied');

    await pressControl(/Notifications are off/, 'link');

    expect(services.systemLinks.openedUrls).toEqual(['app-settings:']);
  });

  it('hides the late alert warning once exact alarms are allowed', async () => {
    const { services } = await renderApp({ scenario: 'first-workout' });
    services.notifications.areAlarmsExact = false;
    await pressControl('Settings');
    await pressControl(/Rest alerts may be late/, 'link');
    await act(() => services.lifecycle.emit('background'));

    await act(() => services.lifecycle.emit('active'));

    expect(screen.queryByText('Rest alerts may be late')).not.toBeOnTheScreen();
  });

  it('hides the denial when the app resumes with the permission granted', async () => {
    const { services } = await renderSettings('denied');
    await screen.findByText('Notifications are off');
    await act(() => services.lifecycle.emit('background'));
    services.notifications.permission = 'granted';

    await act(() => services.lifecycle.emit('active'));

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});
