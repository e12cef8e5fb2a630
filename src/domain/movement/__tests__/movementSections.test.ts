import { buildCustomMovementRecord } from '../../../../test/builders/movementBuilders';
import { buildMovementLibrary } from '../movementLibrary';
import { buildMovementSections, EMPTY_MOVEMENT_FILTER } from '../movementSections';

const library = buildMovementLibrary([buildCustomMovementRecord({ isArchived: true })]);
const summaries = {
  'bench-press': { recentEntries: [{ startedAt: 1 }] },
  deadlift: { recentEntries: [{ startedAt: 2 }] },
  custom: { recentEntries: [{ startedAt: 3 }] },
};

function listIdsByKind(filter = {}, replacedMovementId = undefined) {
  const sections = buildMovementSections({
    library,
    summaries,
    availableEquipment: ['dumbbell'],
    filter: { ...EMPTY_MOVEMENT_FILTER, ...filter },
    replacedMovementId,
  });
  return Object.fromEntries(
    sections.map(({ kind, movements }) => [kind, movements.map(({ id }) => id)]),
  );
}

test('lists unarchived trained movements by recency', () => {
  expect(listIdsByKind()).toMatchObject({
    recent: ['deadlift', 'bench-press'],
    archived: ['custom'],
  });
});

test('lists every movement once', () => {
  expect(Object.values(listIdsByKind()).flat().sort()).toEqual([...library.keys()].sort());
});

test('combines the query with the muscle and equipment filters', () => {
  const { results } = listIdsByKind({
    query: 'press',
    muscleGroup: 'chest',
    equipment: 'dumbbell',
  });
  const attributes = results.map(
    id => `${library.get(id).muscleGroup} ${library.get(id).equipment}`,
  );
  expect(new Set(attributes)).toEqual(new Set(['chest dumbbell']));
});

test('lists an alternative with available equipment first for a swap', () => {
  expect(listIdsByKind({}, 'bench-press').similar[0]).toBe('dumbbell-bench-press');
});

test('omits the replaced movement from search results', () => {
  expect(listIdsByKind({ query: 'bench' }, 'bench-press').results).not.toContain('bench-press');
});
