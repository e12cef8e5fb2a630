import { range } from 'es-toolkit';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildSession,
  buildSessionExercise,
} from '../../../../test/builders/recordBuilders';
import {
  createLogSyncDevices,
  createSyncDevice,
} from '../../../../test/support/storage/syncDevice';
import { addDays } from '../../../domain/calendar/localDate';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences/preferences';
import { findActiveProgram } from '../../../domain/program/program';
import { collections } from '../../records/collections';
import { savePreferences } from '../../records/preferencesRepository';
import { syncAllChannels } from '../syncAllChannels';

const { sessions, programs, exercises, preferences } = collections;

describe('first merge', () => {
  async function createNewPhone() {
    const [oldPhone] = await createLogSyncDevices(1);
    await oldPhone.commitChange(savePreferences, { units: 'lb' });
    await oldPhone.saveRecords(programs, buildProgram({ name: 'Cloud plan' }));
    await oldPhone.runSync();
    const phone = createSyncDevice(oldPhone.cloud);
    phone.services.clock.advanceTime(60_000);
    await phone.saveRecords(exercises, buildExercise({ id: 'bench' }));
    await phone.saveRecords(
      programs,
      buildProgram({ name: 'Starter plan', days: [buildProgramDay({ exerciseIds: ['bench'] })] }),
    );
    await phone.enableLogSync();
    return phone;
  }

  test('keeps the cloud preferences over newer answers and adds local nutrition goals', async () => {
    const phone = await createNewPhone();
    const nutritionGoals = { ...DEFAULT_PREFERENCES.nutritionGoals, kcal: 2400 };
    await phone.commitChange(savePreferences, { units: 'kg', nutritionGoals });

    await phone.runSync();

    expect(await phone.readRecords(preferences)).toMatchObject([{ units: 'lb', nutritionGoals }]);
  });

  test('keeps the cloud plan active and an unused starter plan inactive', async () => {
    const phone = await createNewPhone();

    await phone.runSync();

    expect(await phone.readRecords(programs)).toMatchObject([
      { name: 'Cloud plan', active: true },
      { name: 'Starter plan', active: false },
    ]);
  });

  test('keeps a local plan active once it has a workout', async () => {
    const phone = await createNewPhone();
    await phone.saveRecords(
      sessions,
      buildSession({ exercises: [buildSessionExercise({ exerciseId: 'bench' })] }),
    );

    await phone.runSync();

    expect(findActiveProgram(await phone.readRecords(programs)).name).toBe('Starter plan');
  });
});

describe('long histories', () => {
  const SESSIONS_PER_YEAR = 52;

  async function createSyncedHistory(yearCount) {
    const [phone, tablet] = await createLogSyncDevices(2);
    await phone.saveRecords(
      sessions,
      ...range(yearCount * SESSIONS_PER_YEAR).map(index =>
        buildSession({ date: addDays('2027-01-04', -7 * index) }),
      ),
    );
    await phone.runSync();
    return { phone, tablet };
  }

  test.each([1, 10])('one new workout is 1 upload and 1 download at %i years', async yearCount => {
    const { phone, tablet } = await createSyncedHistory(yearCount);
    for (const device of [phone, tablet]) {
      await device.runSync();
      device.cloudStore.transferredRecordCount = 0;
    }
    phone.services.clock.advanceTime(60_000);
    await phone.saveRecords(sessions, buildSession({ date: '2027-01-11' }));

    await phone.runSync();
    await tablet.runSync();

    expect([phone, tablet].map(({ cloudStore }) => cloudStore.transferredRecordCount)).toEqual([
      1, 1,
    ]);
  });

  test('stores no large page while bulk transfers are deferred', async () => {
    const { tablet } = await createSyncedHistory(1);

    const { failures } = await syncAllChannels({ ...tablet, shouldDeferBulkTransfer: () => true });

    expect(failures).toEqual({ log: 'deferred' });
    expect(await tablet.readRecords(sessions)).toEqual([]);
  });

  test('a ten-year restore resumes from its saved progress after a kill', async () => {
    const { tablet } = await createSyncedHistory(10);
    tablet.services.keyValueStore.remainingWriteCount = 2;
    await tablet.runSync();
    tablet.services.keyValueStore.remainingWriteCount = Infinity;
    tablet.cloudStore.transferredRecordCount = 0;
    const relaunched = createSyncDevice(tablet.cloud, tablet.services);
    const { pulledRecordCount } = (await relaunched.readState()).log;

    await relaunched.runSync();

    expect([pulledRecordCount, relaunched.cloudStore.transferredRecordCount]).toEqual([400, 120]);
    expect(await relaunched.readRecords(sessions)).toHaveLength(520);
  });
});
