import { shiftLocalDate } from '../../../utils/dates';
import { buildChartModel, getDefaultRange, getQueryRange, MAX_DOT_COUNT } from './chartModel';

const TODAY = '2027-04-20';

function createEntry(daysAgo: number, weightKg = 70) {
  return { date: shiftLocalDate(TODAY, -daysAgo), weightKg };
}

describe('buildChartModel', () => {
  test('a range without entries has no chart', () => {
    expect(buildChartModel([createEntry(31)], 'month', TODAY, 'kg')).toBeNull();
  });

  test('one entry is a dot inside both axes, without a trend', () => {
    expect(buildChartModel([createEntry(0)], 'month', TODAY, 'kg')).toMatchObject({
      startOffset: -6,
      endOffset: 0,
      weightAxis: { min: 69, step: 1, sectionCount: 2 },
      dots: [{ dayOffset: 0, weight: 70 }],
      trend: [],
    });
  });

  test('two entries of one day have no trend, and the later one is the latest weight', () => {
    const model = buildChartModel([createEntry(0, 71), createEntry(0, 70)], 'all', TODAY, 'kg');
    expect(model).toMatchObject({ trend: [], last: { weight: 71 } });
  });

  test('dots are positioned by date, not by index', () => {
    const entries = [createEntry(0), createEntry(1), createEntry(29)];
    const model = buildChartModel(entries, 'month', TODAY, 'kg');
    expect(model?.dots.map((dot) => dot.dayOffset)).toEqual([-29, -1, 0]);
  });

  test('an entry before the range extends the trend to its start, without a dot', () => {
    const model = buildChartModel([createEntry(0, 70), createEntry(40, 74)], 'month', TODAY, 'kg');
    expect(model?.first).toEqual({ dayOffset: -30, weight: 73 });
    expect(model?.dots).toHaveLength(1);
  });

  test('an entry dated in a time zone ahead of the device stays on the time axis', () => {
    expect(buildChartModel([createEntry(-1)], 'month', TODAY, 'kg')?.endOffset).toBe(1);
  });

  test('the weight axis covers the lowest and highest accepted weights in pounds', () => {
    const model = buildChartModel([createEntry(0, 400), createEntry(99, 20)], 'all', TODAY, 'lb');
    expect(model?.weightAxis).toEqual({ min: 0, step: 500, sectionCount: 2 });
  });

  describe('with 2,000 entries', () => {
    const entries = Array.from({ length: 2000 }, (_, daysAgo) =>
      createEntry(daysAgo, 70 + Math.sin(daysAgo)),
    );

    test('the number of dots is bounded and the newest entry has one', () => {
      const model = buildChartModel(entries, 'all', TODAY, 'kg');
      expect(model?.dots.length).toBeLessThanOrEqual(MAX_DOT_COUNT);
      expect(model?.dots.at(-1)).toEqual({ dayOffset: 0, weight: 70 });
    });

    test('the current trend does not depend on the range', () => {
      const { from = '' } = getQueryRange('month', TODAY);
      const monthEntries = entries.filter((entry) => entry.date >= from);
      expect(buildChartModel(monthEntries, 'month', TODAY, 'kg')?.last).toEqual(
        buildChartModel(entries, 'all', TODAY, 'kg')?.last,
      );
    });
  });
});

test.each([
  [[0], 'month'],
  [[0, 30, 400], 'month'],
  [[0, 0, 60], 'quarter'],
  [[200], 'year'],
  [[0, 400], 'all'],
])('entries from %j days ago open on the range "%s"', (ages, expectedRange) => {
  expect(
    getDefaultRange(
      ages.map((daysAgo) => createEntry(daysAgo)),
      TODAY,
    ),
  ).toBe(expectedRange);
});
