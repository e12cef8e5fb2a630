import { range } from 'es-toolkit';
import { getPlannedSetId } from '../companions/plannedIds';
import type { SessionExercise, SetLog } from '../session/session';
import { createWorkingSet } from '../session/createSession';

function listWorkingSets({ sets }: SessionExercise): SetLog[] {
  return sets.filter(set => set.kind === 'working');
}

/** A swap leaves an exercise unpaired, with only its logged sets. */
function isInterrupted(exercise: SessionExercise): boolean {
  const { plan, pairId, sets } = exercise;
  const isShort = listWorkingSets(exercise).length < (plan?.prescription.setCount ?? 0);
  return isShort && pairId === null && sets.every(set => set.done);
}

/** Returns the interrupted exercise of `movementId` with its missing working sets, or else null. */
export function resumeExercise(
  exercises: SessionExercise[],
  movementId: string,
): SessionExercise | null {
  const exercise = exercises.find(other => other.movementId === movementId && isInterrupted(other));
  if (!exercise?.plan) {
    return null;
  }
  const { plan, sets } = exercise;
  const workingSets = listWorkingSets(exercise);
  const weight = workingSets.at(-1)?.weight ?? plan.target.weight;
  const unusedIds = range(plan.prescription.setCount + sets.length)
    .map(index => getPlannedSetId(exercise.id, index))
    .filter(id => !sets.some(set => set.id === id));
  const missingSets = unusedIds
    .slice(0, plan.prescription.setCount - workingSets.length)
    .map(id => ({ ...createWorkingSet(plan, id), weight }));
  return { ...exercise, sets: [...sets, ...missingSets] };
}
