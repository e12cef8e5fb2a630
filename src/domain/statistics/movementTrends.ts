import type { Movement } from '../movement/movement';
import type { MovementLibrary } from '../movement/movementLibrary';
import { compareSessions } from '../session/session';
import { getPercentChange, getPrimaryMetric, type Metric } from './metrics';
import type { MovementHistoryEntry } from './movementHistory';
import type { MovementSummary } from './movementSummary';
import type { TrainingSummary } from './trainingSummary';

/** How a movement's primary metric moved over its recent sessions. */
export interface MovementTrend {
  movement: Movement;
  summary: MovementSummary;
  latestEntry: MovementHistoryEntry;
  metric: Metric;
  /** One for each of `summary.recentEntries`. */
  values: number[];
  /** Null after a single session. */
  percentChange: number | null;
}

/** Lists every trained movement, the most recently trained first, then the heaviest. */
export function listMovementTrends(
  { movements }: Pick<TrainingSummary, 'movements'>,
  library: MovementLibrary,
): MovementTrend[] {
  return Object.entries(movements)
    .flatMap(([movementId, summary]) => {
      const movement = library.get(movementId);
      const latestEntry = summary.recentEntries.at(-1);
      if (!movement || !latestEntry) {
        return [];
      }
      const metric = getPrimaryMetric(movement.loadType, summary);
      const values = summary.recentEntries.map(entry => entry[metric.field] ?? 0);
      const percentChange =
        values.length > 1 ? getPercentChange(values[0] ?? 0, values.at(-1) ?? 0) : null;
      return { movement, summary, latestEntry, metric, values, percentChange };
    })
    .sort(
      ({ latestEntry: a }, { latestEntry: b }) =>
        compareSessions(b, a) || b.topWeight - a.topWeight,
    );
}
