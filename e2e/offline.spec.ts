import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  pickDateTime,
  selectTab,
  submitPatientForm,
  submitSignIn,
} from './support/actions';
import { getInstantInHours, getLocalDate } from './support/dates';
import { expect, openApp, test, type TestAccount } from './support/fixtures';

const NEW_PATIENT = { name: 'Ana Lopes', phone: '(11) 98765-4321' };

async function openAppAndDisconnect(page: Page, account: TestAccount) {
  const patient = await account.createPatient();
  await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  await openApp(page, account);
  await expect(getButton(page, /Marina/)).toBeVisible();
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => /"(month|patients|account)"/.test(key)).length >= 7,
  );
  await page.context().setOffline(true);
  return patient;
}

async function addPatient(page: Page) {
  await selectTab(page, 'Patients');
  await getButton(page, 'New patient').click();
  await submitPatientForm(page, NEW_PATIENT);
  await expect(getButton(page, /Ana Lopes/)).toBeVisible();
}

/** A phone has the app installed, whereas the browser must download it, so only API requests keep failing. */
async function restartWithoutServer(page: Page) {
  await page.route('**', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.context().setOffline(false);
  await page.reload();
}

async function listPatientNames(account: TestAccount) {
  return (await account.callApi('GET', '/patients')).map(({ name }) => name).sort();
}

test('a patient created offline is pending until the connection returns', async ({
  page,
  context,
  account,
}) => {
  await openAppAndDisconnect(page, account);
  await addPatient(page);
  await expect(getButton(page, /Ana Lopes/)).toContainText('pending sync');

  await context.setOffline(false);

  await expect(getButton(page, /Ana Lopes/)).not.toContainText('pending sync');
  expect(await listPatientNames(account)).toEqual(['Ana Lopes', 'Marina Albuquerque']);
});

test('a cold start without the server shows the cached agenda', async ({ page, account }) => {
  await openAppAndDisconnect(page, account);

  await restartWithoutServer(page);

  await expect(getButton(page, /Marina/)).toBeVisible();
});

test('a queued write survives a restart', async ({ page, account }) => {
  await openAppAndDisconnect(page, account);
  await addPatient(page);
  await restartWithoutServer(page);
  await selectTab(page, 'Patients');
  await expect(getButton(page, /Ana Lopes/)).toContainText('pending sync');

  await page.unrouteAll();

  await expect.poll(() => listPatientNames(account)).toContain('Ana Lopes');
});

test('a series is booked offline for a patient who is still pending', async ({ page, context, account }) => {
  await openAppAndDisconnect(page, account);
  await getButton(page, 'New session').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, 'New patient').click();
  await submitPatientForm(page, NEW_PATIENT);
  await pickDateTime(page, 'Date', getLocalDate(getInstantInHours(72)));
  await page.getByRole('radio', { name: 'Weekly', exact: true }).click();
  await getButton(page, 'Book 10 sessions').click();
  await expect(getButton(page, /Ana Lopes.*10 sessions.*pending sync/)).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => account.callApi('GET', '/sessions/upcoming'))
    .toMatchObject([{ session_count: 10 }]);
});

test('a refused write is corrected from the review screen', async ({ page, context, account }) => {
  const otherPatient = await account.createPatient({ name: 'Rafael Nogueira' });
  const patient = await openAppAndDisconnect(page, account);
  await getButton(page, 'New session').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, /Marina/).click();
  await getButton(page, 'Book session').click();
  await account.callApi('POST', `/patients/${patient.id}/archive`, { cancels_future_sessions: false });
  await context.setOffline(false);
  await getButton(page, /1 change was not accepted/).click();
  await expect(getText(page, /This patient is archived/)).toBeVisible();

  await getButton(page, 'Edit').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, /Rafael/).click();
  await pickDateTime(page, 'Date', getLocalDate(getInstantInHours(72)));
  await getButton(page, 'Book session').click();

  await expect(getText(page, 'Nothing to review')).toBeVisible();
  expect(await account.callApi('GET', '/sessions/upcoming')).toMatchObject([{ patient: otherPatient.id }]);
});

test('stored entries hold no readable patient data', async ({ page, account }) => {
  await openAppAndDisconnect(page, account);
  await addPatient(page);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Marina|Lopes|987654321/);
});

test('a revoked token keeps queued writes for the next sign-in', async ({ page, context, account }) => {
  await openAppAndDisconnect(page, account);
  await addPatient(page);
  await account.callApi('POST', '/auth/sign-out');
  await context.setOffline(false);
  await expect(getText(page, /Sign in again/)).toBeVisible();

  await submitSignIn(page, account);
  await selectTab(page, 'Patients');

  await expect(getButton(page, /Ana Lopes/)).toContainText('No session booked');
});
