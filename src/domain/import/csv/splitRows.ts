import Papa from 'papaparse';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

/** A line that starts like a row of an export: with a year in one of its first two cells. */
const ROW_START_PATTERN = /^("[^"]{0,200}"[,;\t|])?[^\n]{0,40}\b(19|20)\d\d\b/;
const MIN_ROW_DELIMITER_COUNT = 7;

export function splitLine(line: string, delimiter: string): string[] {
  return new Papa.Parser({ delimiter, newline: '\n' }).parse(line, 0, false).data[0] ?? [];
}

function hasOddQuoteCount(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

function isRowStart(line: string, delimiter: string): boolean {
  return ROW_START_PATTERN.test(line) && line.split(delimiter).length > MIN_ROW_DELIMITER_COUNT;
}

/**
 * Splits the lines after the header into rows, without the blank ones. A quoted cell continues
 * over line breaks but never into the next row, because Strong does not escape quotes in notes and
 * one stray quote would otherwise absorb the rows after it.
 */
export function* splitRows(
  lines: string[],
  { delimiter, headerLineNumber }: { delimiter: string; headerLineNumber: number },
): Generator<CsvRow> {
  let index = headerLineNumber;
  while (index < lines.length) {
    const lineNumber = index + 1;
    let rowText = lines[index] ?? '';
    let isQuoteOpen = hasOddQuoteCount(rowText);
    for (index += 1; isQuoteOpen; index += 1) {
      const line = lines[index];
      if (line === undefined || isRowStart(line, delimiter)) {
        break;
      }
      rowText += `\n${line}`;
      isQuoteOpen = !hasOddQuoteCount(line);
    }
    const cells = rowText === '' ? [] : splitLine(rowText, delimiter);
    if (cells.some(cell => cell.trim() !== '')) {
      yield { lineNumber, cells };
    }
  }
}
