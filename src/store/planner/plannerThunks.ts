import { toLocalDate } from '../../domain/calendar/localDate';
import { transferSchedule } from '../../domain/planner/adjustedProgram';
import type { ProviderConnection } from '../../domain/planner/ownProvider';
import { resolveDraft } from '../../domain/planner/resolveDraft';
import { deleteApiKey, saveApiKey } from '../../services/planner/apiKey';
import { saveProgramRecords } from '../../storage/plan/programRepository';
import { collections } from '../../storage/records/collections';
import { saveRecords } from '../../storage/records/writeRecords';
import type { AppThunk } from '../types';
import { selectTrainingState } from './plannerSelectors';
import { draftAccepted, ownProviderChanged, selectSavedDraft } from './plannerSlice';

/** Saves the draft as the active program. The program that it replaces stays, inactive. */
export function acceptDraft(): AppThunk {
  return async (dispatch, getState, { database, services }) => {
    const saved = selectSavedDraft(getState());
    const training = selectTrainingState(getState(), toLocalDate(services.clock.now()));
    const resolved = saved && resolveDraft(saved.draft, training, services.createId);
    if (!resolved) {
      throw new Error(`savedDraft must be a usable draft; received ${saved?.draft.name ?? null}`);
    }
    const { program, exercises, newMovements } = resolved;
    const transfer =
      saved.isAdjustment && training.activeProgram
        ? transferSchedule(program, training.activeProgram, services.createId)
        : null;
    await database.transact(async transaction => {
      await saveRecords(transaction, collections.movements, newMovements);
      if (transfer) {
        await saveRecords(transaction, collections.programs, [transfer.replaced]);
      }
      await saveProgramRecords(transaction, { program: transfer?.adjusted ?? program, exercises });
    });
    dispatch(draftAccepted());
  };
}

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
