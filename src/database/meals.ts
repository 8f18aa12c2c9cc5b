import type { Meal } from '../api/types';
import { DatedTable } from './datedTable';

export const mealTable = new DatedTable<Meal>('meals', (meal) => meal.localDate);
