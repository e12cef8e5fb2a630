import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { buildOutlineDay, buildOutlineExercise } from '../../../../test/builders/outlineBuilders';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../../test/builders/recordBuilders';
import { createTestStore } from '../../../../test/support/createTestStore';
import { toTimestamp } from '../../../domain/calendar/localDate';
import {
  removeDay,
  setExerciseSettings,
  updateProgram,
} from '../../../domain/program/editing/programEdits';
import { formatTarget } from '../../../domain/progression/presentation/formatTarget';
import { createPlannedSession } from '../../../domain/session/createSession';
import { planDay } from '../../../domain/session/plannedExercise';
import { replaceDayExercise } from '../../../storage/plan/exerciseRepository';
import { saveProgramRecords } from '../../../storage/plan/programRepository';
import { collections } from '../../../storage/records/collections';
import { readAllRecords } from '../../../storage/records/readRecords';
import { saveRecords } from '../../../storage/records/writeRecords';
import {
  selectActiveProgram,
  selectExercisesById,
  selectMovementLibrary,
  selectPrograms,
  selectTrainingContext,
} from '../../log/logSelectors';
import { runTransaction } from '../../log/logThunks';
import { startWorkout } from '../../workout/startWorkout';
import { selectActiveWorkout } from '../../workout/workoutSlice';
import { deleteCustomMovement, saveMovementDefinition } from '../movementThunks';
import { selectIsMovementLogged, selectProgramRecords } from '../planSelectors';
import {
  activateProgram,
  createProgram,
  deleteProgram,
  duplicateProgram,
  editProgram,
  updateExercise,
} from '../programThunks';

const TODAY = '2027-01-11';
const BENCH_DAY = buildOutlineDay({
  exercises: [buildOutlineExercise({ startingWeight: buildWeight(40) })],
});

let app;

const dispatch = action => app.store.dispatch(action);
const select = selector => selector(app.store.getState());
const getFirstDay = () => select(selectActiveProgram).days[0];
const listExercises = () => [...select(selectExercisesById).values()];
const listMovementIds = () => listExercises().map(exercise => exercise.movementId);
const readSessions = () => readAllRecords(app.database, collections.sessions);
const getFirstTarget = () =>
  formatTarget(planDay(select(selectTrainingContext), getFirstDay(), TODAY)[0].plan);
const startFirstDay = () => dispatch(startWorkout({ kind: 'day', programDayId: getFirstDay().id }));

function startProgram(days = [BENCH_DAY]) {
  return dispatch(createProgram({ name: 'Plan', days }, { source: 'manual', active: true }));
}

function saveSession(session) {
  return dispatch(
    runTransaction(transaction => saveRecords(transaction, collections.sessions, [session])),
  );
}

function trainFirstDay(date, weight, reps) {
  const { exercises } = createPlannedSession(select(selectTrainingContext), getFirstDay(), {
    now: toTimestamp(date, '10:00'),
    scheduledFor: null,
    createId: app.services.createId,
  });
  const performed = exercises.map(exercise => ({
    ...exercise,
    sets: exercise.sets.map(() => buildSet({ weight: buildWeight(weight), reps })),
  }));
  return saveSession(buildSession({ date, exercises: performed }));
}

beforeEach(async () => {
  app = await createTestStore();
});

describe('activation', () => {
  let programId;

  beforeEach(async () => {
    programId = await startProgram();
  });

  test('deactivates the other program', async () => {
    await startProgram();
    await dispatch(activateProgram(programId));
    expect(select(selectPrograms).filter(program => program.active)).toMatchObject([
      { id: programId },
    ]);
  });

  test('keeps an earned increase when nothing was trained in between', async () => {
    await trainFirstDay('2027-01-08', 60, 12);
    await startProgram();
    await dispatch(activateProgram(programId));
    expect(getFirstTarget()).toBe('3 × 8 · 62.5 kg');
  });

  test('continues from the weight reached in another program', async () => {
    await trainFirstDay('2026-10-05', 60, 12);
    await startProgram();
    await trainFirstDay('2027-01-08', 80, 9);
    await dispatch(activateProgram(programId));
    expect(getFirstTarget()).toBe('3 × 9 · 80 kg');
  });

  test('starts no comeback after a recent workout without a plan', async () => {
    await trainFirstDay('2026-10-05', 50, 8);
    await saveSession(buildSession({ date: '2027-01-08' }));
    await dispatch(activateProgram(programId));
    expect(getFirstTarget()).toBe('3 × 8 · 60 kg');
  });

  test('continues a duplicate from history instead of the starting weight', async () => {
    await trainFirstDay('2027-01-08', 60, 10);
    await dispatch(activateProgram(await dispatch(duplicateProgram(programId))));
    expect(getFirstTarget()).toBe('3 × 10 · 60 kg');
  });

  test('keeps the starting weight in a duplicate of an untrained program', async () => {
    await saveSession(buildSession({ date: '2027-01-08' }));
    await dispatch(activateProgram(await dispatch(duplicateProgram(programId))));
    expect(getFirstTarget()).toBe('3 × 8 · 40 kg');
  });
});

describe('programs', () => {
  test('deleting a day deletes only the exercises that no other day lists', async () => {
    const programId = await startProgram([
      buildOutlineDay(),
      buildOutlineDay({ weekday: 4, exercises: [buildOutlineExercise()] }),
    ]);
    await dispatch(editProgram(programId, [records => removeDay(records, getFirstDay().id)]));
    expect(listMovementIds()).toEqual(['bench-press']);
  });

  test('deleting a program deletes its exercises', async () => {
    await dispatch(deleteProgram(await startProgram()));
    expect(listExercises()).toEqual([]);
  });

  test('deleting a program leaves history unchanged', async () => {
    const programId = await startProgram();
    await trainFirstDay('2027-01-08', 60, 8);
    const sessions = await readSessions();
    await dispatch(deleteProgram(programId));
    expect(await readSessions()).toEqual(sessions);
  });

  test('renaming a program rewrites no exercise', async () => {
    const programId = await startProgram();
    const exercises = listExercises();
    await dispatch(editProgram(programId, [records => updateProgram(records, { name: 'New' })]));
    expect(listExercises()).toEqual(exercises);
  });

  test('swapping in the plan deletes the replaced exercise', async () => {
    await startProgram();
    const { id, exerciseIds } = getFirstDay();
    const replacement = buildExercise({ movementId: 'dip' });
    await dispatch(
      runTransaction(transaction =>
        replaceDayExercise(transaction, id, exerciseIds[0], replacement),
      ),
    );
    expect(listMovementIds()).toEqual(['dip']);
  });

  test('editing an exercise leaves the workout in progress unchanged', async () => {
    await startProgram();
    await startFirstDay();
    await dispatch(updateExercise(getFirstDay().exerciseIds[0], { setCount: 5, restSec: 30 }));
    expect(select(selectActiveWorkout).session.exercises).toMatchObject([
      { restSec: 90, plan: { prescription: { setCount: 3 } } },
    ]);
  });
});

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

describe('custom movements', () => {
  const { id, definition } = buildCustomMovementRecord();
  const session = buildSession({
    exercises: [buildSessionExercise({ movementId: id, name: definition.name })],
  });

  beforeEach(async () => {
    await dispatch(saveMovementDefinition(id, definition));
    const exercises = [buildOutlineExercise({ movementId: id }), buildOutlineExercise()];
    await startProgram([buildOutlineDay({ exercises, pairs: [[0, 1]] })]);
  });

  test('deleting one without history removes it from the library', async () => {
    await dispatch(deleteCustomMovement(id));
    expect(select(selectMovementLibrary).has(id)).toBe(false);
  });

  test('deleting one removes its exercise and pair from the plan', async () => {
    await dispatch(deleteCustomMovement(id));
    expect([listMovementIds(), getFirstDay().pairs]).toEqual([['bench-press'], []]);
  });

  test('deleting one with history archives it', async () => {
    await saveSession(session);
    await dispatch(deleteCustomMovement(id));
    expect(select(selectMovementLibrary).get(id).isArchived).toBe(true);
  });

  test('one in the workout in progress counts as logged', async () => {
    await startFirstDay();
    expect(select(state => selectIsMovementLogged(state, id))).toBe(true);
  });

  test('renaming one leaves its name in history', async () => {
    await saveSession(session);
    await dispatch(saveMovementDefinition(id, { ...definition, name: 'Plate Press' }));
    expect(await readSessions()).toMatchObject([{ exercises: [{ name: definition.name }] }]);
  });
});
