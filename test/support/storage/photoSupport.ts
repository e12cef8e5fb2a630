import { PHOTO_FILES } from '../../../src/domain/photos/photoFile';
import { setPhotoSyncEnabled } from '../../../src/storage/photos/photoSyncQueue';
import { pendingOperationsDocument } from '../../../src/storage/sync/pendingOperations';
import { createFakePhotos } from '../../fakes/photos/fakeCamera';
import { createTestStore, stopStore } from '../createTestStore';

const MS_PER_DAY = 86_400_000;

/** `options` are those of `createTestStore`. */
export async function createTestVault(options = {}) {
  const { store, services, database } = await createTestStore(options);
  const vault = store.dispatch((_dispatch, _getState, context) => context.photoVault);
  return {
    store,
    services,
    database,
    vault,
    saveSet: (takenAt = services.clock.now()) => vault.saveSet(createFakePhotos(), takenAt),
    setSyncEnabled: isEnabled =>
      database.transact(transaction => setPhotoSyncEnabled(transaction, isEnabled)),
    listOperationIds: async () =>
      (await database.read(pendingOperationsDocument)).operations.map(({ id }) => id),
    /** Unlocks the vault and lists the files of `set` that do not open. */
    async listUnreadableFiles(set) {
      vault.unlock();
      const results = await Promise.all(PHOTO_FILES.map(file => vault.loadImage(set, file)));
      return PHOTO_FILES.map((file, index) => ({ ...file, status: results[index].status })).filter(
        ({ status }) => status !== 'ready',
      );
    },
  };
}

/** Returns the services of a device with `setCount` daily sets, the latest from today. */
export async function createDeviceWithSets(setCount, { lens } = {}) {
  const { store, services, vault } = await createTestVault({ scenario: 'no-plan' });
  for (let index = 0; index < setCount; index += 1) {
    await vault.saveSet(createFakePhotos(lens), services.clock.now() - index * MS_PER_DAY);
  }
  stopStore(store);
  return services;
}
