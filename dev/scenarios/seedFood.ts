import { COMMON_FOODS } from '../../src/data/foods/commonFoods';
import { countDaysBetween, listDates, toTimestamp } from '../../src/domain/calendar/localDate';
import type {
  CustomFood,
  FoodEntry,
  Meal,
  Portion,
  WaterEntry,
} from '../../src/domain/nutrition/food';
import { convertCustomFood, createPortion } from '../../src/domain/nutrition/portion';
import type { Unsaved } from '../../src/domain/record/storedRecord';
import { collections } from '../../src/storage/records/collections';
import { savePreferences } from '../../src/storage/records/preferencesRepository';
import { saveRecords } from '../../src/storage/records/writeRecords';
import { SAMPLE_PRODUCTS } from '../food/sampleProducts';
import type { SeedContext } from './SeedContext';

const MS_PER_HOUR = 3_600_000;
const GLASS_ML = 250;
const DRINK_HOURS = [10, 16, 21];
const NUTRITION_GOALS = { kcal: 2600, protein: 160, carbs: 310, fat: 80, waterMl: 3000 };

const CUSTOM_FOOD: Unsaved<CustomFood> = {
  id: 'protein-flapjack',
  name: 'Protein flapjack',
  brand: 'Home-made',
  servingLabel: '1 slice',
  servingQuantity: { amount: 80, unit: 'g' },
  kcal: 335,
  protein: 20,
  carbs: 38,
  fat: 11,
};
const FOODS = [...SAMPLE_PRODUCTS, ...COMMON_FOODS, convertCustomFood(CUSTOM_FOOD)];

function createSamplePortion(name: string, servings = 1): Portion {
  const food = FOODS.find(candidate => candidate.name === name);
  if (!food) {
    throw new Error(`name must be a sample or common food; received "${name}"`);
  }
  return { ...createPortion(food), servings };
}

function createSamplePortions(servingsByName: Record<string, number>): Portion[] {
  return Object.entries(servingsByName).map(([name, servings]) =>
    createSamplePortion(name, servings),
  );
}

/** One of `options` is eaten at `hour` with `probability`: 4.3 entries a day in all. */
const DAILY_MENU: Array<{ meal: Meal; hour: number; probability: number; options: Portion[] }> = [
  {
    meal: 'breakfast',
    hour: 7.5,
    probability: 1,
    options: createSamplePortions({
      'Porridge with banana and whey': 1,
      'Overnight oats with berries': 1,
      'Egg and bacon bagel': 1,
    }),
  },
  {
    meal: 'breakfast',
    hour: 8,
    probability: 0.3,
    options: createSamplePortions({ 'Greek yogurt, 2%': 1, Banana: 1, 'Egg, boiled': 2 }),
  },
  {
    meal: 'lunch',
    hour: 12.5,
    probability: 1,
    options: createSamplePortions({
      'Chicken rice bowl': 1,
      'Chicken burrito': 1,
      'Tuna pasta salad': 1,
    }),
  },
  {
    meal: 'snacks',
    hour: 16,
    probability: 1,
    options: createSamplePortions({
      'Peanut butter protein shake': 1,
      'Protein flapjack': 1,
      'Protein bar': 1,
      'Trail mix': 1,
    }),
  },
  {
    meal: 'dinner',
    hour: 20,
    probability: 1,
    options: createSamplePortions({
      'Chilli con carne': 2,
      'Spaghetti bolognese': 1,
      'Salmon with potatoes and greens': 1,
      'Beef stir-fry with noodles': 1,
      'Chicken tikka masala with rice': 1,
    }),
  },
];

const SAVED_MEAL = {
  id: 'post-workout-shake',
  name: 'Post-workout shake',
  portions: createSamplePortions({ 'Whey protein powder': 1.5, 'Milk, whole': 1, Banana: 1 }),
};

export async function seedFood(context: SeedContext): Promise<void> {
  const { database, services, startDate, endDate, getRandom } = context;
  const entries: Array<Unsaved<FoodEntry>> = [];
  const waterEntries: Array<Unsaved<WaterEntry>> = [];

  // Newest first, so that histories of different lengths share their latest days.
  for (const date of listDates(startDate, countDaysBetween(startDate, endDate) + 1).reverse()) {
    const midnight = toTimestamp(date);
    DAILY_MENU.forEach(({ meal, hour, probability, options }, index) => {
      const portion = options[Math.floor(getRandom() * options.length)];
      if (portion && getRandom() < probability) {
        const loggedAt = midnight + hour * MS_PER_HOUR;
        entries.push({ ...portion, id: `food-${date}-${index}`, date, meal, loggedAt });
      }
    });
    for (const hour of DRINK_HOURS) {
      const amountMl = GLASS_ML * (3 + Math.floor(getRandom() * 3));
      const loggedAt = midnight + hour * MS_PER_HOUR;
      waterEntries.push({ id: `water-${date}-${hour}`, date, amountMl, loggedAt });
    }
  }

  const now = services.clock.now();
  const isPast = (record: { loggedAt: number }): boolean => record.loggedAt <= now;
  await database.transact(async transaction => {
    await savePreferences(transaction, { nutritionGoals: NUTRITION_GOALS });
    await saveRecords(transaction, collections.food, entries.filter(isPast));
    await saveRecords(transaction, collections.water, waterEntries.filter(isPast));
    await saveRecords(transaction, collections.customFoods, [CUSTOM_FOOD]);
    await saveRecords(transaction, collections.savedMeals, [SAVED_MEAL]);
  });
}
