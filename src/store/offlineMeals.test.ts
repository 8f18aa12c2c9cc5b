import { buildFood, buildMeal, TEST_DATE } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';
import { NO_NUTRIENTS, sumMeals, sumNutrients } from '../utils/nutrients';

const TEXT_DRAFT = { id: 'new', slot: 'lunch', source: 'text', text: 'two eggs' } as const;
const TEST_DAY = { from: TEST_DATE, to: TEST_DATE };

let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-04-25T12:00:00') });
  const api = new ScriptedApi();
  device = await createSignedInDevice(api, { meals: [buildMeal()] });
  api.isReachable = false;
});

afterEach(() => device.kill());

async function readDayKcal(): Promise<number> {
  return sumMeals(await device.app.readMeals(TEST_DAY)).kcal;
}

test('a draft submitted twice makes one meal', async () => {
  await Promise.all([device.app.logDraft(TEXT_DRAFT), device.app.logDraft(TEXT_DRAFT)]);

  expect(await device.app.readMeals({ from: '2027-04-25' })).toHaveLength(1);
});

test('an amount changed from 1 to 2 twice is exactly double', async () => {
  await device.app.updateFood('meal', 'food', { amount: 2 });
  await device.app.updateFood('meal', 'food', { amount: 2 });

  expect(await readDayKcal()).toBe(2 * buildFood().kcal);
});

test('three foods of 100.4 kcal give rows of 100 and a total of 300', async () => {
  const food = buildFood({ kcal: 100.4 });
  await device.app.copyMeal({ name: 'Eggs', foods: [food, food, food] }, { slot: 'lunch' });

  const meals = await device.app.readMeals({ from: '2027-04-25' });

  expect(meals[0]?.foods.map((row) => sumNutrients([row]).kcal)).toEqual([100, 100, 100]);
  expect(sumMeals(meals).kcal).toBe(300);
});

test("a past day's total follows an edit, then a deletion", async () => {
  const values = { name: 'Soup', nutrients: { ...NO_NUTRIENTS, kcal: 150 } };
  await device.app.logManualMeal('soup', { localDate: TEST_DATE, slot: 'dinner' }, values);

  await device.app.updateMeal('soup', { portionFactor: 2 });
  expect(await readDayKcal()).toBe(buildFood().kcal + 300);

  await device.app.deleteMeal('soup');
  expect(await readDayKcal()).toBe(buildFood().kcal);
});

test('a meal moved to another date is listed on that date only', async () => {
  await device.app.updateMeal('meal', { localDate: '2027-04-01' });

  expect(await device.app.readMeals(TEST_DAY)).toEqual([]);
  expect(await device.app.readMeals({ from: '2027-04-01', to: '2027-04-01' })).toHaveLength(1);
});

test('ten overlapping reads each return the meals of their own date', async () => {
  const dates = Array.from({ length: 10 }, (_, index) => `2027-04-${29 - index}`);

  const results = await Promise.all(
    dates.map((date) => device.app.readMeals({ from: date, to: date })),
  );

  expect(results.map((meals) => meals.length)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('a queued meal claims the free estimate', async () => {
  expect(await device.app.canEstimateMeal()).toBe(true);

  await device.app.logDraft(TEXT_DRAFT);

  expect(await device.app.canEstimateMeal()).toBe(false);
});

test('a change that cannot be stored rejects, and the next change succeeds', async () => {
  await device.connection.execAsync('PRAGMA query_only = ON');
  await expect(device.app.logDraft(TEXT_DRAFT)).rejects.toThrow('readonly');

  await device.connection.execAsync('PRAGMA query_only = OFF');
  await device.app.logDraft(TEXT_DRAFT);

  expect(await device.app.readMeals({})).toHaveLength(2);
});
