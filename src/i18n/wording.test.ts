import { i18n } from '.';

const JUDGMENTS = /\b(good|bad|cheat\w*|guilt\w*|junk|(un)?healthy|streaks?)\b/i;

function listStrings(resource: object | string): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listStrings);
}

test('no string calls a food or a day good, bad or a cheat', () => {
  const strings = listStrings(i18n.getResourceBundle('en', 'translation'));

  expect(strings).toContain('Add a meal');
  expect(strings.filter((text) => JUDGMENTS.test(text))).toEqual([]);
});
