import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Profile = Schemas['ProfileResponse'];
export type Guide = Schemas['GuideResponse'];
export type Meal = Schemas['MealResponse'];
export type MealSlot = Meal['slot'];
export type Food = Schemas['FoodResponse'];
export type Nutrients = Schemas['NutrientsInput'];
export type WeightEntry = Schemas['WeightResponse'];
export type NewMeal = Schemas['NewTextMeal'] | Schemas['NewPhotoMeal'] | Schemas['NewKnownMeal'];
