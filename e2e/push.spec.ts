import { API_URL } from './support/addresses';
import { runPanelAction } from './support/billing';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getMealRow, getMealSummary, snapMeal, typeMeal } from './support/meals';

const READY_TEXT = 'Your meal estimate is ready';

test('a push arrives in the background, and the meal is ready on return', async ({
  device,
  page,
}) => {
  await page.clock.install();
  await device.signUp();
  // Like a suspended app, this one loses its connections once the server has the meal.
  await page.route(
    `${API_URL}/meals`,
    async (route) => {
      await device.setOffline(true);
      await route.continue();
    },
    { times: 1 },
  );
  await snapMeal(page, 'orange.jpg');

  await pressButton(page, 'Developer panel');
  await expect(page.getByText(READY_TEXT)).toBeVisible();
  await pressButton(page, 'Close developer panel');
  await page.clock.fastForward('01:00');
  await expect(getMealRow(page)).not.toContainText('kcal');
  await device.setOffline(false);

  await expect(getMealRow(page)).toContainText('kcal');
});

test('tapping the notification opens the meal', async ({ device, page }) => {
  await device.signUp();
  await snapMeal(page, 'orange.jpg');

  await runPanelAction(page, READY_TEXT);

  await expect(getMealSummary(page)).toContainText('kcal');
});

test('the permission is not requested before the first photo', async ({ device, page }) => {
  await device.signUp();
  await typeMeal(page, 'a banana');
  await expect(getMealRow(page)).toContainText('kcal');

  await pressButton(page, 'Developer panel');

  await expect(page.getByText('The app has not asked yet')).toBeVisible();
});

test('with the permission denied, Today still shows the estimate', async ({ device, page }) => {
  await device.signUp();
  await pressButton(page, 'Developer panel');
  await page.getByRole('switch', { name: 'Allow push notifications' }).click();
  await pressButton(page, 'Close developer panel');

  await snapMeal(page, 'orange.jpg');

  await expect(getMealRow(page)).toContainText('kcal');
});
