import { buildFood, buildMeal } from '../../../testing/builders';
import {
  changeUnit,
  chooseAlternative,
  getAmountText,
  resolveDraft,
  stepDraftAmount,
  typeAmount,
} from './foodDraft';

const rice = buildFood({
  name: 'Rice',
  amount: 1,
  unit: 'cup',
  grams: 195,
  kcal: 240,
  proteinG: 4.75,
  units: [
    { unit: 'cup', grams: 195 },
    { unit: 'bowl', grams: 280 },
    { unit: 'g', grams: 1 },
  ],
});

describe('resolveDraft', () => {
  test('an untouched draft changes nothing, even for an amount that displays rounded', () => {
    expect(resolveDraft({ ...rice, amount: 1 / 3 }, {}).update).toEqual({});
  });

  test.each([
    ['1/2', 120],
    ['½', 120],
    ['1 1/2', 360],
    ['0,25', 60],
  ])('an amount of %p previews %p kcal', (amountText, expectedKcal) => {
    expect(resolveDraft(rice, { amountText }).preview.kcal).toBe(expectedKcal);
  });

  test.each(['', '0', 'two', '1/0', '5000'])('an amount of %p is invalid', (amountText) => {
    expect(resolveDraft(rice, { amountText })).toMatchObject({
      isValid: false,
      amountError: expect.any(String),
    });
  });

  test('a typed number stays, while the others follow the amount unrounded', () => {
    const draft = { amountText: '2', nutrientTexts: { kcal: '300' } };
    expect(resolveDraft(rice, draft).update.nutrients).toMatchObject({ kcal: 300, proteinG: 9.5 });
  });

  test('a new name needs an estimate', () => {
    expect(resolveDraft(rice, { name: 'Quinoa' }).needsEstimate).toBe(true);
  });

  test('a new amount needs no estimate, even while the food is being estimated', () => {
    const food = { ...rice, status: 'estimating' as const };
    expect(resolveDraft(food, { amountText: '2' }).needsEstimate).toBe(false);
  });
});

describe('changeUnit', () => {
  test('keeps the weight', () => {
    expect(getAmountText(rice, changeUnit(rice, {}, 'g'))).toBe('195');
  });

  test('converts a stepped amount', () => {
    const draft = changeUnit(rice, stepDraftAmount(rice, {}, 1), 'g');
    expect(getAmountText(rice, draft)).toBe('293');
  });

  test('accumulates no rounding error over several changes', () => {
    const draft = changeUnit(rice, changeUnit(rice, {}, 'bowl'), 'g');
    expect(getAmountText(rice, draft)).toBe('195');
  });

  test('returning to the first unit leaves nothing to save', () => {
    const draft = changeUnit(rice, changeUnit(rice, {}, 'bowl'), 'cup');
    expect(resolveDraft(rice, draft).update).toEqual({});
  });

  test('keeps a number that was just typed', () => {
    const draft = changeUnit(rice, typeAmount({}, '200'), 'g');
    expect(resolveDraft(rice, draft).update).toEqual({ amount: 200, unit: 'g' });
  });
});

describe('chooseAlternative', () => {
  const strawberries = buildFood({ name: 'Strawberry', amount: 8, unit: 'medium' });
  const photoMeal = buildMeal({ source: 'photo', text: null });

  test('replaces the count that a photo gave with a serving', () => {
    const draft = chooseAlternative(photoMeal, strawberries, {}, 'Apple');
    expect(resolveDraft(strawberries, draft).update).toEqual({
      name: 'Apple',
      amount: 1,
      unit: 'serving',
    });
  });

  test('keeps the count that a description stated', () => {
    expect(chooseAlternative(buildMeal(), strawberries, {}, 'Plum')).toEqual({ name: 'Plum' });
  });

  test('keeps an amount that the user has typed', () => {
    const draft = chooseAlternative(photoMeal, strawberries, { amountText: '2' }, 'Apple');
    expect(draft).toEqual({ name: 'Apple', amountText: '2' });
  });
});
