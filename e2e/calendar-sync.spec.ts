import type { Page } from '@playwright/test';

import { getButton, getText, openAgendaDate, selectTab } from './support/actions';
import { answerConsent, openGoogleCalendar, submitCalendarAction } from './support/calendar';
import { getInstantInHours, getLocalDate } from './support/dates';
import { expect, openApp, runScans, test, type TestAccount } from './support/fixtures';

const SESSION_DATE = getLocalDate(getInstantInHours(96));
const SESSION_START = `${SESSION_DATE}T15:00:00-03:00`;
const POLL_DELAY_MS = 60_000;

async function openCalendarSettings(page: Page, account: TestAccount) {
  const patient = await account.createPatient();
  await account.createSession({ patient: patient.id, start: SESSION_START });
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getButton(page, /^Google Calendar/).click();
}

/** Leaves the app on the session's date, and returns the calendar's page. */
async function connectCalendar(page: Page, account: TestAccount) {
  await openCalendarSettings(page, account);
  await answerConsent(page, 'Allow');
  await expect(getText(page, 'Up to date')).toBeVisible();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Agenda');
  await openAgendaDate(page, SESSION_START);
  return openGoogleCalendar(page, account);
}

async function submitAndPoll(calendar: Page, buttonName: string) {
  await submitCalendarAction(calendar, buttonName);
  await runScans(calendar.request, Date.now() + POLL_DELAY_MS);
}

test("connecting sends a future session under the patient's initials", async ({ page, account }) => {
  const calendar = await connectCalendar(page, account);

  await expect(calendar.getByRole('form', { name: 'M. A.' }).getByLabel('Start')).toHaveValue(
    `${SESSION_DATE}T15:00`,
  );
});

test('refused consent has its own message', async ({ page, account }) => {
  await openCalendarSettings(page, account);

  await answerConsent(page, 'Cancel');

  await expect(page.getByRole('alert')).toContainText('You did not allow access');
});

test('an event moved in Google moves the session in the open app', async ({ page, account }) => {
  const calendar = await connectCalendar(page, account);
  await calendar.getByLabel('Start').fill(`${SESSION_DATE}T17:30`);
  await calendar.getByLabel('Minutes').fill('60');

  await submitAndPoll(calendar, 'Save');

  await expect(getButton(page, /17:30.*18:30.*Marina/)).toBeVisible();
});

test('a cancellation from Google can be undone from its notification', async ({ page, account }) => {
  const calendar = await connectCalendar(page, account);
  await submitAndPoll(calendar, 'Delete');

  await getButton(page, 'Notifications, 1 new').click();
  await getButton(page, /Session with Marina Albuquerque cancelled/).click();
  await getButton(page, /^Undo “/).click();

  await expect(async () => {
    await runScans(calendar.request);
    await calendar.reload();
    expect(await calendar.getByRole('form', { name: 'M. A.' }).count()).toBe(1);
  }).toPass({ timeout: 20_000 });
});

test('after a revocation, the agenda leads to a reconnect that duplicates nothing', async ({
  page,
  account,
}) => {
  const calendar = await connectCalendar(page, account);

  await submitAndPoll(calendar, 'Revoke access');

  await getButton(page, /Tap to reconnect/).click();
  expect((await account.callApi('GET', '/account')).calendar_linked).toBe(false);
  await answerConsent(page, 'Allow');
  await expect(getText(page, 'Up to date')).toBeVisible();
  await calendar.reload();
  await expect(calendar.getByRole('form', { name: 'M. A.' })).toHaveCount(1);
});
