import type { Movement } from '../movement/movement';
import type { Preferences } from '../preferences/preferences';
import { getDefaultExerciseSettings } from '../program/exerciseDefaults';
import type { SessionExercise, SetLog } from '../session/session';
import { isMainSet, toSetAmount } from '../session/setInput';

interface UnplannedExerciseOptions {
  preferences: Pick<Preferences, 'goal' | 'units'>;
  /** The movement as it was last performed. */
  lastExercise: SessionExercise | undefined;
  /** The exercise whose remaining sets and rest this one takes over. */
  replacedExercise?: SessionExercise;
  createId(): string;
}

/** Creates an exercise that progresses no plan entry, prefilled with last time's sets. */
export function createUnplannedExercise(
  movement: Movement,
  { preferences, lastExercise, replacedExercise, createId }: UnplannedExerciseOptions,
): SessionExercise {
  const { id: movementId, name, loadType } = movement;
  const defaults = getDefaultExerciseSettings(movement, preferences.goal, preferences.units);
  const defaultValues = { weight: null, ...toSetAmount(defaults.repMin, loadType) };
  const lastSets = lastExercise?.loadType === loadType ? lastExercise.sets.filter(isMainSet) : [];
  const remainingSetCount = replacedExercise?.sets.filter(
    set => isMainSet(set) && !set.done,
  ).length;
  const length = remainingSetCount || lastSets.length || defaults.setCount;
  const sets = Array.from({ length }, (_, index): SetLog => {
    const values = lastSets[index] ?? lastSets.at(-1) ?? defaultValues;
    return { ...values, id: createId(), kind: 'working', rpe: null, done: false };
  });
  return {
    id: createId(),
    exerciseId: null,
    movementId,
    name,
    loadType,
    plan: null,
    restSec: replacedExercise?.restSec ?? defaults.restSec,
    pairId: null,
    isJustToday: false,
    note: '',
    sets,
  };
}
