import { convertFoodRow, type FoodRow } from '../../src/data/foods/foodRow';
import type { Food } from '../../src/domain/nutrition/food';
import { createFoodId } from '../../src/domain/nutrition/foodId';

const PRODUCT_ROWS: Array<[barcode: string, brand: string, ...row: FoodRow]> = [
  ['20000011', 'Hearth Kitchen', 'Chilli con carne', '1 serving', 250, 108, 8.4, 9.6, 4],
  ['20000028', 'Hearth Kitchen', 'Chicken rice bowl', '1 serving', 500, 138, 10.4, 16, 3.6],
  [
    '20000035',
    'Hearth Kitchen',
    'Chicken tikka masala with rice',
    '1 serving',
    600,
    152,
    8,
    17,
    5.6,
  ],
  ['20000042', 'Hearth Kitchen', 'Spaghetti bolognese', '1 plate', 600, 148, 8.2, 18, 4.6],
  [
    '20000059',
    'Hearth Kitchen',
    'Salmon with potatoes and greens',
    '1 plate',
    650,
    132,
    7.4,
    12,
    5.9,
  ],
  ['20000066', 'Hearth Kitchen', 'Beef stir-fry with noodles', '1 plate', 600, 142, 8.8, 17, 4.2],
  ['20000073', 'Corner Deli', 'Chicken burrito', '1 burrito', 420, 186, 10.5, 22, 6],
  ['20000080', 'Corner Deli', 'Tuna pasta salad', '1 box', 450, 158, 9.8, 19, 4.6],
  ['20000097', 'Corner Deli', 'Egg and bacon bagel', '1 bagel', 240, 245, 13, 25, 10.2],
  ['20000103', 'Millbrook', 'Porridge with banana and whey', '1 bowl', 450, 124, 8, 18.5, 2],
  ['20000110', 'Millbrook', 'Overnight oats with berries', '1 jar', 400, 142, 7.5, 19, 3.9],
  ['20000127', 'Millbrook', 'Protein granola', '1 serving', 45, 428, 24, 47, 15],
  ['20000134', 'Northfield', 'Peanut butter protein shake', '1 shake', 450, 96, 7.6, 9, 3.3],
  ['20000141', 'Northfield', 'Vanilla skyr', '1 pot', 150, 74, 9.6, 8, 0.2],
  ['20000158', 'Northfield', 'Trail mix', '1 bag', 80, 490, 14, 44, 29],
  [
    '20000165',
    'The Extraordinarily Good Soup Company',
    'Slow-cooked free-range chicken, smoked paprika and butter bean soup',
    '1 serving',
    300,
    62,
    4.6,
    6.4,
    1.8,
  ],
];

/** Invented products. Their barcodes are in the range that shops reserve for internal use. */
export const SAMPLE_PRODUCTS: Food[] = PRODUCT_ROWS.map(([barcode, brand, ...row]) => ({
  ...convertFoodRow(row, 'g'),
  foodId: createFoodId('barcode', barcode),
  brand,
}));
