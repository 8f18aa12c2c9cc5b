import { createAccount, fetchAccountData } from './support/accounts';
import { pressButton, selectTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { getMealRow, typeMeal } from './support/meals';
import { addWeight, getWeightRow } from './support/weights';

test('a weight and a meal added offline survive a restart, then synchronize', async ({
  page,
  device,
}) => {
  const account = await device.signUp({ plan: 'free' });
  await expect(page.getByText('No meals yet today')).toBeVisible();
  await device.setOffline(true);
  await typeMeal(page, 'two eggs and toast');
  await selectTab(page, 'Weight');
  await addWeight(page, '70.5');

  await page.reload();
  await expect(getMealRow(page, 'two eggs and toast')).toContainText('Waiting for connection');
  await selectTab(page, 'Weight');
  await expect(getWeightRow(page, '70.5 kg')).toContainText('Waiting for connection');
  expect(await fetchAccountData(account)).toMatchObject({ meals: [], weights: [] });

  await device.setOffline(false);
  await expect(getWeightRow(page, '70.5 kg')).not.toContainText('Waiting for connection');
  await selectTab(page, 'Today');
  await expect(getMealRow(page)).toHaveText([/\d+\s*kcal.*g protein/]);
  expect(await fetchAccountData(account)).toMatchObject({
    meals: [{ text: 'two eggs and toast', status: 'ready' }],
    weights: [{ weightKg: 70.5 }],
  });
});

test('an interrupted first download shows no day as empty, and resumes', async ({
  page,
  device,
}) => {
  const laterPages = /\/sync\?cursor=[1-9]/;
  await page.route(laterPages, (route) => route.abort());
  await device.signIn(await createAccount({ historyDayCount: 90 }));
  await selectTab(page, 'Diary');
  await pressButton(page, 'Previous day');
  await expect(page.getByText('Some of your history isn’t on this phone yet')).toBeVisible();
  await expect(page.getByText('No meals on this day')).toBeHidden();

  await page.unroute(laterPages);
  await device.setOffline(false);
  await expect(getMealRow(page)).toHaveCount(4);
  await expect(page.getByTestId('daily-average')).toBeVisible();
});
