import { uniqBy } from 'es-toolkit';
import type { Movement } from '../../../domain/movement/movement';
import type { PlannedExercise, TrainingContext } from '../../../domain/session/plannedExercise';
import type { Session, SessionExercise } from '../../../domain/session/session';
import { getRepsOrSeconds } from '../../../domain/statistics/setMeasures';
import { convertWeight } from '../../../domain/weight/convertWeight';
import type { Weight, WeightUnit } from '../../../domain/weight/weight';
import type { ApiSchemas } from '../../api/apiClient';

// At five sets a result, these limits keep a request under the server's 64 KB.
const MAX_LIFT_COUNT = 50;
const MAX_RESULT_COUNT = 4;
const MAX_SET_COUNT = 20;

type Lift = ApiSchemas['Lift'];

function getValue(weight: Weight | null, unit: WeightUnit): string | null {
  return weight && convertWeight(weight, unit).value;
}

function buildLift(
  movement: Movement,
  unit: WeightUnit,
  sessions: readonly Session[],
  isIncluded: (performed: SessionExercise) => boolean = () => true,
): Lift {
  const results = sessions.map(({ date, exercises }) => ({
    date,
    sets: exercises
      .filter(performed => performed.movementId === movement.id && isIncluded(performed))
      .flatMap(performed => performed.sets)
      .filter(set => set.done && (set.kind === 'working' || set.kind === 'added'))
      .slice(0, MAX_SET_COUNT)
      .map(set => ({
        weight: getValue(set.weight, unit),
        reps: getRepsOrSeconds(set),
        rpe: set.rpe,
      })),
  }));
  const recentResults = results.filter(({ sets }) => sets.length > 0).slice(0, MAX_RESULT_COUNT);
  return { movementName: movement.name, loadType: movement.loadType, unit, recentResults };
}

/** Lists the planned exercises, then the other movements in `sessions`, which are newest first. */
export function buildLifts(
  { movements, preferences }: TrainingContext,
  plannedExercises: readonly PlannedExercise[],
  sessions: readonly Session[],
): Lift[] {
  const plannedIds = new Set<string | null>(plannedExercises.map(({ exercise }) => exercise.id));
  const plannedLifts = plannedExercises.map(({ exercise, movement, plan }): Lift => {
    const { unit, setCount } = plan.prescription;
    // The heavy and the light day of one movement each list their own results.
    const isIncluded = ({ exerciseId }: SessionExercise): boolean =>
      exerciseId === exercise.id || !plannedIds.has(exerciseId);
    const target = { setCount, reps: plan.target.reps, weight: getValue(plan.target.weight, unit) };
    return { ...buildLift(movement, unit, sessions, isIncluded), target };
  });
  const otherLifts = uniqBy(
    sessions.flatMap(session => session.exercises),
    ({ movementId }) => movementId,
  )
    .filter(
      ({ movementId }) => !plannedExercises.some(({ movement }) => movement.id === movementId),
    )
    .flatMap(({ movementId }) => movements.get(movementId) ?? [])
    .map(movement => buildLift(movement, preferences.units, sessions));
  return [...plannedLifts, ...otherLifts].slice(0, MAX_LIFT_COUNT);
}
