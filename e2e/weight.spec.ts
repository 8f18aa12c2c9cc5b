import { createAccount, fetchAccountData } from './support/accounts';
import { getField, pressButton, selectTab } from './support/controls';
import { getDateDaysAgo } from './support/dates';
import { expect, test } from './support/fixtures';
import {
  addWeight,
  createWeight,
  getWeightRow,
  refuseNewWeights,
  saveWeightForm,
} from './support/weights';

test('151 lb and 233 lb are unchanged after saving, synchronizing and reopening', async ({
  page,
  device,
  createDevice,
}) => {
  const account = await device.signUp();
  await selectTab(page, 'Weight');
  await addWeight(page, '151', 'lb');
  await addWeight(page, '233');

  const otherDevice = await createDevice();
  await otherDevice.signIn(account);
  await selectTab(otherDevice.page, 'Weight');
  for (const pounds of ['151', '233']) {
    await getWeightRow(otherDevice.page, `${pounds} lb`).click();
    await expect(getField(otherDevice.page, 'Weight')).toHaveValue(pounds);
    await saveWeightForm(otherDevice.page);
  }
  await expect(otherDevice.page.getByTestId('weight-row')).toHaveText([/233 lb/, /151 lb/]);
});

test('editing a note in another unit keeps the stored weight', async ({ page, device }) => {
  const account = await device.signUp();
  await createWeight(account, { date: getDateDaysAgo(1), weightKg: 70.35 });
  await selectTab(page, 'Weight');
  await getWeightRow(page, '70.35 kg').click();
  await page.getByRole('radio', { name: 'lb' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('After a run');
  await saveWeightForm(page);

  await expect(getWeightRow(page, 'After a run')).toContainText('155.1 lb');
  await expect
    .poll(async () => (await fetchAccountData(account)).weights)
    .toMatchObject([{ weightKg: 70.35, note: 'After a run' }]);
});

test('an edited weight updates the list and the chart', async ({ page, device }) => {
  await device.signUp();
  await selectTab(page, 'Weight');
  await addWeight(page, '70');
  await getWeightRow(page, '70 kg').click();
  await getField(page, 'Weight').fill('70,5');
  await saveWeightForm(page);

  await expect(page.getByTestId('weight-row')).toHaveText([/70\.5 kg/]);
  await expect(page.getByRole('img', { name: 'Weight chart. 70.5 kg' })).toBeVisible();
});

test('Undo restores a deleted entry', async ({ page, device }) => {
  await device.signUp();
  await selectTab(page, 'Weight');
  await addWeight(page, '70');
  await getWeightRow(page, '70 kg').click();
  await pressButton(page, 'Delete entry');
  await expect(page.getByText('No entries yet')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getWeightRow(page, '70 kg')).toBeVisible();
});

test('closing the form asks before it discards a typed weight', async ({ page, device }) => {
  await device.signUp();
  await selectTab(page, 'Weight');
  await pressButton(page, 'Add weight');
  await getField(page, 'Weight').fill('70');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Weight')).toHaveValue('70');
});

test('a new entry changes the guide only when the offer is accepted', async ({ page, device }) => {
  const account = await device.signUp();
  await selectTab(page, 'Weight');
  await addWeight(page, '65');
  await pressButton(page, 'Not now');
  await expect.poll(async () => (await fetchAccountData(account)).weights).toHaveLength(1);
  expect((await fetchAccountData(account)).guides).toMatchObject([{ calorieGuide: 1820 }]);

  await addWeight(page, '66');
  await expect(page.getByText('At 66 kg it would be 1,900 kcal.')).toBeVisible();
  await pressButton(page, 'Use 66 kg');
  await selectTab(page, 'Today');
  await expect(page.getByText('of your 1,900 kcal guide')).toBeVisible();
});

test('an entry that the server refused is shown and can be sent again', async ({
  page,
  device,
}) => {
  const account = await device.signUp();
  await refuseNewWeights(page);
  await selectTab(page, 'Weight');
  await addWeight(page, '70');
  await expect(page.getByText('couldn’t save this change')).toBeVisible();

  await page.unroute('**/weights');
  await pressButton(page, 'Try again');
  await expect.poll(async () => (await fetchAccountData(account)).weights).toHaveLength(1);
  await expect(page.getByText('couldn’t save this change')).toBeHidden();
});

test('scrolling reaches the oldest entry of a long list', async ({ page, device }) => {
  const account = await createAccount();
  for (let daysAgo = 0; daysAgo < 70; daysAgo++) {
    await createWeight(account, { date: getDateDaysAgo(daysAgo), weightKg: 70 });
  }
  await createWeight(account, { date: getDateDaysAgo(300), weightKg: 75, note: 'The first one' });
  await device.signIn(account);
  await selectTab(page, 'Weight');
  await page.getByTestId('weight-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getWeightRow(page, 'The first one')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test.describe('in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a weight dated 2027-04-20 shows April 20 in the list and the chart', async ({
    page,
    device,
  }) => {
    const account = await createAccount();
    await createWeight(account, { date: '2027-04-20', weightKg: 70 });
    await page.clock.setSystemTime('2027-04-23T12:00:00-07:00');
    await device.signIn(account);
    await selectTab(page, 'Weight');

    await expect(getWeightRow(page, '70 kg')).toContainText('Tuesday, Apr 20');
    await expect(page.getByRole('img', { name: '70 kg on Apr 20' })).toBeVisible();
  });
});
