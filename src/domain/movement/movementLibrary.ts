import { MOVEMENT_CATALOG } from '../../data/movements/catalog';
import type { Unsaved } from '../record/storedRecord';
import type { Movement, MovementRecord } from './movement';

/** Every movement by id, including archived ones. */
export type MovementLibrary = ReadonlyMap<string, Movement>;

/** Combines the catalog with the custom movements and notes in `records`. */
export function buildMovementLibrary(
  records: readonly Unsaved<MovementRecord>[],
): Map<string, Movement> {
  const library = new Map<string, Movement>(MOVEMENT_CATALOG);
  for (const { id, definition, note, isArchived } of records) {
    // A note synced from a newer app version can refer to an id that this catalog lacks.
    const resolvedDefinition = definition ?? MOVEMENT_CATALOG.get(id);
    if (resolvedDefinition) {
      library.set(id, {
        ...resolvedDefinition,
        id,
        note,
        isArchived,
        isCustom: definition !== null,
      });
    }
  }
  return library;
}
