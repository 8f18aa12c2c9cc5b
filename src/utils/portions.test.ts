import { convertGramsToAmount, formatPortion, stepAmount } from './portions';

test.each([
  [1.25, 'cup', '1¼ cups'],
  [0.5, 'cup', '½ cup'],
  [2, 'large', '2 large'],
  [2, 'thin slice', '2 thin slices'],
  [3, 'leaf', '3 leaves'],
  [2, 'fl oz', '2 fl oz'],
  [157.5, 'g', '158 g'],
])('formatPortion formats %p %s as %s', (amount, unit, expected) => {
  expect(formatPortion({ amount, unit })).toBe(expected);
});

test.each([
  [1, 'cup', 1, 1.5],
  [1, 'cup', -1, 0.75],
  [1.2, 'cup', -1, 1],
  [3, 'slice', 1, 4],
  [158, 'g', 1, 160],
  [200, 'g', -1, 190],
  [0.25, 'cup', -1, 0.25],
] as const)('stepAmount moves %p %s in direction %p to %p', (amount, unit, direction, expected) => {
  expect(stepAmount(amount, unit, direction)).toBe(expected);
});

test.each([
  [195, 1, 195],
  [195, 130, 1.5],
  [100, 240, 0.4],
  [1, 500, 0.01],
])('convertGramsToAmount converts %p g at %p g per unit to %p', (grams, unitGrams, expected) => {
  expect(convertGramsToAmount(grams, { unit: 'unit', grams: unitGrams })).toBe(expected);
});
