import type { PlanPrice, ProPlan } from '../../../src/domain/entitlement/proOffer';
import type { StorePurchase } from '../../../src/services/billing/StoreClient';
import { createEmitter } from '../../../src/utils/emitter';

export const SUBSCRIPTION_STATES = ['trial', 'active', 'expired'] as const;
type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** An app store account. Its receipts are `dev:trial`, `dev:active` and `dev:expired`. */
export function createFakeStoreClient() {
  const changes = createEmitter<void>();

  function assertAvailable() {
    if (!client.isAvailable) {
      throw new Error('Simulated app store failure');
    }
  }

  const client = {
    subscription: null as SubscriptionState | null,
    purchaseStatus: 'purchased' as StorePurchase['status'],
    isAvailable: true,
    hasUnfinishedPurchase: false,
    details: {
      id: 'appStore' as const,
      name: 'the App Store',
      managementUrl: 'https://store.example/subscriptions',
      termsUrl: 'https://store.example/terms',
    },

    /** Simulates a renewal, a refund or the approval of a pending purchase. */
    changeSubscription(subscription: SubscriptionState | null) {
      client.subscription = subscription;
      changes.emit();
    },
    async getPrices(): Promise<PlanPrice[]> {
      assertAvailable();
      const trialDayCount = client.subscription ? 0 : 7;
      return [
        { plan: 'yearly', amount: 39.99, displayPrice: '$39.99', trialDayCount },
        { plan: 'monthly', amount: 4.99, displayPrice: '$4.99', trialDayCount: 0 },
      ];
    },
    async purchase(plan: ProPlan): Promise<StorePurchase> {
      assertAvailable();
      if (client.purchaseStatus !== 'purchased') {
        return { status: client.purchaseStatus };
      }
      client.subscription = plan === 'yearly' && !client.subscription ? 'trial' : 'active';
      client.hasUnfinishedPurchase = true;
      return { status: 'purchased', receipt: `dev:${client.subscription}` };
    },
    async getReceipt(): Promise<string | null> {
      assertAvailable();
      return client.subscription && `dev:${client.subscription}`;
    },
    syncPurchases: async () => true,
    async finishPurchases() {
      client.hasUnfinishedPurchase = false;
    },
    onPurchasesChanged: changes.subscribe,
  };
  return client;
}
