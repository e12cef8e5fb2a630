import { createActiveWorkout } from '../../src/domain/workout/activeWorkout';
import { buildSession, buildSessionExercise, buildSet } from './recordBuilders';

/** Builds the exercise `id` with unlogged sets `<id>1`, `<id>2`… `sets` is a count or overrides. */
export function buildPendingExercise(id, sets = 3, overrides = {}) {
  const setOverrides = Array.isArray(sets) ? sets : Array(sets).fill({});
  return buildSessionExercise({
    id,
    sets: setOverrides.map((set, index) =>
      buildSet({ id: `${id}${index + 1}`, done: false, ...set }),
    ),
    ...overrides,
  });
}

export function buildWorkout(...exercises) {
  return createActiveWorkout(
    buildSession({ status: 'active', programDayId: 'day', startedAt: 0, endedAt: null, exercises }),
  );
}
