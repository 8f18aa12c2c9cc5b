import { getButton, getField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchTodayMeals } from './support/mealApi';
import { expectToday, getFoodRow, getMealRow, openMeal, snapMeal } from './support/meals';

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('the shutter logs a photo in two taps and returns to Today', async ({ device, page }) => {
    const account = await device.signUp();

    await pressButton(page, 'Snap');
    await pressButton(page, 'Take photo');

    await expectToday(page);
    await expect(getMealRow(page)).toHaveCount(1);
    await expect
      .poll(() => fetchTodayMeals(account))
      .toMatchObject([{ source: 'photo', photoKey: expect.any(String) }]);
  });

  test('a photo from the gallery is estimated, and shown with its kcal range', async ({
    device,
    page,
  }) => {
    await device.signUp();

    await snapMeal(page, 'orange.jpg');
    await openMeal(page, 'kcal');

    await expect(page.getByText(/likely [\d,]+–[\d,]+/)).toBeVisible();
    await expect(page.getByAltText('Photo of this meal')).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('the note is sent with the photo', async ({ device, page }) => {
    const account = await device.signUp();

    await snapMeal(page, 'strawberry.jpg', 'with butter');

    await expect.poll(() => fetchTodayMeals(account)).toMatchObject([{ note: 'with butter' }]);
  });

  test('a photo queued offline survives a reload, and is estimated once online', async ({
    device,
    page,
  }) => {
    await device.signUp();
    await device.setOffline(true);
    await snapMeal(page, 'orange.jpg');
    await expect(getMealRow(page)).toContainText('Waiting for connection');

    await page.reload();
    await expect(getMealRow(page)).toContainText('Waiting for connection');
    await expect(getMealRow(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
    await device.setOffline(false);

    await expect(getMealRow(page)).toContainText('kcal');
  });

  test('a file that is no photo is explained, and logs nothing', async ({ device, page }) => {
    const account = await device.signUp();
    await pressButton(page, 'Snap');
    const fileChooser = page.waitForEvent('filechooser');

    await pressButton(page, 'Choose a photo');
    await (
      await fileChooser
    ).setFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') });

    await expect(page.getByText('That photo couldn’t be read')).toBeVisible();
    expect(await fetchTodayMeals(account)).toEqual([]);
  });

  test('without an allowance the Paywall opens before any upload, and the photo is kept', async ({
    device,
    page,
  }) => {
    await device.signUp({ plan: 'freeUsed' });
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await snapMeal(page, 'orange.jpg');
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await pressButton(page, 'Close');

    await expect(getButton(page, 'Use this photo')).toBeVisible();
    expect(requestUrls.filter((url) => /\/(media|meals)$/.test(url))).toEqual([]);
  });

  test('a photo without food fails plainly, and can be described instead', async ({
    device,
    page,
  }) => {
    await device.signUp({ plan: 'free' });
    await snapMeal(page, 'cat.jpg');
    await openMeal(page, 'Couldn’t estimate');
    await expect(page.getByText('We didn’t spot any food')).toBeVisible();

    await getField(page, 'Describe it instead').fill('a banana');
    await pressButton(page, 'Estimate from this description');

    await expect(getFoodRow(page)).toHaveText([/Banana/]);
  });
});

test.describe('an unsure photo', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signUp({ plan: 'free' });
    // A vague note gives a low confidence with any model weights.
    await snapMeal(page, 'broccoli.jpg', 'some pasta');
    await openMeal(page, 'Needs review');
  });

  test('is corrected in one tap from "Which is closest?"', async ({ page }) => {
    const choices = page.getByRole('radiogroup', { name: 'Which is closest?' }).first();
    const alternative = await choices.getByRole('radio', { checked: false }).first().innerText();

    await choices.getByRole('radio', { name: alternative, exact: true }).click();

    await expect(getFoodRow(page).first()).toContainText(new RegExp(`^${alternative}.*kcal`));
    await expect(choices.getByRole('radio', { checked: true })).toHaveText(alternative);
  });

  test('is estimated again from words, as part of the same free meal', async ({ page }) => {
    await getField(page, 'Describe it instead').fill('a banana');
    await pressButton(page, 'Estimate from this description');

    await expect(getFoodRow(page)).toHaveText([/Banana/]);
    await expect(page.getByText('Which is closest?')).toHaveCount(0);
  });
});

test('with the camera denied, the gallery, Type and a link to settings remain', async ({
  device,
  page,
}) => {
  await device.signUp();

  await pressButton(page, 'Snap');

  await expect(page.getByText('The camera is off for Forkful')).toBeVisible();
  await expect(getButton(page, 'Choose a photo')).toBeEnabled();
  await expect(getButton(page, 'Open phone settings')).toBeEnabled();
  await pressButton(page, 'Type it instead');
  await expect(getField(page, 'What did you eat?')).toBeFocused();
});
