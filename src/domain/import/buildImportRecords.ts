import type { MovementDefinition, MovementRecord } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import { buildNameKey } from '../movement/nameTokens';
import { DEFAULT_REST_SEC } from '../program/exerciseDefaults';
import type { Unsaved } from '../record/storedRecord';
import type { Session, SessionExercise } from '../session/session';
import type { ImportedWorkout } from './importedHistory';
import type { LiftMatch } from './matchLifts';

interface ImportRecordOptions {
  lifts: LiftMatch[];
  library: MovementLibrary;
  importId: string;
  createId(): string;
}

interface ImportRecords {
  sessions: Session[];
  movements: Array<Unsaved<MovementRecord>>;
  movementIdsByLift: Record<string, string>;
}

type MovementsByLift = Map<string, MovementDefinition & { id: string }>;

function buildExercises(workout: ImportedWorkout, movements: MovementsByLift): SessionExercise[] {
  const unpairedBySuperset = new Map<string, SessionExercise>();
  let setCount = 0;
  return workout.exercises.map(({ liftKey, supersetId, restSec, notes, sets }, index) => {
    const movement = movements.get(liftKey);
    if (!movement) {
      throw new Error(`lifts must include every liftKey; missing "${liftKey}"`);
    }
    // These ids are unique only within the session, which keeps a month's key small.
    const exercise: SessionExercise = {
      id: `e${index}`,
      exerciseId: null,
      movementId: movement.id,
      name: movement.name,
      loadType: movement.loadType,
      plan: null,
      restSec: restSec ?? DEFAULT_REST_SEC,
      pairId: null,
      isJustToday: false,
      note: [...notes].join('\n'),
      sets: sets.map(({ kind, weight, reps, seconds, rpe }) => ({
        id: `s${setCount++}`,
        kind,
        weight,
        reps,
        seconds,
        rpe,
        done: true,
      })),
    };
    const partner = unpairedBySuperset.get(supersetId);
    if (partner) {
      partner.pairId = exercise.id;
      exercise.pairId = partner.id;
      unpairedBySuperset.delete(supersetId);
    } else if (supersetId !== '') {
      unpairedBySuperset.set(supersetId, exercise);
    }
    return exercise;
  });
}

/** Converts `workouts` to sessions, with a custom movement for each lift that has no match. */
export function buildImportRecords(
  workouts: ImportedWorkout[],
  { lifts, library, importId, createId }: ImportRecordOptions,
): ImportRecords {
  const recordsByName = new Map<string, Unsaved<MovementRecord>>();

  function createMovementId(definition: MovementDefinition): string {
    const key = `${definition.loadType} ${buildNameKey(definition.name) || definition.name}`;
    const record = recordsByName.get(key) ?? {
      id: createId(),
      definition,
      note: '',
      isArchived: false,
    };
    recordsByName.set(key, record);
    return record.id;
  }

  const movements: MovementsByLift = new Map(
    lifts.map(({ liftKey, movementId, definition }) => [
      liftKey,
      library.get(movementId ?? '') ?? { ...definition, id: createMovementId(definition) },
    ]),
  );
  const sessions = workouts.map((workout): Session => {
    const { name, date, startedAt, durationSec, note } = workout;
    return {
      id: createId(),
      updatedAt: startedAt,
      status: 'completed',
      name,
      date,
      programDayId: null,
      scheduledFor: null,
      startedAt,
      endedAt: durationSec === null ? null : startedAt + durationSec * 1000,
      importId,
      note,
      exercises: buildExercises(workout, movements),
    };
  });
  const movementIdsByLift = Object.fromEntries([...movements].map(([key, { id }]) => [key, id]));
  return { sessions, movements: [...recordsByName.values()], movementIdsByLift };
}
