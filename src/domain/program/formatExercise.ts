import type { LoadType } from '../movement/movement';
import type { ExerciseSettings } from './exercise';

/** Formats `3 × 8–12`, `5 × 5` or `3 × 30–60 s`. */
export function formatSetScheme(
  { setCount, repMin, repMax }: Pick<ExerciseSettings, 'setCount' | 'repMin' | 'repMax'>,
  loadType: LoadType,
): string {
  const range = repMin === repMax ? repMax : `${repMin}–${repMax}`;
  return `${setCount} × ${range}${loadType === 'timed' ? ' s' : ''}`;
}
