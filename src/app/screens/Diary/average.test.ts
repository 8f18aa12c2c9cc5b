import type { Meal } from '../../../api/types';
import { buildFood, buildMeal } from '../../../testing/builders';
import { getDailyAverage } from './average';

const TODAY = '2027-01-10';

function createMeal(localDate: string, kcal: number, status: Meal['status'] = 'ready') {
  return buildMeal({ localDate, status, foods: [buildFood({ kcal })] });
}

test('days without meals do not lower the average', () => {
  const meals = [
    createMeal('2027-01-03', 1000),
    createMeal('2027-01-03', 800),
    createMeal('2027-01-08', 2000),
  ];
  expect(getDailyAverage(meals, '2027-01-08', TODAY)?.nutrients.kcal).toBe(1900);
});

test('the period is the seven days that end on the selected day', () => {
  const meals = [
    createMeal('2027-01-01', 100),
    createMeal('2027-01-02', 1800),
    createMeal('2027-01-09', 100),
  ];
  expect(getDailyAverage(meals, '2027-01-08', TODAY)).toMatchObject({
    from: '2027-01-02',
    to: '2027-01-08',
    nutrients: { kcal: 1800 },
  });
});

test('today is left out because it is unfinished', () => {
  const meals = [createMeal('2027-01-03', 1800), createMeal(TODAY, 300)];
  expect(getDailyAverage(meals, TODAY, TODAY)?.nutrients.kcal).toBe(1800);
});

test('a period whose only meal has no estimate has no average', () => {
  expect(getDailyAverage([createMeal('2027-01-08', 0, 'failed')], '2027-01-08', TODAY)).toBeNull();
});
