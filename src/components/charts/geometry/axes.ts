import { scaleLinear, type ScaleLinear } from 'd3-scale';

export interface AxisLabel {
  text: string;
  /** The coordinate of the label's centre along its axis. */
  position: number;
  isSelected?: boolean;
}

export type Scale = ScaleLinear<number, number>;

/** Returns the index of the position closest to `x`; the later one on a tie. */
export function findNearestIndex(positions: readonly number[], x: number): number {
  const distances = positions.map(position => Math.abs(position - x));
  return distances.lastIndexOf(Math.min(...distances));
}

/** Creates a scale from 0 to the largest of `values`, or to 1 when none is positive. */
export function createBarScale(values: readonly number[], bottom: number, top: number): Scale {
  return scaleLinear([0, Math.max(0, ...values) || 1], [bottom, top]);
}

/** Labels about `tickCount` round values of `scale`. */
export function listTickLabels(
  scale: Scale,
  tickCount: number,
  formatValue: (value: number) => string,
): AxisLabel[] {
  return scale
    .ticks(tickCount)
    .map(value => ({ text: formatValue(value), position: scale(value) }));
}

/** Keeps `selected`, and each of `labels` that is `minSpacing` away from those already kept. */
export function removeOverlappingLabels(
  labels: readonly AxisLabel[],
  selected: AxisLabel | undefined,
  minSpacing: number,
): AxisLabel[] {
  const keptLabels: AxisLabel[] = selected ? [{ ...selected, isSelected: true }] : [];
  for (const label of labels) {
    if (keptLabels.every(({ position }) => Math.abs(position - label.position) >= minSpacing)) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}
