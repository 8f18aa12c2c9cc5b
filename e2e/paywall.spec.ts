import { differenceInDays } from 'date-fns';
import type { Profile } from '../src/api/types';
import { callApi } from './support/accounts';
import { openSettings } from './support/accountScreens';
import { API_URL } from './support/addresses';
import {
  DRAFT_TEXT,
  openPaywallWithDraft,
  runPanelAction,
  setStoreResponse,
} from './support/billing';
import { chooseOption, fillFields, getButton, getField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchTodayMeals } from './support/mealApi';
import { expectToday, getMealRow, snapMeal, typeMeal } from './support/meals';

const ESTIMATED_DRAFT = /Banana.*kcal/;

test('a second meal opens the Paywall and sends no estimate request', async ({ device, page }) => {
  const account = await device.signUp({ plan: 'free' });
  await typeMeal(page, 'two eggs and toast');
  await expect(getMealRow(page)).toContainText('kcal');
  const writtenUrls: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && writtenUrls.push(request.url()));

  await openPaywallWithDraft(page);

  await expect(page.getByRole('radio')).toHaveText([
    /\$2\.50 a month.*\$29\.99 \/ year/,
    /\$5\.99 \/ month/,
  ]);
  expect(writtenUrls.filter((url) => url.startsWith(API_URL))).toEqual([]);
  expect(await fetchTodayMeals(account)).toHaveLength(1);
});

test('the kept photo is estimated after a purchase', async ({ device, page }) => {
  await device.signUp({ plan: 'freeUsed' });
  await snapMeal(page, 'orange.jpg');

  await pressButton(page, 'Subscribe');

  await expect(getMealRow(page)).toContainText('kcal');
});

test('the kept photo is attached to a manual entry', async ({ device, page }) => {
  const account = await device.signUp({ plan: 'freeUsed' });
  await snapMeal(page, 'orange.jpg');

  await pressButton(page, 'Enter this meal manually');
  await fillFields(page, { Name: 'Orange', Calories: '60' });
  await pressButton(page, 'Save');

  await expect
    .poll(() => fetchTodayMeals(account))
    .toMatchObject([{ source: 'manual', photoKey: expect.any(String) }]);
});

test('the chosen plan is purchased from Settings', async ({ device, page }) => {
  const account = await device.signUp({ plan: 'free' });
  await openSettings(page);
  await pressButton(page, 'See plans');
  await expect(getButton(page, 'Enter this meal manually')).toHaveCount(0);

  await chooseOption(page, 'Monthly');
  await pressButton(page, 'Subscribe');

  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  const { proExpiresAt } = await callApi<Profile>(account, 'GET', '/me');
  expect(differenceInDays(String(proExpiresAt), new Date())).toBeLessThan(32);
});

test('expiry brings the Paywall back and hides no meal', async ({ device, page }) => {
  await device.signUp({ historyDayCount: 1 });
  await expect(getMealRow(page)).toHaveCount(3);

  await runPanelAction(page, 'Expire the subscription');
  await openSettings(page);
  await expect(page.getByText('Your subscription ended')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getMealRow(page)).toHaveCount(3);
  await openPaywallWithDraft(page);
});

test('unavailable plans load on a retry', async ({ device, page }) => {
  await device.signUp({ plan: 'freeUsed' });
  await setStoreResponse(page, 'Unreachable');
  await typeMeal(page, DRAFT_TEXT);
  await expect(page.getByText('We couldn’t load the plans')).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeDisabled();

  await setStoreResponse(page, 'Succeeds');
  await pressButton(page, 'Try again');

  await expect(getButton(page, 'Subscribe')).toBeEnabled();
});

test.describe('with a typed draft', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signUp({ plan: 'freeUsed' });
    await openPaywallWithDraft(page);
  });

  test('a purchase estimates it without retyping', async ({ page }) => {
    await pressButton(page, 'Subscribe');

    await expectToday(page);
    await expect(getMealRow(page)).toHaveText([ESTIMATED_DRAFT]);
  });

  test('closing the Paywall returns to it', async ({ page }) => {
    await pressButton(page, 'Close');

    await expect(getField(page, 'What did you eat?')).toHaveValue(DRAFT_TEXT);
  });

  test('it can be entered manually', async ({ page }) => {
    await pressButton(page, 'Enter this meal manually');
    await fillFields(page, { Name: 'Fruit', Calories: '105' });
    await pressButton(page, 'Save');

    await expect(getMealRow(page)).toHaveText([/Fruit.*105/]);
  });

  test('manual entry quotes it, and leaves the name that friends see empty', async ({ page }) => {
    await pressButton(page, 'Enter this meal manually');

    await expect(page.getByText(`“${DRAFT_TEXT}”`)).toBeVisible();
    await expect(getField(page, 'Name')).toHaveValue('');
  });

  for (const [response, message] of [
    ['Refused', 'The store couldn’t complete the purchase'],
    ['Cancelled', 'You weren’t charged'],
  ] as const) {
    test(`store response "${response}" keeps the Paywall open`, async ({ page }) => {
      await setStoreResponse(page, response);

      await pressButton(page, 'Subscribe');

      await expect(page.getByText(message)).toBeVisible();
      await expect(getButton(page, 'Subscribe')).toBeEnabled();
    });
  }

  test('a pending purchase estimates it once approved', async ({ page }) => {
    await setStoreResponse(page, 'Pending');
    await pressButton(page, 'Subscribe');
    await expect(page.getByText('waiting for approval')).toBeVisible();

    await runPanelAction(page, 'Approve the pending purchase');

    await expect(getMealRow(page)).toHaveText([ESTIMATED_DRAFT]);
  });

  test('a purchase made while the server is unreachable is confirmed later', async ({
    device,
    page,
  }) => {
    await device.setOffline(true);
    await pressButton(page, 'Subscribe');
    await expect(page.getByText('we couldn’t confirm it yet')).toBeVisible();

    await device.setOffline(false);

    await expect(getMealRow(page)).toHaveText([ESTIMATED_DRAFT]);
  });

  test('a restored purchase estimates it', async ({ page }) => {
    await runPanelAction(page, 'Add a purchase to restore');

    await pressButton(page, 'Restore purchases');

    await expect(page.getByText('Your subscription is restored')).toBeVisible();
    await expect(getMealRow(page)).toHaveText([ESTIMATED_DRAFT]);
  });

  test('restoring without a purchase says so', async ({ page }) => {
    await pressButton(page, 'Restore purchases');

    await expect(page.getByText('There’s no active subscription')).toBeVisible();
  });
});
