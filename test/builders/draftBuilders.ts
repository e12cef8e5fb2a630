import { buildSampleExercise } from '../../dev/planner/sampleDrafts';

/** Bench Press, 3 × 8–12 with 90 s rest, unless `overrides` differ. */
function buildDraftExercise(overrides = {}) {
  return { ...buildSampleExercise('bench-press', 'kg'), ...overrides };
}

export function buildDraftDay(overrides = {}) {
  return { weekday: 1, name: 'Push', exercises: [buildDraftExercise()], ...overrides };
}

export function buildDraft(overrides = {}) {
  return { name: 'Bench Focus', rationale: 'It fits.', days: [buildDraftDay()], ...overrides };
}

/** Builds a one-day draft with an exercise for each of `exerciseOverrides`. */
export function buildOneDayDraft(...exerciseOverrides) {
  return buildDraft({
    days: [buildDraftDay({ exercises: exerciseOverrides.map(buildDraftExercise) })],
  });
}
