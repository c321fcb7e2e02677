import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getField, getText, selectTab } from './support/actions';
import { getInstantInHours, getLocalDate } from './support/dates';
import { expect, openApp, test, type TestAccount } from './support/fixtures';
import { extractPdfText, waitForDownload } from './support/pdf';

function createEntry(account: TestAccount, fields: object) {
  const defaults = { type: 'income', category: 'session', due_date: getLocalDate(Date.now()), payment: null };
  return account.callApi('POST', '/finance-entries', { id: randomUUID(), ...defaults, ...fields });
}

function createReceivedEntry(account: TestAccount, fields: object) {
  return createEntry(account, {
    payment: { id: randomUUID(), date: getLocalDate(Date.now()), method: 'pix' },
    ...fields,
  });
}

function getCard(page: Page, label: string) {
  return getButton(page, new RegExp(`^${label}\\s*R\\$`, 'i'));
}

async function openFinances(page: Page, account: TestAccount) {
  await openApp(page, account);
  await selectTab(page, 'Finances');
}

async function openTodaySession(page: Page, account: TestAccount) {
  const patient = await account.createPatient();
  await account.createSession({ patient: patient.id, start: getInstantInHours(0), price: '220.00' });
  await openApp(page, account);
  await getButton(page, /Marina Albuquerque/)
    .first()
    .click();
}

async function leaveSessionForFinances(page: Page) {
  await getButton(page, 'Back').click();
  await selectTab(page, 'Finances');
}

test('a package of 1000.00 in three installments is 333.34, 333.33 and 333.33, all pending', async ({
  page,
  account,
}) => {
  await account.createPatient();
  await openFinances(page, account);
  await getButton(page, 'Packages').click();
  await getButton(page, 'New package').click();
  await getButton(page, /^Patient:/).click();
  await getButton(page, /Marina/).click();
  await getField(page, 'Package total').fill('1000,00');
  await getButton(page, 'More installments').click();
  await getButton(page, 'More installments').click();

  await getButton(page, 'Create package').click();

  await getButton(page, /Marina.*in 3 installments/).click();
  await expect(getButton(page, /^Package · \d of 3/)).toHaveText([
    /333,34.*Pending/,
    /333,33.*Pending/,
    /333,33.*Pending/,
  ]);
});

test('the cards show 200 received and 150 receivable', async ({ page, account }) => {
  await createReceivedEntry(account, { amount: '200.00' });
  await createEntry(account, { amount: '150.00' });

  await openFinances(page, account);

  await expect(getCard(page, 'Received')).toContainText('R$ 200,00');
  await expect(getCard(page, 'Receivable')).toContainText('R$ 150,00');
});

test('a session marked done becomes receivable', async ({ page, account }) => {
  await openTodaySession(page, account);

  await getButton(page, 'Done').click();

  await leaveSessionForFinances(page);
  await expect(getCard(page, 'Receivable')).toContainText('R$ 220,00');
});

test('a session is marked paid with two taps from the agenda', async ({ page, account }) => {
  await openTodaySession(page, account);

  await getButton(page, 'Mark paid').click();

  await leaveSessionForFinances(page);
  await expect(getCard(page, 'Received')).toContainText('R$ 220,00');
});

test('a missed session charged offline becomes receivable once the connection returns', async ({
  page,
  context,
  account,
}) => {
  await openTodaySession(page, account);
  await context.setOffline(true);
  await getButton(page, 'Missed').click();
  await getButton(page, /^Charge R\$/).click();

  await context.setOffline(false);

  await leaveSessionForFinances(page);
  await expect(getCard(page, 'Receivable')).toContainText('R$ 220,00');
});

test('an expense written and paid offline reaches the cards once the connection returns', async ({
  page,
  context,
  account,
}) => {
  await openFinances(page, account);
  await getButton(page, 'Add an entry').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Expense', exact: true }).click();
  await getField(page, 'Amount').fill('1400,00');
  await getField(page, 'Description').fill('Rent');
  await getButton(page, 'Add expense').click();
  await getButton(page, 'Mark as paid: Rent').click();
  await expect(getButton(page, /^Rent/)).toContainText('pending sync');

  await context.setOffline(false);

  await expect(getCard(page, 'Expenses')).toContainText('R$ 1.400,00');
});

test('a month charged in advance and paid with one Pix gives one PDF for reimbursement', async ({
  page,
  account,
}) => {
  await openTodaySession(page, account);
  const [patient] = await account.callApi('GET', '/patients');
  await account.createSession({ patient: patient.id, start: getInstantInHours(0), price: '200.00' });
  await getButton(page, /Marina Albuquerque/).click();
  await selectTab(page, 'Finances');
  await getButton(page, /^Sessions of .*2 sessions/).click();
  await getButton(page, /^Charge R\$/).click();
  await getButton(page, 'Receive').click();
  await getButton(page, /^Receive R\$/).click();
  await getButton(page, /^2 sessions.*Pix/).click();

  const pdfPath = await waitForDownload(page, () => getButton(page, 'PDF for reimbursement').click());

  expect(extractPdfText(pdfPath)).toMatch(/Total R\$\s?420[.,]00.*CRP \d+\/\d+ · CPF \d{3}\./);
});

test('the CSV keeps a name that starts with an equals sign as text', async ({ page, account }) => {
  const patient = await account.createPatient({ name: '=1+1' });
  await createReceivedEntry(account, { amount: '1250.50', patient: patient.id });
  await openFinances(page, account);
  await getButton(page, 'Reports').click();

  const csvPath = await waitForDownload(page, () => getButton(page, 'CSV').click());

  expect(readFileSync(csvPath, 'utf8')).toContain(";'=1+1;;Pix;1250,50");
});

test('the report is e-mailed to the accountant whose address was just saved', async ({ page, account }) => {
  const accountantEmail = `${randomUUID()}@example.com`;
  await createReceivedEntry(account, { amount: '200.00' });
  await openFinances(page, account);
  await getButton(page, 'Reports').click();
  await getButton(page, 'Add accountant’s e-mail').click();
  await getField(page, 'Accountant’s e-mail').fill(accountantEmail);
  await getButton(page, 'Save').click();

  await getButton(page, 'Send to accountant').click();
  await getButton(page, 'Send').click();

  await expect(getText(page, `Sent to ${accountantEmail}`)).toBeVisible();
  await page.goto(`/dev/mail?to=${accountantEmail}`);
  await expect(page.getByRole('link', { name: /^financial-report/ })).toHaveText([/\.pdf/, /\.csv/]);
});
