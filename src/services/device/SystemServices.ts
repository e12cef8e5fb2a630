import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { FileSharing } from './FileSharing';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { Notifications } from './Notifications';
import type { SecureStore } from './SecureStore';
import type { Sounds } from './Sounds';
import type { SystemLinks } from './SystemLinks';
import type { WakeLock } from './WakeLock';

/** The device services that several features use. */
export interface SystemServices {
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a unique id. Ids sort in creation order, so they are not secrets. */
  createId(): string;
  fileSharing: FileSharing;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  notifications: Notifications;
  secureStore: SecureStore;
  sounds: Sounds;
  systemLinks: SystemLinks;
  wakeLock: WakeLock;
}
