import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getField, selectTab } from '../support/actions';
import { getInstantInHours, getLocalDate } from '../support/dates';
import { openApp } from '../support/fixtures';
import { capturePdfPage, waitForDownload } from '../support/pdf';
import { LONG_NAME, test } from '../support/screenshotFixtures';

function getRow(page: Page, text: string) {
  return getButton(page, new RegExp(`^${text}`, 'i')).first();
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('finances tab', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.finances'));
  await captureScreen('finances-tab');
  for (const card of ['projection', 'received', 'receivable', 'payable']) {
    await getRow(page, t(`finances:cards.${card}`)).click();
    await captureScreen(`finances-${card}`);
    await getButton(page, t('actions.back')).click();
  }
  await getButton(page, t('finances:filters.open')).click();
  await captureScreen('finances-filters');
  await getButton(page, t('finances:filters.receivable')).click();
  await scrollDown(page, 340);
  await captureScreen('finances-tab-entries');
  await getButton(page, t('finances:list.newEntry')).click();
  await page.getByRole('radio', { name: t('finances:statuses.received') }).click();
  await captureScreen('finances-entry-form');
});

test('finances of a patient', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.finances'));
  await getRow(page, t('finances:cards.receivable')).click();
  await page.getByRole('radio', { name: t('finances:receivable.byDueDate') }).click();
  await captureScreen('finances-receivable-entries');
  await getRow(page, 'Thiago').click();
  await captureScreen('finances-entry-edit');
  await getRow(page, 'Thiago').click();
  await captureScreen('finances-patient');
  await getButton(page, t('finances:owed.sendStatement')).click();
  await captureScreen('finances-statement');
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('finances:owed.receive')).click();
  await captureScreen('finances-payment-form');
  await getButton(page, t('actions.close')).click();
  await scrollDown(page, 600);
  await captureScreen('finances-patient-payments');
  await getButton(page, /· Pix/).first().click();
  await captureScreen('finances-payment');
  const pdfPath = await waitForDownload(page, () => getButton(page, t('finances:payment.sharePdf')).click());
  capturePdfPage(pdfPath, 'finances-pdf-statement');
});

test('packages', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, /Marina Albuquerque/)
    .first()
    .click();
  await captureScreen('finances-session-package');
  await getButton(page, t('actions.back')).click();
  await selectTab(page, t('tabs.finances'));
  await getButton(page, t('finances:shortcuts.packages')).click();
  await captureScreen('finances-packages');
  await getRow(page, 'Marina').click();
  await captureScreen('finances-package');
  await getButton(page, t('finances:packages.closeEarly')).click();
  await captureScreen('finances-package-closing');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('finances:packages.new')).click();
  await getRow(page, `${t('patients:patient')}:`).click();
  await getRow(page, 'Bento').click();
  await getButton(page, t('finances:packageForm.moreInstallments')).click();
  await captureScreen('finances-package-form');
});

test('reports and settings', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.finances'));
  await getButton(page, t('finances:previousMonth')).click();
  await getButton(page, t('finances:shortcuts.reports')).click();
  await captureScreen('finances-reports');
  capturePdfPage(await waitForDownload(page, () => getButton(page, 'PDF').click()), 'finances-pdf-report');
  await getButton(page, t('actions.back')).click();
  await selectTab(page, t('tabs.settings'));
  await getRow(page, 'Pix').click();
  await captureScreen('finances-settings');
});

test('finances of a new account', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp('empty@example.com');
  await selectTab(page, t('tabs.finances'));
  await captureScreen('finances-empty');
  await getButton(page, t('finances:shortcuts.packages')).click();
  await captureScreen('finances-packages-empty');
});

test('a month without entries', async ({ page, account, t, captureScreen }) => {
  const patient = await account.createPatient();
  await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  await openApp(page, account);
  await selectTab(page, t('tabs.finances'));
  await captureScreen('finances-no-entries');
});

test('a long name, offline', async ({ page, context, account, t, captureScreen }) => {
  const patient = await account.createPatient({ name: LONG_NAME });
  await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  await account.callApi('POST', '/finance-entries', {
    id: randomUUID(),
    type: 'income',
    category: 'assessment',
    amount: '12500.00',
    due_date: getLocalDate(Date.now()),
    patient: patient.id,
    payment: { id: randomUUID(), date: getLocalDate(Date.now()), method: 'transfer' },
  });
  await openApp(page, account);
  await getButton(page, /Maria Aparecida/)
    .first()
    .click();
  await captureScreen('finances-session-price');
  await context.setOffline(true);
  await getButton(page, t('agenda:actions.missed')).click();
  await captureScreen('finances-charge-offer');
  await getButton(page, /200,00$/).click();
  await getButton(page, t('actions.back')).click();
  await selectTab(page, t('tabs.finances'));
  await getButton(page, t('finances:list.newEntry')).click();
  await page.getByRole('radio', { name: t('finances:types.expense'), exact: true }).click();
  await getButton(page, t('finances:entryForm.add.expense')).click();
  await captureScreen('finances-entry-form-errors');
  await getField(page, t('finances:fields.amount')).fill('1400,00');
  await getButton(page, t('finances:entryForm.add.expense')).click();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await scrollDown(page, 900);
  await captureScreen('finances-offline');
  await getButton(page, /^Maria.*12\.500/).click();
  await captureScreen('finances-payment-offline');
});
