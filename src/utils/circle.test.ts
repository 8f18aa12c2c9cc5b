import { buildCircle, buildFriend } from '../testing/circleBuilders';
import { findNextExpiry, getCircleAccess, removeExpiredMeals } from './circle';

const BERLIN_MIDNIGHT = '2027-04-20T22:00:00Z';
const LOS_ANGELES_MIDNIGHT = '2027-04-21T07:00:00Z';

const CIRCLE = buildCircle(
  buildFriend('ana', LOS_ANGELES_MIDNIGHT),
  buildFriend('ben', BERLIN_MIDNIGHT),
);

test.each([
  [false, null, null, 'setupRequired'],
  [true, '2011-04-21', 'ana', 'underAge'],
  [true, '2011-04-21', null, 'underAge'],
  [true, '2011-04-20', null, 'handleRequired'],
  [true, '2011-04-20', 'ana', 'granted'],
])('setup %s, born %s, handle %s gives %s', (guideSetupDone, birthDate, handle, expectedAccess) => {
  expect(getCircleAccess({ guideSetupDone, birthDate, handle }, '2027-04-20')).toBe(expectedAccess);
});

test.each([
  [Date.parse(BERLIN_MIDNIGHT) - 1, [1, 1], Date.parse(BERLIN_MIDNIGHT)],
  [Date.parse(BERLIN_MIDNIGHT), [1, 0], Date.parse(LOS_ANGELES_MIDNIGHT)],
  [Date.parse(LOS_ANGELES_MIDNIGHT), [0, 0], null],
])('each meal expires at its own owner’s midnight (%d)', (nowMs, mealCounts, nextExpiryMs) => {
  const circle = removeExpiredMeals(CIRCLE, nowMs);

  expect(circle.friends.map((friend) => friend.meals.length)).toEqual(mealCounts);
  expect(findNextExpiry(circle)).toBe(nextExpiryMs);
});
