import { toLocalDate, type LocalDate } from '../calendar/localDate';
import { groupDayExercises } from '../program/dayGroups';
import type { Exercise } from '../program/exercise';
import type { ProgramDay } from '../program/program';
import type { ExercisePlan } from '../progression/progression';
import { planDay, type PlannedExercise, type TrainingContext } from './plannedExercise';
import type { Session, SessionExercise, SetLog } from './session';
import { toSetAmount } from './setInput';

interface SessionOptions {
  now: number;
  scheduledFor: LocalDate | null;
  createId(): string;
}

interface ExerciseSource extends Pick<PlannedExercise, 'movement' | 'plan'> {
  exercise: Pick<Exercise, 'id' | 'restSec'>;
}

export function createWorkingSet({ prescription, target }: ExercisePlan, id: string): SetLog {
  return {
    id,
    kind: 'working',
    weight: target.weight,
    ...toSetAmount(target.reps, prescription.loadType),
    rpe: null,
    done: false,
  };
}

/** Creates an exercise whose sets are prefilled with the target. */
export function createSessionExercise(
  { exercise, movement, plan }: ExerciseSource,
  createId: () => string,
): SessionExercise {
  return {
    id: createId(),
    exerciseId: exercise.id,
    movementId: movement.id,
    name: movement.name,
    loadType: movement.loadType,
    plan,
    restSec: exercise.restSec,
    pairId: null,
    isJustToday: false,
    note: '',
    sets: Array.from({ length: plan.prescription.setCount }, () =>
      createWorkingSet(plan, createId()),
    ),
  };
}

/** Creates an active session with no exercises. */
export function createEmptySession(id: string, name: string, now: number): Session {
  return {
    id,
    updatedAt: now,
    status: 'active',
    name,
    date: toLocalDate(now),
    programDayId: null,
    scheduledFor: null,
    startedAt: now,
    endedAt: null,
    importId: null,
    note: '',
    exercises: [],
  };
}

/** Creates the active session of `day`, with the targets that hold on the date of `now`. */
export function createPlannedSession(
  context: TrainingContext,
  day: ProgramDay,
  { now, scheduledFor, createId }: SessionOptions,
): Session {
  const session = createEmptySession(createId(), day.name, now);
  const exerciseIds = groupDayExercises(day).flat();
  const exercises = planDay(context, { exerciseIds }, session.date).map(planned =>
    createSessionExercise(planned, createId),
  );
  for (const pair of day.pairs) {
    const [first, second] = pair.map(id => exercises.find(({ exerciseId }) => exerciseId === id));
    if (first && second) {
      first.pairId = second.id;
      second.pairId = first.id;
    }
  }
  return { ...session, programDayId: day.id, scheduledFor, exercises };
}
