import { uniq, uniqBy } from 'es-toolkit';
import { listDates, WEEKDAYS, type LocalDate } from '../calendar/localDate';
import { describeLoad } from '../progression/presentation/formatTarget';
import type { ExercisePlan } from '../progression/progression';
import { isWeightRequired } from '../progression/weightSteps';
import {
  findNextWorkout,
  getWorkoutStatus,
  listPlannedWorkouts,
  type PlannedWorkout,
  type Schedule,
} from '../schedule/plannedWorkouts';
import { formatReps } from '../session/formatSet';
import { planDay, type PlannedExercise, type TrainingContext } from '../session/plannedExercise';

export type NextTarget = PlannedExercise & PlannedWorkout;

/** Lists each exercise of the active program with the target of its next workout, soonest first. */
export function listNextTargets(
  context: TrainingContext,
  schedule: Schedule,
  today: LocalDate,
): NextTarget[] {
  const firstDate = findNextWorkout(schedule, today)?.date ?? today;
  const targets = listPlannedWorkouts(schedule.program, listDates(firstDate, 2 * WEEKDAYS.length))
    .filter(workout => getWorkoutStatus(schedule, workout) === 'pending')
    .flatMap(workout =>
      planDay(context, workout.day, workout.date).map(planned => ({ ...planned, ...workout })),
    );
  return uniqBy(targets, ({ exercise }) => exercise.id);
}

function formatTargetLoad({ target, prescription }: ExercisePlan): string {
  return !target.weight && isWeightRequired(prescription.loadType)
    ? 'no weight yet'
    : describeLoad(target.weight, prescription);
}

/** Formats `65 → 62.5 kg`, or `9 → 8 reps` at an unchanged weight. Null when neither changed. */
function formatTargetChange(before: ExercisePlan, after: ExercisePlan): string | null {
  const { unit, loadType } = after.prescription;
  const [loadBefore, loadAfter] = [formatTargetLoad(before), formatTargetLoad(after)];
  if (loadBefore !== loadAfter) {
    return `${loadAfter.endsWith(unit) ? loadBefore.replace(` ${unit}`, '') : loadBefore} → ${loadAfter}`;
  }
  return before.target.reps === after.target.reps
    ? null
    : `${before.target.reps} → ${formatReps(after.target.reps, loadType)}`;
}

/** Describes each target that differs: `Next Bench Press: 65 → 62.5 kg`. */
export function describeTargetChanges(
  before: readonly PlannedExercise[],
  after: readonly PlannedExercise[],
): string[] {
  return uniq(
    after.flatMap(({ exercise, movement, plan }) => {
      const previous = before.find(planned => planned.exercise.id === exercise.id);
      const change = previous && formatTargetChange(previous.plan, plan);
      return change ? `Next ${movement.name}: ${change}` : [];
    }),
  );
}
