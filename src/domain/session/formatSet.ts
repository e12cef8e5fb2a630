import { formatCount } from '../../utils/formatNumber';
import type { LoadType } from '../movement/movement';
import { getRepsOrSeconds, getSetWeight } from '../statistics/setMeasures';
import { formatWeight, formatWeightValue } from '../weight/formatWeight';
import type { Weight, WeightUnit } from '../weight/weight';
import type { SetLog } from './session';

interface SetFormatOptions {
  /** Omits the weight's unit, for set rows: `60 × 12`. */
  compact?: boolean;
}

const LOAD_SIGNS: Record<LoadType, string> = {
  external: '',
  bodyweight: '+',
  assisted: '−',
  timed: '',
};

/** Formats a load as `60 kg`, `+10 kg` or `−30 kg`. Returns null when there is none to show. */
export function formatLoad(
  weight: Weight | null,
  loadType: LoadType,
  unit: WeightUnit,
  { compact = false }: SetFormatOptions = {},
): string | null {
  if (!weight || (loadType !== 'external' && getSetWeight({ weight }) === 0)) {
    return null;
  }
  const text = compact ? formatWeightValue(weight, unit) : formatWeight(weight, unit);
  return LOAD_SIGNS[loadType] + text;
}

/** Formats `12 reps`, or `60 s` for a timed movement. */
export function formatReps(repsOrSeconds: number, loadType: LoadType): string {
  return loadType === 'timed' ? `${repsOrSeconds} s` : formatCount(repsOrSeconds, 'rep');
}

/** Formats a set as `60 kg × 12`, `12 reps`, `+10 kg × 8`, `−30 kg × 8` or `60 s`. */
export function formatSet(
  set: Pick<SetLog, 'weight' | 'reps' | 'seconds'>,
  loadType: LoadType,
  unit: WeightUnit,
  options?: SetFormatOptions,
): string {
  const load = formatLoad(set.weight, loadType, unit, options);
  const reps = getRepsOrSeconds(set);
  if (load === null) {
    return formatReps(reps, loadType);
  }
  return `${load} × ${loadType === 'timed' ? formatReps(reps, loadType) : reps}`;
}
