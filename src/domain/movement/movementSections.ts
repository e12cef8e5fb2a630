import { orderBy, partition, sortBy } from 'es-toolkit';
import type { MovementSummary } from '../statistics/movementSummary';
import type { Equipment, Movement, MuscleGroup } from './movement';
import type { MovementLibrary } from './movementLibrary';
import { listSwapCandidates } from './relatedMovements';
import { searchMovements } from './searchMovements';

export interface MovementFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  equipment: Equipment | null;
}

export const EMPTY_MOVEMENT_FILTER: MovementFilter = {
  query: '',
  muscleGroup: null,
  equipment: null,
};

export interface MovementSection {
  kind: 'similar' | 'recent' | 'all' | 'results' | 'archived';
  movements: Movement[];
}

interface MovementSectionInput {
  library: MovementLibrary;
  /** Keyed by movement id. */
  summaries: Record<string, MovementSummary>;
  availableEquipment: readonly Equipment[];
  filter: MovementFilter;
  /** Omits this movement, and lists its alternatives in place of the recent movements. */
  replacedMovementId?: string;
}

const RECENT_COUNT = 6;
const SIMILAR_COUNT = 12;

/** Builds the non-empty sections of the library. Each matching movement is in exactly one. */
export function buildMovementSections({
  library,
  summaries,
  availableEquipment,
  filter: { query, muscleGroup, equipment },
  replacedMovementId,
}: MovementSectionInput): MovementSection[] {
  const getLastTrainedAt = ({ id }: Movement): number =>
    summaries[id]?.recentEntries.at(-1)?.startedAt ?? 0;
  const isTrained = (movement: Movement): boolean => getLastTrainedAt(movement) > 0;
  const isListed = (movement: Movement): boolean =>
    movement.id !== replacedMovementId &&
    (!muscleGroup || movement.muscleGroup === muscleGroup) &&
    (!equipment || movement.equipment === equipment);

  const recentFirst = orderBy([...library.values()].filter(isListed), [getLastTrainedAt], ['desc']);
  const [archived, matches] = partition(
    searchMovements(recentFirst, query, isTrained),
    movement => movement.isArchived,
  );

  function buildBrowsingSections(): MovementSection[] {
    const replacedMovement = library.get(replacedMovementId ?? '');
    const featured = replacedMovement
      ? listSwapCandidates(replacedMovement, library, availableEquipment)
          .filter(isListed)
          .slice(0, SIMILAR_COUNT)
      : matches.filter(isTrained).slice(0, RECENT_COUNT);
    const remaining = matches.filter(movement => !featured.includes(movement));
    return [
      { kind: replacedMovement ? 'similar' : 'recent', movements: featured },
      { kind: 'all', movements: sortBy(remaining, [({ name }) => name.toLowerCase()]) },
    ];
  }

  const sections: MovementSection[] =
    query.trim() === '' ? buildBrowsingSections() : [{ kind: 'results', movements: matches }];
  sections.push({ kind: 'archived', movements: archived });
  return sections.filter(section => section.movements.length > 0);
}
