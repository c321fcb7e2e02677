import { randomUUID } from 'node:crypto';

import { getButton, getField, getText, openRecord, selectTab } from '../support/actions';
import { openApp } from '../support/fixtures';
import { capturePdfPage, waitForDownload } from '../support/pdf';
import { LONG_NAME, test } from '../support/screenshotFixtures';

test('notes', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openRecord(page, 'Marina');
  await captureScreen('records-notes');
  await page.getByRole('searchbox').fill('sono');
  await getText(page, /^sono$/)
    .first()
    .waitFor();
  await captureScreen('records-notes-search');
  await page.getByRole('searchbox').fill('xadrez');
  await getText(page, t('records:notes.noResultsMessage')).waitFor();
  await captureScreen('records-notes-no-results');
  await getButton(page, t('actions.clearSearch')).click();
  await getButton(page, new RegExp(t('records:notes.aiGenerated')))
    .first()
    .click();
  await captureScreen('records-note');
  await page.getByRole('radio', { name: t('records:notes.views.transcript') }).click();
  await captureScreen('records-note-transcript');
  await getButton(page, t('records:revisions.count', { count: 1 })).click();
  await captureScreen('records-note-revisions');
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('records:notes.edit')).click();
  await captureScreen('records-note-edit');
  await getButton(page, t('actions.close')).click();
  await getButton(page, new RegExp(t('records:move.action'))).click();
  await getButton(page, /Rafael/).click();
  await captureScreen('records-note-move');
  await getButton(page, t('actions.cancel')).click();
  await getButton(page, t('records:notes.openSession')).click();
  await captureScreen('records-session-last-plan');
});

test('other tabs and export', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openRecord(page, 'Marina');
  for (const tab of ['anamnesis', 'formulation', 'history']) {
    await selectTab(page, t(`patientRecord:tabs.${tab}`));
    await captureScreen(`records-${tab}`);
  }
  await getButton(page, t('records:export.open')).click();
  await captureScreen('records-export');
  await page.getByRole('switch', { name: t('records:export.sections.assessments') }).click();
  await getText(page, t('records:export.period')).scrollIntoViewIfNeeded();
  await captureScreen('records-export-restricted');
});

test('PDF', async ({ page, t, openSeededApp }) => {
  // An export adds a history event, so it uses the account whose history is in no screenshot.
  await openSeededApp('basic@example.com');
  await openRecord(page, 'Marina');
  await getButton(page, t('records:export.open')).click();
  const pdfPath = await waitForDownload(page, () => getButton(page, t('pdf.share')).click());
  for (const pageNumber of [1, 2, 3]) {
    capturePdfPage(pdfPath, `records-pdf-${pageNumber}`, pageNumber);
  }
});

test('link states', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  for (const [name, state] of Object.entries({ Luíza: 'sent', Thiago: 'expired' })) {
    await openRecord(page, name);
    await selectTab(page, t('patientRecord:tabs.anamnesis'));
    await captureScreen(`records-anamnesis-${state}`);
    await getButton(page, t('actions.back')).click();
  }
});

test('new patient with a long name', async ({ page, t, captureScreen, account }) => {
  await account.createPatient({ name: LONG_NAME });
  await openApp(page, account);
  await openRecord(page, 'Maria');
  for (const tab of ['notes', 'history', 'formulation', 'anamnesis']) {
    await selectTab(page, t(`patientRecord:tabs.${tab}`));
    await captureScreen(`records-${tab}-empty`);
  }
  await getButton(page, t('records:anamnesis.send')).click();
  await captureScreen('records-anamnesis-send');
  await getButton(page, t('actions.close')).click();
  await selectTab(page, t('patientRecord:tabs.formulation'));
  await getButton(page, t('records:formulation.write')).click();
  await captureScreen('records-formulation-edit');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.more')).click();
  await getButton(page, t('patientRecord:menu.archive')).click();
  await getText(page, t('patientRecord:archive.message')).waitFor();
  await getButton(page, t('patientRecord:menu.archive')).click();
  await captureScreen('records-closing-offer');
});

test('offline note', async ({ page, context, t, captureScreen, account }) => {
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, t('tabs.patients'));
  await getButton(page, /Marina/).waitFor();
  await context.setOffline(true);
  await getButton(page, /Marina/).click();
  await captureScreen('records-notes-offline');
  await getButton(page, t('records:notes.write')).click();
  await captureScreen('records-note-new');
  await getButton(page, t('records:save')).click();
  await captureScreen('records-note-new-error');
  await getField(page, t('records:fields.complaint')).fill('Insônia na véspera de reuniões.');
  await getButton(page, t('records:save')).click();
  await captureScreen('records-notes-pending');
});

test('conflict', async ({ page, t, captureScreen, account }) => {
  const patient = await account.createPatient();
  const texts = {
    clinical_date: '2026-12-15',
    complaint: 'Insônia',
    content: '',
    observations: '',
    plan: '',
  };
  const { id } = await account.callApi('POST', '/notes', { id: randomUUID(), patient: patient.id, ...texts });
  await openApp(page, account);
  await openRecord(page, 'Marina');
  await getButton(page, /Insônia/).click();
  await getButton(page, t('records:notes.edit')).click();
  await getField(page, t('records:fields.plan')).fill('Preencher o diário do sono por sete dias.');
  await captureScreen('records-note-draft');
  const remoteTexts = { observations: 'Aparenta cansaço.', plan: 'Deixar o celular fora do quarto.' };
  await account.callApi('PUT', `/notes/${id}`, {
    ...texts,
    ...remoteTexts,
    base_revision_id: id,
    revision_id: randomUUID(),
  });
  await getButton(page, t('records:save')).click();
  await page.getByRole('radio', { name: /Aparenta/ }).click();
  await captureScreen('records-note-conflict');
});

test('link pages', async ({ page, t, captureScreen, account }) => {
  const child = { name: 'Bento Figueiredo', birth_date: '2019-05-02' };
  for (const [kind, fields] of Object.entries({ child, adult: {} })) {
    const body = {
      id: randomUUID(),
      patient: (await account.createPatient(fields)).id,
      sends_on_whatsapp: false,
    };
    await page.goto((await account.callApi('POST', '/anamneses', body)).url);
    await captureScreen(`records-page-${kind}`);
  }
  await page.locator('[name=reason]').fill('Ando muito triste e sem vontade de sair de casa.');
  await page.locator('[value=past]').check();
  await page.locator('[name=contact_phone]').fill('9876');
  await page.getByRole('button').click();
  await captureScreen('records-page-error');
  await page.locator('[name=contact_phone]').fill('(11) 98765-4321');
  await page.getByRole('button').click();
  await captureScreen('records-page-submitted');
  await page.goto(page.url());
  await captureScreen('records-page-used');
  await openApp(page, account);
  await openRecord(page, 'Marina');
  await selectTab(page, t('patientRecord:tabs.anamnesis'));
  await captureScreen('records-anamnesis-risk');
});
