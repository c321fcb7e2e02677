import { getButton, getField, selectTab } from '../support/actions';
import { test } from '../support/screenshotFixtures';

test('sign-in and app lock', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await getField(page, t('accounts:signIn.email')).fill('inactive@example.com');
  await getField(page, t('accounts:signIn.password')).fill('enquadre-dev');
  await getButton(page, t('accounts:signIn.submit')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-inactive');
  await getField(page, t('accounts:signIn.email')).fill('helena@example.com');
  await getButton(page, t('accounts:signIn.submit')).click();
  await getButton(page, t('accounts:lock.accept')).waitFor();
  await captureScreen('sign-in-lock-offer');
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, t('accounts:lock.accept')).click();
  await selectTab(page, t('tabs.settings'));
  await page.reload();
  await getButton(page, t('accounts:lock.unlock')).waitFor();
  await captureScreen('sign-in-locked');
});

test('settings', async ({ page, t, captureScreen, openSeededApp }) => {
  await openSeededApp();
  await selectTab(page, t('tabs.settings'));
  await captureScreen('settings');
  await getButton(page, /helena@example.com/).click();
  await captureScreen('settings-profile');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('settings:rows.ReminderTemplate')).click();
  await captureScreen('settings-reminder');
  await getButton(page, t('actions.close')).click();
  await getButton(page, t('settings:signOut.action')).click();
  await captureScreen('settings-sign-out');
});
