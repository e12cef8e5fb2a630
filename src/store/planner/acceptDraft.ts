import { toLocalDate } from '../../domain/calendar/localDate';
import { transferSchedule } from '../../domain/planner/adjustedProgram';
import { resolveDraft } from '../../domain/planner/resolveDraft';
import { saveProgramRecords } from '../../storage/plan/programRepository';
import { collections } from '../../storage/records/collections';
import { saveRecords } from '../../storage/records/writeRecords';
import type { AppThunk } from '../types';
import { selectTrainingState } from './plannerSelectors';
import { draftAccepted, selectSavedDraft } from './plannerSlice';

/** Saves the draft as the active program. The program that it replaces stays, inactive. */
export function acceptDraft(): AppThunk {
  return async (dispatch, getState, { database, services: { createId } }) => {
    const saved = selectSavedDraft(getState());
    await database.transact(async transaction => {
      // Selected here, the state includes the writes of every earlier transaction.
      const training = selectTrainingState(getState(), toLocalDate(transaction.now));
      const resolved = saved && resolveDraft(saved.draft, training, createId);
      if (!resolved) {
        throw new Error(`savedDraft must be a usable draft; received ${saved?.draft.name ?? null}`);
      }
      const { program, exercises, newMovements } = resolved;
      const transfer =
        saved.isAdjustment && training.activeProgram
          ? transferSchedule(program, training.activeProgram, createId)
          : null;
      await saveRecords(transaction, collections.movements, newMovements);
      if (transfer) {
        await saveRecords(transaction, collections.programs, [transfer.replaced]);
      }
      await saveProgramRecords(transaction, { program: transfer?.adjusted ?? program, exercises });
    });
    dispatch(draftAccepted());
  };
}
