import type { LocalMeal } from '../store/mealQueries';
import { buildMeal } from '../testing/builders';
import { selectRepeatableMeals } from './repeatableMeals';

function buildLocalMeal(name: string, overrides: Partial<LocalMeal> = {}): LocalMeal {
  return { ...buildMeal({ name }), hasUnsentChanges: false, rejectionCode: null, ...overrides };
}

function selectNames(meals: LocalMeal[]) {
  return selectRepeatableMeals(meals, 'lunch').map((meal) => meal.name);
}

test('a frequent meal precedes a more recent one', () => {
  const meals = ['Soup', 'Soup', 'Salad'].map((name) => buildLocalMeal(name));
  expect(selectNames(meals)).toEqual(['Soup', 'Salad']);
});

test('a meal of the requested slot precedes one of another slot', () => {
  const meals = [buildLocalMeal('Soup'), buildLocalMeal('Oatmeal', { slot: 'breakfast' })];
  expect(selectNames(meals)).toEqual(['Soup', 'Oatmeal']);
});

test('the most recent meal is listed although many others are more frequent', () => {
  const frequentMeals = [...'ABCDEFGHIJ'.repeat(2)].map((name) => buildLocalMeal(name));
  expect(selectNames([...frequentMeals, buildLocalMeal('Curry')])).toContain('Curry');
});

test('meals of one name are represented by the latest, with an earlier photo', () => {
  const meals = [
    buildLocalMeal('soup', { id: 'first', photoKey: 'photo' }),
    buildLocalMeal('Soup', { id: 'second' }),
  ];
  expect(selectRepeatableMeals(meals, 'lunch')).toMatchObject([
    { id: 'second', photoKey: 'photo' },
  ]);
});

test.each<Partial<LocalMeal>>([
  { status: 'needsQuestion' },
  { rejectionCode: 'invalid_input' },
  { foods: [] },
  { source: 'photo', needsReview: true },
])('a meal with %j is excluded', (overrides) => {
  expect(selectNames([buildLocalMeal('Soup', overrides)])).toEqual([]);
});
