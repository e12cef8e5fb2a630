// The watch can log sets before the phone has created their session, so the ids of a planned
// workout, its exercises and its sets derive from the plan and are the same on every device.
import type { Session, SessionExercise } from '../session/session';
import { createActiveWorkout, mapExercises, type ActiveWorkout } from '../workout/activeWorkout';

export function getPlannedWorkoutId({
  date,
  programDayId,
}: Pick<Session, 'date' | 'programDayId'>): string | null {
  return programDayId && `${date}/${programDayId}`;
}

export function getPlannedSetId(exerciseId: string, setIndex: number): string {
  return `${exerciseId}/${setIndex + 1}`;
}

/** Derives the ids of a new exercise and of its sets from its plan entry, if it has one. */
export function assignPlannedIds(exercise: SessionExercise): SessionExercise {
  const id = exercise.exerciseId ?? exercise.id;
  const sets = exercise.sets.map((set, index) => ({ ...set, id: getPlannedSetId(id, index) }));
  return { ...exercise, id, sets };
}

export function createWorkoutWithPlannedIds(session: Session): ActiveWorkout {
  const exercises = mapExercises(session.exercises, assignPlannedIds);
  return createActiveWorkout({ ...session, exercises });
}
