import {
  convertToInputs,
  findInvalidSection,
  getBirthDateError,
  type GuideDraft,
  isGuideEnabled,
  listAvailableGoals,
} from './guideDraft';

const adultDraft: GuideDraft = {
  enabled: null,
  birthDate: '1997-01-01',
  sex: 'female',
  heightCm: 165,
  weightKg: 60,
  activity: 'light',
  goal: 'loseSlowly',
};

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 3, 20, 12) }));
afterAll(() => jest.useRealTimers());

test('a complete draft converts to the API inputs', () => {
  expect(convertToInputs(adultDraft)).toEqual({
    enabled: true,
    birthDate: '1997-01-01',
    sex: 'female',
    heightCm: 165,
    weightKg: 60,
    activity: 1.375,
    goalKgPerWeek: -0.25,
  });
});

test.each([
  ['2014-04-20', null],
  ['2014-04-21', 'belowMinimumAge'],
  ['2027-04-21', 'birthDateInFuture'],
  ['1897-01-01', 'birthDateInvalid'],
  [null, 'birthDateInvalid'],
])('the birth date %s gives the error %s', (birthDate, expected) => {
  expect(getBirthDateError({ ...adultDraft, birthDate })).toBe(expected);
});

test.each([
  ['2009-04-20', true],
  ['2009-04-21', false],
])('for the birth date %s the guide defaults to enabled: %s', (birthDate, expected) => {
  expect(isGuideEnabled({ ...adultDraft, birthDate })).toBe(expected);
});

test.each([
  ['under 18', { birthDate: '2011-01-01', enabled: true }],
  ['below BMI 18.5', { weightKg: 50 }],
])('no loss goal is offered or sent %s', (_label, changes) => {
  const draft = { ...adultDraft, ...changes };

  expect(listAvailableGoals(draft)).toEqual(['maintain', 'gain']);
  expect(convertToInputs(draft)?.goalKgPerWeek).toBe(0);
});

test('an enabled guide with a height out of range cannot be saved', () => {
  const draft = { ...adultDraft, heightCm: 1.65 };

  expect(findInvalidSection(draft)).toBe('body');
  expect(convertToInputs(draft)).toBeNull();
});

test('a disabled guide needs only the birth date and drops invalid values', () => {
  expect(
    convertToInputs({ ...adultDraft, enabled: false, sex: null, heightCm: 1.65 }),
  ).toMatchObject({ enabled: false, heightCm: null, weightKg: 60 });
});
