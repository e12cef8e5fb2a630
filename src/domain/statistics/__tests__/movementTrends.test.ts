import { addDays } from '../../calendar/localDate';
import { buildLog } from '../../progression/__tests__/trainingLog';
import { findLiftInsights } from '../liftInsights';
import { listMetrics, METRICS } from '../metrics';
import { buildMovementSeries } from '../movementSeries';
import { listMovementTrends } from '../movementTrends';
import { listCurrentRecords, listRecords } from '../personalRecords';

function buildTrend(sessions, loadType = 'external') {
  const summary = buildLog('-x8', sessions, { loadType }).movementSummary;
  return listMovementTrends(
    { movements: { lift: summary } },
    new Map([['lift', { id: 'lift', loadType }]]),
  )[0];
}

describe('listMovementTrends', () => {
  it.each([
    ['external', '60x8; 66x8', 'Estimated 1RM', 10],
    ['external', '60x8', 'Estimated 1RM', null],
    ['external', '20x12; 25x15', 'Top set', 25],
    ['bodyweight', '-x10; -x12', 'Most reps', 20],
    ['bodyweight', '10x8; 15x8', 'Added weight', 50],
    ['assisted', '40x8; 30x8', 'Assistance', -25],
    ['timed', '-x60; -x75', 'Longest time', 25],
  ])('measures %s %s by %s with a change of %p', (loadType, sessions, label, percentChange) => {
    expect(buildTrend(sessions, loadType)).toMatchObject({ metric: { label }, percentChange });
  });
});

describe('listMetrics', () => {
  it.each([
    ['external', '60x8', ['Estimated 1RM', 'Top set', 'Volume']],
    ['external', '20x15', ['Top set', 'Most reps', 'Volume']],
    ['bodyweight', '-x10', ['Most reps', 'Total reps']],
    ['assisted', '30x8', ['Assistance', 'Most reps', 'Total reps']],
    ['timed', '-x60', ['Longest time', 'Total time']],
  ])('offers %s %s the metrics %j', (loadType, sessions, expected) => {
    const { summary } = buildTrend(sessions, loadType);
    expect(listMetrics(loadType, summary).map(metric => metric.label)).toEqual(expected);
  });
});

describe('buildMovementSeries', () => {
  it('omits a session without an estimated 1RM', () => {
    const { recentEntries } = buildTrend('60x10; 40x20; 90x1').summary;
    const { points } = buildMovementSeries(recentEntries, METRICS.oneRepMax, 'external', 'kg');
    expect(points).toMatchObject([
      { value: 80, barValue: 600 },
      { value: 90, barValue: 90 },
    ]);
  });
});

describe('listCurrentRecords', () => {
  it('keeps an unbeaten best with the first session', () => {
    const history = buildTrend('100x1; 80x10').summary.recentEntries;
    const records = listCurrentRecords(history[0], listRecords(history, 'external'), 'external');
    expect(records.map(record => history.indexOf(record.entry))).toEqual([0, 1, 1]);
  });
});

describe('findLiftInsights', () => {
  it.each([
    ['a stall after three sessions without a gain', '60x8; 60x8; 60x8', 1, 0],
    ['a stall in one of two alternating rep ranges', '80x5; 60x8; 80x5; 60x9; 80x4', 1, 0],
    ['nothing while reps rise', '60x8; 60x9; 60x10', 0, 0],
    ['nothing while reps rise after a reset', '55x12; 62.5x7; 55x8; 55x9', 0, 0],
    ['nothing on the first session after a reset', '60x12; 60x12; 62.5x7; 60x8', 0, 0],
    ['nothing when a set is added', '60x10*2; 60x10*2; 60x10*2 60x8', 0, 0],
    ['nothing when the best set gains reps', '60x8*3; 60x8*3; 60x10 60x7*2', 0, 0],
    ['nothing for a light day beside a rising heavy day', '60x8; 80x5; 60x8; 82.5x5; 60x8', 0, 0],
    ['a near record after a weight increase', '60x12; 62.5x8; 62.5x9', 0, 1],
    ['nothing for the same load in another unit', '15.88x10; 35lbx10', 0, 0],
  ])('finds %s', (_name, sessions, stallCount, nearRecordCount) => {
    const trend = buildTrend(sessions);
    const { stalls, nearRecords } = findLiftInsights([trend], trend.latestEntry.date);
    expect([stalls.length, nearRecords.length]).toEqual([stallCount, nearRecordCount]);
  });

  it('ignores a lift that was not trained for four weeks', () => {
    const trend = buildTrend('60x8; 60x8; 60x8');
    expect(findLiftInsights([trend], addDays(trend.latestEntry.date, 29)).stalls).toEqual([]);
  });
});
