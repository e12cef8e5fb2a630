import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';
import { FLUSH, PERSIST } from 'redux-persist';
import type { Services } from '../services/Services';
import { createDatabase } from '../storage/database/database';
import { getKeyGroup } from '../storage/database/document';
import type { WrittenValues } from '../storage/database/transaction';
import { createPhotoVault } from '../storage/photos/photoVault';
import { connectivityChanged, lifecycleChanged } from './device/deviceStatusSlice';
import { logUpdated, pickLogValues } from './log/logSlice';
import { createSlicePersistence } from './persistence/slicePersistence';
import { getKeyTags, storageApi } from './persistence/storageApi';
import { readFailed, settingsSaveSettled, storageKeysWritten } from './persistence/storageSlice';
import { registerListeners } from './registerListeners';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreContext } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The development checks scan cached history, which takes longer than their default 32 ms. */
const CHECK_WARNING_MS = 5000;

function publishWrites(dispatch: AppDispatch, values: WrittenValues): void {
  const logValues = pickLogValues(values);
  if (Object.keys(logValues).length > 0) {
    dispatch(logUpdated(logValues));
  }
  const keys = [...values.keys()];
  const tags = getKeyTags(...uniq([...keys, ...keys.map(getKeyGroup)]));
  dispatch(storageApi.util.invalidateTags(tags));
  dispatch(storageKeysWritten(keys));
}

/** Creates the store over `services`. Dispatch `launchApp` to load the stored data into it. */
export function createStore(services: Services): AppStore {
  const database = createDatabase(services.keyValueStore, services.clock);
  const persistence = createSlicePersistence({
    database,
    getStore: () => store,
    onSaveSettled: hasUnsavedChanges => store.dispatch(settingsSaveSettled({ hasUnsavedChanges })),
  });
  const photoVault = createPhotoVault({ services, database });
  const context: StoreContext = { services, database, persistence, photoVault };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreContext>({
    extra: context,
  });
  registerListeners(listeners.startListening);

  const store: AppStore = configureStore({
    reducer: createRootReducer(persistence.persistSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: { warnAfter: CHECK_WARNING_MS },
        serializableCheck: { warnAfter: CHECK_WARNING_MS, ignoredActions: [FLUSH, PERSIST] },
      })
        .prepend(listeners.middleware)
        .concat(storageApi.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  database.subscribeToWrites(values => publishWrites(store.dispatch, values));
  database.subscribeToReadFailures(failure => store.dispatch(readFailed(failure)));
  services.connectivity.subscribe(isOnline => store.dispatch(connectivityChanged(isOnline)));
  services.lifecycle.subscribe(state => {
    store.dispatch(lifecycleChanged(state));
    if (state !== 'active') {
      void persistence.flush();
    }
  });
  return store;
}
