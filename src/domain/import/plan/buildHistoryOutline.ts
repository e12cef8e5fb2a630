import { clamp, maxBy, median, uniqBy } from 'es-toolkit';
import { WEEKDAYS, type Weekday } from '../../calendar/localDate';
import type { Movement } from '../../movement/movement';
import { MUSCLE_GROUP_LABELS } from '../../movement/movementLabels';
import type { MovementLibrary } from '../../movement/movementLibrary';
import { listMuscleGroups } from '../../movement/trainedMuscles';
import type { Preferences } from '../../preferences/preferences';
import { getDefaultExerciseSettings } from '../../program/exerciseDefaults';
import { EXERCISE_LIMITS } from '../../program/exerciseValidation';
import type { OutlineDay, OutlineExercise, ProgramOutline } from '../../program/programOutline';
import { createProgramOutlineSchema, nameSchema } from '../../program/programValidation';
import type { Session, SessionExercise, SetLog } from '../../session/session';
import { compareTopSets } from '../../statistics/movementHistory';
import { getRepsOrSeconds, getSetWeight, isCountedSet } from '../../statistics/setMeasures';
import { findWeeklyRoutines, type Routine } from './findRoutines';

const SAMPLE_SESSION_COUNT = 4;
/** Double progression needs room between the ends of a range. */
const MIN_RANGE_WIDTH = { reps: 2, seconds: 15 };
const DEFAULT_NAME_PATTERN =
  /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;

type PlanPreferences = Pick<Preferences, 'goal' | 'units'>;

/** Omits drop sets, and timed work that is too long to be a set of a lift. */
function listWorkingSets({ sets }: SessionExercise): SetLog[] {
  return sets.filter(
    set =>
      isCountedSet(set) && set.kind !== 'drop' && (set.seconds ?? 0) <= EXERCISE_LIMITS.seconds.max,
  );
}

function hasWorkingSet(exercise: SessionExercise): boolean {
  return listWorkingSets(exercise).length > 0;
}

/** Lighter sets are left out, because most exports do not mark their warm-ups. */
function listTopWeightReps(exercise: SessionExercise): number[] {
  const sets = listWorkingSets(exercise).sort((a, b) => compareTopSets(b, a, exercise.loadType));
  const topWeight = sets[0] && getSetWeight(sets[0]);
  return sets.filter(set => getSetWeight(set) === topWeight).map(getRepsOrSeconds);
}

function buildExercise(
  movement: Movement,
  results: SessionExercise[],
  { goal, units }: PlanPreferences,
): OutlineExercise {
  const clampTo = (limit: keyof typeof EXERCISE_LIMITS, value: number): number =>
    clamp(Math.round(value), EXERCISE_LIMITS[limit].min, EXERCISE_LIMITS[limit].max);
  const measure = movement.loadType === 'timed' ? 'seconds' : 'reps';
  const repsByResult = results.map(listTopWeightReps);
  const repMin = Math.floor(median(repsByResult.map(reps => reps.at(-1) ?? 0)));
  const repMax = Math.ceil(median(repsByResult.map(reps => reps[0] ?? 0)));
  return {
    ...getDefaultExerciseSettings(movement, goal, units),
    movementId: movement.id,
    setCount: clampTo('setCount', median(results.map(result => listWorkingSets(result).length))),
    repMin: clampTo(measure, repMin),
    repMax: clampTo(measure, Math.max(repMax, repMin + MIN_RANGE_WIDTH[measure])),
    restSec: clampTo('restSec', median(results.map(result => result.restSec))),
  };
}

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
      buildExercise(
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
