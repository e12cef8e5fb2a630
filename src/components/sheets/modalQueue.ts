/** Serialises sibling modals: an iOS view controller presents one at a time. */
interface ModalQueue {
  /** Calls `present` once every earlier request is removed. Returns this request's remover. */
  enqueue: (present: () => void) => () => void;
}

export function createModalQueue(): ModalQueue {
  let requests: (() => void)[] = [];
  return {
    enqueue(present) {
      requests.push(present);
      if (requests.length === 1) {
        present();
      }
      return () => {
        const wasPresented = requests[0] === present;
        requests = requests.filter(request => request !== present);
        if (wasPresented) {
          requests[0]?.();
        }
      };
    },
  };
}

export const rootModalQueue = createModalQueue();

/**
 * Resolves once the open sheets are gone. Await it between closing a sheet and opening system UI
 * (share sheet, document picker), which iOS would otherwise dismiss together with the sheet.
 */
export async function waitForSheetDismissal(): Promise<void> {
  let dequeue: (() => void) | undefined;
  await new Promise<void>(resolve => {
    dequeue = rootModalQueue.enqueue(resolve);
  });
  dequeue?.();
}
