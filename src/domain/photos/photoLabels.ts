import { formatDate } from '../calendar/formatDate';
import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import type { PhotoSetReference, Pose } from './photoSet';

/** Under eleven months, so that a month's name is unambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 330;

export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

export function describePhoto(set: PhotoSetReference, pose: Pose): string {
  return `${POSE_LABELS[pose]} photo, ${formatDate(set.date, 'withYear')}`;
}

export function formatSetDate(date: LocalDate, today: LocalDate): string {
  return formatDate(
    date,
    countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'long',
  );
}
