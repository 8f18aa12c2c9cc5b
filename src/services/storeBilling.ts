import { Platform } from 'react-native';

import { loadStoreBillingModule, type StoreBillingModule } from '../../modules/store-billing';
import type { Billing, Plan, PlanId, PurchaseResult, StorePurchase } from './billing';

/** The product identifiers in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'forkful_pro_yearly',
  monthly: 'forkful_pro_monthly',
};
const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

const MANAGEMENT_URLS: Record<StorePurchase['store'], string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** `Billing` over StoreKit 2 on iOS and the Play Billing Library on Android. */
export function createStoreBilling(
  nativeModule: StoreBillingModule = loadStoreBillingModule(),
): Billing {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

  async function getPlans(): Promise<Plan[]> {
    const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
    return PLAN_ORDER.flatMap((id) =>
      products
        .filter((product) => product.productId === PRODUCT_IDS[id])
        .map(({ displayPrice, price, currencyCode }) => ({
          id,
          displayPrice,
          price,
          currencyCode,
        })),
    );
  }

  async function getActivePurchases(): Promise<StorePurchase[]> {
    const receipts = await nativeModule.getActiveReceipts();
    return receipts.map((receipt) => ({ store, receipt }));
  }

  async function purchasePlan(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    const result = await nativeModule.purchase(PRODUCT_IDS[planId], accountId);
    if (result.outcome === 'purchased') {
      return { outcome: 'purchased', purchase: { store, receipt: result.receipt } };
    }
    if (result.outcome === 'alreadyOwned') {
      // Google Play also reports a product as owned while its payment is pending.
      const [purchase] = await getActivePurchases();
      return purchase ? { outcome: 'purchased', purchase } : { outcome: 'pending' };
    }
    return { outcome: result.outcome };
  }

  return {
    managementUrl: MANAGEMENT_URLS[store],
    getPlans,
    purchase: purchasePlan,
    status: getActivePurchases,
    async restore() {
      await nativeModule.synchronizePurchases();
      return getActivePurchases();
    },
    onStatusChange(listener) {
      const subscription = nativeModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
