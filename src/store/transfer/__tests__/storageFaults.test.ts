import { mapValues } from 'es-toolkit';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createFakeBaseServices } from '../../../../test/fakes/device/createFakeBaseServices';
import { createFakeKeyValueStore } from '../../../../test/fakes/device/fakeKeyValueStore';
import { createTestStore, stopStore } from '../../../../test/support/createTestStore';
import {
  exportFile,
  importCsv,
  readSample,
  reviewCsv,
} from '../../../../test/support/store/transfer';
import {
  completeWorkout,
  createStoreWithPlan,
} from '../../../../test/support/store/workoutActions';
import { parseLogFile } from '../../../domain/import/parseLogFile';
import { readLogRecords } from '../../../storage/transfer/backupRepository';
import { importsDocument } from '../../../storage/transfer/importRepository';
import { flushSettings } from '../../persistence/storageThunks';
import { restoreBackup, saveImport, undoImport } from '../importThunks';

/** Two months of workouts, with a custom movement. */
const CSV = readSample('hevy-english').replaceAll('Bench Press', 'Viking Pull');

async function createTrainedStore() {
  const app = await createStoreWithPlan();
  await completeWorkout(app);
  return app;
}

async function createRestoreThunk() {
  const source = await createTrainedStore();
  await importCsv(source, CSV);
  return restoreBackup((await parseLogFile(await exportFile(source))).backup);
}

async function createImportThunk(app) {
  return saveImport(await reviewCsv(app, CSV));
}

async function createUndoThunk(app) {
  return undoImport(await importCsv(app, CSV));
}

/** Launches a store on a copy of the storage of `app`. Each copy creates the same sequence of ids. */
function launchCopy(app) {
  stopStore(app.store);
  let idCount = 0;
  const services = createFakeServices({
    ...createFakeBaseServices(),
    keyValueStore: createFakeKeyValueStore(app.services.keyValueStore.values),
    createId: () => `id-${idCount++}`,
  });
  return createTestStore({ services });
}

async function readState({ store, database }) {
  return {
    log: store.getState().log,
    records: await readLogRecords(database),
    receipts: await database.read(importsDocument),
  };
}

function countRecords({ records, receipts }) {
  return mapValues({ ...records, receipts }, ({ length }) => length);
}

/** Replaces the write at `writeIndex` with `handleWrite`, which receives a function that commits it. */
function interceptWrite({ services: { keyValueStore } }, writeIndex, handleWrite) {
  const { setMany } = keyValueStore;
  let callCount = 0;
  keyValueStore.setMany = entries =>
    callCount++ === writeIndex ? handleWrite(() => setMany(entries)) : setMany(entries);
}

// The first write holds the log. On a new phone, a second holds the onboarding state.
describe.each([
  ['an import on a new phone', createTestStore, createImportThunk, [0, 1]],
  ['an import into a log', createTrainedStore, createImportThunk, [0]],
  ['an undo', createTrainedStore, createUndoThunk, [0]],
  ['a restore on a new phone', createTestStore, createRestoreThunk, [0, 1]],
  ['a restore over a log', createTrainedStore, createRestoreThunk, [0]],
])('%s', (_name, createDevice, createThunk, writeIndexes) => {
  let app, thunk, initialState, finalState;

  async function runOperation() {
    await app.store.dispatch(thunk);
    await app.store.dispatch(flushSettings());
  }

  /** Resolves whether the operation reported success. */
  function failWrite(writeIndex) {
    interceptWrite(app, writeIndex, () => Promise.reject(new Error('Disk full')));
    return runOperation().then(
      () => true,
      () => false,
    );
  }

  function killDuringWrite(writeIndex, { isCommitted }) {
    return new Promise(resolve => {
      interceptWrite(app, writeIndex, commitWrite => {
        resolve(isCommitted ? commitWrite() : undefined);
        return new Promise(() => {});
      });
      void runOperation();
    });
  }

  async function readRelaunchedState() {
    return readState(await launchCopy(app));
  }

  beforeEach(async () => {
    const device = await createDevice();
    thunk = await createThunk(device);
    await device.store.dispatch(flushSettings());
    initialState = await readState(device);
    app = await launchCopy(device);
    await runOperation();
    finalState = await readState(app);
    app = await launchCopy(device);
  });

  it('changes the log in exactly the writes under test', async () => {
    await runOperation();
    expect(await readState(app)).not.toEqual(initialState);
    expect(app.services.keyValueStore.writes).toHaveLength(writeIndexes.length);
  });

  describe.each(writeIndexes)('write %d', writeIndex => {
    const isLogSaved = writeIndex > 0;

    it('leaves the log as reported when it fails', async () => {
      expect(await failWrite(writeIndex)).toBe(isLogSaved);
      expect(await readRelaunchedState()).toEqual(isLogSaved ? finalState : initialState);
    });

    it('leaves no partial change when the app is killed before it commits', async () => {
      await killDuringWrite(writeIndex, { isCommitted: false });
      expect(await readRelaunchedState()).toEqual(isLogSaved ? finalState : initialState);
    });

    it('leaves the whole change when the app is killed as it commits', async () => {
      await killDuringWrite(writeIndex, { isCommitted: true });
      expect(await readRelaunchedState()).toEqual(finalState);
    });
  });

  it('succeeds on a retry after it fails', async () => {
    await failWrite(0);
    await runOperation();
    // The failed attempt used up ids, so only the counts are comparable.
    expect(countRecords(await readState(app))).toEqual(countRecords(finalState));
  });
});
