export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The amount billed each period, formatted by the store, such as "$29.99". */
  displayPrice: string;
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
}

/** Proof of a purchase. It grants nothing until the server has verified it. */
export interface StorePurchase {
  store: 'appStore' | 'googlePlay';
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  | { outcome: 'pending' | 'cancelled' | 'refused' };

/** The billing of the app store that the app was installed from. */
export interface Billing {
  /** The store's page on which a subscription is changed or cancelled. */
  readonly managementUrl: string;
  /** Resolves to the plans on sale, yearly first. Rejects when the store is unreachable. */
  getPlans(): Promise<Plan[]>;
  /** Shows the store's payment sheet. The store records `accountId` with the purchase. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Like `status`, after synchronizing with the store, which may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Resolves to the store account's active purchases, without any prompt. */
  status(): Promise<StorePurchase[]>;
  /**
   * Calls `listener` when `status` may have changed outside `purchase`, as on a renewal or the
   * approval of a pending purchase. Returns the unsubscribe function.
   */
  onStatusChange(listener: () => void): () => void;
}
