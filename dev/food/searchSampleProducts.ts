import { createFoodId, parseBarcode } from '../../src/domain/nutrition/foodId';
import { searchFoods } from '../../src/domain/nutrition/searchFoods';
import type { FoodSearchResult } from '../../src/services/food/FoodSearch';
import { SAMPLE_PRODUCTS } from './sampleProducts';

export function searchSampleProducts(query: string): FoodSearchResult {
  const barcode = parseBarcode(query);
  const foods = barcode
    ? SAMPLE_PRODUCTS.filter(food => food.foodId === createFoodId('barcode', barcode))
    : searchFoods(SAMPLE_PRODUCTS, query);
  return { status: 'completed', foods };
}
