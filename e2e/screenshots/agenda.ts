import { getButton } from '../support/actions';
import { test } from '../support/screenshotFixtures';

test('agenda', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, t('agenda:filters.all')).waitFor();
  await captureScreen('agenda-day');
  await page.getByRole('radio', { name: t('agenda:filters.week') }).click();
  await captureScreen('agenda-week');
  await getButton(page, t('agenda:filters.all')).click();
  await captureScreen('agenda-filter');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('agenda:monthPicker.title')).click();
  await captureScreen('agenda-month-picker');
  await getButton(page, t('agenda:monthPicker.timeOff')).click();
  await captureScreen('agenda-time-off');
});

test('agenda of a new account', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp('empty@example.com');
  await getButton(page, t('patients:addFirst')).waitFor();
  await captureScreen('agenda-empty');
});

test('unresolved sessions', async ({ page, t, captureScreen, openSeededApp }) => {
  const callApi = await openSeededApp();
  const count = (await callApi('GET', '/sessions/unresolved')).total_count;
  await getButton(page, t('agenda:unresolved.banner', { count })).click();
  await captureScreen('agenda-unresolved');
});

test('session detail', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  let filterLabel = t('agenda:filters.all');
  for (const status of ['confirmed', 'reschedule_requested', 'not_delivered', 'done']) {
    const statusLabel = t(`scheduling:statuses.${status}`);
    await getButton(page, new RegExp(`^${filterLabel}$`, 'i')).click();
    await getButton(page, new RegExp(`^${statusLabel}$`, 'i')).click();
    await getButton(page, new RegExp(`.+${statusLabel}.+`))
      .first()
      .click();
    await captureScreen(`session-${status}`);
    await getButton(page, t('actions.back')).click();
    filterLabel = statusLabel;
  }
});

test('session form', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, t('agenda:newSession')).click();
  await getButton(page, t('agenda:form.book', { count: 1 })).click();
  await captureScreen('session-form-errors');
  await getButton(page, new RegExp(`^${t('patients:patient')}:`)).click();
  await captureScreen('session-form-patient-picker');
  await getButton(page, /Bento Figueiredo/).click();
  await page.getByRole('radio', { name: t('scheduling:rules.weekly'), exact: true }).click();
  await captureScreen('session-form');
  await page.getByRole('switch', { name: t('agenda:renewal.label') }).click();
  await captureScreen('session-form-series');
});

test('notifications', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, new RegExp(`^${t('notifications:title')}`)).click();
  await captureScreen('notifications');
});
