import { createEmitter } from '../../../src/utils/emitter';

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  const connectivity = {
    isOnline: true,
    setOnline(isOnline: boolean) {
      connectivity.isOnline = isOnline;
      changes.emit(isOnline);
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listener(connectivity.isOnline);
      return changes.subscribe(listener);
    },
  };
  return connectivity;
}
