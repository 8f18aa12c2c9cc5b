import { convertToClockFields, formatWallClockTime, parseClockFields } from './wallClock';

describe.each([
  ['8', 'PM', '20:00'],
  ['8', 'AM', '08:00'],
  ['12', 'AM', '00:00'],
  ['12', 'PM', '12:00'],
  ['20', null, '20:00'],
] as const)('hour %s with period %s', (hour, period, time) => {
  const fields = { hour, minute: '00', period };

  test(`is stored as ${time}`, () => {
    expect(parseClockFields(fields)).toBe(time);
  });

  test('reads back unchanged', () => {
    expect(convertToClockFields(time, period === null)).toEqual(fields);
  });
});

test.each([
  { hour: '24', minute: '00', period: null },
  { hour: '13', minute: '00', period: 'AM' },
  { hour: '8', minute: '60', period: null },
  { hour: '', minute: '30', period: null },
] as const)('%j is not a time', (fields) => {
  expect(parseClockFields(fields)).toBeNull();
});

test('a time is displayed on the clock of the device', () => {
  expect([formatWallClockTime('20:05', true), formatWallClockTime('20:05', false)]).toEqual([
    '20:05',
    '8:05 PM',
  ]);
});
