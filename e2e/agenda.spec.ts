import type { Page } from '@playwright/test';

import {
  getButton,
  getField,
  getText,
  openAgendaDate,
  pickDateTime,
  submitPatientForm,
  submitSignIn,
} from './support/actions';
import { getInstantInHours, getLocalDate, getLocalTime, HOUR_MS } from './support/dates';
import { createPhoneNumber, expect, openApp, runScans, test, type TestAccount } from './support/fixtures';
import { openChat } from './support/patientPages';

function listSessions(account: TestAccount) {
  return account.callApi(
    'GET',
    `/sessions?start_date=${getLocalDate(Date.now())}&end_date=${getLocalDate(getInstantInHours(24 * 80))}`,
  );
}

async function submitWeeklySeries(page: Page, start: string) {
  await pickDateTime(page, 'Date', getLocalDate(start));
  await pickDateTime(page, 'Start', getLocalTime(start));
  await page.getByRole('radio', { name: 'Weekly', exact: true }).click();
  await getButton(page, 'Book 10 sessions').click();
  await expect(getText(page, '10 sessions booked')).toBeVisible();
}

async function bookWeeklySeries(page: Page, account: TestAccount) {
  await account.createPatient();
  await openApp(page, account);
  await getButton(page, 'New session').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, /Marina/).click();
  await submitWeeklySeries(page, getInstantInHours(72));
}

async function openSession(
  page: Page,
  account: TestAccount,
  { hoursAhead = 25, phone = createPhoneNumber() } = {},
) {
  const patient = await account.createPatient({ phone });
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(hoursAhead) });
  await openApp(page, account);
  await openAgendaDate(page, session.start);
  await getButton(page, /Marina/).click();
  return { patient, session };
}

test("a new user sees the first patient's confirmation without a refresh", async ({ page, account }) => {
  const phone = createPhoneNumber();
  await page.goto('/');
  await submitSignIn(page, account);
  await getButton(page, 'Not now').click();
  await getButton(page, 'Add your first patient').click();
  await submitPatientForm(page, { name: 'Ana Lopes', phone: phone.slice(3) });
  await getButton(page, 'New session').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, /Ana Lopes/).click();
  await submitWeeklySeries(page, getInstantInHours(5));
  await expect(getButton(page, /Ana Lopes/)).toContainText('pending');

  await getButton(await openChat(page, phone), 'Confirm').click();

  await expect(getButton(page, /Ana Lopes/)).toContainText('confirmed');
});

test('a weekly series of 10 creates 10 scheduled sessions', async ({ page, account }) => {
  await bookWeeklySeries(page, account);

  await expect(getButton(page, /Marina/)).toContainText('pending');
  expect((await listSessions(account)).map(({ status }) => status)).toEqual(Array(10).fill('scheduled'));
});

test('a Confirm reply to the 24-hour reminder confirms the session', async ({ page, account, request }) => {
  const { patient } = await openSession(page, account);
  await expect(getText(page, 'Reminder scheduled')).toBeVisible();

  await runScans(request, Date.now() + HOUR_MS);
  await getButton(await openChat(page, patient.phone), 'Confirm').click();

  await expect(getText(page, 'Marina replied “Confirm”')).toBeVisible();
  await expect(getText(page, /^confirmed$/)).toBeVisible();
});

test('an unanswered reminder becomes no answer two hours before the start', async ({
  page,
  account,
  request,
}) => {
  const { session } = await openSession(page, account, { hoursAhead: 20 });
  await expect(getText(page, /^Sent/)).toBeVisible();

  await runScans(request, Date.parse(session.start) - 2 * HOUR_MS);

  await expect(getText(page, /^no answer$/)).toBeVisible();
});

test('a Reschedule reply leads from its notification to the session', async ({ page, account }) => {
  const { patient } = await openSession(page, account, { hoursAhead: 20 });
  await getButton(page, 'Back').click();

  await getButton(await openChat(page, patient.phone), 'Reschedule').click();
  await getButton(page, 'Notifications, 1 new').click();
  await getButton(page, /reschedule/i).click();

  await expect(getText(page, 'Marina replied “Reschedule”')).toBeVisible();
});

test('a failed reminder shows as not delivered', async ({ page, account }) => {
  await openSession(page, account, { hoursAhead: 20, phone: '+5511987650000' });

  await expect(getText(page, /^not delivered$/)).toBeVisible();
  await expect(getButton(page, 'Resend reminder')).toBeVisible();
});

test('a patient created from the session form is selected with the default price', async ({
  page,
  account,
}) => {
  await account.createPatient();
  await openApp(page, account);
  await getButton(page, 'New session').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, 'New patient').click();

  await submitPatientForm(page, { name: 'Ana Lopes', phone: '(11) 98765-4321' });

  await expect(getButton(page, 'Patient: Ana Lopes')).toBeVisible();
  await expect(getField(page, 'Price')).toHaveValue(/220,00/);
});

test('an edit of the following sessions changes the rest of the series', async ({ page, account }) => {
  await bookWeeklySeries(page, account);
  await getButton(page, /Marina/).click();
  await getButton(page, 'Edit session').click();

  await getField(page, 'Duration').fill('80');
  await getButton(page, 'Save').click();
  await getButton(page, 'This and following').click();

  await expect
    .poll(async () => (await listSessions(account)).map((session) => session.duration_minutes))
    .toEqual(Array(10).fill(80));
});

test('undoing done restores the previous status', async ({ page, account }) => {
  await openSession(page, account, { hoursAhead: 48 });
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();
  await expect.poll(async () => (await listSessions(account))[0].status).toBe('done');

  await getButton(page, 'Undo “done”').click();

  await expect.poll(async () => (await listSessions(account))[0].status).toBe('confirmed');
});

test('time off cancels the sessions of its days', async ({ page, account }) => {
  await bookWeeklySeries(page, account);
  await getButton(page, 'Go to date').click();
  await getButton(page, 'Take time off').click();

  await pickDateTime(page, 'Last day', getLocalDate(getInstantInHours(24 * 12)));
  await getButton(page, 'Cancel 2 sessions').click();

  await expect
    .poll(async () => (await listSessions(account)).slice(0, 3).map(({ status }) => status))
    .toEqual(['cancelled', 'cancelled', 'scheduled']);
});

test('a past session is resolved with one tap', async ({ page, account }) => {
  await account.createSession({ patient: (await account.createPatient()).id, start: getInstantInHours(-30) });
  await openApp(page, account);
  await getButton(page, '1 past session to mark').click();

  await getButton(page, 'Done').click();

  await expect(getText(page, 'All marked')).toBeVisible();
});

test('swiping the week strip moves to the next week', async ({ page, account }) => {
  await account.createSession({
    patient: (await account.createPatient()).id,
    start: getInstantInHours(24 * 7),
  });
  await openApp(page, account);
  const { x, y } = await getButton(page, /^Friday/).boundingBox();

  await page.mouse.move(x, y + 30);
  await page.mouse.down();
  await page.mouse.move(x - 180, y + 30, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, /Marina/)).toBeVisible();
});
