import { sumBy } from 'es-toolkit';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { Unsaved } from '../record/storedRecord';
import { groupDayExercises } from './dayGroups';
import type { Exercise } from './exercise';
import type { ProgramDay } from './program';

/** Finding the equipment, loading it and warming up. */
const EXERCISE_SETUP_SEC = 180;
const SET_SETUP_SEC = 20;
const REP_SEC = 3;
const ROUNDING_MINUTES = 5;

function estimateWorkSeconds(exercise: Unsaved<Exercise>, library: MovementLibrary): number {
  const isTimed = library.get(exercise.movementId)?.loadType === 'timed';
  const setSeconds = ((exercise.repMin + exercise.repMax) / 2) * (isTimed ? 1 : REP_SEC);
  return EXERCISE_SETUP_SEC + exercise.setCount * (SET_SETUP_SEC + setSeconds);
}

/** A pair rests once per round, for the longer of its two rests. */
function estimateRestSeconds(group: Unsaved<Exercise>[]): number {
  const roundCount = Math.max(0, ...group.map(exercise => exercise.setCount));
  return roundCount * Math.max(0, ...group.map(exercise => exercise.restSec));
}

/** Estimates the duration of `day`, rounded up to 5 minutes. `exercises` may hold other days' too. */
export function estimateDayMinutes(
  day: Pick<ProgramDay, 'exerciseIds' | 'pairs'>,
  exercises: readonly Unsaved<Exercise>[],
  library: MovementLibrary,
): number {
  const totalSeconds = sumBy(groupDayExercises(day), exerciseIds => {
    const group = exercises.filter(exercise => exerciseIds.includes(exercise.id));
    return (
      sumBy(group, exercise => estimateWorkSeconds(exercise, library)) + estimateRestSeconds(group)
    );
  });
  return Math.ceil(totalSeconds / 60 / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
