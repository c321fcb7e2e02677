import { getButton, getField, selectTab } from '../support/actions';
import { openApp } from '../support/fixtures';
import { LONG_NAME, test } from '../support/screenshotFixtures';

test('patient list', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.patients'));
  await captureScreen('patients');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('patients-no-results');
  await page.getByRole('searchbox').fill('marina');
  await getButton(page, /Marina Albuquerque/).click();
  await getButton(page, t('actions.more')).click();
  await captureScreen('patients-record-menu');
  await getButton(page, t('patientRecord:menu.archive')).click();
  await captureScreen('patients-archive');
});

test('patient form', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp('empty@example.com');
  await selectTab(page, t('tabs.patients'));
  await captureScreen('patients-empty');
  await getButton(page, t('patients:addFirst')).click();
  await getField(page, t('patients:fields.cpf')).fill('12345678900');
  await getButton(page, t('patientRecord:form.add')).click();
  await captureScreen('patients-form-errors');
});

test('offline edit of a long name', async ({ page, context, account, t, captureScreen }) => {
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, t('tabs.patients'));
  await getButton(page, /Marina/).click();
  await context.setOffline(true);
  await getButton(page, t('actions.more')).click();
  await getButton(page, new RegExp(t('patientRecord:menu.edit'))).click();
  await getField(page, t('patients:fields.name')).fill(LONG_NAME);
  await getButton(page, t('actions.save')).click();
  await captureScreen('patients-record-long-name');
  await getButton(page, t('actions.back')).click();
  await captureScreen('patients-offline');
});
