import { createAccount } from '../support/accounts';
import { pressButton, selectTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('days with and without meals', async ({ page, device }) => {
  await device.signUp({ historyDayCount: 12 });
  await selectTab(page, 'Diary');
  const previousDay = page.getByRole('button', { name: 'Previous day' });
  await previousDay.click({ clickCount: 2 });
  await expect(page.getByTestId('daily-average')).toBeVisible();
  await captureScreen(page, 'diary-day');

  await page.getByTestId('daily-average').scrollIntoViewIfNeeded();
  await captureScreen(page, 'diary-average');

  await previousDay.click({ clickCount: 11 });
  await expect(page.getByText('No meals on this day')).toBeVisible();
  await captureScreen(page, 'diary-empty');

  await pressButton(page, 'Choose a date');
  await captureScreen(page, 'diary-calendar');
});

test('an unfinished first download', async ({ page, device }) => {
  const account = await createAccount({ historyDayCount: 90 });
  const { promise: connectionLoss, resolve: dropConnection } = createSignal();
  await page.route(/\/sync\?cursor=[1-9]/, (route) => connectionLoss.then(() => route.abort()));
  await device.signIn(account);
  await selectTab(page, 'Weight');
  await captureScreen(page, 'weight-downloading');
  await selectTab(page, 'Diary');
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'diary-downloading');

  dropConnection();
  await expect(page.getByRole('button', { name: 'Add a meal to this day' })).toBeVisible();
  await captureScreen(page, 'diary-offline');
});

function createSignal() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
