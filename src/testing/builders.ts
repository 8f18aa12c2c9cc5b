/** API entities with default values, for tests. */
import type { Food, Meal, Profile, Schemas, WeightEntry } from '../api/types';

export const TEST_DATE = '2027-04-20';
const TEST_TIME = `${TEST_DATE}T12:00:00Z`;

export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    id: 'food',
    name: 'Egg',
    amount: 1,
    unit: 'large',
    grams: 50,
    kcal: 72,
    proteinG: 6,
    carbsG: 0.5,
    fatG: 5,
    fiberG: 0,
    status: 'ready',
    confidence: 0.9,
    userEdited: false,
    numbersTyped: false,
    isUsual: false,
    isImplausible: false,
    alternatives: [],
    units: [],
    source: null,
    ...overrides,
  };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: 'meal',
    localDate: TEST_DATE,
    localTime: '12:00',
    slot: 'lunch',
    source: 'text',
    name: 'Egg',
    text: 'an egg',
    note: null,
    photoKey: null,
    hiddenFromCircle: false,
    portionFactor: 1,
    status: 'ready',
    failureCode: null,
    needsReview: false,
    confidence: 0.9,
    kcalLow: null,
    kcalHigh: null,
    suggestions: [],
    unmatchedText: [],
    question: null,
    questionOptions: null,
    questionOptionDetails: null,
    foods: [buildFood()],
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildNewWeight(id: string): Schemas['NewWeight'] {
  return { id, date: TEST_DATE, weightKg: 70 };
}

export function buildWeight(overrides: Partial<WeightEntry> = {}): WeightEntry {
  return { ...buildNewWeight('weight'), note: null, createdAt: TEST_TIME, ...overrides };
}

export function buildSession(overrides: Partial<Profile> = {}): Schemas['SessionResponse'] {
  const profile: Profile = {
    id: 'maya',
    email: 'maya@example.com',
    handle: null,
    birthDate: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    theme: 'system',
    weightUnit: null,
    heightUnit: null,
    guideSetupDone: true,
    freeEstimateUsed: false,
    freeEstimateMealId: null,
    freeReestimatesLeft: 20,
    proActive: false,
    proExpiresAt: null,
    correctionCount: 0,
    reminders: [],
    createdAt: TEST_TIME,
    ...overrides,
  };
  return { token: `token-of-${profile.id}`, profile };
}
