import type { ReactElement } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import { borderWidths, chartSizes, colors, getTint, radii, type Color } from '../../../theme';
import type { LineChartLayout, LineChartPoint } from '../geometry/lineChartLayout';

interface LineChartSelectionProps {
  layout: LineChartLayout;
  point: LineChartPoint;
  x: number;
  color: Color;
}

export function LineChartSelection({
  layout,
  point,
  x,
  color,
}: LineChartSelectionProps): ReactElement {
  const { top, bottom, barWidth } = layout;
  const y = layout.valueScale(point.value);
  const barTop = layout.barScale(point.barValue ?? 0);
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors.controlBorder} />
      <Rect
        x={x - barWidth / 2}
        y={barTop}
        width={barWidth}
        height={bottom - barTop}
        rx={radii.bar / 2}
        fill={colors.textChart}
      />
      <Circle cx={x} cy={y} r={chartSizes.haloRadius} fill={getTint(color).borderColor} />
      <Circle
        cx={x}
        cy={y}
        r={chartSizes.selectedPointRadius}
        fill={color}
        stroke={colors.cardData}
        strokeWidth={borderWidths.thick}
      />
    </>
  );
}
