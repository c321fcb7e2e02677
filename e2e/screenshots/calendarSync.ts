import { getButton, getText, selectTab } from '../support/actions';
import { answerConsent, openGoogleCalendar, submitCalendarAction } from '../support/calendar';
import { getInstantInHours } from '../support/dates';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

test('calendar sync', async ({ page, account, t, captureScreen }) => {
  for (const [index, name] of ['Marina Albuquerque', 'Rafael Nogueira', 'Luíza Carvalho'].entries()) {
    const patient = await account.createPatient({ name });
    await account.createSession({ patient: patient.id, start: getInstantInHours(72 + index) });
  }
  await openApp(page, account);
  await selectTab(page, t('tabs.settings'));
  await getButton(page, new RegExp(`^${t('settings:rows.CalendarSync')}`)).click();
  await captureScreen('calendar-disconnected');
  await answerConsent(page, 'Cancel');
  await page.getByRole('alert').waitFor();
  await captureScreen('calendar-refused');
  await answerConsent(page, 'Allow');
  await getText(page, t('calendarSync:card.states.current')).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('calendar-connected');
  await getButton(page, t('calendarSync:disconnection.action')).click();
  await captureScreen('calendar-disconnection');
  await getButton(page, t('actions.cancel')).click();

  const calendar = await openGoogleCalendar(page, account);
  await submitCalendarAction(calendar, 'Delete');
  await submitCalendarAction(calendar, 'Make all-day');
  await submitCalendarAction(calendar, 'Start outage');
  await getButton(page, t('calendarSync:syncNow')).click();
  await getText(page, t('calendarSync:problems.unavailable')).scrollIntoViewIfNeeded();
  await captureScreen('calendar-outage');
  await submitCalendarAction(calendar, 'End outage');
  await getButton(page, t('calendarSync:syncNow')).click();
  await getText(page, t('calendarSync:card.states.current')).waitFor();

  await submitCalendarAction(calendar, 'Revoke access');
  await getButton(page, t('calendarSync:syncNow')).click();
  await getText(page, t('calendarSync:losses.revoked')).scrollIntoViewIfNeeded();
  await captureScreen('calendar-revoked');
  await getButton(page, t('actions.back')).click();
  await selectTab(page, t('tabs.agenda'));
  await captureScreen('calendar-agenda-banner');
  await getButton(page, t('notifications:open', { count: 3 })).click();
  await captureScreen('calendar-notifications');
  await page.goto(calendar.url());
  await captureScreen('calendar-dev-page');
});
