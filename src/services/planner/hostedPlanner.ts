import { delay } from 'es-toolkit';
import { getErrorCode, type ApiClient, type ApiSchemas } from '../api/apiClient';
import { parseDraft, type HostedPlanner, type PlanFailure } from './Planner';

const DEFAULT_RETRY_AFTER_SEC = 2;

const FAILURE_BY_CODE: Partial<Record<ApiSchemas['ErrorCode'], PlanFailure>> = {
  pro_required: 'proRequired',
  free_limit_reached: 'freeLimit',
  ip_limit_reached: 'dailyLimit',
  daily_limit_reached: 'dailyLimit',
  monthly_limit_reached: 'monthlyLimit',
  unusable_draft: 'unusableDraft',
  body_too_large: 'requestRejected',
  invalid_request: 'requestRejected',
};

export function createHostedPlanner(callApi: ApiClient): HostedPlanner {
  return {
    async generatePlan(body, idempotencyKey, signal) {
      const headers = { 'Idempotency-Key': idempotencyKey };
      while (!signal.aborted) {
        const response = await callApi('/plan', { method: 'POST', headers, body, signal });
        if (response?.status === 200) {
          return parseDraft(response.body);
        }
        const code = getErrorCode(response);
        if (code !== 'plan_in_progress' && code !== 'server_busy') {
          return { status: (code && FAILURE_BY_CODE[code]) || 'unavailable' };
        }
        await delay((response?.retryAfterSec ?? DEFAULT_RETRY_AFTER_SEC) * 1000);
      }
      return { status: 'cancelled' };
    },
  };
}
