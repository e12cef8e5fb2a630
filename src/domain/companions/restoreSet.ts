import { dropRightWhile, takeWhile } from 'es-toolkit';
import type { SessionExercise } from '../session/session';
import {
  findExercise,
  findSet,
  updateSession,
  updateSets,
  type ActiveWorkout,
} from '../workout/activeWorkout';
import type { SessionHeader } from './sessionHeader';

/** A set with its exercise and session, as the watch saw them. */
interface SetSource {
  setId: string;
  sessionExercise: SessionExercise;
  sessionHeader: SessionHeader;
}

/** Inserts `item` after the last of `items` that is in `precedingIds`, or else first. */
function insertItem<T extends { id: string }>(items: T[], item: T, precedingIds: string[]): T[] {
  const precedingItems = dropRightWhile(items, ({ id }) => !precedingIds.includes(id));
  return [...precedingItems, item, ...items.slice(precedingItems.length)];
}

/** Inserts a missing exercise without sets. It rejoins its partner unless that has another one. */
function restoreExerciseEntry(
  workout: ActiveWorkout,
  { sessionExercise, sessionHeader }: SetSource,
): ActiveWorkout {
  const { session } = workout;
  const { id } = sessionExercise;
  if (findExercise(session, id)) {
    return workout;
  }
  const partner = findExercise(session, sessionExercise.pairId);
  const pairId = partner?.pairId === null ? partner.id : null;
  const exercises = insertItem(
    session.exercises.map(other => (other.id === pairId ? { ...other, pairId: id } : other)),
    { ...sessionExercise, pairId, sets: [] },
    takeWhile(sessionHeader.exerciseIds, otherId => otherId !== id),
  );
  return updateSession(workout, { exercises });
}

/** Inserts the set of `source`, unlogged and in its original order, if `workout` lacks it. */
export function restoreSet(workout: ActiveWorkout, source: SetSource): ActiveWorkout {
  const { setId, sessionExercise } = source;
  const set = sessionExercise.sets.find(({ id }) => id === setId);
  if (!set || findSet(workout.session, setId)) {
    return workout;
  }
  const precedingSets = takeWhile(sessionExercise.sets, other => other !== set);
  return updateSets(restoreExerciseEntry(workout, source), sessionExercise.id, ({ sets }) => {
    const warmups = sets.filter(({ kind }) => kind === 'warmup');
    const precedingIds = [...warmups, ...precedingSets].map(({ id }) => id);
    return insertItem(sets, { ...set, rpe: null, done: false }, precedingIds);
  });
}
