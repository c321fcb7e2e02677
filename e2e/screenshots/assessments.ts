import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, openAgendaDate, openRecord } from '../support/actions';
import { getInstantInHours } from '../support/dates';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

function openAssessments(page: Page, t: (key: string) => string, patientName: string) {
  return openRecord(page, patientName, t('patientRecord:tabs.assessments'));
}

/** Spreads `score` over the ten items of the K10. */
function buildK10Answers(score: number) {
  return Object.fromEntries(
    Array.from({ length: 10 }, (_, index) => [index + 1, Math.floor((score + index) / 10)]),
  );
}

test('results', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openAssessments(page, t, 'Thiago');
  await captureScreen('assessments-one-result');
  await getButton(page, t('actions.back')).click();
  await openAssessments(page, t, 'Marina');
  await captureScreen('assessments');
  await getButton(page, /^8 (of|de) 27/).click();
  await captureScreen('assessments-result');
});

test('fifty results', async ({ page, account, t, captureScreen }) => {
  const patient = await account.createPatient();
  for (let index = 0; index < 50; index++) {
    await account.callApi('POST', '/assessment-results', {
      id: randomUUID(),
      patient: patient.id,
      scale_id: 'k10',
      answers: buildK10Answers(Math.round(14 + index / 2 + 3 * Math.sin(index / 2))),
      taken_at: getInstantInHours(-24 * (7 * index + (index > 20 ? 45 : 0))),
    });
  }
  await openApp(page, account);
  await openAssessments(page, t, 'Marina');
  await captureScreen('assessments-fifty-results');
});

test('risk flag', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await openAssessments(page, t, 'Ana Beatriz');
  await captureScreen('assessments-risk-flag');
  await getButton(page, t('assessments:risk.banner', { count: 1 })).click();
  await captureScreen('assessments-risk-sheet');
  await getButton(page, t('actions.close')).click();
  await getButton(page, /^13 (of|de) 27/).click();
  await getButton(page, t('assessments:result.delete')).scrollIntoViewIfNeeded();
  await captureScreen('assessments-result-answers');
});

test('plan lock', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp('basic@example.com');
  await openAssessments(page, t, 'Marina');
  await captureScreen('assessments-locked');
});

test('in person', async ({ page, context, account, t, captureScreen }) => {
  await account.createPatient();
  await openApp(page, account);
  await openAssessments(page, t, 'Marina');
  await captureScreen('assessments-empty');
  await getButton(page, t('assessments:tab.apply')).click();
  await captureScreen('assessments-picker');
  await context.setOffline(true);
  await getButton(page, t('assessments:picker.inPerson')).click();
  await captureScreen('assessments-in-person-introduction');
  await getButton(page, t('assessments:inPerson.start')).click();
  await page.getByRole('radio').nth(1).click();
  await captureScreen('assessments-in-person-question');
  for (let index = 0; index < 9; index++) {
    await page.getByRole('radio').nth(1).click();
    await getButton(page, t('assessments:inPerson.next')).click();
  }
  await getButton(page, t('assessments:inPerson.finish')).click();
  await captureScreen('assessments-in-person-completed');
  await getButton(page, t('assessments:exit.button')).click();
  await captureScreen('assessments-in-person-exit');
  await getButton(page, t('assessments:exit.confirm', { name: 'Helena' })).click();
  await captureScreen('assessments-offline');
});

test('patient page', async ({ page, account, captureScreen }) => {
  const patient = await account.createPatient();
  const body = { id: randomUUID(), patient: patient.id, scale_id: 'phq9', sends_on_whatsapp: false };
  await page.goto((await account.callApi('POST', '/assessments/invitations', body)).url);
  for (const question of await page.getByRole('group').all()) {
    await question.getByRole('radio').nth(1).check();
  }
  await captureScreen('assessments-page-form');
  await page.getByRole('button').click();
  await captureScreen('assessments-page-submitted');
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(72) });
  await openApp(page, account);
  await openAgendaDate(page, session.start);
  await captureScreen('assessments-risk-agenda');
});
