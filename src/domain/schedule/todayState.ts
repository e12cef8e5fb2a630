import type { LocalDate } from '../calendar/localDate';
import type { SessionDigest } from '../statistics/sessionDigest';
import {
  findMissedWorkout,
  findNextWorkout,
  listCompletedSessions,
  type PlannedWorkout,
  type Schedule,
} from './plannedWorkouts';

/** `nextWorkout` is the first pending workout from today on. */
export type TodayState =
  /** No program is active, or none of its days has an exercise. */
  | { kind: 'noPlan' }
  /** `nextWorkout` is today's. */
  | { kind: 'due'; nextWorkout: PlannedWorkout; missedWorkout: PlannedWorkout | undefined }
  /** `session` is today's latest. `nextWorkout` is today's if the lifter did another one. */
  | { kind: 'done'; nextWorkout: PlannedWorkout; session: SessionDigest }
  | { kind: 'missed'; nextWorkout: PlannedWorkout; missedWorkout: PlannedWorkout }
  /** Nothing is due or missed, and no day of the program has a session yet. */
  | { kind: 'notStarted'; nextWorkout: PlannedWorkout }
  | { kind: 'rest'; nextWorkout: PlannedWorkout };

/** `gymDate` is the result of `getGymDate`. Its workout is due, not missed. */
export function getTodayState(schedule: Schedule, today: LocalDate, gymDate = today): TodayState {
  const nextWorkout = findNextWorkout(schedule, today);
  if (!schedule.program || !nextWorkout) {
    return { kind: 'noPlan' };
  }
  const session = listCompletedSessions(schedule, today).at(-1);
  if (session) {
    return { kind: 'done', nextWorkout, session };
  }
  const missedWorkout = findMissedWorkout(schedule, today);
  if (missedWorkout?.date === gymDate) {
    return { kind: 'due', nextWorkout: missedWorkout, missedWorkout: undefined };
  }
  if (nextWorkout.date === today) {
    return { kind: 'due', nextWorkout, missedWorkout };
  }
  if (missedWorkout) {
    return { kind: 'missed', nextWorkout, missedWorkout };
  }
  const { days } = schedule.program;
  const hasStarted = schedule.sessions.some(({ programDayId }) =>
    days.some(day => day.id === programDayId),
  );
  return { kind: hasStarted ? 'rest' : 'notStarted', nextWorkout };
}
