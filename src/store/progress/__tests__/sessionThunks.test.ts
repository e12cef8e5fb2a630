import { buildWeight } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { createPastSession } from '../../../domain/history/pastSession';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import { listRecordResults } from '../../../domain/statistics/recordResults';
import {
  selectActiveProgram,
  selectMovementLibrary,
  selectTrainingContext,
} from '../../log/logSelectors';
import { historyApi } from '../historyApi';
import { selectNextTargets } from '../progressSelectors';
import { deleteSession, editSession, savePastSession } from '../sessionThunks';

let store;
let services;

beforeEach(async () => {
  ({ store, services } = await createTestStore({ scenario: 'first-workout' }));
});

/** Keeps only the first exercise, Bench Press 3 × 8–12, with every set at `weightKg` × `reps`. */
function setResult(session, weightKg, reps) {
  const [exercise] = session.exercises;
  const sets = exercise.sets.map(set => ({ ...set, weight: buildWeight(weightKg), reps }));
  return { ...session, exercises: [{ ...exercise, sets }] };
}

async function logPastSession(date, weightKg, reps) {
  const [day] = selectActiveProgram(store.getState()).days;
  const options = { date, day, now: services.clock.now(), createId: services.createId };
  const draft = setResult(
    createPastSession(selectTrainingContext(store.getState()), options),
    weightKg,
    reps,
  );
  await store.dispatch(savePastSession(draft));
  return draft;
}

function getNextTargetText() {
  return formatTarget(selectNextTargets(store.getState(), '2027-01-11')[0].plan);
}

it.each([
  [12, 9, 'Next Bench Press: 65 → 62.5 kg'],
  [8, 7, 'Next Bench Press: 9 → 8 reps'],
])('reports the target after %i reps are corrected to %i', async (loggedReps, reps, expected) => {
  const { id } = await logPastSession('2027-01-04', 62.5, loggedReps);
  const changes = await store.dispatch(editSession(id, session => setResult(session, 62.5, reps)));
  expect(changes).toContain(expected);
});

it('reports no change when an older session is edited', async () => {
  const { id } = await logPastSession('2027-01-01', 60, 12);
  await logPastSession('2027-01-04', 62.5, 8);
  expect(await store.dispatch(editSession(id, session => setResult(session, 50, 5)))).toEqual([]);
});

it('keeps the target when a past workout precedes the latest one', async () => {
  await logPastSession('2027-01-04', 62.5, 12);
  await logPastSession('2027-01-01', 100, 12);
  expect(getNextTargetText()).toBe('3 × 8 · 65 kg');
});

it('returns to the previous target when the latest session is deleted', async () => {
  await logPastSession('2027-01-01', 60, 12);
  await store.dispatch(deleteSession(await logPastSession('2027-01-04', 62.5, 12)));
  expect(getNextTargetText()).toBe('3 × 8 · 62.5 kg');
});

it('removes a later record when a heavier workout is backdated to an earlier month', async () => {
  await logPastSession('2026-11-02', 60, 8);
  await logPastSession('2027-01-04', 70, 8);
  await logPastSession('2026-12-07', 80, 8);
  const query = historyApi.endpoints.getImprovements.initiate({
    startDate: '2026-11-01',
    endDate: '2027-01-11',
  });
  const results = listRecordResults(
    await store.dispatch(query).unwrap(),
    selectMovementLibrary(store.getState()),
  );
  expect(results.map(({ record }) => record.entry.date)).toEqual(['2026-12-07']);
});
