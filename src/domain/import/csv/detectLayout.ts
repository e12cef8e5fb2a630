import { compact, dropRightWhile, maxBy } from 'es-toolkit';
import type { WeightUnit } from '../../weight/weight';
import { refuseFile, type ImportRefusal, type ImportSource } from '../importedHistory';
import { parseDuration, parseUnit } from './cellValues';
import {
  findField,
  normalizeHeader,
  REQUIRED_HEADERS,
  STRONG_FIELD_ORDERS,
  type Field,
} from './columns';
import { hasContent, splitLine } from './splitRows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LENGTH = 20_000;
const MAX_PREAMBLE_LINE_COUNT = 40;
const SOURCES = Object.keys(REQUIRED_HEADERS) as ImportSource[];

export interface Layout {
  status: 'detected';
  source: ImportSource;
  delimiter: string;
  headerLineNumber: number;
  /** The field of each header cell; undefined for a column that is not read. */
  fields: Array<Field | undefined>;
  /** The unit that the weight header states. */
  unit: WeightUnit | undefined;
}

interface HeaderMatch extends Pick<Layout, 'source' | 'fields'> {
  missingHeaders: string[];
}

function matchEnglishHeaders(headers: string[]): HeaderMatch {
  const normalizedHeaders = headers.map(normalizeHeader);
  const countOwnHeaders = (source: ImportSource): number =>
    Object.values(REQUIRED_HEADERS[source]).filter(header =>
      normalizedHeaders.includes(normalizeHeader(header)),
    ).length;
  const source = maxBy(SOURCES, countOwnHeaders) ?? 'Strong';
  const fields = headers.map(findField);
  const missingHeaders = Object.entries(REQUIRED_HEADERS[source])
    .filter(([field]) => !fields.includes(field as Field))
    .map(([, header]) => header);
  return { source, fields, missingHeaders };
}

function isPlausibleCell(field: Field, cell: string): boolean {
  switch (field) {
    case 'date':
      return /\d[:.]\d\d/.test(cell);
    case 'duration':
      return cell === '' || parseDuration(cell) !== null;
    case 'exercise':
      return /[^\d\s.,]/.test(cell);
    case 'weight':
    case 'reps':
    case 'distance':
    case 'seconds':
      return /^[\d\s.,-]*$/.test(cell);
    default:
      return true;
  }
}

function matchTranslatedHeaders(headers: string[], firstRow: string[]): HeaderMatch | undefined {
  const knownFields = dropRightWhile(headers, header => header.trim() === '').map(findField);
  if (knownFields.includes('exercise')) {
    return undefined;
  }
  const order = STRONG_FIELD_ORDERS.find(
    fields =>
      fields.length === knownFields.length &&
      fields.every(
        (field, index) =>
          (knownFields[index] ?? field) === field && isPlausibleCell(field, firstRow[index] ?? ''),
      ),
  );
  const fields = headers.map((_, index) => order?.[index]);
  return order && { source: 'Strong', fields, missingHeaders: [] };
}

/** Finds the header row, its delimiter and its columns. Reads only the start of `text`. */
export function detectLayout(text: string): Layout | ImportRefusal {
  const lines = text.slice(0, MAX_PREAMBLE_LENGTH).split('\n', MAX_PREAMBLE_LINE_COUNT);
  const partialMatches: HeaderMatch[] = [];
  for (const delimiter of DELIMITERS) {
    const rows = lines.map(line => splitLine(line, delimiter));
    for (const [index, headers] of rows.entries()) {
      const firstRow = rows.slice(index + 1).find(hasContent);
      const canBeTranslated = firstRow && !headers.some(header => /\d/.test(header));
      const match =
        (canBeTranslated && matchTranslatedHeaders(headers, firstRow)) ||
        matchEnglishHeaders(headers);
      const { source, fields, missingHeaders } = match;
      if (missingHeaders.length === 0) {
        const unit = parseUnit(headers[fields.indexOf('weight')] ?? '');
        return { status: 'detected', source, delimiter, headerLineNumber: index + 1, fields, unit };
      }
      partialMatches.push(match);
    }
  }
  const closestMatch = maxBy(partialMatches, match => compact(match.fields).length);
  return refuseFile(
    `This isn’t an export from Strong, Hevy, FitNotes or Ironsage. Missing columns: ${closestMatch?.missingHeaders.join(', ')}.`,
  );
}
