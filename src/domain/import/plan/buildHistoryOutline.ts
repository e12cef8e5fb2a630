import { compact, maxBy, uniq, uniqBy } from 'es-toolkit';
import { WEEKDAYS } from '../../calendar/localDate';
import type { MovementLibrary } from '../../movement/movementLibrary';
import type { OutlineDay, ProgramOutline } from '../../program/programOutline';
import { createProgramOutlineSchema } from '../../program/programValidation';
import type { Session, SessionExercise } from '../../session/session';
import { buildHistoryExercise, hasWorkingSet, type PlanPreferences } from './buildHistoryExercise';
import { findWeeklyRoutines } from './findRoutines';
import { getRoutineName } from './getRoutineName';
import type { Routine } from './routine';

const SAMPLE_SESSION_COUNT = 4;

/** Exports do not mark cardio. It is timed and, unlike a hold or a carry, has no muscle group. */
function isCardio({ loadType, movementId }: SessionExercise, library: MovementLibrary): boolean {
  return loadType === 'timed' && !library.get(movementId)?.muscleGroup;
}

/** Reduces `sessions` to their lifts that have a working set, and omits those left empty. */
function listLiftingSessions(sessions: Session[], library: MovementLibrary): Session[] {
  return sessions.flatMap(session => {
    const exercises = session.exercises.filter(
      exercise => hasWorkingSet(exercise) && !isCardio(exercise, library),
    );
    return exercises.length > 0 ? { ...session, exercises } : [];
  });
}

function buildDayExercises(
  routine: Routine,
  library: MovementLibrary,
  preferences: PlanPreferences,
): Pick<OutlineDay, 'exercises' | 'pairs'> {
  const results = routine.slice(0, SAMPLE_SESSION_COUNT).flatMap(session => session.exercises);
  // The longer of the last two sessions, in case the latest was cut short.
  const template = maxBy(routine.slice(0, 2), session => session.exercises.length) ?? routine[0];
  const entries = uniqBy(template.exercises, ({ movementId }) => movementId).flatMap(
    ({ id, pairId, movementId }) => {
      const movement = library.get(movementId);
      return movement ? { id, pairId, movement } : [];
    },
  );
  return {
    exercises: entries.map(({ movement }) =>
      buildHistoryExercise(
        movement,
        results.filter(result => result.movementId === movement.id),
        preferences,
      ),
    ),
    pairs: entries.flatMap(({ id, pairId }, index): OutlineDay['pairs'] => {
      const partnerIndex = entries.findIndex(other => other.id === pairId && other.pairId === id);
      return partnerIndex > index ? [[index, partnerIndex]] : [];
    }),
  };
}

/**
 * Builds a weekly program from the lifter's recent routines, or returns null when there are none.
 * No starting weight is set, so each target is seeded from the movement's history with a reason.
 */
export function buildHistoryOutline(
  sessions: Session[],
  library: MovementLibrary,
  preferences: PlanPreferences,
): ProgramOutline | null {
  const week = findWeeklyRoutines(listLiftingSessions(sessions, library), library);
  const routines = uniq(compact(WEEKDAYS.map(weekday => week.get(weekday))));
  const days = WEEKDAYS.flatMap(weekday => {
    const routine = week.get(weekday);
    if (!routine) {
      return [];
    }
    const name = getRoutineName(routine, routines, library);
    return { name, weekday, ...buildDayExercises(routine, library, preferences) };
  }).filter(day => day.exercises.length > 0);
  return days.length > 0
    ? createProgramOutlineSchema(library).parse({ name: 'My routine', days })
    : null;
}
