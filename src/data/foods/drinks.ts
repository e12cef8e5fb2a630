import type { FoodRow } from './foodRow';

export const DRINKS: FoodRow[] = [
  ['Milk, whole', '1 glass', 250, 64, 3.3, 4.8, 3.5],
  ['Milk, skimmed', '1 glass', 250, 35, 3.5, 5, 0.1],
  ['Milk, semi-skimmed (2%)', '1 glass', 250, 50, 3.5, 4.8, 1.9],
  ['Chocolate milk', '1 glass', 250, 75, 3.3, 11, 2],
  ['Soy milk, unsweetened', '1 glass', 250, 33, 3.3, 0.6, 1.9],
  ['Oat milk', '1 glass', 250, 46, 1, 6.7, 1.5],
  ['Almond milk, unsweetened', '1 glass', 250, 14, 0.5, 0.3, 1.1],
  ['Kefir', '1 glass', 250, 56, 3.4, 4.5, 2.7],
  ['Orange juice', '1 glass', 250, 45, 0.7, 10.4, 0.2],
  ['Apple juice', '1 glass', 250, 46, 0.1, 11.3, 0.1],
  ['Coffee, black', '1 cup', 240, 1, 0.1, 0, 0],
  ['Latte coffee', '1 cup', 350, 43, 2.8, 4.2, 1.6],
  ['Tea with milk', '1 cup', 240, 7, 0.4, 0.7, 0.2],
  ['Cola', '1 can', 330, 42, 0, 10.6, 0],
  ['Sports drink', '1 bottle', 500, 25, 0, 6.2, 0],
  ['Beer', '1 bottle', 330, 43, 0.5, 3.6, 0],
  ['Wine', '1 glass', 150, 84, 0.1, 2.6, 0],
];
