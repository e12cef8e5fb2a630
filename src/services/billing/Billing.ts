import type { Entitlement } from '../../domain/entitlement/entitlement';
import type { PlanPrice, ProPlan } from '../../domain/entitlement/proOffer';
import type { StoreClient, StoreDetails } from './StoreClient';

/** The outcome of sending a receipt to our server. */
export type Verification =
  { status: 'verified'; entitlement: Entitlement } | { status: 'rejected' | 'unreachable' };

/** With any status outside `Verification`, no receipt left the phone. */
export type BillingResult =
  Verification | { status: 'noPurchase' | 'cancelled' | 'pending' | 'failed' };

export interface Billing extends Pick<StoreClient, 'onPurchasesChanged'> {
  store: StoreDetails;
  /** Resolves an empty list when the store cannot be reached. */
  getPrices(): Promise<PlanPrice[]>;
  /** Verifies the subscription that the store holds. Without one, it does not call our server. */
  getEntitlement(): Promise<BillingResult>;
  purchase(plan: ProPlan): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
