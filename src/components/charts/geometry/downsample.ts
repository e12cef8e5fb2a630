/** Points closer than this cannot be told apart, so each column draws only its extremes. */
export const COLUMN_WIDTH = 3;

interface Column {
  minIndex: number;
  maxIndex: number;
}

function listColumns(values: readonly number[], positions: readonly number[]): Column[] {
  const columns: Array<Column & { right: number; min: number; max: number }> = [];
  let column = columns[0];
  values.forEach((value, index) => {
    const x = positions[index] ?? 0;
    if (!column || x >= column.right) {
      column = {
        right: x + COLUMN_WIDTH,
        min: value,
        max: value,
        minIndex: index,
        maxIndex: index,
      };
      columns.push(column);
    } else if (value < column.min) {
      column.min = value;
      column.minIndex = index;
    } else if (value > column.max) {
      column.max = value;
      column.maxIndex = index;
    }
  });
  return columns;
}

/** Lists the index of the largest of `values` in each column of ascending `positions`. */
export function listMaximumIndexes(
  values: readonly number[],
  positions: readonly number[],
): number[] {
  return listColumns(values, positions).map(column => column.maxIndex);
}

/** Lists, ascending, the first and last index and those of each column's extremes. */
export function listExtremeIndexes(
  values: readonly number[],
  positions: readonly number[],
): number[] {
  const indexes = new Set(values.length > 0 ? [0, values.length - 1] : []);
  for (const { minIndex, maxIndex } of listColumns(values, positions)) {
    indexes.add(minIndex).add(maxIndex);
  }
  return [...indexes].sort((a, b) => a - b);
}
