import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getButton, getField, getText, selectTab, submitSignIn } from './support/actions';
import { getInstantInHours, HOUR_MS } from './support/dates';
import { expect, openApp, runScans, test } from './support/fixtures';
import { waitForEmailText, waitForPasswordLink } from './support/mail';
import { chooseSpreadsheet } from './support/patientImport';
import { waitForDownload } from './support/pdf';

const NEW_PASSWORD = 'a quiet consulting room';
const RECORD_PATH = /patients\/marina-albuquerque-\w{8}\/record\.pdf/;

function runPython(...args: string[]) {
  return execFileSync('poetry', ['-C', 'server', 'run', 'python', ...args], { encoding: 'utf8' });
}

function runOperatorCommand(...args: string[]) {
  runPython('manage.py', ...args, '--settings', 'dev.e2e.settings');
}

async function listDownloadedFiles(page: Page, downloadControl: Locator) {
  return runPython('-m', 'zipfile', '--list', await waitForDownload(page, () => downloadControl.click()));
}

async function submitNewPassword(page: Page, submitLabel: string) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getField(page, 'Repeat the new password').fill(NEW_PASSWORD);
  await getButton(page, submitLabel).click();
}

test('an invitation leads to the checklist of a new account', async ({ page, request }) => {
  const email = `${randomUUID()}@example.com`;
  runOperatorCommand('create_account', email, '--name', 'Clara Viana');

  await page.goto(await waitForPasswordLink(request, email));
  await submitNewPassword(page, 'Save password');
  await getText(page, 'Password saved').waitFor();
  await page.goto('/');
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await getButton(page, 'Not now').click();

  await expect(getText(page, 'First steps · 0 of 3')).toBeVisible();
});

test("an import completes the checklist's patient step", async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, 'Import from a spreadsheet').click();

  await chooseSpreadsheet(page);
  await getButton(page, /^Import \d+ patients/).click();
  await getButton(page, 'Import without reminders').click();
  await getButton(page, 'See patients').click();
  await selectTab(page, 'Agenda');

  await expect(getButton(page, '1st patient: done')).toBeVisible();
});

test('the checklist disappears with the first session', async ({ page, account }) => {
  const patient = await account.createPatient();
  await openApp(page, account);
  await getText(page, 'First steps · 2 of 3').waitFor();

  await account.createSession({ patient: patient.id, start: getInstantInHours(72) });

  await expect(getText(page, /First steps/)).toBeHidden();
});

test("an operator's change of plan reaches the open app", async ({ page, account }) => {
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getText(page, 'Performance plan').waitFor();

  runOperatorCommand('update_account', account.email, '--plan', 'basic');

  await expect(getText(page, 'Basic plan')).toBeVisible();
});

test('a password reset signs out the lost phone', async ({ page, browser, account, request }) => {
  await openApp(page, account);
  const newPhone = await browser.newPage();
  await newPhone.goto('/');

  await getButton(newPhone, 'I forgot my password').click();
  await getField(newPhone, 'Your account’s e-mail').fill(account.email);
  await getButton(newPhone, 'Send the link').click();
  await newPhone.goto(await waitForPasswordLink(request, account.email));
  await submitNewPassword(newPhone, 'Save password');

  await expect(getText(page, /Sign in again to continue/)).toBeVisible();
  await newPhone.close();
});

test('a password change signs out the other device', async ({ page, account, request }) => {
  await page.goto('/');
  await submitSignIn(page, account);
  await getButton(page, 'Not now').click();
  await selectTab(page, 'Settings');
  await getButton(page, 'Change password').click();

  await getField(page, 'Current password').fill(account.password);
  await submitNewPassword(page, 'Save new password');
  await getText(page, /Password changed/).waitFor();

  const response = await request.get('/account', { headers: { Authorization: `Token ${account.token}` } });
  expect(response.status()).toBe(401);
});

test("the export holds each patient's record", async ({ page, account }) => {
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getButton(page, 'Export my data').click();

  await getButton(page, 'Prepare my file').click();
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Start the export').click();

  expect(await listDownloadedFiles(page, getButton(page, 'Download the file'))).toMatch(RECORD_PATH);
});

test('a lapsed subscriber exports on the web', async ({ page, account }) => {
  await account.createPatient();
  runOperatorCommand('update_account', account.email, '--subscription', 'inactive');
  await page.goto('/my-data');
  await submitSignIn(page, account);

  await getButton(page, 'Prepare my file').click();

  const downloadLink = page.getByRole('link', { name: 'Download the file' });
  expect(await listDownloadedFiles(page, downloadLink)).toMatch(RECORD_PATH);
});

test('a deletion is cancelled from the agenda', async ({ page, account }) => {
  await account.callApi('POST', '/account/deletion', { password: account.password });
  await openApp(page, account);

  await getButton(page, /Your account will be deleted on/).click();
  await getButton(page, 'Keep my account').click();

  await expect.poll(async () => (await account.callApi('GET', '/account')).purge_at).toBeNull();
});

test('a deleted account is gone after 14 days', async ({ page, account, request }) => {
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Delete in 14 days').click();
  await waitForEmailText(request, account.email, /will be erased for good on/);

  await runScans(request, Date.now() + 14 * 24 * HOUR_MS);

  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);
});

test('an erased patient leaves the account', async ({ page, account }) => {
  const patient = await account.createPatient();
  await account.createSession({ patient: patient.id, start: getInstantInHours(72) });
  await openApp(page, account);
  await selectTab(page, 'Patients');
  await getButton(page, /Marina Albuquerque/).click();
  await getButton(page, 'More options').click();

  await getButton(page, 'Erase patient').click();
  await page.getByRole('switch', { name: 'I understand this cannot be undone' }).check();
  await getButton(page, 'Erase for good').click();
  await getButton(page, 'Add your first patient').waitFor();

  await expect.poll(() => account.callApi('GET', '/patients')).toEqual([]);
});
