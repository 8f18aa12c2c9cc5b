import { buildMeal, buildNewWeight, buildSession, buildWeight } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import { TestDevice } from '../testing/testDevice';

let api: ScriptedApi;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  api = new ScriptedApi();
  device = await createSignedInDevice(api, { cursor: 5, meals: [buildMeal()] });
});

afterEach(() => device.kill());

test("an unsent edit stays on top of another device's edit", async () => {
  api.setError('PATCH /meals/meal', 503, 'unavailable');
  await device.app.updateMeal('meal', { name: 'Brunch' });

  api.queuePage({ meals: [buildMeal({ slot: 'dinner' })] });
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toMatchObject([{ name: 'Brunch', slot: 'dinner' }]);
});

test("another device's deletion beats an unsent edit", async () => {
  api.setError('PATCH /meals/meal', 503, 'unavailable');
  await device.app.updateMeal('meal', { name: 'Brunch' });

  api.queuePage({ deletedMealIds: ['meal'] });
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toEqual([]);
  expect(device.app.useAccountStore.getState().unsentChangeCount).toBe(0);
});

test('a pulled edit does not show a meal whose deletion is unsent', async () => {
  await device.app.deleteMeal('meal');

  api.queuePage({ meals: [buildMeal({ slot: 'dinner' })] });
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toEqual([]);
});

test("a weight added offline and another device's meal both survive", async () => {
  api.isReachable = false;
  await device.app.addWeight(buildNewWeight('weight'));
  api.queuePage({ meals: [buildMeal({ id: 'other' })] });

  api.isReachable = true;
  await device.app.requestSync();

  expect(await device.app.readMeals({})).toHaveLength(2);
  expect(await device.app.readWeights()).toMatchObject([{ id: 'weight', hasUnsentChanges: false }]);
});

test('continues from the stored cursor after a restart', async () => {
  await device.restart();
  api.pullCursors.length = 0;

  await device.app.requestSync();

  expect(new Set(api.pullCursors)).toEqual(new Set([5]));
});

test('follows pages until the last', async () => {
  api.queuePage({ cursor: 6, hasMore: true, weights: [buildWeight({ id: 'first' })] });
  api.queuePage({ cursor: 7, weights: [buildWeight({ id: 'second' })] });

  await device.app.requestSync();

  expect(api.pullCursors.slice(-2)).toEqual([5, 6]);
  expect(await device.app.readWeights()).toHaveLength(2);
});

test('a page that cannot be stored leaves the cursor and the rows unchanged', async () => {
  await device.connection.execAsync(
    "CREATE TRIGGER fail BEFORE INSERT ON weights BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
  );
  api.queuePage({ cursor: 6, meals: [buildMeal({ id: 'other' })], weights: [buildWeight()] });

  await device.app.requestSync();
  await device.app.requestSync();

  expect(api.pullCursors.at(-1)).toBe(5);
  expect(await device.app.readMeals({})).toHaveLength(1);
});

test("a long first download stores today's meals with its first page", async () => {
  const newDevice = await TestDevice.create(api.transport);
  api.queuePage({ cursor: 1, hasMore: true });
  api.setResponder('GET /meals', () => {
    api.isReachable = false;
    return { status: 200, data: [buildMeal({ id: 'today' })] };
  });

  await newDevice.app.adoptSession(buildSession());
  await newDevice.app.requestSync();

  expect(await newDevice.app.readMeals({})).toMatchObject([{ id: 'today' }]);
  expect(newDevice.app.useAccountStore.getState().download).toBe('partial');
  await newDevice.kill();
});

test('polls for a running estimate when no event arrives', async () => {
  const localDate = new Date().toISOString().slice(0, 10);
  api.queuePage({ meals: [buildMeal({ localDate, status: 'estimating' })] });
  await device.app.requestSync();

  api.queuePage({ meals: [buildMeal({ localDate })] });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await device.app.readMeals({})).toMatchObject([{ status: 'ready' }]);
});
