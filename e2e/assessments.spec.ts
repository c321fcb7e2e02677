import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getText, openAgendaDate, openRecord } from './support/actions';
import { getInstantInHours } from './support/dates';
import { createAccount, expect, openApp, test, type TestAccount } from './support/fixtures';
import { openPatientPage, openWhatsAppLink } from './support/patientPages';

const GAD7_ANSWERS = { 1: 2, 2: 2, 3: 2, 4: 2, 5: 2, 6: 1, 7: 1 };

function buildResultBody(patientId: string) {
  return {
    id: randomUUID(),
    patient: patientId,
    scale_id: 'gad7',
    answers: GAD7_ANSWERS,
    taken_at: getInstantInHours(-240),
  };
}

async function answerGad7InPerson(page: Page) {
  await getButton(page, 'Apply a scale').click();
  await page.getByRole('radio', { name: /^GAD-7/ }).click();
  await getButton(page, 'Fill in person').click();
  await getButton(page, 'Start').click();
  for (const itemId of Object.keys(GAD7_ANSWERS)) {
    await expect(getText(page, `Question ${itemId} of 7`)).toBeVisible();
    await page.getByRole('radio', { name: 'Several days' }).click();
    await getButton(page, /^(Next|Finish)$/).click();
  }
  await expect(getText(page, /hand the phone back to Helena/)).toBeVisible();
}

/** Answers "Several days" to items 1 to 8. */
async function submitPhq9Page(linkPage: Page, item9Answer: string) {
  for (const [index, answer] of [...Array(8).fill('Several days'), item9Answer].entries()) {
    await linkPage.getByRole('group').nth(index).getByLabel(answer).check();
  }
  await getButton(linkPage, 'Send my answers').click();
  await expect(getText(linkPage, 'Thank you')).toBeVisible();
}

async function openPhq9Link(page: Page, account: TestAccount, patientId: string) {
  const body = { id: randomUUID(), patient: patientId, scale_id: 'phq9', sends_on_whatsapp: false };
  const { url } = await account.callApi('POST', '/assessments/invitations', body);
  return openPatientPage(page, url);
}

test('the Basic plan shows the lock', async ({ page, request }) => {
  const account = await createAccount(request, { plan: 'basic' });
  await account.createPatient();
  await openApp(page, account);

  await openRecord(page, 'Marina', 'Assessments');

  await expect(getText(page, 'Part of the Performance plan')).toBeVisible();
});

test('the API refuses a result on the Basic plan', async ({ request }) => {
  const account = await createAccount(request, { plan: 'basic' });
  const patient = await account.createPatient();

  const response = await request.post('/assessment-results', {
    data: buildResultBody(patient.id),
    headers: { Authorization: `Token ${account.token}` },
  });

  expect(response.status()).toBe(403);
});

test('a scale sent on WhatsApp appears scored without a refresh', async ({ page, account }) => {
  const patient = await account.createPatient();
  await openApp(page, account);
  await openRecord(page, 'Marina', 'Assessments');
  await getButton(page, 'Apply a scale').click();
  await getButton(page, 'Send a link').click();
  await getButton(page, /WhatsApp/).click();
  await expect(getButton(page, /^PHQ-9.*Sent/)).toBeVisible();

  const linkPage = await openWhatsAppLink(page, patient.phone);
  await submitPhq9Page(linkPage, 'Not at all');

  await expect(getButton(page, /^8 of 27.*by link.*Mild/)).toBeVisible();
});

test('a scale filled in person shows the change since the last result', async ({ page, account }) => {
  const patient = await account.createPatient();
  await account.callApi('POST', '/assessment-results', buildResultBody(patient.id));
  await openApp(page, account);
  await openRecord(page, 'Marina', 'Assessments');

  await answerGad7InPerson(page);
  await getButton(page, 'Leave the questionnaire').click();
  await getButton(page, 'I am Helena, leave').click();

  await expect(getText(page, '−5 points')).toBeVisible();
});

test('a scale filled offline is scored once the connection returns', async ({ page, context, account }) => {
  await account.createPatient();
  await openApp(page, account);
  await openRecord(page, 'Marina', 'Assessments');
  await expect(getText(page, 'No results yet')).toBeVisible();
  await context.setOffline(true);
  await answerGad7InPerson(page);
  await getButton(page, 'Leave the questionnaire').click();
  await getButton(page, 'I am Helena, leave').click();
  await expect(getText(page, 'pending sync')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, /^7 of 21/)).toBeVisible();
});

test('a positive item 9 flags the next session until it is acknowledged', async ({ page, account }) => {
  const patient = await account.createPatient();
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(72) });
  await openApp(page, account);
  await openAgendaDate(page, session.start);
  const linkPage = await openPhq9Link(page, account, patient.id);

  await submitPhq9Page(linkPage, 'Several days');
  await expect(linkPage.getByRole('link', { name: 'Call CVV 188' })).toBeVisible();
  await getButton(page, /Marina.*Risk flag/).click();
  await getButton(page, 'An answer indicates risk').click();
  await expect(getText(page, /better off dead/)).toBeVisible();
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Marina/)).not.toContainText('Risk flag');
  await expect.poll(() => account.callApi('GET', '/risk-flags')).toEqual([]);
});

test('the urgent notification opens the flagged record', async ({ page, account }) => {
  const patient = await account.createPatient();
  await submitPhq9Page(await openPhq9Link(page, account, patient.id), 'Nearly every day');
  await openApp(page, account);

  await getButton(page, /^Notifications/).click();
  await getButton(page, /An answer needs your attention/).click();

  await expect(getButton(page, 'An answer indicates risk')).toBeVisible();
});

test.describe('while a session is being recorded', () => {
  test.use({ permissions: ['microphone'] });

  test('the recording bar does not lead out of the questionnaire', async ({ page, account }) => {
    const patient = await account.createPatient();
    await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
    await openApp(page, account);
    await getButton(page, 'Start recording').click();
    await getButton(page, 'I have written consent').click();
    await getButton(page, 'Keep recording and go back').click();
    await openRecord(page, 'Marina', 'Assessments');
    await answerGad7InPerson(page);

    await getButton(page, /Back to the recording/).click();
    await getButton(page, 'Leave the questionnaire').click();

    await expect(getText(page, 'Only Helena can leave this screen')).toBeVisible();
  });
});
