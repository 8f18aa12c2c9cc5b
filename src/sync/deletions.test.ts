import { buildMeal, buildNewWeight } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';

let api: ScriptedApi;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  api = new ScriptedApi();
  device = await createSignedInDevice(api, { meals: [buildMeal()] });
});

afterEach(() => device.kill());

async function endUndoPeriod(): Promise<void> {
  await jest.advanceTimersByTimeAsync(device.app.UNDO_PERIOD_MS);
  await device.app.requestSync();
}

test('a deletion hides the meal at once and sends nothing during the undo period', async () => {
  await device.app.deleteMeal('meal');
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toEqual([]);
  expect(api.writes).toEqual([]);
});

test('a deletion is sent after the undo period', async () => {
  await device.app.deleteMeal('meal');

  await endUndoPeriod();

  expect(api.listWrittenRoutes()).toEqual(['DELETE /meals/meal']);
  expect(await device.app.readMeals({})).toEqual([]);
});

test('a deletion tapped twice is sent once', async () => {
  await Promise.all([device.app.deleteMeal('meal'), device.app.deleteMeal('meal')]);

  await device.restart();
  await endUndoPeriod();

  expect(api.listWrittenRoutes()).toEqual(['DELETE /meals/meal']);
});

test('a restart makes a deletion final', async () => {
  await device.app.deleteMeal('meal');

  await device.restart();
  await device.app.requestSync();

  expect(api.listWrittenRoutes()).toEqual(['DELETE /meals/meal']);
});

test('Undo restores the meal, and no request is sent', async () => {
  const undo = await device.app.deleteMeal('meal');

  await undo();
  await endUndoPeriod();

  expect(await device.app.readMeals({})).toMatchObject([buildMeal()]);
  expect(api.writes).toEqual([]);
});

test('Undo keeps an unsent creation', async () => {
  api.isReachable = false;
  await device.app.addWeight(buildNewWeight('weight'));
  const undo = await device.app.deleteWeight('weight');

  await undo();
  api.isReachable = true;
  await endUndoPeriod();

  expect(api.listWrittenRoutes()).toEqual(['POST /weights']);
});

test('Undo at the end of the undo period leaves the deletion in the outbox', async () => {
  api.isReachable = false;
  await device.app.addWeight(buildNewWeight('weight'));
  const undo = await device.app.deleteWeight('weight');

  jest.advanceTimersByTime(device.app.UNDO_PERIOD_MS);
  await undo();
  api.isReachable = true;
  await endUndoPeriod();

  expect(api.listWrittenRoutes()).toEqual(['DELETE /weights/weight']);
});

test('a final deletion supersedes unsent changes and removes their photo', async () => {
  api.isReachable = false;
  await device.app.logDraft({ id: 'new', slot: 'lunch', source: 'photo', photoUri: 'file:///a' });
  await device.app.deleteMeal('new');
  await endUndoPeriod();

  api.isReachable = true;
  await device.app.requestSync();

  expect(api.listWrittenRoutes()).toEqual(['DELETE /meals/new']);
  expect(device.photoUris.size).toBe(0);
});
