import type { Billing, StorePurchase } from '../services/billing';
import { buildSession } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';

const ROUTE = 'POST /subscriptions';
const PURCHASE: StorePurchase = { store: 'appStore', receipt: 'receipt' };

let api: ScriptedApi;
let device: TestDevice;
let billing: jest.Mocked<Billing>;

function confirmPurchase() {
  api.profile = { ...api.profile, proActive: true, proExpiresAt: '2199-01-01T00:00:00Z' };
  return { status: 200, data: api.profile };
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = new ScriptedApi();
  api.profile = buildSession({ proActive: false, proExpiresAt: null }).profile;
  api.setResponder(ROUTE, confirmPurchase);
  device = await createSignedInDevice(api);
  billing = {
    managementUrl: '',
    getPlans: jest.fn(),
    purchase: jest.fn().mockResolvedValue({ outcome: 'purchased', purchase: PURCHASE }),
    restore: jest.fn().mockResolvedValue([PURCHASE]),
    status: jest.fn().mockResolvedValue([]),
    onStatusChange: jest.fn(),
  };
  device.app.registerServices({ ...device.app.getServices(), billing });
});

afterEach(() => device.kill());

describe('purchasePlan', () => {
  test('binds the purchase to the account and submits its receipt', async () => {
    expect(await device.app.purchasePlan('yearly')).toBe('active');
    expect(billing.purchase).toHaveBeenCalledWith('yearly', api.profile.id);
    expect(api.listWrittenBodies()).toEqual([PURCHASE]);
  });

  test('does not buy a second plan while the first is unconfirmed', async () => {
    billing.status.mockResolvedValue([PURCHASE]);
    api.isReachable = false;
    expect(await device.app.purchasePlan('monthly')).toBe('unconfirmed');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('reports a store error as refused', async () => {
    billing.purchase.mockRejectedValue(new Error('The billing service disconnected'));
    expect(await device.app.purchasePlan('yearly')).toBe('refused');
  });

  test.each([
    [409, 'purchase_in_use', 'otherAccount'],
    [422, 'invalid_purchase', 'inactive'],
    [503, 'store_unavailable', 'unconfirmed'],
  ])('grants nothing after status %i', async (status, code, expectedOutcome) => {
    api.setError(ROUTE, status, code);
    expect(await device.app.purchasePlan('yearly')).toBe(expectedOutcome);
    expect(device.app.getProfile().proActive).toBe(false);
  });
});

describe('restorePurchases', () => {
  test('finds nothing to restore when the purchase has expired', async () => {
    api.setResponder(ROUTE, () => ({ status: 200, data: api.profile }));
    expect(await device.app.restorePurchases()).toBe('nothingToRestore');
  });

  test('succeeds when one of several purchases is active', async () => {
    billing.restore.mockResolvedValue([{ ...PURCHASE, receipt: 'foreign' }, PURCHASE]);
    api.setResponder(ROUTE, ({ body }) =>
      String(body).includes('foreign')
        ? { status: 409, data: { code: 'purchase_in_use' } }
        : confirmPurchase(),
    );
    expect(await device.app.restorePurchases()).toBe('active');
  });

  test('distinguishes a store error from having no purchase', async () => {
    billing.restore.mockRejectedValue(new Error('The store is unreachable'));
    expect(await device.app.restorePurchases()).toBe('restoreFailed');
  });
});

describe('submitMissedPurchases', () => {
  test('delivers a purchase that the server has not seen', async () => {
    billing.status.mockResolvedValue([PURCHASE]);
    await device.app.submitMissedPurchases();
    expect(device.app.getProfile().proActive).toBe(true);
  });

  test('sends nothing for a subscriber', async () => {
    await device.app.purchasePlan('yearly');
    billing.status.mockResolvedValue([PURCHASE]);
    await device.app.submitMissedPurchases();
    expect(api.listWrittenRoutes()).toEqual([ROUTE]);
  });
});
