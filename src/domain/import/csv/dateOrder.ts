import { compact, uniqBy } from 'es-toolkit';
import type { DateOrder } from '../importedHistory';
import { parseDateTime } from './parseDateTime';

/** Three short numbers, of which the first can be a day or a year but not a month. */
const SHORT_DATE_PATTERN = /^(1[3-9]|[23]\d)\D{1,2}\d\d?\D{1,2}(\d\d?)(?!\d)/;

/**
 * Returns one of `cells` when they seem to start with a two-digit year, as `26/06/03` does in East
 * Asian locales. The evidence is that their first number varies less than their third.
 */
export function findShortYearFirstCell(cells: string[]): string | undefined {
  const matches = compact(cells.map(cell => SHORT_DATE_PATTERN.exec(cell)));
  const firstNumberCount = uniqBy(matches, match => match[1]).length;
  const thirdNumberCount = uniqBy(matches, match => match[2]).length;
  return firstNumberCount < thirdNumberCount ? matches[0]?.input : undefined;
}

/**
 * Returns the order under which more of `cells` are dates. On a tie, `ambiguousCell` is one that
 * the two orders read differently.
 */
export function detectDateOrder(cells: string[]): { order: DateOrder; ambiguousCell?: string } {
  let dayFirstMargin = 0;
  let ambiguousCell: string | undefined;
  for (const cell of cells.filter(text => /^\D{0,20}\d\d?[-/\s]\d\d?[-/\s]\d/.test(text))) {
    const dayFirst = parseDateTime(cell, 'dmy');
    const monthFirst = parseDateTime(cell, 'mdy');
    dayFirstMargin += Number(dayFirst !== null) - Number(monthFirst !== null);
    if (dayFirst?.date !== monthFirst?.date) {
      ambiguousCell ??= cell;
    }
  }
  return dayFirstMargin === 0
    ? { order: 'dmy', ambiguousCell }
    : { order: dayFirstMargin > 0 ? 'dmy' : 'mdy' };
}
