import type { Page } from '@playwright/test';

import { getButton, getField, getText, selectOption, selectTab } from '../support/actions';
import { CERTIFICATE_PASSWORD, pickCertificateFile, sendContract } from '../support/documents';
import { createAccount, createPhoneNumber, openApp } from '../support/fixtures';
import { capturePdfPage, waitForDownload } from '../support/pdf';
import { LONG_NAME, test } from '../support/screenshotFixtures';

async function openDocumentsScreen(page: Page, t: (key: string) => string) {
  await selectTab(page, t('tabs.patients'));
  await getButton(page, t('actions.more')).click();
  await getButton(page, new RegExp(t('patientRecord:tabs.documents'))).click();
  await getButton(page, t('documents:wording.action')).waitFor();
}

test('documents in each state', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openDocumentsScreen(page, t);
  await captureScreen('documents-list');
  for (const [template, status, pdfPageCount] of [
    ['certificate', 'draft', 0],
    ['contract', 'sent', 0],
    ['declaration', 'signed', 1],
    ['contract', 'expired', 0],
    ['contract', 'declined', 0],
    ['contract', 'signed', 3],
  ] as const) {
    const rowName = `${t(`documents:templates.${template}.name`)}.*${t(`documents:statuses.${status}`)}`;
    await getButton(page, new RegExp(rowName)).click();
    await captureScreen(`documents-${template}-${status}`);
    for (let pageNumber = 1; pageNumber <= pdfPageCount; pageNumber++) {
      const pdfPath = await waitForDownload(page, () =>
        getButton(page, t('documents:actions.sharePdf')).click(),
      );
      capturePdfPage(pdfPath, `documents-pdf-${template}-${pageNumber}`, pageNumber);
    }
    await getButton(page, t('actions.back')).click();
  }
});

test('record tab and forms', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openDocumentsScreen(page, t);
  await getButton(page, t('documents:wording.action')).click();
  await selectOption(page, t('documents:templates.declaration.description'));
  await captureScreen('documents-template');
  await getButton(page, t('actions.close')).click();
  await getButton(page, /Marina/)
    .first()
    .click();
  await getButton(page, new RegExp(t('documents:answers.proofOfDelivery', { name: 'Marina' }))).click();
  await captureScreen('documents-evidence');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.more')).click();
  await captureScreen('documents-menu');
  await getButton(page, t('actions.close')).click();
  await getButton(page, /Marina/)
    .first()
    .click();
  await captureScreen('documents-record-tab');
  for (const template of ['declaration', 'certificate']) {
    await getButton(page, t('documents:newDocument')).click();
    await captureScreen('documents-template-picker');
    await selectOption(page, t(`documents:templates.${template}.description`));
    await captureScreen(`documents-new-${template}`);
    await getButton(page, t('actions.close')).click();
  }
});

test('first documents of a new account', async ({ page, request, language, t, captureScreen }) => {
  const account = await createAccount(request, { language, cpf: '', reg_number: '' });
  await account.createPatient({
    name: LONG_NAME,
    email: 'carla.figueiredo@example.com',
    guardian_name: 'Carla Figueiredo',
    guardian_phone: createPhoneNumber(),
  });
  await openApp(page, account);
  await openDocumentsScreen(page, t);
  await captureScreen('documents-empty');
  await getButton(page, t('documents:templates.declaration.name')).click();
  await selectOption(page, LONG_NAME);
  await getButton(page, t('documents:noAttendance.action')).waitFor();
  await captureScreen('documents-no-attendance');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('documents:templates.contract.name')).click();
  await selectOption(page, LONG_NAME);
  await captureScreen('documents-new-contract');
  await getField(page, t('documents:inputs.reg_number')).fill('06/154321');
  await getField(page, t('documents:inputs.psychologist_cpf')).fill('52998224725');
  await getField(page, t('documents:inputs.address')).fill('Rua Harmonia, 480');
  await getField(page, t('documents:inputs.city')).fill('São Paulo');
  await getButton(page, t('documents:actions.continue')).click();
  await page.getByRole('switch').click();
  await captureScreen('documents-editor');
  await getField(page, t('documents:editor.body')).fill('Contratante: [NOME].');
  await getButton(page, t('documents:editor.submit')).click();
  await getButton(page, /\[NOME\]/).waitFor();
  await captureScreen('documents-draft-with-blank');
  await getButton(page, t('actions.back')).click();

  await getButton(page, t('documents:templates.certificate.name')).click();
  await selectOption(page, LONG_NAME);
  const [condition, purpose] =
    language === 'en'
      ? ['intense anxiety that impairs sleep and concentration', 'to justify an absence from school']
      : ['ansiedade intensa, com prejuízo do sono e da concentração', 'justificar ausência escolar'];
  await getField(page, t('documents:inputs.condition')).fill(condition);
  await getField(page, t('documents:inputs.purpose')).fill(purpose);
  await getButton(page, t('documents:actions.continue')).click();
  await getButton(page, t('documents:editor.submit')).click();
  await getButton(page, t('actions.more')).click();
  capturePdfPage(
    await waitForDownload(page, () => selectOption(page, t('documents:actions.sharePreview'))),
    'documents-pdf-preview',
  );
  await getButton(page, t('documents:actions.signAndSend')).click();
  await captureScreen('documents-sending');
  await selectOption(page, 'WhatsApp');
  await getButton(page, t('documents:actions.sendAgain')).waitFor();
  await getButton(page, t('actions.more')).click();
  capturePdfPage(
    await waitForDownload(page, () => selectOption(page, t('documents:actions.sharePdf'))),
    'documents-pdf-certificate',
  );
  await getButton(page, t('actions.back')).click();
  await captureScreen('documents-list-long-name');
});

test('patient pages', async ({ page, account, captureScreen }) => {
  const patient = await account.createPatient();
  await page.goto(await sendContract(account, patient.id));
  await captureScreen('documents-page-signature');
  await page.getByRole('button').first().click();
  await page.getByRole('listitem').first().waitFor();
  await page.locator('summary').click();
  await captureScreen('documents-page-errors');
  await page.getByRole('textbox').fill(patient.name);
  await page.getByRole('button').last().click();
  await captureScreen('documents-page-declined');

  await page.goto(await sendContract(account, patient.id));
  await page.getByRole('radio').first().check();
  await page.getByRole('textbox').fill(patient.name);
  await page.getByRole('button').first().click();
  await page.getByRole('link', { name: 'PDF' }).waitFor();
  await captureScreen('documents-page-signed');
});

test('digital certificate', async ({ page, account, t, captureScreen }) => {
  async function submitCertificate(password: string, { isExpired = false } = {}) {
    await pickCertificateFile(page, getButton(page, new RegExp(`^${t('certificates:upload.file')}:`)), {
      isExpired,
    });
    await getField(page, t('certificates:upload.password')).fill(password);
    await Promise.all([
      page.waitForResponse('/certificate'),
      getButton(page, t('certificates:upload.submit')).click(),
    ]);
  }

  await openApp(page, account);
  await selectTab(page, t('tabs.settings'));
  await getButton(page, new RegExp(t('settings:rows.Certificate'))).click();
  await captureScreen('certificates-empty');
  await getButton(page, t('certificates:add')).click();
  await submitCertificate('wrong');
  await captureScreen('certificates-wrong-password');
  await submitCertificate(CERTIFICATE_PASSWORD, { isExpired: true });
  await captureScreen('certificates-expired-file');
  await submitCertificate(CERTIFICATE_PASSWORD);
  await getText(page, t('certificates:details.issuer')).waitFor();
  await captureScreen('certificates-valid');
});
