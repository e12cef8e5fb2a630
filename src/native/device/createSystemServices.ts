import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import { v7 as createUuid } from 'uuid';
import type { SystemServices } from '../../services/device/SystemServices';
import { deviceConnectivity } from './connectivity';
import { deviceFileSharing } from './fileSharing';
import { deviceHaptics } from './haptics';
import { createDeviceLifecycle } from './lifecycle';
import { deviceNotifications } from './notifications';
import { deviceSecureStore } from './secureStore';
import { deviceSounds } from './sounds';

export function createSystemServices(): SystemServices {
  return {
    clock: { now: Date.now },
    connectivity: deviceConnectivity,
    createId: () => createUuid(),
    fileSharing: deviceFileSharing,
    haptics: deviceHaptics,
    keyValueStore: createAsyncStorage('ironsage'),
    lifecycle: createDeviceLifecycle(),
    notifications: deviceNotifications,
    secureStore: deviceSecureStore,
    sounds: deviceSounds,
    systemLinks: {
      openSettings: () => Linking.openSettings(),
      openUrl: url => Linking.openURL(url),
    },
    wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
  };
}
