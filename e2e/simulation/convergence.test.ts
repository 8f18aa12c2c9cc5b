/**
 * Two devices of one account run the app's stores, engine and SQLite against the real API and
 * worker. A seed fixes the random draws; the timing of responses and estimates still varies.
 */
import type { Meal, Schemas } from '../../src/api/types';
import { createAccount, type Account } from '../support/accounts';
import { ExpectedState } from './expectedState';
import { Random, SEEDS } from './random';
import { fetchServerState, isEstimating } from './serverState';
import { SimulatedPhone } from './simulatedPhone';
import { waitUntil } from './waitUntil';

const STEP_COUNT = 50;

let phones: SimulatedPhone[];

afterEach(async () => {
  for (const { device } of phones) await device.kill();
  jest.clearAllTimers();
});

test.each(SEEDS)('both devices converge and lose nothing, seed %d', async (seed) => {
  const random = new Random(seed);
  const expectedState = new ExpectedState();
  const isFree = seed % 2 === 0;
  const account = await createAccount({ plan: isFree ? 'free' : 'subscriber' });
  phones = [
    await SimulatedPhone.create('A', account, random, expectedState),
    await SimulatedPhone.create('B', account, random, expectedState),
  ];

  const stepNames = [];
  for (let index = 0; index < STEP_COUNT; index++) {
    const phone = random.pickItem(phones);
    stepNames.push(`${phone.name} ${await phone.performRandomStep()}`);
    if (random.drawBoolean(40)) await random.pickItem(phones).device.app.requestSync();
  }
  const { meals, weights, profile } = await waitUntilSettled(account);

  const violations = [
    ...expectedState.listViolations(meals, weights),
    ...listServerErrors(),
    ...(isFree ? listAllowanceViolations(profile.freeEstimateMealId, meals) : []),
  ];
  if (violations.length > 0) throw new Error([...violations, stepNames.join(', ')].join('\n'));
  for (const { device } of phones) {
    expect(indexById(await device.app.readMeals({}))).toEqual(indexAsConfirmed(meals));
    expect(indexById(await device.app.readWeights())).toEqual(indexAsConfirmed(weights));
    expect(device.app.getProfile()).toEqual(profile);
    expect(device.photoUris.size).toBe(0);
  }
});

async function waitUntilSettled(account: Account): Promise<Schemas['SyncPage']> {
  for (const phone of phones) {
    await waitUntil(`the outbox of ${phone.name} is empty`, () => phone.drainOutbox());
  }
  await waitUntil('no estimate is running', async () => {
    return !(await fetchServerState(account)).meals.some(isEstimating);
  });
  for (const phone of phones) await phone.drainOutbox();
  return fetchServerState(account);
}

function listServerErrors(): string[] {
  return phones
    .flatMap(({ network }) => network.exchanges)
    .filter(({ response }) => response.status >= 500 || response.status === 409)
    .map(({ request, response }) => `${request.method} ${request.path} gave ${response.status}`);
}

/** Only the charged meal may ever have had an estimate, and a failed estimate is not charged. */
function listAllowanceViolations(chargedMealId: string | null, meals: Meal[]): string[] {
  const receivedMeals = phones
    .flatMap(({ network }) => network.exchanges)
    .flatMap(({ response }) => (response.data as { meals?: Meal[] }).meals ?? []);
  const estimatedIds = new Set(
    receivedMeals.filter((meal) => meal.confidence !== null).map((meal) => meal.id),
  );
  const chargedMeal = meals.find((meal) => meal.id === chargedMealId);
  const isFailureCharged = chargedMeal?.status === 'failed' && chargedMeal.confidence === null;
  return [
    ...[...estimatedIds].filter((id) => id !== chargedMealId).map((id) => `${id} was not charged`),
    ...(isFailureCharged ? [`${chargedMealId} failed and was charged`] : []),
  ];
}

function indexById(entities: { id: string }[]): Record<string, object> {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]));
}

function indexAsConfirmed(entities: { id: string }[]): Record<string, object> {
  const confirmed = { hasUnsentChanges: false, rejectionCode: null };
  return indexById(entities.map((entity) => ({ ...entity, ...confirmed })));
}
