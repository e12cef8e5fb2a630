import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { chartSizes } from '../../../theme';
import { formatCompactNumber, formatNumber } from '../../../utils/formatNumber';
import { createBarScale, listTickLabels, type AxisLabel, type Scale } from './axes';
import { listDateLabels, positionDates } from './dateAxis';
import { COLUMN_WIDTH, listExtremeIndexes, listMaximumIndexes } from './downsample';
import { buildAreaPath, buildDotsPath, buildLinePath, type Coordinate } from './paths';

export interface LineChartPoint {
  date: LocalDate;
  value: number;
  /** Drawn as a bar under the line, against an axis of its own. */
  barValue?: number;
  /** The measurement that `value` smooths, drawn as a faint dot. */
  sampleValue?: number;
}

export interface LineChartLayout {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The x coordinate of every point. */
  positions: number[];
  valueScale: Scale;
  barScale: Scale;
  linePath: string;
  areaPath: string;
  dotsPath: string;
  samplesPath: string;
  /** The top centre of each bar. */
  bars: Coordinate[];
  barWidth: number;
  valueLabels: AxisLabel[];
  barLabels: AxisLabel[];
  dateLabels: AxisLabel[];
}

const VALUE_TICK_COUNT = 4;
const BAR_TICK_COUNT = 2;
const BAR_HEIGHT_RATIO = 0.27;
const BAR_WIDTH_RATIO = 0.66;
/** Extends the value axis downwards by this part of its span, to keep the line above the bars. */
const BAR_CLEARANCE_RATIO = 0.4;
const MIN_COMPACT_TICK = 10_000;
const MIN_COMPACT_SPAN_RATIO = 0.05;

function createValueScale(values: number[], hasBars: boolean, bottom: number, top: number): Scale {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  // A minimum span keeps the rounded tick labels distinct, and gives a flat line an axis.
  const minSpan = max < MIN_COMPACT_TICK ? VALUE_TICK_COUNT : max * MIN_COMPACT_SPAN_RATIO;
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const clearance = hasBars ? (max - min) * BAR_CLEARANCE_RATIO : 0;
  const start = Math.max(0, min - padding - clearance);
  const end = Math.max(max + padding, start + minSpan);
  return scaleLinear([start, end], [bottom, top]).nice(VALUE_TICK_COUNT);
}

function formatValueTick(value: number): string {
  return value < MIN_COMPACT_TICK ? formatNumber(value) : formatCompactNumber(value);
}

/** Returns the smallest gap between distinct ascending `positions`. */
function getMinSpacing(positions: number[]): number {
  return Math.min(...positions.map((x, index) => x - (positions[index - 1] ?? x) || Infinity));
}

/** Lays out `points`, which are ordered oldest first. Returns null when there are none. */
export function buildLineChartLayout(
  points: readonly LineChartPoint[],
  width: number,
  height: number,
): LineChartLayout | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) {
    return null;
  }
  const hasBars = first.barValue !== undefined;
  const { valueAxisWidth: left, plotInset: top } = chartSizes;
  const right = width - (hasBars ? chartSizes.barAxisWidth : 0);
  const bottom = height - chartSizes.dateAxisHeight;
  const [firstX, lastX] = [left + chartSizes.plotInset, right - chartSizes.plotInset];
  const positions = positionDates(
    points.map(point => point.date),
    firstX,
    lastX,
  );

  const values = points.map(point => point.value);
  const barValues = hasBars ? points.map(point => point.barValue ?? 0) : [];
  const samples =
    first.sampleValue === undefined ? [] : points.map(point => point.sampleValue ?? 0);
  const valueScale = createValueScale(values.concat(samples), hasBars, bottom, top);
  const barScale = createBarScale(barValues, bottom, bottom - (bottom - top) * BAR_HEIGHT_RATIO);

  function toCoordinates(
    series: number[],
    scale: Scale,
    listIndexes = listExtremeIndexes,
  ): Coordinate[] {
    return listIndexes(series, positions).map(index => [
      positions[index] ?? 0,
      scale(series[index] ?? 0),
    ]);
  }

  const lineCoordinates = toCoordinates(values, valueScale);
  const linePath = buildLinePath(lineCoordinates);
  const bars = toCoordinates(barValues, barScale, listMaximumIndexes);
  const barSpacing = Math.max(getMinSpacing(bars.map(([x]) => x)), COLUMN_WIDTH);
  const barLabels = hasBars ? listTickLabels(barScale, BAR_TICK_COUNT, formatCompactNumber) : [];
  const hasDots =
    samples.length === 0 && points.length * chartSizes.minPointSpacing <= right - left;
  return {
    left,
    right,
    top,
    bottom,
    positions,
    valueScale,
    barScale,
    linePath,
    areaPath: buildAreaPath(linePath, positions[0] ?? left, bottom),
    dotsPath: hasDots ? buildDotsPath(lineCoordinates) : '',
    samplesPath: buildDotsPath(toCoordinates(samples, valueScale)),
    bars,
    barWidth: clamp(barSpacing * BAR_WIDTH_RATIO, chartSizes.maxVolumeBarWidth),
    valueLabels: listTickLabels(valueScale, VALUE_TICK_COUNT, formatValueTick),
    barLabels: barLabels.filter((_, index) => index === 0 || index === barLabels.length - 1),
    dateLabels: listDateLabels(first.date, last.date, firstX, lastX),
  };
}
