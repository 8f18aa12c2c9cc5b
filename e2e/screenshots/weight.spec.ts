import { createAccount } from '../support/accounts';
import { getField, pressButton, selectTab } from '../support/controls';
import { getDateDaysAgo } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import {
  addWeight,
  createWeight,
  getWeightRow,
  refuseNewWeights,
  saveWeightForm,
} from '../support/weights';

const LONG_NOTE =
  'After a long weekend away with the family, on the hotel scale, which reads a little ' +
  'differently from the one at home, and straight after breakfast';

test('the first entries', async ({ page, device }) => {
  const account = await device.signUp();
  await selectTab(page, 'Weight');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreen(page, 'weight-empty');

  await pressButton(page, 'Add your weight');
  await getField(page, 'Weight').fill('608');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weight-form-error');

  await getField(page, 'Weight').fill('61.8');
  await saveWeightForm(page);
  await captureScreen(page, 'weight-guide-offer');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'weight-one-entry');

  await createWeight(account, { date: getDateDaysAgo(12), weightKg: 62.6, note: LONG_NOTE });
  await expect(getWeightRow(page, '62.6 kg')).toBeVisible();
  await captureScreen(page, 'weight-two-entries');
  await getWeightRow(page, '62.6 kg').click();
  await captureScreen(page, 'weight-form-edit');
});

test('2,000 entries', async ({ page, device }) => {
  const account = await createAccount();
  for (let daysAgo = 0; daysAgo < 2000; daysAgo++) {
    const trendKg = 61 + daysAgo / 250 + 1.5 * Math.sin(daysAgo / 45);
    const weightKg = Number((trendKg + 0.4 * Math.sin(daysAgo ** 2)).toFixed(1));
    await createWeight(account, { date: getDateDaysAgo(daysAgo), weightKg });
  }
  await device.signIn(account);
  await selectTab(page, 'Weight');
  await expect(page.getByRole('img', { name: 'Weight chart' })).toBeVisible({ timeout: 90_000 });
  for (const range of ['Month', 'Year', 'All']) {
    await page.getByRole('radio', { name: range, exact: true }).click();
    await expect(page.getByRole('img', { name: 'Weight chart' })).toBeVisible();
    await captureScreen(page, `weight-${range.toLowerCase()}`);
  }
});

test('entries that have not reached the server', async ({ page, device }) => {
  const account = await createAccount();
  await createWeight(account, { date: getDateDaysAgo(70), weightKg: 63 });
  await device.signIn(account);
  await selectTab(page, 'Weight');
  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await captureScreen(page, 'weight-empty-range');

  await device.setOffline(true);
  await page.getByRole('radio', { name: '3 months' }).click();
  await addWeight(page, '134.5', 'lb');
  await pressButton(page, 'Use 134.5 lb');
  await captureScreen(page, 'weight-offline');

  await pressButton(page, 'Not now');
  await refuseNewWeights(page);
  await device.setOffline(false);
  await page.getByRole('button', { name: 'Discard change' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'weight-refused');
});
