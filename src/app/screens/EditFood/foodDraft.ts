import { limits } from '../../../api/generated/limits';
import type { Food, Meal, Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { projectFoodUpdate } from '../../../store/mealActions';
import { formatNumberInput, parseNumber } from '../../../utils/numbers';
import { findAlternativePortion } from '../../../utils/photoMeals';
import { convertGramsToAmount, stepAmount } from '../../../utils/portions';
import {
  type NutrientTexts,
  parseNutrients,
  validateName,
} from '../../components/meals/validation';

const AMOUNT_FRACTION_DIGITS = 3;

/** Holds only the fields that the user has touched, so the others follow a sync of the food. */
export interface FoodDraft {
  name?: string;
  amountText?: string;
  unit?: string;
  /** The amount was typed after the unit was last chosen. */
  isAmountTyped?: boolean;
  /** The portion before a run of unit changes, from which each converts without rounding drift. */
  basePortion?: Pick<FoodDraft, 'amountText' | 'unit'>;
  nutrientTexts?: NutrientTexts;
}

export interface ResolvedDraft {
  /** The changed fields that are valid. */
  update: Schemas['FoodUpdate'];
  /** The food after `update`. */
  preview: Food;
  isValid: boolean;
  needsEstimate: boolean;
  nameError: string | null;
  amountError: string | null;
  nutrientErrors: NutrientTexts;
}

export function getAmountText(food: Food, draft: FoodDraft): string {
  return draft.amountText ?? formatAmount(food.amount);
}

export function resolveDraft(food: Food, draft: FoodDraft): ResolvedDraft {
  const name = draft.name?.trim() ?? food.name;
  const unit = draft.unit ?? food.unit;
  const amount = parseAmount(food, draft);
  const nameError = validateName(name);
  const amountError = validateAmount(food, amount, unit);

  const update: Schemas['FoodUpdate'] = {};
  if (!nameError && name !== food.name) update.name = name;
  if (!amountError && (amount !== food.amount || unit !== food.unit)) {
    Object.assign(update, { amount, unit });
  }
  const { nutrients, errors: nutrientErrors } = parseNutrients(
    draft.nutrientTexts ?? {},
    projectFoodUpdate(food, update),
  );
  if (draft.nutrientTexts && nutrients) update.nutrients = nutrients;

  return {
    update,
    preview: projectFoodUpdate(food, update),
    isValid: !nameError && !amountError && nutrients !== null,
    needsEstimate: projectFoodUpdate({ ...food, status: 'ready' }, update).status === 'estimating',
    nameError,
    amountError,
    nutrientErrors,
  };
}

/** Keeps a portion that the user has set in this draft. */
export function chooseAlternative(
  meal: Meal,
  food: Food,
  draft: FoodDraft,
  name: string,
): FoodDraft {
  const portion = findAlternativePortion(meal, food);
  if (portion === null || draft.amountText !== undefined) return { ...draft, name };
  return { ...draft, name, unit: portion.unit, amountText: formatAmount(portion.amount) };
}

export function typeAmount(draft: FoodDraft, amountText: string): FoodDraft {
  return { ...draft, amountText, isAmountTyped: true, basePortion: undefined };
}

export function stepDraftAmount(food: Food, draft: FoodDraft, direction: 1 | -1): FoodDraft {
  const amount = stepAmount(parseAmount(food, draft) ?? 0, draft.unit ?? food.unit, direction);
  return {
    ...draft,
    amountText: formatAmount(amount),
    isAmountTyped: false,
    basePortion: undefined,
  };
}

/** Keeps the weight. A just-typed number stays instead: "200", then "g", means 200 g. */
export function changeUnit(food: Food, draft: FoodDraft, unit: string): FoodDraft {
  if (draft.isAmountTyped) return { ...draft, unit, isAmountTyped: false };
  const basePortion = draft.basePortion ?? { amountText: draft.amountText, unit: draft.unit };
  if (unit === (basePortion.unit ?? food.unit)) return { ...draft, ...basePortion };
  const { grams } = resolveDraft(food, basePortion).preview;
  const option = food.units.find((candidate) => candidate.unit === unit);
  if (!grams || !option) return { ...draft, unit };
  const amountText = formatAmount(convertGramsToAmount(grams, option));
  return { ...draft, unit, amountText, basePortion };
}

function formatAmount(amount: number): string {
  return formatNumberInput(amount, amount < 0.01 ? AMOUNT_FRACTION_DIGITS : 2);
}

function parseAmount(food: Food, { amountText }: FoodDraft): number | null {
  return amountText === undefined ? food.amount : parseNumber(amountText);
}

function validateAmount(food: Food, amount: number | null, unit: string): string | null {
  const { minimum, maximum } = limits.FoodUpdate.amount;
  if (amount === null || amount < minimum) return i18n.t('meals.editFood.invalidAmount');
  const { kcal } = projectFoodUpdate(food, { amount, unit });
  const isTooLarge = amount > maximum || kcal > limits.NutrientsInput.kcal.maximum;
  return isTooLarge ? i18n.t('meals.editFood.amountTooLarge') : null;
}
