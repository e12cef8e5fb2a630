import type { KeyValueStore } from '../../services/device/KeyValueStore';

/** Copies the value of `key` to a `damaged:` key and empties `key`, in one transaction. */
export async function quarantineValue(
  keyValueStore: KeyValueStore,
  key: string,
  now: number,
): Promise<void> {
  const text = await keyValueStore.getItem(key);
  if (text) {
    await keyValueStore.setMany({ [`damaged:${key}:${now}`]: text, [key]: '' });
  }
}

/** Returns every stored value, undecoded, as one JSON object. A key whose read fails is null. */
export async function exportRawValues(keyValueStore: KeyValueStore): Promise<string> {
  const keys = await keyValueStore.getAllKeys();
  const entries = await Promise.all(
    keys.sort().map(async key => [key, await keyValueStore.getItem(key).catch(() => null)]),
  );
  return JSON.stringify(Object.fromEntries(entries), null, 2);
}
