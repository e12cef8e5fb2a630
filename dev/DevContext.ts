import type { KeyValueStore } from '../src/services/device/KeyValueStore';
import type { BaseServices } from '../src/services/Services';

/** What a feature builds its stand-ins from. */
export interface DevContext {
  base: BaseServices;
  /** The preview's query parameters, such as `{ camera: 'denied' }`. */
  parameters: Partial<Record<string, string>>;
  /** Where a stand-in keeps state across reloads. It is separate from the app's storage. */
  standInStore: KeyValueStore;
}
