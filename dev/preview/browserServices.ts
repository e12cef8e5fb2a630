import type { Connectivity } from '../../src/services/device/Connectivity';
import type { FileSharing } from '../../src/services/device/FileSharing';
import type { Lifecycle } from '../../src/services/device/Lifecycle';

function subscribeToEvents(eventTypes: string[], listener: () => void): () => void {
  eventTypes.forEach(type => window.addEventListener(type, listener));
  return () => eventTypes.forEach(type => window.removeEventListener(type, listener));
}

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
  },
};

export const browserLifecycle: Lifecycle = {
  subscribe: listener =>
    subscribeToEvents(['visibilitychange'], () =>
      listener(document.hidden ? 'background' : 'active'),
    ),
};

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareTextFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    return 'shared';
  },
};
