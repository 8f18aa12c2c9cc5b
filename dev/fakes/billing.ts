/** A stand-in for the app store. Its counterpart on the server is backend/dev/fake_store.py. */
import { addMonths } from 'date-fns';
import { create } from 'zustand';
import { sendRequest } from '../../src/api/client';
import type { Billing, Plan, PlanId, StorePurchase } from '../../src/services/billing';
import { useSessionStore } from '../../src/store/sessionStore';

export type FakeStoreMode = 'succeed' | 'refuse' | 'cancel' | 'defer' | 'unreachable' | 'hang';

interface FakeStoreState {
  mode: FakeStoreMode;
  activePurchases: StorePurchase[];
  pendingPurchase: StorePurchase | null;
  /** Purchases that reach this device only through `restore`. */
  remotePurchases: StorePurchase[];
}

const RESPONSE_DELAY_MS = 300;
const PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' },
  { id: 'monthly', displayPrice: '$5.99', price: 5.99, currencyCode: 'USD' },
];

export const useFakeStore = create<FakeStoreState>(() => ({
  mode: 'succeed',
  activePurchases: [],
  pendingPurchase: null,
  remotePurchases: [],
}));

const statusListeners = new Set<() => void>();

function createPurchase(planId: PlanId, accountId: string): StorePurchase {
  const expiry = addMonths(new Date(), planId === 'yearly' ? 12 : 1).toISOString();
  return { store: 'appStore', receipt: `forkful_pro_${planId}|${accountId}|${expiry}` };
}

/** In mode `hang`, resolves once the mode has changed. */
async function waitForStore(): Promise<FakeStoreState> {
  do {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
  } while (useFakeStore.getState().mode === 'hang');
  const state = useFakeStore.getState();
  if (state.mode === 'unreachable') throw new Error('The fake store is in mode unreachable');
  return state;
}

export function approvePendingPurchase(): void {
  const { pendingPurchase } = useFakeStore.getState();
  if (!pendingPurchase) return;
  useFakeStore.setState({ activePurchases: [pendingPurchase], pendingPurchase: null });
  statusListeners.forEach((listener) => listener());
}

export function addRestorablePurchase(accountId: string): void {
  useFakeStore.setState({ remotePurchases: [createPurchase('yearly', accountId)] });
}

export function expireSubscription(): Promise<void> {
  useFakeStore.setState({ activePurchases: [], remotePurchases: [] });
  return sendRequest({ method: 'POST', url: '/dev/expire-subscription' });
}

export function createFakeBilling(): Billing {
  // Each sign-in starts with an empty store account, so that every test login can purchase.
  useSessionStore.subscribe(({ phase }) => {
    if (phase === 'signedOut') useFakeStore.setState(useFakeStore.getInitialState());
  });
  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    async getPlans() {
      await waitForStore();
      return PLANS;
    },
    async purchase(planId, accountId) {
      const { mode } = await waitForStore();
      if (mode === 'refuse') return { outcome: 'refused' };
      if (mode === 'cancel') return { outcome: 'cancelled' };
      const purchase = createPurchase(planId, accountId);
      if (mode === 'defer') {
        useFakeStore.setState({ pendingPurchase: purchase });
        return { outcome: 'pending' };
      }
      useFakeStore.setState({ activePurchases: [purchase] });
      return { outcome: 'purchased', purchase };
    },
    async restore() {
      const { activePurchases, remotePurchases } = await waitForStore();
      return [...activePurchases, ...remotePurchases];
    },
    status: async () => useFakeStore.getState().activePurchases,
    onStatusChange(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
  };
}
