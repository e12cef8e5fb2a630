import type { Equipment, LoadType, Muscle } from '../../domain/movement/movement';
import type { MovementPattern } from '../../domain/movement/movementPattern';

interface MovementVariant {
  /** Stored in sessions and exercises, so it must never change. */
  id: string;
  name: string;
  equipment: Equipment;
  /** Defaults to `getDefaultLoadType(equipment)`. */
  loadType?: LoadType;
  cue: string;
  /** Other names of this exact lift. Matching already covers word order, plurals and equipment. */
  aliases?: string[];
}

/** Catalog movements that share a pattern and muscles. */
export interface MovementFamily {
  pattern: MovementPattern;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  variants: MovementVariant[];
}
