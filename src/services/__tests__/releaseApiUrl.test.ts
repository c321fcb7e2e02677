import { parseReleaseApiUrl } from '../releaseApiUrl';

it.each([undefined, '', 'http://api.example.com'])('refuses the address %j', (value) => {
  expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

it('removes a trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
