import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getField, getText, openRecord, pickDateTime, selectTab } from './support/actions';
import { getInstantInHours } from './support/dates';
import { expect, openApp, test, type TestAccount } from './support/fixtures';
import { openWhatsAppLink } from './support/patientPages';
import { extractPdfText, waitForDownload } from './support/pdf';

function createNote(account: TestAccount, fields: { patient: string; complaint: string }) {
  const blankFields = { content: '', observations: '', plan: '' };
  return account.callApi('POST', '/notes', {
    id: randomUUID(),
    clinical_date: '2026-03-10',
    ...blankFields,
    ...fields,
  });
}

async function writeNote(page: Page, complaint: string, clinicalDate?: string) {
  await getButton(page, 'Write a note').click();
  await getField(page, 'Main complaint').fill(complaint);
  if (clinicalDate) {
    await pickDateTime(page, 'Clinical date', clinicalDate);
  }
  await getButton(page, 'Save to the record').click();
}

async function submitAnamnesis(page: Page, account: TestAccount) {
  const patient = await account.createPatient();
  await openApp(page, account);
  await openRecord(page, 'Marina');
  await selectTab(page, 'Anamnesis');
  await getButton(page, 'Send anamnesis link').click();
  await getButton(page, /Send on WhatsApp/).click();
  await expect(getText(page, /^Sent.* · expires in 7 days/)).toBeVisible();
  const patientPage = await openWhatsAppLink(page, patient.phone);

  await patientPage.getByLabel('What brings you to therapy?').fill('I cannot sleep before meetings.');
  await patientPage.getByLabel('What do you do for work or study?').press('Enter');
  await patientPage.getByLabel('Phone, with area code').fill('(11) 98765-4321');
  await getButton(patientPage, 'Send my answers').click();

  await expect(patientPage.getByRole('heading')).toHaveText('Your answers were sent');
  return patientPage;
}

test('the record shows the answers of an anamnesis link', async ({ page, account }) => {
  await submitAnamnesis(page, account);

  await expect(getText(page, 'I cannot sleep before meetings.')).toBeVisible();
  await expect(getText(page, '(11) 98765-4321')).toBeVisible();
});

test('an answered anamnesis link says that it was used', async ({ page, account }) => {
  const patientPage = await submitAnamnesis(page, account);

  await patientPage.goto(patientPage.url());

  await expect(patientPage.getByRole('heading')).toHaveText('This link was already used');
});

test("the exported PDF has the patient's two notes in date order", async ({ page, account }) => {
  await account.createPatient();
  const otherPatient = await account.createPatient({ name: 'Rafael Nogueira' });
  await createNote(account, { patient: otherPatient.id, complaint: 'Nota alheia' });
  await openApp(page, account);
  await openRecord(page, 'Marina');
  await writeNote(page, 'Nota de março', '2026-03-10');
  await writeNote(page, 'Nota de fevereiro', '2026-02-03');

  await getButton(page, 'Export PDF').click();
  const pdfText = extractPdfText(await waitForDownload(page, () => getButton(page, 'Share PDF').click()));

  expect(pdfText.match(/Nota (alheia|de março|de fevereiro)/g)).toEqual([
    'Nota de fevereiro',
    'Nota de março',
  ]);
});

test("saving a started session's note marks it done", async ({ page, account }) => {
  const patient = await account.createPatient();
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  await openApp(page, account);
  await getButton(page, /Marina Albuquerque/).click();

  await writeNote(page, 'Insônia');

  await expect
    .poll(async () => (await account.callApi('GET', `/sessions/${session.id}`)).status)
    .toBe('done');
  await expect(getButton(page, 'Open note')).toBeVisible();
});

test("a misfiled note is moved to the other patient's record", async ({ page, account }) => {
  const patient = await account.createPatient();
  const otherPatient = await account.createPatient({ name: 'Rafael Nogueira' });
  const note = await createNote(account, { patient: patient.id, complaint: 'Nota alheia' });
  await openApp(page, account);
  await openRecord(page, 'Marina Albuquerque');
  await getButton(page, /Nota alheia/).click();

  await getButton(page, /Move to another patient/).click();
  await getButton(page, /Rafael Nogueira/).click();
  await getButton(page, 'Move the note').click();

  await expect
    .poll(async () => (await account.callApi('GET', `/notes/${note.id}`)).patient)
    .toBe(otherPatient.id);
});

test('the history shows a note from another device without a refresh', async ({ page, account }) => {
  const patient = await account.createPatient();
  await openApp(page, account);
  await openRecord(page, 'Marina Albuquerque');
  await selectTab(page, 'History');
  await getButton(page, 'Book a session').waitFor();

  await createNote(account, { patient: patient.id, complaint: 'Insônia' });

  await expect(getButton(page, /Note written/)).toBeVisible();
});

test('a draft survives a restart', async ({ page, account }) => {
  await account.createPatient();
  await openApp(page, account);
  await openRecord(page, 'Marina');
  await getButton(page, 'Write a note').click();
  await getField(page, 'Observations').fill('Texto pela metade');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/drafts/')));

  await openApp(page, account);
  await openRecord(page, 'Marina');
  await getButton(page, 'Continue draft').click();

  await expect(getField(page, 'Observations')).toHaveValue('Texto pela metade');
});

test('a note written offline is pending until the connection returns', async ({ page, context, account }) => {
  const patient = await account.createPatient();
  await openApp(page, account);
  await selectTab(page, 'Patients');
  await getButton(page, /Marina Albuquerque/).waitFor();
  await context.setOffline(true);
  await getButton(page, /Marina Albuquerque/).click();
  await writeNote(page, 'Insônia');
  await expect(getButton(page, /Insônia/)).toContainText('pending sync');

  await context.setOffline(false);

  await expect(getButton(page, /Insônia/)).not.toContainText('pending sync');
  const { results } = await account.callApi('GET', `/notes?patient=${patient.id}`);
  expect(results).toMatchObject([{ complaint: 'Insônia' }]);
});

test('neither text is lost when two devices edit one note', async ({ page, account }) => {
  const note = await createNote(account, {
    patient: (await account.createPatient()).id,
    complaint: 'Original',
  });
  await openApp(page, account);
  await openRecord(page, 'Marina');
  await getButton(page, /Original/).click();
  await getButton(page, 'Edit note').click();
  await getField(page, 'Main complaint').fill('Texto do celular');
  const revisionIds = { base_revision_id: note.revision_id, revision_id: randomUUID() };
  await account.callApi('PUT', `/notes/${note.id}`, {
    ...note,
    ...revisionIds,
    complaint: 'Texto do tablet',
  });

  await getButton(page, 'Save to the record').click();
  await page.getByRole('radio', { name: /Texto do tablet/ }).click();
  await getButton(page, 'Save my choice').click();

  await getButton(page, '3 earlier versions').waitFor();
  await expect(getText(page, 'Texto do tablet')).toBeVisible();
  await getButton(page, '3 earlier versions').click();
  await expect(getText(page, 'Texto do celular')).toBeVisible();
});
