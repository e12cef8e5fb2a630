import { differenceBy } from 'es-toolkit';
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
import { deleteRecords, saveRecords } from '../../storage/records/writeRecords';
import { runTransaction } from '../log/logThunks';
import type { AppThunk } from '../types';

/** A write that resolves to the function that reverts it. */
export type UndoableThunk = AppThunk<Promise<() => Promise<unknown>>>;

function replaceRecords<T extends StoredRecord>(
  collection: Collection<T>,
  previous: Array<Unsaved<T>>,
  next: Array<Unsaved<T>>,
): UndoableThunk {
  return async dispatch => {
    const removed = differenceBy(previous, next, record => record.id);
    await dispatch(
      runTransaction(async transaction => {
        await deleteRecords(transaction, collection, removed);
        await saveRecords(transaction, collection, next);
      }),
    );
    return () => dispatch(replaceRecords(collection, next, previous));
  };
}

/** Logs each of `portions` as a new entry. Passing stored entries copies them. */
export function addFoodEntries(portions: ReadonlyArray<Portion & MealSlot>): UndoableThunk {
  return (dispatch, _getState, { services }) => {
    const loggedAt = services.clock.now();
    const entries = portions.map(portion => ({ ...portion, id: services.createId(), loggedAt }));
    return dispatch(replaceRecords(collections.food, [], entries));
  };
}

export function updateFoodEntry(
  entry: FoodEntry,
  changes: Partial<Portion & MealSlot>,
): UndoableThunk {
  return (dispatch, _getState, { services }) => {
    const updatedEntry = { ...entry, ...changes };
    // An id belongs to one month's key, which keeps its tombstone.
    const id =
      getMonth(updatedEntry.date) === getMonth(entry.date) ? entry.id : services.createId();
    return dispatch(replaceRecords(collections.food, [entry], [{ ...updatedEntry, id }]));
  };
}

export function deleteFoodEntries(entries: FoodEntry[]): UndoableThunk {
  return replaceRecords(collections.food, entries, []);
}

export function addWaterEntry(date: LocalDate, amountMl: number): UndoableThunk {
  return (dispatch, _getState, { services }) => {
    const entry = { id: services.createId(), date, amountMl, loggedAt: services.clock.now() };
    return dispatch(replaceRecords(collections.water, [], [entry]));
  };
}

export function deleteWaterEntry(entry: WaterEntry): UndoableThunk {
  return replaceRecords(collections.water, [entry], []);
}

export function saveCustomFood(food: Unsaved<CustomFood>): AppThunk {
  return runTransaction(transaction => saveRecords(transaction, collections.customFoods, [food]));
}

export function deleteCustomFood(food: CustomFood): UndoableThunk {
  return replaceRecords(collections.customFoods, [food], []);
}

export function saveMeal(meal: Unsaved<SavedMeal>): AppThunk {
  return runTransaction(transaction => saveRecords(transaction, collections.savedMeals, [meal]));
}

export function deleteSavedMeal(meal: SavedMeal): UndoableThunk {
  return replaceRecords(collections.savedMeals, [meal], []);
}
