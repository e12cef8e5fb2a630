import { createEmitter } from '../../../src/utils/emitter';

function createFakeCompanionBridge() {
  const inboxChanges = createEmitter<void>();
  const bridge = {
    workoutJson: undefined as string | undefined,
    scheduleJson: undefined as string | undefined,
    inbox: [] as Array<{ id: string }>,
    /** Delivers `events` as the watch or the Live Activity would. */
    receiveEvents(...events: Array<{ id: string }>) {
      bridge.inbox.push(...events);
      inboxChanges.emit();
    },
    async publishWorkout(snapshotJson: string) {
      bridge.workoutJson = snapshotJson;
    },
    async publishSchedule(snapshotJson: string) {
      bridge.scheduleJson = snapshotJson;
    },
    readInbox: async (): Promise<string> => JSON.stringify(bridge.inbox),
    async acknowledgeEvents(eventIds: string[]) {
      bridge.inbox = bridge.inbox.filter(({ id }) => !eventIds.includes(id));
    },
    subscribeToInbox: inboxChanges.subscribe,
  };
  return bridge;
}

export function createFakeCompanionServices(_base?: unknown) {
  return { companionBridge: createFakeCompanionBridge(), appLinks: createEmitter<string>() };
}
