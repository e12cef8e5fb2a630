import type { PlanPrice, ProPlan } from '../../domain/entitlement/proOffer';
import type { ApiSchemas } from '../api/apiClient';

export type StorePurchase =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'pending' | 'failed' };

export interface StoreDetails {
  id: ApiSchemas['Store'];
  /** As it reads in a sentence: `the App Store`. */
  name: string;
  managementUrl: string;
  termsUrl: string;
}

/** StoreKit 2 or Play Billing. A method rejects when the store cannot be used. */
export interface StoreClient {
  details: StoreDetails;
  getPrices(): Promise<PlanPrice[]>;
  purchase(plan: ProPlan): Promise<StorePurchase>;
  /** Resolves the receipt of the current subscription without prompting, or null. */
  getReceipt(): Promise<string | null>;
  /** Reloads the account's purchases. It can prompt for a sign-in, and resolves false if that is cancelled. */
  syncPurchases(): Promise<boolean>;
  /** Tells the store that the purchases were delivered. */
  finishPurchases(): Promise<void>;
  /** Reports renewals, refunds and approvals of pending purchases. */
  onPurchasesChanged(listener: () => void): void;
}
