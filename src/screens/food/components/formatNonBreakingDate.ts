import { formatDate } from '../../../domain/calendar/formatDate';
import type { LocalDate } from '../../../domain/calendar/localDate';
import { preventLineBreaks } from '../../../utils/preventLineBreaks';

/** Formats `Tue 12 Jan` with no-break spaces, for the end of a sentence that may wrap. */
export function formatNonBreakingDate(date: LocalDate): string {
  return preventLineBreaks(formatDate(date, 'medium'));
}
