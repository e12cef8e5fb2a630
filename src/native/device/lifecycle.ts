import { AppState } from 'react-native';
import type { Lifecycle, LifecycleState } from '../../services/device/Lifecycle';
import { createEmitter } from '../../utils/emitter';
import { evictTimeZoneCache } from './timeZoneCache';

export function createDeviceLifecycle(): Lifecycle {
  const emitter = createEmitter<LifecycleState>();
  AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'inactive' || state === 'background') {
      // Listeners read the local date, and the time zone can change while the app is suspended.
      evictTimeZoneCache();
      emitter.emit(state);
    }
  });
  return emitter;
}
