export function buildFood(overrides = {}) {
  return {
    foodId: 'barcode:20000011',
    name: 'Chilli con carne',
    brand: null,
    servingLabel: '1 bowl',
    servingQuantity: { amount: 250, unit: 'g' },
    kcal: 270,
    protein: 21,
    carbs: 24,
    fat: 10,
    ...overrides,
  };
}

export function buildPortion(overrides = {}) {
  return { ...buildFood(), servings: 1, amountMode: 'servings', ...overrides };
}

export function buildFoodEntry(overrides = {}) {
  return {
    ...buildPortion(),
    id: 'entry-1',
    updatedAt: 1,
    date: '2027-01-11',
    meal: 'dinner',
    loggedAt: 1,
    ...overrides,
  };
}

/** Builds a product as Open Food Facts sends it. */
export function buildProduct(overrides = {}) {
  return {
    code: '20000011',
    product_name: 'Oat bar',
    nutriments: {
      'energy-kcal_100g': 400,
      proteins_100g: 10,
      carbohydrates_100g: 60,
      fat_100g: 12,
    },
    ...overrides,
  };
}
