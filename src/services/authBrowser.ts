import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export type AuthBrowser = {
  /** Returns the deep link with which a web page hands control back to the app. */
  createReturnUrl(path: string): string;
  /** Resolves to the URL that the browser returned with, or to undefined if the user closed it. */
  openAuthSession(url: string, returnUrl: string): Promise<string | undefined>;
};

export const deviceAuthBrowser: AuthBrowser = {
  createReturnUrl: (path) => createURL(path),
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : undefined;
  },
};
