import { MUSCLE_GROUP_LABELS } from '../../movement/movementLabels';
import type { MovementLibrary } from '../../movement/movementLibrary';
import { MAX_NAME_LENGTH } from '../../program/programValidation';
import { rankMuscleGroups, type Routine } from './routine';

const DEFAULT_NAME_PATTERN =
  /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;
/** A longer title that was used once is a comment on that day. */
const MAX_UNREPEATED_NAME_LENGTH = 24;
/** One per weekday. */
const NAME_SUFFIXES = [' A', ' B', ' C', ' D', ' E', ' F', ' G'] as const;

function getBaseName(routine: Routine, library: MovementLibrary): string {
  const names = routine.map(session => session.name.trim());
  const ownName = names.find((name, index) => {
    const maxLength = names.includes(name, index + 1)
      ? MAX_NAME_LENGTH - NAME_SUFFIXES[0].length
      : MAX_UNREPEATED_NAME_LENGTH;
    return name !== '' && name.length <= maxLength && !DEFAULT_NAME_PATTERN.test(name);
  });
  const labels = rankMuscleGroups(routine, library).map(group => MUSCLE_GROUP_LABELS[group]);
  return ownName ?? (labels.slice(0, 2).join(' & ') || 'Workout');
}

/** Names `routine` as the lifter does or by its muscle groups, uniquely among `weekRoutines`. */
export function getRoutineName(
  routine: Routine,
  weekRoutines: Routine[],
  library: MovementLibrary,
): string {
  const name = getBaseName(routine, library);
  const sameNameRoutines = weekRoutines.filter(other => getBaseName(other, library) === name);
  return sameNameRoutines.length > 1
    ? name + NAME_SUFFIXES[sameNameRoutines.indexOf(routine)]
    : name;
}
