import { InvalidArgumentError } from 'commander';
import { difference } from 'es-toolkit';
import { quoteCell } from '../src/domain/import/csv/parseSetRow';
import type { ImportedHistory } from '../src/domain/import/importedHistory';
import {
  assignMarkerKind,
  formatKindCounts,
  listUnknownMarkers,
  MARKER_KINDS,
  normalizeMarker,
  type MarkerKind,
} from '../src/domain/import/setMarkers';

export type KindsByMarker = ReadonlyMap<string, MarkerKind>;

const KIND_CHOICES = MARKER_KINDS.join(', ');

/** Adds one `--set-marker MARKER=KIND` to the earlier ones. */
export function parseMarkerOption(text: string, earlierKinds?: KindsByMarker): KindsByMarker {
  const [markerText = '', kindText] = text.split('=');
  const marker = normalizeMarker(markerText);
  const kind = MARKER_KINDS.find(candidate => candidate === kindText);
  if (!marker || !kind) {
    throw new InvalidArgumentError(`Expected MARKER=KIND, where KIND is one of ${KIND_CHOICES}.`);
  }
  return new Map(earlierKinds).set(marker, kind);
}

export function applyMarkerOption(
  history: ImportedHistory,
  kindsByMarker: KindsByMarker,
): ImportedHistory {
  let { workouts } = history;
  for (const [marker, kind] of kindsByMarker) {
    workouts = assignMarkerKind(workouts, marker, kind);
  }
  return { ...history, workouts };
}

/** Describes each unknown marker that `kindsByMarker` omits, and each entry that has no effect. */
export function listMarkerWarnings(
  { workouts }: ImportedHistory,
  kindsByMarker: KindsByMarker,
): string[] {
  const unknownMarkers = listUnknownMarkers(workouts);
  const guessedMarkers = unknownMarkers.filter(({ marker }) => !kindsByMarker.has(marker));
  const unusedMarkers = difference(
    [...kindsByMarker.keys()],
    unknownMarkers.map(({ marker }) => marker),
  );
  return [
    ...guessedMarkers.map(
      ({ marker, sets }) =>
        `Unknown set marker ${quoteCell(marker)}: guessed ${formatKindCounts(sets)}. To state its meaning, pass --set-marker "${marker}=KIND", where KIND is one of ${KIND_CHOICES}.`,
    ),
    ...unusedMarkers.map(
      marker =>
        `--set-marker ignored ${quoteCell(marker)}, which is not an unknown marker of this file.`,
    ),
  ];
}
