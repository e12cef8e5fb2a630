import type { FoodServices } from '../../services/food/FoodServices';
import type { BaseServices } from '../../services/Services';

export function createFoodServices(_base: BaseServices): FoodServices {
  return {};
}
