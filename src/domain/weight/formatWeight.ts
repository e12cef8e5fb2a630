import { formatCompactNumber, formatNumber } from '../../utils/formatNumber';
import { convertWeight, toDisplayWeight, toEstimateWeight, toUnitValue } from './convertWeight';
import type { Milligrams } from './milligrams';
import type { Weight, WeightUnit } from './weight';

/** Formats the number alone. It has no thousands separator, so it is also valid field input. */
export function formatWeightValue(weight: Weight, unit: WeightUnit = weight.unit): string {
  return convertWeight(weight, unit).value;
}

/** Formats `weight` in `unit`: `62.5 kg`. */
export function formatWeight(weight: Weight, unit: WeightUnit = weight.unit): string {
  return `${formatWeightValue(weight, unit)} ${unit}`;
}

/** Formats a lifted weight, such as a top set: `61.25 kg`. */
export function formatMilligrams(milligrams: Milligrams, unit: WeightUnit): string {
  return formatWeight(toDisplayWeight(milligrams, unit));
}

/** Formats an estimated 1RM: `79.2 kg`. */
export function formatEstimate(estimate: Milligrams, unit: WeightUnit): string {
  return formatWeight(toEstimateWeight(estimate, unit));
}

/** Formats a volume in whole units: `6,879`, or `6.9K` with `compact`. */
export function formatVolumeValue(
  volume: Milligrams,
  unit: WeightUnit,
  { compact = false } = {},
): string {
  const value = toUnitValue(volume, unit);
  return compact ? formatCompactNumber(value) : formatNumber(value);
}

/** Formats a volume with its unit: `6,879 kg`. */
export function formatVolume(
  volume: Milligrams,
  unit: WeightUnit,
  options?: { compact?: boolean },
): string {
  return `${formatVolumeValue(volume, unit, options)} ${unit}`;
}
