import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { listBodyParts, type MuscleSelection } from './bodyParts';

interface BodyFigureProps extends MuscleSelection {
  side: 'front' | 'back';
  /** The width is half of `height`. */
  height: number;
  hiddenParts?: Slug[];
}

const UNSCALED_HEIGHT = 400;

function UnmemoizedBodyFigure({
  side,
  height,
  hiddenParts,
  ...muscles
}: BodyFigureProps): ReactElement {
  // The library labels its drawing "male-body-front" and handles presses on every path.
  return (
    <View aria-hidden style={styles.figure}>
      <Body
        data={listBodyParts(muscles)}
        side={side}
        scale={height / UNSCALED_HEIGHT}
        hiddenParts={hiddenParts}
        border="none"
      />
    </View>
  );
}

/** Compares props by value, because a figure has up to 90 paths. */
export const BodyFigure = memo(UnmemoizedBodyFigure, isEqual);

const styles = StyleSheet.create({
  figure: { pointerEvents: 'none' },
});
