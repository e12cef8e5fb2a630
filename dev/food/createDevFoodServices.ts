import type { FoodServices } from '../../src/services/food/FoodServices';
import type { DevContext } from '../DevContext';

export function createDevFoodServices(_context: DevContext): FoodServices {
  return {};
}
