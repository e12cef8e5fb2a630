import { buildFood, buildFoodEntry } from '../../../../test/builders/foodBuilders';
import { parseBarcode } from '../foodId';
import { buildFoodHistory, buildFoodLibrary, searchFoodLibrary } from '../foodLibrary';

function createLibrary(entries, customFoods = []) {
  const history = buildFoodHistory(entries.map(buildFoodEntry), 'dinner', '2027-01-11');
  return buildFoodLibrary(history, { customFoods, savedMeals: [] });
}

test('lists each recent food once with its last portion, newest first', () => {
  const { recents } = createLibrary([
    { foodId: 'common:rice', servings: 1, loggedAt: 1 },
    { foodId: 'common:egg', servings: 3, loggedAt: 2 },
    { foodId: 'common:rice', servings: 2, loggedAt: 3 },
    { foodId: 'quick:1', loggedAt: 4 },
  ]);
  expect(recents).toMatchObject([
    { foodId: 'common:rice', servings: 2 },
    { foodId: 'common:egg', servings: 3 },
  ]);
});

test('counts a food as frequent only at the meal where it repeats', () => {
  const dinner = { foodId: 'common:rice', meal: 'dinner' };
  const breakfast = { foodId: 'common:egg', meal: 'breakfast' };
  const { frequents } = createLibrary([dinner, dinner, breakfast, breakfast]);
  expect(frequents).toMatchObject([{ foodId: 'common:rice' }]);
});

test('lists planned foods after the eaten ones, which keep their order and portion', () => {
  const { recents } = createLibrary([
    { foodId: 'common:rice', servings: 1, loggedAt: 1 },
    { foodId: 'common:egg', loggedAt: 2 },
    { foodId: 'common:rice', servings: 4, loggedAt: 3, date: '2027-01-12' },
    { foodId: 'common:tofu', loggedAt: 4, date: '2027-01-12' },
  ]);
  expect(recents).toMatchObject([
    { foodId: 'common:egg' },
    { foodId: 'common:rice', servings: 1 },
    { foodId: 'common:tofu' },
  ]);
});

test('does not count planned entries as frequent', () => {
  expect(createLibrary([{ date: '2027-01-11' }, { date: '2027-01-12' }]).frequents).toEqual([]);
});

test('gives a recent custom food its edited values', () => {
  const { recents } = createLibrary(
    [{ foodId: 'custom:stew', servings: 2 }],
    [buildFood({ id: 'stew', kcal: 400 })],
  );
  expect(recents).toMatchObject([{ kcal: 400, servings: 2 }]);
});

test('drops a deleted custom food from the recents', () => {
  expect(createLibrary([{ foodId: 'custom:stew' }]).recents).toEqual([]);
});

test.each([
  ['eggs', 'Egg'],
  ['tomatoes', 'Tomato'],
  ['strawberry', 'Strawberries'],
  ['white ric', 'Rice, white, cooked'],
  ['ground beef', 'Beef mince (ground), 5% fat, raw'],
  ['butter', 'Butter'],
  ['greek yoghurt', 'Greek yogurt, 0%'],
  ['skim milk', 'Milk, skimmed'],
  ['CREME', 'Crème fraîche'],
  ['northfield', 'Crème fraîche'],
])('the best match for %p is %p', (query, expected) => {
  const library = createLibrary([{ name: 'Crème fraîche', brand: 'Northfield' }]);
  expect(searchFoodLibrary(library, query)[0].name).toBe(expected);
});

test.each([
  ['2 000000 000015', '2000000000015'],
  ['20000011', '20000011'],
  ['1664', null],
  ['20000011/../x', null],
])('parses the barcode of %p as %p', (query, expected) => {
  expect(parseBarcode(query)).toBe(expected);
});
