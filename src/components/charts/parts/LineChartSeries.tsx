import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { applyOpacity, chartSizes, colors, opacities, radii } from '../../../theme';
import type { LineChartLayout } from '../geometry/lineChartLayout';
import { GridLines } from './GridLines';
import { TrendLine } from './TrendLine';

interface LineChartSeriesProps {
  layout: LineChartLayout;
}

const BAR_COLOR = applyOpacity(colors.chart, opacities.pressed);
const SAMPLE_COLOR = applyOpacity(colors.textChart, opacities.pressed);

function UnmemoizedLineChartSeries({ layout }: LineChartSeriesProps): ReactElement {
  const { left, right, bottom, bars, barWidth, linePath, areaPath, dotsPath, samplesPath } = layout;
  return (
    <>
      <GridLines ticks={layout.valueLabels} left={left} right={right} />
      {bars.map(([x, y]) => (
        <Rect
          key={x}
          x={x - barWidth / 2}
          y={y}
          width={barWidth}
          height={bottom - y}
          rx={radii.bar / 2}
          fill={BAR_COLOR}
        />
      ))}
      {samplesPath ? (
        <Path
          d={samplesPath}
          stroke={SAMPLE_COLOR}
          strokeWidth={2 * chartSizes.samplePointRadius}
          strokeLinecap="round"
        />
      ) : null}
      <TrendLine
        linePath={linePath}
        areaPath={areaPath}
        color={colors.action}
        strokeWidth={dotsPath ? chartSizes.lineWidth : chartSizes.sparklineWidth}
      />
      {dotsPath ? (
        <Path
          d={dotsPath}
          stroke={colors.action}
          strokeWidth={2 * chartSizes.pointRadius}
          strokeLinecap="round"
        />
      ) : null}
    </>
  );
}

/** Everything that scrubbing leaves unchanged. */
export const LineChartSeries = memo(UnmemoizedLineChartSeries);
