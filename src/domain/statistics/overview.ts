import { sumBy } from 'es-toolkit';
import { addDays, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import type { MovementLibrary } from '../movement/movementLibrary';
import type { Milligrams } from '../weight/milligrams';
import { findLiftInsights, type LiftInsights } from './liftInsights';
import { listMovementTrends } from './movementTrends';
import { countMuscleSets, type MuscleSets } from './muscleSets';
import { listWorkoutDates, type TrainingSummary } from './trainingSummary';
import {
  countWeekStreak,
  filterCompletedSessions,
  listWeekTotals,
  type WeekTotals,
} from './weeklyTotals';

export const OVERVIEW_WEEK_COUNT = 12;

/** The last twelve weeks of training. */
export interface Overview {
  startDate: LocalDate;
  workoutCount: number;
  volume: Milligrams;
  weeks: WeekTotals[];
  weekStreak: number;
  /** Over the seven days that end today. */
  muscleSets: MuscleSets;
  insights: LiftInsights;
}

export function buildOverview(
  summary: TrainingSummary,
  library: MovementLibrary,
  today: LocalDate,
): Overview {
  const { recentSessions } = summary;
  const weeks = listWeekTotals(recentSessions, today, OVERVIEW_WEEK_COUNT);
  const lastSevenDays = filterCompletedSessions(
    recentSessions,
    addDays(today, 1 - WEEKDAYS.length),
    today,
  );
  return {
    startDate: weeks[0]?.startDate ?? today,
    workoutCount: sumBy(weeks, week => week.workoutCount),
    volume: sumBy(weeks, week => week.volume),
    weeks,
    weekStreak: countWeekStreak(listWorkoutDates(summary), today),
    muscleSets: countMuscleSets(lastSevenDays, library),
    insights: findLiftInsights(listMovementTrends(summary, library), today),
  };
}
