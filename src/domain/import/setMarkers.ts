import { countBy, groupBy } from 'es-toolkit';
import { formatCount } from '../../utils/formatNumber';
import type { SetKind } from '../session/session';
import type { ImportedExercise, ImportedSet, ImportedWorkout } from './importedHistory';

/** The kinds that a marker can stand for. A set to failure is a working set. */
export const MARKER_KINDS = ['warmup', 'drop', 'working'] as const satisfies SetKind[];
export type MarkerKind = (typeof MARKER_KINDS)[number];

const KIND_NOUNS: Record<MarkerKind, string> = {
  warmup: 'warm-up',
  drop: 'drop set',
  working: 'working set',
};

/** A set marker that the importer does not know, and the sets that have it. */
export interface UnknownMarker {
  marker: string;
  sets: ImportedSet[];
}

/** Removes the set number, punctuation and case of a marker, so that `w1` equals `W`. */
export function normalizeMarker(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\d\s_.,'-]+/g, ' ')
    .trim()
    .toUpperCase();
}

export function listUnknownMarkers(workouts: ImportedWorkout[]): UnknownMarker[] {
  const markedSets = workouts.flatMap(({ exercises }) =>
    exercises.flatMap(({ sets }) => sets.filter(set => set.marker)),
  );
  return Object.entries(groupBy(markedSets, set => set.marker ?? '')).map(([marker, sets]) => ({
    marker,
    sets,
  }));
}

/** Counts `sets` by kind for the lifter, as in `2 warm-ups and 1 working set`. */
export function formatKindCounts(sets: ImportedSet[]): string {
  const counts = countBy(sets, set => set.kind);
  return MARKER_KINDS.filter(kind => counts[kind])
    .map(kind => formatCount(counts[kind], KIND_NOUNS[kind]))
    .join(' and ');
}

/** Gives `kind` to every set that has the unknown `marker`. */
export function assignMarkerKind(
  workouts: ImportedWorkout[],
  marker: string,
  kind: MarkerKind,
): ImportedWorkout[] {
  const assignKind = (exercise: ImportedExercise): ImportedExercise => ({
    ...exercise,
    sets: exercise.sets.map(set => (set.marker === marker ? { ...set, kind } : set)),
  });
  return workouts.map(workout => ({ ...workout, exercises: workout.exercises.map(assignKind) }));
}
