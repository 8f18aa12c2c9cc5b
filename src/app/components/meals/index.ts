export { DayTotals, DayTotalsSkeleton } from './DayTotals';
export { FoodRow } from './FoodRow';
export { KcalText } from './KcalText';
export { formatDay, formatSlotAndTime, getMealTitle } from './labels';
export { MealRow } from './MealRow';
export { MealThumbnail } from './MealThumbnail';
export { NutrientGrid } from './NutrientGrid';
