import type { AuthBrowser } from '@/services/authBrowser';

const POLL_INTERVAL_MS = 100;

/** Returns an empty string while the window shows a page of another origin. */
function readWindowUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    return '';
  }
}

/** Opens a pop-up window, and closes it once it reaches the return URL. */
export const popupAuthBrowser: AuthBrowser = {
  createReturnUrl: (path) => `${location.origin}/auth-return/${path}`,
  async openAuthSession(url, returnUrl) {
    const popup = window.open(url, 'auth', 'width=420,height=720');
    while (popup && !popup.closed) {
      const currentUrl = readWindowUrl(popup);
      if (currentUrl.startsWith(returnUrl)) {
        popup.close();
        return currentUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return undefined;
  },
};
