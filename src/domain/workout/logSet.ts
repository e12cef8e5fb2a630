import { without } from 'es-toolkit';
import type { SetLog } from '../session/session';
import { isMainSet, isWeightMissing } from '../session/setInput';
import { findSet, updateSets, type ActiveWorkout, type WorkoutSet } from './activeWorkout';
import { restartIdleWorkout } from './finishWorkout';
import { advanceExercise, getRestAfterSet } from './setOrder';
import { cancelSetTimers, createRest } from './timers';

export interface SetEdit {
  values?: Partial<Omit<SetLog, 'id' | 'done'>>;
  /** Copies the weight and the reps or seconds to the sets of `listFollowingSets`. */
  appliesToFollowingSets?: boolean;
}

/** Lists the unlogged main sets after `set`. A warm-up or a drop set has none. */
export function listFollowingSets({ exercise, set }: WorkoutSet): SetLog[] {
  const laterSets = exercise.sets.slice(exercise.sets.indexOf(set) + 1);
  return isMainSet(set) ? laterSets.filter(later => isMainSet(later) && !later.done) : [];
}

/** Changes a set without logging it. A first weight carries down to the sets that have none. */
export function editSet(workout: ActiveWorkout, setId: string, edit: SetEdit): ActiveWorkout {
  const entry = findSet(workout.session, setId);
  if (!entry) {
    return workout;
  }
  const editedSet = { ...entry.set, ...edit.values };
  const { weight, reps, seconds } = editedSet;
  const followingSets = listFollowingSets(entry);

  function applyEdit(set: SetLog): SetLog {
    if (!followingSets.includes(set)) {
      return set.id === setId ? editedSet : set;
    }
    if (edit.appliesToFollowingSets) {
      return { ...set, weight, reps, seconds };
    }
    return weight && !set.weight ? { ...set, weight } : set;
  }
  return updateSets(workout, entry.exercise.id, ({ sets }) => sets.map(applyEdit));
}

function markSet(
  workout: ActiveWorkout,
  { exercise, set: { id } }: WorkoutSet,
  done: boolean,
  now: number,
): ActiveWorkout {
  const markedWorkout = updateSets(cancelSetTimers(workout, id), exercise.id, ({ sets }) =>
    sets.map(set => (set.id === id ? { ...set, done, rpe: done ? set.rpe : null } : set)),
  );
  return { ...markedWorkout, setTimestamps: { ...workout.setTimestamps, [id]: now } };
}

export function restoreExercise(workout: ActiveWorkout, id: string): ActiveWorkout {
  return { ...workout, skippedExerciseIds: without(workout.skippedExerciseIds, id) };
}

/** Makes the exercise `id` current, and restores it if it was skipped. */
export function focusExercise(workout: ActiveWorkout, id: string): ActiveWorkout {
  return { ...restoreExercise(workout, id), currentExerciseId: id };
}

/**
 * Logs a set at `now`, starts its rest and moves on to the next set. A set that is already logged
 * takes only `edit`. Returns `workout` itself when the set is unknown or lacks a required weight.
 */
export function logSet(
  workout: ActiveWorkout,
  setId: string,
  now: number,
  edit: SetEdit = {},
): ActiveWorkout {
  const entry = findSet(workout.session, setId);
  if (!entry || entry.set.done) {
    // The watch can log a set while its editor is open on the phone.
    return edit.values ? editSet(workout, setId, edit) : workout;
  }
  const { exercise, set } = entry;
  if (isWeightMissing({ ...set, ...edit.values }, exercise.loadType)) {
    return workout;
  }
  const focusedWorkout = focusExercise(restartIdleWorkout(workout, now), exercise.id);
  const editedWorkout = editSet(focusedWorkout, setId, edit);
  const rest = createRest(setId, now, getRestAfterSet(editedWorkout, setId));
  return advanceExercise({ ...markSet(editedWorkout, entry, true, now), rest });
}

/** Unlogs a set and cancels the rest that it started. Returns `workout` itself if it is unlogged. */
export function undoSet(workout: ActiveWorkout, setId: string, now: number): ActiveWorkout {
  const entry = findSet(workout.session, setId);
  return entry?.set.done
    ? markSet(focusExercise(workout, entry.exercise.id), entry, false, now)
    : workout;
}
