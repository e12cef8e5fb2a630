import type { Exercise } from '../../domain/program/exercise';
import { buildSkipRampOverride } from '../../domain/progression/overrides';
import { listRampTargets } from '../../domain/schedule/comeback';
import type { PlannedWorkout } from '../../domain/schedule/plannedWorkouts';
import type { WorkoutTarget } from '../../domain/schedule/workoutTargets';
import { createEmptySession } from '../../domain/session/createSession';
import type { Session } from '../../domain/session/session';
import { saveExerciseChanges } from '../../storage/plan/exerciseRepository';
import { collections } from '../../storage/records/collections';
import { deleteRecords, saveRecords } from '../../storage/records/writeRecords';
import { selectExercisesById } from '../log/logSelectors';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

type ExerciseOverride = Pick<Exercise, 'id' | 'override'>;

/** Resolves the `skipped` session, which `undoSkip` takes. */
export function skipWorkout({ date, day }: PlannedWorkout): AppThunk<Promise<Session>> {
  return async (dispatch, _getState, { services }) => {
    const session: Session = {
      ...createEmptySession(services.createId(), day.name, services.clock.now()),
      status: 'skipped',
      date,
      programDayId: day.id,
      scheduledFor: date,
    };
    await dispatch(
      runTransaction(transaction => saveRecords(transaction, collections.sessions, [session])),
    );
    return session;
  };
}

export function undoSkip(session: Session): AppThunk {
  return runTransaction(transaction => deleteRecords(transaction, collections.sessions, [session]));
}

export function saveOverrides(overrides: readonly ExerciseOverride[]): AppThunk {
  return (_dispatch, _getState, { database, services }) =>
    database.transact(async transaction => {
      for (const { id, override } of overrides) {
        await saveExerciseChanges(transaction, id, { override }, services.createId);
      }
    });
}

/** Ends every ramp among a planned day's `targets`. Resolves the overrides that it replaced. */
export function skipRamps(
  targets: readonly WorkoutTarget[],
): AppThunk<Promise<ExerciseOverride[]>> {
  return async (dispatch, getState, { services }) => {
    const exercises = selectExercisesById(getState());
    const overrides = listRampTargets(targets).map(({ id, plan }) => ({
      id,
      override: buildSkipRampOverride(plan, services.clock.now()),
    }));
    await dispatch(saveOverrides(overrides));
    return overrides.flatMap(({ id }) => exercises.get(id) ?? []);
  };
}
