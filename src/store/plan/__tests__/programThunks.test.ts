import { buildOutlineDay, buildOutlineExercise } from '../../../../test/builders/outlineBuilders';
import { buildExercise, buildSession } from '../../../../test/builders/recordBuilders';
import {
  createPlanStore,
  dispatch,
  getFirstDay,
  getFirstTarget,
  listExercises,
  listMovementIds,
  readSessions,
  saveSession,
  select,
  startFirstDay,
  startProgram,
  trainFirstDay,
} from '../../../../test/support/store/planStore';
import { removeDay, updateProgram } from '../../../domain/program/editing/programEdits';
import { replaceDayExercise } from '../../../storage/plan/exerciseRepository';
import { selectPrograms } from '../../log/logSelectors';
import { runTransaction } from '../../log/logThunks';
import { selectActiveWorkout } from '../../workout/workoutSlice';
import {
  activateProgram,
  deleteProgram,
  duplicateProgram,
  editProgram,
  updateExercise,
} from '../programThunks';

beforeEach(createPlanStore);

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
