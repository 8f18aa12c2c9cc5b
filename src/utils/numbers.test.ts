import { formatFraction, formatNumber, formatNumberInput, parseNumber } from './numbers';

describe('parseNumber', () => {
  test.each([
    ['70,5', 70.5],
    ['70.5', 70.5],
    [' 70.5 ', 70.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['1,200', 1200],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1,200,000', 1200000],
    ['0,250', 0.25],
    ['1.125', 1.125],
    ['.5', 0.5],
    ['70.', 70],
    ['0', 0],
    ['７０', 70],
    ['٧٠٫٥', 70.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, '.')).toBe(expected);
  });

  test.each([
    ['1.200', 1200],
    ['70,500', 70.5],
    ['70.5', 70.5],
  ])('reads %j as %d in a decimal-comma locale', (text, expected) => {
    expect(parseNumber(text, ',')).toBe(expected);
  });

  test.each([
    '',
    ' ',
    '.',
    'abc',
    '-5',
    '1/0',
    '0/0',
    '1e5',
    '0x10',
    'Infinity',
    '1,2,3',
    '7 0',
    '1,200,5',
  ])('rejects %j', (text) => {
    expect(parseNumber(text)).toBeNull();
  });
});

test('formatNumber groups thousands and rounds', () => {
  expect([formatNumber(1819.5), formatNumber(60.84, 1)]).toEqual(['1,820', '60.8']);
});

test.each([1200, 0.25, 70.55])('parseNumber reverses formatNumberInput for %d', (value) => {
  expect(parseNumber(formatNumberInput(value))).toBe(value);
});

test.each([
  [0.5, '½'],
  [1.25, '1¼'],
  [0.33, '⅓'],
  [2, '2'],
  [0.4, '0.4'],
])('formatFraction formats %d as %s', (value, expected) => {
  expect(formatFraction(value)).toBe(expected);
});
