import { getWeekStart, listWeekDates } from './week';

test('the week starts on the first weekday of the device', () => {
  expect(getWeekStart('2027-01-10', 0)).toBe('2027-01-10');
  expect(getWeekStart('2027-01-10', 1)).toBe('2027-01-04');
});

test('a week continues across the end of a year', () => {
  expect(listWeekDates('2026-12-28').slice(3, 5)).toEqual(['2026-12-31', '2027-01-01']);
});
