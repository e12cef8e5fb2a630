import Decimal from 'decimal.js';
import { sortBy, unionBy } from 'es-toolkit';
import type { Barbell } from './plates';
import type { WeightUnit } from './weight';
import { parseWeightInput, type WeightInput } from './weightInput';

type Plates = Barbell['plates'];

export const MAX_PAIR_COUNT = 12;
const MAX_PLATE_SIZE_COUNT = 14;
const PLATE_WEIGHT_STEP = 0.025;
const MAX_PLATE_WEIGHT: Record<WeightUnit, number> = { kg: 50, lb: 100 };
const STANDARD_PLATES: Record<WeightUnit, string[]> = {
  kg: ['25', '20', '15', '10', '5', '2.5', '1.25', '0.5'],
  lb: ['55', '45', '35', '25', '10', '5', '2.5', '1.25'],
};

function mergePlates(plates: Plates, fallbackPlates: Plates): Plates {
  const mergedPlates = unionBy(plates, fallbackPlates, plate => Number(plate.weight));
  return sortBy(mergedPlates, [plate => -Number(plate.weight)]);
}

/** Lists the lifter's plates and the standard sizes that they lack, heaviest first. */
export function listPlateSizes({ plates, unit }: Barbell): Plates {
  return mergePlates(
    plates,
    STANDARD_PLATES[unit].map(weight => ({ weight, pairCount: 0 })),
  );
}

export function setPairCount(plates: Plates, weight: string, pairCount: number): Plates {
  return mergePlates([{ weight, pairCount }], plates).filter(plate => plate.pairCount > 0);
}

/** Parses the weight of a plate size to add to `barbell`. `message` is written for the lifter. */
export function parsePlateInput(text: string, { plates, unit }: Barbell): WeightInput {
  const input = parseWeightInput(text, unit);
  if (input.status === 'empty') {
    return input;
  }
  const value = new Decimal(input.status === 'valid' ? input.weight.value : 0);
  const limit = MAX_PLATE_WEIGHT[unit];
  if (value.isZero() || value.greaterThan(limit) || !value.modulo(PLATE_WEIGHT_STEP).isZero()) {
    return { status: 'invalid', message: `Enter a plate of up to ${limit} ${unit}, such as 0.75.` };
  }
  if (plates.some(plate => value.equals(plate.weight))) {
    return { status: 'invalid', message: 'That plate is already in your list.' };
  }
  return plates.length < MAX_PLATE_SIZE_COUNT
    ? input
    : { status: 'invalid', message: 'The list is full. Set a size to 0 pairs first.' };
}
