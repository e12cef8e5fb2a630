import type { Services } from '../../src/services/Services';
import { createDatabase } from '../../src/storage/database/database';
import { createPhotoVault } from '../../src/storage/photos/photoVault';
import { setLogSyncEnabled } from '../../src/storage/sync/log/logQueue';
import { syncLog } from '../../src/storage/sync/log/syncLog';
import type { SyncContext } from '../../src/storage/sync/SyncContext';

/** Turns log sync on and syncs once, without a store and its timers. */
export async function syncWholeLog(services: Services): Promise<SyncContext> {
  const database = createDatabase(services.keyValueStore, services.clock);
  const context = { services, database, photoVault: createPhotoVault({ services, database }) };
  await database.transact(transaction => setLogSyncEnabled(transaction, true));
  await syncLog(context);
  return context;
}
