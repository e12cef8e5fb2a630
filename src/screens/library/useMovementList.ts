import { useMemo } from 'react';
import type { Movement } from '../../domain/movement/movement';
import {
  buildMovementSections,
  type MovementFilter,
  type MovementSection,
} from '../../domain/movement/movementSections';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectTrainingContext } from '../../store/log/logSelectors';

export interface MovementListOptions {
  /** Omits this movement and lists its alternatives first. */
  replacedMovementId?: string;
  includesArchived?: boolean;
}

export type MovementListItem =
  | { type: 'header'; key: string; section: MovementSection }
  | { type: 'movement'; key: string; movement: Movement; isFirst: boolean; isLast: boolean };

function listSectionItems(section: MovementSection): MovementListItem[] {
  const rows = section.movements.map((movement, index): MovementListItem => ({
    type: 'movement',
    key: movement.id,
    movement,
    isFirst: index === 0,
    isLast: index === section.movements.length - 1,
  }));
  return [{ type: 'header', key: `header:${section.kind}`, section }, ...rows];
}

export function useMovementList(
  filter: MovementFilter,
  { replacedMovementId, includesArchived }: MovementListOptions,
): MovementListItem[] {
  const { movements, summary, preferences } = useAppSelector(selectTrainingContext);
  return useMemo(
    () =>
      buildMovementSections({
        library: movements,
        summaries: summary.movements,
        availableEquipment: preferences.equipment,
        filter,
        replacedMovementId,
      })
        .filter(section => includesArchived || section.kind !== 'archived')
        .flatMap(listSectionItems),
    [movements, summary, preferences, filter, replacedMovementId, includesArchived],
  );
}
