import type { DevContext } from '../DevContext';

/**
 * The simulator's counterpart of the preview's query parameters, such as `{ scenario: 'trained' }`.
 * A scenario is seeded once, so reinstall the app to change it.
 */
export const SIMULATOR_PARAMETERS: DevContext['parameters'] = {};
