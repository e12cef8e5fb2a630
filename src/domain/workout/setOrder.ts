import { partition } from 'es-toolkit';
import { groupDayExercises } from '../program/dayGroups';
import type { Session, SessionExercise, SetLog } from '../session/session';
import { findExercise, listSets, type ActiveWorkout, type WorkoutSet } from './activeWorkout';

const MAX_WARMUP_REST_SEC = 60;

/** Sets that are performed without rest between them. */
interface Round {
  sets: WorkoutSet[];
  restSec: number;
}

export interface RemainingSet extends WorkoutSet {
  /** The rest that follows the set when the list is logged in order; 0 for none. */
  restSec: number;
}

/** Groups the exercises in order: one exercise, or the A and B of a superset. */
export function groupExercises(session: Session): SessionExercise[][] {
  const exerciseIds = session.exercises.map(({ id }) => id);
  const pairs = session.exercises.flatMap(({ id, pairId }): Array<[string, string]> =>
    pairId ? [[id, pairId]] : [],
  );
  return groupDayExercises({ exerciseIds, pairs }).map(ids =>
    ids.flatMap(id => findExercise(session, id) ?? []),
  );
}

export function findGroup(session: Session, exerciseId: string | null): SessionExercise[] {
  return groupExercises(session).find(group => group.some(({ id }) => id === exerciseId)) ?? [];
}

/** Lists the rounds after the warm-ups. A drop set joins the round of the set before it. */
function listWorkingRounds(group: SessionExercise[]): Round[] {
  const rounds: Round[] = [];
  for (const exercise of group) {
    let roundIndex = -1;
    for (const set of exercise.sets.filter(({ kind }) => kind !== 'warmup')) {
      roundIndex = set.kind === 'drop' ? Math.max(roundIndex, 0) : roundIndex + 1;
      const { sets = [], restSec = 0 } = rounds[roundIndex] ?? {};
      rounds[roundIndex] = {
        sets: [...sets, { exercise, set }],
        restSec: Math.max(restSec, exercise.restSec),
      };
    }
  }
  return rounds;
}

/** Unlogged warm-ups leave the order once any other set of their exercise is logged. */
function isWarmingUp({ sets }: SessionExercise): boolean {
  return sets.every(set => set.kind === 'warmup' || !set.done);
}

export function findNextSet(exercise: SessionExercise): SetLog | undefined {
  return exercise.sets.find(set => !set.done && (set.kind !== 'warmup' || isWarmingUp(exercise)));
}

function listRounds(group: SessionExercise[]): Round[] {
  const warmupRounds = listSets({ exercises: group.filter(isWarmingUp) })
    .filter(({ set }) => set.kind === 'warmup')
    .map(warmup => ({
      sets: [warmup],
      restSec: Math.min(warmup.exercise.restSec, MAX_WARMUP_REST_SEC),
    }));
  return [...warmupRounds, ...listWorkingRounds(group)];
}

function omitSkipped(
  { skippedExerciseIds }: ActiveWorkout,
  group: SessionExercise[],
): SessionExercise[] {
  return group.filter(({ id }) => !skippedExerciseIds.includes(id));
}

/** `roundNumber` is the first round of `group` with an unlogged set, from 1, or else the last. */
export function getRoundProgress(
  workout: ActiveWorkout,
  group: SessionExercise[],
): { roundNumber: number; roundCount: number } {
  const rounds = listWorkingRounds(omitSkipped(workout, group));
  const index = rounds.findIndex(({ sets }) => sets.some(({ set }) => !set.done));
  return { roundNumber: index === -1 ? rounds.length : index + 1, roundCount: rounds.length };
}

/** Lists the rounds that have unlogged sets, from the current exercise on, wrapping around. */
function listRemainingRounds(workout: ActiveWorkout): Round[] {
  const { session, currentExerciseId } = workout;
  const groups = groupExercises(session);
  const currentIndex = groups.findIndex(group => group.some(({ id }) => id === currentExerciseId));
  const [earlierGroups, laterGroups] = partition(groups, (_, index) => index < currentIndex);
  return [...laterGroups, ...earlierGroups]
    .flatMap(group => listRounds(omitSkipped(workout, group)))
    .map(({ sets, restSec }) => ({ restSec, sets: sets.filter(({ set }) => !set.done) }))
    .filter(round => round.sets.length > 0)
    .map((round, index, rounds) => {
      // An unplanned workout grows an exercise at a time, so its last set may not be the last.
      const isFinalRound = index === rounds.length - 1 && session.programDayId !== null;
      return isFinalRound ? { ...round, restSec: 0 } : round;
    });
}

/** Lists the unlogged sets in the order in which they are performed. Supersets alternate. */
export function listRemainingSets(workout: ActiveWorkout): RemainingSet[] {
  return listRemainingRounds(workout).flatMap(({ sets, restSec }) =>
    sets.map((entry, index) => ({ ...entry, restSec: index === sets.length - 1 ? restSec : 0 })),
  );
}

/** Returns the seconds of rest that logging `setId` now starts: 0 unless it completes its round. */
export function getRestAfterSet(workout: ActiveWorkout, setId: string): number {
  const round = listRemainingRounds(workout).find(({ sets }) =>
    sets.every(({ set }) => set.id === setId),
  );
  return round?.restSec ?? 0;
}

/** Makes the exercise of the next set current. With no set left, the current exercise stays. */
export function advanceExercise(workout: ActiveWorkout): ActiveWorkout {
  const nextSet = listRemainingRounds(workout)[0]?.sets[0];
  return nextSet ? { ...workout, currentExerciseId: nextSet.exercise.id } : workout;
}
