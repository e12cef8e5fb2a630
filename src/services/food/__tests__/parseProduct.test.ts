import { buildProduct } from '../../../../test/builders/foodBuilders';
import { parseProduct } from '../parseProduct';

test.each([
  [
    'scales values to the serving',
    { serving_quantity: 40 },
    { servingLabel: '1 serving', kcal: 160, protein: 4, carbs: 24, fat: 4.8 },
  ],
  ['uses 100 g without a serving', {}, { servingLabel: '100 g', kcal: 400 }],
  ['uses 100 g for a serving of "0"', { serving_quantity: '0' }, { servingLabel: '100 g' }],
  [
    'reads a volume from the serving text',
    { serving_quantity: '330', serving_size: '33 cl' },
    { servingQuantity: { amount: 330, unit: 'ml' } },
  ],
  ['converts energy-kj', { nutriments: { 'energy-kj_100g': 418.4 } }, { kcal: 100 }],
  ['converts energy sent as a string', { nutriments: { energy_100g: '836.8' } }, { kcal: 200 }],
  ['keeps a listed 0 kcal', { nutriments: { 'energy-kcal_100g': 0 } }, { kcal: 0 }],
  [
    'keeps missing, blank and negative macros unknown',
    { nutriments: { 'energy-kcal_100g': 50, fat_100g: '', proteins_100g: -1 } },
    { protein: null, carbs: null, fat: null },
  ],
  [
    'falls back to the per-serving values, without inventing a mass',
    { nutriments: { 'energy-kcal_serving': 210, proteins_serving: 20, fat_100g: 9 } },
    { servingQuantity: null, kcal: 210, protein: 20, fat: null },
  ],
  [
    'does not count a per-serving macro as per 100 g',
    { nutriments: { 'energy-kcal_100g': 400, proteins_serving: 20 } },
    { protein: null },
  ],
  [
    'falls back to a localized name',
    { product_name: ' ', product_name_de: 'Riegel' },
    { name: 'Riegel' },
  ],
  ['decodes HTML entities', { product_name: 'Mac &amp; cheese' }, { name: 'Mac & cheese' }],
  ['takes the first brand of a string', { brands: 'Millbrook, Other' }, { brand: 'Millbrook' }],
  ['takes the first brand of an array', { brands: ['Millbrook', 'Other'] }, { brand: 'Millbrook' }],
])('%s', (_name, overrides, expected) => {
  expect(parseProduct(buildProduct(overrides))).toMatchObject(expected);
});

test.each([
  ['no name', { product_name: undefined }],
  ['no nutriments', { nutriments: undefined }],
  ['no energy', { nutriments: { proteins_100g: 10 } }],
  ['blank energy', { nutriments: { energy_100g: '', 'energy-kcal_100g': null } }],
  ['over 100 g of a macro in 100 g', { nutriments: { 'energy-kcal_100g': 400, fat_100g: 120 } }],
  ['more energy than pure fat', { nutriments: { 'energy-kcal_100g': 1600 } }],
  ['0 kcal beside its fat', { nutriments: { 'energy-kcal_100g': 0, fat_100g: 30 } }],
  [
    'more of a macro than its serving weighs',
    { serving_quantity: 30, nutriments: { 'energy-kcal_serving': 120, proteins_serving: 240 } },
  ],
  ['absurd energy in a serving of unknown size', { nutriments: { 'energy-kcal_serving': 1e9 } }],
])('drops a product with %s', (_name, overrides) => {
  expect(parseProduct(buildProduct(overrides))).toBeNull();
});
