import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { chartSizes, colors, type Color } from '../../../theme';

interface GridLinesProps {
  ticks: readonly { position: number }[];
  left: number;
  right: number;
  color?: Color;
}

export function GridLines({
  ticks,
  left,
  right,
  color = colors.divider,
}: GridLinesProps): ReactElement {
  const path = ticks.map(({ position }) => `M${left},${position}H${right}`).join('');
  return <Path d={path} stroke={color} strokeDasharray={chartSizes.gridDash} />;
}
