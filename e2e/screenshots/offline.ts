import { getButton } from '../support/actions';
import { openApp } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

test('refused write', async ({ page, context, account, t, captureScreen }) => {
  const patient = await account.createPatient();
  await openApp(page, account);
  await getButton(page, t('agenda:empty.book')).click();
  await context.setOffline(true);
  await getButton(page, new RegExp(`^${t('patients:patient')}:`)).click();
  await getButton(page, /Marina/).click();
  await page.getByRole('radio', { name: t('scheduling:rules.weekly'), exact: true }).click();
  await getButton(page, t('agenda:form.book', { count: 10 })).click();
  await getButton(page, /Marina/)
    .first()
    .waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('offline-agenda');

  await account.callApi('POST', `/patients/${patient.id}/archive`, { cancels_future_sessions: false });
  await context.setOffline(false);
  await getButton(page, t('sync.refused', { count: 1 })).click();
  await captureScreen('offline-refused');
  await getButton(page, t('actions.discard')).click();
  await captureScreen('offline-discard');
  await getButton(page, t('actions.discard')).click();
  await captureScreen('offline-nothing-refused');
});
