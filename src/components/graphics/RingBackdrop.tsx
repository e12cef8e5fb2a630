import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, opacities, sizes } from '../../theme';
import { GradientFill } from './GradientFill';

interface RingBackdropProps {
  /** Only the innermost ring takes up layout space; the others extend behind the siblings. */
  innerRadius?: number;
  children: ReactNode;
}

const RING_OPACITIES = [0.26, 0.15, 0.08, 0.04];
const RING_GAP_RATIO = 0.5;

export function RingBackdrop({
  innerRadius = sizes.tileLarge,
  children,
}: RingBackdropProps): ReactElement {
  const ringGap = innerRadius * RING_GAP_RATIO;
  const center = innerRadius + ringGap * RING_OPACITIES.length;
  const canvasSize = { width: center * 2, height: center * 2 };
  return (
    <View style={[styles.container, { minHeight: innerRadius * 2 }]}>
      <View aria-hidden style={[styles.rings, canvasSize]}>
        <GradientFill
          glow={{ color: colors.action, opacity: opacities.tintFill, x: 50, y: 50, radius: 36 }}
        />
        <Svg {...canvasSize}>
          {RING_OPACITIES.map((opacity, index) => (
            <Circle
              key={opacity}
              cx={center}
              cy={center}
              r={innerRadius + ringGap * index}
              fill="none"
              stroke={colors.action}
              strokeOpacity={opacity}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
