import type { Page } from '@playwright/test';
import { callApi } from './support/accounts';
import { fillFields, getButton, getField, getHeading, pressButton } from './support/controls';
import { getToday } from './support/dates';
import { expect, test } from './support/fixtures';
import { fetchTodayMeals } from './support/mealApi';
import {
  chooseAddOption,
  expectToday,
  getDayKcal,
  getFoodRow,
  getMealRow,
  getMealSummary,
  logManualMeal,
  openMeal,
  readKcal,
  submitDescription,
  typeAndOpenMeal,
  typeMeal,
} from './support/meals';

/** Stands in for the system's text size, which the browser preview does not apply. */
function doubleTextSize(page: Page): Promise<void> {
  return page.locator('div[dir="auto"], input').evaluateAll((elements) => {
    for (const element of elements) {
      const { fontSize } = getComputedStyle(element);
      Object.assign(element.style, { fontSize: `calc(2 * ${fontSize})`, lineHeight: 'normal' });
    }
  });
}

test.describe('typing a meal', () => {
  test('"two eggs and toast" becomes a ready meal with five nutrients, and updates the totals', async ({
    device,
    page,
  }) => {
    await device.signUp();
    await expect(page.getByText('No meals yet today')).toBeVisible();

    await typeMeal(page, 'two eggs and toast');

    await expect(getMealRow(page, /eggs and toast/i)).toContainText(/\d+ kcal\s*\d+ g protein/);
    const kcal = await readKcal(getMealRow(page));
    expect(kcal).toBeGreaterThan(150);
    await expect(getDayKcal(page)).toHaveText(String(kcal));
    await openMeal(page, /eggs and toast/i);
    await expect(getMealSummary(page)).toContainText(/Protein\d+ gCarbs\d+ gFat\d+ gFiber\d+ g/);
  });

  test('takes two taps, with the field focused and the slot preselected', async ({
    device,
    page,
  }) => {
    await device.signUp();

    await pressButton(page, 'Type');
    await expect(getField(page, 'What did you eat?')).toBeFocused();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(1);
    await page.keyboard.type('a banana');
    await pressButton(page, 'Estimate');

    await expect(getMealRow(page, 'Banana')).toContainText('kcal');
  });

  test('a double tap on Estimate logs one meal and opens no Paywall', async ({ device, page }) => {
    const account = await device.signUp({ plan: 'free' });
    await pressButton(page, 'Type');
    await getField(page, 'What did you eat?').fill('a banana');

    await getButton(page, 'Estimate').dblclick();

    await expect(getMealRow(page)).toContainText('kcal');
    expect(await fetchTodayMeals(account)).toHaveLength(1);
  });

  test('a description that is too long is explained and kept whole', async ({ device, page }) => {
    await device.signUp();
    const text = 'egg '.repeat(130);

    await typeMeal(page, text);

    await expect(page.getByRole('alert')).toContainText('519 characters. Shorten it to 500');
    await expect(getField(page, 'What did you eat?')).toHaveValue(text);
  });

  test('closing the form asks before it discards the text', async ({ device, page }) => {
    await device.signUp();
    await pressButton(page, 'Type');
    await getField(page, 'What did you eat?').fill('a banana');

    await pressButton(page, 'Close');
    await pressButton(page, 'Keep editing');

    await expect(getField(page, 'What did you eat?')).toHaveValue('a banana');
  });

  test('a sync event keeps the focus and the draft', async ({ device, page }) => {
    const account = await device.signUp();
    await pressButton(page, 'Type');
    await getField(page, 'What did you eat?').pressSequentially('a ban');

    await callApi(account, 'POST', '/meals', {
      id: crypto.randomUUID(),
      localDate: getToday(),
      slot: 'snack',
      source: 'text',
      text: 'an apple',
    });
    await expect(page.getByTestId('meal-row')).toContainText('kcal');
    await page.keyboard.type('ana');

    await expect(getField(page, 'What did you eat?')).toHaveValue('a banana');
  });

  test('offline, the meal waits for a connection and is then estimated', async ({
    device,
    page,
  }) => {
    await device.signUp();
    await device.setOffline(true);

    await typeMeal(page, 'a banana');
    await expect(getMealRow(page)).toContainText('Waiting for connection');
    await device.setOffline(false);

    await expect(getMealRow(page, 'Banana')).toContainText('kcal');
  });

  test('a meal with low confidence carries the Needs review badge until Looks right', async ({
    device,
    page,
  }) => {
    const account = await device.signUp();
    await typeMeal(page, 'two eggs and blorptang');
    await expect(getMealRow(page)).toContainText('Needs review');
    expect((await fetchTodayMeals(account))[0]?.confidence).toBeLessThan(0.6);

    await openMeal(page, 'Needs review');
    await pressButton(page, 'Looks right');

    await expectToday(page);
    await expect(getMealRow(page)).not.toContainText('Needs review');
  });
});

test.describe('the follow-up question', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signUp();
    await typeMeal(page, 'some pasta');
    await openMeal(page, 'One quick question');
  });

  test('"some pasta" asks one portion question, and a second tap yields a ready meal', async ({
    page,
  }) => {
    await expect(page.getByRole('heading', { name: /\?$/ })).toHaveText(/How much pasta/);

    await page.getByRole('button', { name: 'A large bowl' }).click();

    await expect(getFoodRow(page, 'Pasta')).toContainText('2½ cups');
    await expect(page.getByText('One quick question')).toHaveCount(0);
  });

  test('accepts an answer in free text', async ({ page }) => {
    await getField(page, 'Or say it your way').fill('200 g');
    await pressButton(page, 'Send answer');

    await expect(getFoodRow(page, 'Pasta')).toContainText('200 g');
  });

  test('"I’m not sure" gives a typical portion that needs review', async ({ page }) => {
    await pressButton(page, 'I’m not sure');

    await expect(getMealSummary(page)).toContainText('Needs review');
  });
});

test.describe('text without food', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signUp({ plan: 'free' });
    await typeAndOpenMeal(page, 'hello there');
    await expect(page.getByText('We didn’t find any food')).toBeVisible();
  });

  test('can be described again, on the unspent free estimate', async ({ page }) => {
    await getField(page, 'Describe it instead').fill('a banana');
    await pressButton(page, 'Estimate from this description');

    await expect(getFoodRow(page, 'Banana')).toContainText('kcal');
  });

  test('is not offered as the name of a manual entry', async ({ page }) => {
    await pressButton(page, 'Enter manually');

    await expect(getField(page, 'Name')).toHaveValue('');
  });

  test('can be entered manually, as the same meal', async ({ page }) => {
    await pressButton(page, 'Enter manually');
    await fillFields(page, { Name: 'Stew', Calories: '450' });
    await pressButton(page, 'Save');

    await expect(getMealRow(page)).toHaveText([/Stew.*450 kcal/]);
  });

  test('Retry sends the meal to the estimator again', async ({ page }) => {
    const response = page.waitForResponse((candidate) => candidate.url().endsWith('/retry'));

    await pressButton(page, 'Retry');

    expect(await (await response).json()).toMatchObject({ status: 'estimating' });
  });
});

test.describe('entering a meal manually', () => {
  test('reads "1,200" and "70,5" as typed, offline and without an allowance', async ({
    device,
    page,
  }) => {
    await device.signUp({ plan: 'freeUsed' });
    await device.setOffline(true);

    await logManualMeal(page, 'Feast', { Calories: '1,200', Protein: ' 70,5 ' });

    await expect(getMealRow(page, 'Feast')).toContainText(/1,200 kcal\s*71 g protein/);
  });

  test('shows each error beside its field and keeps the input', async ({ device, page }) => {
    await device.signUp();

    await logManualMeal(page, 'Stew', { Fat: 'lots' });

    await expect(page.getByRole('alert')).toHaveText([/Enter the calories/, /Enter a number/]);
    await expect(getField(page, 'Name')).toHaveValue('Stew');
  });

  test('keeps the bottom field and Save visible at 360×640 with doubled text', async ({
    device,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await device.signUp();
    await chooseAddOption(page, 'Enter manually');

    await getField(page, 'Fiber').waitFor();
    await doubleTextSize(page);
    await getField(page, 'Fiber').click();

    await expect(getField(page, 'Fiber')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('the "+" modal', () => {
  test('logs a meal again in two taps, and Undo removes the copy', async ({ device, page }) => {
    await device.signUp({ plan: 'freeUsed' });
    await logManualMeal(page, 'Protein bar', { Calories: '210' });

    await pressButton(page, 'Add a meal');
    await page.getByRole('button', { name: 'Log again: Protein bar' }).click();
    await expect(getDayKcal(page)).toHaveText('420');
    await pressButton(page, 'Undo');

    await expect(getDayKcal(page)).toHaveText('210');
  });

  test('passes the chosen slot on to the form', async ({ device, page }) => {
    await device.signUp();
    await pressButton(page, 'Add a meal');
    await page.getByRole('button', { name: '· Today' }).click();
    const slot = await page.getByRole('radio', { checked: false }).first().innerText();

    await page.getByRole('radio', { name: slot }).click();
    await page.getByRole('button', { name: 'Say it in your own words' }).click();
    await submitDescription(page, 'a banana');

    await expect(getMealRow(page, 'Banana')).toContainText(slot);
  });
});

test('the hero card’s info icon opens Sources', async ({ device, page }) => {
  await device.signUp();

  await pressButton(page, 'Where these numbers come from');
  await expect(getHeading(page, 'Sources')).toBeVisible();
});

test('the hero card opens Guides', async ({ device, page }) => {
  await device.signUp();
  await page.getByRole('button', { name: 'Open your guides' }).click();

  await expect(page.getByRole('heading', { name: 'Your guide' })).toBeVisible();
});
