import { getButton, getField, selectTab } from '../support/actions';
import { openApp } from '../support/fixtures';
import { waitForPasswordLink } from '../support/mail';
import { test } from '../support/screenshotFixtures';

test('password reset', async ({ page, request, account, t, captureScreen }) => {
  await page.goto('/');
  await getField(page, t('accounts:signIn.email')).fill('inactive@example.com');
  await getField(page, t('accounts:signIn.password')).fill(account.password);
  await getButton(page, t('accounts:signIn.submit')).click();
  await getButton(page, t('accounts:signIn.openMyData')).waitFor();
  await captureScreen('account-sign-in-lapsed');
  await getButton(page, t('accounts:signIn.resetPassword')).click();
  await getField(page, t('accounts:reset.email')).fill(account.email);
  await captureScreen('account-reset');
  await getButton(page, t('accounts:reset.submit')).click();
  const link = await waitForPasswordLink(request, account.email);
  await captureScreen('account-reset-sent');

  await page.goto(link);
  for (const [password, name] of [
    ['short', 'account-web-password-error'],
    ['a quiet consulting room', 'account-web-password-saved'],
  ] as const) {
    await page.locator('[name=new_password1]').fill(password);
    await page.locator('[name=new_password2]').fill(password);
    await page.getByRole('button').click();
    await captureScreen(name);
  }
  await page.goto(link);
  await captureScreen('account-web-password-link-used');
  await page.getByRole('link').click();
  await captureScreen('account-web-reset');
  await page.context().clearCookies();
  await page.getByRole('textbox').fill(account.email);
  await page.getByRole('button').click();
  await captureScreen('account-web-error');
});

test('checklist, password and privacy', async ({ page, account, t, captureScreen }) => {
  await openApp(page, account);
  await getButton(page, new RegExp(t('accountData:setup.profile'))).waitFor();
  await captureScreen('account-checklist');
  await selectTab(page, t('tabs.settings'));
  await getButton(page, t('settings:rows.Privacy')).click();
  await captureScreen('account-privacy');
  await getButton(page, t('accountData:privacy.choices.export')).scrollIntoViewIfNeeded();
  await captureScreen('account-privacy-end');
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('settings:rows.ChangePassword')).click();
  await getField(page, t('accountData:password.current')).fill(account.password);
  await captureScreen('account-password');
});

test('export', async ({ page, account, t, captureScreen }) => {
  async function openExport() {
    await openApp(page, account);
    await selectTab(page, t('tabs.settings'));
    await getButton(page, t('settings:rows.AccountExport')).click();
  }

  await account.createPatient();
  await openExport();
  await captureScreen('account-export');
  await getButton(page, t('accountData:export.start')).click();
  await getField(page, t('accountData:passwordPrompt.label')).fill('wrong');
  await getButton(page, t('accountData:export.confirm')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('account-export-password');
  await getField(page, t('accountData:passwordPrompt.label')).fill(account.password);
  await getButton(page, t('accountData:export.confirm')).click();
  await getButton(page, t('accountData:export.download')).waitFor();
  await captureScreen('account-export-ready');

  // A real export of this size ends too soon to be captured.
  const runningExport = { state: 'running', progress_percent: 62, byte_count: null, expires_at: null };
  await page.route('**/account-export', (route) => route.fulfill({ json: { export: runningExport } }));
  await openExport();
  await captureScreen('account-export-running');
});

test('patient erasure and deletion', async ({ page, account, t, captureScreen }) => {
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, t('tabs.patients'));
  await getButton(page, /Marina Albuquerque/).click();
  await getButton(page, t('actions.more')).click();
  await getButton(page, t('patientRecord:menu.erase')).click();
  await captureScreen('account-patient-erasure');

  await page.reload();
  await selectTab(page, t('tabs.settings'));
  await getButton(page, t('settings:rows.AccountDeletion')).click();
  await captureScreen('account-deletion');
  await getButton(page, t('accountData:deletion.start')).click();
  await getField(page, t('accountData:passwordPrompt.label')).fill(account.password);
  await captureScreen('account-deletion-password');
  await getButton(page, t('accountData:deletion.confirm')).click();
  await getButton(page, t('accountData:deletion.cancel')).waitFor();
  await captureScreen('account-deletion-scheduled');
  await getButton(page, t('actions.back')).click();
  await selectTab(page, t('tabs.agenda'));
  await captureScreen('account-deletion-banner');
});

test('web page for lapsed subscribers', async ({ page, account, captureScreen }) => {
  await page.goto('/my-data');
  await page.locator('[name=username]').fill(account.email);
  await page.locator('[name=password]').fill(account.password);
  await captureScreen('account-web-sign-in');
  await page.getByRole('button').click();
  await captureScreen('account-web-overview');
  await page.locator('[href$="/deletion"]').click();
  await captureScreen('account-web-deletion');
  await page.locator('[name=password]').fill(account.password);
  await page.locator('button.danger').click();
  await page.locator('[action$="/export"] button').click();
  await captureScreen('account-web-export-running');
  await page.locator('[href$="/download"]').waitFor();
  await captureScreen('account-web-export-ready');
});
