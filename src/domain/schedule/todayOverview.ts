import type { LocalDate } from '../calendar/localDate';
import { estimateDayMinutes } from '../program/estimateDayMinutes';
import type { TrainingContext } from '../session/plannedExercise';
import type { Session } from '../session/session';
import type { SessionDigest } from '../statistics/sessionDigest';
import { getComebackPhase, type ComebackPhase } from './comeback';
import { listCompletedSessions, type PlannedWorkout, type Schedule } from './plannedWorkouts';
import { getTodayState, type TodayState } from './todayState';
import { listDayTargets, listSessionTargets, type WorkoutTarget } from './workoutTargets';

interface TargetList {
  targets: WorkoutTarget[];
  /** The date on which `targets` hold. */
  targetDate: LocalDate;
}

/** `workout` is the one whose targets are listed: the missed one, or else the next. */
export type PlannedOverview = Exclude<TodayState, { kind: 'noPlan' }> &
  TargetList & {
    workout: PlannedWorkout;
    estimatedMinutes: number;
    comebackPhase: ComebackPhase | null;
  };

export type ActiveOverview = { kind: 'inProgress'; session: Session } & TargetList;

export type TodayOverview =
  /** `session` is today's latest completed workout. */
  { kind: 'noPlan'; session: SessionDigest | undefined } | PlannedOverview | ActiveOverview;

export function buildTodayOverview(
  schedule: Schedule,
  context: TrainingContext,
  activeSession: Session | null,
  today: LocalDate,
  gymDate?: LocalDate,
): TodayOverview {
  if (activeSession) {
    const targets = listSessionTargets(context, activeSession);
    return { kind: 'inProgress', session: activeSession, targets, targetDate: today };
  }
  const state = getTodayState(schedule, today, gymDate);
  if (state.kind === 'noPlan') {
    return { ...state, session: listCompletedSessions(schedule, today).at(-1) };
  }
  const workout = state.kind === 'missed' ? state.missedWorkout : state.nextWorkout;
  const targetDate = workout.date < today ? today : workout.date;
  const targets = listDayTargets(context, workout.day, targetDate);
  const exercises = [...context.exercises.values()];
  return {
    ...state,
    workout,
    targetDate,
    targets,
    comebackPhase: getComebackPhase(schedule, targets, today),
    estimatedMinutes: estimateDayMinutes(workout.day, exercises, context.movements),
  };
}
