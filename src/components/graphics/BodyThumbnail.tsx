import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Slug } from 'react-native-body-highlighter';
import type { Muscle } from '../../domain/movement/movement';
import { colors, radii, sizes } from '../../theme';
import { BodyFigure } from './BodyFigure';
import type { MuscleSelection } from './bodyParts';

interface BodyThumbnailProps extends MuscleSelection {
  size?: number;
}

/** `top` and `height` are fractions of the figure's height. `hiddenParts` lie outside the crop. */
interface Crop {
  top: number;
  height: number;
  hiddenParts: Slug[];
}

const EXTREMITIES: Slug[] = ['head', 'hair', 'hands', 'feet'];
const LOWER_LEGS: Slug[] = ['knees', 'tibialis', 'calves', 'ankles'];
const THIGHS: Slug[] = ['quadriceps', 'hamstring', 'adductors'];
const UPPER_BODY: Slug[] = [
  'neck',
  'trapezius',
  'deltoids',
  'chest',
  'upper-back',
  'biceps',
  'triceps',
  'forearm',
  'obliques',
];

const TORSO: Crop = {
  top: 0.165,
  height: 0.31,
  hiddenParts: [...EXTREMITIES, ...LOWER_LEGS, ...THIGHS],
};
const WAIST: Crop = { top: 0.2, height: 0.36, hiddenParts: [...EXTREMITIES, ...LOWER_LEGS] };
const HIPS: Crop = { top: 0.41, height: 0.35, hiddenParts: [...EXTREMITIES, ...UPPER_BODY] };
const SHINS: Crop = { ...HIPS, top: 0.58 };

const VIEW_BY_MUSCLE: Record<Muscle, ['front' | 'back', Crop]> = {
  chest: ['front', TORSO],
  upperBack: ['back', TORSO],
  lowerBack: ['back', WAIST],
  traps: ['back', TORSO],
  quads: ['front', HIPS],
  hamstrings: ['back', HIPS],
  glutes: ['back', HIPS],
  adductors: ['front', HIPS],
  calves: ['back', SHINS],
  shoulders: ['front', TORSO],
  biceps: ['front', TORSO],
  triceps: ['back', TORSO],
  forearms: ['front', WAIST],
  abs: ['front', WAIST],
  obliques: ['front', WAIST],
};

/** One side of the body, cropped to the first of `primaryMuscles`. */
export function BodyThumbnail({
  size = sizes.thumbnail,
  ...muscles
}: BodyThumbnailProps): ReactElement {
  const [side, crop] = VIEW_BY_MUSCLE[muscles.primaryMuscles[0] ?? 'chest'];
  const figureHeight = size / crop.height;
  // The figures are most of a list's views, so its rows appear first and the figures follow.
  const isFigureVisible = useDeferredValue(true, false);
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <View style={{ marginTop: -figureHeight * crop.top }}>
        {isFigureVisible && (
          <BodyFigure
            side={side}
            height={figureHeight}
            hiddenParts={crop.hiddenParts}
            {...muscles}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});
