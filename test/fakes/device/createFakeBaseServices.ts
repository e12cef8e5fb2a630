import { createElement } from 'react';
import { v7 as createUuid } from 'uuid';
import type { DateTimePickerProps } from '../../../src/services/device/DateTimePicker';
import type { TextFile } from '../../../src/services/device/FileSharing';
import type { HapticPattern } from '../../../src/services/device/Haptics';
import type { LifecycleState } from '../../../src/services/device/Lifecycle';
import type { SoundCue } from '../../../src/services/device/Sounds';
import { createEmitter } from '../../../src/utils/emitter';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSecureStore } from './fakeSecureStore';

/** A Monday, inside the default gym hours. */
const DEFAULT_TIME = '2027-01-11T17:42:00';

/** A test finds it by `label` and picks a value with `fireEvent.changeText`. */
function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return createElement('TextInput', { 'aria-label': label, value, onChangeText: onChange });
}

export function createFakeBaseServices() {
  const wakeLock = {
    isHeld: false,
    acquire() {
      wakeLock.isHeld = true;
    },
    release() {
      wakeLock.isHeld = false;
    },
  };
  const sharedFiles: TextFile[] = [];
  const playedPatterns: HapticPattern[] = [];
  const playedCues: Array<SoundCue | 'alert'> = [];
  const openedUrls: string[] = [];

  return {
    clock: createFakeClock(DEFAULT_TIME),
    config: {
      version: '1.0.0',
      apiBaseUrl: 'http://127.0.0.1:5055',
      contactAddress: 'support@ironsage.example',
    },
    connectivity: createFakeConnectivity(),
    createId: () => createUuid(),
    DateTimePicker: FakeDateTimePicker,
    fileSharing: {
      sharedFiles,
      async shareTextFile(file: TextFile): Promise<'shared' | 'cancelled'> {
        sharedFiles.push(file);
        return 'shared';
      },
    },
    haptics: { playedPatterns, play: (pattern: HapticPattern) => playedPatterns.push(pattern) },
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createEmitter<LifecycleState>(),
    notifications: createFakeNotifications(),
    secureStore: createFakeSecureStore(),
    sounds: {
      playedCues,
      play: (cue: SoundCue) => playedCues.push(cue),
      playAlert: () => playedCues.push('alert'),
    },
    systemLinks: {
      openedUrls,
      async openSettings() {
        openedUrls.push('app-settings:');
      },
      async openUrl(url: string) {
        openedUrls.push(url);
      },
    },
    wakeLock,
  };
}

export type FakeBaseServices = ReturnType<typeof createFakeBaseServices>;
