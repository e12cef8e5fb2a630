import { toLocalDate } from '../../domain/calendar/localDate';
import type { Program } from '../../domain/program/program';
import type { ProgramOutline } from '../../domain/program/programOutline';
import { saveExerciseChanges, type ExerciseChanges } from '../../storage/plan/exerciseRepository';
import { saveProgramOutline } from '../../storage/plan/programRepository';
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

export function updateExercise(exerciseId: string, changes: ExerciseChanges): AppThunk {
  return runTransaction(transaction => saveExerciseChanges(transaction, exerciseId, changes));
}
