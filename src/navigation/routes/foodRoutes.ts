import { AddFoodScreen } from '../../screens/food/add/AddFoodScreen';
import { FoodScreen } from '../../screens/food/day/FoodScreen';
import { FoodTrendsScreen } from '../../screens/food/trends/FoodTrendsScreen';

export const foodTabs = { Food: FoodScreen };

export const foodScreens = { AddFood: AddFoodScreen, FoodTrends: FoodTrendsScreen };
