import { buildMeal, buildNewWeight, buildWeight, TEST_DATE } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';

const PHOTO_DRAFT = { id: 'photo', slot: 'lunch', source: 'photo', photoUri: 'file:///a' } as const;

let api: ScriptedApi;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  api = new ScriptedApi();
  device = await createSignedInDevice(api, { meals: [buildMeal()], weights: [buildWeight()] });
  api.isReachable = false;
});

afterEach(() => device.kill());

async function reconnect(): Promise<void> {
  api.isReachable = true;
  await device.app.requestSync();
}

function countUnsentChanges(): number {
  return device.app.useAccountStore.getState().unsentChangeCount;
}

test('sends changes in the order in which they were made', async () => {
  await device.app.addWeight(buildNewWeight('new'));
  await device.app.updateMeal('meal', { name: 'Brunch' });
  await device.app.updateWeight('new', { date: TEST_DATE, weightKg: 71 });

  await reconnect();

  expect(api.listWrittenRoutes()).toEqual([
    'POST /weights',
    'PATCH /meals/meal',
    'PUT /weights/new',
  ]);
  expect(countUnsentChanges()).toBe(0);
});

test('sends a change that was made offline before a restart', async () => {
  await device.app.addWeight(buildNewWeight('new'));

  await device.restart();
  await reconnect();

  expect(api.listWrittenBodies()).toEqual([buildNewWeight('new')]);
});

test('retries unprompted after a backoff', async () => {
  await device.app.addWeight(buildNewWeight('new'));
  await device.app.requestSync();
  expect(device.app.useSyncStatus.getState().isOffline).toBe(true);

  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(api.listWrittenRoutes()).toEqual(['POST /weights']);
  expect(device.app.useSyncStatus.getState().isOffline).toBe(false);
});

test('repeats the same request after a lost response, and keeps one meal', async () => {
  await device.app.logDraft({ id: 'new', slot: 'lunch', source: 'text', text: 'two eggs' });
  api.setResponder('POST /meals', () => {
    api.resetResponders();
    throw new Error('The response was lost');
  });

  await reconnect();
  await device.app.requestSync();

  expect(api.writes).toHaveLength(2);
  expect(api.writes[1]).toEqual(api.writes[0]);
  expect((await device.app.readMeals({})).filter((meal) => meal.id === 'new')).toHaveLength(1);
});

test.each([
  [503, 'unavailable'],
  [502, undefined],
  [404, undefined],
])('after status %d with code %s, retries that meal and sends the rest', async (status, code) => {
  await device.app.updateMeal('meal', { name: 'Brunch' });
  await device.app.answerQuestion('meal', null);
  await device.app.addWeight(buildNewWeight('new'));
  api.setError('PATCH /meals/meal', status, code);

  await reconnect();

  expect(new Set(api.listWrittenRoutes())).toEqual(new Set(['PATCH /meals/meal', 'POST /weights']));
  expect(await device.app.readMeals({})).toMatchObject([{ name: 'Brunch', rejectionCode: null }]);
  expect(countUnsentChanges()).toBe(2);
});

test('drops an edit of a meal that the server no longer has', async () => {
  await device.app.updateMeal('meal', { name: 'Brunch' });
  api.setError('PATCH /meals/meal', 404, 'not_found');

  await reconnect();

  expect(countUnsentChanges()).toBe(0);
});

test('uploads a photo before its meal, then removes the file', async () => {
  await device.app.logDraft(PHOTO_DRAFT);

  await reconnect();

  expect(api.listWrittenRoutes()).toEqual(['POST /media', 'POST /meals']);
  expect(device.photoUris.size).toBe(0);
});

test('keeps the photo file until the server has confirmed its meal', async () => {
  await device.app.logDraft(PHOTO_DRAFT);
  api.setError('POST /meals', 503, 'unavailable');

  await reconnect();

  expect(device.photoUris.size).toBe(1);
});

test('an upload that always times out blocks neither other changes nor pulls', async () => {
  await device.app.logDraft(PHOTO_DRAFT);
  await device.app.updateMeal('meal', { name: 'Brunch' });
  api.setResponder('POST /media', () => Promise.reject(new Error('The upload timed out')));
  api.queuePage({ weights: [buildWeight({ id: 'pulled' })] });

  await reconnect();

  expect(api.listWrittenRoutes()).toContain('PATCH /meals/meal');
  expect(await device.app.readWeights()).toHaveLength(2);
  expect(countUnsentChanges()).toBe(1);
});
