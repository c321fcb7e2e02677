import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getField, getText, selectOption, selectTab } from './support/actions';
import { getInstantInHours, getLocalDate, getLocalTime } from './support/dates';
import { CERTIFICATE_PASSWORD, pickCertificateFile, sendContract } from './support/documents';
import { expect, openApp, test, type TestAccount } from './support/fixtures';
import { openPatientPage, openWhatsAppLink } from './support/patientPages';
import { extractPdfText, waitForDownload } from './support/pdf';

async function openDocumentsScreen(page: Page, account: TestAccount) {
  await openApp(page, account);
  await selectTab(page, 'Patients');
  await getButton(page, 'More options').click();
  await getButton(page, /Documents/).click();
}

async function startDocument(page: Page, templateName: string) {
  await getButton(page, templateName).click();
  await selectOption(page, 'Marina');
  await getField(page, 'City').fill('Recife');
}

async function sendOnWhatsApp(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, /Send on WhatsApp/).click();
}

async function signDocument(patientPage: Page) {
  await getField(patientPage, 'Your full name').fill('Marina Souza Albuquerque');
  await getButton(patientPage, 'Sign document').click();
  await expect(patientPage.getByRole('heading', { name: 'Document signed' })).toBeVisible();
}

async function signContract(patientPage: Page) {
  await patientPage.getByRole('radio', { name: 'I authorise' }).check();
  await signDocument(patientPage);
}

test('a contract goes from its template to a signed PDF that both parties hold', async ({
  page,
  account,
}) => {
  const patient = await account.createPatient();
  await openDocumentsScreen(page, account);
  await startDocument(page, 'Contract');
  await getField(page, 'Patient’s CPF').fill('11144477735');
  await getField(page, 'Address').fill('Rua da Aurora, 10');
  await getButton(page, 'Continue').click();
  await page.getByRole('switch', { name: 'Recording and AI clause' }).click();
  await getField(page, 'Text').fill(`${await getField(page, 'Text').inputValue()}\nNo sessions in July.`);
  await getButton(page, 'Save and preview').click();
  await sendOnWhatsApp(page, 'Sign and send');

  await signContract(await openWhatsAppLink(page, patient.phone));

  await expect(getText(page, 'Signed by Marina')).toBeVisible();
  const sharedPdf = await waitForDownload(page, () => getButton(page, 'Share PDF').click());
  expect(extractPdfText(sharedPdf)).toMatch(
    /CPF 111\.444\.777-35.*No sessions in July.*Signature page.*Marina Souza Albuquerque.*127\.0\.0\.1/,
  );
  const copyPage = await openWhatsAppLink(page, patient.phone, 'your copy');
  const patientPdf = await waitForDownload(copyPage, () => copyPage.getByText('Download PDF').click());
  expect(readFileSync(patientPdf).equals(readFileSync(sharedPdf))).toBe(true);
  expect(await account.callApi('GET', '/patients')).toMatchObject([
    { cpf: '11144477735', recording_consent_date: getLocalDate(Date.now()) },
  ]);
});

test('a declaration in a custom wording keeps its proof of delivery out of the PDF', async ({
  page,
  account,
}) => {
  const patient = await account.createPatient();
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(-48) });
  await account.callApi('POST', `/sessions/${session.id}/status`, { status: 'done' });
  await openDocumentsScreen(page, account);
  await getButton(page, 'Edit templates').click();
  await getButton(page, /Proves attendance/).click();
  await getField(page, 'Declaration').fill('{patient} came on:\n{sessions}');
  await getButton(page, 'Save template').click();
  await startDocument(page, 'Declaration');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save and preview').click();
  await sendOnWhatsApp(page, 'Sign and send');

  await signDocument(await openWhatsAppLink(page, patient.phone));

  await getButton(page, /Received by Marina/).click();
  await expect(getText(page, '127.0.0.1')).toBeVisible();
  await getButton(page, 'Close').click();
  const pdfText = extractPdfText(await waitForDownload(page, () => getButton(page, 'Share PDF').click()));
  expect(pdfText).toMatch(new RegExp(`Marina Albuquerque came on:.*from ${getLocalTime(session.start)}`));
  expect(pdfText).not.toMatch(/127\.0\.0\.1|Souza/);
});

test('a refusal shows in the list without a refresh', async ({ page, account }) => {
  const url = await sendContract(account, (await account.createPatient()).id);
  await openDocumentsScreen(page, account);
  await expect(getButton(page, /Marina.*Sent/)).toBeVisible();
  const patientPage = await openPatientPage(page, url);

  await getField(patientPage, 'Your full name').fill('Marina Albuquerque');
  await patientPage.getByText('I do not want to sign').click();
  await getButton(patientPage, 'Decline document').click();

  await expect(getButton(page, /Marina.*Declined/)).toBeVisible();
});

test('the Enter key in the name field does not sign', async ({ page, account }) => {
  await page.goto(await sendContract(account, (await account.createPatient()).id));
  await page.getByRole('radio', { name: 'I do not authorise' }).check();
  await getField(page, 'Your full name').fill('Marina Albuquerque');

  await page.keyboard.press('Enter');

  await page.getByText('I do not want to sign').click();
  await getButton(page, 'Decline document').click();
  await expect(page.getByRole('heading', { name: 'Document declined' })).toBeVisible();
});

test('a link that was used to sign does not open again', async ({ page, account }) => {
  const url = await sendContract(account, (await account.createPatient()).id);
  await signContract(await openPatientPage(page, url));

  await page.goto(url);

  await expect(page.getByRole('heading', { name: 'This link was already used' })).toBeVisible();
});

test('an expired link can be sent again', async ({ page, account }) => {
  const patient = await account.createPatient();
  const url = await sendContract(account, patient.id);
  await account.callApi('POST', `/dev/patients/${patient.id}/expire-links`);
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();

  await openDocumentsScreen(page, account);
  await getButton(page, /Marina.*Link expired/).click();
  await sendOnWhatsApp(page, 'Send a new link');
  await signContract(await openWhatsAppLink(page, patient.phone));

  await expect(getButton(page, 'Share PDF')).toBeVisible();
});

test('an uploaded certificate signs the next document', async ({ page, account }) => {
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getButton(page, /Digital certificate/).click();
  await getButton(page, 'Add certificate').click();
  await pickCertificateFile(page, getButton(page, /^Certificate file:/));
  await getField(page, 'Certificate password').fill(CERTIFICATE_PASSWORD);
  await getButton(page, 'Save certificate').click();
  await expect(getText(page, 'AC Enquadre de Teste')).toBeVisible();

  await page.goto(await sendContract(account, (await account.createPatient()).id));
  await signContract(page);

  const pdfPath = await waitForDownload(page, () => page.getByText('Download PDF').click());
  expect(readFileSync(pdfPath).includes('CAdES')).toBe(true);
});
