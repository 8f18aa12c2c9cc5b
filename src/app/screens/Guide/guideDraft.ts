import { differenceInYears, parseISO } from 'date-fns';
import type { Guide, Schemas } from '../../../api/types';
import { HEIGHT_RANGE_CM, WEIGHT_RANGE_KG } from '../../../utils/units';

export const SECTIONS = ['birthDate', 'sex', 'body', 'activity', 'goal'] as const;
export const SEXES = ['female', 'male'] as const;
export const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
} as const;
const GOALS_KG_PER_WEEK = {
  maintain: 0,
  loseSlowly: -0.25,
  loseSteadily: -0.5,
  gain: 0.25,
} as const;

// The server enforces these limits; the form checks them first to explain them beside the field.
const MIN_ACCOUNT_AGE = 13;
export const MAX_AGE = 120;
const ADULT_AGE = 18;
const MIN_BMI_FOR_LOSS = 18.5;

type Activity = keyof typeof ACTIVITY_FACTORS;
export type Goal = keyof typeof GOALS_KG_PER_WEEK;
export type GuideSection = (typeof SECTIONS)[number];

/** The form's values. Null stands for an empty field or one that does not parse. */
export interface GuideDraft {
  /** Null until the user sets the switch; see `isGuideEnabled`. */
  enabled: boolean | null;
  birthDate: string | null;
  sex: (typeof SEXES)[number] | null;
  heightCm: number | null;
  weightKg: number | null;
  activity: Activity | null;
  goal: Goal;
}

export function getKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

function findKey<Key extends string>(
  record: Record<Key, number>,
  value?: number | null,
): Key | null {
  return getKeys(record).find((key) => record[key] === value) ?? null;
}

export function createDraft(birthDate: string | null, guide?: Guide | null): GuideDraft {
  return {
    enabled: guide?.enabled ?? null,
    birthDate,
    sex: guide?.sex ?? null,
    heightCm: guide?.heightCm ?? null,
    weightKg: guide?.weightKg ?? null,
    activity: findKey(ACTIVITY_FACTORS, guide?.activity),
    goal: findKey(GOALS_KG_PER_WEEK, guide?.goalKgPerWeek) ?? 'maintain',
  };
}

function calculateAge(birthDate: string): number {
  return differenceInYears(new Date(), parseISO(birthDate));
}

export function getBirthDateError({ birthDate }: GuideDraft) {
  if (!birthDate || calculateAge(birthDate) > MAX_AGE) return 'birthDateInvalid';
  if (parseISO(birthDate) > new Date()) return 'birthDateInFuture';
  return calculateAge(birthDate) < MIN_ACCOUNT_AGE ? 'belowMinimumAge' : null;
}

export function isMinor({ birthDate }: GuideDraft): boolean {
  return birthDate !== null && calculateAge(birthDate) < ADULT_AGE;
}

export function isGuideEnabled(draft: GuideDraft): boolean {
  return draft.enabled ?? !isMinor(draft);
}

function isInRange(value: number | null, { min, max }: { min: number; max: number }): boolean {
  return value !== null && value >= min && value <= max;
}

export function hasValidHeight(draft: GuideDraft): boolean {
  return isInRange(draft.heightCm, HEIGHT_RANGE_CM);
}

export function hasValidWeight(draft: GuideDraft): boolean {
  return isInRange(draft.weightKg, WEIGHT_RANGE_KG);
}

/** The reason that weight-loss goals are unavailable, or null if they are available. */
export function getLossRestriction(draft: GuideDraft): 'age' | 'bmi' | null {
  if (isMinor(draft)) return 'age';
  const { heightCm, weightKg } = draft;
  return heightCm && weightKg && weightKg / (heightCm / 100) ** 2 < MIN_BMI_FOR_LOSS ? 'bmi' : null;
}

export function listAvailableGoals(draft: GuideDraft): Goal[] {
  const isRestricted = getLossRestriction(draft) !== null;
  return getKeys(GOALS_KG_PER_WEEK).filter((goal) => !isRestricted || GOALS_KG_PER_WEEK[goal] >= 0);
}

export function getEffectiveGoal(draft: GuideDraft): Goal {
  return listAvailableGoals(draft).includes(draft.goal) ? draft.goal : 'maintain';
}

export function listSections(draft: GuideDraft): GuideSection[] {
  return isGuideEnabled(draft) ? [...SECTIONS] : ['birthDate'];
}

export function isSectionValid(draft: GuideDraft, section: GuideSection): boolean {
  if (section === 'birthDate') return getBirthDateError(draft) === null;
  if (section === 'body') return hasValidHeight(draft) && hasValidWeight(draft);
  return draft[section] !== null;
}

export function findInvalidSection(draft: GuideDraft): GuideSection | undefined {
  return listSections(draft).find((section) => !isSectionValid(draft, section));
}

/** Returns null while a required section is invalid. A disabled guide keeps its valid values. */
export function convertToInputs(draft: GuideDraft): Schemas['GuideInputs'] | null {
  if (!draft.birthDate || findInvalidSection(draft)) return null;
  return {
    enabled: isGuideEnabled(draft),
    birthDate: draft.birthDate,
    sex: draft.sex,
    heightCm: hasValidHeight(draft) ? draft.heightCm : null,
    weightKg: hasValidWeight(draft) ? draft.weightKg : null,
    activity: draft.activity && ACTIVITY_FACTORS[draft.activity],
    goalKgPerWeek: GOALS_KG_PER_WEEK[getEffectiveGoal(draft)],
  };
}

export interface GuideFieldsProps {
  draft: GuideDraft;
  onChange: (changes: Partial<GuideDraft>) => void;
  /** True once the user has tried to continue. */
  showsErrors: boolean;
}
