import { mapValues } from 'es-toolkit';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
// Version 1.0.0 wrote these values. A failure here needs a migration, never an edit of the fixture.
import fixture from '../../../test/fixtures/storage/format-1.generated.json';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createTestStore } from '../../../test/support/createTestStore';
import { filterKeySuffixes, getKeyGroup } from '../../storage/database/document';
import { encodeDocument } from '../../storage/database/storageFormat';
import {
  sessionMonthsDocument,
  trainingSummaryDocument,
} from '../../storage/derived/derivedDocuments';
import { freeWorkoutsDocument } from '../../storage/derived/freeWorkouts';
import { getImprovementsDocument } from '../../storage/derived/improvements';
import { getMovementHistoryDocument } from '../../storage/derived/movementHistoryDocument';
import { rebuildDerivedData } from '../../storage/derived/rebuildDerivedData';
import {
  getPhotoSetsDocument,
  photoCleanupDocument,
  photoIndexDocument,
  photoSyncDocument,
} from '../../storage/photos/photoDocuments';
import { collections } from '../../storage/records/collections';
import { pendingOperationsDocument } from '../../storage/sync/pendingOperations';
import {
  logSyncStateDocument,
  photoSyncStateDocument,
  syncAccountDocument,
} from '../../storage/sync/syncDocuments';
import { importsDocument } from '../../storage/transfer/importRepository';
import {
  activeSessionDocument,
  getEndedWorkoutsDocument,
} from '../../storage/workout/workoutDocuments';
import { selectIsLaunched } from '../persistence/storageSlice';
import { selectActiveWorkout } from '../workout/workoutSlice';

const STORED_VALUES = mapValues(fixture, envelope => JSON.stringify(envelope));
const SLICE_NAMES = filterKeySuffixes(Object.keys(fixture), 'device');
const DOCUMENT_KEYS = Object.keys(fixture).filter(key => getKeyGroup(key) !== 'device');

function findDocument(key) {
  const suffix = key.split(':')[1];
  return [
    ...Object.values(collections).map(collection => collection.getDocument(suffix)),
    getEndedWorkoutsDocument(suffix),
    getImprovementsDocument(suffix),
    getMovementHistoryDocument(suffix),
    getPhotoSetsDocument(suffix),
    activeSessionDocument,
    freeWorkoutsDocument,
    importsDocument,
    logSyncStateDocument,
    pendingOperationsDocument,
    photoCleanupDocument,
    photoIndexDocument,
    photoSyncDocument,
    photoSyncStateDocument,
    sessionMonthsDocument,
    syncAccountDocument,
    trainingSummaryDocument,
  ].find(document => document.key === key);
}

async function launchWithFixture() {
  const services = createFakeServices();
  await services.keyValueStore.setMany(STORED_VALUES);
  const { store } = await createTestStore({ services });
  return store.getState();
}

describe('a database in format 1', () => {
  it('launches', async () => {
    expect(selectIsLaunched(await launchWithFixture())).toBe(true);
  });

  it('resumes its workout', async () => {
    expect(selectActiveWorkout(await launchWithFixture())).toMatchObject(
      fixture.activeSession.data,
    );
  });

  it.each(SLICE_NAMES)('restores every field of the %s slice', async sliceName => {
    const state = await launchWithFixture();
    expect(state[sliceName]).toMatchObject(fixture[`device:${sliceName}`].data);
  });

  it.each(DOCUMENT_KEYS)('keeps every field of %s through a read and a write', key => {
    const document = findDocument(key);
    const { data } = fixture[key];
    expect(JSON.parse(encodeDocument(document, document.parse(data)))).toMatchObject({ data });
  });

  it('holds the derived values that a rebuild computes', async () => {
    const { database, keyValueStore } = createTestDatabase();
    await keyValueStore.setMany(STORED_VALUES);
    await database.transact(rebuildDerivedData);
    const rebuiltValues = mapValues(keyValueStore.writes.at(-1), text => JSON.parse(text));
    expect(fixture).toMatchObject(rebuiltValues);
  });
});
