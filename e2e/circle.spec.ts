import { randomUUID } from 'node:crypto';
import type { Circle } from '../src/api/circle';
import { type Account, callApi, createHandle } from './support/accounts';
import { API_URL } from './support/addresses';
import {
  chooseMemberAction,
  createFriend,
  createMember,
  getSharedMeals,
  openSharedMeal,
  searchHandle,
  sendRequest,
} from './support/circle';
import { confirmDialog, getField, getHeading, pressButton, selectTab } from './support/controls';
import { findTimeZoneAtHour, getDateDaysAgo, getToday, TEST_TIME_ZONE } from './support/dates';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { postMeal, uploadSamplePhoto } from './support/mealApi';

const MINUTE_MS = 60_000;

async function openCircle(device: Device, account: Account): Promise<void> {
  await device.signIn(account);
  await selectTab(device.page, 'Circle');
}

/** Opens a new member's Circle, in which one friend shares "Lentil soup". */
async function openCircleWithFriend(device: Device, timeZone = TEST_TIME_ZONE) {
  const account = await createMember();
  const friend = await createFriend(account, { timeZone });
  const meal = await postMeal(friend, 'Lentil soup', { localDate: getToday(timeZone) });
  await openCircle(device, account);
  await expect(getSharedMeals(device.page)).toContainText(['Lentil soup']);
  return { account, friend, meal };
}

async function getMealExpiryMs(account: Account): Promise<number> {
  const { friends } = await callApi<Circle>(account, 'GET', '/circle/today');
  return Math.min(
    ...friends.flatMap(({ meals }) => meals.map((meal) => Date.parse(meal.expiresAt))),
  );
}

test('Circle is locked at 15, without search', async ({ page, device }) => {
  const account = await createMember({ age: 15 });

  await openCircle(device, account);

  await expect(getHeading(page, 'Circle opens at 16')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Find' })).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  const search = callApi(account, 'POST', '/circle/search', { handle: 'maya' });
  await expect(search).rejects.toThrow('under_age');
});

test('today’s meals, and nothing else, are shared once a request is accepted', async ({
  device,
  createDevice,
}) => {
  const [requester, addressee] = [await createMember(), await createMember()];
  const localDate = getDateDaysAgo(1);
  const weight = { date: getToday(), weightKg: 87.6 };
  await postMeal(requester, 'Lentil soup');
  await postMeal(addressee, 'Fish tacos');
  for (const account of [requester, addressee]) {
    await postMeal(account, 'Old pizza', { localDate });
    await callApi(account, 'POST', '/weights', { id: randomUUID(), ...weight });
  }
  const addresseeDevice = await createDevice();
  const pages = [device.page, addresseeDevice.page];
  await openCircle(device, requester);
  await openCircle(addresseeDevice, addressee);

  await selectTab(device.page, 'Find');
  await searchHandle(device.page, ` @${addressee.profile.handle?.toUpperCase()}`);
  await pressButton(device.page, 'Send request');
  await expect(device.page.getByText('Waiting for an answer')).toBeVisible();
  await selectTab(device.page, 'Friends');
  await expect(addresseeDevice.page.getByRole('tab', { name: 'new request' })).toBeVisible();
  for (const page of pages) await expect(getHeading(page, 'Room at the table')).toBeVisible();

  await selectTab(addresseeDevice.page, 'Requests');
  await pressButton(addresseeDevice.page, 'Accept');
  await selectTab(addresseeDevice.page, 'Friends');

  await expect(getSharedMeals(device.page)).toHaveText([/Fish tacos420 kcal · 21\sg\sprotein/]);
  await expect(getSharedMeals(addresseeDevice.page)).toHaveText([/Lentil soup/]);
  for (const page of pages) await expect(page.getByText(/87\.6|Old pizza/)).toHaveCount(0);
});

test('first use asks for a handle and says what friends see', async ({ page, device }) => {
  await device.signUp();
  await selectTab(page, 'Circle');
  await expect(getHeading(page, 'Friends never see')).toBeVisible();

  await getField(page, 'Your handle').fill(createHandle());
  await pressButton(page, 'Save');

  await expect(getHeading(page, 'Room at the table')).toBeVisible();
});

test('an unknown handle is not found', async ({ page, device }) => {
  await openCircle(device, await createMember());
  await selectTab(page, 'Find');

  await searchHandle(page, 'nobody_at_all');

  await expect(page.getByRole('alert')).toContainText('couldn’t find @nobody_at_all');
});

test('a request marks the tab, and can be declined or cancelled', async ({ page, device }) => {
  const account = await createMember();
  await device.signIn(account);
  await sendRequest(account, await createMember());
  await sendRequest(await createMember(), account);
  await expect(page.getByTestId('tab-badge')).toBeVisible();
  await selectTab(page, 'Circle');
  await selectTab(page, 'Requests');

  await pressButton(page, 'Decline');
  await pressButton(page, 'Cancel request');

  await expect(getHeading(page, 'No requests right now')).toBeVisible();
});

test('a friend’s new meal and its photo arrive live', async ({ page, device }) => {
  const { friend } = await openCircleWithFriend(device);

  await postMeal(friend, 'Espresso', { photoKey: await uploadSamplePhoto(friend) });

  await expect(getSharedMeals(page)).toContainText(['Lentil soup', 'Espresso']);
  await expect(getSharedMeals(page).locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('an open meal closes when its owner hides it', async ({ page, device }) => {
  const { friend, meal } = await openCircleWithFriend(device);
  await openSharedMeal(page, 'Lentil soup');
  await expect(page.getByTestId('food-row')).toContainText('Lentil soup');

  await callApi(friend, 'PATCH', `/meals/${meal.id}`, { hiddenFromCircle: true });

  await expect(getHeading(page, 'This meal is no longer shared')).toBeVisible();
});

test('the owner sees a reaction added and removed', async ({ page, device, createDevice }) => {
  const { account, friend } = await openCircleWithFriend(device);
  const ownerDevice = await createDevice();
  await ownerDevice.signIn(friend);
  await ownerDevice.page.getByTestId('meal-row').click();
  const reactions = ownerDevice.page.getByTestId('meal-reactions');

  await pressButton(page, 'React to Lentil soup');
  await page.getByRole('radio', { name: '😋' }).click();
  await expect(reactions).toContainText(`😋 @${account.profile.handle}`);

  await pressButton(page, 'Your reaction to Lentil soup: 😋');
  await page.getByRole('radio', { name: '😋' }).click();
  await expect(reactions).toHaveCount(0);
});

test('a failed reaction is reverted, with a message', async ({ page, device }) => {
  await openCircleWithFriend(device);
  await page.route(`${API_URL}/reactions`, (route) => route.abort());

  await pressButton(page, 'React to Lentil soup');
  await page.getByRole('radio', { name: '😋' }).click();

  await expect(page.getByText('Can’t reach Forkful')).toBeVisible();
  await expect(page.getByText('😋 You')).toHaveCount(0);
});

test('“Log this too” copies the meal into today', async ({ page, device }) => {
  await openCircleWithFriend(device);
  await openSharedMeal(page, 'Lentil soup');

  await pressButton(page, 'Log this too');
  await selectTab(page, 'Today');

  await expect(page.getByTestId('meal-row')).toHaveText([/Lentil soup.*420 kcal/]);
});

test('removing a friend ends the sharing', async ({ page, device }) => {
  await openCircleWithFriend(device);

  await chooseMemberAction(page, 'Remove from Circle');
  await confirmDialog(page, 'Remove');

  await expect(getHeading(page, 'Room at the table')).toBeVisible();
});

test('a reported member can be blocked, then unblocked', async ({ page, device }) => {
  const { account, friend } = await openCircleWithFriend(device);
  const search = () =>
    callApi(friend, 'POST', '/circle/search', { handle: account.profile.handle });
  await chooseMemberAction(page, 'Report');
  await page.getByRole('radio', { name: 'Spam or impersonation' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('Your report was sent')).toBeVisible();

  await pressButton(page, 'Block');
  await confirmDialog(page, 'Block');
  await expect(getSharedMeals(page)).toHaveCount(0);
  await expect(search()).rejects.toThrow('not_found');

  await selectTab(page, 'Requests');
  await pressButton(page, 'Unblock');
  await expect(getHeading(page, 'No requests right now')).toBeVisible();
  await expect(search()).resolves.toMatchObject({ id: account.profile.id });
});

test('offline, a restarted app shows the cache read-only', async ({ page, device }) => {
  const { friend } = await openCircleWithFriend(device);
  await device.setOffline(true);
  await postMeal(friend, 'Fish tacos');

  await page.reload();
  await selectTab(page, 'Circle');

  await expect(page.getByText('Circle is read-only')).toBeVisible();
  await expect(getSharedMeals(page)).toHaveText([/Lentil soup/]);
  await expect(page.getByRole('button', { name: 'React to Lentil soup' })).toBeDisabled();
  await device.setOffline(false);
  await expect(getSharedMeals(page)).toHaveText([/Lentil soup/, /Fish tacos/]);
});

test('backgrounded at 23:55 and resumed offline at 00:05, it is empty', async ({
  page,
  device,
}) => {
  const { account } = await openCircleWithFriend(device);
  const midnightMs = await getMealExpiryMs(account);
  await page.clock.setFixedTime(midnightMs - 5 * MINUTE_MS);
  await device.setOffline(true);
  await expect(getSharedMeals(page)).toHaveCount(1);

  await page.clock.setFixedTime(midnightMs + 5 * MINUTE_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText('Nothing shared today')).toBeVisible();
});

test('a meal from a time zone six hours behind stays until its owner’s midnight', async ({
  page,
  device,
}) => {
  await page.clock.install();
  const { account } = await openCircleWithFriend(device, findTimeZoneAtHour(6));
  const midnightMs = await getMealExpiryMs(account);
  await device.setOffline(true);

  await page.clock.fastForward(midnightMs - Date.now() - MINUTE_MS);
  await expect(getSharedMeals(page)).toHaveCount(1);
  await page.clock.fastForward(2 * MINUTE_MS);

  await expect(page.getByText('Nothing shared today')).toBeVisible();
});
