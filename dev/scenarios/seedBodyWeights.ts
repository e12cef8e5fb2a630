import { countDaysBetween, listDates } from '../../src/domain/calendar/localDate';
import { collections } from '../../src/storage/records/collections';
import { saveRecords } from '../../src/storage/records/writeRecords';
import type { SeedContext } from './SeedContext';

const WEIGH_IN_PROBABILITY = 0.7;
const MEAN_KG = 80;
const CYCLE_AMPLITUDE_KG = 3.5;
const CYCLE_DAYS = 480;
const CYCLE_OFFSET_DAYS = 36;
const NOISE_KG = 0.9;

/** Saves a weight on most days before `endDate`, following a slow cycle that ends in a decline. */
export async function seedBodyWeights(context: SeedContext): Promise<void> {
  const { database, services, startDate, endDate, getRandom } = context;
  const entries = listDates(startDate, countDaysBetween(startDate, endDate))
    .filter(() => getRandom() < WEIGH_IN_PROBABILITY)
    .map(date => {
      const phase = (countDaysBetween(date, endDate) - CYCLE_OFFSET_DAYS) / CYCLE_DAYS;
      const trend = MEAN_KG + CYCLE_AMPLITUDE_KG * Math.sin(2 * Math.PI * phase);
      const value = String(Number((trend + (getRandom() - 0.5) * NOISE_KG).toFixed(1)));
      return { id: services.createId(), date, weight: { value, unit: 'kg' as const } };
    });
  await database.transact(transaction =>
    saveRecords(transaction, collections.bodyWeights, entries),
  );
}
