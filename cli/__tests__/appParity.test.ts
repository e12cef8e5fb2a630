import { addDays } from '../../src/domain/calendar/localDate';
import { sortByWeekday } from '../../src/domain/program/program';
import { buildHistoryOutline } from '../../src/domain/import/plan/buildHistoryOutline';
import { listDailyTotals } from '../../src/domain/nutrition/nutritionTrend';
import { formatReason } from '../../src/domain/progression/presentation/formatReason';
import { formatTarget } from '../../src/domain/progression/presentation/formatTarget';
import { listDayTargets } from '../../src/domain/schedule/workoutTargets';
import { buildOverview } from '../../src/domain/statistics/overview';
import { formatMilligrams, formatVolumeValue } from '../../src/domain/weight/formatWeight';
import { readLogRecords } from '../../src/storage/transfer/backupRepository';
import { selectActiveProgram, selectTrainingContext } from '../../src/store/log/logSelectors';
import { createProgram } from '../../src/store/plan/programThunks';
import { shareSetsCsv } from '../../src/store/transfer/exportThunks';
import { formatNumber } from '../../src/utils/formatNumber';
import { queryLog, writeLogFile } from '../../test/support/cli';
import { createTestStore } from '../../test/support/createTestStore';
import { exportFile, importCsv } from '../../test/support/store/transfer';

const TODAY = '2027-01-11';

let app;
let context;
let backupPath;

beforeAll(async () => {
  app = await createTestStore({ scenario: 'trained' });
  context = selectTrainingContext(app.store.getState());
  backupPath = writeLogFile('backup.json', await exportFile(app));
});

// The CLI reads the system clock.
beforeEach(() => jest.setSystemTime(app.services.clock.now()));

function listAppTargets({ store }) {
  return sortByWeekday(selectActiveProgram(store.getState()).days)
    .flatMap(day => listDayTargets(selectTrainingContext(store.getState()), day, TODAY))
    .map(({ name, plan }) => ({
      exercise: name,
      target: formatTarget(plan),
      reason: formatReason(plan).text,
    }));
}

it('prints the app’s targets and reasons from a backup', async () => {
  const { targets } = await queryLog(backupPath, 'targets', '--date', TODAY);
  expect(targets).toMatchObject(listAppTargets(app));
});

it('prints the targets of the plan that the app builds from a CSV', async () => {
  const csv = await exportFile(app, shareSetsCsv);
  const importer = await createTestStore();
  await importCsv(importer, csv);
  const { movements, preferences } = selectTrainingContext(importer.store.getState());
  const outline = buildHistoryOutline(
    (await readLogRecords(importer.database)).sessions,
    movements,
    preferences,
  );
  await importer.store.dispatch(createProgram(outline, { source: 'manual', active: true }));
  const { targets } = await queryLog(writeLogFile('sets.csv', csv), 'targets', '--date', TODAY);
  expect(targets).toMatchObject(listAppTargets(importer));
});

it('prints the app’s weekly sets and volume', async () => {
  const overview = buildOverview(context.summary, context.movements, TODAY);
  const { weeks } = await queryLog(backupPath, 'volume', '--from', overview.startDate);
  expect(
    weeks.reverse().map(week => [week.weekStart, week.setCount, formatNumber(week.volume)]),
  ).toEqual(
    overview.weeks
      .filter(week => week.workoutCount > 0)
      .map(week => [week.startDate, week.setCount, formatVolumeValue(week.volume, 'kg')]),
  );
});

it('prints the app’s best estimated 1RM', async () => {
  const { records } = await queryLog(backupPath, 'records');
  const record = records.find(
    ({ exercise, kind }) => exercise === 'Bench Press' && kind === 'oneRepMax',
  );
  expect(record.text).toBe(
    formatMilligrams(context.summary.movements['bench-press'].bests.oneRepMax, 'kg'),
  );
});

it('prints the app’s calories for a day', async () => {
  const [day] = (await queryLog(backupPath, 'food', '--limit', '1')).days;
  const { food } = await readLogRecords(app.database);
  const [totals] = listDailyTotals(food, { start: day.date, dayCount: 1 });
  expect(formatNumber(day.kcal)).toBe(formatNumber(totals.kcal));
});

it('omits planned food, as the app’s trends do', async () => {
  const backup = JSON.parse(await exportFile(app));
  const [entry] = backup.records.food;
  backup.records.food = [TODAY, addDays(TODAY, 1)].map(date => ({ ...entry, id: date, date }));
  backup.records.water = [];
  expect(
    await queryLog(writeLogFile('planned.json', JSON.stringify(backup)), 'food'),
  ).toMatchObject({
    totalCount: 1,
    days: [{ date: TODAY }],
  });
});
