import { MOVEMENT_CATALOG } from '../../data/movements/catalog';
import type { Movement } from '../movement/movement';
import { isCompoundPattern } from '../movement/movementPattern';
import type { Goal } from '../preferences/preferences';
import type { WeightUnit } from '../weight/weight';
import type { ExerciseSettings } from './exercise';

type RepRange = Pick<ExerciseSettings, 'repMin' | 'repMax'>;
type MovementTraits = Pick<Movement, 'id' | 'equipment' | 'loadType'>;

export const DEFAULT_REST_SEC = 90;
const HEAVY_REST_SEC = 180;
const MODERATE_REST_SEC = 120;
const DEFAULT_SET_COUNT = 3;

/** The rep range of the main lifts. */
export const GOAL_REP_RANGES: Record<Goal, RepRange> = {
  strength: { repMin: 4, repMax: 6 },
  muscle: { repMin: 8, repMax: 12 },
  lean: { repMin: 8, repMax: 15 },
  fitness: { repMin: 10, repMax: 15 },
};

const ACCESSORY_RANGE: RepRange = { repMin: 10, repMax: 15 };
const STRENGTH_SECONDARY_RANGE: RepRange = { repMin: 6, repMax: 10 };
const STRENGTH_ACCESSORY_RANGE: RepRange = { repMin: 8, repMax: 12 };
const LOW_REP_RANGE: RepRange = { repMin: 5, repMax: 8 };
const OLYMPIC_RANGE: RepRange = { repMin: 2, repMax: 3 };
const TIMED_RANGE: RepRange = { repMin: 30, repMax: 60 };

/** Movements that are too hard, or lose form too quickly, for long sets. */
const LOW_REP_MOVEMENT_IDS = new Set([
  'deadlift',
  'sumo-deadlift',
  'deficit-deadlift',
  'trap-bar-deadlift',
  'rack-pull',
  'front-squat',
  'pull-up',
  'chin-up',
  'neutral-grip-pull-up',
  'wide-grip-pull-up',
  'negative-pull-up',
  'dip',
  'chest-dip',
  'pike-push-up',
  'handstand-push-up',
  'pistol-squat',
  'nordic-curl',
]);

/** Returns whether `movement` is a multi-joint catalog lift that can be loaded heavily. */
function isMainLift({ id, equipment, loadType }: MovementTraits): boolean {
  const pattern = MOVEMENT_CATALOG.get(id)?.pattern;
  if (!pattern || pattern === 'lunge' || equipment === 'kettlebell') {
    return false;
  }
  return loadType === 'external' && isCompoundPattern(pattern);
}

/** Returns whether a main lift is a barbell squat, press or row. */
function suitsLowReps({ id, equipment }: MovementTraits): boolean {
  const pattern = MOVEMENT_CATALOG.get(id)?.pattern;
  return equipment === 'barbell' && pattern !== 'hinge' && pattern !== 'hipThrust';
}

function getRepRange(movement: MovementTraits, goal: Goal): RepRange {
  if (movement.loadType === 'timed') {
    return TIMED_RANGE;
  }
  if (MOVEMENT_CATALOG.get(movement.id)?.pattern === 'olympic') {
    return OLYMPIC_RANGE;
  }
  if (LOW_REP_MOVEMENT_IDS.has(movement.id)) {
    return goal === 'strength' ? GOAL_REP_RANGES.strength : LOW_REP_RANGE;
  }
  if (isMainLift(movement)) {
    return goal === 'strength' && !suitsLowReps(movement)
      ? STRENGTH_SECONDARY_RANGE
      : GOAL_REP_RANGES[goal];
  }
  return goal === 'strength' ? STRENGTH_ACCESSORY_RANGE : ACCESSORY_RANGE;
}

/** A lower rep range means a heavier load, which needs a longer rest. */
export function getRestSec({ repMax }: RepRange): number {
  if (repMax <= GOAL_REP_RANGES.strength.repMax) {
    return HEAVY_REST_SEC;
  }
  return repMax <= STRENGTH_SECONDARY_RANGE.repMax ? MODERATE_REST_SEC : DEFAULT_REST_SEC;
}

/** Returns the usual step between two available weights of the movement's equipment. */
function getIncrements(movement: MovementTraits): Record<WeightUnit, string> {
  if (movement.equipment === 'dumbbell') {
    return { kg: '2', lb: '5' };
  }
  if (movement.equipment === 'kettlebell') {
    return { kg: '4', lb: '10' };
  }
  const isHeavyMachine = movement.equipment === 'machine' && isMainLift(movement);
  return isHeavyMachine || movement.loadType === 'assisted'
    ? { kg: '5', lb: '10' }
    : { kg: '2.5', lb: '5' };
}

export function getDefaultExerciseSettings(
  movement: MovementTraits,
  goal: Goal,
  unit: WeightUnit,
): ExerciseSettings {
  const repRange = getRepRange(movement, goal);
  return {
    setCount: DEFAULT_SET_COUNT,
    ...repRange,
    startingWeight: null,
    increment: { value: getIncrements(movement)[unit], unit },
    unit: null,
    restSec: getRestSec(repRange),
  };
}
