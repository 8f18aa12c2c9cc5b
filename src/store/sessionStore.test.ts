import { buildMeal, buildNewWeight, buildSession, buildWeight } from '../testing/builders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';

const MAYA = buildSession();
const SAM = buildSession({ id: 'sam', email: 'sam@example.com' });

let api: ScriptedApi;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  api = new ScriptedApi();
  device = await createSignedInDevice(api, { cursor: 5, meals: [buildMeal()] });
});

afterEach(() => device.kill());

async function expireSessionWithUnsentWeight(): Promise<void> {
  api.setError('POST /weights', 401, 'unauthorized');
  await device.app.addWeight(buildNewWeight('weight'));
  await device.app.requestSync();
  api.resetResponders();
  api.writes.length = 0;
}

async function signIn(session: typeof MAYA): Promise<void> {
  api.profile = session.profile;
  await device.app.adoptSession(session);
  await device.app.requestSync();
}

async function countStoredRows(): Promise<number> {
  const rows = await device.connection.getAllAsync(
    `SELECT 1 FROM meals UNION ALL SELECT 1 FROM weights
     UNION ALL SELECT 1 FROM documents UNION ALL SELECT 1 FROM outbox`,
    [],
  );
  return rows.length;
}

test('restores the session and its data offline', async () => {
  api.isReachable = false;

  await device.restart();

  expect(device.app.useSessionStore.getState().phase).toBe('signedIn');
  expect(await device.app.readMeals({})).toHaveLength(1);
});

test('a 401 signs out and names the account, also after a restart', async () => {
  const expectedState = { phase: 'signedOut', expiredEmail: MAYA.profile.email };

  await expireSessionWithUnsentWeight();
  expect(device.app.useSessionStore.getState()).toEqual(expectedState);

  await device.restart();
  expect(device.app.useSessionStore.getState()).toEqual(expectedState);
});

test('a 401 keeps the outbox until the same user signs in again', async () => {
  await expireSessionWithUnsentWeight();

  await signIn(MAYA);

  expect(api.listWrittenBodies()).toEqual([buildNewWeight('weight')]);
});

test("a proxy's 401 does not end the session", async () => {
  api.setError('GET /sync', 401);

  await device.app.requestSync();

  expect(device.app.useSessionStore.getState().phase).toBe('signedIn');
});

test('another account neither sees nor sends the data of an expired session', async () => {
  await expireSessionWithUnsentWeight();

  await signIn(SAM);

  expect(await device.app.readMeals({})).toEqual([]);
  expect(await device.app.readWeights()).toEqual([]);
  expect(api.writes).toEqual([]);
  expect(api.pullCursors.at(-1)).toBe(0);
});

test("an expired session's outbox survives another account's sign-in and sign-out", async () => {
  await expireSessionWithUnsentWeight();
  await signIn(SAM);
  await device.app.signOut();

  await signIn(MAYA);

  expect(api.writes.at(-1)).toMatchObject({
    path: '/weights',
    authorization: `Bearer ${MAYA.token}`,
  });
});

test('a response that arrives during an account switch is not stored', async () => {
  let accountSwitch: Promise<void> | undefined;
  api.setResponder('POST /weights', () => {
    accountSwitch = signIn(SAM);
    return { status: 200, data: buildWeight() };
  });

  await device.app.addWeight(buildNewWeight('weight'));
  await device.app.requestSync();
  await accountSwitch;

  expect(device.app.getProfile().id).toBe('sam');
  expect(await device.app.readWeights()).toEqual([]);
});

test('signing out offline removes all rows and photos', async () => {
  api.isReachable = false;
  await device.app.logDraft({ id: 'new', slot: 'lunch', source: 'photo', photoUri: 'file:///a' });

  await device.app.signOut();
  await device.restart();

  expect(await countStoredRows()).toBe(0);
  expect(device.photoUris.size).toBe(0);
  expect(device.app.useSessionStore.getState()).toEqual({ phase: 'signedOut', expiredEmail: null });
});

test('deleting the account removes all rows', async () => {
  await device.app.deleteAccount();

  expect(await countStoredRows()).toBe(0);
});

test('a failed account deletion removes nothing', async () => {
  api.isReachable = false;

  await expect(device.app.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await device.app.readMeals({})).toHaveLength(1);
});
