import type { ExtendedBodyPart, Slug } from 'react-native-body-highlighter';
import { MUSCLE_GROUP_BY_MUSCLE, type Muscle } from '../../domain/movement/movement';
import { applyOpacity, getMuscleGroupColor, opacities } from '../../theme';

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

/** A muscle in both lists is drawn as primary. */
export function listHighlightedParts({
  primaryMuscles,
  secondaryMuscles = [],
}: MuscleSelection): ExtendedBodyPart[] {
  return [...new Set([...primaryMuscles, ...secondaryMuscles])].map(muscle => {
    const color = getMuscleGroupColor(MUSCLE_GROUP_BY_MUSCLE[muscle]);
    return {
      slug: SLUG_BY_MUSCLE[muscle],
      color: primaryMuscles.includes(muscle) ? color : applyOpacity(color, opacities.muted),
    };
  });
}
