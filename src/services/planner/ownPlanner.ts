import { attempt } from 'es-toolkit';
import type { ProviderConnection } from '../../domain/planner/ownProvider';
import type { SendRequest } from '../api/http';
import {
  parseDraft,
  type OwnPlanner,
  type PlanBody,
  type PlanFailure,
  type PlanOutcome,
} from './Planner';
import { getProtocol } from './providerProtocols';

/** Longer than the app's timeout, so that Retry collects a slow reply instead of paying for another. */
const PROVIDER_DEADLINE_MS = 180_000;

const FAILURE_BY_STATUS: Partial<Record<number, PlanFailure>> = {
  400: 'modelRejected',
  401: 'keyRejected',
  402: 'providerLimit',
  403: 'keyRejected',
  404: 'modelRejected',
  413: 'requestRejected',
  422: 'modelRejected',
  429: 'providerLimit',
  529: 'providerLimit',
};

export function createOwnPlanner(sendRequest: SendRequest): OwnPlanner {
  const outcomesByKey = new Map<string, Promise<PlanOutcome>>();

  async function requestPlan(body: PlanBody, connection: ProviderConnection): Promise<PlanOutcome> {
    const { buildRequest, replySchema } = getProtocol(connection);
    const request = buildRequest(connection, JSON.stringify(body));
    const response = await sendRequest({ ...request, timeoutMs: PROVIDER_DEADLINE_MS });
    if (response?.status !== 200) {
      return { status: (response && FAILURE_BY_STATUS[response.status]) ?? 'unavailable' };
    }
    const [error, draft] = attempt((): unknown => JSON.parse(replySchema.parse(response.body)));
    return error ? { status: 'unusableDraft' } : parseDraft(draft);
  }

  return {
    async generatePlan(body, idempotencyKey, connection) {
      const pendingOutcome = outcomesByKey.get(idempotencyKey) ?? requestPlan(body, connection);
      // Only the latest request can be retried.
      outcomesByKey.clear();
      outcomesByKey.set(idempotencyKey, pendingOutcome);
      let outcome: PlanOutcome | undefined;
      try {
        outcome = await pendingOutcome;
        return outcome;
      } finally {
        // As on the server, a key whose attempt failed runs again.
        if (outcome?.status !== 'drafted') {
          outcomesByKey.delete(idempotencyKey);
        }
      }
    },
  };
}
