import type { Page } from '@playwright/test';

import { getButton, selectTab } from '../support/actions';
import { openApp } from '../support/fixtures';
import { createReceivedIncome } from '../support/invoices';
import { capturePdfPage, waitForDownload } from '../support/pdf';
import { LONG_NAME, test } from '../support/screenshotFixtures';

async function openInvoices(page: Page) {
  await selectTab(page, /^(Finances|Finanças)$/);
  await getButton(page, /^(Invoices|Notas)/).click();
}

test('payments to issue', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openInvoices(page);
  for (const index of [0, 1, 3]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen('invoices-pending');
  await getButton(page, t('invoices:list.continue', { count: 3 })).click();
  await captureScreen('invoices-review');
});

test('invoice history', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openInvoices(page);
  await selectTab(page, t('invoices:list.tabs.documents'));
  await captureScreen('invoices-history');
  await getButton(page, new RegExp(t('invoices:states.rejected.nfse'))).click();
  await captureScreen('invoices-rejected');
  await getButton(page, t('actions.back')).click();
  await getButton(page, new RegExp(t('invoices:numbered', { number: 2 }))).click();
  await captureScreen('invoices-issued');
  const pdfPath = await waitForDownload(page, () => getButton(page, t('invoices:detail.sharePdf')).click());
  capturePdfPage(pdfPath, 'invoices-pdf');
  await getButton(page, t('invoices:cancel.submit')).click();
  await captureScreen('invoices-cancel');
});

test('receipts of a new account', async ({ page, account, t, captureScreen }) => {
  await createReceivedIncome(account, { name: LONG_NAME });
  await createReceivedIncome(account, {
    name: 'Bento Figueiredo',
    guardian_name: 'Carla Figueiredo',
    guardian_phone: '+5511987654321',
  });
  await openApp(page, account);
  await openInvoices(page);
  await page.getByRole('radio', { name: t('invoices:list.filters.all') }).click();
  await getButton(page, t('invoices:list.selectAll')).click();
  await getButton(page, t('invoices:list.continue', { count: 2 })).click();
  await captureScreen('invoices-missing');
  await getButton(page, /CPF.*Carla/).click();
  await captureScreen('invoices-missing-cpf');
  await getButton(page, t('invoices:issue.skipPatient')).click();
  await page.getByRole('switch', { name: t('invoices:kinds.nfse') }).click();
  await getButton(page, t('invoices:issue.submit.health_receipt', { count: 1 })).click();
  await getButton(page, t('invoices:file.share')).waitFor();
  await captureScreen('invoices-file');
  await getButton(page, t('invoices:file.share')).click();
  await getButton(page, t('invoices:file.confirm.action')).waitFor();
  await captureScreen('invoices-file-sent');
  await getButton(page, /Maria Aparecida/).click();
  await captureScreen('invoices-receipt');
});

test('tax settings', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp('empty@example.com');
  await openInvoices(page);
  await captureScreen('invoices-empty');
  await getButton(page, t('invoices:tax.name')).click();
  await getButton(page, new RegExp(`^${t('invoices:tax.city')}:`)).click();
  await page.getByRole('searchbox').fill('santa cruz');
  await captureScreen('invoices-city');
  await getButton(page, /^Santa Cruz ?RN/).click();
  await captureScreen('invoices-tax-settings');
  await getButton(page, new RegExp(t('invoices:tax.codes'))).click();
  await page.getByRole('textbox', { name: t('invoices:tax.fields.dps_series') }).scrollIntoViewIfNeeded();
  await captureScreen('invoices-tax-codes');
});

test('invoices on the Basic plan', async ({ page, captureScreen, openSeededApp }) => {
  await openSeededApp('basic@example.com');
  await openInvoices(page);
  await captureScreen('invoices-locked');
});
