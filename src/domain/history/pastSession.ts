import { toTimestamp, type LocalDate } from '../calendar/localDate';
import type { ProgramDay } from '../program/program';
import { getScheduledFor, type Schedule } from '../schedule/plannedWorkouts';
import { createEmptySession, createPlannedSession } from '../session/createSession';
import { planExercise, type TrainingContext } from '../session/plannedExercise';
import { compareSessions, type Session, type SessionExercise } from '../session/session';
import { isMainSet, isWeightMissing } from '../session/setInput';
import { listSets } from '../workout/activeWorkout';

interface PastSessionOptions {
  date: LocalDate;
  day: ProgramDay | undefined;
  now: number;
  createId(): string;
}

/** Creates the draft of a completed session: the targets of `day` as done sets, or no exercises. */
export function createPastSession(
  context: TrainingContext,
  { date, day, now, createId }: PastSessionOptions,
): Session {
  const startedAt = Math.min(toTimestamp(date, context.preferences.gymStart), now);
  const session = day
    ? createPlannedSession(context, day, { now: startedAt, scheduledFor: null, createId })
    : createEmptySession(createId(), 'Workout', startedAt);
  const exercises = session.exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.map(set => ({ ...set, done: true })),
  }));
  return { ...session, status: 'completed', exercises };
}

/** Copies the first weight of each exercise to its sets that require one and have none. */
export function fillMissingWeights(draft: Session): Session {
  const exercises = draft.exercises.map(exercise => {
    const weight = exercise.sets.find(set => set.weight && isMainSet(set))?.weight ?? null;
    const sets = exercise.sets.map(set =>
      isWeightMissing(set, exercise.loadType) ? { ...set, weight } : set,
    );
    return { ...exercise, sets };
  });
  return { ...draft, exercises };
}

/** Returns what the lifter must correct before `draft` can be saved, or null. */
export function findPastSessionError(draft: Session): string | null {
  if (draft.exercises.length === 0) {
    return 'Add at least one exercise.';
  }
  const entry = listSets(draft).find(({ exercise, set }) =>
    isWeightMissing(set, exercise.loadType),
  );
  return entry ? `Enter a weight for ${entry.exercise.name}, or remove it.` : null;
}

/**
 * Gives `draft` the plans and planned date of its final date. An exercise that has a later result
 * is unlinked from the plan, because its current state already follows from that later session.
 */
export function finalizePastSession(
  draft: Session,
  context: TrainingContext,
  schedule: Schedule,
): Session {
  function linkPlan(performed: SessionExercise): SessionExercise {
    const exercise = context.exercises.get(performed.exerciseId ?? '');
    const planned = exercise && planExercise(context, exercise, draft.date);
    const isLatest =
      planned && (!planned.lastResult || compareSessions(planned.lastResult, draft) < 0);
    return isLatest
      ? { ...performed, plan: planned.plan }
      : { ...performed, exerciseId: null, plan: null };
  }
  return {
    ...draft,
    scheduledFor: draft.programDayId && getScheduledFor(schedule, draft.programDayId, draft.date),
    exercises: draft.exercises.map(linkPlan),
  };
}
