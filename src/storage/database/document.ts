import type { ZodType } from 'zod';

/** Describes the value of one storage key. */
export interface StoredDocument<T> {
  key: string;
  /** The value of a key that was never written. */
  defaultValue: T;
  /** Set when the value can be rebuilt from the records. */
  isDerived?: boolean;
  /** Validates stored data and converts it to the value. Throws when it is invalid. */
  parse(data: unknown): T;
  /** Converts the value to stored data. Omitted when they are the same. */
  serialize?(value: T): unknown;
}

/** Reads documents, from the database or inside a transaction. */
export interface DocumentReader {
  read<T>(document: StoredDocument<T>): Promise<T>;
  listKeys(): Promise<string[]>;
}

export function defineDocument<T>(
  key: string,
  schema: ZodType<T>,
  defaultValue: NoInfer<T>,
): StoredDocument<T> {
  return { key, defaultValue, parse: data => schema.parse(data) };
}

/** Returns the part of `key` before the colon: `sessions` for `sessions:2027-01`. */
export function getKeyGroup(key: string): string {
  return key.replace(/:.*/, '');
}

/** Lists, in order, what follows `group:` in those `keys` that belong to `group`. */
export function filterKeySuffixes(keys: string[], group: string): string[] {
  const prefix = `${group}:`;
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length))
    .sort();
}
