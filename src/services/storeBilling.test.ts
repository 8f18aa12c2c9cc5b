import { Platform } from 'react-native';

import type { StoreBillingModule } from '../../modules/store-billing';
import { createStoreBilling } from './storeBilling';

const ACCOUNT_ID = '0b9c1f0e-58a4-4c5b-9d57-3f1b6f6f2a10';
const MONTHLY_PRICE = { displayPrice: '5,99 €', price: 5.99, currencyCode: 'EUR' };
const YEARLY_PRICE = { displayPrice: '29,99 €', price: 29.99, currencyCode: 'EUR' };

function createBilling(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const nativeModule: jest.Mocked<StoreBillingModule> = {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getActiveReceipts: jest.fn().mockResolvedValue([]),
    synchronizePurchases: jest.fn(),
    addListener: jest.fn(),
  };
  return { nativeModule, billing: createStoreBilling(nativeModule) };
}

afterEach(() => jest.restoreAllMocks());

test('getPlans returns the localized prices, yearly first', async () => {
  const { nativeModule, billing } = createBilling();
  nativeModule.getProducts.mockResolvedValue([
    { productId: 'forkful_pro_monthly', ...MONTHLY_PRICE },
    { productId: 'forkful_pro_yearly', ...YEARLY_PRICE },
  ]);
  expect(await billing.getPlans()).toEqual([
    { id: 'yearly', ...YEARLY_PRICE },
    { id: 'monthly', ...MONTHLY_PRICE },
  ]);
});

test('getPlans omits a plan that the store does not sell', async () => {
  const { nativeModule, billing } = createBilling();
  nativeModule.getProducts.mockResolvedValue([
    { productId: 'forkful_pro_monthly', ...MONTHLY_PRICE },
  ]);
  expect(await billing.getPlans()).toEqual([{ id: 'monthly', ...MONTHLY_PRICE }]);
});

test.each([
  ['ios', 'appStore'],
  ['android', 'googlePlay'],
] as const)('purchase on %s returns a receipt of %s', async (platform, store) => {
  const { nativeModule, billing } = createBilling(platform);
  nativeModule.purchase.mockResolvedValue({ outcome: 'purchased', receipt: 'receipt' });
  expect(await billing.purchase('yearly', ACCOUNT_ID)).toEqual({
    outcome: 'purchased',
    purchase: { store, receipt: 'receipt' },
  });
  expect(nativeModule.purchase).toHaveBeenCalledWith('forkful_pro_yearly', ACCOUNT_ID);
});

test.each(['pending', 'cancelled', 'refused'] as const)('purchase reports %s', async (outcome) => {
  const { nativeModule, billing } = createBilling();
  nativeModule.purchase.mockResolvedValue({ outcome });
  expect(await billing.purchase('monthly', ACCOUNT_ID)).toEqual({ outcome });
});

test('purchase of an owned product returns the existing receipt', async () => {
  const { nativeModule, billing } = createBilling('android');
  nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
  nativeModule.getActiveReceipts.mockResolvedValue(['existing']);
  expect(await billing.purchase('monthly', ACCOUNT_ID)).toEqual({
    outcome: 'purchased',
    purchase: { store: 'googlePlay', receipt: 'existing' },
  });
});

test('purchase of an owned but unpaid product is pending', async () => {
  const { nativeModule, billing } = createBilling('android');
  nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
  expect(await billing.purchase('monthly', ACCOUNT_ID)).toEqual({ outcome: 'pending' });
});

test('restore returns the receipts that synchronization found', async () => {
  const { nativeModule, billing } = createBilling();
  nativeModule.synchronizePurchases.mockImplementation(async () => {
    nativeModule.getActiveReceipts.mockResolvedValue(['restored']);
  });
  expect(await billing.restore()).toEqual([{ store: 'appStore', receipt: 'restored' }]);
});

test('status does not synchronize, which could prompt for a password', async () => {
  const { nativeModule, billing } = createBilling();
  expect(await billing.status()).toEqual([]);
  expect(nativeModule.synchronizePurchases).not.toHaveBeenCalled();
});

test('onStatusChange returns a function that removes the native listener', () => {
  const { nativeModule, billing } = createBilling();
  const listener = jest.fn();
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });
  billing.onStatusChange(listener)();
  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
  expect(remove).toHaveBeenCalled();
});
