import type { StoreClient, StorePurchase } from '../../src/services/billing/StoreClient';
import {
  createFakeStoreClient,
  SUBSCRIPTION_STATES,
} from '../../test/fakes/planner/fakeStoreClient';
import type { DevContext } from '../DevContext';

const SUBSCRIPTION_KEY = 'subscription';

const PURCHASE_STATUSES: Partial<Record<string, StorePurchase['status']>> = {
  cancel: 'cancelled',
  pending: 'pending',
  failed: 'failed',
};

/** Creates the fake app store that the `billing` parameter describes. Its subscription survives a reload. */
export function createDevStoreClient({
  parameters: { billing = '' },
  standInStore,
}: DevContext): StoreClient {
  const client = createFakeStoreClient();
  client.subscription = SUBSCRIPTION_STATES.find(state => state === billing) ?? null;
  client.purchaseStatus = PURCHASE_STATUSES[billing] ?? 'purchased';
  client.isAvailable = billing !== 'unavailable';

  async function syncSubscription(): Promise<void> {
    const savedState = await standInStore.getItem(SUBSCRIPTION_KEY);
    client.subscription ??= SUBSCRIPTION_STATES.find(state => state === savedState) ?? null;
    await standInStore.setMany({ [SUBSCRIPTION_KEY]: client.subscription ?? '' });
  }

  return {
    ...client,
    getReceipt: () => syncSubscription().then(client.getReceipt),
    purchase: plan => client.purchase(plan).finally(syncSubscription),
  };
}
