import type { Food, Meal, Nutrients } from '../api/types';

export const NO_NUTRIENTS: Nutrients = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, fiberG: 0 };

function buildNutrients(getValue: (key: keyof Nutrients) => number): Nutrients {
  return {
    kcal: getValue('kcal'),
    proteinG: getValue('proteinG'),
    carbsG: getValue('carbsG'),
    fatG: getValue('fatG'),
    fiberG: getValue('fiberG'),
  };
}

export function pickNutrients(source: Nutrients): Nutrients {
  return buildNutrients((key) => source[key]);
}

/** Rounds each row first, so that a displayed total equals the sum of its displayed rows. */
export function sumNutrients(rows: Nutrients[]): Nutrients {
  return buildNutrients((key) => rows.reduce((sum, row) => sum + Math.round(row[key]), 0));
}

/** Only ready meals count. */
export function sumMeals(meals: Meal[]): Nutrients {
  return sumNutrients(
    meals.filter((meal) => meal.status === 'ready').flatMap((meal) => meal.foods),
  );
}

export function divideNutrients(nutrients: Nutrients, divisor: number): Nutrients {
  return buildNutrients((key) => nutrients[key] / divisor);
}

/** Scales weight and nutrients; the caller sets `amount`. */
export function scaleFood(food: Food, factor: number): Food {
  return {
    ...food,
    ...buildNutrients((key) => food[key] * factor),
    grams: food.grams === null ? null : food.grams * factor,
  };
}

/** The size of `amount` `unit` relative to `food`, or null when only the server can tell. */
export function findPortionFactor(food: Food, amount: number, unit: string): number | null {
  if (unit === food.unit && food.amount > 0) return amount / food.amount;
  const unitOption = food.units.find((option) => option.unit === unit);
  return unitOption && food.grams ? (amount * unitOption.grams) / food.grams : null;
}
