/** `inactive` is iOS only: the app switcher or a system prompt covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Reports every change. Returns the function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
