import * as fc from 'fast-check';
import {
  buildExercise,
  buildProgram,
  buildProgramDay,
  buildSession,
  buildSessionExercise,
  buildSet,
  buildWeight,
} from '../../../test/builders/recordBuilders';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { addDays } from '../../domain/calendar/localDate';
import { rebuildDerivedData } from '../derived/rebuildDerivedData';
import { collections } from '../records/collections';

const EXERCISES = ['bench-press', 'bench-press', 'back-squat', 'deadlift'].map(movementId =>
  buildExercise({ movementId }),
);

const setArbitrary = fc
  .record({
    kind: fc.constantFrom('working', 'warmup', 'drop'),
    weight: fc.constantFrom(buildWeight(60), buildWeight(62.5), buildWeight(135, 'lb'), null),
    reps: fc.integer({ min: 1, max: 15 }),
  })
  .map(buildSet);

const sessionExerciseArbitrary = fc
  .tuple(
    fc.constantFrom(...EXERCISES),
    fc.boolean(),
    fc.array(setArbitrary, { minLength: 1, maxLength: 3 }),
  )
  .map(([{ id, movementId }, isPlanned, sets]) =>
    buildSessionExercise({ exerciseId: isPlanned ? id : null, movementId, sets }),
  );

// Few ids over nine months, so that most saves edit or backdate an existing session.
const sessionArbitrary = fc
  .record({
    id: fc.nat(9).map(index => `session-${index}`),
    date: fc.nat(18).map(index => addDays('2026-05-01', index * 14)),
    status: fc.constantFrom('completed', 'completed', 'skipped'),
    exercises: fc.array(sessionExerciseArbitrary, { maxLength: 3 }),
  })
  .map(buildSession);

const programArbitrary = fc
  .subarray(EXERCISES.map(exercise => exercise.id))
  .map(exerciseIds => buildProgram({ id: 'program', days: [buildProgramDay({ exerciseIds })] }));

const operationArbitrary = fc.oneof(
  { weight: 4, arbitrary: sessionArbitrary.map(record => ['commitSave', 'sessions', record]) },
  { weight: 2, arbitrary: sessionArbitrary.map(record => ['commitDelete', 'sessions', record]) },
  { weight: 1, arbitrary: programArbitrary.map(record => ['commitSave', 'programs', record]) },
);

const DERIVED_KEY_PATTERN = /^(trainingSummary|sessionMonths|movementHistory:|improvements:)/;

/** Omits empty lists, because a transaction empties a key where a rebuild never creates it. */
function parseStoredValues(keyValueStore) {
  const entries = [...keyValueStore.values].map(([key, text]) => [key, JSON.parse(text)]);
  return new Map(entries.filter(([, { data }]) => data.length !== 0));
}

function deleteDerivedKeys({ values }) {
  [...values.keys()]
    .filter(key => DERIVED_KEY_PATTERN.test(key))
    .forEach(key => values.delete(key));
}

it('keeps the derived keys equal to a full rebuild after any sequence of writes', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    async operations => {
      const storage = createTestDatabase();
      await storage.commitSave(collections.exercises, ...EXERCISES);
      await storage.commitSave(collections.sessions, buildSession({ id: 'session-0' }));
      for (const [method, collectionName, record] of operations) {
        await storage[method](collections[collectionName], record);
      }
      const incrementalValues = parseStoredValues(storage.keyValueStore);

      deleteDerivedKeys(storage.keyValueStore);
      await storage.database.transact(rebuildDerivedData);

      expect(incrementalValues).toEqual(parseStoredValues(storage.keyValueStore));
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 150 });
});
