import type { Movement } from '../../movement/movement';
import type { Preferences } from '../../preferences/preferences';
import type { Unsaved } from '../../record/storedRecord';
import type { Exercise } from '../exercise';
import { DEFAULT_REST_SEC, getDefaultExerciseSettings } from '../exerciseDefaults';

type ExercisePreferences = Pick<Preferences, 'goal' | 'units'>;

interface ReplacedExercise {
  exercise: Pick<Exercise, 'setCount' | 'repMin' | 'repMax' | 'restSec'>;
  movement: Pick<Movement, 'loadType'>;
}

export function createExercise(
  id: string,
  movement: Movement,
  { goal, units }: ExercisePreferences,
): Unsaved<Exercise> {
  const settings = getDefaultExerciseSettings(movement, goal, units);
  return { ...settings, restSec: DEFAULT_REST_SEC, id, movementId: movement.id, override: null };
}

/** Keeps the sets and rest of `replaced`, and its rep range when the load types are equal. */
export function createReplacementExercise(
  id: string,
  movement: Movement,
  preferences: ExercisePreferences,
  replaced: ReplacedExercise,
): Unsaved<Exercise> {
  const { setCount, repMin, repMax, restSec } = replaced.exercise;
  const repRange = replaced.movement.loadType === movement.loadType ? { repMin, repMax } : {};
  return { ...createExercise(id, movement, preferences), setCount, restSec, ...repRange };
}
