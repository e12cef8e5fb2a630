export function createFakeKeyValueStore(initialValues: Iterable<[string, string]> = []) {
  const store = {
    values: new Map(initialValues),
    readKeys: [] as string[],
    /** The entries of each `setMany` that succeeded. */
    writes: [] as Array<Record<string, string>>,
    unreadableKeys: new Set<string>(),
    /** Writes reject once this reaches 0. */
    remainingWriteCount: Infinity,

    async getItem(key: string) {
      store.readKeys.push(key);
      if (store.unreadableKeys.has(key)) {
        throw new Error(`Simulated read failure for key "${key}"`);
      }
      return store.values.get(key) ?? null;
    },
    async getAllKeys() {
      return [...store.values.keys()];
    },
    async setMany(entries: Record<string, string>) {
      if (store.remainingWriteCount === 0) {
        throw new Error('Simulated write failure');
      }
      store.remainingWriteCount -= 1;
      store.writes.push(entries);
      Object.entries(entries).forEach(([key, value]) => store.values.set(key, value));
    },
  };
  return store;
}
