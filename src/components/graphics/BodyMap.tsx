import { lowerCase, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { BodyFigure } from './BodyFigure';
import type { MuscleSelection } from './bodyParts';

interface BodyMapProps extends MuscleSelection {
  /** The side of the square that the front and back figures fill together. */
  size?: number;
}

export function BodyMap({ size = sizes.bodyMapLarge, ...muscles }: BodyMapProps): ReactElement {
  const muscleNames = uniq(muscles.primaryMuscles).map(lowerCase).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Muscles worked: ${muscleNames || 'none'}`}
      style={styles.map}
    >
      <BodyFigure side="front" height={size} {...muscles} />
      <BodyFigure side="back" height={size} {...muscles} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row' },
});
