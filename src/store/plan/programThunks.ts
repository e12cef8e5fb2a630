import { toLocalDate } from '../../domain/calendar/localDate';
import type { ProgramEdit } from '../../domain/program/editing/programEdits';
import type { Program } from '../../domain/program/program';
import type { ProgramOutline } from '../../domain/program/programOutline';
import { saveExerciseChanges, type ExerciseChanges } from '../../storage/plan/exerciseRepository';
import { deleteProgramRecords, saveProgramOutline } from '../../storage/plan/programRepository';
import { saveProgramActivation, saveProgramCopy } from '../../storage/plan/programReissue';
import { saveIsolatedEdit } from '../../storage/plan/sharedExercises';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

/** Saves `outline` as a program that starts today, and resolves its id. */
export function createProgram(
  outline: ProgramOutline,
  options: Pick<Program, 'source' | 'active'>,
): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { database, services }) =>
    database.transact(transaction =>
      saveProgramOutline(transaction, outline, {
        ...options,
        createId: services.createId,
        startsOn: toLocalDate(transaction.now),
      }),
    );
}

/** Applies `edits` in order to the stored program. */
export function editProgram(programId: string, edits: readonly ProgramEdit[]): AppThunk {
  const applyEdits: ProgramEdit = stored => edits.reduce((records, edit) => edit(records), stored);
  return (_dispatch, _getState, { database, services }) =>
    database.transact(transaction =>
      saveIsolatedEdit(transaction, programId, applyEdits, services.createId),
    );
}

export function activateProgram(programId: string): AppThunk {
  return (_dispatch, _getState, { database, services }) =>
    database.transact(transaction =>
      saveProgramActivation(transaction, programId, services.createId),
    );
}

/** Resolves the id of the copy. */
export function duplicateProgram(programId: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { database, services }) =>
    database.transact(transaction => saveProgramCopy(transaction, programId, services.createId));
}

export function deleteProgram(programId: string): AppThunk {
  return runTransaction(transaction => deleteProgramRecords(transaction, programId));
}

export function updateExercise(exerciseId: string, changes: ExerciseChanges): AppThunk {
  return (_dispatch, _getState, { database, services }) =>
    database.transact(transaction =>
      saveExerciseChanges(transaction, exerciseId, changes, services.createId),
    );
}
