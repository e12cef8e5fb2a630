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
