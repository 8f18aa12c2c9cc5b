import Papa from 'papaparse';
import { buildFood, buildMeal, buildWeight } from '../testing/builders';
import { formatMealsCsv, formatWeightsCsv } from './exportFormats';
import { convertToKilograms } from './units';

function parseRows(csv: string) {
  const { data, errors } = Papa.parse<Record<string, string>>(csv, { header: true });
  expect(errors).toEqual([]);
  return data;
}

test('each food of a meal has its own row', () => {
  const foods = [
    buildFood({ name: 'Egg' }),
    buildFood({ name: 'Toast', kcal: 80.44, grams: null }),
  ];

  expect(parseRows(formatMealsCsv([buildMeal({ foods })]))).toMatchObject([
    { date: '2027-04-20', food: 'Egg', grams: '50', kcal: '72' },
    { date: '2027-04-20', food: 'Toast', grams: '', kcal: '80.4' },
  ]);
});

test('a meal that awaits an answer keeps its description and has no numbers', () => {
  const csv = formatMealsCsv([buildMeal({ status: 'needsQuestion', text: 'some pasta' })]);

  expect(parseRows(csv)).toMatchObject([{ description: 'some pasta', kcal: '' }]);
});

test.each([
  ['Rice, brown', 'Rice, brown'],
  ['6" sub', '6" sub'],
  ['Soup\nand bread', 'Soup\nand bread'],
  ['Crème brûlée', 'Crème brûlée'],
  ['=1+1', "'=1+1"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['@home', "'@home"],
])('the food name %j is one text cell', (name, expected) => {
  const csv = formatMealsCsv([buildMeal({ foods: [buildFood({ name })] })]);

  expect(parseRows(csv)).toMatchObject([{ food: expected, kcal: '72' }]);
});

test('a weight is exported in both units, as it was typed', () => {
  const csv = formatWeightsCsv([buildWeight({ weightKg: convertToKilograms(151, 'lb') })]);

  expect(parseRows(csv)).toEqual([
    { date: '2027-04-20', weight_kg: '68.5', weight_lb: '151', note: '' },
  ]);
});

test('an export without entries holds only the header', () => {
  expect(formatWeightsCsv([])).toBe('\uFEFFdate,weight_kg,weight_lb,note');
});
