import type { ProviderConnection } from '../../domain/planner/ownProvider';
import { deleteApiKey, saveApiKey } from '../../services/planner/apiKey';
import type { AppThunk } from '../types';
import { ownProviderChanged } from './plannerSlice';

/** An empty `apiKey` keeps the saved key. */
export function saveOwnProvider({ apiKey, ...provider }: ProviderConnection): AppThunk {
  return async (dispatch, _getState, { services }) => {
    if (apiKey !== '') {
      await saveApiKey(services.secureStore, provider.baseUrl, apiKey);
    }
    dispatch(ownProviderChanged(provider));
  };
}

export function removeOwnProvider(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await deleteApiKey(services.secureStore);
    dispatch(ownProviderChanged(null));
  };
}
