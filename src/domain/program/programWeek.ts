import {
  countDaysBetween,
  getWeekStart,
  listDates,
  WEEKDAYS,
  type LocalDate,
} from '../calendar/localDate';
import { getWorkoutStatus, listPlannedWorkouts, type Schedule } from '../schedule/plannedWorkouts';

export interface ProgramWeek {
  /** Calendar weeks since the program started, counted from 1. */
  weekNumber: number;
  /** Whether each of this week's planned workouts is completed. */
  completions: boolean[];
  /** The index in `completions` of today's workout while it is pending, and otherwise -1. */
  todayIndex: number;
}

export function getProgramWeek(
  program: NonNullable<Schedule['program']>,
  sessions: Schedule['sessions'],
  today: LocalDate,
): ProgramWeek {
  const weekStart = getWeekStart(today);
  const workouts = listPlannedWorkouts(program, listDates(weekStart, WEEKDAYS.length)).map(
    workout => ({ date: workout.date, status: getWorkoutStatus({ program, sessions }, workout) }),
  );
  const elapsedDayCount = Math.max(0, countDaysBetween(getWeekStart(program.startsOn), weekStart));
  return {
    weekNumber: elapsedDayCount / WEEKDAYS.length + 1,
    completions: workouts.map(({ status }) => status === 'completed'),
    todayIndex: workouts.findIndex(({ date, status }) => date === today && status === 'pending'),
  };
}
