import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressControl, renderApp } from '../../../../test/support/renderApp';

const TRUNCATED_VALUE = '{"version":1,"data":{"rec';

function renderWithStoredPrograms(storedValue) {
  const services = createFakeServices();
  services.keyValueStore.values.set('programs', storedValue);
  return renderApp({ services });
}

it.each([
  [TRUNCATED_VALUE, 'Part of your log is damaged'],
  ['{"version":2,"data":{}}', 'Update Ironsage'],
])('shows the recovery screen when a launch key holds %s', async (storedValue, expectedTitle) => {
  await renderWithStoredPrograms(storedValue);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('shares the undecoded values on Export raw data', async () => {
  const { services } = await renderWithStoredPrograms(TRUNCATED_VALUE);
  await pressControl('Export raw data');
  await waitFor(() =>
    expect(JSON.parse(services.fileSharing.sharedFiles[0].content)).toEqual({
      programs: TRUNCATED_VALUE,
    }),
  );
});
