import type { SetKind } from '../../session/session';
import { normalizeMarker } from '../setMarkers';
import { normalizeHeader } from './columns';

const ENGLISH_SET_KINDS = new Map<string, SetKind>([
  ['', 'working'],
  ['W', 'warmup'],
  ['WARMUP', 'warmup'],
  ['D', 'drop'],
  ['DROP', 'drop'],
  ['DROPSET', 'drop'],
  ['F', 'working'],
  ['FAILURE', 'working'],
  ['NORMAL', 'working'],
  ['WORKING', 'working'],
  ['ADDED', 'added'],
]);

/** Keyed by the normalized set order header, because a letter's meaning depends on the language. */
const WARMUP_MARKERS = new Map([
  ['ordendelaserie', 'P'],
  ['ordemdasérie', 'A'],
]);

export function findWarmupMarker(setOrderHeader = ''): string | undefined {
  return WARMUP_MARKERS.get(normalizeHeader(setOrderHeader));
}

/**
 * Parses a set order or set type cell. `marker` is set when its text names no known kind, as a
 * translated letter or the label of a rest row does.
 */
export function parseSetMarker(
  cell: string,
  warmupMarker?: string,
): { kind: SetKind; marker?: string } {
  const marker = normalizeMarker(cell);
  const kind =
    marker === warmupMarker ? 'warmup' : ENGLISH_SET_KINDS.get(marker.replaceAll(' ', ''));
  return kind ? { kind } : { kind: 'working', marker };
}
