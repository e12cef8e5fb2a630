import type { ProPlan } from '../../domain/entitlement/proOffer';
import { createTransmission } from '../../domain/planner/transmission';
import type { Billing, BillingResult } from '../../services/billing/Billing';
import type { AppThunk } from '../types';
import {
  entitlementVerified,
  receiptSent,
  selectEntitlement,
  verificationFailed,
} from './entitlementSlice';

/** `expired` is a genuine receipt that grants no Pro. */
export type BillingOutcome = Exclude<BillingResult['status'], 'verified'> | 'pro' | 'expired';

export type BillingThunk = AppThunk<Promise<BillingOutcome>>;

function runBillingOperation(
  operation: (billing: Billing) => Promise<BillingResult>,
): BillingThunk {
  return async (dispatch, getState, { services: { billing, clock, config } }) => {
    const result = await operation(billing);
    const { status } = result;
    const previous = selectEntitlement(getState());
    if (status === 'verified' || status === 'rejected' || status === 'unreachable') {
      dispatch(receiptSent(createTransmission(config.apiBaseUrl, clock.now())));
    }
    if (status === 'verified') {
      dispatch(entitlementVerified(result.entitlement));
      return result.entitlement.pro ? 'pro' : 'expired';
    }
    if (status === 'rejected' || status === 'noPurchase') {
      // Both stores stop listing a subscription once it has ended.
      dispatch(entitlementVerified(previous && { ...previous, pro: false, trialEndsAt: null }));
    } else if (status === 'unreachable' || (status === 'failed' && previous?.pro)) {
      dispatch(verificationFailed());
    }
    return status;
  };
}

export function refreshEntitlement(): BillingThunk {
  return runBillingOperation(billing => billing.getEntitlement());
}

export function purchasePro(plan: ProPlan): BillingThunk {
  return async dispatch => {
    // Google Play would sell the other plan to an account whose first purchase is unverified.
    const outcome = await dispatch(refreshEntitlement());
    return outcome === 'pro' || outcome === 'unreachable'
      ? outcome
      : dispatch(runBillingOperation(billing => billing.purchase(plan)));
  };
}

export function restorePro(): BillingThunk {
  return runBillingOperation(billing => billing.restore());
}
