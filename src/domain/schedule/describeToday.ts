import { formatCount } from '../../utils/formatNumber';
import { formatDate } from '../calendar/formatDate';
import type { LocalDate } from '../calendar/localDate';
import { toTimeOfDay } from '../calendar/timeOfDay';
import { formatReason } from '../progression/presentation/formatReason';
import type { Session } from '../session/session';
import { formatRelativeDate } from './formatSchedule';
import type { PlannedOverview } from './todayOverview';

export type PendingOverview = Exclude<PlannedOverview, { kind: 'done' }>;

interface HeroText {
  overline: string;
  title: string;
  caption: string;
  highlight: string | undefined;
  startLabel: string;
}

function describeIncreases({ targets }: PlannedOverview, suffix: string): string | undefined {
  const count = targets.filter(({ plan }) => formatReason(plan).tone === 'increase').length;
  return count > 0 ? `${formatCount(count, 'target goes', 'targets go')} up${suffix}` : undefined;
}

export function describePendingWorkout(overview: PendingOverview, today: LocalDate): HeroText {
  const { day, date } = overview.workout;
  const text = {
    title: day.name,
    caption: `${formatCount(overview.targets.length, 'exercise')} · ${overview.estimatedMinutes} min`,
    highlight: describeIncreases(overview, ' today'),
  };
  switch (overview.kind) {
    case 'due':
      return { ...text, overline: 'Up next', startLabel: 'Start' };
    case 'missed':
      return {
        ...text,
        overline: `Missed ${formatDate(date, 'weekday')}`,
        startLabel: 'Do it today',
      };
    case 'notStarted':
      return {
        ...text,
        overline: 'Workout one',
        highlight: formatDate(date, 'long'),
        startLabel: 'Start now',
      };
    case 'rest':
      return {
        overline: 'Recover',
        title: 'Rest day',
        caption: `${formatRelativeDate(date, today)}: ${day.name}`,
        highlight: describeIncreases(overview, ''),
        startLabel: 'Start early',
      };
  }
}

/** Formats `Started at 17:42` or, on a later date, `Started Mon 11 Jan at 17:42`. */
export function describeStartTime({ date, startedAt }: Session, today: LocalDate): string {
  const dateText = date === today ? '' : ` ${formatDate(date, 'medium')}`;
  return `Started${dateText} at ${toTimeOfDay(startedAt)}`;
}
