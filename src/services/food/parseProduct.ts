import { round, unescape } from 'es-toolkit';
import { z } from 'zod';
import { quantityUnitSchema, type Food } from '../../domain/nutrition/food';
import { createFoodId } from '../../domain/nutrition/foodId';
import { MACROS, type Nutrient } from '../../domain/nutrition/nutrients';
import { DEFAULT_SERVING_LABEL, formatQuantity } from '../../domain/nutrition/portion';
import { MAX_QUANTITY } from '../../domain/nutrition/portionAmount';

const KJ_PER_KCAL = 4.184;
const REFERENCE_AMOUNT = 100;
/** Pure fat has 900 kcal per 100 g, and some labels round up. */
const MAX_REFERENCE_KCAL = 950;
/** The mass in grams that bounds the values of a serving of unknown size. */
const MAX_UNKNOWN_SERVING_AMOUNT = 1000;
const MAX_TEXT_LENGTH = 120;
const VOLUME_PATTERN = /\d\s*[mcd]?l\b/i;
const MASS_PATTERN = /\d\s*g\b/i;

const textSchema = z
  .string()
  .transform(text => unescape(text).trim().slice(0, MAX_TEXT_LENGTH))
  .catch('');
const numericTextSchema = z.string().trim().min(1).transform(Number);
const amountSchema = z
  .union([z.number(), numericTextSchema])
  .pipe(z.number().nonnegative())
  .nullable()
  .catch(null);

const productSchema = z.looseObject({
  code: z.union([z.string().min(1), z.number()]),
  brands: z.union([z.array(z.string()), z.string().transform(text => text.split(','))]).catch([]),
  nutriments: z.record(z.string(), z.unknown()),
  serving_size: textSchema,
  serving_quantity: amountSchema,
  serving_quantity_unit: quantityUnitSchema.nullable().catch(null),
});

type Product = z.infer<typeof productSchema>;
type NutrientValues = Record<Nutrient, number | null>;

function readName(product: Product): string | undefined {
  const localizedKeys = Object.keys(product).filter(key => /^product_name_[a-z]{2}$/.test(key));
  return ['product_name', 'product_name_en', ...localizedKeys]
    .map(key => textSchema.parse(product[key]))
    .find(name => name !== '');
}

function readNutrients({ nutriments }: Product, basis: '100g' | 'serving'): NutrientValues {
  const readAmount = (name: string): number | null =>
    amountSchema.parse(nutriments[`${name}_${basis}`]);
  const kilojoules = readAmount('energy-kj') ?? readAmount('energy');
  return {
    kcal: readAmount('energy-kcal') ?? (kilojoules === null ? null : kilojoules / KJ_PER_KCAL),
    protein: readAmount('proteins'),
    carbs: readAmount('carbohydrates'),
    fat: readAmount('fat'),
  };
}

/** Whether `amount` grams of a food can hold `values`. */
function isPlausible(values: NutrientValues, amount: number): boolean {
  // Carbs are left out, because some sweeteners count as carbs and have no energy.
  const isEnergyMissing = values.kcal === 0 && (values.protein ?? 0) + (values.fat ?? 0) > 1;
  return (
    !isEnergyMissing &&
    (values.kcal ?? 0) <= (MAX_REFERENCE_KCAL * amount) / REFERENCE_AMOUNT &&
    MACROS.every(macro => (values[macro] ?? 0) <= amount)
  );
}

function readServing(
  product: Product,
  per100g: NutrientValues,
): Pick<Food, 'servingLabel' | 'servingQuantity'> {
  const { serving_quantity: amount, serving_size: sizeText } = product;
  const isVolume = VOLUME_PATTERN.test(sizeText) && !MASS_PATTERN.test(sizeText);
  const unit = product.serving_quantity_unit ?? (isVolume ? 'ml' : 'g');
  if (amount && amount <= MAX_QUANTITY) {
    return { servingLabel: DEFAULT_SERVING_LABEL, servingQuantity: { amount, unit } };
  }
  if (per100g.kcal === null) {
    return { servingLabel: DEFAULT_SERVING_LABEL, servingQuantity: null };
  }
  const servingQuantity = { amount: REFERENCE_AMOUNT, unit };
  return { servingLabel: formatQuantity(servingQuantity), servingQuantity };
}

/** Converts an Open Food Facts product. Returns null without a name, energy or plausible values. */
export function parseProduct(data: unknown): Food | null {
  const product = productSchema.safeParse(data).data;
  if (!product) {
    return null;
  }
  const per100g = readNutrients(product, '100g');
  const perServing = readNutrients(product, 'serving');
  const { servingLabel, servingQuantity } = readServing(product, per100g);
  // The `_serving` values describe the pack's serving, never the 100 g that replaces it.
  const canUseServingValues =
    servingLabel === DEFAULT_SERVING_LABEL &&
    isPlausible(perServing, servingQuantity?.amount ?? MAX_UNKNOWN_SERVING_AMOUNT);

  function getServingValue(nutrient: Nutrient): number | null {
    const referenceValue = per100g[nutrient];
    if (referenceValue !== null && servingQuantity) {
      return round((referenceValue * servingQuantity.amount) / REFERENCE_AMOUNT, 3);
    }
    return canUseServingValues ? perServing[nutrient] : null;
  }

  const name = readName(product);
  const kcal = getServingValue('kcal');
  if (!name || kcal === null || !isPlausible(per100g, REFERENCE_AMOUNT)) {
    return null;
  }
  return {
    foodId: createFoodId('barcode', String(product.code)),
    name,
    brand: textSchema.parse(product.brands[0]) || null,
    servingLabel,
    servingQuantity,
    kcal,
    protein: getServingValue('protein'),
    carbs: getServingValue('carbs'),
    fat: getServingValue('fat'),
  };
}
