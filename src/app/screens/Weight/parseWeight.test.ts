import { formatWeight } from './formatWeight';
import { parseWeight } from './parseWeight';

test.each(['70,5', '70.5', ' 70.5 '])('"%s" is 70.5 kg', (text) => {
  expect(parseWeight(text, 'kg')).toEqual({ weightKg: 70.5 });
});

test.each([
  ['151', 'lb'],
  ['233', 'lb'],
  ['151.25', 'lb'],
  ['70.35', 'kg'],
] as const)('%s %s reads back as typed', (text, unit) => {
  const { weightKg } = parseWeight(text, unit) as { weightKg: number };
  expect(formatWeight(weightKg, unit)).toBe(`${text} ${unit}`);
});

test.each(['', 'seventy', '-70'])('"%s" is refused with an example', (text) => {
  expect(parseWeight(text, 'kg')).toEqual({ error: 'Enter your weight as a number, like 70.5.' });
});

test('a weight outside the limits is refused with the limits in its unit', () => {
  expect(parseWeight('44', 'lb')).toEqual({ error: 'Enter a weight from 45 to 881 lb.' });
  expect(parseWeight('400.1', 'kg')).toEqual({ error: 'Enter a weight from 20 to 400 kg.' });
});
