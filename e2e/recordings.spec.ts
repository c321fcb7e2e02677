import { existsSync, readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { getButton, getField, getText } from './support/actions';
import { getInstantInHours } from './support/dates';
import { expect, openApp, test, type TestAccount } from './support/fixtures';

async function openAgendaWithSession(page: Page, account: TestAccount) {
  const patient = await account.createPatient();
  await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  await openApp(page, account);
  await getText(page, patient.name).waitFor();
}

async function recordFourSeconds(page: Page) {
  await getButton(page, 'Start recording').click();
  await getButton(page, 'I have written consent').click();
  await page.getByRole('timer', { name: /00:(0[4-9]|[1-5]\d)/ }).waitFor();
}

function listServerFiles(account: TestAccount) {
  const directory = `server/var/e2e-media/${account.id}`;
  return existsSync(directory) ? readdirSync(directory) : [];
}

function listDeviceFiles(page: Page) {
  return page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));
}

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('an approved summary leaves only a note', async ({ page, account }) => {
    await openAgendaWithSession(page, account);
    await recordFourSeconds(page);

    await getButton(page, 'Stop').click();
    await expect(getField(page, 'Main complaint')).toHaveValue(/^\[Sample\]/);
    const [{ id }] = (await account.callApi('GET', '/recordings/overview')).recordings;
    await getField(page, 'Treatment plan').fill('Start gradual exposure.');
    const approval = page.waitForResponse(`**/recordings/${id}/approval`);
    await getButton(page, 'Approve and save to the record').click();

    const { note: noteId } = await (await approval).json();
    expect(await account.callApi('GET', `/notes/${noteId}`)).toMatchObject({
      complaint: expect.stringContaining('Anxiety'),
      content: expect.stringContaining('two attacks'),
      observations: expect.stringContaining('Identified'),
      plan: 'Start gradual exposure.',
      ai_generated: true,
    });
    expect(listServerFiles(account)).toEqual([]);
    expect(await listDeviceFiles(page)).toEqual([]);
  });

  test('a recording made offline is sent when the connection returns', async ({ page, context, account }) => {
    await openAgendaWithSession(page, account);
    await context.setOffline(true);
    await recordFourSeconds(page);
    await getButton(page, 'Stop').click();
    await expect.poll(() => listDeviceFiles(page)).toEqual([expect.stringMatching(/\.encrypted$/)]);
    await getButton(page, 'Review later').click();

    await context.setOffline(false);

    await expect(getButton(page, '1 summary to review')).toBeVisible();
  });

  test('a recording that a crash interrupted is offered at the next start', async ({ page, account }) => {
    await openAgendaWithSession(page, account);
    await recordFourSeconds(page);

    await page.reload();
    await getButton(page, /1 recording was not sent/).click();
    await getButton(page, 'Send and transcribe').click();

    await expect(getField(page, 'Main complaint')).toHaveValue(/^\[Sample\]/);
  });
});

test('a denied microphone gives the settings link instead of a recording', async ({
  page,
  context,
  account,
}) => {
  await context.grantPermissions([]);
  await openAgendaWithSession(page, account);

  await getButton(page, 'Start recording').click();

  await expect(getText(page, /needs the microphone/)).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  expect((await account.callApi('GET', '/recordings/overview')).recordings).toEqual([]);
  expect(await listDeviceFiles(page)).toEqual([]);
});
