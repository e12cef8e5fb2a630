import { compact, uniq } from 'es-toolkit';
import { formatDate } from '../../domain/calendar/formatDate';
import type { LocalDate } from '../../domain/calendar/localDate';

/** Formats the first and last date of `records`: `3 Jun 2026 – 4 Jul 2026`. */
export function formatDateSpan(records: Array<{ date: LocalDate }>): string {
  const dates = records.map(record => record.date).sort();
  return uniq(compact([dates[0], dates.at(-1)]))
    .map(date => formatDate(date, 'withYear'))
    .join(' – ');
}
