import { getTrendWeight } from './trend';

function createDailyPoints(getWeight: (dayOffset: number) => number) {
  return Array.from({ length: 61 }, (_, index) => ({
    dayOffset: index - 60,
    weight: getWeight(index - 60),
  }));
}

test('a steady change is followed without lag', () => {
  const points = createDailyPoints((dayOffset) => 70 - 0.07 * dayOffset);
  expect(getTrendWeight(points, 0)).toBeCloseTo(70, 1);
});

test('daily fluctuation is smoothed out', () => {
  const points = createDailyPoints((dayOffset) => (dayOffset % 2 === 0 ? 71 : 69));
  expect(getTrendWeight(points, -30)).toBeCloseTo(70, 1);
});

test('two entries on adjacent days give a trend near their mean', () => {
  const points = [
    { dayOffset: -1, weight: 70 },
    { dayOffset: 0, weight: 71 },
  ];
  expect(getTrendWeight(points, 0)).toBeCloseTo(70.6, 1);
});

test('a long interval without entries is a straight line in time', () => {
  const points = [
    { dayOffset: -400, weight: 80 },
    { dayOffset: 0, weight: 70 },
  ];
  expect(getTrendWeight(points, -100)).toBeCloseTo(72.5);
});
