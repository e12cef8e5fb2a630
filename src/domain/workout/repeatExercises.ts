import { createSessionExercise } from '../session/createSession';
import { planExercise, type TrainingContext } from '../session/plannedExercise';
import type { Session, SessionExercise } from '../session/session';

/**
 * Lists the exercises of `session` for another workout. One that is in the active program gets its
 * target for `date`; any other repeats its sets.
 */
export function repeatExercises(
  context: TrainingContext,
  session: Session,
  date: Session['date'],
  createId: () => string,
): SessionExercise[] {
  return session.exercises.map(performed => {
    const { id, pairId, exerciseId } = performed;
    const isPlanned = exerciseId !== null && exerciseId in context.summary.exerciseResults;
    const exercise = isPlanned ? context.exercises.get(exerciseId) : undefined;
    const planned = exercise && planExercise(context, exercise, date);
    if (planned) {
      return { ...createSessionExercise(planned, createId), id, pairId };
    }
    const sets = performed.sets.map(set => ({ ...set, id: createId(), rpe: null, done: false }));
    return { ...performed, exerciseId: null, plan: null, isJustToday: false, note: '', sets };
  });
}
