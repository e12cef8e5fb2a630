import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { Database } from '../storage/database/database';
import type { PhotoVault } from '../storage/photos/photoVault';
import type { SlicePersistence } from './persistence/slicePersistence';
import type { RootState } from './rootReducer';

/** The extra argument of thunks, listeners and query endpoints. */
export interface StoreContext {
  services: Services;
  database: Database;
  persistence: SlicePersistence;
  photoVault: PhotoVault;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<T = Promise<void>> = ThunkAction<T, RootState, StoreContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
export type { RootState };
