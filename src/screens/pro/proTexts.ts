import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDate } from '../../domain/calendar/formatDate';
import { toLocalDate } from '../../domain/calendar/localDate';
import type { Entitlement } from '../../domain/entitlement/entitlement';
import { FREE_WORKOUT_LIMIT } from '../../domain/entitlement/freeWorkouts';
import type { PlanPrice, ProSource } from '../../domain/entitlement/proOffer';
import { formatCount } from '../../utils/formatNumber';

export const MS_PER_MINUTE = 60_000;

export const PLAN_TEXTS = {
  yearly: { title: 'Yearly', period: 'a year' },
  monthly: { title: 'Monthly', period: 'a month' },
};

export interface ProHeadingText {
  overline: string;
  title: string;
  message: string;
}

function formatDay(timestamp: number): string {
  return formatDate(toLocalDate(timestamp), 'withYear');
}

function describeSubscription(
  { trialEndsAt, expiresAt, lastVerified }: Entitlement,
  now: number,
): ProHeadingText {
  const age =
    now - lastVerified < MS_PER_MINUTE
      ? 'just now'
      : formatDistanceStrict(lastVerified, now, { addSuffix: true });
  const endsAt = trialEndsAt ?? expiresAt;
  const periodName = trialEndsAt === null ? 'This period' : 'Your trial';
  const period =
    endsAt !== null && endsAt > now ? `${periodName} runs to ${formatDay(endsAt)}.\n` : '';
  return {
    overline: trialEndsAt === null ? 'Active' : 'Free trial',
    title: 'The planner is in your corner',
    message: `${period}Last verified ${age}.`,
  };
}

export function describePro(
  entitlement: Entitlement | null,
  freeWorkoutsUsed: number,
  source: ProSource,
  now: number,
): ProHeadingText {
  const title = 'Keep the planner in your corner';
  if (entitlement?.pro) {
    return describeSubscription(entitlement, now);
  }
  if (entitlement) {
    return {
      overline: 'Pro has ended',
      title,
      message: 'Your log and your plans stay. Only the hosted planner needs Pro.',
    };
  }
  // The planner opens this page only when the free period is over, which the server can know first.
  if (freeWorkoutsUsed < FREE_WORKOUT_LIMIT && source !== 'planner') {
    return {
      overline: 'Optional',
      title,
      message: 'Your first three workouts include the hosted planner. Pro keeps it on.',
    };
  }
  return {
    overline: source === 'summary' ? 'Three workouts in' : 'Hosted planning needs Pro',
    title,
    message: 'Your first three workouts included the hosted planner. Pro keeps it on.',
  };
}

export function describeTerms(price: PlanPrice, storeName: string): string {
  const trial =
    price.trialDayCount > 0 ? `Free for ${formatCount(price.trialDayCount, 'day')}, then ` : '';
  return `${trial}${price.displayPrice} ${PLAN_TEXTS[price.plan].period}. It renews automatically unless you cancel in ${storeName} at least 24 hours before the ${trial ? 'trial or period' : 'period'} ends.`;
}
