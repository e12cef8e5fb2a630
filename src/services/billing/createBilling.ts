import { createTaskQueue } from '../../utils/taskQueue';
import type { ApiClient } from '../api/apiClient';
import type { StoreClient } from './StoreClient';
import type { Billing, BillingResult } from './Billing';
import { verifyReceipt } from './verifyReceipt';

export function createBilling(storeClient: StoreClient, callApi: ApiClient): Billing {
  const runTask = createTaskQueue();

  /** Operations run in order, so a check that started before a purchase cannot undo its result. */
  function runOperation(operation: () => Promise<BillingResult>): Promise<BillingResult> {
    return runTask(operation).catch(() => ({ status: 'failed' }));
  }

  async function redeemReceipt(receipt: string | null): Promise<BillingResult> {
    if (receipt === null) {
      return { status: 'noPurchase' };
    }
    const verification = await verifyReceipt(callApi, { store: storeClient.details.id, receipt });
    if (verification.status === 'verified') {
      await storeClient.finishPurchases();
    }
    return verification;
  }

  return {
    store: storeClient.details,
    onPurchasesChanged: storeClient.onPurchasesChanged,
    getPrices: () => storeClient.getPrices().catch(() => []),
    getEntitlement: () => runOperation(async () => redeemReceipt(await storeClient.getReceipt())),
    purchase: plan =>
      runOperation(async () => {
        const purchase = await storeClient.purchase(plan);
        return purchase.status === 'purchased' ? redeemReceipt(purchase.receipt) : purchase;
      }),
    restore: () =>
      runOperation(async () =>
        (await storeClient.syncPurchases())
          ? redeemReceipt(await storeClient.getReceipt())
          : { status: 'cancelled' },
      ),
  };
}
