import { AppState } from 'react-native';
import { createDeviceLifecycle } from '../lifecycle';

const HERMES_CACHE_SIZE = 32;
const HERMES_MERGE_INTERVAL_MS = 19 * 86_400_000;

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

afterEach(() => jest.restoreAllMocks());

it('reports only the lifecycle states', () => {
  const states = [];
  createDeviceLifecycle().subscribe(state => states.push(state));

  ['inactive', 'background', 'unknown', 'active'].forEach(emitAppState);

  expect(states).toEqual(['inactive', 'background', 'active']);
});

it('overflows the time zone cache of Hermes before it reports a resume', () => {
  const lookups = jest.spyOn(Date.prototype, 'getTimezoneOffset').mock;
  let cacheEntryCount = 0;
  createDeviceLifecycle().subscribe(() => {
    cacheEntryCount = lookups.contexts.filter(
      (date, index, dates) => date - dates[index - 1] > HERMES_MERGE_INTERVAL_MS,
    ).length;
  });

  emitAppState('active');

  expect(cacheEntryCount).toBeGreaterThan(HERMES_CACHE_SIZE);
});
