/** Renders every screen with React Native's own iOS components, which the browser tests replace. */
import { CommonActions } from '@react-navigation/native';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AccessibilityInfo } from 'react-native';
import type { PushEvent } from '../services/push';
import { adoptSession, signOut } from '../store/sessionStore';
import { requestSync } from '../store/syncStore';
import { buildFood, buildMeal, buildSession, buildWeight } from '../testing/builders';
import { buildCircle, buildFriend } from '../testing/circleBuilders';
import { listBareStrings, renderApp } from '../testing/renderApp';
import { ScriptedApi } from '../testing/scriptedApi';
import { createSqlJsConnection } from '../testing/sqlJsConnection';
import { formatLocalDate, shiftLocalDate } from '../utils/dates';
import { navigationRef } from './navigation/navigationRef';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));

// The first render loads React Native’s modules on demand.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers({ advanceTimers: true });

const TODAY = formatLocalDate(new Date());
const YESTERDAY = shiftLocalDate(TODAY, -1);
// Zeros, because `{count && <View />}` renders a bare 0.
const WATER = buildFood({ name: 'Water', grams: 0, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 });
const MEALS = [
  buildMeal({ id: 'ready', foods: [WATER], suggestions: ['Butter'], unmatchedText: ['zzz'] }),
  buildMeal({
    id: 'photo',
    source: 'photo',
    photoKey: 'photo',
    text: null,
    needsReview: true,
    confidence: 0,
    foods: [buildFood({ alternatives: ['Tofu'] })],
  }),
  buildMeal({
    id: 'question',
    status: 'needsQuestion',
    question: 'How much?',
    questionOptions: ['A cup'],
    foods: [],
  }),
  buildMeal({ id: 'failed', status: 'failed', failureCode: 'no_food_found', foods: [] }),
  buildMeal({ id: 'estimating', status: 'estimating', foods: [] }),
].map((meal) => ({ ...meal, localDate: TODAY }));
const TARGETS = { calorieGuide: 2000, proteinG: 125, carbsG: 225, fatG: 67, fiberG: 28 };

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
let api: ScriptedApi;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(getInitialURL).mockResolvedValue(null);
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue((await createSqlJsConnection()) as SQLiteDatabase);
  api = new ScriptedApi();
});

afterEach(async () => {
  await act(signOut);
});

async function startApp(profileOverrides = {}) {
  const session = buildSession({
    handle: 'maya',
    birthDate: '1990-01-01',
    reminders: [{ slot: 'lunch', time: '12:00', enabled: true }],
    ...profileOverrides,
  });
  const circle = {
    ...buildCircle(buildFriend('noor', `${shiftLocalDate(TODAY, 2)}T00:00:00Z`)),
    incomingRequests: [{ id: 'sam', handle: 'sam' }],
  };
  api.profile = session.profile;
  api.setResponder('GET /circle/today', () => ({ status: 200, data: circle }));
  api.setResponder('POST /guide/preview', () => ({ status: 200, data: TARGETS }));
  MEALS.forEach(({ id }) =>
    api.setResponder(`GET /reactions/${id}`, () => ({ status: 200, data: [] })),
  );
  api.queuePage({
    meals: [...MEALS, buildMeal({ localDate: YESTERDAY })],
    weights: [TODAY, YESTERDAY].map((date) => buildWeight({ id: date, date })),
    guides: [
      {
        ...TARGETS,
        effectiveDate: YESTERDAY,
        enabled: true,
        sex: 'female',
        heightCm: 170,
        weightKg: 70,
        activity: 1.2,
        goalKgPerWeek: 0,
      },
    ],
  });
  const services = renderApp(api);
  await screen.findByText('Send my code');
  await act(() => adoptSession(session).then(requestSync));
  return services;
}

async function openRoute(name: string, params?: object) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

async function expectCleanRender(text: string) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(listBareStrings()).toEqual([]);
  // Transitions end on timers, outside any `act` call.
  const errors = consoleError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));
  expect(errors).toEqual([]);
}

test.each([
  ['Today', undefined, 'of your 2,000 kcal guide'],
  ['Diary', undefined, '7-day average'],
  ['Weight', undefined, 'Trend'],
  ['Circle', undefined, 'Soup'],
  ['AddMeal', undefined, 'Log again'],
  ['TypeMeal', undefined, 'Type a meal'],
  ['Capture', undefined, 'Fit the whole plate in the frame'],
  ['ManualMeal', undefined, 'Enter manually'],
  ['MealDetail', { mealId: 'ready' }, 'Anything we missed?'],
  ['MealDetail', { mealId: 'photo' }, 'Which is closest?'],
  ['MealDetail', { mealId: 'question' }, 'How much?'],
  ['MealDetail', { mealId: 'failed' }, 'We didn’t find any food'],
  ['MealDetail', { mealId: 'estimating' }, 'You can leave the app. The estimate keeps going.'],
  ['AddFood', { mealId: 'ready' }, 'Add food'],
  ['EditFood', { mealId: 'ready', foodId: WATER.id }, 'Edit numbers'],
  ['WeightEntry', {}, 'Add weight'],
  ['FriendMeal', { mealId: 'noor' }, 'Your reaction'],
  ['ReportMember', { id: 'noor', handle: 'noor' }, 'Send report'],
  ['Guides', undefined, 'Each day'],
  ['Settings', undefined, 'Reminders'],
  ['Sources', undefined, 'Energy at rest'],
  ['Paywall', undefined, 'Yearly'],
])('%s renders with parameters %j', async (name, params, expectedText) => {
  await startApp();
  const isTab = ['Today', 'Diary', 'Weight', 'Circle'].includes(name);
  await (isTab ? openRoute('Tabs', { screen: name }) : openRoute(name, params));

  await expectCleanRender(expectedText);
});

test.each([
  ['Requests, new request', 'Accept'],
  ['Find', 'Your handle'],
])('the Circle’s %s section renders', async (label, expectedText) => {
  await startApp();
  await openRoute('Tabs', { screen: 'Circle' });
  fireEvent.press(await screen.findByLabelText(label));

  await expectCleanRender(expectedText);
});

test('the calendar renders', async () => {
  await startApp();
  await openRoute('Tabs', { screen: 'Diary' });
  fireEvent.press(await screen.findByLabelText('Choose a date'));

  await expectCleanRender('Done');
});

test.each([
  ['birthDate', 'When were you born?'],
  ['sex', 'Which formula fits you?'],
  ['body', 'Your height and weight'],
  ['activity', 'How active is a usual week?'],
  ['goal', 'What’s your goal?'],
])('the setup step %s renders', async (step, expectedText) => {
  await startApp({ guideSetupDone: false });
  await openRoute('GuideSetup', { screen: step });

  await expectCleanRender(expectedText);
});

test('the link that launched the app submits its code', async () => {
  jest
    .mocked(getInitialURL)
    .mockResolvedValue('forkful://sign-in?email=maya%40example.com&code=123456');
  api.setError('POST /auth/verify', 400, 'code_expired');
  renderApp(api);

  await expectCleanRender('That code no longer works. Send a new one.');
  expect(api.listWrittenBodies()).toEqual([{ email: 'maya@example.com', code: '123456' }]);
});

test('the notification that launched the app opens its meal', async () => {
  const services = await startApp();
  screen.unmount();
  function onReceive(listener: (event: PushEvent) => void) {
    listener({ mealId: 'question', opened: true });
    return () => undefined;
  }
  renderApp(api, { ...services, push: { ...services.push, onReceive } });

  await expectCleanRender('How much?');
});

test.each([
  ['sheet', 'Handle', 'Close'],
  ['dialog', 'Sign out', 'Cancel'],
])(
  'a %s hides its screen from screen readers while it is open',
  async (_, rowTitle, closeLabel) => {
    await startApp();
    await openRoute('Settings');
    fireEvent.press(await screen.findByText(rowTitle));

    const closeButton = await screen.findByLabelText(closeLabel);
    expect(screen.queryByText('Reminders')).toBeNull();
    fireEvent.press(closeButton);
    await expectCleanRender('Reminders');
  },
);

test('a field’s error is announced', async () => {
  renderApp(api);
  fireEvent.press(await screen.findByText('Send my code'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter an email address like name@example.com.',
  );
});
