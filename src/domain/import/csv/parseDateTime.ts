import { isExists } from 'date-fns/isExists';
import { toLocalDate, type LocalDate } from '../../calendar/localDate';
import type { DateOrder } from '../importedHistory';
import { findMonth, type MonthLanguage } from './monthNames';

export interface DateTime {
  date: LocalDate;
  /** The written time of day in the device's zone; noon when `hasTime` is false. */
  timestamp: number;
  hasTime: boolean;
}

type DateParts = [year: number, month: number, day: number];

const MAX_CELL_LENGTH = 80;
const YEAR_RANGE = { min: 1970, max: 2099 };
const TIME_PATTERN =
  /(\d\d?)(?::|\s?h\s?)(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?:\s?(?:z|[+-]\d\d:?\d\d))?/i;
const DOTTED_TIME_PATTERN = /\s(\d\d?)\.(\d\d)(?:\.(\d\d))?$/;
const AFTERNOON_PATTERN = /(^|[^a-z])p\.?\s?m\b|μ\.?μ|下午|晚上|午後|오후/i;
const MORNING_PATTERN = /(^|[^a-z])a\.?\s?m\b|π\.?μ|上午|凌晨|午前|오전/i;

/** A spreadsheet's serial number counts days from 30 December 1899. */
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;

function expandSerialNumber(cell: string): string {
  const dayCount = Number(cell.replace(',', '.'));
  const isoText = new Date(
    Date.UTC(1899, 11, 30, 0, 0, Math.round(dayCount * 86_400)),
  ).toISOString();
  return Number.isInteger(dayCount) ? isoText.slice(0, 10) : isoText;
}

function parseDateParts(
  text: string,
  order: DateOrder,
  language?: MonthLanguage,
): DateParts | null {
  const digitGroups = text.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first = 0, second = 0, third = 0] = digitGroups.map(Number);
  const isYearFirst = first > 31;
  if (digitGroups.length === 2) {
    const month = findMonth(text, language) ?? NaN;
    return isYearFirst ? [first, month, second] : [second, month, first];
  }
  if (digitGroups.length !== 3) {
    return null;
  }
  if (isYearFirst) {
    return [first, second, third];
  }
  // Dotted dates start with the day, and 月 or 월 follows the month.
  const isDayFirst = /^\D*\d+(\.|\s+\d+[月월])/.test(text);
  const isMonthFirst = /^\d+[月월]/.test(text) || (order === 'mdy' && !isDayFirst);
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function convertTo24Hours(hour: number, text: string): number {
  if (AFTERNOON_PATTERN.test(text)) {
    return (hour % 12) + 12;
  }
  return MORNING_PATTERN.test(text) ? hour % 12 : hour;
}

/** Parses a date with an optional time. A zone offset is ignored, so the written date is kept. */
export function parseDateTime(
  cell: string,
  order: DateOrder,
  language?: MonthLanguage,
): DateTime | null {
  if (cell.length > MAX_CELL_LENGTH) {
    return null;
  }
  const text = SERIAL_NUMBER_PATTERN.test(cell) ? expandSerialNumber(cell) : cell;
  const time = TIME_PATTERN.exec(text) ?? DOTTED_TIME_PATTERN.exec(text);
  const parts = parseDateParts(time ? text.replace(time[0], ' ') : text, order, language);
  if (!parts) {
    return null;
  }
  const [writtenYear, month, day] = parts;
  const year = writtenYear < 100 ? writtenYear + 2000 : writtenYear;
  const hour = time ? convertTo24Hours(Number(time[1]), text) : 12;
  const minute = Number(time?.[2] ?? 0);
  const second = Number(time?.[3] ?? 0);
  const isValidDate =
    year >= YEAR_RANGE.min && year <= YEAR_RANGE.max && isExists(year, month - 1, day);
  if (!isValidDate || hour > 23 || minute > 59 || second > 59) {
    return null;
  }
  const timestamp = new Date(year, month - 1, day, hour, minute, second).getTime();
  return { date: toLocalDate(timestamp), timestamp, hasTime: time !== null };
}
