import type { Page } from '@playwright/test';

import { getButton, getText, selectTab } from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { chooseSpreadsheet } from './support/patientImport';

async function openImport(page: Page) {
  await getButton(page, 'More options').click();
  await getButton(page, 'Import from a spreadsheet').click();
}

async function submitImport(page: Page, answer = 'Import without reminders') {
  await getButton(page, /^Import \d+ patient/).click();
  await getButton(page, answer).click();
  await getButton(page, 'See patients').click();
}

test.beforeEach(async ({ page, account }) => {
  await openApp(page, account);
  await selectTab(page, 'Patients');
  await openImport(page);
});

test("another app's export reaches the patient list", async ({ page }) => {
  await chooseSpreadsheet(page);

  await submitImport(page);

  await expect(getButton(page, /Cecília Antunes/)).toBeVisible();
});

test("the preview names each bad row's cause", async ({ page }) => {
  await chooseSpreadsheet(page);

  await selectTab(page, 'Errors · 2');

  await expect(getText(page, 'Row 10 · Elisa Guimarães')).toBeVisible();
  await expect(getText(page, /Birth date: “31\/02\/1990”/)).toBeVisible();
});

test('a second import of the same file offers nothing', async ({ page }) => {
  await chooseSpreadsheet(page);
  await submitImport(page);
  await openImport(page);

  await chooseSpreadsheet(page);

  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test('an import applies the options chosen in the preview', async ({ page, account }) => {
  await chooseSpreadsheet(page, 'Quem;Celular\nJoão Lima;11 98765-4321');
  await getButton(page, /^Quem/).click();
  await getButton(page, 'Name').click();

  await submitImport(page, 'Yes, turn reminders on');

  expect(await account.callApi('GET', '/patients')).toMatchObject([
    { name: 'João Lima', phone: '+5511987654321', birth_date: null, reminders_enabled: true },
  ]);
});

test('reminders can be turned on later for a patient imported without a birth date', async ({
  page,
  account,
}) => {
  await chooseSpreadsheet(page, 'Nome;Celular\nJoão Lima;11 98765-4321');
  await submitImport(page);
  await getButton(page, /João Lima/).click();
  await getButton(page, 'More options').click();
  await getButton(page, /^Patient details/).click();

  await page.getByRole('switch', { name: /reminders/i }).click();
  await getButton(page, 'Save').click();

  await expect.poll(() => account.callApi('GET', '/patients')).toMatchObject([{ reminders_enabled: true }]);
});
