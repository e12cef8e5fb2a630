import { memoize } from 'es-toolkit';
import { parseNumber, splitWeightCell } from './cellValues';
import type { Field } from './columns';
import type { Layout } from './detectLayout';
import type { CsvRow } from './splitRows';

/** A row's trimmed cells by field. An empty cell is omitted. */
export interface NamedRow extends Partial<Record<Field, string>> {
  lineNumber: number;
  /** False when the row has too few or too many cells for the header. */
  isAligned: boolean;
}

/** Creates the function that names a row's cells after the columns of `layout`. */
export function createRowReader({
  source,
  fields,
  weightColumns,
}: Layout): (row: CsvRow) => NamedRow {
  // A repeated field is read from its first column.
  const columns = fields.flatMap((field, index) =>
    field && fields.indexOf(field) === index ? { field, index } : [],
  );
  const exerciseIndex = fields.indexOf('exercise');
  const weightIndex = fields.indexOf('weight');
  const minCellCount = Math.max(exerciseIndex, weightIndex, fields.indexOf('reps')) + 1;
  const columnCount = (columns.at(-1)?.index ?? 0) + 1;
  const splitWeight = memoize(splitWeightCell);
  const canSplitNames = source === 'FitNotes' && weightIndex === exerciseIndex + 2;

  /** FitNotes leaves a comma in a name unquoted, which moves the category to the weight's column. */
  function joinSplitName(cells: string[]): string[] {
    const extraCount = cells
      .slice(weightIndex)
      .findIndex(cell => !Number.isNaN(parseNumber(cell.trim(), false)) || splitWeight(cell));
    if (extraCount <= 0 || cells.length - extraCount < columnCount) {
      return cells;
    }
    const endIndex = exerciseIndex + extraCount + 1;
    const name = cells.slice(exerciseIndex, endIndex).join(',');
    return [...cells.slice(0, exerciseIndex), name, ...cells.slice(endIndex)];
  }

  return row => {
    const cells = canSplitNames ? joinSplitName(row.cells) : row.cells;
    const namedRow: NamedRow = {
      lineNumber: row.lineNumber,
      isAligned: cells.length >= minCellCount && cells.length <= fields.length,
    };
    for (const { field, index } of columns) {
      namedRow[field] = cells[index]?.trim() || undefined;
    }
    const weightColumn = weightColumns.find(({ index }) => cells[index]?.trim());
    if (weightColumn) {
      namedRow.weight = cells[weightColumn.index]?.trim();
      namedRow.weightUnit ??= weightColumn.unit;
    }
    return Object.assign(namedRow, splitWeight(namedRow.weight ?? ''));
  };
}
