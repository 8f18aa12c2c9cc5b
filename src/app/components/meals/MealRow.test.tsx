import { screen } from '@testing-library/react-native';
import type { Meal } from '../../../api/types';
import { buildMeal } from '../../../testing/builders';
import { renderScreen } from '../../../testing/renderScreen';
import { MealRow } from './MealRow';

// The first render loads React Native’s modules on demand.
jest.setTimeout(60_000);
jest.useFakeTimers({ advanceTimers: true });

function renderRow(overrides: Partial<Meal>, hasUnsentChanges = false) {
  const meal = { ...buildMeal(overrides), hasUnsentChanges, rejectionCode: null };
  renderScreen(() => <MealRow meal={meal} />);
}

test('a meal with confidence 0.4 carries the Needs review badge', async () => {
  renderRow({ confidence: 0.4, needsReview: true });

  expect(await screen.findByText('Needs review')).toBeOnTheScreen();
});

test('an accepted meal with confidence 0.4 carries no badge', async () => {
  renderRow({ confidence: 0.4, needsReview: false });

  expect(await screen.findByText('Egg')).toBeOnTheScreen();
  expect(screen.queryByText('Needs review')).toBeNull();
});

test.each([
  ['before', true, 'Sending your photo'],
  ['after', false, 'You can leave the app'],
])('a photo row %s its upload says whether the app can be left', async (_, isUnsent, expected) => {
  renderRow({ source: 'photo', status: 'estimating', name: null, text: null }, isUnsent);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
