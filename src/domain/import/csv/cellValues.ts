import type { WeightUnit } from '../../weight/weight';

const NUMBER_PATTERN = /^[+-]?(\d{1,20}(\.\d{0,30})?|\.\d{1,30})(e[+-]?\d{1,2})?$/i;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}([,'’\s]\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}([.'’\s]\d{3})+(,\d+)?$/;

/** The first letters of hours, minutes and seconds in the languages that Strong exports. */
const DURATION_UNITS: Array<[pattern: RegExp, seconds: number]> = [
  [/^(h|st|sa|u|t|o|g|ч|時|小|시)/, 3600],
  [/^(m|dk|м|分|분)/, 60],
  [/^(s|с|秒|초)/, 1],
];

const UNIT_SUFFIX_PATTERN = /^([\d.,-]{1,30})\s?((?:kg|lb)s?)$/i;

/** Returns whether the comma in `cell` is a decimal separator. No weight reaches 10,000. */
export function hasDecimalComma(cell: string): boolean {
  return /^-?[\d.]*,\d+$/.test(cell) && !/^[1-9],\d{3}$/.test(cell);
}

/** Parses a number with either decimal separator. An empty cell is 0; any other text is NaN. */
export function parseNumber(cell: string, usesDecimalComma: boolean): number {
  if (cell === '') {
    return 0;
  }
  const isGrouped = (usesDecimalComma ? POINT_GROUPED_PATTERN : COMMA_GROUPED_PATTERN).test(cell);
  const ungrouped = isGrouped ? cell.replace(usesDecimalComma ? /[^\d,]/g : /[^\d.]/g, '') : cell;
  const text = ungrouped.normalize('NFKC').replace(',', '.');
  return NUMBER_PATTERN.test(text) ? Number(text) : NaN;
}

/** Finds the unit in a header or cell such as `Weight (kg)`, `weight_lbs` or `kgs`. */
export function parseUnit(cell: string): WeightUnit | undefined {
  const text = cell.normalize('NFKC');
  if (/(^|[^a-z]|weight)(kg|kilo|кг)/i.test(text)) {
    return 'kg';
  }
  return /(^|[^a-z]|weight)(lb|pound)/i.test(text) ? 'lb' : undefined;
}

/** Splits a weight such as `100 kg` into its number and its unit. */
export function splitWeightCell(cell: string): { weight: string; weightUnit: string } | null {
  const [, weight, weightUnit] = UNIT_SUFFIX_PATTERN.exec(cell.trim()) ?? [];
  return weight && weightUnit ? { weight, weightUnit } : null;
}

/** Parses `3900`, `1:05:00` or `1h 5min` as seconds. Returns null for any other text. */
export function parseDuration(cell: string, usesDecimalComma = false): number | null {
  const plainSeconds = parseNumber(cell, usesDecimalComma);
  if (plainSeconds >= 0) {
    return Math.round(plainSeconds);
  }
  if (/^\d{1,4}(:\d\d?){1,2}$/.test(cell)) {
    return cell.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  }
  if (!/^(\d{1,6}\D{1,12}){1,3}$/.test(cell)) {
    return null;
  }
  let seconds = 0;
  for (const [, count, unitName = ''] of cell.toLowerCase().matchAll(/(\d+)\s*(\D+)/g)) {
    const unit = DURATION_UNITS.find(([pattern]) => pattern.test(unitName));
    if (!unit) {
      return null;
    }
    seconds += Number(count) * unit[1];
  }
  return seconds;
}
