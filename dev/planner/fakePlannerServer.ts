import type { ApiSchemas } from '../../src/services/api/apiClient';
import type { HttpResponse } from '../../src/services/api/http';
import type { PlanBody } from '../../src/services/planner/Planner';
import { buildSampleDraft } from './sampleDrafts';

const MS_PER_DAY = 86_400_000;

export const PLANNER_OUTCOMES = [
  'draft',
  '402',
  'timeout',
  'unavailable',
  'limit',
  'rejected-key',
  'unusable',
] as const;
export type PlannerOutcome = (typeof PLANNER_OUTCOMES)[number];

export function buildErrorResponse(status: number, code: ApiSchemas['ErrorCode']): HttpResponse {
  return { status, body: { code, message: 'Simulated by the fake planner server' } };
}

const ERROR_RESPONSES: Partial<Record<PlannerOutcome, HttpResponse>> = {
  '402': buildErrorResponse(402, 'pro_required'),
  unavailable: buildErrorResponse(503, 'provider_unavailable'),
  limit: buildErrorResponse(429, 'daily_limit_reached'),
  'rejected-key': buildErrorResponse(401, 'unauthorized'),
};

const SUBSCRIPTIONS = [
  { status: 'trial', productId: 'app.ironsage.pro.yearly', remainingDayCount: 7 },
  { status: 'active', productId: 'app.ironsage.pro.monthly', remainingDayCount: 30 },
  { status: 'expired', productId: 'app.ironsage.pro.monthly', remainingDayCount: -1 },
] as const;

function verifyDevReceipt({ receipt }: ApiSchemas['ReceiptRequest'], now: number): HttpResponse {
  const subscription = SUBSCRIPTIONS.find(({ status }) => receipt === `dev:${status}`);
  if (!subscription) {
    return buildErrorResponse(422, 'invalid_receipt');
  }
  const { status, productId, remainingDayCount } = subscription;
  const expiresAt = new Date(now + remainingDayCount * MS_PER_DAY).toISOString();
  const body: ApiSchemas['Entitlement'] = {
    pro: status !== 'expired',
    trialEndsAt: status === 'trial' ? expiresAt : null,
    lastVerified: new Date(now).toISOString(),
    freeWorkoutsUsed: 0,
    subscription: { productId, status, expiresAt },
  };
  return { status: 200, body };
}

function buildDraft({ context }: PlanBody, outcome: PlannerOutcome): ApiSchemas['PlanDraft'] {
  const draft = buildSampleDraft(context);
  return outcome === 'unusable' ? { ...draft, days: [] } : draft;
}

function buildModelReply(path: string, body: unknown, outcome: PlannerOutcome): unknown {
  const { messages } = body as { messages: Array<{ content: string }> };
  const text = JSON.stringify(buildDraft(JSON.parse(messages.at(-1)?.content ?? ''), outcome));
  return path.endsWith('/messages')
    ? { stop_reason: 'end_turn', content: [{ type: 'text', text }] }
    : { choices: [{ finish_reason: 'stop', message: { role: 'assistant', content: text } }] };
}

/** Answers as the Ironsage server on its paths, and as a model provider on any other. */
export async function handlePlannerRequest(
  path: string,
  body: unknown,
  outcome: PlannerOutcome,
  now: number,
): Promise<HttpResponse> {
  if (path === '/entitlement') {
    return verifyDevReceipt(body as ApiSchemas['ReceiptRequest'], now);
  }
  if (outcome === 'timeout') {
    return new Promise(() => {});
  }
  return (
    ERROR_RESPONSES[outcome] ?? {
      status: 200,
      body:
        path === '/plan'
          ? buildDraft(body as PlanBody, outcome)
          : buildModelReply(path, body, outcome),
    }
  );
}
