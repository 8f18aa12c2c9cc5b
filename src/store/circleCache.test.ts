import type { Circle } from '../api/circle';
import { findDocument } from '../database/documents';
import { buildCircle, buildFriend } from '../testing/circleBuilders';
import { createSignedInDevice, ScriptedApi } from '../testing/scriptedApi';
import type { TestDevice } from '../testing/testDevice';

const MIDNIGHT = '2027-04-21T00:00:00Z';
const CIRCLE = buildCircle(buildFriend('ana', MIDNIGHT));

let api: ScriptedApi;
let device: TestDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-04-20T23:55:00Z') });
  api = new ScriptedApi();
  api.setResponder('GET /circle/today', () => ({ status: 200, data: CIRCLE }));
  device = await createSignedInDevice(api);
  await device.app.refreshCircle();
});

afterEach(() => device.kill());

function readStoredCircle(): Promise<Circle | null> {
  return findDocument(device.connection, 'circle');
}

test('a failed download keeps the cache and is reported', async () => {
  api.isReachable = false;

  await device.app.refreshCircle();

  expect(await readStoredCircle()).toEqual(CIRCLE);
  expect(device.app.useCircleStatus.getState().hasRefreshFailed).toBe(true);
});

test('events during a download cause exactly one more', async () => {
  const responder = jest.fn(() => ({ status: 200, data: CIRCLE }));
  api.setResponder('GET /circle/today', responder);

  await Promise.all([1, 2, 3].map(() => device.app.refreshCircle()));

  expect(responder).toHaveBeenCalledTimes(2);
});

test('a meal is not read after midnight, even before the purge', async () => {
  jest.setSystemTime(new Date(MIDNIGHT));

  const circle = await device.app.findCachedCircle(device.connection);

  expect(circle?.friends[0]?.meals).toEqual([]);
});

test('the purge deletes an expired meal from the database', async () => {
  jest.setSystemTime(new Date(MIDNIGHT));

  await device.app.purgeExpiredMeals();

  expect((await readStoredCircle())?.friends[0]?.meals).toEqual([]);
});

test('signing out deletes the cache', async () => {
  await device.app.signOut();

  expect(await readStoredCircle()).toBeNull();
});
