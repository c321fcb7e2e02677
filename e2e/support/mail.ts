import { type APIRequestContext, expect } from '@playwright/test';

/** Waits until the dev inbox of `email` matches `pattern`, and returns the first match. */
export async function waitForEmailText(request: APIRequestContext, email: string, pattern: RegExp) {
  const readInbox = async () => (await request.get('/dev/mail', { params: { to: email } })).text();
  await expect.poll(readInbox).toMatch(pattern);
  return String(pattern.exec(await readInbox())?.[0]);
}

export function waitForPasswordLink(request: APIRequestContext, email: string) {
  return waitForEmailText(request, email, /\/password\/new\/[\w-]+\/[\w-]+/);
}
