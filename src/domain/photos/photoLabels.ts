import { formatDate } from '../calendar/formatDate';
import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import type { PhotoSetReference, Pose } from './photoSet';

/** Under eleven months, so that a month's name is unambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 330;

export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

export function describePhoto(set: PhotoSetReference, pose: Pose): string {
  return `${POSE_LABELS[pose]} photo, ${formatDate(set.date, 'withYear')}`;
}

function needsYear(date: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR;
}

export function formatSetDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, needsYear(date, today) ? 'withYear' : 'long');
}

/** `11 Oct`, or `Oct 2025` for an older date. */
export function formatTileDate(date: LocalDate, today: LocalDate): string {
  const [year] = date.split('-');
  return needsYear(date, today)
    ? `${formatDate(date, 'month')} ${year}`
    : formatDate(date, 'short');
}
