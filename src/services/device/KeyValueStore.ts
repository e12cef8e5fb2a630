export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}
