import type { Reducer, Store } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { ZodType } from 'zod';
import type { Database } from '../../storage/database/database';
import { defineDocument, type StoredDocument } from '../../storage/database/document';
import { createTaskQueue } from '../../utils/taskQueue';

interface PersistableSlice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState(): State;
}

/** Returns a reducer that saves the fields in `schema` under the key `device:<slice name>`. */
export type PersistSlice = <State extends object>(
  slice: PersistableSlice<State>,
  schema: ZodType<Partial<NoInfer<State>>>,
) => Reducer<State>;

export interface SlicePersistence {
  persistSlice: PersistSlice;
  /** Restores the slices and starts saving them. Rejects, and saves nothing, if one is unreadable. */
  start(): Promise<void>;
  /** Saves every pending change, including one whose write failed. */
  flush(): Promise<void>;
}

interface Options {
  database: Database;
  getStore(): Store;
  onSaveSettled(hasUnsavedChanges: boolean): void;
}

/**
 * redux-persist overwrites a key that it fails to load and ignores a failed write. So every key is
 * loaded and validated before it starts, and its writes go through the database.
 */
export function createSlicePersistence(options: Options): SlicePersistence {
  const { database, getStore, onSaveSettled } = options;
  const documents: Array<StoredDocument<object>> = [];
  const savedValues = new Map<StoredDocument<object>, object>();
  const latestValues = new Map<StoredDocument<object>, object>();
  let persistor: Persistor | undefined;

  async function saveChanges(): Promise<void> {
    const changes = [...latestValues].filter(
      ([document, value]) => !isEqual(value, savedValues.get(document)),
    );
    const isSaved = await database
      .transact(transaction => changes.forEach(change => transaction.write(...change)))
      .then(
        () => true,
        () => false,
      );
    if (isSaved) {
      changes.forEach(change => savedValues.set(...change));
    }
    onSaveSettled(!isSaved);
  }

  const runTask = createTaskQueue();

  return {
    persistSlice<State extends object>(
      slice: PersistableSlice<State>,
      schema: ZodType<Partial<State>>,
    ) {
      const initialValue = schema.parse(slice.getInitialState());
      const document = defineDocument<object>(`device:${slice.name}`, schema, initialValue);
      documents.push(document);
      const storage = {
        getItem: async () => savedValues.get(document),
        setItem: async (_key: string, state: State) => {
          latestValues.set(document, schema.parse(state));
          await runTask(saveChanges);
        },
        removeItem: () => Promise.reject(new Error(`${document.key} cannot be purged`)),
      };
      const config = { key: slice.name, storage, timeout: 0, serialize: false, deserialize: false };
      // The cast hides redux-persist's `_persist` field, which no selector reads.
      return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
    },

    async start() {
      for (const document of documents) {
        savedValues.set(document, await database.read(document));
      }
      await new Promise<void>(resolve => {
        persistor = persistStore(getStore(), null, resolve);
      });
    },

    async flush() {
      await persistor?.flush();
      await runTask(saveChanges);
    },
  };
}
