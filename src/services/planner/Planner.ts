import type { z } from 'zod';
import type { ProviderConnection } from '../../domain/planner/ownProvider';
import { planDraftSchema, type PlanDraft } from '../../domain/planner/planDraft';
import type { ApiSchemas } from '../api/apiClient';

type HostedPlanBody = ApiSchemas['PlanRequest'];
export type PlanBody = Omit<HostedPlanBody, 'freeWorkoutsUsed'>;

/** `body` is both what the preview shows and what is sent. */
export type PlanRequest =
  { provider: 'hosted'; body: HostedPlanBody } | { provider: 'own'; body: PlanBody };

export type PlanFailure =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'unavailable'
  | 'unusableDraft'
  | 'proRequired'
  | 'freeLimit'
  | 'dailyLimit'
  | 'monthlyLimit'
  | 'requestRejected'
  | 'keyMissing'
  | 'keyRejected'
  | 'modelRejected'
  | 'providerLimit';

export type PlanOutcome = { status: 'drafted'; draft: PlanDraft } | { status: PlanFailure };

/** Repeating a call with the same `idempotencyKey` collects the plan that the first call started. */
export interface HostedPlanner {
  generatePlan(
    body: HostedPlanBody,
    idempotencyKey: string,
    signal: AbortSignal,
  ): Promise<PlanOutcome>;
}

/** `idempotencyKey` works as it does for `HostedPlanner`, until the app closes. */
export interface OwnPlanner {
  generatePlan(
    body: PlanBody,
    idempotencyKey: string,
    connection: ProviderConnection,
  ): Promise<PlanOutcome>;
}

const draftSchema: z.ZodType<ApiSchemas['PlanDraft']> = planDraftSchema;

export function parseDraft(value: unknown): PlanOutcome {
  const result = draftSchema.safeParse(value);
  return result.success ? { status: 'drafted', draft: result.data } : { status: 'unusableDraft' };
}
