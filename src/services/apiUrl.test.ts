import { requireHttpsUrl } from './apiUrl';

test('an HTTPS address is returned without its trailing slash', () => {
  expect(requireHttpsUrl(' https://api.example.com/ ')).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'the address %j is refused',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
