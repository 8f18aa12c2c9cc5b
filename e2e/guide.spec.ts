import type { Page } from '@playwright/test';
import { completeSetupSteps, fillBirthDate, openSettings } from './support/accountScreens';
import { chooseOption, confirmDialog, getField, getHeading, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function openGuides(page: Page) {
  await openSettings(page);
  await pressButton(page, /^Your guide/);
}

for (const { age, kcal, macros } of [
  { age: 30, kcal: '1,820', macros: 'Protein114 gCarbs205 gFat61 gFiber25 g' },
  { age: 27, kcal: '1,840', macros: 'Protein115 gCarbs207 gFat61 gFiber26 g' },
]) {
  test(`a lightly active woman of ${age}, 165 cm and 60 kg gets a ${kcal} kcal guide`, async ({
    page,
    device,
  }) => {
    await device.signUp({ age: null });
    await completeSetupSteps(page, { age });
    await expect(page.getByText(`Each day${kcal} kcal${macros}`)).toBeVisible();

    await pressButton(page, 'Save');

    await expect(page.getByText(`of your ${kcal} kcal guide`)).toBeVisible();
  });
}

test('with the guide off, setup needs only the birth date', async ({ page, device }) => {
  await device.signUp({ age: null });
  await fillBirthDate(page, 30);
  await page.getByRole('switch', { name: 'Use a calorie guide' }).click();

  await pressButton(page, 'Save');

  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('a birth date that does not exist is refused beside its fields', async ({ page, device }) => {
  await device.signUp({ age: null });
  await getField(page, 'Day').click();
  await page.keyboard.type('31021990', { delay: 30 });

  await pressButton(page, 'Continue');

  await expect(getField(page, 'Year')).toHaveValue('1990');
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
});

test('the 1,200 kcal floor is explained', async ({ page, device }) => {
  await device.signUp({ age: null });

  await completeSetupSteps(page, { age: 60, heightCm: '155', goal: 'Lose steadily' });

  await expect(page.getByText(/never go below 1,200 kcal.*slower/)).toBeVisible();
});

test('5 ft 7 in and 151 lb read back unchanged on another device', async ({
  page,
  device,
  createDevice,
}) => {
  const account = await device.signUp();
  await openGuides(page);
  await pressButton(page, /^Height and weight/);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'ft + in' }).click();
  await sheet.getByRole('radio', { name: 'lb' }).click();
  await expect(sheet.getByRole('radio', { name: 'lb' })).toBeChecked();
  await getField(page, 'Feet').fill('5');
  await getField(page, 'Inches').fill('7');
  await getField(page, 'Weight').fill('151');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText('Your guide is saved.')).toBeVisible();

  const otherDevice = await createDevice();
  await otherDevice.signIn(account);
  await openGuides(otherDevice.page);

  await expect(otherDevice.page.getByText('5 ft 7 in · 151 lb')).toBeVisible();
});

test('a weight typed key by key with a decimal comma is kept', async ({ page, device }) => {
  await device.signUp();
  await openGuides(page);
  await pressButton(page, /^Height and weight/);
  await getField(page, 'Weight').fill('');

  await getField(page, 'Weight').pressSequentially('70,25');
  await pressButton(page, 'Done');

  await expect(page.getByText('165 cm · 70.25 kg')).toBeVisible();
});

test('leaving the guide with unsaved changes asks first', async ({ page, device }) => {
  await device.signUp();
  await openGuides(page);
  await pressButton(page, /^Activity/);
  await chooseOption(page, 'Very active');
  await pressButton(page, 'Done');

  await pressButton(page, 'Back');
  await confirmDialog(page, 'Discard');

  await expect(page.getByText('1,820 kcal a day')).toBeVisible();
  await expect(getHeading(page, 'Settings')).toBeVisible();
});
