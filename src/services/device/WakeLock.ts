/** Keeps the screen on between `acquire` and `release`. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}
