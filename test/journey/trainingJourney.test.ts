import { listWorkoutDates } from '../../src/domain/statistics/trainingSummary';
import { readFoodDay } from '../../src/storage/food/foodRepository';
import { addFoodEntries } from '../../src/store/food/foodThunks';
import { selectTrainingSummary } from '../../src/store/log/logSelectors';
import { updatePreferences } from '../../src/store/log/logThunks';
import { completeOnboarding } from '../../src/store/onboarding/onboardingThunks';
import { savePhotos } from '../../src/store/photos/photoThunks';
import { skipRamps, skipWorkout } from '../../src/store/schedule/scheduleThunks';
import { buildFoodEntry } from '../builders/foodBuilders';
import { createFakePhotos } from '../fakes/photos/fakeCamera';
import { createTestStore } from '../support/createTestStore';
import { createTestVault } from '../support/storage/photoSupport';
import { buildStrongCsv, importCsv } from '../support/store/transfer';
import { completeOfferedWorkout, getJourneyDate, runJourney } from './trainingJourney';

const photoSets = [];

const acceptStarterPlan = ({ store }) => store.dispatch(completeOnboarding());
const hitTargets = app => completeOfferedWorkout(app);
const failSquat = app => completeOfferedWorkout(app, { 'Back Squat': 3 });
const skipOfferedWorkout = ({ store, overview }) => store.dispatch(skipWorkout(overview.workout));
const skipOfferedRamps = ({ store, overview }) => store.dispatch(skipRamps(overview.targets));
const switchToPounds = ({ store }) => store.dispatch(updatePreferences({ units: 'lb' }));
const logFood = ({ store, date }) => store.dispatch(addFoodEntries([buildFoodEntry({ date })]));
const importHeavierBenchPress = app => importCsv(app, buildStrongCsv({ weight: 100 }));

async function takePhotos({ store, services }) {
  photoSets.push(await store.dispatch(savePhotos(createFakePhotos(), services.clock.now())));
}

/** The starter plan has Full Body A, B and C on Monday, Wednesday and Friday. */
const ACTIONS_BY_LABEL = {
  'week 0 Sat': [acceptStarterPlan, takePhotos],
  'week 0 Sun': [],
  'week 1 Mon': [hitTargets, logFood],
  'week 1 Tue': [],
  'week 1 Wed': [hitTargets],
  'week 1 Fri': [hitTargets],
  'week 2 Tue': [hitTargets],
  'week 2 Wed': [hitTargets],
  'week 2 Thu': [hitTargets],
  'week 2 Fri': [importHeavierBenchPress],
  'week 3 Mon': [failSquat],
  'week 3 Thu': [skipOfferedWorkout],
  'week 3 Fri': [failSquat],
  'week 4 Mon': [failSquat],
  'week 4 Wed': [skipOfferedRamps, hitTargets],
  'week 4 Fri': [hitTargets],
  'week 5 Mon': [hitTargets],
  'week 5 Wed': [hitTargets],
  'week 5 Fri': [hitTargets, takePhotos],
  'week 9 Mon': [hitTargets],
  'week 9 Wed': [hitTargets],
  'week 9 Fri': [hitTargets],
  'week 10 Mon': [hitTargets],
  'week 10 Wed': [hitTargets],
  'week 10 Fri': [hitTargets, switchToPounds],
  'week 11 Mon': [hitTargets],
  'week 11 Fri': [hitTargets],
};

describe('eight weeks of training around a three-week break', () => {
  let journey;
  beforeAll(async () => {
    journey = await runJourney(ACTIONS_BY_LABEL);
  });

  it.each([
    [
      'week 0 Sun',
      'setup on a rest day',
      { overline: 'Workout one', highlight: 'Monday 11 January' },
    ],
    ['week 1 Mon', 'the wait for workout one', { overline: 'Up next', title: 'Full Body A' }],
    ['week 1 Tue', 'workout one', { title: 'Rest day', caption: 'Tomorrow: Full Body B' }],
    ['week 2 Tue', 'a missed day', { overline: 'Missed Monday', title: 'Full Body A' }],
    ['week 2 Wed', 'a late workout', { title: 'Full Body B', missedWorkoutName: undefined }],
    ['week 2 Fri', 'an early workout', { title: 'Rest day', caption: 'Monday: Full Body A' }],
    ['week 3 Mon', 'two full weeks', { highlight: '6 targets go up today' }],
    ['week 3 Fri', 'a skipped day', { title: 'Full Body C', missedWorkoutName: undefined }],
    ['week 4 Wed', 'a week without this workout', { comebackPhase: 'firstSession' }],
    ['week 9 Mon', 'the break', { overline: 'Up next', comebackPhase: 'afterBreak' }],
    ['week 10 Mon', 'the first week back', { comebackPhase: 'secondSession' }],
    ['week 11 Mon', 'the second week back', { comebackPhase: null }],
    ['week 11 Fri', 'a missed day', { title: 'Full Body C', missedWorkoutName: 'Full Body B' }],
  ])('shows the hero of %s after %s', (label, _event, expected) => {
    expect(journey.todayByLabel[label]).toMatchObject(expected);
  });

  it.each([
    ['week 1 Mon', 'setup', 'Back Squat', '3 × 5 (First session → find your weight)'],
    [
      'week 1 Fri',
      'a first session',
      'Back Squat',
      '3 × 5 · 42.5 kg (Hit 3×5 with 40 kg → +2.5 kg)',
    ],
    ['week 3 Mon', 'an import', 'Bench Press', '3 × 5 · 45 kg (Hit 3×5 → +2.5 kg)'],
    ['week 3 Fri', 'a failure', 'Back Squat', '3 × 5 · 50 kg (Short of 5 reps → Same again)'],
    ['week 4 Fri', 'a stall', 'Back Squat', '3 × 5 · 45 kg (Stalled 3 sessions at 50 kg → reset)'],
    ['week 5 Wed', 'a skipped ramp', 'Deadlift', '2 × 5 · 47.5 kg (Hit 2×5 → +2.5 kg)'],
    ['week 9 Mon', 'the break', 'Back Squat', '3 × 5 · 40 kg (24 days away → ease in at 80%)'],
    ['week 9 Fri', 'one session back', 'Back Squat', '3 × 5 · 45 kg (Second session back → 90%)'],
    ['week 10 Mon', 'the ramp', 'Back Squat', '3 × 5 · 52.5 kg (Comeback done → 52.5 kg × 5)'],
    ['week 11 Mon', 'a unit switch', 'Back Squat', '3 × 5 · 125 lb (Hit 3×5 → move up to 125 lb)'],
    ['week 11 Fri', 'a session in pounds', 'Back Squat', '3 × 5 · 130 lb (Hit 3×5 → +5 lb)'],
  ])('explains the target of %s after %s', (label, _event, exerciseName, expected) => {
    expect(journey.todayByLabel[label][exerciseName]).toBe(expected);
  });

  it('keeps every logged and imported workout', async () => {
    const { store } = await createTestStore(journey);

    expect(listWorkoutDates(selectTrainingSummary(store.getState()))).toHaveLength(23);
  });

  it('keeps the first week’s food entry', async () => {
    const { database } = await createTestStore(journey);

    const { entries } = await readFoodDay(database, getJourneyDate('week 1 Mon'));

    expect(entries).toHaveLength(1);
  });

  it('opens every photo of both sets', async () => {
    const { listUnreadableFiles } = await createTestVault(journey);

    expect(await listUnreadableFiles(photoSets[0])).toEqual([]);
    expect(await listUnreadableFiles(photoSets[1])).toEqual([]);
  });
});
