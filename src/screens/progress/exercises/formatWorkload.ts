import type { LoadType } from '../../../domain/movement/movement';
import { formatMetricValue, WORKLOAD_METRICS } from '../../../domain/statistics/metrics';
import type { MovementHistoryEntry } from '../../../domain/statistics/movementHistory';
import type { WeightUnit } from '../../../domain/weight/weight';
import { formatCount } from '../../../utils/formatNumber';
import { preventLineBreaks } from '../../../utils/preventLineBreaks';

/** Formats `3 sets · 1,500 kg`, `3 sets · 30 reps` or `3 sets · 135 s`. */
export function formatWorkload(
  entry: MovementHistoryEntry,
  loadType: LoadType,
  unit: WeightUnit,
): string {
  const metric = WORKLOAD_METRICS[loadType];
  const amountText = formatMetricValue(entry[metric.field] ?? 0, metric, unit);
  return `${formatCount(entry.setCount, 'set')} · ${preventLineBreaks(amountText)}`;
}
