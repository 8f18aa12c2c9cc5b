import { format, parseISO } from 'date-fns';
import { fillFields, getButton, getField, pressButton } from './support/controls';
import { getDateDaysAgo } from './support/dates';
import { expect, test } from './support/fixtures';
import { buildKnownFood, fetchTodayMeals, postMeal } from './support/mealApi';
import {
  chooseMenuAction,
  expectToday,
  getDayKcal,
  getFoodRow,
  getMealRow,
  getMealSummary,
  logManualMeal,
  openMeal,
  readKcal,
  typeAndOpenMeal,
} from './support/meals';

const THREE_FOODS = '2 eggs, 1 cup brown rice, 1 apple';

test.describe('editing a food', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signUp();
    await typeAndOpenMeal(page, THREE_FOODS);
    await expect(getFoodRow(page)).toHaveCount(3);
  });

  test('changing one amount changes only that food, and the total equals the sum', async ({
    page,
  }) => {
    const [eggText, , appleText] = await getFoodRow(page).allInnerTexts();
    const riceKcal = await readKcal(getFoodRow(page, 'rice'));

    await getFoodRow(page, 'rice').click();
    await getField(page, 'Amount').fill('2');
    await pressButton(page, 'Save');

    await expect(getFoodRow(page, 'rice')).toContainText('2 cups');
    expect(await getFoodRow(page).allInnerTexts()).toEqual([eggText, expect.anything(), appleText]);
    const rowKcals = await Promise.all((await getFoodRow(page).all()).map(readKcal));
    const doubledKcal = await readKcal(getFoodRow(page, 'rice'));
    expect(Math.abs(doubledKcal - 2 * riceKcal)).toBeLessThanOrEqual(1);
    expect(await readKcal(getMealSummary(page))).toBe(rowKcals.reduce((sum, kcal) => sum + kcal));
  });

  test('0.25 can be typed key by key', async ({ page }) => {
    await getFoodRow(page, 'rice').click();
    await getField(page, 'Amount').clear();
    await getField(page, 'Amount').pressSequentially('0.25');
    await pressButton(page, 'Save');

    await expect(getFoodRow(page, 'rice')).toContainText('¼ cup');
  });

  test('a stepped amount keeps its calories when converted to grams', async ({ page }) => {
    const riceKcal = await readKcal(getFoodRow(page, 'rice'));
    await getFoodRow(page, 'rice').click();

    await pressButton(page, 'More');
    await expect(getField(page, 'Amount')).toHaveValue('1.5');
    await page.getByRole('radio', { name: 'g', exact: true }).click();

    await expect(getField(page, 'Amount')).toHaveValue(/^\d{3}$/);
    const previewKcal = await readKcal(page.getByTestId('food-numbers'));
    expect(Math.abs(previewKcal - 1.5 * riceKcal)).toBeLessThanOrEqual(2);
  });

  test('an alternative replaces the food in one tap', async ({ page }) => {
    const brownRiceKcal = await readKcal(getFoodRow(page, 'rice'));
    await getFoodRow(page, 'rice').click();

    await pressButton(page, 'White rice');

    expect(await readKcal(getFoodRow(page, 'White rice 1 cup'))).not.toBe(brownRiceKcal);
  });

  test('a name that cannot be estimated keeps the old numbers', async ({ page }) => {
    const riceKcal = await readKcal(getFoodRow(page, 'rice'));
    await getFoodRow(page, 'rice').click();

    await getField(page, 'Food').fill('Blorptang');
    await pressButton(page, 'Save');

    await expect(getFoodRow(page, 'Blorptang')).toContainText('Couldn’t estimate');
    expect(await readKcal(getFoodRow(page, 'Blorptang'))).toBe(riceKcal);
  });

  test('typed numbers are saved, and a new name does not overwrite them', async ({ page }) => {
    await getFoodRow(page, 'rice').click();

    await pressButton(page, 'Edit numbers');
    await fillFields(page, { Calories: '333', Food: 'Quinoa' });
    await pressButton(page, 'Save');

    await expect(getFoodRow(page, 'Quinoa')).toContainText('333 kcal');
  });

  test('Remove food leaves the other foods', async ({ page }) => {
    await getFoodRow(page, 'rice').click();

    await pressButton(page, 'Remove food');

    await expect(getFoodRow(page)).toHaveText([/Egg/, /Apple/]);
  });

  test('the whole meal’s portion scales every food in one tap', async ({ page }) => {
    await page.getByRole('radio', { name: '½', exact: true }).click();

    await expect(getFoodRow(page)).toHaveText([/Egg +1 large/, /rice +½ cup/, /Apple +½/]);
  });
});

test.describe('adding a food', () => {
  test('a suggestion chip adds its food and clears Needs review', async ({ device, page }) => {
    await device.signUp();
    await typeAndOpenMeal(page, 'a slice of toast');

    await pressButton(page, 'Add Butter');

    await expect(getFoodRow(page, 'Butter')).toContainText(/[1-9]\d* kcal/);
    await expect(getMealSummary(page)).not.toContainText('Needs review');
  });

  test('Add food reads the amount from the text', async ({ device, page }) => {
    await device.signUp();
    await typeAndOpenMeal(page, 'a banana');

    await pressButton(page, 'Add food');
    await getField(page, 'Food and amount').fill('30 g almonds');
    await pressButton(page, 'Add');

    await expect(getFoodRow(page, /Almonds? +30 g/)).toContainText(/1\d\d kcal/);
  });

  test('unmatched text is shown, and can be added with typed numbers', async ({ device, page }) => {
    await device.signUp();
    await typeAndOpenMeal(page, 'two eggs and blorptang');
    await expect(page.getByText('We didn’t recognize “blorptang”')).toBeVisible();

    await pressButton(page, 'Add it');
    await pressButton(page, 'Type the numbers myself');
    await getField(page, 'Calories').fill('120');
    await pressButton(page, 'Add');

    await expect(getFoodRow(page, 'blorptang')).toContainText('120 kcal');
    await expect(page.getByText('We didn’t recognize')).toHaveCount(0);
  });
});

test.describe('the meal menu', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signUp();
    await logManualMeal(page, 'Stew', { Calories: '450' });
    await openMeal(page, 'Stew');
  });

  test('renames the meal', async ({ page }) => {
    await chooseMenuAction(page, 'Rename');
    await getField(page, 'Name').fill('Nana’s stew');
    await pressButton(page, 'Save');

    await expect(getMealSummary(page)).toContainText('Nana’s stew');
  });

  test('changes the slot', async ({ page }) => {
    await chooseMenuAction(page, 'Change meal time');
    const otherSlot = page.getByRole('dialog').getByRole('radio', { checked: false }).first();
    const slotLabel = await otherSlot.innerText();
    await otherSlot.click();

    await expect(getMealSummary(page)).toContainText(slotLabel);
  });

  test('moves the meal to another date', async ({ page }) => {
    const yesterday = format(parseISO(getDateDaysAgo(1)), 'dd/MM/yyyy');
    await chooseMenuAction(page, 'Change date');
    await page.getByRole('button', { name: 'Type in date' }).click();
    await page.getByRole('textbox').fill(yesterday);
    await pressButton(page, 'Done');

    await expect(getMealSummary(page)).toContainText('Yesterday');
    await pressButton(page, 'Back');
    await expect(getDayKcal(page)).toHaveText('0');
  });

  test('hides the meal from Circle', async ({ page }) => {
    await chooseMenuAction(page, 'Hide from Circle');

    await expect(getMealSummary(page)).toContainText('Hidden from Circle');
  });

  test('deletes the meal, and Undo restores it', async ({ page }) => {
    await chooseMenuAction(page, 'Delete meal');
    await expect(getDayKcal(page)).toHaveText('0');

    await pressButton(page, 'Undo');

    await expect(getMealRow(page, 'Stew')).toBeVisible();
    await expect(getDayKcal(page)).toHaveText('450');
  });
});

test('a corrected amount becomes "your usual", without a question', async ({ device, page }) => {
  const account = await device.signUp();
  await typeAndOpenMeal(page, '1 cup pasta');
  await getFoodRow(page, 'Pasta').click();
  await getField(page, 'Amount').fill('1 1/2');
  await pressButton(page, 'Save');
  await expect.poll(() => fetchTodayMeals(account)).toMatchObject([{ foods: [{ amount: 1.5 }] }]);
  await pressButton(page, 'Back');
  await expectToday(page);

  await typeAndOpenMeal(page, 'some pasta');

  await expect(getFoodRow(page, 'Pasta')).toContainText('1½ cups · your usual');
});

test('an implausible amount is pointed out on its food', async ({ device, page }) => {
  await device.signUp();

  await typeAndOpenMeal(page, '50 pizzas');

  await expect(getFoodRow(page, 'Pizza')).toContainText('That’s a very large amount');
});

test('three foods of 100.4 kcal show as rows of 100 and a total of 300', async ({
  device,
  page,
}) => {
  const account = await device.signUp();
  await postMeal(account, 'Trio', {
    foods: ['A', 'B', 'C'].map((name) => buildKnownFood(name, 100.4)),
  });

  await expect(getDayKcal(page)).toHaveText('300');
  await openMeal(page, '300 kcal');

  await expect(getFoodRow(page, '100 kcal')).toHaveCount(3);
  expect(await readKcal(getMealSummary(page))).toBe(300);
});

test('without an allowance, renaming an estimated food opens the Paywall and keeps the input', async ({
  device,
  page,
}) => {
  await device.signUp({ plan: 'freeUsed', historyDayCount: 2 });
  await pressButton(page, 'Add a meal');
  await page.getByRole('button', { name: 'Log again:' }).first().click();
  await openMeal(page, 'kcal');
  await getFoodRow(page).first().click();

  await getField(page, 'Food').fill('Quinoa');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(getField(page, 'Food')).toHaveValue('Quinoa');
});
