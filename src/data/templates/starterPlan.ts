import { isEquipmentAvailable } from '../../domain/movement/equipment';
import type { Preferences } from '../../domain/preferences/preferences';
import type { ExerciseGroup } from '../../domain/program/dayGroups';
import { getDefaultExerciseSettings, getRestSec } from '../../domain/program/exerciseDefaults';
import { isCompoundPattern } from '../../domain/movement/movementPattern';
import {
  flattenGroups,
  type OutlineExercise,
  type ProgramOutline,
} from '../../domain/program/programOutline';
import { getCatalogMovement, type CatalogMovement } from '../movements/catalog';
import { EXCLUDED_MOVEMENT_IDS, MOVEMENT_SLOTS, type MovementSlot } from './movementSlots';
import { buildWeeklySplit, getSplitName, getWorkoutName, hasType } from './weeklySplit';
import { WORKOUT_LAYOUTS, type WorkoutLayout } from './workoutLayouts';

export type StarterPlanInput = Pick<
  Preferences,
  'goal' | 'experience' | 'gymDays' | 'equipment' | 'units'
>;

/** A fixed rep count adds weight after every successful session, which a novice can sustain. */
const LINEAR_REP_RANGE = { repMin: 5, repMax: 5 };
const LINEAR_SETTINGS = { ...LINEAR_REP_RANGE, restSec: getRestSec(LINEAR_REP_RANGE) };
const LINEAR_MOVEMENT_IDS = [
  'back-squat',
  'bench-press',
  'deadlift',
  'overhead-press',
  'barbell-row',
];

function getSetCount(
  { id, pattern }: CatalogMovement,
  { goal, experience }: StarterPlanInput,
): number {
  // The deadlift gets an accessory's volume because it takes the longest to recover from.
  if (id === 'deadlift' || !isCompoundPattern(pattern)) {
    return experience === 'novice' || goal === 'fitness' ? 2 : 3;
  }
  return experience === 'advanced' && goal !== 'fitness' ? 4 : 3;
}

function buildExercise(movement: CatalogMovement, input: StarterPlanInput): OutlineExercise {
  const isLinear = input.experience === 'novice' && LINEAR_MOVEMENT_IDS.includes(movement.id);
  return {
    movementId: movement.id,
    ...getDefaultExerciseSettings(movement, input.goal, input.units),
    ...(isLinear && LINEAR_SETTINGS),
    setCount: getSetCount(movement, input),
  };
}

function isUsable(movement: CatalogMovement, { equipment, experience }: StarterPlanInput): boolean {
  return (
    isEquipmentAvailable(movement.equipment, equipment) &&
    !EXCLUDED_MOVEMENT_IDS[experience].includes(movement.id)
  );
}

function fillLayout(
  { main, accessories }: WorkoutLayout,
  input: StarterPlanInput,
): ExerciseGroup<OutlineExercise>[] {
  const usedMovementIds = new Set<string>();

  function fillSlot(slot: MovementSlot): OutlineExercise[] {
    const movement = MOVEMENT_SLOTS[slot]
      .map(getCatalogMovement)
      .find(candidate => !usedMovementIds.has(candidate.id) && isUsable(candidate, input));
    if (!movement) {
      return [];
    }
    usedMovementIds.add(movement.id);
    return [buildExercise(movement, input)];
  }

  const groups: ExerciseGroup<OutlineExercise>[] = [];
  for (const slots of input.goal === 'fitness' ? main : [...main, ...accessories]) {
    const [first, second] = slots.flatMap(fillSlot);
    if (first) {
      groups.push(second ? [first, second] : [first]);
    }
  }
  return groups;
}

/** Builds a plan with one workout on each gym day, using only the lifter's equipment. */
export function buildStarterPlan(input: StarterPlanInput): ProgramOutline {
  if (input.gymDays.length === 0) {
    throw new Error('gymDays must hold at least 1 weekday; received []');
  }
  const split = buildWeeklySplit(input.gymDays);
  const days = split.map(day => {
    const sameTypeDays = split.filter(({ type }) => type === day.type);
    const variantIndex = sameTypeDays.indexOf(day);
    const layouts = WORKOUT_LAYOUTS[day.type];
    // The first push and pull layouts would repeat the lifts of the upper day.
    const overlapsUpperDay = ['push', 'pull'].includes(day.type) && hasType(split, 'upper');
    const layoutIndex = overlapsUpperDay ? 1 : variantIndex;
    const suffix = sameTypeDays.length > 1 ? ` ${'ABC'.charAt(variantIndex)}` : '';
    return {
      name: getWorkoutName(day.type, split) + suffix,
      weekday: day.weekday,
      ...flattenGroups(fillLayout(layouts[layoutIndex] ?? layouts[0], input)),
    };
  });
  return { name: getSplitName(split), days };
}
