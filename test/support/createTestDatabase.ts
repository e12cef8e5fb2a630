import { createDatabase } from '../../src/storage/database/database';
import { deleteRecords, saveRecords } from '../../src/storage/records/writeRecords';
import { createFakeBaseServices } from '../fakes/device/createFakeBaseServices';

export function createTestDatabase() {
  const { keyValueStore, clock } = createFakeBaseServices();
  const database = createDatabase(keyValueStore, clock);
  return {
    database,
    keyValueStore,
    clock,
    commitSave: (collection, ...records) =>
      database.transact(transaction => saveRecords(transaction, collection, records)),
    commitDelete: (collection, ...records) =>
      database.transact(transaction => deleteRecords(transaction, collection, records)),
  };
}
