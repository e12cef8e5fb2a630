import { formatNumber } from '../src/utils/formatNumber';

type Cell = string | number | null;

/** Replaces control characters, so that text from a file cannot send commands to the terminal. */
export function escapeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

function formatCell(cell: Cell): string {
  return typeof cell === 'number' ? formatNumber(cell, 3) : escapeControlCharacters(cell ?? '–');
}

/** Aligns `rows` in columns. A column of numbers is right-aligned. */
export function formatRows(rows: Cell[][]): string {
  const columns = (rows[0] ?? []).map((_, index) => ({
    width: rows.reduce((width, row) => Math.max(width, formatCell(row[index] ?? null).length), 0),
    isNumeric: rows.slice(1).every(row => typeof row[index] !== 'string'),
  }));
  const formatRow = (row: Cell[]): string =>
    columns
      .map(({ width, isNumeric }, index) => {
        const text = formatCell(row[index] ?? null);
        return isNumeric ? text.padStart(width) : text.padEnd(width);
      })
      .join('  ')
      .trimEnd();
  return rows.map(formatRow).join('\n');
}

/** Formats one page of `totalCount` results under `header`. */
export function formatTable(header: string[], rows: Cell[][], totalCount: number): string {
  if (rows.length === 0) {
    return 'No results.';
  }
  const table = formatRows([header, ...rows]);
  return rows.length < totalCount ? `${table}\n\nShowing ${rows.length} of ${totalCount}.` : table;
}
