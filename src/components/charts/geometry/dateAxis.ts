import { scaleUtc } from 'd3-scale';
import { formatDate } from '../../../domain/calendar/formatDate';
import { countDaysBetween, type LocalDate } from '../../../domain/calendar/localDate';
import { chartSizes } from '../../../theme';
import type { AxisLabel } from './axes';

/** Beyond this span, a day and month would be ambiguous without the year. */
const MAX_DAY_LABEL_SPAN = 300;

/** Spaces ascending `dates` by elapsed time from `left` to `right`. A single date is centred. */
export function positionDates(dates: readonly LocalDate[], left: number, right: number): number[] {
  // `Date.parse` reads a date as UTC midnight, so no time zone or clock change moves a point.
  const times = dates.map(Date.parse);
  const startTime = times[0] ?? 0;
  const span = (times.at(-1) ?? 0) - startTime;
  return times.map(time => left + (span === 0 ? 0.5 : (time - startTime) / span) * (right - left));
}

/** Formats `date` for an axis that runs from `startDate` to `endDate`: `4 Jan` or `Jan 2027`. */
export function formatAxisDate(date: LocalDate, startDate: LocalDate, endDate: LocalDate): string {
  return countDaysBetween(startDate, endDate) > MAX_DAY_LABEL_SPAN
    ? `${formatDate(date, 'month')} ${date.slice(0, 4)}`
    : formatDate(date, 'short');
}

/** Labels round dates between `startDate` at `left` and `endDate` at `right`. */
export function listDateLabels(
  startDate: LocalDate,
  endDate: LocalDate,
  left: number,
  right: number,
): AxisLabel[] {
  const scale = scaleUtc([Date.parse(startDate), Date.parse(endDate)], [left, right]);
  // More ticks than days would fall between midnights.
  const tickCount = Math.min(
    Math.ceil((right - left) / chartSizes.dateLabelWidth),
    countDaysBetween(startDate, endDate),
  );
  return (tickCount > 0 ? scale.ticks(tickCount) : []).map(tick => ({
    text: formatAxisDate(tick.toISOString().slice(0, 10), startDate, endDate),
    position: scale(tick),
  }));
}
