import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { callApi, createAccount, createHandle } from './support/accounts';
import { openSettings } from './support/accountScreens';
import { chooseOption, confirmDialog, getField, getHeading, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { logManualMeal } from './support/meals';

const WHITE = 'rgb(255, 255, 255)';

async function downloadExport(page: Page, name: RegExp) {
  await pressButton(page, /^Export/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return readFile(await download.path(), 'utf8');
}

test('the app restarts in dark mode, from its first frame and without a connection', async ({
  page,
  device,
}) => {
  await device.signUp();
  await device.setOffline(true);
  await openSettings(page);
  await chooseOption(page, 'Dark');
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', WHITE);
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      const heading = document.querySelector('[role="heading"]');
      if (!heading) return;
      document.body.dataset.firstHeadingColor = getComputedStyle(heading).color;
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  });

  await page.reload();

  await expect(getHeading(page, 'Today')).toHaveCSS('color', WHITE);
  await expect(page.locator('body')).toHaveAttribute('data-first-heading-color', WHITE);
});

test('deleting the account signs the user out, and their handle is no longer found', async ({
  page,
  device,
}) => {
  const handle = createHandle();
  const searcher = await createAccount({ handle: createHandle() });
  const searchHandle = () => callApi(searcher, 'POST', '/circle/search', { handle });
  await device.signUp({ handle });
  expect(await searchHandle()).toMatchObject({ handle });
  await openSettings(page);

  await pressButton(page, 'Delete my account and data');
  await confirmDialog(page, 'Delete everything');

  await expect(getField(page, 'Email address')).toHaveValue('');
  await expect(searchHandle()).rejects.toThrow('404');
});

test('a deletion without a connection says that the account still exists', async ({
  page,
  device,
}) => {
  await device.signUp();
  await openSettings(page);
  await device.setOffline(true);

  await pressButton(page, 'Delete my account and data');
  await confirmDialog(page, 'Delete everything');

  await expect(page.getByText('Your account hasn’t been deleted.')).toBeVisible();
  await expect(getHeading(page, 'Settings')).toBeVisible();
});

test('signing out warns about a meal that is not synchronized', async ({ page, device }) => {
  await device.signUp();
  await device.setOffline(true);
  await logManualMeal(page, 'Soup', { Calories: '200' });
  await openSettings(page);

  await pressButton(page, /^Sign out/);
  await expect(page.getByRole('alertdialog')).toContainText('1 change is only on this phone');
  await confirmDialog(page, 'Sign out anyway');

  await expect(getField(page, 'Email address')).toBeVisible();
});

test('a taken handle is refused', async ({ page, device }) => {
  const takenHandle = createHandle();
  await createAccount({ handle: takenHandle });
  await device.signUp();
  await openSettings(page);
  await pressButton(page, /^Handle/);

  await getField(page, 'Your handle').fill(takenHandle);
  await pressButton(page, 'Save');
  await expect(page.getByText('That handle is taken.')).toBeVisible();
});

test('a handle is saved in lower case, without its “@”', async ({ page, device }) => {
  const freeHandle = createHandle();
  await device.signUp();
  await openSettings(page);
  await pressButton(page, /^Handle/);
  await getField(page, 'Your handle').fill(`@${freeHandle.toUpperCase()}`);
  await pressButton(page, 'Save');

  await expect(page.getByText(`@${freeHandle}`, { exact: true })).toBeVisible();
});

test('the meals export has a row for each food in the JSON export', async ({ page, device }) => {
  await device.signUp({ historyDayCount: 3 });
  await page.getByText(/kcal guide/).waitFor();
  await openSettings(page);

  const { meals } = JSON.parse(await downloadExport(page, /^Everything/));
  const csv = await downloadExport(page, /^Meals \(CSV/);

  const foodCount = meals.flatMap((meal: { foods: unknown[] }) => meal.foods).length;
  expect(foodCount).toBeGreaterThan(0);
  expect(csv.split('\r\n')).toHaveLength(foodCount + 1);
});
