import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  amount: number;
  displayPrice: string;
  /** 0 unless the product has a free trial that this account is eligible for. */
  trialDayCount: number;
};

export type PurchaseResult = {
  /** `purchased`, `cancelled` or `pending`. */
  status: string;
  receipt?: string;
};

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves the receipts of the current subscriptions among `productIds`, newest first. */
  getReceipts(productIds: string[]): Promise<string[]>;
  syncPurchases(): Promise<boolean>;
  finishPurchases(): Promise<void>;
  /** Starts `onPurchasesChanged`. */
  observePurchases(): void;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
