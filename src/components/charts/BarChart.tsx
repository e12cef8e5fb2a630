import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  borderWidths,
  chartSizes,
  colors,
  getTint,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { formatCompactNumber } from '../../utils/formatNumber';
import { AxisLabels } from './parts/AxisLabels';
import { ChartScrubber } from './parts/ChartScrubber';
import { ChartSurface } from './ChartSurface';
import { createBarScale, listTickLabels, removeOverlappingLabels } from './geometry/axes';
import { GridLines } from './parts/GridLines';

interface BarChartProps {
  /** Read by screen readers. */
  label: string;
  /** A bar with `isPartial` is a period still in progress, and is drawn as an outline. */
  bars: readonly { value: number; label: string; isPartial?: boolean }[];
  height?: number;
  hasAxes?: boolean;
  /** Drawn as a dashed line. */
  goal?: number | null;
  selectedIndex?: number;
  /** What screen readers say for the selected bar. */
  valueText?: string;
  onSelect?: (index: number) => void;
}

const BAR_WIDTH_RATIO = 0.76;
const TICK_COUNT = 3;
/** The mean width of a label's character as a fraction of its font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

export function BarChart({
  label,
  bars,
  hasAxes = true,
  height = hasAxes ? sizes.chartMedium + chartSizes.dateAxisHeight : sizes.chartSmall,
  goal,
  selectedIndex = -1,
  valueText,
  onSelect,
}: BarChartProps): ReactElement {
  const bottom = height - (hasAxes ? chartSizes.dateAxisHeight : borderWidths.thin);
  const top = hasAxes ? chartSizes.plotInset : borderWidths.thin;
  const scale = createBarScale([goal ?? 0, ...bars.map(bar => bar.value)], bottom, top);
  const hasValues = Boolean(goal) || bars.some(bar => bar.value > 0);
  const ticks = listTickLabels(scale, TICK_COUNT, formatCompactNumber).filter(
    (_, index) => hasValues || index === 0,
  );
  const maxLabelLength = Math.max(0, ...bars.map(bar => bar.label.length));
  const labelSpacing =
    maxLabelLength * typography.micro.fontSize * CHARACTER_WIDTH_RATIO + spacing.sm;

  function renderPlot(width: number): ReactElement {
    const plotWidth = width - (hasAxes ? chartSizes.valueAxisWidth : 0);
    const step = plotWidth / bars.length;
    const barWidth = Math.min(step * BAR_WIDTH_RATIO, chartSizes.maxBarWidth);
    const labels = bars.map((bar, index) => ({ text: bar.label, position: step * (index + 0.5) }));
    return (
      <>
        <Svg width={width} height={height}>
          {hasAxes && <GridLines ticks={ticks} left={0} right={plotWidth} />}
          {bars.map(({ value, isPartial }, index) => {
            const barHeight = Math.max(bottom - scale(value), borderWidths.thick);
            const fill = isPartial ? getTint(colors.action).backgroundColor : colors.chart;
            return (
              <Rect
                key={index}
                x={step * (index + 0.5) - barWidth / 2}
                y={bottom - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(radii.bar, barHeight / 2)}
                fill={index === selectedIndex ? colors.action : fill}
                stroke={isPartial && value > 0 ? colors.action : undefined}
                strokeDasharray={chartSizes.outlineDash}
              />
            );
          })}
          {goal ? (
            <GridLines
              ticks={[{ position: scale(goal) }]}
              left={0}
              right={plotWidth}
              color={colors.textData}
            />
          ) : null}
        </Svg>
        {hasAxes && <AxisLabels side="right" labels={ticks} />}
        {hasAxes && (
          <AxisLabels
            side="bottom"
            labels={removeOverlappingLabels(labels, labels[selectedIndex], labelSpacing)}
          />
        )}
        {onSelect && bars.length > 0 && (
          <ChartScrubber
            label={label}
            valueText={valueText}
            positions={labels.map(({ position }) => position)}
            selectedIndex={Math.max(0, selectedIndex)}
            onSelect={onSelect}
          />
        )}
      </>
    );
  }

  const chart = <ChartSurface height={height}>{renderPlot}</ChartSurface>;
  return onSelect ? (
    chart
  ) : (
    <View accessible role="img" aria-label={label}>
      {chart}
    </View>
  );
}
