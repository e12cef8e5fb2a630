import { Linking } from 'react-native';
import type { AppLinks, CompanionServices } from '../../services/companions/CompanionServices';
import NativeCompanions from '../specs/NativeCompanions';

function createAppLinks(): AppLinks {
  let hasReadInitialUrl = false;
  return {
    subscribe(listener) {
      if (!hasReadInitialUrl) {
        hasReadInitialUrl = true;
        void Linking.getInitialURL().then(url => url && listener(url));
      }
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}

export function createCompanionServices(): CompanionServices {
  return {
    appLinks: createAppLinks(),
    companionBridge: {
      publishWorkout: snapshotJson => NativeCompanions.publishWorkout(snapshotJson),
      publishSchedule: snapshotJson => NativeCompanions.publishSchedule(snapshotJson),
      readInbox: () => NativeCompanions.readInbox(),
      acknowledgeEvents: eventIds => NativeCompanions.acknowledgeEvents(eventIds),
      subscribeToInbox: listener => NativeCompanions.onInboxChanged(listener),
    },
  };
}
