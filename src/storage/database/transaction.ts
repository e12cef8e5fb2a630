import type { KeyValueStore } from '../../services/device/KeyValueStore';
import type { DocumentReader, StoredDocument } from './document';
import { StorageWriteError } from './storageErrors';
import { encodeDocument, loadDocument } from './storageFormat';

/** The values that a transaction wrote, by key. */
export type WrittenValues = ReadonlyMap<string, unknown>;

/** Collects writes and commits them with one `setMany`. Its reads see its own writes. */
export class Transaction implements DocumentReader {
  /** The time at which the transaction started. */
  readonly now: number;
  private readonly keyValueStore: KeyValueStore;
  private readonly committedValues = new Map<string, Promise<unknown>>();
  private readonly writes = new Map<string, { value: unknown; encode(): string }>();

  constructor(keyValueStore: KeyValueStore, now: number) {
    this.keyValueStore = keyValueStore;
    this.now = now;
  }

  async read<T>(document: StoredDocument<T>): Promise<T> {
    const write = this.writes.get(document.key);
    return write ? (write.value as T) : this.readCommitted(document);
  }

  /** Returns the value that `document` had before this transaction. */
  readCommitted<T>(document: StoredDocument<T>): Promise<T> {
    if (!this.committedValues.has(document.key)) {
      this.committedValues.set(document.key, loadDocument(this.keyValueStore, document));
    }
    return this.committedValues.get(document.key) as Promise<T>;
  }

  async listKeys(): Promise<string[]> {
    const storedKeys = await this.keyValueStore.getAllKeys();
    return [...new Set([...storedKeys, ...this.writes.keys()])];
  }

  listWrittenKeys(): string[] {
    return [...this.writes.keys()];
  }

  write<T>(document: StoredDocument<T>, value: NoInfer<T>): void {
    this.writes.set(document.key, { value, encode: () => encodeDocument(document, value) });
  }

  async commit(): Promise<WrittenValues> {
    const writes = [...this.writes];
    if (writes.length > 0) {
      const entries = Object.fromEntries(writes.map(([key, write]) => [key, write.encode()]));
      await this.keyValueStore.setMany(entries).catch((error: unknown) => {
        throw new StorageWriteError(this.listWrittenKeys(), error);
      });
    }
    return new Map(writes.map(([key, write]) => [key, write.value]));
  }
}
