/** Where a food came from: the database, the shipped table, the lifter's foods or a quick add. */
type FoodSource = 'barcode' | 'common' | 'custom' | 'quick';

export function createFoodId(source: FoodSource, key: string): string {
  return `${source}:${key}`;
}

/** Returns the key that `foodId` was created from, or null when it has another source. */
export function getFoodKey(source: FoodSource, foodId: string): string | null {
  const prefix = createFoodId(source, '');
  return foodId.startsWith(prefix) ? foodId.slice(prefix.length) : null;
}

/** Returns the digits of `query` when it is a barcode number, which packs print in groups. */
export function parseBarcode(query: string): string | null {
  const digits = query.replace(/[\s-]/g, '');
  return /^\d{8,14}$/.test(digits) ? digits : null;
}
