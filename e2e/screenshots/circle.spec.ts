import { callApi, createHandle } from '../support/accounts';
import { API_URL } from '../support/addresses';
import {
  chooseMemberAction,
  createFriend,
  createMember,
  getSharedMeals,
  openSharedMeal,
  searchHandle,
  sendRequest,
} from '../support/circle';
import { getField, getHeading, pressButton, selectTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { postMeal } from '../support/mealApi';
import { captureScreen } from '../support/screenshots';

test('friends and their meals', async ({ page, device }) => {
  await page.goto('/?signInAs=maya@example.com');
  await selectTab(page, 'Circle');
  await pressButton(page, /^React to Espresso/);
  await captureScreen(page, 'circle-picker');
  await page.getByRole('radio', { name: '😋' }).click();
  await captureScreen(page, 'circle-friends');
  await openSharedMeal(page, 'Espresso');
  await captureScreen(page, 'circle-photo-meal');
  await pressButton(page, 'Back');
  await openSharedMeal(page, 'Chicken burrito');
  await captureScreen(page, 'circle-typed-meal');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /@jonas.*@priya_cooks/ }).click();
  await captureScreen(page, 'circle-own-meal');
  await pressButton(page, 'Back');
  await pressButton(page, 'Options for @jonas');
  await captureScreen(page, 'circle-menu');
  await pressButton(page, 'Close');
  await chooseMemberAction(page, 'Report');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'circle-report');
  await pressButton(page, 'Close');
  await device.setOffline(true);
  await captureScreen(page, 'circle-offline');
});

test('first use', async ({ page, device }) => {
  await device.signUp();
  await selectTab(page, 'Circle');
  await captureScreen(page, 'circle-introduction');
  await getField(page, 'Your handle').fill(createHandle());
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Room at the table')).toBeVisible();
  await captureScreen(page, 'circle-empty');
  await selectTab(page, 'Requests');
  await captureScreen(page, 'circle-requests-empty');
  await selectTab(page, 'Find');
  await searchHandle(page, 'nobody');
  await captureScreen(page, 'circle-not-found');
  await searchHandle(page, 'priya_cooks');
  await captureScreen(page, 'circle-find');
});

test('requests and long names', async ({ page, device }) => {
  const createLongHandle = () => createHandle().padEnd(20, 'w');
  const account = await createMember();
  const friend = await createFriend(account, { handle: createLongHandle() });
  const meal = await postMeal(friend, 'Grandma’s slow-cooked lamb shoulder with rosemary potatoes');
  await sendRequest(await createMember({ handle: createLongHandle() }), account);
  await sendRequest(account, await createMember());
  await callApi(account, 'PUT', `/blocks/${(await createMember()).profile.id}`);
  await device.signIn(account);
  await selectTab(page, 'Circle');
  await selectTab(page, 'Requests');
  await captureScreen(page, 'circle-requests');
  await selectTab(page, 'Friends');
  await expect(getSharedMeals(page)).toHaveCount(1);
  await captureScreen(page, 'circle-long-names');
  await openSharedMeal(page, 'Grandma');
  await callApi(friend, 'DELETE', `/meals/${meal.id}`);
  await captureScreen(page, 'circle-meal-gone');
});

test('under 16', async ({ page, device }) => {
  await device.signUp({ age: 15 });
  await selectTab(page, 'Circle');
  await captureScreen(page, 'circle-locked');
});

test('a failed first download', async ({ page, device }) => {
  await page.route(`${API_URL}/circle/today`, (route) => route.abort());
  await device.signIn(await createMember());
  await selectTab(page, 'Circle');
  await captureScreen(page, 'circle-error');
});
