/** Carries JSON between the app and its watch app, Live Activity and widgets. */
export interface CompanionBridge {
  publishWorkout(snapshotJson: string): Promise<void>;
  publishSchedule(snapshotJson: string): Promise<void>;
  /** Resolves the unacknowledged events as a JSON array. */
  readInbox(): Promise<string>;
  /** Removes the events from the inbox and from the watch's outbox. */
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  subscribeToInbox(listener: () => void): void;
}

export interface AppLinks {
  /** Reports the URL that launched the app, once, and each later one. Returns the unsubscriber. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface CompanionServices {
  companionBridge: CompanionBridge;
  appLinks: AppLinks;
}
