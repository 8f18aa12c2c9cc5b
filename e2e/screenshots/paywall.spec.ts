import { createAccount, getLatestCode } from '../support/accounts';
import { API_URL } from '../support/addresses';
import {
  DRAFT_TEXT,
  openPaywallWithDraft,
  runPanelAction,
  setStoreResponse,
} from '../support/billing';
import { getButton, getField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { typeMeal } from '../support/meals';
import { captureScreen } from '../support/screenshots';

test('Paywall without plans', async ({ device, page }) => {
  await device.signUp({ plan: 'freeUsed' });
  await setStoreResponse(page, 'No response');
  await typeMeal(page, DRAFT_TEXT);
  await expect(getButton(page, 'Subscribe')).toBeDisabled();
  await captureScreen(page, 'paywall-loading');

  await setStoreResponse(page, 'Unreachable');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'paywall-unavailable');
});

test('Paywall outcomes', async ({ device, page }) => {
  await device.signUp({ plan: 'freeUsed' });
  await openPaywallWithDraft(page);
  await captureScreen(page, 'paywall-plans');

  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('no active subscription')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  for (const response of ['Cancelled', 'Refused'] as const) {
    await setStoreResponse(page, response);
    await pressButton(page, 'Subscribe');
    await expect(getButton(page, 'Subscribe')).toBeEnabled();
    await captureScreen(page, `paywall-${response.toLowerCase()}`);
  }

  await setStoreResponse(page, 'No response');
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-purchasing');

  await device.setOffline(true);
  await setStoreResponse(page, 'Succeeds');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed');
});

test('pending purchase', async ({ device, page }) => {
  await device.signUp({ plan: 'freeUsed' });
  await openPaywallWithDraft(page);
  await setStoreResponse(page, 'Pending');
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await captureScreen(page, 'paywall-pending');
});

test('restored purchase', async ({ device, page }) => {
  await device.signUp({ plan: 'freeUsed' });
  await openPaywallWithDraft(page);
  await runPanelAction(page, 'Add a purchase to restore');
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('Your subscription is restored')).toBeVisible();
  await captureScreen(page, 'paywall-restored');
});

test('public pages', async ({ page }) => {
  for (const pageName of ['privacy', 'terms', 'support', 'delete-account']) {
    await page.goto(`${API_URL}/${pageName}`);
    await captureScreen(page, `page-${pageName}`);
  }

  const { email } = (await createAccount()).profile;
  await getField(page, 'Email address').fill(email);
  await pressButton(page, 'Send my code');
  await getField(page, '6-digit code').fill('123');
  await pressButton(page, 'Delete my account and data');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'page-deletion-code');

  await getField(page, '6-digit code').fill(await getLatestCode(email));
  await pressButton(page, 'Delete my account and data');
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await captureScreen(page, 'page-deletion-result');
});
