import {
  equipmentSchema,
  type Equipment,
  type LoadType,
  type Muscle,
  type MuscleGroup,
} from './movement';

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  upperBack: 'Upper back',
  lowerBack: 'Lower back',
  traps: 'Traps',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  adductors: 'Adductors',
  calves: 'Calves',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  abs: 'Abs',
  obliques: 'Obliques',
};

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  legs: 'Legs',
  shoulders: 'Shoulders',
  arms: 'Arms',
  core: 'Core',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  specialtyBar: 'Specialty bar',
  dumbbell: 'Dumbbells',
  machine: 'Machine',
  cable: 'Cable',
  kettlebell: 'Kettlebell',
  band: 'Bands',
  pullUpBar: 'Pull-up bar',
  bodyweight: 'Bodyweight',
};

export const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  external: 'Weight and reps',
  bodyweight: 'Bodyweight',
  assisted: 'Assisted',
  timed: 'Timed',
};

const FULL_GYM_EQUIPMENT: readonly Equipment[] = ['barbell', 'dumbbell', 'machine', 'cable'];
const MAX_LISTED_EQUIPMENT_COUNT = 2;

/** Summarizes `equipment`, such as "Full gym" or "Barbell, Dumbbells +1". */
export function formatEquipmentSet(equipment: readonly Equipment[]): string {
  if (FULL_GYM_EQUIPMENT.every(item => equipment.includes(item))) {
    return 'Full gym';
  }
  const labels = equipmentSchema.options
    .filter(item => item !== 'bodyweight' && equipment.includes(item))
    .map(item => EQUIPMENT_LABELS[item]);
  if (labels.length === 0) {
    return 'Bodyweight only';
  }
  const listedLabels = labels.slice(0, MAX_LISTED_EQUIPMENT_COUNT).join(', ');
  const remainingCount = labels.length - MAX_LISTED_EQUIPMENT_COUNT;
  return remainingCount > 0 ? `${listedLabels} +${remainingCount}` : listedLabels;
}
