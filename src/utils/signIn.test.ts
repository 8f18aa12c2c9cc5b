import { extractCode, parseEmail, parseSignInLink } from './signIn';

test('parseEmail trims and lower-cases the address', () => {
  expect(parseEmail(' Ana@Example.COM ')).toBe('ana@example.com');
});

test.each(['', 'ana', 'ana@', 'ana@example', 'ana@example..com', 'a na@example.com'])(
  'parseEmail rejects %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test.each(['012 345', '012-345', '012345 is your Forkful code', '0123456'])(
  'extractCode reads %j',
  (text) => {
    expect(extractCode(text)).toBe('012345');
  },
);

test('parseSignInLink decodes an address with a plus sign', () => {
  expect(parseSignInLink('forkful://sign-in?email=ana%2Bfood%40example.com&code=012345')).toEqual({
    email: 'ana+food@example.com',
    code: '012345',
  });
});

test.each([
  'forkful://',
  'forkful://other?email=ana%40example.com&code=012345',
  'forkful://sign-in?email=ana%40example.com&code=12',
  'forkful://sign-in?code=012345',
])('parseSignInLink ignores %s', (url) => {
  expect(parseSignInLink(url)).toBeNull();
});
