import * as fc from 'fast-check';
import Papa from 'papaparse';
import { buildProgram, buildSession } from '../../../../test/builders/recordBuilders';
import { createSchemaArbitrary } from '../../../../test/builders/schemaArbitrary';
import { createTestDatabase } from '../../../../test/support/createTestDatabase';
import { createTestStore } from '../../../../test/support/createTestStore';
import { exportFile, importCsv, reviewCsv } from '../../../../test/support/store/transfer';
import { backupSchema, serializeBackup } from '../../../domain/export/backup';
import { serializeSetsCsv } from '../../../domain/export/setsCsv';
import { parseLogFile } from '../../../domain/import/parseLogFile';
import { collections } from '../../../storage/records/collections';
import { readLogRecords, restoreLogRecords } from '../../../storage/transfer/backupRepository';
import { shareSetsCsv } from '../exportThunks';
import { restoreBackup } from '../importThunks';

function restoreRecords({ database }, records) {
  return database.transact(transaction => restoreLogRecords(transaction, records));
}

describe('backup', () => {
  it('restores any log to an equal one', async () => {
    const property = fc.asyncProperty(
      createSchemaArbitrary(backupSchema.shape.records),
      async records => {
        const [source, target] = [createTestDatabase(), createTestDatabase()];
        for (const [name, collection] of Object.entries(collections)) {
          await source.commitSave(collection, ...records[name]);
        }
        const expectedLog = await readLogRecords(source.database);
        target.clock.advanceTime(60_000);
        await restoreRecords(
          target,
          (await parseLogFile(serializeBackup(expectedLog, 0))).backup.records,
        );
        expect(await readLogRecords(target.database)).toEqual(expectedLog);
      },
    );
    await fc.assert(property, { seed: 9, numRuns: 60 });
  });

  it('gives a new phone the same plans and statistics', async () => {
    const source = await createTestStore({ scenario: 'comeback' });
    const target = await createTestStore();
    await target.store.dispatch(
      restoreBackup((await parseLogFile(await exportFile(source))).backup),
    );
    expect(target.store.getState().log).toEqual(source.store.getState().log);
  });

  it('names the invalid field of a damaged backup', async () => {
    const text = await exportFile(await createTestStore({ scenario: 'two-workouts' }));
    const { message } = await parseLogFile(text.replace('"done":true', '"done":"yes"'));
    expect(message).toContain('records.sessions[0].exercises[0].sets[0].done');
  });
});

describe('restoring over a log', () => {
  const session = buildSession();
  let device;
  let backupRecords;

  beforeEach(async () => {
    device = createTestDatabase();
    await device.commitSave(collections.sessions, session);
    backupRecords = await readLogRecords(device.database);
    device.clock.advanceTime(60_000);
  });

  it('keeps records that were edited or added since', async () => {
    await device.commitSave(
      collections.sessions,
      { ...session, date: '2026-12-01' },
      buildSession(),
    );
    const expectedLog = await readLogRecords(device.database);
    await restoreRecords(device, backupRecords);
    expect(await readLogRecords(device.database)).toEqual(expectedLog);
  });

  it('restores a deleted workout with a version above its tombstone', async () => {
    await device.commitDelete(collections.sessions, session);
    await restoreRecords(device, backupRecords);
    expect((await readLogRecords(device.database)).sessions).toEqual([
      { ...session, updatedAt: device.clock.now() + 1 },
    ]);
  });

  it('leaves the newer of two active programs active', async () => {
    await device.commitSave(collections.programs, buildProgram({ name: 'Newer' }));
    await restoreRecords(device, { ...backupRecords, programs: [buildProgram({ name: 'Older' })] });
    expect((await readLogRecords(device.database)).programs).toMatchObject([
      { name: 'Newer', active: true },
      { name: 'Older', active: false },
    ]);
  });
});

describe('CSV of sets', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])(
    'escapes the formula %j',
    note => {
      const [, row] = Papa.parse(
        serializeSetsCsv([buildSession({ name: note, note })], new Map()),
      ).data;
      expect([row[1], row.at(-1)]).toEqual([`'${note}`, `'${note}`]);
    },
  );

  it('imports into an empty log and exports again unchanged', async () => {
    const text = await exportFile(await createTestStore({ scenario: 'comeback' }), shareSetsCsv);
    const target = await createTestStore();
    await importCsv(target, text);
    expect(await exportFile(target, shareSetsCsv)).toBe(text);
  });

  it('adds nothing to the log that it came from', async () => {
    const app = await createTestStore({ scenario: 'two-workouts' });
    expect(await reviewCsv(app, await exportFile(app, shareSetsCsv))).toMatchObject({
      source: 'Ironsage',
      newWorkouts: [],
    });
  });
});
