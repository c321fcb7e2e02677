import type { Page } from '@playwright/test';

import { getButton } from './actions';

/** Presses the app's connect button, and answers the stand-in for Google's consent screen. */
export async function answerConsent(page: Page, answer: 'Allow' | 'Cancel') {
  const popup = page.waitForEvent('popup');
  await getButton(page, /^(Re)?conn?ect(ar)? /i).click();
  await (await popup).getByRole('link', { name: answer }).click({ noWaitAfter: true });
}

/** Opens the stand-in for Google Calendar in another tab. */
export async function openGoogleCalendar(page: Page, { email }: { email: string }) {
  const calendar = await page.context().newPage();
  await calendar.goto(`/dev/calendar/${email}`);
  return calendar;
}

export async function submitCalendarAction(calendar: Page, buttonName: string) {
  await Promise.all([calendar.waitForEvent('load'), getButton(calendar, buttonName).first().click()]);
}
