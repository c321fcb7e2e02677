// Each test acts in one feature and checks the effect in another, without a reload.
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  getButton,
  getField,
  getText,
  openAgendaDate,
  openRecord,
  pickDateTime,
  selectTab,
} from './support/actions';
import { getInstantInHours, getLocalDate, getLocalTime } from './support/dates';
import { sendContract } from './support/documents';
import { createPhoneNumber, expect, openApp, test, type TestAccount } from './support/fixtures';
import { openChat, openPatientPage } from './support/patientPages';

/** Opens the agenda on the day of a patient's only session, and returns the patient. */
async function openAgenda(page: Page, account: TestAccount, { hoursAhead = 0, patientFields = {} } = {}) {
  const patient = await account.createPatient(patientFields);
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(hoursAhead) });
  await openApp(page, account);
  await openAgendaDate(page, session.start);
  return patient;
}

/** The session's card on the agenda, or the patient's row on the session's screen. */
function getPatientButton(page: Page) {
  return getButton(page, /Marina Albuquerque/);
}

test('a signed recording clause lets one tap start the recording', async ({ page, context, account }) => {
  await context.grantPermissions(['microphone']);
  const patient = await openAgenda(page, account);
  const patientPage = await openPatientPage(page, await sendContract(account, patient.id));
  await patientPage.getByRole('radio', { name: 'I authorise' }).check();
  await getField(patientPage, 'Your full name').fill(patient.name);
  await Promise.all([page.waitForResponse('/patients'), getButton(patientPage, 'Sign document').click()]);
  await getButton(page, 'Notifications, 1 new').waitFor();

  await getButton(page, 'Start recording').click();

  await expect(page.getByRole('timer')).toBeVisible();
});

test("the guardian's reply confirms a child's session", async ({ page, account }) => {
  const guardianPhone = createPhoneNumber();
  const patientFields = { birth_date: '2019-05-02', guardian_name: 'Carla', guardian_phone: guardianPhone };
  await openAgenda(page, account, { hoursAhead: 20, patientFields });

  await getButton(await openChat(page, guardianPhone), 'Confirm').click();

  await expect(getPatientButton(page)).toContainText('confirmed');
});

test('a rescheduled session is confirmed from its new reminder', async ({ page, account }) => {
  const patient = await openAgenda(page, account, { hoursAhead: 20 });
  const newStart = getInstantInHours(10);
  const chat = await openChat(page, patient.phone);
  await getButton(chat, 'Reschedule').click();
  await getButton(page, /reschedule requested/).click();
  await getButton(page, 'Reschedule').click();
  await pickDateTime(page, 'Date', getLocalDate(newStart));
  await pickDateTime(page, 'Start', getLocalTime(newStart));
  await getButton(page, 'Save').click();

  const newReminder = chat.getByRole('article').filter({ hasText: getLocalTime(newStart) });
  await newReminder.getByRole('button', { name: 'Confirm' }).click();

  await expect(getText(page, /^confirmed$/)).toBeVisible();
});

test("marking a session done with two taps uses one of the package's sessions", async ({ page, account }) => {
  const patient = await openAgenda(page, account);
  await account.callApi('POST', '/packages', {
    id: randomUUID(),
    patient: patient.id,
    session_count: 4,
    total_amount: '800.00',
    installment_count: 1,
    first_due_date: getLocalDate(Date.now()),
  });

  await getPatientButton(page).click();
  await getButton(page, 'Done').click();

  await expect(getText(page, 'Package: 1 of 4 sessions used')).toBeVisible();
});

test("saving a session's note adds its price to the patient's statement", async ({ page, account }) => {
  await openAgenda(page, account);
  await getPatientButton(page).click();
  await getButton(page, 'Write a note').click();
  await getField(page, 'Main complaint').fill('Insomnia');

  await getButton(page, 'Save to the record').click();

  await getPatientButton(page).click();
  await selectTab(page, 'Finances');
  await getButton(page, 'Send statement').click();
  await expect(getText(page, /Total: R\$\s200,00/)).toBeVisible();
});

test('a session marked paid joins the payments that need a receipt', async ({ page, account }) => {
  await openAgenda(page, account);
  await getPatientButton(page).click();

  await getButton(page, 'Mark paid').click();

  await getButton(page, 'Back').click();
  await selectTab(page, 'Finances');
  await getButton(page, 'Invoices and receipts').click();
  await expect(page.getByRole('checkbox', { name: /Marina Albuquerque/ })).toBeVisible();
});

test('archiving a patient removes the advance charge of a cancelled session', async ({ page, account }) => {
  await openAgenda(page, account, { hoursAhead: 72 });
  await openRecord(page, 'Marina', 'Finances');
  await getButton(page, /^Sessions of/).click();
  await getButton(page, /^Charge R\$/).click();
  await getButton(page, 'Send statement').waitFor();

  await getButton(page, 'More options').click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Archive and cancel 1 session').click();
  await getButton(page, 'Not now').click();

  await expect(getText(page, 'Nothing owed')).toBeVisible();
});
