import { useEffect } from 'react';
import { getServices } from '../../services/registry';
import { submitMissedPurchases } from '../../store/subscriptionStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Delivers purchases that complete outside the Paywall, such as an approved pending one. */
export function useMissedPurchases(): void {
  useForegroundEffect(submitMissedPurchases);
  useEffect(() => getServices().billing.onStatusChange(submitMissedPurchases), []);
}
