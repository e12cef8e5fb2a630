import { uniqBy } from 'es-toolkit';
import { formatCount } from '../../utils/formatNumber';
import { listDates, toTimestamp, type LocalDate } from '../calendar/localDate';
import { listMuscleGroups } from '../movement/trainedMuscles';
import { estimateDayMinutes } from '../program/estimateDayMinutes';
import { formatTarget } from '../progression/presentation/formatTarget';
import { formatRelativeDate } from '../schedule/formatSchedule';
import { findNextWorkout, type PlannedWorkout, type Schedule } from '../schedule/plannedWorkouts';
import { listDayTargets } from '../schedule/workoutTargets';
import { createPlannedSession } from '../session/createSession';
import type { TrainingContext } from '../session/plannedExercise';
import { createWorkoutWithPlannedIds } from './plannedIds';
import type { ScheduleSnapshot, WidgetDay, WorkoutSnapshot } from './snapshots';
import { buildExerciseSnapshot, buildWorkoutSnapshot } from './workoutSnapshot';

const WIDGET_DAY_COUNT = 14;
const WIDGET_EXERCISE_COUNT = 3;
/** Keeps the watch's application context small. */
const WATCH_WORKOUT_COUNT = 3;

function buildWidgetDay(
  context: TrainingContext,
  workout: PlannedWorkout,
  date: LocalDate,
): WidgetDay {
  const { day } = workout;
  const targets = listDayTargets(context, day, workout.date);
  const minutes = estimateDayMinutes(day, [...context.exercises.values()], context.movements);
  return {
    date,
    dayLabel: formatRelativeDate(workout.date, date),
    name: day.name,
    summary: `${formatCount(targets.length, 'exercise')} · ${minutes} min`,
    muscleGroups: listMuscleGroups(targets.map(({ movement }) => movement)),
    exercises: targets.slice(0, WIDGET_EXERCISE_COUNT).map(({ name, movement, plan }) => ({
      name,
      muscleGroup: movement.muscleGroup,
      target: formatTarget(plan),
    })),
  };
}

function buildPlannedSnapshot(
  context: TrainingContext,
  { date, day }: PlannedWorkout,
): WorkoutSnapshot {
  // Planned ids replace these temporary ones.
  let idCount = 0;
  const session = createPlannedSession(context, day, {
    now: toTimestamp(date, '12:00'),
    scheduledFor: date,
    createId: () => String(++idCount),
  });
  const snapshot = buildWorkoutSnapshot(createWorkoutWithPlannedIds(session), exercise =>
    buildExerciseSnapshot(exercise, context.movements, context.preferences.units),
  );
  return { ...snapshot, id: snapshot.plannedId ?? snapshot.id, startedAt: null };
}

export function buildScheduleSnapshot(
  schedule: Schedule,
  context: TrainingContext,
  today: LocalDate,
): ScheduleSnapshot {
  const entries = listDates(today, WIDGET_DAY_COUNT).flatMap(date => {
    const workout = findNextWorkout(schedule, date);
    return workout ? { date, workout } : [];
  });
  return {
    days: entries.map(({ date, workout }) => buildWidgetDay(context, workout, date)),
    workouts: uniqBy(entries, ({ workout }) => workout.date)
      .slice(0, WATCH_WORKOUT_COUNT)
      .map(({ workout }) => buildPlannedSnapshot(context, workout)),
  };
}
