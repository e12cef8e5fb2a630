import type { Session, SessionExercise, SetLog } from '../../src/domain/session/session';
import { getRepsOrSeconds } from '../../src/domain/statistics/setMeasures';
import { getFirstWeight } from './sampleProgram';

const MS_PER_MINUTE = 60_000;
const OFF_DAY_PROBABILITY = 0.1;
const EFFORT_RATINGS = [null, null, 7, 7.5, 8, 8];

/** Returns how far the target is above the first session's, where 1 is equal. */
function getDifficulty({ plan, loadType, movementId }: SessionExercise): number {
  if (!plan || loadType === 'assisted') {
    return 1;
  }
  if (loadType !== 'external') {
    return Math.cbrt(plan.target.reps / plan.prescription.repMin);
  }
  return Number(plan.target.weight?.value ?? 0) / Number(getFirstWeight(movementId));
}

function performExercise(
  exercise: SessionExercise,
  trainedDayCount: number,
  getRandom: () => number,
): SessionExercise {
  const capacity = 1 + 0.3 * Math.log1p(trainedDayCount / 60);
  const isMissed = getDifficulty(exercise) > capacity || getRandom() < OFF_DAY_PROBABILITY;
  const rpe = isMissed ? 9.5 : EFFORT_RATINGS[Math.floor(getRandom() * EFFORT_RATINGS.length)];
  const sets = exercise.sets.map((set, index): SetLog => {
    const amount = Math.max(1, getRepsOrSeconds(set) - (isMissed ? index : 0));
    return {
      ...set,
      ...(set.seconds === null ? { reps: amount, rpe: rpe ?? null } : { seconds: amount }),
      weight: set.weight ?? { value: getFirstWeight(exercise.movementId), unit: 'kg' },
      done: true,
    };
  });
  return { ...exercise, sets };
}

/** Completes `session` as a lifter whose strength grows quickly at first and then levels off. */
export function performSession(
  session: Session,
  trainedDayCount: number,
  getRandom: () => number,
): Session {
  return {
    ...session,
    status: 'completed',
    endedAt: session.startedAt + Math.round(45 + getRandom() * 20) * MS_PER_MINUTE,
    exercises: session.exercises.map(exercise =>
      performExercise(exercise, trainedDayCount, getRandom),
    ),
  };
}
