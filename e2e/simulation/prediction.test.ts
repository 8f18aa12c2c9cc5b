/** The meal that the device shows for an unsent change equals the API's answer to that change. */
import type { Meal } from '../../src/api/types';
import type { TestDevice } from '../../src/testing/testDevice';
import { createAccount } from '../support/accounts';
import { ExpectedState } from './expectedState';
import { Network } from './network';
import { Random, SEEDS } from './random';
import { isEstimating } from './serverState';
import { UserActions } from './userActions';
import { waitUntil } from './waitUntil';

const STEP_COUNT = 25;
const UNPREDICTED_FIELDS = ['createdAt', 'updatedAt', 'hasUnsentChanges', 'rejectionCode'];

let device: TestDevice;

afterEach(async () => {
  await device.kill();
  jest.clearAllTimers();
});

test.each(SEEDS)('the predicted meal equals the answer, seed %d', async (seed) => {
  const random = new Random(seed);
  const network = new Network(random);
  device = await network.createDevice();
  const { app } = device;
  await app.adoptSession(await createAccount());
  await app.requestSync();
  const actions = new UserActions(app, 'A', random, new ExpectedState());
  let comparisonCount = 0;

  for (let index = 0; index < STEP_COUNT; index++) {
    network.isOnline = false;
    const actionName = await actions.performRandomAction();
    const prediction = (await app.readMeals({})).find((meal) => meal.hasUnsentChanges);
    network.exchanges.length = 0;
    network.isOnline = true;
    await waitUntil('no estimate is running', async () => {
      await app.requestSync();
      return !(await app.readMeals({})).some((meal) => !meal.rejectionCode && isEstimating(meal));
    });

    const answer = network.exchanges
      .map(({ response }) => response.data as Meal)
      .find((body) => prediction && body.id === prediction.id);
    if (!prediction || !answer) continue;
    // Only the server derives a meal's name from its foods.
    const name = actionName.endsWith('Food') ? prediction.name : answer.name;
    expect([actionName, normalizeMeal(prediction)]).toEqual([
      actionName,
      normalizeMeal({ ...answer, name }),
    ]);
    comparisonCount++;
  }

  expect(comparisonCount).toBeGreaterThan(0);
});

function normalizeMeal(meal: Meal): unknown {
  return JSON.parse(JSON.stringify(meal), (key, value) => {
    if (UNPREDICTED_FIELDS.includes(key)) return undefined;
    return typeof value === 'number' ? Number(value.toPrecision(12)) : value;
  });
}
