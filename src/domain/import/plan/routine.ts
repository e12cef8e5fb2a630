import { intersection, sumBy, union } from 'es-toolkit';
import type { MuscleGroup } from '../../movement/movement';
import type { MovementLibrary } from '../../movement/movementLibrary';
import { listMuscleGroups } from '../../movement/trainedMuscles';
import type { Session } from '../../session/session';

/** The share of movements that two sessions of one routine have in common. */
const MIN_OVERLAP = { sameName: 0.3, otherName: 0.6 };

/** Sessions of the same workout, newest first. */
export type Routine = [Session, ...Session[]];

/** Compares movements as well as names, since Strong names a workout after the time of day. */
function isSameRoutine(a: Session, b: Session): boolean {
  const idsOfA = a.exercises.map(exercise => exercise.movementId);
  const idsOfB = b.exercises.map(exercise => exercise.movementId);
  const overlap = intersection(idsOfA, idsOfB).length / union(idsOfA, idsOfB).length;
  return overlap > (a.name === b.name ? MIN_OVERLAP.sameName : MIN_OVERLAP.otherName);
}

export function groupRoutines(newestFirstSessions: Session[]): Routine[] {
  const routines: Routine[] = [];
  for (const session of newestFirstSessions) {
    const routine = routines.find(([latest]) => isSameRoutine(latest, session));
    if (routine) {
      routine.push(session);
    } else {
      routines.push([session]);
    }
  }
  return routines;
}

/** Lists the muscle groups of the routine's latest session, most sets first. */
export function rankMuscleGroups([latest]: Routine, library: MovementLibrary): MuscleGroup[] {
  const entries = latest.exercises.map(({ movementId, sets }) => ({
    muscleGroup: library.get(movementId)?.muscleGroup ?? null,
    setCount: sets.length,
  }));
  const countSets = (group: MuscleGroup): number =>
    sumBy(entries, entry => (entry.muscleGroup === group ? entry.setCount : 0));
  return listMuscleGroups(entries).sort((a, b) => countSets(b) - countSets(a));
}
