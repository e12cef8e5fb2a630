import { union } from 'es-toolkit';
import type { SessionExercise } from '../session/session';
import { findExercise, updateSession, type ActiveWorkout } from './activeWorkout';
import { removeUnloggedSets } from './finishWorkout';
import { focusExercise, restoreExercise } from './logSet';
import { advanceExercise, groupExercises, listRemainingSets } from './setOrder';

/** Appends `exercise`. It becomes current when no other set remains. */
export function addExercise(workout: ActiveWorkout, exercise: SessionExercise): ActiveWorkout {
  const result = updateSession(workout, { exercises: [...workout.session.exercises, exercise] });
  return listRemainingSets(workout).length === 0 ? focusExercise(result, exercise.id) : result;
}

/** Removes the unpaired exercise `id`, so that it can be inserted at another index. */
export function detachExercise(workout: ActiveWorkout, id: string): ActiveWorkout {
  const exercises = workout.session.exercises.filter(exercise => exercise.id !== id);
  return updateSession(restoreExercise(workout, id), { exercises });
}

/** Gives `replacement` the position and partner of the exercise `id`, whose logged sets stay. */
export function replaceExercise(
  workout: ActiveWorkout,
  id: string,
  replacement: SessionExercise,
): ActiveWorkout {
  const exercises = workout.session.exercises.flatMap(exercise => {
    if (exercise.id === id) {
      return [...removeUnloggedSets([exercise]), { ...replacement, pairId: exercise.pairId }];
    }
    return exercise.pairId === id ? { ...exercise, pairId: replacement.id } : exercise;
  });
  const result = updateSession(workout, { exercises });
  return workout.currentExerciseId === id ? focusExercise(result, replacement.id) : result;
}

/** Sets the rest of the exercise `id` and of its partner. A running rest keeps its end time. */
export function setExerciseRest(
  workout: ActiveWorkout,
  id: string,
  restSec: number,
): ActiveWorkout {
  const exercises = workout.session.exercises.map(exercise =>
    exercise.id === id || exercise.pairId === id ? { ...exercise, restSec } : exercise,
  );
  return updateSession(workout, { exercises });
}

/** Takes the unlogged sets of the exercise `id` out of the order. `restoreExercise` undoes it. */
export function skipExercise(workout: ActiveWorkout, id: string): ActiveWorkout {
  const result = { ...workout, skippedExerciseIds: union(workout.skippedExerciseIds, [id]) };
  return workout.currentExerciseId === id ? advanceExercise(result) : result;
}

/** Moves the exercise `id`, with its partner, one position earlier (-1) or later (1). */
export function moveExercise(workout: ActiveWorkout, id: string, offset: -1 | 1): ActiveWorkout {
  const groups = groupExercises(workout.session);
  const index = groups.findIndex(group => group.some(exercise => exercise.id === id));
  const firstIndex = Math.min(index, index + offset);
  const earlierGroup = groups[firstIndex];
  const laterGroup = groups[firstIndex + 1];
  if (!earlierGroup || !laterGroup) {
    return workout;
  }
  groups.splice(firstIndex, 2, laterGroup, earlierGroup);
  const result = updateSession(workout, { exercises: groups.flat() });
  const current = findExercise(workout.session, workout.currentExerciseId);
  const isCurrentPostponed =
    current && earlierGroup.includes(current) && removeUnloggedSets(earlierGroup).length === 0;
  return isCurrentPostponed
    ? advanceExercise({ ...result, currentExerciseId: laterGroup[0]?.id ?? null })
    : result;
}
