import { toLocalDate } from '../../domain/calendar/localDate';
import { resolveDraft } from '../../domain/planner/resolveDraft';
import { createTransmission } from '../../domain/planner/transmission';
import { readApiKey } from '../../services/planner/apiKey';
import type { PlanOutcome, PlanRequest } from '../../services/planner/Planner';
import { waitForPlan } from '../../services/planner/waitForPlan';
import { selectIsOnline } from '../device/deviceStatusSlice';
import type { AppThunk } from '../types';
import { refreshEntitlement } from './billingThunks';
import { selectIsProRequired } from './entitlementSelectors';
import { selectTrainingState } from './plannerSelectors';
import {
  draftReceived,
  planRequestSent,
  selectOwnProvider,
  selectPlanAttempt,
} from './plannerSlice';

/** Records that `request` is leaving for `url`. Returns its idempotency key, which a repeat keeps. */
function startAttempt(request: PlanRequest, url: string): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const requestJson = JSON.stringify(request);
    const previous = selectPlanAttempt(getState());
    const attempt =
      previous?.requestJson === requestJson
        ? previous
        : { requestJson, idempotencyKey: services.createId() };
    dispatch(
      planRequestSent({ attempt, transmission: createTransmission(url, services.clock.now()) }),
    );
    return attempt.idempotencyKey;
  };
}

function sendPlanRequest(
  request: PlanRequest,
  signal: AbortSignal,
): AppThunk<Promise<PlanOutcome>> {
  return async (dispatch, getState, { services }) => {
    if (request.provider === 'hosted') {
      const idempotencyKey = dispatch(startAttempt(request, services.config.apiBaseUrl));
      const outcome = await services.hostedPlanner.generatePlan(
        request.body,
        idempotencyKey,
        signal,
      );
      // A subscriber gets a 402 until the server has seen this install's receipt.
      const isProConfirmed =
        outcome.status === 'proRequired' && (await dispatch(refreshEntitlement())) === 'pro';
      return isProConfirmed
        ? services.hostedPlanner.generatePlan(request.body, idempotencyKey, signal)
        : outcome;
    }
    const provider = selectOwnProvider(getState());
    const apiKey = provider && (await readApiKey(services.secureStore, provider.baseUrl));
    if (!provider || !apiKey) {
      return { status: 'keyMissing' };
    }
    const idempotencyKey = dispatch(startAttempt(request, provider.baseUrl));
    return services.ownPlanner.generatePlan(request.body, idempotencyKey, { ...provider, apiKey });
  };
}

/** Sends `request` as previewed and saves a usable draft. Aborting `cancelSignal` stops the wait. */
export function generatePlan(
  request: PlanRequest,
  cancelSignal: AbortSignal,
): AppThunk<Promise<PlanOutcome['status']>> {
  return async (dispatch, getState, { services }) => {
    if (request.provider === 'hosted' && selectIsProRequired(getState())) {
      return 'proRequired';
    }
    if (!selectIsOnline(getState())) {
      return 'offline';
    }
    const outcome = await waitForPlan(
      signal => dispatch(sendPlanRequest(request, signal)),
      cancelSignal,
    );
    if (outcome.status === 'unusableDraft') {
      dispatch(draftReceived(null));
    }
    if (outcome.status !== 'drafted') {
      return outcome.status;
    }
    const { draft } = outcome;
    const training = selectTrainingState(getState(), toLocalDate(services.clock.now()));
    const isUsable = resolveDraft(draft, training, services.createId) !== null;
    const isAdjustment = Boolean(request.body.context.currentPlan);
    dispatch(draftReceived(isUsable ? { draft, isAdjustment } : null));
    return isUsable ? 'drafted' : 'unusableDraft';
  };
}
