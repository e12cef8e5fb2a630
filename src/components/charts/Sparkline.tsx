import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { LocalDate } from '../../domain/calendar/localDate';
import { chartSizes, colors, sizes, type Color } from '../../theme';
import { positionDates } from './geometry/dateAxis';
import { buildAreaPath, buildLinePath, type Coordinate } from './geometry/paths';
import { TrendLine } from './parts/TrendLine';

interface SparklineProps {
  /** Oldest first, one for each of `values`. */
  dates: readonly LocalDate[];
  values: readonly number[];
  color?: Color;
  width?: number;
  height?: number;
  isFilled?: boolean;
}

/** A decorative trend without axes. The text beside it must state the change. */
export function Sparkline({
  dates,
  values,
  color = colors.action,
  width = sizes.sparklineWidth,
  height = sizes.sparklineHeight,
  isFilled,
}: SparklineProps): ReactElement {
  const inset = chartSizes.pointRadius;
  const positions = positionDates(dates, inset, width - inset);
  const scale = scaleLinear([Math.min(...values), Math.max(...values)], [height - inset, inset]);
  const coordinates = values.map((value, index): Coordinate => [
    positions[index] ?? 0,
    scale(value),
  ]);
  const linePath = buildLinePath(coordinates);
  const end = coordinates.at(-1);
  return (
    <View aria-hidden style={{ width, height }}>
      {end && (
        <Svg width={width} height={height}>
          <TrendLine
            linePath={linePath}
            areaPath={isFilled ? buildAreaPath(linePath, positions[0] ?? 0, height) : undefined}
            color={color}
            strokeWidth={chartSizes.sparklineWidth}
          />
          <Circle cx={end[0]} cy={end[1]} r={chartSizes.pointRadius} fill={color} />
        </Svg>
      )}
    </View>
  );
}
