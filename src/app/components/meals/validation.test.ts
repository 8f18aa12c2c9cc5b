import { convertToName, parseNutrients, validateDescription } from './validation';

describe('parseNutrients', () => {
  test('reads grouped and decimal-comma numbers, and blank grams as 0', () => {
    expect(parseNutrients({ kcal: '1,200', proteinG: ' 70,5 ', fatG: '' }).nutrients).toEqual({
      kcal: 1200,
      proteinG: 70.5,
      carbsG: 0,
      fatG: 0,
      fiberG: 0,
    });
  });

  test.each([
    [' ', 'Enter the calories.'],
    ['-5', 'Enter a number, like 12.5.'],
    ['100001', 'Enter 100,000 or less.'],
  ])('rejects calories of %p', (kcal, expected) => {
    expect(parseNutrients({ kcal })).toEqual({ nutrients: null, errors: { kcal: expected } });
  });
});

describe('validateDescription', () => {
  test('does not count surrounding spaces', () => {
    expect(validateDescription('  a  ')).toContain('at least 3');
  });

  test('counts an emoji as one character, as the server does', () => {
    expect(validateDescription('🍕'.repeat(500))).toBeNull();
  });
});

test('convertToName joins lines and truncates between code points', () => {
  expect(convertToName(`a\n${'🍕'.repeat(300)}`)).toBe(`a ${'🍕'.repeat(198)}`);
});
