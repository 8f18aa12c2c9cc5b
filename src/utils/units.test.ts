import {
  convertFromKilograms,
  convertToCentimeters,
  convertToFeetAndInches,
  convertToKilograms,
  getWeightRange,
} from './units';

test.each([
  [151, 'lb'],
  [233, 'lb'],
  [150.25, 'lb'],
  [70.55, 'kg'],
] as const)('%d %s reads back as typed', (value, unit) => {
  expect(convertFromKilograms(convertToKilograms(value, unit), unit)).toBe(value);
});

test('a weight typed in the other unit shows one decimal', () => {
  expect(convertFromKilograms(60, 'lb')).toBe(132.3);
});

test.each([
  { feet: 5, inches: 7 },
  { feet: 5, inches: 7.5 },
  { feet: 6, inches: 0 },
])('$feet ft $inches in reads back as typed', (height) => {
  expect(convertToFeetAndInches(convertToCentimeters(height))).toEqual(height);
});

test('182.5 cm is 6 ft 0 in, not 5 ft 12 in', () => {
  expect(convertToFeetAndInches(182.5)).toEqual({ feet: 6, inches: 0 });
});

test('the range in pounds lies within the range in kilograms', () => {
  expect(getWeightRange('lb')).toEqual({ min: 45, max: 881 });
});
