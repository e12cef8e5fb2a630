import { sumBy } from 'es-toolkit';
import { formatNumber } from '../../utils/formatNumber';
import type { WeightUnit } from '../weight/weight';
import type { WaterEntry } from './food';

/** A unit of drinks. Every field but `mlPerUnit` is in that unit. */
export interface WaterUnit {
  label: string;
  mlPerUnit: number;
  glassAmount: number;
  bottleAmounts: number[];
  maxDrink: number;
  minGoal: number;
  maxGoal: number;
  /** The unit that a day's total is shown in. */
  total: { label: string; mlPerUnit: number; fractionDigits: number };
}

const FLUID_OUNCE = { label: 'fl oz', mlPerUnit: 29.5735 };

/** Water follows the lifter's weight unit. */
export const WATER_UNITS: Record<WeightUnit, WaterUnit> = {
  kg: {
    label: 'ml',
    mlPerUnit: 1,
    glassAmount: 250,
    bottleAmounts: [330, 500, 750],
    maxDrink: 5000,
    minGoal: 250,
    maxGoal: 10_000,
    total: { label: 'L', mlPerUnit: 1000, fractionDigits: 2 },
  },
  lb: {
    ...FLUID_OUNCE,
    glassAmount: 8,
    bottleAmounts: [12, 16, 24],
    maxDrink: 170,
    minGoal: 8,
    maxGoal: 340,
    total: { ...FLUID_OUNCE, fractionDigits: 0 },
  },
};

export function sumWaterMl(entries: readonly WaterEntry[]): number {
  return sumBy(entries, entry => entry.amountMl);
}

export function formatDrink(amountMl: number, unit: WaterUnit): string {
  return `${formatNumber(amountMl / unit.mlPerUnit, 1)} ${unit.label}`;
}

/** Formats `amountMl` as a number of `unit.total`, without its label. */
export function formatWaterTotal(amountMl: number, { total }: WaterUnit): string {
  return formatNumber(amountMl / total.mlPerUnit, total.fractionDigits);
}
