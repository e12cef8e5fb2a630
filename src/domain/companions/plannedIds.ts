// The watch can log sets before the phone has created their session. It then names the workout
// and its sets by these ids, which the phone can derive from any session of that day.
import type { LocalDate } from '../calendar/localDate';
import type { Session } from '../session/session';
import { listSets, type WorkoutSet } from '../workout/activeWorkout';
import { getSetNumber } from '../workout/describeWorkout';

interface PlannedDay {
  date: LocalDate;
  programDayId: string;
}

export function getPlannedWorkoutId({
  date,
  programDayId,
}: Pick<Session, 'date' | 'programDayId'>): string | null {
  return programDayId && `${date}/${programDayId}`;
}

/** Returns null for the id of a session. */
export function parsePlannedWorkoutId(workoutId: string): PlannedDay | null {
  const [, date, programDayId] = /^(\d{4}-\d{2}-\d{2})\/(.+)$/.exec(workoutId) ?? [];
  return date && programDayId ? { date, programDayId } : null;
}

export function getPlannedSetId(entry: WorkoutSet): string | null {
  const { exerciseId } = entry.exercise;
  return exerciseId && entry.set.kind === 'working' ? `${exerciseId}/${getSetNumber(entry)}` : null;
}

export function hasWorkoutId(session: Session, workoutId: string): boolean {
  return session.id === workoutId || getPlannedWorkoutId(session) === workoutId;
}

/** Maps a planned set id to the id of that set in `session`. Returns any other id unchanged. */
export function resolveSetId(session: Session, setId: string): string {
  return listSets(session).find(entry => getPlannedSetId(entry) === setId)?.set.id ?? setId;
}
