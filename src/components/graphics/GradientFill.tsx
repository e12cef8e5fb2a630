import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Color } from '../../theme';

export interface GradientFillProps {
  /** Opaque colours, from the top left to the bottom right. */
  diagonal?: { from: Color; to: Color };
  /** `x`, `y` and `radius` are percentages of the parent's size. */
  glow?: { color: Color; opacity: number; x: number; y: number; radius: number };
}

/** Fills its parent, behind its siblings. The parent needs `overflow: 'hidden'`. */
export function GradientFill({ diagonal, glow }: GradientFillProps): ReactElement {
  const diagonalId = useId();
  const glowId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {diagonal && (
          <>
            <Defs>
              <LinearGradient
                id={diagonalId}
                gradientUnits="userSpaceOnUse"
                x1={0}
                y1={0}
                x2={100}
                y2={100}
              >
                <Stop offset={0} stopColor={diagonal.from} />
                <Stop offset={1} stopColor={diagonal.to} />
              </LinearGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${diagonalId})`} />
          </>
        )}
        {glow && (
          <>
            <Defs>
              <RadialGradient
                id={glowId}
                gradientUnits="userSpaceOnUse"
                cx={glow.x}
                cy={glow.y}
                fx={glow.x}
                fy={glow.y}
                r={glow.radius}
              >
                <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity} />
                <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${glowId})`} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { zIndex: -1, pointerEvents: 'none' },
});
