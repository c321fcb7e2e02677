import { getButton, getField, getText, pickDateTime } from '../support/actions';
import { getLocalDate } from '../support/dates';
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

test('agenda on a holiday', async ({ page, t, captureScreen, openSeededApp }) => {
  const holiday = { date: getLocalDate(Date.now()), name: 'Tiradentes', is_optional: false };
  await page.route('**/holidays?*', (route) => route.fulfill({ json: [holiday] }));
  await openSeededApp();
  await getText(page, holiday.name).waitFor();
  await captureScreen('agenda-holiday');
});

test('agenda that does not load', async ({ page, t, captureScreen, openSeededApp }) => {
  const { promise: responseGate, resolve: sendResponses } = Promise.withResolvers<void>();
  await page.route('**/sessions?*', (route) => responseGate.then(() => route.fulfill({ status: 500 })));
  await openSeededApp();
  await getButton(page, t('agenda:filters.all')).waitFor();
  await captureScreen('agenda-loading', { isLoading: true });
  sendResponses();
  await captureScreen('agenda-load-error');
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
  await pickDateTime(page, t('scheduling:fields.time'), '10:30');
  await page.getByRole('switch', { name: t('agenda:form.skipHolidays') }).click();
  await getText(page, t('agenda:renewal.description')).evaluate((text) => text.scrollIntoView());
  await captureScreen('session-form-series');
});

test('session edit', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, /Marina Albuquerque/)
    .first()
    .click();
  await getText(page, t('agenda:renewal.description')).scrollIntoViewIfNeeded();
  await captureScreen('session-reminder-log');
  await getButton(page, t('agenda:detail.edit')).click();
  await getField(page, t('scheduling:fields.duration')).fill('80');
  await getText(page, /Thiago Sampaio/)
    .last()
    .waitFor();
  await captureScreen('session-edit');
  await getButton(page, t('actions.save')).click();
  await captureScreen('session-edit-following');
});

test('development pages', async ({ page, captureScreen }) => {
  await page.goto('/dev');
  await captureScreen('dev-index');
  await page.goto('/dev/whatsapp');
  await captureScreen('dev-whatsapp');
});

test('notifications', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await getButton(page, new RegExp(`^${t('notifications:title')}`)).click();
  await captureScreen('notifications');
});
