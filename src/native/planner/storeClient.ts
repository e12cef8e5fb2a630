import { Platform } from 'react-native';
import type { ProPlan } from '../../domain/entitlement/proOffer';
import type { ApiSchemas } from '../../services/api/apiClient';
import type { StoreClient, StoreDetails } from '../../services/billing/StoreClient';
import NativeBilling from '../specs/NativeBilling';

const PLANS: ProPlan[] = ['yearly', 'monthly'];

const PRODUCT_IDS: Record<ProPlan, ApiSchemas['ProductId']> = {
  yearly: 'app.ironsage.pro.yearly',
  monthly: 'app.ironsage.pro.monthly',
};

const APP_STORE: StoreDetails = {
  id: 'appStore',
  name: 'the App Store',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

const GOOGLE_PLAY: StoreDetails = {
  id: 'googlePlay',
  name: 'Google Play',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
  termsUrl: 'https://play.google.com/about/play-terms/',
};

export const deviceStoreClient: StoreClient = {
  details: Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY,
  async getPrices() {
    const products = await NativeBilling.getProducts(Object.values(PRODUCT_IDS));
    return PLANS.flatMap(plan =>
      products.flatMap(({ productId, ...price }) =>
        productId === PRODUCT_IDS[plan] ? { plan, ...price } : [],
      ),
    );
  },
  async purchase(plan) {
    const { status, receipt } = await NativeBilling.purchase(PRODUCT_IDS[plan]);
    if (receipt) {
      return { status: 'purchased', receipt };
    }
    return { status: status === 'pending' ? 'pending' : 'cancelled' };
  },
  getReceipt: async () => (await NativeBilling.getReceipts(Object.values(PRODUCT_IDS)))[0] ?? null,
  syncPurchases: () => NativeBilling.syncPurchases(),
  finishPurchases: () => NativeBilling.finishPurchases(),
  onPurchasesChanged(listener) {
    NativeBilling.onPurchasesChanged(listener);
    NativeBilling.observePurchases();
  },
};
