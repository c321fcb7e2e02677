import type { Page } from '@playwright/test';

import { getButton, getText } from '../support/actions';
import { getInstantInHours, HOUR_MS } from '../support/dates';
import { openApp, type TestAccount } from '../support/fixtures';
import { LONG_NAME, test } from '../support/screenshotFixtures';

const METER_FILL_MS = 4500;
const NO_DRAFT = { transcript: '', summary: null };
const SERVER_STATES = {
  transcribing: { ...NO_DRAFT, state: 'transcribing' },
  transcription_failed: {
    ...NO_DRAFT,
    state: 'failed',
    failure_reason: 'transcription_failed',
    next_attempt_at: getInstantInHours(0.5),
  },
  summarizing: { state: 'summarizing', summary: null },
  summary_failed: { state: 'failed', failure_reason: 'summary_failed', summary: null },
  no_speech: { ...NO_DRAFT, state: 'discarded', failure_reason: 'no_speech' },
  lost: { ...NO_DRAFT, state: 'discarded', failure_reason: 'transcription_failed' },
};

/** The fake microphone only beeps, so the meter is given the varying level of a voice. */
function simulateVoiceLevels() {
  AnalyserNode.prototype.getFloatTimeDomainData = (samples) =>
    void samples.fill(10 ** (-2.6 * Math.random()));
}

async function openAgendaWithSessions(page: Page, account: TestAccount, patientFields = {}) {
  const patient = await account.createPatient(patientFields);
  const nextPatient = await account.createPatient({ name: 'Rafael Nogueira' });
  await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  await account.createSession({ patient: nextPatient.id, start: getInstantInHours(1) });
  await page.addInitScript(simulateVoiceLevels);
  await page.clock.install();
  await openApp(page, account);
  await getText(page, patient.name).waitFor();
}

test('recorder', async ({ page, context, account, t, captureScreen }) => {
  await context.grantPermissions(['microphone']);
  await openAgendaWithSessions(page, account);
  await getButton(page, t('recordings:start')).click();
  await getButton(page, t('recordings:consent.confirm')).waitFor();
  await captureScreen('recordings-consent');
  await getButton(page, t('recordings:consent.confirm')).click();
  await page.getByRole('timer').waitFor();
  await page.clock.setSystemTime(Date.now() + 0.535 * HOUR_MS);
  await page.waitForTimeout(METER_FILL_MS);
  await captureScreen('recordings-recorder');
  await getButton(page, t('recordings:recorder.minimize')).click();
  await captureScreen('recordings-bar');
  await getButton(page, new RegExp(`· ${t('recordings:backToRecording')}`)).click();
  await page.clock.setSystemTime(Date.now() + 1.4 * HOUR_MS);
  await getButton(page, t('recordings:recorder.pause')).click();
  await captureScreen('recordings-paused');
  await context.setOffline(true);
  await getButton(page, t('recordings:recorder.stop')).click();
  await captureScreen('recordings-cut');
  await getButton(page, t('recordings:cut.confirm')).click();
  await captureScreen('recordings-offline');
});

test('interrupted recording', async ({ page, context, account, t, captureScreen }) => {
  await context.grantPermissions(['microphone']);
  await openAgendaWithSessions(page, account, { name: LONG_NAME, recording_consent_date: '2026-03-30' });
  await getButton(page, t('recordings:start')).click();
  await page.waitForTimeout(METER_FILL_MS);
  await captureScreen('recordings-long-name');
  await page.reload();
  await getButton(page, t('recordings:banner.unsent', { count: 1 })).click();
  await captureScreen('recordings-recovered');
  const patient = (await account.callApi('GET', '/patients')).find(({ name }) => name === LONG_NAME);
  await account.callApi('PATCH', `/patients/${patient.id}`, { recording_consent_date: null });
  await getButton(page, t('recordings:confirmation.send')).click();
  await getButton(page, t('actions.retry')).waitFor();
  await captureScreen('recordings-refused');
});

test('denied microphone', async ({ page, context, account, t, captureScreen }) => {
  await context.grantPermissions([]);
  await openAgendaWithSessions(page, account);
  await getButton(page, t('recordings:start')).click();
  await getButton(page, t('recordings:permission.openSettings')).waitFor();
  await captureScreen('recordings-permission');
});

test('summary review', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, t('recordings:banner.drafts', { count: 1 })).click();
  await getButton(page, t('recordings:review.approve')).waitFor();
  await captureScreen('recordings-review');
  await page.getByRole('radio', { name: t('recordings:review.transcript') }).click();
  await captureScreen('recordings-transcript');
});

// The dev stand-ins never fail, so these states come from intercepted responses.
test('processing states', async ({ page, account, t, captureScreen }) => {
  const patient = await account.createPatient();
  const session = await account.createSession({ patient: patient.id, start: getInstantInHours(0) });
  const recordings = Object.entries(SERVER_STATES).map(([id, fields]) => ({
    id,
    session: session.id,
    session_start: session.start,
    patient: patient.id,
    duration_seconds: 2880,
    failure_reason: '',
    next_attempt_at: null,
    note: null,
    transcript: 'Como foi a sua semana?',
    ...fields,
  }));
  const readyRecording = { ...recordings[0], id: 'ready', state: 'ready' };
  const overview = { is_transcription_available: true, recordings: [readyRecording, ...recordings] };
  await page.route('**/recordings/*', (route) =>
    route.fulfill({ json: recordings.find(({ id }) => route.request().url().endsWith(id)) ?? overview }),
  );
  await openApp(page, account);
  await getButton(page, t('recordings:banner.drafts', { count: 2 })).click();
  await captureScreen('recordings-pending');
  await getButton(page, t('actions.back')).click();
  await getButton(page, /Marina Albuquerque/).click();
  await captureScreen('recordings-session');
  for (const { id } of recordings) {
    await getButton(page, new RegExp(`^${t(`recordings:states.${id}`)}`)).click();
    await captureScreen(`recordings-${id}`);
    await getButton(page, t('actions.back')).click();
  }
});
