import { buildMeal, buildNewWeight } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';
import { NO_NUTRIENTS } from '../utils/nutrients';

const PHOTO_DRAFT = { id: 'meal', slot: 'lunch', source: 'photo', photoUri: 'file:///a' } as const;
const MANUAL_VALUES = { name: 'Soup', nutrients: { ...NO_NUTRIENTS, kcal: 150 } };

let api: ScriptedApi;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  api = new ScriptedApi();
  device = await createSignedInDevice(api);
});

afterEach(() => device.kill());

/** Afterward the API accepts everything, and has forgotten the refused requests. */
async function logRejectedMeal(route: string, status: number, code: string): Promise<void> {
  api.setError(route, status, code);
  await device.app.logDraft(PHOTO_DRAFT);
  await device.app.requestSync();
  api.resetResponders();
  api.writes.length = 0;
}

test('a rejected meal stays visible with its cause, also after a restart', async () => {
  await logRejectedMeal('POST /meals', 429, 'rate_limited');

  await device.restart();
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toMatchObject([{ rejectionCode: 'rate_limited' }]);
  expect(api.writes).toEqual([]);
});

test('a rejection blocks the later changes of that meal only', async () => {
  await logRejectedMeal('POST /meals', 429, 'rate_limited');

  await device.app.updateMeal('meal', { slot: 'dinner' });
  await device.app.addWeight(buildNewWeight('weight'));
  await device.app.requestSync();

  expect(api.listWrittenRoutes()).toEqual(['POST /weights']);
});

test('a retry sends the rejected change, then those that it blocked', async () => {
  await logRejectedMeal('POST /meals', 429, 'rate_limited');
  await device.app.updateMeal('meal', { slot: 'dinner' });

  await device.app.retryRejectedChange('meal');
  await device.app.requestSync();

  expect(api.listWrittenRoutes()).toEqual(['POST /media', 'POST /meals', 'PATCH /meals/meal']);
  expect(await device.app.readMeals({})).toMatchObject([{ rejectionCode: null }]);
});

test('discarding a meal that was submitted twice removes it and its photo', async () => {
  await logRejectedMeal('POST /meals', 429, 'rate_limited');
  await device.app.logDraft(PHOTO_DRAFT);

  await device.app.discardRejectedChange('meal');
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toEqual([]);
  expect(device.photoUris.size).toBe(0);
});

test('discarding a rejected edit restores the confirmed meal', async () => {
  api.queuePage({ meals: [buildMeal()] });
  await device.app.requestSync();
  api.setError('PUT /meals/meal/description', 402, 'subscription_required');
  await device.app.describeMeal('meal', 'pancakes');
  await device.app.requestSync();

  await device.app.discardRejectedChange('meal');

  expect(await device.app.readMeals({})).toMatchObject([buildMeal()]);
});

test('a meal refused for lack of a subscription is sent once the user subscribes', async () => {
  await logRejectedMeal('POST /meals', 402, 'subscription_required');

  api.profile = { ...api.profile, proActive: true };
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toMatchObject([{ hasUnsentChanges: false }]);
});

test('a meal refused for lack of a subscription keeps its photo when entered manually', async () => {
  await logRejectedMeal('POST /meals', 402, 'subscription_required');
  const [photoKey] = device.photoUris.keys();

  await device.app.enterMealManually('meal', MANUAL_VALUES);
  await device.app.requestSync();

  expect(api.listWrittenBodies().at(-1)).toMatchObject({ id: 'meal', source: 'manual', photoKey });
});

test('a meal whose photo was refused is entered manually without it', async () => {
  await logRejectedMeal('POST /media', 422, 'invalid_image');

  await device.app.enterMealManually('meal', MANUAL_VALUES);
  await device.app.requestSync();

  expect(api.listWrittenBodies()).toMatchObject([{ source: 'manual', photoKey: null }]);
  expect(device.photoUris.size).toBe(0);
});
