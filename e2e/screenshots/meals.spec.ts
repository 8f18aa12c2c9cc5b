import { expect, test } from '../support/fixtures';
import {
  chooseAddOption,
  chooseMenuAction,
  getButton,
  getField,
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
  await getButton(page, 'Add a meal').click();
  await expect(page.getByRole('button', { name: 'Log again:' }).first()).toBeVisible();
  await captureScreen(page, 'add-meal');
  await getButton(page, 'Close').click();
  await getButton(page, 'Type').click();
  await captureScreen(page, 'type-meal');
  await getButton(page, 'Close').click();
  await getButton(page, 'Snap').click();
  await expect(getButton(page, 'Type it instead')).toBeVisible();
  await captureScreen(page, 'capture-denied');
  await getButton(page, 'Close').click();
  await chooseAddOption(page, 'Enter manually');
  await getField(page, 'Fat').fill('lots');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'manual-meal-errors');
});

test('a typed meal', async ({ device, page }) => {
  await device.signUp();
  await typeAndOpenMeal(page, '1 cup brown rice, a slice of toast and blorptang');
  await captureScreen(page, 'meal-review');
  await page.getByText('Numbers are estimates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-review-scrolled');
  await getFoodRow(page, 'rice').click();
  await getButton(page, 'More').click();
  await captureScreen(page, 'edit-food');
  await getButton(page, 'Edit numbers').click();
  await captureScreen(page, 'edit-food-numbers');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add it').click();
  await captureScreen(page, 'add-food');
  await getButton(page, 'Add').click();
  await expect(getFoodRow(page, 'Couldn’t estimate')).toBeVisible();
  await captureScreen(page, 'meal-food-failed');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'meal-menu');
  await getButton(page, 'Close').click();
  await chooseMenuAction(page, 'Rename');
  await captureScreen(page, 'meal-rename');
});

test('a question and a failure', async ({ device, page }) => {
  await device.signUp();
  await typeAndOpenMeal(page, 'some pasta');
  await captureScreen(page, 'meal-question');
  await getButton(page, 'Back').click();
  await typeAndOpenMeal(page, 'hello there');
  await captureScreen(page, 'meal-failed');
});

test('a meal that the server refuses', async ({ device, createDevice, page }) => {
  const account = await device.signUp({ plan: 'free' });
  await device.setOffline(true);
  await getButton(page, 'Type').click();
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
    await getButton(page, 'Snap').click();
    await expect(getButton(page, 'Take photo')).toBeEnabled();
    await captureScreen(page, 'capture');
    await getButton(page, 'Close').click();
    await snapMeal(page, 'coffee.jpg');
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await getButton(page, 'Close').click();
    await captureScreen(page, 'capture-kept');
  });

  test('photo meals', async ({ device, page }) => {
    await device.signUp();
    await snapMeal(page, 'cat.jpg');
    await openMeal(page, 'Couldn’t estimate');
    await captureScreen(page, 'meal-photo-failed');
    await getButton(page, 'Back').click();
    await snapMeal(page, 'broccoli.jpg', 'some pasta with broccoli');
    await openMeal(page, 'Needs review');
    await captureScreen(page, 'meal-photo-unsure');
    await getButton(page, 'Back').click();
    await captureScreen(page, 'today-photos');
  });
});
