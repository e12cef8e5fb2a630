import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { chartSizes, colors, radii } from '../../theme';
import { buildAreaPath, buildLinePath } from '../charts/geometry/paths';
import { Skeleton } from './Skeleton';

interface SkeletonPlotProps {
  shape: 'area' | 'bars';
  height: number;
}

/** Fractions of the plot's height, from left to right. */
const HEIGHT_RATIOS = [0.5, 0.68, 0.58, 0.78, 0.64, 0.84, 0.72];

/** The area is stretched to the card's width, so that it shows before the first layout. */
const VIEW_BOX_WIDTH = HEIGHT_RATIOS.length - 1;

function buildPlotPath(height: number): string {
  const linePath = buildLinePath(
    HEIGHT_RATIOS.map((ratio, index) => [index, (1 - ratio) * height]),
  );
  return buildAreaPath(linePath, 0, height);
}

export function SkeletonPlot({ shape, height }: SkeletonPlotProps): ReactElement {
  if (shape === 'bars') {
    return (
      <View style={[styles.bars, { height }]}>
        {HEIGHT_RATIOS.map((ratio, index) => (
          <Skeleton
            key={index}
            width={chartSizes.maxBarWidth}
            height={ratio * height}
            radius={radii.bar}
          />
        ))}
      </View>
    );
  }
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      <Path d={buildPlotPath(height)} fill={colors.divider} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around' },
});
