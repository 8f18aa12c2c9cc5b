import Papa from 'papaparse';
import type { Food, Meal, WeightEntry } from '../api/types';
import { roundTo } from './numbers';
import { convertFromKilograms } from './units';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatCsv(fields: string[], data: (string | number | null)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([fields, ...data], { escapeFormulae: FORMULA_PREFIX });
}

const MEAL_COLUMNS = ['date', 'time', 'slot', 'meal', 'description', 'status'];
const FOOD_COLUMNS = [
  'food',
  'amount',
  'unit',
  'grams',
  'kcal',
  'protein_g',
  'carbs_g',
  'fat_g',
  'fiber_g',
];

function listFoodCells(food: Food): (string | number | null)[] {
  const numbers = [food.grams, food.kcal, food.proteinG, food.carbsG, food.fatG, food.fiberG];
  return [
    food.name,
    roundTo(food.amount, 3),
    food.unit,
    ...numbers.map((value) => (value === null ? null : roundTo(value, 1))),
  ];
}

/** One row per food. A meal that is not `ready` counts toward no total and has one row, without numbers. */
export function formatMealsCsv(meals: Meal[]): string {
  const rows = meals.flatMap((meal) => {
    const mealCells = [
      meal.localDate,
      meal.localTime,
      meal.slot,
      meal.name,
      meal.text ?? meal.note,
      meal.status,
    ];
    if (meal.status !== 'ready' || meal.foods.length === 0)
      return [[...mealCells, ...FOOD_COLUMNS.map(() => null)]];
    return meal.foods.map((food) => [...mealCells, ...listFoodCells(food)]);
  });
  return formatCsv([...MEAL_COLUMNS, ...FOOD_COLUMNS], rows);
}

export function formatWeightsCsv(weights: WeightEntry[]): string {
  return formatCsv(
    ['date', 'weight_kg', 'weight_lb', 'note'],
    weights.map(({ date, weightKg, note }) => [
      date,
      convertFromKilograms(weightKg, 'kg'),
      convertFromKilograms(weightKg, 'lb'),
      note,
    ]),
  );
}
