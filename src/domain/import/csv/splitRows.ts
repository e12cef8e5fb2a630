import Papa from 'papaparse';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

interface TableShape {
  delimiter: string;
  headerLineNumber: number;
  /** One entry per column. */
  fields: unknown[];
}

const DATE_PATTERN = /\d[-/.]\w{1,3}[-/.]\d|\b(19|20)\d\d\b/;

function parseCsv(text: string, delimiter: string): string[][] {
  return new Papa.Parser({ delimiter, newline: '\n' }).parse(text, 0, false).data;
}

/** A spreadsheet that expects another delimiter saves a row as one quoted cell, which is split too. */
export function splitCells(text: string, delimiter: string): string[][] {
  return parseCsv(text, delimiter).flatMap(cells =>
    cells.length === 1 && cells[0]?.includes(delimiter) ? parseCsv(cells[0], delimiter) : [cells],
  );
}

function hasOddQuoteCount(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

function isWholeRow(line: string, { delimiter, fields }: TableShape): boolean {
  return line.split(delimiter).length >= fields.length && DATE_PATTERN.test(line);
}

/**
 * Splits the lines after the header into rows, without the blank ones. A quoted cell continues
 * over line breaks but never into the next row, so that one stray quote in a note cannot absorb
 * the rows after it.
 */
export function* splitRows(lines: string[], shape: TableShape): Generator<CsvRow> {
  let index = shape.headerLineNumber;
  while (index < lines.length) {
    let lineNumber = index + 1;
    let text = lines[index] ?? '';
    let isQuoteOpen = hasOddQuoteCount(text);
    for (index += 1; isQuoteOpen; index += 1) {
      const line = lines[index];
      if (line === undefined || isWholeRow(line, shape)) {
        break;
      }
      text += `\n${line}`;
      isQuoteOpen = !hasOddQuoteCount(line);
    }
    // A quote inside an unquoted cell opens nothing, so `text` can still hold several rows.
    for (const cells of text === '' ? [] : splitCells(text, shape.delimiter)) {
      if (cells.some(cell => cell.trim() !== '')) {
        yield { lineNumber, cells };
      }
      lineNumber += 1;
    }
  }
}
