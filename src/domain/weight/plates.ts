import Decimal from 'decimal.js';
import { minBy, sortBy } from 'es-toolkit';
import type { BarbellSetup } from '../preferences/preferences';
import { convertWeight } from './convertWeight';
import type { Weight, WeightUnit } from './weight';

export interface Barbell extends BarbellSetup {
  unit: WeightUnit;
}

export interface PlateLoad {
  /** The plates on one side, heaviest first. */
  plates: string[];
  /** The bar with the plates of both sides. */
  weight: Weight;
  isExact: boolean;
}

/** Weights have at most three decimals, so thousandths of a unit are exact integers. */
const SCALE = 1000;

function toThousandths(value: string): number {
  return Decimal.mul(value, SCALE).toNumber();
}

/**
 * Maps each loadable total, up to the first ones above `limit`, to its plates. Taking the heaviest
 * plate that fits would miss loads such as 15 + 15 from plates of 20 and 15.
 */
function listLoads({ barWeight, plates }: BarbellSetup, limit: number): Map<number, string[]> {
  const loads = new Map<number, string[]>([[toThousandths(barWeight), []]]);
  // Later entries overwrite earlier ones, so a total ends up with the heaviest plates.
  for (const { weight, pairCount } of sortBy(plates, [plate => Number(plate.weight)])) {
    const pairWeight = 2 * toThousandths(weight);
    let baseLoads = [...loads];
    for (let count = 0; count < pairCount; count++) {
      baseLoads = baseLoads
        .filter(([total]) => total < limit)
        .map(([total, lighterPlates]) => [total + pairWeight, [weight, ...lighterPlates]]);
      baseLoads.forEach(([total, sidePlates]) => loads.set(total, sidePlates));
    }
  }
  return loads;
}

/** Finds the load nearest to `weight` that `barbell` can hold. A tie goes to the lighter one. */
export function findPlateLoad(weight: Weight, barbell: Barbell): PlateLoad {
  const target = toThousandths(convertWeight(weight, barbell.unit).value);
  const loads = listLoads(barbell, target);
  const totals = [...loads.keys()].sort((a, b) => a - b);
  const nearestTotal = minBy(totals, total => Math.abs(total - target)) ?? 0;
  return {
    plates: loads.get(nearestTotal) ?? [],
    weight: { value: Decimal.div(nearestTotal, SCALE).toFixed(), unit: barbell.unit },
    isExact: nearestTotal === target,
  };
}
