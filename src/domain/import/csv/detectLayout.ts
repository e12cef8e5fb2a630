import { compact, dropRightWhile, maxBy } from 'es-toolkit';
import type { WeightUnit } from '../../weight/weight';
import { refuseFile, type ImportRefusal, type ImportSource } from '../importedHistory';
import { parseDuration, parseNumber, parseUnit } from './cellValues';
import {
  findFields,
  normalizeHeader,
  REQUIRED_HEADERS,
  STRONG_FIELD_ORDERS,
  type Field,
} from './columns';
import { parseDateTime } from './parseDateTime';
import { findWarmupMarker } from './parseSetMarker';
import { splitCells } from './splitRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LENGTH = 20_000;
const MAX_PREAMBLE_LINE_COUNT = 40;
const DATA_OR_ENGLISH_PATTERN = /\d|^exercise/;
const SOURCES = Object.keys(REQUIRED_HEADERS) as ImportSource[];

export interface Layout {
  status: 'detected';
  source: ImportSource;
  delimiter: string;
  headerLineNumber: number;
  /** The field of each header cell; undefined for a column that is not read. */
  fields: Array<Field | undefined>;
  /** Each weight column, with the unit that its header states. FitNotes for iOS has one per unit. */
  weightColumns: Array<{ index: number; unit: WeightUnit | undefined }>;
  /** The translated letter of a warm-up, when the header's language is known. */
  warmupMarker: string | undefined;
}

interface HeaderMatch extends Pick<Layout, 'source' | 'fields'> {
  missingHeaders: string[];
}

function matchHeadersByName(headers: string[]): HeaderMatch {
  const normalizedHeaders = headers.map(normalizeHeader);
  const countOwnHeaders = (source: ImportSource): number =>
    Object.values(REQUIRED_HEADERS[source]).filter(header =>
      normalizedHeaders.includes(normalizeHeader(header)),
    ).length;
  const source = maxBy(SOURCES, countOwnHeaders) ?? 'Strong';
  const fields = findFields(headers);
  const missingHeaders = Object.entries(REQUIRED_HEADERS[source])
    .filter(([field]) => !fields.includes(field as Field))
    .map(([, header]) => header);
  return { source, fields, missingHeaders };
}

function isPlausibleCell(field: Field, cell: string): boolean {
  switch (field) {
    case 'date':
      return (parseDateTime(cell, 'dmy') ?? parseDateTime(cell, 'mdy')) !== null;
    case 'duration':
      return cell === '' || parseDuration(cell) !== null;
    case 'exercise':
      return /[^\d\s.,]{2}/.test(cell) && parseDuration(cell) === null;
    case 'weight':
    case 'reps':
    case 'distance':
    case 'seconds':
      return !Number.isNaN(parseNumber(cell, false));
    default:
      return true;
  }
}

/** Reads a Strong header in any language by position, if one of `dataRows` fits that order. */
function matchHeadersByPosition(headers: string[], dataRows: string[][]): HeaderMatch | undefined {
  if (headers.some(header => DATA_OR_ENGLISH_PATTERN.test(normalizeHeader(header)))) {
    return undefined;
  }
  const knownFields = findFields(dropRightWhile(headers, header => header.trim() === ''));
  const order = STRONG_FIELD_ORDERS.find(
    fields =>
      fields.length === knownFields.length &&
      fields.every((field, index) => (knownFields[index] ?? field) === field) &&
      dataRows.some(row =>
        fields.every((field, index) => isPlausibleCell(field, row[index]?.trim() ?? '')),
      ),
  );
  const fields = headers.map((_, index) => order?.[index]);
  return order && { source: 'Strong', fields, missingHeaders: [] };
}

function listWeightColumns(headers: string[], fields: Layout['fields']): Layout['weightColumns'] {
  return headers.flatMap((header, index) =>
    fields[index] === 'weight' ? { index, unit: parseUnit(header) } : [],
  );
}

/** Finds the header row, its delimiter and its columns. Reads only the start of `text`. */
export function detectLayout(text: string): Layout | ImportRefusal {
  const lines = text.slice(0, MAX_PREAMBLE_LENGTH).split('\n', MAX_PREAMBLE_LINE_COUNT);
  const partialMatches: HeaderMatch[] = [];
  for (const delimiter of DELIMITERS) {
    const rows = lines.map(line => splitCells(line, delimiter)[0] ?? []);
    for (const [index, headers] of rows.entries()) {
      const match =
        matchHeadersByPosition(headers, rows.slice(index + 1)) ?? matchHeadersByName(headers);
      const { source, fields, missingHeaders } = match;
      if (missingHeaders.length === 0) {
        return {
          status: 'detected',
          source,
          delimiter,
          headerLineNumber: index + 1,
          fields,
          weightColumns: listWeightColumns(headers, fields),
          warmupMarker: findWarmupMarker(headers[fields.indexOf('setOrder')]),
        };
      }
      partialMatches.push(match);
    }
  }
  const closestMatch = maxBy(partialMatches, match => compact(match.fields).length);
  return refuseFile(
    `This isn’t an export from Strong, Hevy, FitNotes or Ironsage. Missing columns: ${closestMatch?.missingHeaders.join(', ')}.`,
  );
}
