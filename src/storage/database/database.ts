import type { Clock } from '../../services/device/Clock';
import type { KeyValueStore } from '../../services/device/KeyValueStore';
import { createEmitter } from '../../utils/emitter';
import { createTaskQueue } from '../../utils/taskQueue';
import { rebuildDerivedData } from '../derived/rebuildDerivedData';
import { updateDerivedData } from '../derived/updateDerivedData';
import type { DocumentReader, StoredDocument } from './document';
import { quarantineValue } from './recovery';
import { isDamagedValueError, StorageReadError, type ReadFailure } from './storageErrors';
import { loadDocument } from './storageFormat';
import { Transaction, type WrittenValues } from './transaction';

export type TransactionBody<T> = (transaction: Transaction) => T | Promise<T>;

export interface Database extends DocumentReader {
  /**
   * Runs `body` after every earlier transaction, updates the derived documents, and saves all of it
   * or none. `body` may run twice, so it has no effect outside the transaction, and it reads
   * through the transaction.
   */
  transact<T>(body: TransactionBody<T>): Promise<T>;
  /** Moves the damaged value of `key` to a key of its own, so that `key` can be written again. */
  quarantineKey(key: string): Promise<void>;
  subscribeToWrites(listener: (values: WrittenValues) => void): () => void;
  /** Reports each unreadable key that stopped a transaction. */
  subscribeToReadFailures(listener: (failure: ReadFailure) => void): () => void;
}

export function createDatabase(keyValueStore: KeyValueStore, clock: Clock): Database {
  const runTask = createTaskQueue();
  const writes = createEmitter<WrittenValues>();
  const readFailures = createEmitter<ReadFailure>();

  async function runTransaction<T>(body: TransactionBody<T>): Promise<T> {
    const transaction = new Transaction(keyValueStore, clock.now());
    const result = await body(transaction);
    const values = await transaction.commit();
    if (values.size > 0) {
      writes.emit(values);
    }
    return result;
  }

  /** Runs `operation`, and once more after a rebuild if it meets a damaged derived value. */
  async function runWithRepair<T>(operation: () => Promise<T>): Promise<T> {
    try {
      return await operation();
    } catch (error) {
      if (!(isDamagedValueError(error) && error.failure.isDerived)) {
        throw error;
      }
      await runTask(() => runTransaction(rebuildDerivedData));
      return operation();
    }
  }

  async function read<T>(document: StoredDocument<T>): Promise<T> {
    try {
      return await runWithRepair(() => loadDocument(keyValueStore, document));
    } catch (error) {
      if (error instanceof StorageReadError) {
        throw error;
      }
      // The rebuild failed, such as on a full disk. Readers handle only `StorageReadError`.
      throw new StorageReadError(
        { key: document.key, kind: 'unavailable', isDerived: true },
        error,
      );
    }
  }

  async function transact<T>(body: TransactionBody<T>): Promise<T> {
    async function runBodyAndDerive(transaction: Transaction): Promise<T> {
      const result = await body(transaction);
      await updateDerivedData(transaction);
      return result;
    }
    try {
      return await runWithRepair(() => runTask(() => runTransaction(runBodyAndDerive)));
    } catch (error) {
      if (error instanceof StorageReadError && error.failure.kind !== 'unavailable') {
        readFailures.emit(error.failure);
      }
      throw error;
    }
  }

  return {
    read,
    listKeys: () => keyValueStore.getAllKeys(),
    transact,
    quarantineKey: key =>
      runTask(async () => {
        // The rebuild omits damaged months, so an interruption between the steps stays consistent.
        await runTransaction(rebuildDerivedData);
        await quarantineValue(keyValueStore, key, clock.now());
      }),
    subscribeToWrites: writes.subscribe,
    subscribeToReadFailures: readFailures.subscribe,
  };
}
