import { buildProgram, buildProgramDay } from '../../../../test/builders/recordBuilders';
import {
  createPlanStore,
  dispatch,
  getFirstDay,
  getFirstTarget,
  select,
  startProgram,
  trainFirstDay,
} from '../../../../test/support/store/planStore';
import { setExerciseSettings } from '../../../domain/program/editing/programEdits';
import { saveProgramRecords } from '../../../storage/plan/programRepository';
import { runTransaction } from '../../log/logThunks';
import { selectProgramRecords } from '../planSelectors';
import {
  activateProgram,
  deleteProgram,
  duplicateProgram,
  editProgram,
  updateExercise,
} from '../programThunks';

beforeEach(createPlanStore);

describe('an exercise that two programs list', () => {
  const INACTIVE_ID = 'inactive';
  let activeId;
  let exerciseId;

  const getExercise = programId =>
    select(state => selectProgramRecords(state, programId)).exercises[0];
  const setFiveSets = programId =>
    dispatch(
      editProgram(programId, [
        records => setExerciseSettings(records, exerciseId, { setCount: 5 }),
      ]),
    );

  beforeEach(async () => {
    activeId = await startProgram();
    [exerciseId] = getFirstDay().exerciseIds;
    await trainFirstDay('2027-01-08', 60, 12);
    const days = [buildProgramDay({ exerciseIds: [exerciseId] })];
    const program = buildProgram({ id: INACTIVE_ID, active: false, days });
    await dispatch(
      runTransaction(transaction => saveProgramRecords(transaction, { program, exercises: [] })),
    );
  });

  test('editing it in the active program keeps its earned increase', async () => {
    await setFiveSets(activeId);
    expect(getFirstTarget()).toBe('5 × 8 · 62.5 kg');
  });

  test('editing it in the active program leaves the inactive one unchanged', async () => {
    await setFiveSets(activeId);
    expect(getExercise(INACTIVE_ID).setCount).toBe(3);
  });

  test('editing it in the inactive program changes only that program', async () => {
    await setFiveSets(INACTIVE_ID);
    expect([getExercise(INACTIVE_ID).setCount, getFirstTarget()]).toEqual([5, '3 × 8 · 62.5 kg']);
  });

  test('accepting a new rep range leaves the inactive program unchanged', async () => {
    await dispatch(updateExercise(exerciseId, { repMin: 3, repMax: 5 }));
    expect([getExercise(activeId).repMax, getExercise(INACTIVE_ID).repMax]).toEqual([5, 12]);
  });

  test('deleting one program keeps the target in the other', async () => {
    await dispatch(deleteProgram(INACTIVE_ID));
    expect(getFirstTarget()).toBe('3 × 8 · 62.5 kg');
  });

  test('duplicating a program gives the copy its own exercise', async () => {
    const copyId = await dispatch(duplicateProgram(INACTIVE_ID));
    expect(getExercise(copyId).id).not.toBe(exerciseId);
  });

  test('activating the other program keeps the target', async () => {
    await dispatch(activateProgram(INACTIVE_ID));
    expect(getFirstTarget()).toBe('3 × 8 · 62.5 kg');
  });
});
