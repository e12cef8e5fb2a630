import * as fc from 'fast-check';
import { buildWeight } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { buildBodyWeightSeries } from '../../../domain/bodyWeight/bodyWeightSeries';
import { buildBodyWeightTrend, sortBodyWeights } from '../../../domain/bodyWeight/bodyWeightTrend';
import { addDays, listDates } from '../../../domain/calendar/localDate';
import { getDefaultTimeRange, TIME_RANGES } from '../../../domain/statistics/timeRange';
import { readBodyWeightRange } from '../../../storage/bodyWeight/bodyWeightRepository';
import { collections } from '../../../storage/records/collections';
import { readAllRecords } from '../../../storage/records/readRecords';
import { saveRecords } from '../../../storage/records/writeRecords';

const TODAY = '2027-01-11';

async function createLog(dates) {
  const { database, services } = await createTestStore();
  const entries = dates.map((date, index) => ({
    id: `entry-${index}`,
    date,
    weight: buildWeight(70 + (index % 13)),
  }));
  await database.transact(transaction =>
    saveRecords(transaction, collections.bodyWeights, entries),
  );
  return { database, keyValueStore: services.keyValueStore };
}

async function listReadKeys(dates, request) {
  const { database, keyValueStore } = await createLog(dates);
  keyValueStore.readKeys = [];
  await readBodyWeightRange(database, { today: TODAY, ...request });
  return keyValueStore.readKeys.sort();
}

function listMonthKeys(...months) {
  return months.map(month => `bodyWeights:${month}`);
}

function listYearOfDates(lastDate) {
  return listDates(addDays(lastDate, -364), 365);
}

it('reads only the months of the default range', async () => {
  expect(await listReadKeys(listYearOfDates(TODAY), {})).toEqual(
    listMonthKeys('2026-10', '2026-11', '2026-12', '2027-01'),
  );
});

it.each([
  ['2027-01-07', ['2026-12', '2027-01']],
  ['2027-01-06', ['2026-11', '2026-12', '2027-01']],
])('reads the months that the first average needs on %s: %j', async (today, expectedMonths) => {
  expect(await listReadKeys(listYearOfDates(today), { today, range: '1M' })).toEqual(
    listMonthKeys(...expectedMonths),
  );
});

it('reads only the first page of the list when the range is empty', async () => {
  expect(await listReadKeys(listYearOfDates('2025-03-02'), { range: '1M' })).toEqual(
    listMonthKeys('2025-02', '2025-03'),
  );
});

it('reads older months until it has minDateCount dates', async () => {
  expect(await listReadKeys(listYearOfDates(TODAY), { range: '1M', minDateCount: 50 })).toEqual(
    listMonthKeys('2026-11', '2026-12', '2027-01'),
  );
});

it('gives the same range and series as the whole log', async () => {
  const gapDayCount = fc.oneof(
    { arbitrary: fc.nat(3), weight: 12 },
    { arbitrary: fc.nat(200), weight: 1 },
  );
  const scenarios = fc.record({
    today: fc.nat(30).map(dayCount => addDays(TODAY, dayCount)),
    latestDate: fc.nat(120).map(dayCount => addDays(TODAY, 1 - dayCount)),
    gaps: fc.array(gapDayCount, { maxLength: 90, size: 'max' }),
    range: fc.constantFrom(undefined, ...TIME_RANGES),
  });
  await fc.assert(
    fc.asyncProperty(scenarios, async ({ today, latestDate, gaps, range }) => {
      const dates = gaps.reduce((list, gap) => [addDays(list[0], -gap), ...list], [latestDate]);
      const { database } = await createLog(dates);
      const allEntries = sortBodyWeights(await readAllRecords(database, collections.bodyWeights));
      const expectedRange = range ?? getDefaultTimeRange(buildBodyWeightTrend(allEntries), today);

      const log = await readBodyWeightRange(database, { today, range });

      expect(log.range).toBe(expectedRange);
      expect(buildBodyWeightSeries(log.entries, log.range, today, 'kg')).toEqual(
        buildBodyWeightSeries(allEntries, expectedRange, today, 'kg'),
      );
    }),
    { seed: 1 },
  );
});

it('defaults to all time when only one date is within three months', async () => {
  const { database } = await createLog([...listYearOfDates('2025-03-02'), TODAY, TODAY]);
  expect(await readBodyWeightRange(database, { today: TODAY })).toMatchObject({
    range: 'All',
    hasOlderMonths: false,
  });
});
