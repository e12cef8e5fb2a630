import { uniq } from 'es-toolkit';
import { matchLiftName } from '../../src/domain/import/matchLifts';
import type { Movement } from '../../src/domain/movement/movement';
import { searchMovements } from '../../src/domain/movement/searchMovements';
import type { TrainingLog } from '../TrainingLog';
import { UsageError } from '../UsageError';

const MAX_SUGGESTION_COUNT = 10;

/** Finds the logged movement that `name` denotes, or the only one that it is part of. */
export function findMovement({ sessions, library }: TrainingLog, name: string): Movement {
  const loggedMovements = uniq(
    sessions.flatMap(session => session.exercises.map(exercise => exercise.movementId)),
  ).flatMap(movementId => library.get(movementId) ?? []);
  const exactMatch = matchLiftName(name, library);
  if (exactMatch && loggedMovements.includes(exactMatch)) {
    return exactMatch;
  }
  const matches = searchMovements(loggedMovements, name);
  if (matches.length > 1) {
    const names = matches.slice(0, MAX_SUGGESTION_COUNT).map(movement => movement.name);
    throw new UsageError(`"${name}" matches several exercises: ${names.join('; ')}`);
  }
  if (!matches[0]) {
    throw new UsageError(`No logged exercise matches "${name}".`);
  }
  return matches[0];
}
