import { useEffect, useState } from 'react';
import type { Food } from '../../../domain/nutrition/food';
import { getFoodKey } from '../../../domain/nutrition/foodId';
import { isServedByQuantity } from '../../../domain/nutrition/portion';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { selectIsOnline } from '../../../store/device/deviceStatusSlice';
import { searchFoodDatabase } from '../../../store/food/searchFoodDatabase';

/**
 * Search results often lack the serving size that the product's own record has. Returns that record
 * once it arrives. After a failure the result stays null, and the food is logged by quantity.
 */
export function usePackServing(food: Food | null): Food | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [packFood, setPackFood] = useState<Food | null>(null);
  const barcode =
    food && isOnline && isServedByQuantity(food) ? getFoodKey('barcode', food.foodId) : null;

  useEffect(() => {
    if (barcode !== null) {
      void dispatch(searchFoodDatabase(barcode)).then(result => {
        if (result.status === 'completed') {
          setPackFood(result.foods.find(product => !isServedByQuantity(product)) ?? null);
        }
      });
    }
  }, [barcode, dispatch]);

  return packFood;
}
