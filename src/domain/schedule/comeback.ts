import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import { COMEBACK_DAY_COUNT } from '../progression/constants';
import type { Schedule } from './plannedWorkouts';
import type { WorkoutTarget } from './workoutTargets';

/** `afterBreak` is a first session that no recent workout of any kind precedes. */
export type ComebackPhase = 'afterBreak' | 'firstSession' | 'secondSession';

export function listRampTargets(targets: readonly WorkoutTarget[]): WorkoutTarget[] {
  return targets.filter(({ plan }) => plan.state.rampStep !== null);
}

/** Returns null unless most of `targets` are in a ramp. */
export function getComebackPhase(
  { sessions }: Schedule,
  targets: readonly WorkoutTarget[],
  today: LocalDate,
): ComebackPhase | null {
  const rampTargets = listRampTargets(targets);
  if (rampTargets.length <= targets.length / 2) {
    return null;
  }
  if (rampTargets.every(({ plan }) => plan.state.rampStep === 2)) {
    return 'secondSession';
  }
  const hasRecentWorkout = sessions.some(
    ({ status, date }) =>
      status === 'completed' && countDaysBetween(date, today) < COMEBACK_DAY_COUNT,
  );
  return hasRecentWorkout ? 'firstSession' : 'afterBreak';
}
