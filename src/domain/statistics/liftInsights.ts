import { addDays, type LocalDate } from '../calendar/localDate';
import { getProgressSign, METRICS } from './metrics';
import type { MovementTrend } from './movementTrends';

const ACTIVE_DAY_COUNT = 28;
const STALL_SESSION_COUNT = 3;
const MAX_RECORD_GAP_RATIO = 0.05;
/** A smaller gap comes from writing one load in two units. */
const MIN_RECORD_GAP_RATIO = 0.002;

export interface LiftInsights {
  /** `gap` is in the quantity of the trend's metric. The smallest relative gap is first. */
  nearRecords: Array<{ trend: MovementTrend; best: number; gap: number }>;
  stalls: Array<{ trend: MovementTrend; sessionCount: number }>;
}

function findMaximumIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/**
 * Counts the sessions at the latest top weight since the last gain in weight or reps. Other weights
 * are not counted, because a plan can train one movement in two rep ranges.
 */
function countSessionsWithoutGain({ metric, summary, latestEntry }: MovementTrend): number {
  const loads = summary.recentEntries.map(entry => entry.topWeight * getProgressSign(metric));
  const entries = summary.recentEntries
    .slice(findMaximumIndex(loads))
    .filter(entry => entry.topWeight === latestEntry.topWeight);
  const totalReps = entries.map(entry => entry.totalReps);
  const lastGainIndex = Math.max(
    findMaximumIndex(totalReps),
    findMaximumIndex(entries.map(entry => entry.mostReps)),
  );
  const [previous = 0, latest = 0] = totalReps.slice(-2);
  // Reps that are rising again after a break are no stall.
  return latest > previous ? 0 : entries.length - lastGainIndex;
}

function getBestValue({ metric, summary: { bests } }: MovementTrend): number {
  if (metric.field === 'topWeight') {
    return metric === METRICS.assistance ? bests.lightestWeight : bests.heaviestWeight;
  }
  return metric === METRICS.oneRepMax ? bests.oneRepMax : bests.mostReps;
}

/** Finds the lifts of the last four weeks that have stalled, or are within 5% of their best. */
export function findLiftInsights(trends: readonly MovementTrend[], today: LocalDate): LiftInsights {
  const startDate = addDays(today, -ACTIVE_DAY_COUNT);
  const insights: LiftInsights = { nearRecords: [], stalls: [] };
  for (const trend of trends.filter(({ latestEntry }) => latestEntry.date >= startDate)) {
    const sessionCount = countSessionsWithoutGain(trend);
    const best = getBestValue(trend);
    const gap = Math.abs(best - (trend.values.at(-1) ?? 0));
    if (sessionCount >= STALL_SESSION_COUNT) {
      insights.stalls.push({ trend, sessionCount });
    } else if (gap > best * MIN_RECORD_GAP_RATIO && gap <= best * MAX_RECORD_GAP_RATIO) {
      insights.nearRecords.push({ trend, best, gap });
    }
  }
  insights.nearRecords.sort((a, b) => a.gap / a.best - b.gap / b.best);
  return insights;
}
