import type { FoodRow } from './foodRow';

export const DAIRY_FOODS: FoodRow[] = [
  ['Greek yogurt, 0%', '1 pot', 170, 59, 10.2, 3.6, 0.4],
  ['Greek yogurt, 2%', '1 pot', 170, 73, 10, 3.9, 1.9],
  ['Greek yogurt, whole', '1 pot', 170, 97, 9, 4, 5],
  ['Yogurt, plain', '1 pot', 150, 61, 3.5, 4.7, 3.3],
  ['Skyr', '1 pot', 150, 63, 11, 4, 0.2],
  ['Quark, low fat', null, 125, 67, 12, 4, 0.3],
  ['Cottage cheese', null, 113, 98, 11.1, 3.4, 4.3],
  ['Cheddar cheese', '1 slice', 28, 403, 24.9, 1.3, 33.1],
  ['Mozzarella cheese', null, 28, 299, 22.2, 2.4, 22.1],
  ['Parmesan cheese', '1 tbsp', 5, 392, 35.8, 3.2, 25.8],
  ['Feta cheese', null, 30, 265, 14.2, 3.9, 21.5],
  ['Cream cheese', '1 tbsp', 15, 342, 6, 4.1, 34],
  ['Butter', '1 tbsp', 14, 717, 0.9, 0.1, 81.1],
  ['Sour cream', '1 tbsp', 12, 198, 2.4, 4.6, 19.4],
  ['Ice cream, vanilla', '1 scoop', 66, 207, 3.5, 23.6, 11],
];
