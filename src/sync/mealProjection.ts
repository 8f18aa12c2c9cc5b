import type { Food, Meal, NewMeal, Nutrients, Schemas } from '../api/types';
import type { OutboxEntry } from '../database/outbox';
import { findPortionFactor, NO_NUTRIENTS, scaleFood } from '../utils/nutrients';

/**
 * Predicts the server's answer to an unsent operation, so that the change shows at once. The
 * server's answer replaces the prediction. Null is a meal that does not exist.
 */
export function projectMeal(meal: Meal | null, { operation, createdAt }: OutboxEntry): Meal | null {
  if (operation.type === 'createMeal') return meal ?? createMeal(operation.body, createdAt);
  if (meal === null) return null;
  switch (operation.type) {
    case 'updateMeal':
      return updateMeal(meal, operation.body);
    case 'answerQuestion':
      return meal.status === 'needsQuestion' ? restartEstimate(meal) : meal;
    case 'retryMeal':
      return meal.status === 'failed' ? restartEstimate(meal) : meal;
    case 'describeMeal':
      return describeMeal(meal, operation.body.text);
    case 'enterMealManually':
      return enterManually(meal, operation.body);
    case 'addFood':
      return addFood(meal, operation.body);
    case 'updateFood':
      return replaceFoods(
        meal,
        meal.foods.map((food) =>
          food.id === operation.foodId ? projectFoodUpdate(food, operation.body) : food,
        ),
      );
    case 'removeFood':
      return replaceFoods(
        meal,
        meal.foods.filter((food) => food.id !== operation.foodId),
      );
    case 'deleteMeal':
      return null;
    default:
      return meal;
  }
}

/** The result's status is `estimating` when the change needs the server's estimator. */
export function projectFoodUpdate(food: Food, update: Schemas['FoodUpdate']): Food {
  const name = update.name ?? food.name;
  const amount = update.amount ?? food.amount;
  const unit = update.unit ?? food.unit;
  const factor = findPortionFactor(food, amount, unit);
  const updatedFood: Food = {
    ...(factor === null ? { ...food, grams: null } : scaleFood(food, factor)),
    name,
    amount,
    unit,
    userEdited: true,
    isUsual: false,
    isImplausible: false,
  };
  if (update.nutrients) {
    return { ...updatedFood, ...update.nutrients, numbersTyped: true, status: 'ready' };
  }
  const isRenamed = name.toLowerCase() !== food.name.toLowerCase();
  const needsEstimate = (isRenamed || factor === null) && !food.numbersTyped;
  return needsEstimate ? { ...updatedFood, status: 'estimating' } : updatedFood;
}

function createMeal(body: NewMeal, createdAt: string): Meal {
  const isKnown = 'foods' in body;
  return {
    id: body.id,
    localDate: body.localDate,
    localTime: body.localTime ?? null,
    slot: body.slot,
    source: body.source,
    name: isKnown ? body.name : null,
    text: body.source === 'text' ? body.text : null,
    note: body.source === 'photo' ? (body.note ?? null) : null,
    photoKey: body.source === 'text' ? null : (body.photoKey ?? null),
    hiddenFromCircle: false,
    portionFactor: 1,
    status: isKnown ? 'ready' : 'estimating',
    failureCode: null,
    needsReview: false,
    confidence: null,
    kcalLow: null,
    kcalHigh: null,
    suggestions: [],
    unmatchedText: [],
    question: null,
    questionOptions: null,
    questionOptionDetails: null,
    foods: isKnown ? body.foods.map(createKnownFood) : [],
    createdAt,
    updatedAt: createdAt,
  };
}

function updateMeal(meal: Meal, update: Schemas['MealUpdate']): Meal {
  const isReviewed = Boolean(update.name || update.slot || update.localDate || update.accepted);
  return {
    ...(update.portionFactor ? setPortionFactor(meal, update.portionFactor) : meal),
    ...(isReviewed && { needsReview: false }),
    ...(update.accepted && { suggestions: [], unmatchedText: [] }),
    name: update.name ?? meal.name,
    slot: update.slot ?? meal.slot,
    localDate: update.localDate ?? meal.localDate,
    hiddenFromCircle: update.hiddenFromCircle ?? meal.hiddenFromCircle,
  };
}

function setPortionFactor(meal: Meal, portionFactor: number): Meal {
  const factor = portionFactor / meal.portionFactor;
  const foods = meal.foods.map((food) => ({
    ...scaleFood(food, factor),
    amount: food.amount * factor,
  }));
  const { status, failureCode } = meal;
  return { ...replaceFoods(meal, foods), status, failureCode, portionFactor };
}

function describeMeal(meal: Meal, text: string): Meal {
  const isUnchanged = text === meal.text && meal.failureCode === null;
  return isUnchanged ? meal : restartEstimate({ ...meal, text });
}

function enterManually(meal: Meal, entry: Schemas['ManualEntry']): Meal {
  return {
    ...replaceFoods(meal, entry.foods.map(createKnownFood)),
    name: entry.name,
    source: 'manual',
    confidence: null,
    portionFactor: 1,
    suggestions: [],
    unmatchedText: [],
  };
}

function addFood(meal: Meal, { id, name, nutrients, resolvedText }: Schemas['FoodAddition']): Meal {
  if (meal.foods.some((food) => food.id === id)) return meal;
  return {
    ...replaceFoods(meal, [...meal.foods, createFood(id, name, nutrients ?? null)]),
    suggestions: meal.suggestions.filter((text) => text !== resolvedText),
    unmatchedText: meal.unmatchedText.filter((text) => text !== resolvedText),
  };
}

function replaceFoods(meal: Meal, foods: Food[]): Meal {
  return {
    ...meal,
    foods,
    status: 'ready',
    failureCode: null,
    needsReview: false,
    kcalLow: null,
    kcalHigh: null,
  };
}

function restartEstimate(meal: Meal): Meal {
  return { ...meal, status: 'estimating', failureCode: null };
}

function createKnownFood({ nutrients, ...knownFood }: Schemas['KnownFood']): Food {
  const food = { ...createFood(knownFood.id, knownFood.name, nutrients), ...knownFood };
  return { ...food, userEdited: food.numbersTyped };
}

function createFood(id: string, name: string, nutrients: Nutrients | null): Food {
  return {
    id,
    name,
    amount: 1,
    unit: 'serving',
    grams: null,
    ...(nutrients ?? NO_NUTRIENTS),
    status: nutrients ? 'ready' : 'estimating',
    confidence: 1,
    userEdited: true,
    numbersTyped: nutrients !== null,
    isUsual: false,
    isImplausible: false,
    alternatives: [],
    units: [],
    source: null,
  };
}
