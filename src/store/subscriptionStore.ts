/** Purchases. Only the server's profile says whether the account is subscribed. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getErrorCode } from '../api/errors';
import { submitPurchase } from '../api/subscriptions';
import type { Billing, Plan, PlanId, StorePurchase } from '../services/billing';
import { getServices } from '../services/registry';
import { requestSync } from '../sync/engine';
import { getProfile } from './accountStore';
import { isSubscribed } from './allowance';

/** In order of precedence, for a store account that has several purchases. */
const VERIFICATION_OUTCOMES = ['active', 'unconfirmed', 'otherAccount', 'inactive'] as const;

/** `unconfirmed`: the store has a purchase, but the server could not be asked about it. */
type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number];

export type BillingOutcome =
  VerificationOutcome | 'pending' | 'cancelled' | 'refused' | 'nothingToRestore' | 'restoreFailed';

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({ queryKey: ['plans'], queryFn: () => getBilling().getPlans(), gcTime: 0 });
}

export async function purchasePlan(planId: PlanId): Promise<BillingOutcome> {
  // Google Play would bill both plans at once, so an existing purchase replaces a new one.
  const existingOutcome = await verifyPurchases(await getActivePurchases());
  if (existingOutcome !== 'inactive') return existingOutcome;
  const result = await getBilling()
    .purchase(planId, getProfile().id)
    .catch(() => ({ outcome: 'refused' }) as const);
  return result.outcome === 'purchased' ? verifyPurchases([result.purchase]) : result.outcome;
}

export async function restorePurchases(): Promise<BillingOutcome> {
  const purchases = await getBilling()
    .restore()
    .catch(() => null);
  if (purchases === null) return 'restoreFailed';
  const outcome = await verifyPurchases(purchases);
  return outcome === 'inactive' ? 'nothingToRestore' : outcome;
}

/** Submits, without any prompt, a purchase or renewal that the server has not learned of. */
export async function submitMissedPurchases(): Promise<void> {
  if (isSubscribed(getProfile())) return;
  const accountId = getProfile().id;
  const purchases = await getActivePurchases();
  if (getProfile().id === accountId) await verifyPurchases(purchases);
}

function getBilling(): Billing {
  return getServices().billing;
}

function getActivePurchases(): Promise<StorePurchase[]> {
  return getBilling()
    .status()
    .catch(() => []);
}

async function verifyPurchases(purchases: StorePurchase[]): Promise<VerificationOutcome> {
  const outcomes = await Promise.all(purchases.map(verifyPurchase));
  return VERIFICATION_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'inactive';
}

async function verifyPurchase(purchase: StorePurchase): Promise<VerificationOutcome> {
  try {
    if (!(await submitPurchase(purchase)).proActive) return 'inactive';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'purchase_in_use') return 'otherAccount';
    return code === 'invalid_purchase' ? 'inactive' : 'unconfirmed';
  }
  await requestSync();
  return isSubscribed(getProfile()) ? 'active' : 'unconfirmed';
}
