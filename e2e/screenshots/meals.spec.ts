import { getButton, getField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  chooseAddOption,
  chooseMenuAction,
  getFoodRow,
  getMealRow,
  logManualMeal,
  openMeal,
  snapMeal,
  submitDescription,
  typeAndOpenMeal,
  typeMeal,
} from '../support/meals';
import { captureScreen } from '../support/screenshots';

const SYNC_URL = /\/sync\?/;

test('Today', async ({ device, page }) => {
  await device.signUp();
  await expect(page.getByText('No meals yet today')).toBeVisible();
  await captureScreen(page, 'today-empty');
  await typeMeal(page, 'a large latte');
  await typeMeal(page, 'two eggs and toast');
  await typeMeal(page, 'chicken breast, 1 cup brown rice and broccoli');
  await expect(getMealRow(page, 'kcal')).toHaveCount(3);
  await captureScreen(page, 'today');
  await typeMeal(page, 'hello there');
  await typeMeal(page, 'some pasta');
  await expect(getMealRow(page, 'One quick question')).toBeVisible();
  await device.setOffline(true);
  await typeMeal(page, 'an apple');
  await expect(getMealRow(page, 'Waiting for connection')).toBeVisible();
  await captureScreen(page, 'today-states');
  await openMeal(page, 'Waiting for connection');
  await captureScreen(page, 'meal-waiting');
});

test('Today before the first download', async ({ device, page }) => {
  await page.route(SYNC_URL, () => undefined);
  await device.signUp();
  await captureScreen(page, 'today-loading');
});

test('a running estimate', async ({ device, page }) => {
  await device.signUp();
  await expect(page.getByText('No meals yet today')).toBeVisible();
  // The app never receives the result.
  await page.route(SYNC_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), meals: [] } });
  });
  await typeMeal(page, 'a large latte');
  await snapMeal(page, 'orange.jpg');
  await expect(getMealRow(page, 'Estimating')).toHaveCount(2);
  await captureScreen(page, 'today-estimating');
  await openMeal(page, 'latte');
  await captureScreen(page, 'meal-estimating');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a meal past the daily limit', async ({ device, page }) => {
  await device.signUp();
  await page.route('**/meals', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await typeMeal(page, 'an apple after my appointment');
  await openMeal(page, 'Not saved yet');
  await captureScreen(page, 'meal-rate-limited');
  await pressButton(page, 'Enter manually');
  await captureScreen(page, 'manual-meal');
});

test('Today with the guide off, and long values', async ({ device, page }) => {
  await device.signUp({ age: 15 });
  const name = 'Grandmother’s slow-cooked beef and barley stew with dumplings and buttered greens';
  await logManualMeal(page, name, { Calories: '12,450', Protein: '1200', Carbs: '1040' });
  await expect(getMealRow(page)).toBeVisible();
  await captureScreen(page, 'today-guide-off');
  await openMeal(page, 'stew');
  await captureScreen(page, 'meal-long');
});

test('logging forms', async ({ device, page }) => {
  await device.signUp({ historyDayCount: 14 });
  await pressButton(page, 'Add a meal');
  await expect(page.getByRole('button', { name: 'Log again:' }).first()).toBeVisible();
  await captureScreen(page, 'add-meal');
  await pressButton(page, 'Close');
  await pressButton(page, 'Type');
  await captureScreen(page, 'type-meal');
  await pressButton(page, 'Close');
  await pressButton(page, 'Snap');
  await expect(getButton(page, 'Type it instead')).toBeVisible();
  await captureScreen(page, 'capture-denied');
  await pressButton(page, 'Close');
  await chooseAddOption(page, 'Enter manually');
  await getField(page, 'Fat').fill('lots');
  await pressButton(page, 'Save');
  await captureScreen(page, 'manual-meal-errors');
});

test('a typed meal', async ({ device, page }) => {
  await device.signUp();
  await typeAndOpenMeal(page, '1 cup brown rice, a slice of toast and blorptang');
  await captureScreen(page, 'meal-review');
  await page.getByText('Numbers are estimates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-review-scrolled');
  await getFoodRow(page, 'rice').click();
  await pressButton(page, 'More');
  await captureScreen(page, 'edit-food');
  await pressButton(page, 'Edit numbers');
  await captureScreen(page, 'edit-food-numbers');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add it');
  await captureScreen(page, 'add-food');
  await pressButton(page, 'Add');
  await expect(getFoodRow(page, 'Couldn’t estimate')).toBeVisible();
  await captureScreen(page, 'meal-food-failed');
  await pressButton(page, 'More options');
  await captureScreen(page, 'meal-menu');
  await pressButton(page, 'Close');
  await chooseMenuAction(page, 'Rename');
  await captureScreen(page, 'meal-rename');
});

test('a question and a failure', async ({ device, page }) => {
  await device.signUp();
  await typeAndOpenMeal(page, 'some pasta');
  await captureScreen(page, 'meal-question');
  await pressButton(page, 'Back');
  await typeAndOpenMeal(page, 'hello there');
  await captureScreen(page, 'meal-failed');
});

test('a meal that the server refuses', async ({ device, createDevice, page }) => {
  const account = await device.signUp({ plan: 'free' });
  await device.setOffline(true);
  await pressButton(page, 'Type');
  await submitDescription(page, 'an apple');
  const otherDevice = await createDevice();
  await otherDevice.signIn(account);
  await typeAndOpenMeal(otherDevice.page, 'a banana');
  await device.setOffline(false);
  await openMeal(page, 'Subscribe');
  await captureScreen(page, 'meal-refused');
});

test.describe('photos', () => {
  test.use({ permissions: ['camera'] });

  test('Capture', async ({ device, page }) => {
    await device.signUp({ plan: 'freeUsed' });
    await pressButton(page, 'Snap');
    await expect(getButton(page, 'Take photo')).toBeEnabled();
    await captureScreen(page, 'capture');
    await pressButton(page, 'Close');
    await snapMeal(page, 'coffee.jpg');
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await pressButton(page, 'Close');
    await captureScreen(page, 'capture-kept');
  });

  test('photo meals', async ({ device, page }) => {
    await device.signUp();
    await snapMeal(page, 'cat.jpg');
    await openMeal(page, 'Couldn’t estimate');
    await captureScreen(page, 'meal-photo-failed');
    await pressButton(page, 'Back');
    await snapMeal(page, 'broccoli.jpg', 'some pasta with broccoli');
    await openMeal(page, 'Needs review');
    await captureScreen(page, 'meal-photo-unsure');
    await pressButton(page, 'Back');
    await captureScreen(page, 'today-photos');
  });
});
