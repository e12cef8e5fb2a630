import { clamp } from 'es-toolkit';
import type { Portion, Quantity } from './food';

export const MAX_QUANTITY = 5000;
const MAX_SERVINGS = 50;

export const QUANTITY_UNIT_LABELS: Record<Quantity['unit'], string> = {
  g: 'Grams',
  ml: 'Millilitres',
};

/** The unit and limits of the amount field of a portion. */
export interface AmountScale {
  label: string;
  /** The amount that equals one serving. */
  amountPerServing: number;
  min: number;
  max: number;
  step: number;
}

export function getAmountScale({ amountMode, servingQuantity }: Portion): AmountScale {
  if (amountMode === 'quantity' && servingQuantity) {
    return {
      label: QUANTITY_UNIT_LABELS[servingQuantity.unit],
      amountPerServing: servingQuantity.amount,
      min: 0.1,
      max: MAX_QUANTITY,
      step: 10,
    };
  }
  return { label: 'Servings', amountPerServing: 1, min: 0.01, max: MAX_SERVINGS, step: 1 };
}

/** Moves `amount` to the next multiple of the step in `direction`, and no lower than half a step. */
export function stepAmount(amount: number, direction: 1 | -1, { step, max }: AmountScale): number {
  const stepCount = direction === 1 ? Math.floor(amount / step) + 1 : Math.ceil(amount / step) - 1;
  return clamp(stepCount * step, Math.min(amount, step / 2), max);
}
