import { InvalidArgumentError } from 'commander';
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

/** Applies `kindsByMarker` to the unknown markers of `history`, and warns of each that it omits. */
export function applyMarkerOption(
  history: ImportedHistory,
  kindsByMarker: KindsByMarker | undefined,
  onWarning: (message: string) => void,
): ImportedHistory {
  let { workouts } = history;
  for (const { marker, sets } of listUnknownMarkers(workouts)) {
    const kind = kindsByMarker?.get(marker);
    if (kind) {
      workouts = assignMarkerKind(workouts, marker, kind);
    } else {
      onWarning(
        `Unknown set marker ${quoteCell(marker)}: guessed ${formatKindCounts(sets)} from order and weight. To state its meaning, pass --set-marker "${marker}=KIND", where KIND is one of ${KIND_CHOICES}.`,
      );
    }
  }
  return { ...history, workouts };
}
