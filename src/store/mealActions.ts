/** Changes to meals. Each works offline, and resolves once the change is stored and visible. */
import { format } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { limits } from '../api/generated/limits';
import type { Food, MealSlot, Nutrients, Schemas } from '../api/types';
import { findPhotoKey } from '../database/operations';
import { getServices } from '../services/registry';
import {
  discardRejectedChange,
  findRejectedChange,
  recordChange,
  recordDeletion,
  retryRejectedChange,
  type Undo,
} from '../sync/changes';
import { formatLocalDate, type LocalDate } from '../utils/dates';
import { pickNutrients } from '../utils/nutrients';
import { enablePush } from './pushRegistration';

export { projectFoodUpdate } from '../sync/mealProjection';

export interface MealPlacement {
  /** Omitted for today, which is then read from the clock at the moment of logging. */
  localDate?: LocalDate;
  slot: MealSlot;
}

/** A meal that needs an estimate. Its `id` makes a second submission harmless. */
export type MealDraft = MealPlacement & { id: string } & (
    { source: 'text'; text: string } | { source: 'photo'; photoUri: string; note?: string }
  );

export interface ManualValues {
  name: string;
  nutrients: Nutrients;
}

export type CopiedFood = Pick<Food, 'name' | 'amount' | 'unit' | 'grams' | keyof Nutrients> &
  Partial<Pick<Food, 'units' | 'numbersTyped'>>;

export function createId(): string {
  return randomUUID();
}

export async function logDraft(draft: MealDraft): Promise<void> {
  const base = buildMealBase(draft.id, draft);
  if (draft.source === 'text') {
    const body = { ...base, source: draft.source, text: draft.text.trim() };
    return recordChange(draft.id, { type: 'createMeal', body });
  }
  const photoKey = await savePhoto(draft.photoUri);
  const body = { ...base, source: draft.source, photoKey, note: draft.note?.trim() || null };
  await recordChange(draft.id, { type: 'createMeal', body });
  // The first photo is when a notification becomes useful, so the permission prompt comes here.
  void enablePush();
}

export async function logManualMeal(
  mealId: string,
  placement: MealPlacement,
  values: ManualValues,
  photoUri?: string,
): Promise<void> {
  const base = buildMealBase(mealId, placement);
  const photoKey = photoUri ? await savePhoto(photoUri) : null;
  await recordChange(mealId, {
    type: 'createMeal',
    body: { ...base, source: 'manual', photoKey, ...buildManualEntry(values) },
  });
}

/** Logs one's own or a friend's meal again, and resolves to the new meal's id. */
export async function copyMeal(
  meal: { name: string; foods: CopiedFood[] },
  placement: MealPlacement,
): Promise<string> {
  const mealId = createId();
  const foods = meal.foods.map((food) => ({
    id: createId(),
    name: food.name,
    amount: food.amount,
    unit: food.unit,
    grams: food.grams || null,
    nutrients: pickNutrients(food),
    units: food.units?.slice(0, limits.KnownFood.units.maxItems) ?? [],
    numbersTyped: food.numbersTyped ?? false,
  }));
  await recordChange(mealId, {
    type: 'createMeal',
    body: { ...buildMealBase(mealId, placement), source: 'copy', name: meal.name, foods },
  });
  return mealId;
}

/** Gives typed numbers to a meal whose estimate failed or was refused. */
export async function enterMealManually(mealId: string, values: ManualValues): Promise<void> {
  const entry = buildManualEntry(values);
  const rejected = await findRejectedChange(mealId);
  if (rejected?.operation.type !== 'createMeal') {
    await discardRejectedChange(mealId);
    return recordChange(mealId, { type: 'enterMealManually', body: entry });
  }
  const { localDate, localTime, slot } = rejected.operation.body;
  const isPhotoUsable = rejected.rejectionCode === 'subscription_required';
  const photoKey = findPhotoKey(rejected.operation);
  await retryRejectedChange(mealId, {
    type: 'createMeal',
    body: {
      ...entry,
      id: mealId,
      localDate,
      localTime,
      slot,
      source: 'manual',
      photoKey: isPhotoUsable ? photoKey : null,
    },
  });
  if (photoKey !== null && !isPhotoUsable) await getServices().photoFiles.remove(photoKey);
}

export function updateMeal(mealId: string, body: Schemas['MealUpdate']): Promise<void> {
  return recordChange(mealId, { type: 'updateMeal', body });
}

/** A null `answer` is "I'm not sure". */
export function answerQuestion(mealId: string, answer: string | null): Promise<void> {
  return recordChange(mealId, { type: 'answerQuestion', body: { answer } });
}

export function retryMeal(mealId: string): Promise<void> {
  return recordChange(mealId, { type: 'retryMeal' });
}

export function describeMeal(mealId: string, text: string): Promise<void> {
  return recordChange(mealId, { type: 'describeMeal', body: { text: text.trim() } });
}

export function deleteMeal(mealId: string): Promise<Undo> {
  return recordDeletion(mealId, 'deleteMeal');
}

export function addFood(mealId: string, food: Omit<Schemas['FoodAddition'], 'id'>): Promise<void> {
  return recordChange(mealId, { type: 'addFood', body: { ...food, id: createId() } });
}

/** `body` holds only the fields that the user changed. */
export function updateFood(
  mealId: string,
  foodId: string,
  body: Schemas['FoodUpdate'],
): Promise<void> {
  return recordChange(mealId, { type: 'updateFood', foodId, body });
}

export function removeFood(mealId: string, foodId: string): Promise<void> {
  return recordChange(mealId, { type: 'removeFood', foodId });
}

/** Resolves to the `photoKey` under which the photo awaits upload. */
async function savePhoto(photoUri: string): Promise<string> {
  const photoKey = createId();
  await getServices().photoFiles.save(photoKey, photoUri);
  return photoKey;
}

function buildMealBase(
  id: string,
  placement: MealPlacement,
): Pick<Schemas['NewTextMeal'], 'id' | 'localDate' | 'localTime' | 'slot'> {
  const now = new Date();
  const today = formatLocalDate(now);
  const localDate = placement.localDate ?? today;
  const localTime = localDate === today ? format(now, 'HH:mm') : null;
  return { id, localDate, localTime, slot: placement.slot };
}

function buildManualEntry({ name, nutrients }: ManualValues): Schemas['ManualEntry'] {
  return { name, foods: [{ id: createId(), name, amount: 1, unit: 'serving', nutrients }] };
}
