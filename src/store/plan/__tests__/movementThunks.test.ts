import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { buildOutlineDay, buildOutlineExercise } from '../../../../test/builders/outlineBuilders';
import { buildSession, buildSessionExercise } from '../../../../test/builders/recordBuilders';
import {
  createPlanStore,
  dispatch,
  getFirstDay,
  listMovementIds,
  readSessions,
  saveSession,
  select,
  startFirstDay,
  startProgram,
} from '../../../../test/support/store/planStore';
import { selectMovementLibrary } from '../../log/logSelectors';
import { deleteCustomMovement, saveMovementDefinition } from '../movementThunks';
import { selectIsMovementLogged } from '../planSelectors';

beforeEach(createPlanStore);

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
