import type { Locator, Page } from '@playwright/test';
import { callApi, createAccount, fetchAccountData } from './support/accounts';
import { fillFields, getButton, getHeading, pressButton, selectTab } from './support/controls';
import { getDateDaysAgo, getToday } from './support/dates';
import { expect, test } from './support/fixtures';
import { postMeal } from './support/mealApi';
import {
  chooseMenuAction,
  getDayKcal,
  getFoodRow,
  getMealRow,
  logManualMeal,
  openMeal,
} from './support/meals';

async function openYesterday(page: Page): Promise<void> {
  await selectTab(page, 'Diary');
  await pressButton(page, 'Previous day');
  await expect(getHeading(page, 'Yesterday')).toBeVisible();
}

/** Uses touch events, because a mouse drag ends in a click and a finger's does not. */
async function swipe(page: Page, target: Locator, direction: 'left' | 'right'): Promise<void> {
  const y = await target.evaluate((element) => element.getBoundingClientRect().top + 20);
  const positions = [100, 150, 200, 250, 300];
  if (direction === 'left') positions.reverse();
  const session = await page.context().newCDPSession(page);
  for (const [index, x] of positions.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('a meal added with "+" while the Diary shows yesterday lands on yesterday', async ({
  page,
  device,
}) => {
  const account = await device.signUp();
  await openYesterday(page);
  await expect(page.getByText('No meals on this day')).toBeVisible();
  await logManualMeal(page, 'Soup', { Calories: '300' });

  await expect(getHeading(page, 'Yesterday')).toBeVisible();
  await expect(getMealRow(page, 'Soup')).toBeVisible();
  await expect
    .poll(async () => (await fetchAccountData(account)).meals)
    .toMatchObject([{ localDate: getDateDaysAgo(1) }]);
});

test('"+" on another tab adds to today, and the Diary keeps its day', async ({ page, device }) => {
  const account = await device.signUp();
  await openYesterday(page);
  await selectTab(page, 'Today');
  await logManualMeal(page, 'Soup', { Calories: '300' });
  await expect
    .poll(async () => (await fetchAccountData(account)).meals)
    .toMatchObject([{ localDate: getToday() }]);

  await selectTab(page, 'Diary');
  await expect(getHeading(page, 'Yesterday')).toBeVisible();
});

test('a past day’s total equals its rows after a meal is edited, then deleted', async ({
  page,
  device,
}) => {
  const account = await device.signUp();
  await postMeal(account, 'Soup', { localDate: getDateDaysAgo(1), kcal: 300 });
  await postMeal(account, 'Pie', { localDate: getDateDaysAgo(1), kcal: 450 });
  await openYesterday(page);
  await expect(getDayKcal(page)).toHaveText('750');

  await openMeal(page, 'Soup');
  await getFoodRow(page, 'Soup').click();
  await fillFields(page, { Amount: '2' });
  await pressButton(page, 'Save');
  await expect(getFoodRow(page, 'Soup')).toContainText('600');
  await pressButton(page, 'Back');
  await expect(getMealRow(page)).toHaveText([/600\s*kcal/, /450\s*kcal/]);
  await expect(getDayKcal(page)).toHaveText('1,050');

  await openMeal(page, 'Soup');
  await chooseMenuAction(page, 'Delete meal');
  await expect(getMealRow(page)).toHaveText([/450\s*kcal/]);
  await expect(getDayKcal(page)).toHaveText('450');
});

test('yesterday still shows 1,820 kcal after the guide changed to 1,540 today', async ({
  page,
  device,
}) => {
  const account = await createAccount({ historyDayCount: 2 });
  await callApi(account, 'PUT', '/guide', {
    enabled: true,
    birthDate: account.profile.birthDate,
    sex: 'female',
    heightCm: 165,
    weightKg: 60,
    activity: 1.375,
    goalKgPerWeek: -0.25,
  });
  await device.signIn(account);
  await expect(page.getByText('of your 1,540 kcal guide')).toBeVisible();

  await openYesterday(page);
  await expect(page.getByText('of your 1,820 kcal guide')).toBeVisible();
});

test('tapping Previous day ten times quickly shows only the last day’s rows', async ({
  page,
  device,
}) => {
  const account = await createAccount();
  for (let daysAgo = 0; daysAgo <= 11; daysAgo++) {
    await postMeal(account, `Lunch ${daysAgo} days ago`, {
      localDate: getDateDaysAgo(daysAgo),
      kcal: 500,
    });
  }
  await device.signIn(account);
  await selectTab(page, 'Diary');
  await getButton(page, 'Previous day').click({ clickCount: 10 });

  await expect(getMealRow(page)).toHaveText([/Lunch 10 days ago/]);
  await expect(getDayKcal(page)).toHaveText('500');
});

test('swiping a meal row changes the day without opening the meal', async ({ page, device }) => {
  await device.signUp({ historyDayCount: 2 });
  await selectTab(page, 'Diary');
  await swipe(page, getMealRow(page).first(), 'right');
  await expect(getHeading(page, 'Yesterday')).toBeVisible();

  await swipe(page, getMealRow(page).first(), 'left');
  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('no day follows today', async ({ page, device }) => {
  await device.signUp({ historyDayCount: 1 });
  await selectTab(page, 'Diary');

  await swipe(page, getMealRow(page).first(), 'left');

  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(getButton(page, 'Next day')).toBeDisabled();
});

test.describe('on Wednesday, 2027-03-31 in Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test.beforeEach(async ({ page, device }) => {
    await page.clock.setSystemTime('2027-03-31T12:00:00+02:00');
    await device.signUp();
    await selectTab(page, 'Diary');
  });

  test('stepping across the start of daylight saving time skips and repeats no day', async ({
    page,
  }) => {
    for (const heading of ['Yesterday', 'Monday, Mar 29', 'Sunday, Mar 28', 'Saturday, Mar 27']) {
      await pressButton(page, 'Previous day');
      await expect(getHeading(page, heading)).toBeVisible();
    }
    for (const heading of ['Sunday, Mar 28', 'Monday, Mar 29']) {
      await pressButton(page, 'Next day');
      await expect(getHeading(page, heading)).toBeVisible();
    }
  });

  test('the week strip offers no future day', async ({ page }) => {
    await expect(page.getByRole('radio', { name: 'Thursday, April 1' })).toBeDisabled();
  });

  test('swiping the week strip goes back a week', async ({ page }) => {
    await swipe(page, page.getByRole('radiogroup', { name: 'Week' }), 'right');
    await expect(getHeading(page, 'Wednesday, Mar 24')).toBeVisible();
    await page.getByRole('radio', { name: 'Friday, March 26' }).click();
    await expect(getHeading(page, 'Friday, Mar 26')).toBeVisible();
  });

  test('the calendar keeps its selection when its screen renders again', async ({ page }) => {
    await pressButton(page, 'Choose a date');
    await page.getByTestId('react-native-paper-dates-day-2027-2-9').click();
    await page.setViewportSize({ width: 320, height: 640 });
    await expect(page.getByRole('dialog')).toHaveJSProperty('offsetWidth', 320);
    await pressButton(page, 'Done');

    await expect(getHeading(page, 'Tuesday, Mar 9')).toBeVisible();
  });

  test('the calendar opens a day, and "Go to today" returns', async ({ page }) => {
    await pressButton(page, 'Choose a date');
    await page.getByTestId('react-native-paper-dates-day-2027-2-9').click();
    await pressButton(page, 'Done');
    await expect(getHeading(page, 'Tuesday, Mar 9')).toBeVisible();
    await pressButton(page, 'Go to today');
    await expect(getHeading(page, 'Today')).toBeVisible();
  });
});

for (const [timezoneId, time] of [
  ['Europe/Berlin', '2027-04-20T00:30:00+02:00'],
  ['Pacific/Auckland', '2027-04-20T08:00:00+12:00'],
] as const) {
  test.describe(`in ${timezoneId}, a day ahead of UTC`, () => {
    test.use({ timezoneId });

    test('a meal has the local date on Today and in the Diary', async ({ page, device }) => {
      await page.clock.setSystemTime(time);
      const account = await device.signUp();
      await logManualMeal(page, 'Soup', { Calories: '300' });
      await expect
        .poll(async () => (await fetchAccountData(account)).meals)
        .toMatchObject([{ localDate: '2027-04-20' }]);
      await expect(page.getByText('Tuesday, Apr 20')).toBeVisible();
      await expect(getMealRow(page, 'Soup')).toBeVisible();

      await selectTab(page, 'Diary');
      await expect(page.getByRole('radio', { name: 'Tuesday, April 20' })).toBeChecked();
      await expect(getMealRow(page, 'Soup')).toBeVisible();
    });
  });
}

test.describe('in UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('backgrounded at 23:55 and resumed offline at 00:05, Today is empty', async ({
    page,
    device,
  }) => {
    await page.clock.setSystemTime('2027-04-20T23:55:00Z');
    await device.signUp();
    await logManualMeal(page, 'Soup', { Calories: '300' });
    await expect(getMealRow(page, 'Soup')).toBeVisible();

    await device.setOffline(true);
    // Timers do not run in the background, so only the clock advances.
    await page.clock.setSystemTime('2027-04-21T00:05:00Z');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.getByText('No meals yet today')).toBeVisible();
    await openYesterday(page);
    await expect(getMealRow(page, 'Soup')).toBeVisible();
  });
});
