import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getField, getText, selectTab } from './support/actions';
import { createAccount, expect, openApp, test, type TestAccount } from './support/fixtures';
import { createReceivedIncome, installCertificate, PATIENT_CPF } from './support/invoices';
import { extractPdfText, waitForDownload } from './support/pdf';

// The dev gateway rejects this payer.
const UNREGISTERED_CPF = '01234567890';

async function openInvoices(page: Page, account: TestAccount) {
  await openApp(page, account);
  await selectTab(page, 'Finances');
  await getButton(page, /^Invoices/).click();
}

async function reviewPayment(page: Page, filterName: string) {
  await page.getByRole('radio', { name: filterName, exact: true }).click();
  await page.getByRole('checkbox', { name: /Marina/ }).click();
  await getButton(page, 'Continue with 1 payment').click();
}

test('a receipt goes from a missing CPF to a confirmed import', async ({ page, account }) => {
  await createReceivedIncome(account, { cpf: '' });
  await openInvoices(page, account);
  await reviewPayment(page, 'No receipt');

  await getButton(page, /CPF of Marina/).click();
  await getField(page, 'CPF').fill(PATIENT_CPF);
  await getButton(page, 'Save').click();
  await getButton(page, 'Issue the receipt').click();
  await expect(getButton(page, /Marina.*waiting for import/)).toBeVisible();

  const csvPath = await waitForDownload(page, () => getButton(page, 'Share file').click());
  expect(readFileSync(csvPath, 'latin1')).toContain(
    `;R01.001.001;255;200,00;;Atendimento psicologico.;PF;${PATIENT_CPF};${PATIENT_CPF};;;;;S;52998224725;\r\n`,
  );

  await getButton(page, 'Confirm import').click();
  await getButton(page, 'Yes, mark as issued').click();
  await expect(getButton(page, /Marina.*issued/)).toBeVisible();
});

test('a receipt is issued from its payment', async ({ page, account }) => {
  await createReceivedIncome(account);
  await openApp(page, account);
  await selectTab(page, 'Finances');
  await getButton(page, /^Marina.*Received/).click();

  await getButton(page, 'Issue receipt or invoice').click();
  await getButton(page, 'Issue the receipt').click();

  await expect(getButton(page, 'Share file')).toBeVisible();
});

test('an NFS-e goes from missing tax settings to its cancellation', async ({ page, request, account }) => {
  await createReceivedIncome(account);
  await installCertificate(request, account);
  await openInvoices(page, account);
  await reviewPayment(page, 'No invoice');

  await getButton(page, /Your tax settings/).click();
  await getButton(page, /^City of your practice:/).click();
  await page.getByRole('searchbox', { name: 'City name' }).fill('niteroi');
  await getButton(page, /Niterói/).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Issue the invoice').click();
  await getButton(page, /Invoice no. 1.*issued/).click();

  const accessKey = await getText(page, /^3303302\d{43}$/).innerText();
  const pdfPath = await waitForDownload(page, () => getButton(page, 'Share PDF').click());
  const xmlPath = await waitForDownload(page, () => getButton(page, 'Share XML').click());
  expect(extractPdfText(pdfPath)).toContain(accessKey);
  expect(readFileSync(xmlPath, 'utf8')).toContain(`Id="NFS${accessKey}"`);

  await getButton(page, 'Cancel invoice').click();
  await getField(page, 'Explanation').fill('Valor incorreto');
  await getButton(page, 'Cancel invoice').click();
  await expect(getText(page, /^cancelled$/)).toBeVisible();
});

test('a payment with both documents leaves the list', async ({ page, request, account }) => {
  await createReceivedIncome(account);
  await installCertificate(request, account);
  await account.callApi('PUT', '/tax-settings', { city_code: '3550308', regime: 'individual' });
  await openInvoices(page, account);
  await reviewPayment(page, 'All');

  await getButton(page, 'Issue receipts and invoices').click();
  await getButton(page, 'Share file').waitFor();
  await getButton(page, 'Back').click();
  await selectTab(page, 'To issue');

  await expect(getText(page, 'Nothing to issue')).toBeVisible();
});

test('a rejected NFS-e is issued after its CPF is corrected', async ({ page, request, account }) => {
  await createReceivedIncome(account, { cpf: UNREGISTERED_CPF });
  await installCertificate(request, account);
  await account.callApi('PUT', '/tax-settings', { city_code: '3550308', regime: 'individual' });
  await openInvoices(page, account);
  await reviewPayment(page, 'No invoice');
  await getButton(page, 'Issue the invoice').click();
  await expect(getButton(page, /Marina.*rejected/)).toBeVisible();

  await getButton(page, 'Back').click();
  await selectTab(page, 'Agenda');
  await getButton(page, /^Notifications/).click();
  await getButton(page, /An invoice was rejected/).click();
  await getButton(page, "Check the patient's details").click();
  await getField(page, 'CPF').fill(PATIENT_CPF);
  await getButton(page, 'Save').click();
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Share PDF')).toBeVisible();
});

test('the Basic plan is locked out in the app and on the server', async ({ page, request }) => {
  const account = await createAccount(request, { plan: 'basic' });

  await openInvoices(page, account);
  const response = await request.post('/invoices', { headers: { Authorization: `Token ${account.token}` } });

  await expect(getText(page, 'Part of the Performance plan')).toBeVisible();
  expect(response.status()).toBe(403);
});
