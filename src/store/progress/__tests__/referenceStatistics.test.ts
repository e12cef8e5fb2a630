import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { createTestStore } from '../../../../test/support/createTestStore';
import { METRICS } from '../../../domain/statistics/metrics';
import { buildMovementSeries } from '../../../domain/statistics/movementSeries';
import { listRecordResults } from '../../../domain/statistics/recordResults';
import { selectMovementLibrary } from '../../log/logSelectors';
import { historyApi } from '../historyApi';
import { movementHistoryApi } from '../movementHistoryApi';
import { selectOverview } from '../progressSelectors';
import { editSession } from '../sessionThunks';

// The expected values are computed from the stored JSON in floating point, without src/domain.

const TODAY = '2027-01-11';
const KG_PER_LB = 0.45359237;

const getWeight = set => set.weightKg;
const getVolume = set => (set.loadType === 'assisted' ? 0 : set.weightKg * set.reps);

function getOneRepMax({ weightKg, reps }) {
  return reps > 12 ? 0 : weightKg * (reps === 1 ? 1 : 1 + reps / 30);
}

const RECORD_MEASURES = {
  external: [getWeight, getOneRepMax, getVolume],
  bodyweight: [getWeight, set => set.reps],
  assisted: [set => -set.weightKg],
  timed: [set => set.seconds],
};

function parseSessions({ values }) {
  return [...values]
    .filter(([key]) => key.startsWith('sessions:'))
    .flatMap(([, text]) => JSON.parse(text).data.records)
    .sort((a, b) => a.startedAt - b.startedAt);
}

function listCountedSets({ date, exercises }) {
  return exercises.flatMap(({ movementId, loadType, sets }) =>
    sets
      .filter(set => set.kind !== 'warmup')
      .map(({ weight, reps, seconds }) => {
        const weightKg = Number(weight?.value ?? 0) * (weight?.unit === 'lb' ? KG_PER_LB : 1);
        return { date, movementId, loadType, weightKg, reps, seconds };
      }),
  );
}

function convertToPounds(session) {
  const convertSet = ({ weight, ...set }) => ({
    ...set,
    weight: weight && { value: String(Math.round(weight.value / KG_PER_LB)), unit: 'lb' },
  });
  const exercises = session.exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.map(convertSet),
  }));
  return { ...session, exercises };
}

let store;
let countedSets;

beforeEach(async () => {
  const app = await createTestStore({ scenario: 'trained' });
  store = app.store;
  for (const { id } of parseSessions(app.services.keyValueStore).slice(-14, -10)) {
    await store.dispatch(editSession(id, convertToPounds));
  }
  countedSets = parseSessions(app.services.keyValueStore).flatMap(listCountedSets);
});

it('matches the reference volume of each week', () => {
  const { weeks } = selectOverview(store.getState(), TODAY);
  const expected = weeks.map(({ startDate, endDate }) => {
    const weekSets = countedSets.filter(({ date }) => date >= startDate && date <= endDate);
    return expect.closeTo(sumBy(weekSets, getVolume));
  });
  expect(weeks.map(week => week.volume / 1e6)).toEqual(expected);
});

it('matches the reference sets per muscle group', () => {
  const library = selectMovementLibrary(store.getState());
  const setsByGroup = groupBy(
    countedSets.filter(({ date }) => date >= '2027-01-05'),
    set => library.get(set.movementId).muscleGroup,
  );
  const { groups } = selectOverview(store.getState(), TODAY).muscleSets;
  expect(Object.fromEntries(groups.map(group => [group.muscleGroup, group.setCount]))).toEqual(
    mapValues(setsByGroup, sets => sets.length),
  );
});

it.each([
  ['oneRepMax', sets => Math.max(...sets.map(getOneRepMax))],
  ['topSet', sets => Math.max(...sets.map(getWeight))],
  ['volume', sets => sumBy(sets, getVolume)],
])('matches the reference %s chart in pounds', async (metricName, getValueKg) => {
  const query = movementHistoryApi.endpoints.getMovementHistory.initiate('bench-press');
  const history = await store.dispatch(query).unwrap();
  const { points } = buildMovementSeries(history, METRICS[metricName], 'external', 'lb');
  const setsByDate = groupBy(
    countedSets.filter(set => set.movementId === 'bench-press'),
    set => set.date,
  );
  expect(Object.fromEntries(points.map(point => [point.date, point.value]))).toEqual(
    mapValues(setsByDate, sets => expect.closeTo(getValueKg(sets) / KG_PER_LB)),
  );
});

it('matches the reference records', async () => {
  const recordSets = countedSets.filter(set => {
    const earlierSets = countedSets.filter(
      ({ movementId, date }) => movementId === set.movementId && date < set.date,
    );
    const isBest = getMeasure => getMeasure(set) > Math.max(...earlierSets.map(getMeasure)) + 0.01;
    return earlierSets.length > 0 && RECORD_MEASURES[set.loadType].some(isBest);
  });
  const query = historyApi.endpoints.getImprovements.initiate({
    startDate: countedSets[0].date,
    endDate: TODAY,
  });
  const results = listRecordResults(
    await store.dispatch(query).unwrap(),
    selectMovementLibrary(store.getState()),
  );
  expect(
    new Set(results.map(({ movement, record }) => `${record.entry.date} ${movement.id}`)),
  ).toEqual(new Set(recordSets.map(set => `${set.date} ${set.movementId}`)));
});
