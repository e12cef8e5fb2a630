import { sortBy } from 'es-toolkit';
import { groupDayExercises } from '../dayGroups';
import type { ProgramDay } from '../program';

export function findPair(day: ProgramDay, exerciseId: string): [string, string] | undefined {
  return day.pairs.find(pair => pair.includes(exerciseId));
}

/** Removes the pair that holds `exerciseId`, which frees both partners. */
export function unpairExercise(day: ProgramDay, exerciseId: string): ProgramDay {
  return { ...day, pairs: day.pairs.filter(pair => !pair.includes(exerciseId)) };
}

/**
 * Pairs two exercises of `day` as A and B at the position of the earlier one, and frees their
 * former partners. Any other ids leave `day` unchanged.
 */
export function pairExercises(day: ProgramDay, idA: string, idB: string): ProgramDay {
  if (idA === idB || !day.exerciseIds.includes(idA) || !day.exerciseIds.includes(idB)) {
    return day;
  }
  const otherPairs = unpairExercise(unpairExercise(day, idA), idB).pairs;
  const pairedDay: ProgramDay = { ...day, pairs: [...otherPairs, [idA, idB]] };
  return { ...pairedDay, exerciseIds: groupDayExercises(pairedDay).flat() };
}

export function appendExercise(day: ProgramDay, exerciseId: string): ProgramDay {
  return day.exerciseIds.includes(exerciseId)
    ? day
    : { ...day, exerciseIds: [...day.exerciseIds, exerciseId] };
}

export function removeExercise(day: ProgramDay, exerciseId: string): ProgramDay {
  return {
    ...unpairExercise(day, exerciseId),
    exerciseIds: day.exerciseIds.filter(id => id !== exerciseId),
  };
}

/** Gives `replacementId` the position and the partner of `exerciseId`. */
export function replaceExerciseId(
  day: ProgramDay,
  exerciseId: string,
  replacementId: string,
): ProgramDay {
  const replaceId = (id: string): string => (id === exerciseId ? replacementId : id);
  return {
    ...day,
    exerciseIds: day.exerciseIds.map(replaceId),
    pairs: day.pairs.map(([idA, idB]) => [replaceId(idA), replaceId(idB)]),
  };
}

/** Orders the exercises as in `orderedIds`. An exercise that it omits goes last. */
export function reorderExercises(day: ProgramDay, orderedIds: readonly string[]): ProgramDay {
  const groups = sortBy(groupDayExercises(day), [
    ([id]) => (orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length),
  ]);
  return { ...day, exerciseIds: groups.flat() };
}

/** Moves `exerciseId` past its neighbour. A pair moves, and is passed, as one. */
export function shiftExercise(day: ProgramDay, exerciseId: string, offset: -1 | 1): ProgramDay {
  const groups = groupDayExercises(day);
  const index = groups.findIndex(group => group.includes(exerciseId));
  if (index === -1 || !(index + offset in groups)) {
    return day;
  }
  const movedGroups = groups.splice(index, 1);
  groups.splice(index + offset, 0, ...movedGroups);
  return { ...day, exerciseIds: groups.flat() };
}
