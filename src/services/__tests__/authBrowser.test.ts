import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { deviceAuthBrowser } from '../authBrowser';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `enquadre://${path}` }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function openAuthSession(result: { type: string; url?: string }) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as WebBrowserAuthSessionResult);
  return deviceAuthBrowser.openAuthSession(
    'https://example.com/consent',
    deviceAuthBrowser.createReturnUrl('calendar'),
  );
}

it("opens the system browser with the app's deep link as its return URL", async () => {
  await openAuthSession({ type: 'cancel' });

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://example.com/consent', 'enquadre://calendar');
});

it('resolves to the URL that the browser returned with', async () => {
  const url = 'enquadre://calendar?result=connected';

  expect(await openAuthSession({ type: 'success', url })).toBe(url);
});

it.each(['cancel', 'dismiss'])('resolves to undefined for the result type %s', async (type) => {
  expect(await openAuthSession({ type })).toBeUndefined();
});
