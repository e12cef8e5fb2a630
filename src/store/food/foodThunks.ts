import { differenceBy, isEqual, omitBy } from 'es-toolkit';
import { getMonth, type LocalDate } from '../../domain/calendar/localDate';
import type {
  CustomFood,
  FoodEntry,
  Portion,
  SavedMeal,
  WaterEntry,
} from '../../domain/nutrition/food';
import type { MealSlot } from '../../domain/nutrition/meals';
import type { StoredRecord, Unsaved } from '../../domain/record/storedRecord';
import type { Collection } from '../../storage/records/collection';
import { collections } from '../../storage/records/collections';
import { findVersions } from '../../storage/records/recordVersions';
import { deleteRecords, saveRecords } from '../../storage/records/writeRecords';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

/** A write that resolves to the function that reverts it. */
export type UndoableThunk = AppThunk<Promise<() => Promise<unknown>>>;

/** `getReplacements` receives `records` as stored now, since sync may have changed them. */
function replaceRecords<T extends StoredRecord>(
  collection: Collection<T>,
  records: Array<Unsaved<T>>,
  getReplacements: (storedRecords: T[]) => Array<Unsaved<T>>,
): UndoableThunk {
  const addresses = records.map(record => ({
    id: record.id,
    month: collection.getMonth?.(record) ?? null,
  }));
  return dispatch =>
    dispatch(
      runTransaction(async transaction => {
        const versions = await findVersions(transaction, collection, addresses);
        const storedRecords = records.flatMap(({ id }) => versions.get(id)?.record ?? []);
        const replacements = getReplacements(storedRecords);
        const removedRecords = differenceBy(storedRecords, replacements, record => record.id);
        await deleteRecords(transaction, collection, removedRecords);
        await saveRecords(transaction, collection, replacements);
        return () => dispatch(replaceRecords(collection, replacements, () => storedRecords));
      }),
    );
}

/** Logs each of `portions` as a new entry. Passing stored entries copies them. */
export function addFoodEntries(portions: ReadonlyArray<Portion & MealSlot>): UndoableThunk {
  return (dispatch, _getState, { services }) => {
    const loggedAt = services.clock.now();
    const entries = portions.map(portion => ({ ...portion, id: services.createId(), loggedAt }));
    return dispatch(replaceRecords(collections.food, [], () => entries));
  };
}

/** Writes only the `fields` that differ from `entry`. */
export function updateFoodEntry(
  entry: FoodEntry,
  fields: Partial<Portion & MealSlot>,
): UndoableThunk {
  const changes = omitBy(fields, (value, name) => isEqual(value, entry[name]));
  return (dispatch, _getState, { services }) =>
    dispatch(
      replaceRecords(collections.food, [entry], ([storedEntry = entry]) => {
        const updatedEntry = { ...storedEntry, ...changes };
        // An id belongs to one month's key, which keeps its tombstone.
        const isSameMonth = getMonth(updatedEntry.date) === getMonth(entry.date);
        return [{ ...updatedEntry, id: isSameMonth ? entry.id : services.createId() }];
      }),
    );
}

export function deleteFoodEntries(entries: FoodEntry[]): UndoableThunk {
  return replaceRecords(collections.food, entries, () => []);
}

export function addWaterEntry(date: LocalDate, amountMl: number): UndoableThunk {
  return (dispatch, _getState, { services }) => {
    const entry = { id: services.createId(), date, amountMl, loggedAt: services.clock.now() };
    return dispatch(replaceRecords(collections.water, [], () => [entry]));
  };
}

export function deleteWaterEntry(entry: WaterEntry): UndoableThunk {
  return replaceRecords(collections.water, [entry], () => []);
}

export function saveCustomFood(food: Unsaved<CustomFood>): AppThunk {
  return runTransaction(transaction => saveRecords(transaction, collections.customFoods, [food]));
}

export function deleteCustomFood(food: CustomFood): UndoableThunk {
  return replaceRecords(collections.customFoods, [food], () => []);
}

export function saveMeal(meal: Unsaved<SavedMeal>): AppThunk {
  return runTransaction(transaction => saveRecords(transaction, collections.savedMeals, [meal]));
}

export function deleteSavedMeal(meal: SavedMeal): UndoableThunk {
  return replaceRecords(collections.savedMeals, [meal], () => []);
}
