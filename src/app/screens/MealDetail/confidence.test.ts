import type { Meal } from '../../../api/types';
import { buildFood, buildMeal } from '../../../testing/builders';
import { chooseConfidenceNote, listUncertainFoods } from './confidence';

const uncertainPhotoMeal = buildMeal({
  source: 'photo',
  text: null,
  confidence: 0.4,
  needsReview: true,
  kcalLow: 100,
  foods: [
    buildFood({ id: 'main', confidence: 0.55, alternatives: ['Tofu'] }),
    buildFood({ id: 'certain', confidence: 0.9, alternatives: ['Pear'] }),
    buildFood({ id: 'uncertain', confidence: 0.3, alternatives: ['Kale'] }),
  ],
});

describe('listUncertainFoods', () => {
  test('lists the main food and the foods with low confidence', () => {
    const foodIds = listUncertainFoods(uncertainPhotoMeal).map((food) => food.id);
    expect(foodIds).toEqual(['main', 'uncertain']);
  });

  test.each<Partial<Meal>>([{ needsReview: false }, { text: 'an egg' }, { source: 'text' }])(
    'is empty for a meal with %j',
    (overrides) => {
      expect(listUncertainFoods({ ...uncertainPhotoMeal, ...overrides })).toEqual([]);
    },
  );
});

test.each<[string, Meal]>([
  ['low', uncertainPhotoMeal],
  ['reviewed', { ...uncertainPhotoMeal, needsReview: false }],
  ['suggestions', buildMeal({ needsReview: true, suggestions: ['Butter'] })],
  ['photo', buildMeal({ source: 'photo', text: null, kcalLow: 50 })],
  ['high', buildMeal({ kcalLow: 50 })],
  ['manual', buildMeal({ source: 'manual' })],
])('chooseConfidenceNote returns %s', (expected, meal) => {
  expect(chooseConfidenceNote(meal)).toBe(expected);
});
