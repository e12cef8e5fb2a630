import { buildExercise, buildSession } from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import {
  buildStrongCsv,
  importCsv,
  readSample,
  reviewCsv,
} from '../../../../test/support/store/transfer';
import { correctLift, correctMarker } from '../../../domain/import/importReview';
import { collections } from '../../../storage/records/collections';
import { saveRecords } from '../../../storage/records/writeRecords';
import { readLogRecords } from '../../../storage/transfer/backupRepository';
import { selectFreeWorkoutsUsed } from '../../log/logSelectors';
import { selectAnswers } from '../../onboarding/onboardingSelectors';
import { pickLogFile, reviewLogFile, saveImport, undoImport } from '../importThunks';

let app;

beforeEach(async () => {
  app = await createTestStore();
});

function readLog() {
  return readLogRecords(app.database);
}

function commitRecord(collection, record) {
  return app.database.transact(transaction => saveRecords(transaction, collection, [record]));
}

describe('saving', () => {
  it('saves a file in one write and uses no free workout', async () => {
    const review = await reviewCsv(app, readSample('hevy-english'));
    await app.store.dispatch(saveImport(review));
    const writes = app.services.keyValueStore.writes.filter(write => 'sessions:2026-06' in write);
    expect(writes).toEqual([expect.objectContaining({ 'sessions:2026-07': expect.any(String) })]);
    expect(selectFreeWorkoutsUsed(app.store.getState())).toBe(0);
  });

  it('pairs Hevy superset 0 and keeps assistance positive', async () => {
    await importCsv(app, readSample('hevy-english'));
    const [bench, pullUp] = (await readLog()).sessions[0].exercises;
    expect(bench).toMatchObject({ movementId: 'bench-press', pairId: pullUp.id });
    expect(pullUp).toMatchObject({
      loadType: 'assisted',
      pairId: bench.id,
      sets: [{ weight: { value: '15' } }],
    });
  });

  it('preselects the file’s unit in onboarding', async () => {
    await importCsv(app, buildStrongCsv({ weight: '135 lb' }));
    expect(selectAnswers(app.store.getState()).units).toBe('lb');
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const readText = jest.fn();
    app.services.documentPicker.selectDocument('', { byteCount: 60_000_000, readText });
    expect((await app.store.dispatch(pickLogFile(jest.fn()))).message).toContain('50 MB');
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a month that is too large to store', async () => {
    const result = await app.store.dispatch(reviewLogFile(buildStrongCsv(...Array(5000).fill({}))));
    expect(result.message).toContain('June 2026');
  });
});

describe('movements', () => {
  it.each([
    'Flat Barbell Bench Press',
    'Press de Banca (Barra)',
    'Bankdrücken (Langhantel)',
    'Développé Couché (Barre)',
    'Supino (Barra)',
  ])('matches %s to the bench press', async exercise => {
    expect((await reviewCsv(app, buildStrongCsv({ exercise }))).lifts[0].movementId).toBe(
      'bench-press',
    );
  });

  it.each([
    ['Triceps Extension (Dumbbell)', 'overhead-dumbbell-extension'],
    ['Puxada Alta na Polia (Máquina)', 'lat-pulldown'],
    ['Puxada Alta (Máquina)', 'machine-lat-pulldown'],
    ['Cadeira Flexora (Máquina)', 'seated-leg-curl'],
    ['Leg Press 45º (Máquina)', 'leg-press'],
    ['Jalón al Pecho - Agarre Cerrado (Cable)', 'close-grip-lat-pulldown'],
    ['Extension Triceps Poulie Haute', 'triceps-pushdown'],
    ['Oiseau (Machine)', 'reverse-pec-deck'],
    ['Liegendes Beinbeugen (Maschine)', 'lying-leg-curl'],
    ['Bankdrücken (Multipresse)', 'smith-machine-bench-press'],
  ])('matches %s to %s', async (exercise, expectedId) => {
    const { lifts } = await reviewCsv(app, buildStrongCsv({ exercise }));
    expect(lifts[0].movementId).toBe(expectedId);
  });

  it.each([
    // Strong's is a triceps lift.
    ['Cable Kickback', 'Glute Kickback (Cable)'],
    ['Chest Dip (Assisted)', 'Triceps Dip (Assisted)'],
    ['Seated Calf Raise (Plate Loaded)', 'Seated Calf Raise (Machine)'],
    ['Calf Press on Seated Leg Press', 'Calf Press on Leg Press'],
    ['Seated Cable Row - Bar Grip', 'Seated Cable Row - V Grip (Cable)'],
  ])('saves %s and %s as separate movements', async (...names) => {
    await importCsv(app, buildStrongCsv(...names.map(exercise => ({ exercise }))));
    const [first, second] = (await readLog()).sessions[0].exercises;
    expect(first.movementId).not.toBe(second.movementId);
  });

  it('takes the muscle group of a custom movement from its FitNotes category', async () => {
    const text = readSample('fitnotes-ios-workouts')
      .replace('Plank', 'Boat Hold')
      .replace('Abs', 'Abdominals (Upper)');
    await importCsv(app, text);
    expect((await readLog()).movements).toMatchObject([{ definition: { muscleGroup: 'core' } }]);
  });

  it('keeps a FitNotes lift with a specialty bar apart from the barbell lift', async () => {
    const text = readSample('fitnotes-ios-workouts').replaceAll(
      'Bench Press,Barbell',
      'Deadlift,Trap bar',
    );
    expect((await reviewCsv(app, text)).lifts[0].movementId).toBe('trap-bar-deadlift');
  });

  it('does not read the weight of a band lift as body weight', async () => {
    const text = buildStrongCsv({ exercise: 'Chest Fly (Band)', weight: 50 });
    expect((await reviewCsv(app, text)).lifts[0].movementId).toBe('band-chest-fly');
  });

  it('creates one custom movement for the spellings of an unknown name', async () => {
    await importCsv(
      app,
      buildStrongCsv({ exercise: 'Viking Pull (Cable)' }, { exercise: 'cable viking pull' }),
    );
    expect((await readLog()).movements).toMatchObject([
      { definition: { name: 'Viking Pull (Cable)', equipment: 'cable', loadType: 'external' } },
    ]);
  });

  it('keeps timed sets out of a movement that counts reps', async () => {
    await importCsv(app, buildStrongCsv({ exercise: 'Pull Up', reps: 0, seconds: 30 }));
    expect((await readLog()).sessions[0].exercises).toMatchObject([
      { name: 'Pull Up (Timed)', loadType: 'timed' },
    ]);
  });

  it.each([
    ['Pull Up', [79, 79], 'Pull Up (Total Weight)', 'external'],
    ['Pull-Up', [79, 79], 'Pull-Up (Total Weight)', 'external'],
    ['Pull Up', [20, 20], 'Pull-Up', 'bodyweight'],
    ['Pull Up', [0, 45, 45], 'Pull-Up', 'bodyweight'],
    ['Pull Up (Weighted)', [45, 45], 'Pull-Up', 'bodyweight'],
  ])('imports %s with %j kg as %s', async (exercise, weights, name, loadType) => {
    await importCsv(app, buildStrongCsv(...weights.map(weight => ({ exercise, weight }))));
    expect((await readLog()).sessions[0].exercises).toMatchObject([{ name, loadType }]);
  });

  it('repeats a correction in the next import', async () => {
    const review = await reviewCsv(app, buildStrongCsv({ exercise: 'Heavy pull' }));
    await app.store.dispatch(
      saveImport(correctLift(review, { ...review.lifts[0], movementId: 'deadlift' })),
    );
    const nextReview = await reviewCsv(
      app,
      buildStrongCsv({ exercise: 'Heavy pull', date: '2026-08-01' }),
    );
    expect(nextReview.lifts[0].movementId).toBe('deadlift');
  });
});

describe('importing again', () => {
  it.each([
    'hevy-english',
    'hevy-shifted-time-zone',
    'strong-ios-german',
    'fitnotes-unquoted-comma',
  ])('adds nothing from %s after hevy-english', async name => {
    await importCsv(app, readSample('hevy-english'));
    expect((await reviewCsv(app, readSample(name))).newWorkouts).toEqual([]);
  });

  it.each([
    ['a copy shifted into the next month', { date: '2026-07-01 02:00:00' }, 0],
    ['a copy with an edited set', { date: '2026-06-30 21:00:00', reps: 9 }, 0],
    ['another workout on the same day', { date: '2026-06-30 07:00:00', reps: 5 }, 1],
    ['the same workout on the next day', { date: '2026-07-01 21:00:00' }, 1],
  ])('counts %s (%j) as %d new', async (_name, row, expectedCount) => {
    await importCsv(app, buildStrongCsv({ date: '2026-06-30 21:00:00' }));
    expect((await reviewCsv(app, buildStrongCsv(row))).newWorkouts).toHaveLength(expectedCount);
  });

  it('adds no workout after a set marker was corrected', async () => {
    const text = readSample('strong-ios-french');
    await app.store.dispatch(saveImport(correctMarker(await reviewCsv(app, text), 'É', 'warmup')));
    expect((await reviewCsv(app, text)).newWorkouts).toEqual([]);
  });

  it('adds the second of two equal workouts on one day', async () => {
    await importCsv(app, buildStrongCsv({}));
    await importCsv(app, buildStrongCsv({ date: '2026-06-03 07:05:00' }, {}));
    const hours = (await readLog()).sessions.map(session => new Date(session.startedAt).getHours());
    expect(hours).toEqual([18, 7]);
  });
});

describe('undo', () => {
  it('removes only the import’s sessions and movements', async () => {
    await commitRecord(collections.sessions, buildSession({ date: '2026-06-10' }));
    const expectedLog = await readLog();
    await app.store.dispatch(
      undoImport(await importCsv(app, buildStrongCsv({ exercise: 'Viking Pull' }))),
    );
    expect(await readLog()).toEqual(expectedLog);
  });

  it('keeps a custom movement that a plan uses', async () => {
    const receipt = await importCsv(app, buildStrongCsv({ exercise: 'Viking Pull' }));
    await commitRecord(
      collections.exercises,
      buildExercise({ movementId: receipt.createdMovementIds[0] }),
    );
    await app.store.dispatch(undoImport(receipt));
    expect((await readLog()).movements).toHaveLength(1);
  });
});
