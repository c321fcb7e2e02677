import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getField, getText, pickDateTime, selectTab } from './support/actions';
import { getInstantInHours, getLocalDate } from './support/dates';
import { expect, openApp, test, type TestAccount } from './support/fixtures';
import { extractPdfText, waitForDownload } from './support/pdf';

/** Starts the app again, so that what follows is read from the server. */
async function openSupervision(page: Page, account: TestAccount) {
  await openApp(page, account);
  await selectTab(page, 'Supervision');
}

async function saveForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Back')).toBeVisible();
}

async function confirmDeletion(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'DELETE');
  await getButton(page, 'Delete').click();
  expect((await response).status()).toBe(204);
}

function createCase(account: TestAccount) {
  return account.callApi('POST', '/supervision-cases', { id: randomUUID(), alias: 'Ipê' });
}

function createGroup(account: TestAccount) {
  const members = ['Paula Rezende', 'Diego Martins'];
  return account.callApi('POST', '/supervision-groups', { id: randomUUID(), name: 'Adult clinic', members });
}

test.describe('a case', () => {
  async function openCase(page: Page, account: TestAccount) {
    await createCase(account);
    await openSupervision(page, account);
    await getButton(page, /^Ipê/).click();
  }

  test('is created', async ({ page, account }) => {
    await openSupervision(page, account);

    await getButton(page, 'Add your first case').click();
    await getField(page, 'Alias').fill('Ipê');
    await getField(page, 'Summary').fill('Anxiety at work.');
    await saveForm(page);

    await openSupervision(page, account);
    await expect(getButton(page, /^Ipê.*Anxiety at work/)).toBeVisible();
  });

  test('is edited', async ({ page, account }) => {
    await openCase(page, account);

    await getButton(page, 'Edit case').click();
    await getField(page, 'Alias').fill('Jatobá');
    await saveForm(page);

    await openSupervision(page, account);
    await expect(getButton(page, /^Jatobá/)).toBeVisible();
  });

  test('is deleted', async ({ page, account }) => {
    await openCase(page, account);

    await confirmDeletion(page, 'Delete case');

    await expect(getText(page, 'No cases yet')).toBeVisible();
  });

  test('warns of a phone number in its text', async ({ page, account }) => {
    await openCase(page, account);
    await getButton(page, 'Edit case').click();

    await getField(page, 'Summary').fill('Contact: (11) 98765-4321.');

    await expect(getText(page, /seems to hold a phone number/)).toBeVisible();
  });
});

test.describe('an opinion', () => {
  async function openOpinion(page: Page, account: TestAccount) {
    await account.callApi('POST', '/opinions', {
      id: randomUUID(),
      case: (await createCase(account)).id,
      date: '2026-11-03',
      body: 'First reading.',
    });
    await openSupervision(page, account);
    await getButton(page, /^Ipê/).click();
    await getButton(page, /^Opinion 1/).click();
  }

  test('is created', async ({ page, account }) => {
    await createCase(account);
    await openSupervision(page, account);
    await getButton(page, 'Opinions').click();

    await getButton(page, 'Write your first opinion').click();
    await getButton(page, /^Ipê/).click();
    await getField(page, 'Opinion').fill('First reading.');
    await saveForm(page);

    await openSupervision(page, account);
    await expect(getButton(page, /^Ipê.*1 opinion/)).toBeVisible();
  });

  test('is edited', async ({ page, account }) => {
    await openOpinion(page, account);

    await getButton(page, 'Edit opinion').click();
    await getField(page, 'Opinion').fill('Revisit the contract.');
    await saveForm(page);

    await openSupervision(page, account);
    await getButton(page, /^Ipê/).click();
    await expect(getButton(page, /^Opinion 1.*Revisit the contract/)).toBeVisible();
  });

  test('is deleted', async ({ page, account }) => {
    await openOpinion(page, account);

    await confirmDeletion(page, 'Delete opinion');

    await expect(getText(page, 'No opinions yet')).toBeVisible();
  });

  test('exports to PDF', async ({ page, account }) => {
    await openOpinion(page, account);

    const pdfPath = await waitForDownload(page, () => getButton(page, 'Share PDF').click());

    expect(extractPdfText(pdfPath)).toMatch(/Ipê November 3, 2026 First reading\./);
  });
});

test.describe('a group', () => {
  async function openGroups(page: Page, account: TestAccount) {
    await openSupervision(page, account);
    await getButton(page, 'Groups').click();
  }

  async function openGroup(page: Page, account: TestAccount) {
    await createGroup(account);
    await openGroups(page, account);
    await getButton(page, /^Adult clinic/).click();
  }

  test('is created', async ({ page, account }) => {
    await openGroups(page, account);

    await getButton(page, 'Create your first group').click();
    await getField(page, 'Group name').fill('Adult clinic');
    await getButton(page, 'Add a member').click();
    await getField(page, 'Member 1').fill('Paula Rezende');
    await saveForm(page);

    await openGroups(page, account);
    await expect(getButton(page, /^Adult clinic.*1 member.*Paula Rezende$/)).toBeVisible();
  });

  test('is edited', async ({ page, account }) => {
    await openGroup(page, account);

    await getButton(page, 'Edit group').click();
    await getButton(page, 'Remove member 1').click();
    await saveForm(page);

    await openGroups(page, account);
    await expect(getButton(page, /^Adult clinic.*1 member.*Diego Martins$/)).toBeVisible();
  });

  test('is deleted', async ({ page, account }) => {
    await openGroup(page, account);

    await confirmDeletion(page, 'Delete group');

    await expect(getText(page, 'No groups yet')).toBeVisible();
  });

  test('lists its new meeting', async ({ page, account }) => {
    await openGroup(page, account);

    await getButton(page, 'New meeting').click();
    await pickDateTime(page, 'Date', getLocalDate(getInstantInHours(72)));
    await pickDateTime(page, 'Time', '19:30');
    await saveForm(page);
    await getButton(page, 'Back').click();

    await expect(getButton(page, /19:30 · Adult clinic/)).toBeVisible();
  });
});

test.describe('a meeting', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.callApi('POST', '/meetings', { id: randomUUID(), date: getInstantInHours(72) });
    await openSupervision(page, account);
    await getButton(page, /^Next meeting/i).click();
  });

  test('is edited', async ({ page, account }) => {
    await getButton(page, 'Write notes').click();
    await getField(page, 'Notes').fill('Paula presents a case.');
    await saveForm(page);

    await openSupervision(page, account);
    await expect(getButton(page, /^Next meeting.*Paula presents/i)).toBeVisible();
  });

  test('is deleted', async ({ page }) => {
    await confirmDeletion(page, 'Delete meeting');

    await expect(getText(page, 'No meeting scheduled')).toBeVisible();
  });
});

test('a draft survives a restart', async ({ page, account }) => {
  await openSupervision(page, account);
  await getButton(page, 'Add your first case').click();
  await getField(page, 'Summary').fill('Half a thought');
  await getButton(page, 'Close').click();

  await openSupervision(page, account);
  await getButton(page, 'Add your first case').click();

  await expect(getField(page, 'Summary')).toHaveValue('Half a thought');
});
