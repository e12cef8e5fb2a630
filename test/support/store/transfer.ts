import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { shareBackup } from '../../../src/store/transfer/exportThunks';
import { reviewLogFile, saveImport } from '../../../src/store/transfer/importThunks';

export const SAMPLE_DIRECTORY = join(__dirname, '../../fixtures/imports');

export function getSamplePath(name) {
  return join(SAMPLE_DIRECTORY, `${name}.csv`);
}

export function readSample(name) {
  return readFileSync(getSamplePath(name), 'utf8');
}

/** Builds a Strong export with one set per entry of `rows`. Cells are written as given. */
export function buildStrongCsv(...rows) {
  const lines = rows.map(
    ({
      date = '2026-06-03 18:05:00',
      workout = 'Upper',
      duration = '1h',
      exercise = 'Bench Press (Barbell)',
      order = 1,
      weight = 60,
      reps = 8,
      distance = 0,
      seconds = 0,
      note = '',
    }) => [date, workout, duration, exercise, order, weight, reps, distance, seconds, note].join(),
  );
  const header =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,Notes';
  return [header, ...lines].join('\n');
}

export async function reviewCsv({ store }, text) {
  return (await store.dispatch(reviewLogFile(text, { unit: 'kg' }))).review;
}

export async function importCsv(app, text) {
  return app.store.dispatch(saveImport(await reviewCsv(app, text)));
}

export async function exportFile({ store, services }, shareFile = shareBackup) {
  await store.dispatch(shareFile());
  return services.fileSharing.sharedFiles.at(-1).content;
}
