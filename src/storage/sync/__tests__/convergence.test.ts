import * as fc from 'fast-check';
import { buildFoodEntry } from '../../../../test/builders/foodBuilders';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../../test/builders/recordBuilders';
import {
  createLogSyncDevices,
  createSyncDevice,
  interceptRequest,
} from '../../../../test/support/storage/syncDevice';
import { buildMovementLibrary } from '../../../domain/movement/movementLibrary';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { findActiveProgram } from '../../../domain/program/program';
import { planDay } from '../../../domain/session/plannedExercise';
import { CloudError } from '../../../services/sync/CloudError';
import { trainingSummaryDocument } from '../../derived/derivedDocuments';
import { collections } from '../../records/collections';
import { findVersions } from '../../records/recordVersions';

const { preferences, programs, exercises, sessions, food } = collections;
const MOVEMENTS = buildMovementLibrary([]);

function buildNumberedSession(index, value) {
  const sets = [buildSet({ id: 'set', weight: buildWeight(40 + value) })];
  return buildSession({
    id: `session-${index}`,
    date: value % 2 ? '2026-12-28' : '2027-01-04',
    exercises: [buildSessionExercise({ id: 'entry', exerciseId: `exercise-${index}`, sets })],
  });
}

/** Few records, so that devices often contest one. A session's `value` also selects its month. */
const RECORD_SLOTS = [
  [preferences, value => ({ ...DEFAULT_PREFERENCES, units: value % 2 ? 'kg' : 'lb' })],
  [food, value => buildFoodEntry({ servings: value })],
  ...[0, 1].flatMap(index => [
    [sessions, value => buildNumberedSession(index, value)],
    [exercises, value => buildExercise({ id: `exercise-${index}`, repMax: 8 + value })],
    [
      programs,
      value =>
        buildProgram({
          id: `program-${index}`,
          name: `Plan ${value}`,
          days: [buildProgramDay({ id: 'day', exerciseIds: [`exercise-${index}`] })],
        }),
    ],
  ]),
];

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'sync',
    'sync',
    'outage',
    'lostResponse',
    'kill',
    'skewClock',
    'editDuringSync',
    'concurrentSync',
    'fullQuota',
  ),
  deviceIndex: fc.nat(2),
  slotIndex: fc.nat(RECORD_SLOTS.length - 1),
  value: fc.integer({ min: 1, max: 12 }),
  isDeletion: fc.constantFrom(false, false, true),
  method: fc.constantFrom('fetchChanges', 'fetchRecords', 'saveRecords'),
});

async function readVersionKey(device, [collection, buildRecord]) {
  const record = buildRecord(1);
  const address = { id: record.id, month: collection.getMonth?.(record) ?? null };
  return JSON.stringify(
    (await findVersions(device.database, collection, [address])).get(record.id),
  );
}

async function readTargets(device) {
  const program = findActiveProgram(await device.readRecords(programs));
  const context = {
    preferences: (await device.readRecords(preferences))[0] ?? DEFAULT_PREFERENCES,
    exercises: new Map((await device.readRecords(exercises)).map(record => [record.id, record])),
    movements: MOVEMENTS,
    summary: await device.database.read(trainingSummaryDocument),
  };
  return program && planDay(context, program.days[0], '2027-01-11');
}

async function runStep(
  devices,
  writes,
  { kind, deviceIndex, slotIndex, value, isDeletion, method },
) {
  const device = devices[deviceIndex];
  const { cloudStore, keyValueStore, clock } = device.services;
  const otherDevice = devices[(deviceIndex + 1) % devices.length];
  const rejectRequest = () => Promise.reject(new CloudError('offline'));

  async function editRecord(editor) {
    const slot = RECORD_SLOTS[slotIndex];
    const replacedKey = await readVersionKey(editor, slot);
    await (isDeletion ? editor.deleteRecords : editor.saveRecords)(slot[0], slot[1](value));
    writes.push({ slotIndex, replacedKey, key: await readVersionKey(editor, slot) });
  }

  const preparations = {
    edit: () => editRecord(device),
    sync: () => (cloudStore.pageSize = value),
    outage: () => interceptRequest(device, 'beforeRequest', method, rejectRequest),
    lostResponse: () => interceptRequest(device, 'afterRequest', method, rejectRequest),
    kill: () => (keyValueStore.remainingWriteCount = value % 4),
    skewClock: () => clock.advanceTime((value - 6) * 3_600_000),
    editDuringSync: () =>
      interceptRequest(device, 'afterRequest', method, () => editRecord(device)),
    concurrentSync: () =>
      interceptRequest(device, 'beforeRequest', method, () =>
        editRecord(otherDevice).then(otherDevice.runSync),
      ),
    fullQuota: () => (cloudStore.remainingQuota = value % 2),
  };
  await preparations[kind]();
  if (kind !== 'edit' && kind !== 'skewClock') {
    await device.runSync();
  }
  Object.assign(cloudStore, { beforeRequest: null, afterRequest: null, remainingQuota: Infinity });
  keyValueStore.remainingWriteCount = Infinity;
  devices[deviceIndex] = createSyncDevice(device.cloud, device.services);
}

test('three devices converge on equal targets and on a write that no other write replaced', async () => {
  const initialSteps = RECORD_SLOTS.map((_, slotIndex) => ({
    kind: 'edit',
    deviceIndex: slotIndex % 3,
    slotIndex,
    value: 1,
  }));
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async steps => {
      const devices = await createLogSyncDevices(3);
      const writes = [];
      for (const step of [...initialSteps, ...steps]) {
        await runStep(devices, writes, step);
      }

      for (const device of [...devices, ...devices]) {
        expect((await device.runSync()).failures).toEqual({});
      }

      for (const [slotIndex, slot] of RECORD_SLOTS.entries()) {
        const keys = await Promise.all(devices.map(device => readVersionKey(device, slot)));
        // An uncontested write is the only candidate, and a version that was deleted is never one.
        const candidateKeys = writes
          .filter(write => write.slotIndex === slotIndex)
          .map(({ key }) => key)
          .filter(key => !writes.some(({ replacedKey }) => replacedKey === key));
        expect(new Set(keys).size).toBe(1);
        expect(candidateKeys).toContain(keys[0]);
      }
      const [targets, ...otherTargets] = await Promise.all(devices.map(readTargets));
      expect(otherTargets).toEqual([targets, targets]);
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});
