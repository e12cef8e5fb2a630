import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Mask, Path, Rect } from 'react-native-svg';
import { borderWidths, colors, getTint, sizes } from '../../theme';
import { GradientFill } from './GradientFill';

interface LogoProps {
  size?: number;
}

// The geometry of assets/logo.svg.
const LEAF_TRANSFORM = 'translate(508 510) rotate(24)';
const LEAF_PATH =
  'M0-300C155-180 184 80 15 209L17 284A17 17 0 0 1-17 284L-15 209C-184 80-155-180 0-300Z';
const LEAF_MASK_PATH = 'M0-300C160-176 186 96 0 220-186 96-160-176 0-300Z';
const VEIN_PATH = 'M0-150V138M0 84 64 16M0 0-60-64';
const CORNER_RADIUS_RATIO = 0.23;

export function Logo({ size = sizes.tileMedium }: LogoProps): ReactElement {
  const maskId = useId();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <GradientFill diagonal={{ from: colors.card, to: colors.actionDark }} />
      <Svg width="100%" height="100%" viewBox="0 0 1024 1024">
        <Defs>
          <Mask id={maskId} maskUnits="userSpaceOnUse" x={0} y={0} width={1024} height={1024}>
            <Rect width={1024} height={1024} fill={colors.textPrimary} />
            <Path
              transform={LEAF_TRANSFORM}
              d={LEAF_MASK_PATH}
              fill={colors.black}
              stroke={colors.black}
              strokeWidth={48}
            />
          </Mask>
        </Defs>
        <G fill={colors.textPrimary}>
          <Rect x={280} y={482} width={464} height={60} mask={`url(#${maskId})`} />
          <Rect x={122} y={404} width={72} height={216} rx={30} />
          <Rect x={216} y={342} width={88} height={340} rx={34} />
          <Rect x={720} y={342} width={88} height={340} rx={34} />
          <Rect x={830} y={404} width={72} height={216} rx={30} />
        </G>
        <G transform={LEAF_TRANSFORM}>
          <Path d={LEAF_PATH} fill={colors.action} />
          <Path
            d={VEIN_PATH}
            fill="none"
            stroke={colors.actionDark}
            strokeWidth={22}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...getTint(colors.action), overflow: 'hidden', borderWidth: borderWidths.thin },
});
