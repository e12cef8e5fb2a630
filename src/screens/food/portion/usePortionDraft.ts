import { useState } from 'react';
import { createAmountSchema, formatAmountInput } from '../../../domain/nutrition/amountInput';
import type { Portion } from '../../../domain/nutrition/food';
import type { MealSlot } from '../../../domain/nutrition/meals';
import {
  getAmountScale,
  stepAmount,
  type AmountScale,
} from '../../../domain/nutrition/portionAmount';

export interface PortionDraft {
  /** Holds the last valid amount while `amountText` is invalid. */
  portion: Portion;
  slot: MealSlot;
  scale: AmountScale;
  amountText: string;
  isValid: boolean;
  error: string | undefined;
  setPortion(portion: Portion): void;
  setSlot(slot: MealSlot): void;
  changeAmountText(text: string): void;
  applyStep(direction: 1 | -1): void;
  /** Calls `onValid`, or else shows the error. */
  submitAmount(onValid: () => void): void;
}

/** What the field holds on the way to an amount such as `0.05`. */
const INCOMPLETE_AMOUNT_PATTERN = /^0?([.,]0?)?$/;

function formatAmount(portion: Portion): string {
  return formatAmountInput(portion.servings * getAmountScale(portion).amountPerServing);
}

export function usePortionDraft(initialPortion: Portion, initialSlot: MealSlot): PortionDraft {
  const [slot, setSlot] = useState(initialSlot);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [{ portion, amountText }, setAmount] = useState({
    portion: initialPortion,
    amountText: formatAmount(initialPortion),
  });
  const scale = getAmountScale(portion);
  const amountSchema = createAmountSchema(scale.min, scale.max);
  const amount = amountSchema.safeParse(amountText);
  const isErrorVisible = isSubmitted || !INCOMPLETE_AMOUNT_PATTERN.test(amountText);

  function changeAmountText(text: string): void {
    const result = amountSchema.safeParse(text);
    const servings = result.success ? result.data / scale.amountPerServing : portion.servings;
    setAmount({ portion: { ...portion, servings }, amountText: text });
  }

  return {
    portion,
    slot,
    scale,
    amountText,
    isValid: amount.success,
    error: isErrorVisible ? amount.error?.issues[0]?.message : undefined,
    setPortion: nextPortion =>
      setAmount({ portion: nextPortion, amountText: formatAmount(nextPortion) }),
    setSlot,
    changeAmountText,
    applyStep: direction =>
      changeAmountText(formatAmountInput(stepAmount(amount.data ?? 0, direction, scale))),
    submitAmount: onValid => (amount.success ? onValid() : setIsSubmitted(true)),
  };
}
