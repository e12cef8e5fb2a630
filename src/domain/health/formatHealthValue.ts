import { formatDuration } from '../../utils/formatDuration';
import { formatNumber } from '../../utils/formatNumber';
import { toUnitValue } from '../weight/convertWeight';
import { MILLIGRAMS_PER_UNIT } from '../weight/milligrams';
import type { WeightUnit } from '../weight/weight';
import type { HealthMetric } from './healthContext';

export function formatHealthValue(metric: HealthMetric, value: number, unit: WeightUnit): string {
  switch (metric) {
    case 'sleep':
      return formatDuration(Math.round(value / 60) * 60);
    case 'steps':
      return formatNumber(value);
    case 'bodyWeight':
      return `${formatNumber(toUnitValue(value * MILLIGRAMS_PER_UNIT.kg, unit), 1)} ${unit}`;
    default:
      return `${formatNumber(value)} bpm`;
  }
}
