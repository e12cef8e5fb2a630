import { memoize, uniq } from 'es-toolkit';
import type { WeightUnit } from '../../weight/weight';
import {
  NOT_UTF8_REFUSAL,
  refuseFile,
  type ImportedHistory,
  type ImportOptions,
  type ImportQuestion,
  type ImportRefusal,
  type ProgressListener,
  type SkippedRow,
} from '../importedHistory';
import { listUnknownMarkers } from '../setMarkers';
import { hasDecimalComma, parseDuration } from './cellValues';
import { detectDateOrder, findShortYearFirstCell } from './dateOrder';
import { detectLayout, type Layout } from './detectLayout';
import { createFitNotesRowConverter } from './fitNotesRowConverter';
import { inferMarkerKinds } from './inferMarkerKinds';
import { detectMonthLanguage } from './monthNames';
import { parseDateTime, type DateTime } from './parseDateTime';
import { createSetRowParser, quoteCell } from './parseSetRow';
import { createRowReader, type NamedRow } from './rowReader';
import { splitRows } from './splitRows';
import { createWorkoutCollector } from './workoutCollector';

const ROWS_PER_PROGRESS_REPORT = 2000;
/** An app has about three markers. Many more mean that the column holds other text. */
const MAX_UNKNOWN_MARKER_COUNT = 10;

export type CsvResult =
  { status: 'history'; history: ImportedHistory } | ImportQuestion | ImportRefusal;

async function readRows(
  text: string,
  layout: Layout,
  onProgress?: ProgressListener,
): Promise<NamedRow[]> {
  const lines = text.split('\n');
  const readRow = createRowReader(layout);
  const rows: NamedRow[] = [];
  for (const row of splitRows(lines, layout)) {
    rows.push(readRow(row));
    if (rows.length % ROWS_PER_PROGRESS_REPORT === 0) {
      await onProgress?.(row.lineNumber / lines.length);
    }
  }
  return layout.fields.includes('isWarmup') ? rows.map(createFitNotesRowConverter()) : rows;
}

/**
 * U+FFFD replaces bytes that are not UTF-8. Outside a word, a lift's name and a date it is accepted,
 * because an original export can hold a truncated emoji.
 */
function hasUndecodableText(text: string, rows: NamedRow[]): boolean {
  return (
    text.includes('\uFFFD') &&
    (/[a-z]\uFFFD+[a-z]/i.test(text) ||
      rows.some(row => row.exercise?.includes('\uFFFD') || row.date?.includes('\uFFFD')))
  );
}

function describeUnreadableRow(row: NamedRow): string {
  if (!row.isAligned) {
    return 'The row’s cells don’t line up with the columns';
  }
  if (!row.exercise) {
    return 'No exercise name';
  }
  return row.date ? `${quoteCell(row.date)} isn’t a date` : 'No date';
}

function parseRows(
  rows: NamedRow[],
  { source, warmupMarker }: Layout,
  readDateTime: (cell?: string) => DateTime | null,
  defaultUnit: WeightUnit | undefined,
): CsvResult {
  const usesDecimalComma = uniq(rows.map(row => row.weight ?? '')).some(hasDecimalComma);
  const parseSetRow = createSetRowParser(defaultUnit, usesDecimalComma, warmupMarker);
  const collector = createWorkoutCollector((row, start) => {
    const end = readDateTime(row.endDate);
    return end
      ? (end.timestamp - start.timestamp) / 1000
      : parseDuration(row.duration ?? '', usesDecimalComma);
  });

  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    const { lineNumber } = row;
    const start = row.isAligned && row.exercise ? readDateTime(row.date) : null;
    if (!start) {
      skippedRows.push({ lineNumber, cause: describeUnreadableRow(row) });
      continue;
    }
    const setRow = parseSetRow(row);
    if (setRow.type === 'missingUnit') {
      const example = `${quoteCell(row.weight)} for ${quoteCell(row.exercise)}`;
      return { status: 'ambiguous', option: 'unit', lineNumber, example };
    }
    if (setRow.type === 'skipped') {
      skippedRows.push({ lineNumber, cause: setRow.cause });
    } else {
      collector.addRow(row, start, setRow);
    }
  }

  const workouts = collector.listWorkouts();
  if (workouts.length === 0) {
    const [firstRow] = skippedRows;
    const detail = firstRow ? ` Line ${firstRow.lineNumber}: ${firstRow.cause}.` : '';
    return refuseFile(`This ${source} file has no sets to import.${detail}`);
  }
  const excessMarker = listUnknownMarkers(workouts)[MAX_UNKNOWN_MARKER_COUNT]?.marker;
  if (excessMarker) {
    return refuseFile(
      `The column of set numbers or types holds other text, such as ${quoteCell(excessMarker)}. Choose the original export.`,
    );
  }
  inferMarkerKinds(workouts);
  return { status: 'history', history: { source, workouts, skippedRows } };
}

/** Parses a CSV export of Strong, Hevy, FitNotes or Ironsage. */
export async function parseHistoryCsv(
  fileText: string,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<CsvResult> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const layout = detectLayout(text);
  if (layout.status === 'refused') {
    return layout;
  }
  const rows = await readRows(text, layout, onProgress);
  if (hasUndecodableText(text, rows)) {
    return NOT_UTF8_REFUSAL;
  }
  const dateCells = uniq(rows.map(row => row.date ?? ''));
  const shortYearCell = findShortYearFirstCell(dateCells);
  if (shortYearCell) {
    return refuseFile(
      `The year in dates such as ${quoteCell(shortYearCell)} is unclear. Choose the original export, or save it with four-digit years.`,
    );
  }
  const { language, ambiguousCell: ambiguousMonthCell } = detectMonthLanguage(dateCells);
  if (ambiguousMonthCell) {
    return refuseFile(
      `The month in ${quoteCell(ambiguousMonthCell)} is unclear: Croatian uses that name for a different month than Polish or Czech. Switch the other app to English and export again.`,
    );
  }
  const { order, ambiguousCell } = detectDateOrder(dateCells);
  const dateOrder = ambiguousCell ? options.dateOrder : order;
  if (!dateOrder) {
    const lineNumber = rows.find(row => row.date === ambiguousCell)?.lineNumber ?? 0;
    const example = quoteCell(ambiguousCell);
    return { status: 'ambiguous', option: 'dateOrder', lineNumber, example };
  }
  const readDateTime = memoize((cell?: string) => parseDateTime(cell ?? '', dateOrder, language));
  return parseRows(rows, layout, readDateTime, options.unit);
}
