import type { ExtendedBodyPart, Slug } from 'react-native-body-highlighter';
import { MUSCLE_GROUP_BY_MUSCLE, muscleSchema, type Muscle } from '../../domain/movement/movement';
import { applyOpacity, colors, getMuscleGroupColor, opacities, type Color } from '../../theme';

export interface MuscleSelection {
  primaryMuscles: readonly Muscle[];
  secondaryMuscles?: readonly Muscle[];
}

const SLUG_BY_MUSCLE: Record<Muscle, Slug> = {
  chest: 'chest',
  upperBack: 'upper-back',
  lowerBack: 'lower-back',
  traps: 'trapezius',
  quads: 'quadriceps',
  hamstrings: 'hamstring',
  glutes: 'gluteal',
  adductors: 'adductors',
  calves: 'calves',
  shoulders: 'deltoids',
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearm',
  abs: 'abs',
  obliques: 'obliques',
};

const OTHER_SLUGS: Slug[] = [
  'head',
  'hair',
  'neck',
  'hands',
  'knees',
  'tibialis',
  'ankles',
  'feet',
];

function getMuscleColor(
  muscle: Muscle,
  { primaryMuscles, secondaryMuscles = [] }: MuscleSelection,
): Color {
  const color = getMuscleGroupColor(MUSCLE_GROUP_BY_MUSCLE[muscle]);
  if (primaryMuscles.includes(muscle)) {
    return color;
  }
  return secondaryMuscles.includes(muscle)
    ? applyOpacity(color, opacities.muted)
    : colors.bodySilhouette;
}

/** Colours every part, because the library's built-in part colours override its `defaultFill`. */
export function listBodyParts(selection: MuscleSelection): ExtendedBodyPart[] {
  return [
    ...muscleSchema.options.map(muscle => ({
      slug: SLUG_BY_MUSCLE[muscle],
      color: getMuscleColor(muscle, selection),
    })),
    ...OTHER_SLUGS.map(slug => ({ slug, color: colors.bodySilhouette })),
  ];
}
