import { z } from 'zod';
import { createAmountSchema, createOptionalAmountSchema, formatAmountInput } from './amountInput';
import { quantityUnitSchema, type Food } from './food';
import { DEFAULT_SERVING_LABEL, formatQuantity } from './portion';
import { MAX_QUANTITY } from './portionAmount';

const MAX_TEXT_LENGTH = 80;

const textSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);
const nameSchema = textSchema.min(1, 'Enter a name.');
const macroSchema = createOptionalAmountSchema(0, 1000);

export type FoodDetails = Omit<Food, 'foodId'>;

/** The form of a custom food or a quick add. */
export const foodFormSchema = z
  .object({
    name: nameSchema,
    brand: textSchema,
    servingLabel: textSchema,
    servingAmount: createOptionalAmountSchema(0.1, MAX_QUANTITY),
    servingUnit: quantityUnitSchema,
    kcal: createAmountSchema(0, 10_000),
    protein: macroSchema,
    carbs: macroSchema,
    fat: macroSchema,
  })
  .transform(({ brand, servingLabel, servingAmount, servingUnit, ...fields }): FoodDetails => {
    const servingQuantity = servingAmount ? { amount: servingAmount, unit: servingUnit } : null;
    const defaultLabel = servingQuantity ? formatQuantity(servingQuantity) : DEFAULT_SERVING_LABEL;
    return {
      ...fields,
      brand: brand || null,
      servingLabel: servingLabel || defaultLabel,
      servingQuantity,
    };
  });

export type FoodFormValues = z.input<typeof foodFormSchema>;

export function createFoodFormValues(food: Partial<FoodDetails>): FoodFormValues {
  const { name = '', servingLabel = '', servingQuantity } = food;
  // A label that only repeats the quantity stays blank, so that it follows an edited quantity.
  const isLabelDerived = servingQuantity && servingLabel === formatQuantity(servingQuantity);
  return {
    name,
    brand: food.brand ?? '',
    servingLabel: isLabelDerived ? '' : servingLabel,
    servingAmount: formatAmountInput(servingQuantity?.amount),
    servingUnit: servingQuantity?.unit ?? 'g',
    kcal: formatAmountInput(food.kcal),
    protein: formatAmountInput(food.protein),
    carbs: formatAmountInput(food.carbs),
    fat: formatAmountInput(food.fat),
  };
}

export const savedMealFormSchema = z.object({ name: nameSchema });
