import { countBy, findKey, groupBy } from 'es-toolkit';
import { getSetWeight } from '../../statistics/setMeasures';
import type { ImportedExercise, ImportedSet, ImportedWorkout } from '../importedHistory';
import { isAssistedName } from '../liftNames';
import { MARKER_KINDS, type MarkerKind } from '../setMarkers';

/** The share of a marker's sets that must suggest one kind for all of them to take it. */
const MIN_AGREEMENT = 2 / 3;

/** The initial of both "échauffement" (warm-up) and "échec" (failure). */
const AMBIGUOUS_MARKER = 'É';

interface Evidence {
  set: ImportedSet;
  /** Null when the set's position and load suggest no kind. */
  kind: MarkerKind | null;
}

function listEvidence({ name, sets }: ImportedExercise): Evidence[] {
  const loadSign = isAssistedName(name) ? -1 : 1;
  const loads = sets.map(set => loadSign * getSetWeight(set));
  const topLoad = loads.reduce((a, b) => Math.max(a, b));
  const firstWorkingIndex = sets.findIndex(
    (set, index) => loads[index] === topLoad || (!set.marker && set.kind !== 'warmup'),
  );

  function inferKind(index: number): MarkerKind | null {
    const load = loads[index] ?? 0;
    if (index < firstWorkingIndex) {
      return 'warmup';
    }
    if (load < (loads[index - 1] ?? load)) {
      return 'drop';
    }
    return load === topLoad && load !== 0 ? 'working' : null;
  }

  return sets.flatMap((set, index) => (set.marker ? { set, kind: inferKind(index) } : []));
}

function findPrevailingKind(evidence: Evidence[]): MarkerKind | undefined {
  const kinds = evidence.flatMap(({ kind }) => kind ?? []);
  return MARKER_KINDS.find(
    candidate => kinds.filter(kind => kind === candidate).length / kinds.length >= MIN_AGREEMENT,
  );
}

/** Finds the marker of most `sets` when none is a known working set, as in `Set 1`, `Set 2`. */
function findWorkingSetMarker(sets: ImportedSet[]): string | undefined {
  if (sets.some(set => !set.marker && set.kind === 'working')) {
    return undefined;
  }
  const setCounts = countBy(sets, set => set.marker ?? '');
  return findKey(setCounts, setCount => setCount > sets.length / 2);
}

/**
 * Updates, in place, the kind of each set with an unknown marker: a lighter set before the working
 * sets suggests a warm-up, and one after a heavier set a drop set. When a marker's sets disagree,
 * those that suggest a warm-up are warm-ups and the rest are working sets.
 */
export function inferMarkerKinds(workouts: ImportedWorkout[]): void {
  const exercises = workouts.flatMap(workout => workout.exercises);
  const workingSetMarker = findWorkingSetMarker(exercises.flatMap(exercise => exercise.sets));
  const evidence = exercises
    .filter(exercise => exercise.sets.some(set => set.marker))
    .flatMap(listEvidence);

  function findMarkerKind(marker: string, group: Evidence[]): MarkerKind | undefined {
    if (marker === AMBIGUOUS_MARKER) {
      return undefined;
    }
    return marker === workingSetMarker ? 'working' : findPrevailingKind(group);
  }

  for (const [marker, group] of Object.entries(groupBy(evidence, ({ set }) => set.marker ?? ''))) {
    const markerKind = findMarkerKind(marker, group);
    for (const { set, kind } of group) {
      set.kind = markerKind ?? (kind === 'warmup' ? 'warmup' : 'working');
    }
  }
}
