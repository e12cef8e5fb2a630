import { lowerCase, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { BodyFigure } from './BodyFigure';
import type { MuscleSelection } from './bodyParts';

interface BodyMapProps extends MuscleSelection {
  /** The side of the square that the front and back figures fill together. */
  size?: number;
}

const SIDES = ['front', 'back'] as const;
// The library's drawing has an empty margin, which is scaled out of the layout box.
const MARGIN_CROP_SCALE = 1.08;

export function BodyMap({ size: customSize, ...muscles }: BodyMapProps): ReactElement {
  const defaultSize = useIsNarrowLayout() ? sizes.bodyMapSmall : sizes.bodyMapLarge;
  const size = customSize ?? defaultSize;
  const muscleNames = uniq(muscles.primaryMuscles).map(lowerCase).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Muscles worked: ${muscleNames || 'none'}`}
      style={styles.map}
    >
      {SIDES.map(side => (
        <View key={side} style={[styles.side, { width: size / 2, height: size }]}>
          <BodyFigure side={side} height={size * MARGIN_CROP_SCALE} {...muscles} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row' },
  side: { alignItems: 'center', justifyContent: 'center' },
});
