import { maxBy, uniqBy } from 'es-toolkit';
import { WEEKDAYS, type Weekday } from '../../calendar/localDate';
import type { Movement } from '../../movement/movement';
import { MUSCLE_GROUP_LABELS } from '../../movement/movementLabels';
import type { MovementLibrary } from '../../movement/movementLibrary';
import { listMuscleGroups } from '../../movement/trainedMuscles';
import type { OutlineDay, ProgramOutline } from '../../program/programOutline';
import { createProgramOutlineSchema, nameSchema } from '../../program/programValidation';
import type { Session } from '../../session/session';
import { buildHistoryExercise, hasWorkingSet, type PlanPreferences } from './buildHistoryExercise';
import { findWeeklyRoutines, type Routine } from './findRoutines';

const SAMPLE_SESSION_COUNT = 4;
const DEFAULT_NAME_PATTERN =
  /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;

function getDayName({ name }: Session, movements: Movement[]): string {
  if (nameSchema.safeParse(name).success && !DEFAULT_NAME_PATTERN.test(name)) {
    return name;
  }
  const labels = listMuscleGroups(movements).map(group => MUSCLE_GROUP_LABELS[group]);
  return labels.slice(0, 2).join(' & ') || 'Workout';
}

function buildDay(
  routine: Routine,
  weekday: Weekday,
  library: MovementLibrary,
  preferences: PlanPreferences,
): OutlineDay {
  const results = routine
    .slice(0, SAMPLE_SESSION_COUNT)
    .flatMap(session => session.exercises.filter(hasWorkingSet));
  // The longer of the last two sessions, in case the latest was cut short.
  const template = maxBy(routine.slice(0, 2), session => session.exercises.length) ?? routine[0];
  const entries = uniqBy(
    template.exercises.filter(hasWorkingSet),
    ({ movementId }) => movementId,
  ).flatMap(({ id, pairId, movementId }) => {
    const movement = library.get(movementId);
    return movement ? { id, pairId, movement } : [];
  });
  const movements = entries.map(entry => entry.movement);
  return {
    name: getDayName(routine[0], movements),
    weekday,
    exercises: movements.map(movement =>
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
  const week = findWeeklyRoutines(
    sessions.filter(({ exercises }) => exercises.some(hasWorkingSet)),
  );
  const days = WEEKDAYS.flatMap(weekday => {
    const routine = week.get(weekday);
    return routine ? buildDay(routine, weekday, library, preferences) : [];
  }).filter(day => day.exercises.length > 0);
  return days.length > 0
    ? createProgramOutlineSchema(library).parse({ name: 'My routine', days })
    : null;
}
