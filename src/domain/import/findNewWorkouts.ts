import { groupBy, memoize } from 'es-toolkit';
import type { Session } from '../session/session';
import { getRepsOrSeconds, getSetWeight } from '../statistics/setMeasures';
import type { ImportedSet, ImportedWorkout } from './importedHistory';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
/** Time zones differ by multiples of 15 minutes. A shift of a day would be the next day's workout. */
const ZONE_STEP_MINUTES = 15;
const MAX_ZONE_SHIFT_MINUTES = 20 * 60;
/** Weights are compared to 0.1 kg, so that an export in the other unit still matches. */
const WEIGHT_STEP_MILLIGRAMS = 100_000;

type IsDuplicate = (workout: ImportedWorkout, session: Session) => boolean;

function getShiftMinutes(workout: ImportedWorkout, session: Session): number {
  return (
    Math.floor(workout.startedAt / MS_PER_MINUTE) - Math.floor(session.startedAt / MS_PER_MINUTE)
  );
}

function isZoneShifted(workout: ImportedWorkout, session: Session): boolean {
  const shiftMinutes = Math.abs(getShiftMinutes(workout, session));
  return shiftMinutes % ZONE_STEP_MINUTES === 0 && shiftMinutes <= MAX_ZONE_SHIFT_MINUTES;
}

/** Omits the lifts' names, which the lifter may have matched differently in an earlier import. */
function buildSetFingerprint({ exercises }: ImportedWorkout | Session): string {
  return exercises
    .flatMap<ImportedSet>(({ sets }) => sets)
    .filter(set => getRepsOrSeconds(set) > 0)
    .map(
      set => `${Math.round(getSetWeight(set) / WEIGHT_STEP_MILLIGRAMS)}x${getRepsOrSeconds(set)}`,
    )
    .sort()
    .join();
}

/**
 * Returns the `workouts` that `sessions` do not hold yet. Each session stands for one workout at
 * most, and stronger evidence is matched first.
 */
export function findNewWorkouts(
  workouts: ImportedWorkout[],
  sessions: Session[],
): ImportedWorkout[] {
  const sessionsByDay = groupBy(sessions, ({ startedAt }) => Math.floor(startedAt / MS_PER_DAY));
  const matchedSessions = new Set<Session>();
  const observedShifts = new Set([0]);
  const getFingerprint = memoize(buildSetFingerprint);

  function claimSession(workout: ImportedWorkout, isDuplicate: IsDuplicate): boolean {
    const day = Math.floor(workout.startedAt / MS_PER_DAY);
    const duplicate = [day, day - 1, day + 1]
      .flatMap(candidateDay => sessionsByDay[candidateDay] ?? [])
      .find(session => !matchedSessions.has(session) && isDuplicate(workout, session));
    if (duplicate) {
      matchedSessions.add(duplicate);
      observedShifts.add(getShiftMinutes(workout, duplicate));
    }
    return duplicate !== undefined;
  }

  const hasSameSets: IsDuplicate = (workout, session) =>
    getFingerprint(workout) === getFingerprint(session);
  const isIdentical: IsDuplicate = (workout, session) =>
    getShiftMinutes(workout, session) === 0 && hasSameSets(workout, session);
  const isShiftedCopy: IsDuplicate = (workout, session) =>
    (workout.date === session.date || (workout.hasStartTime && isZoneShifted(workout, session))) &&
    hasSameSets(workout, session);
  const isEditedCopy: IsDuplicate = (workout, session) =>
    session.importId !== null &&
    observedShifts.has(getShiftMinutes(workout, session)) &&
    (workout.hasStartTime ? workout.name === session.name : workout.date === session.date);

  return [isIdentical, isShiftedCopy, isEditedCopy].reduce(
    (remaining, isDuplicate) => remaining.filter(workout => !claimSession(workout, isDuplicate)),
    workouts,
  );
}
