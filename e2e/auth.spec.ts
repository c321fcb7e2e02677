import { getButton, getField, getText, selectTab, submitSignIn } from './support/actions';
import { createAccount, expect, openApp, test } from './support/fixtures';

test('an inactive subscription keeps the user signed out', async ({ page, request }) => {
  await page.goto('/');

  await submitSignIn(
    page,
    await (await request.post('/dev/accounts', { data: { subscription_active: false } })).json(),
  );

  await expect(page.getByRole('alert')).toHaveText(/Subscription inactive — manage it on the website/);
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('secure.'))),
  ).toEqual([]);
});

test('a wrong password is explained', async ({ page, account }) => {
  await page.goto('/');

  await submitSignIn(page, { email: account.email, password: 'wrong' });

  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);
});

test('a sign-in survives a restart', async ({ page, account }) => {
  await page.goto('/');
  await submitSignIn(page, account);
  await getButton(page, 'Not now').click();

  await page.reload();

  await expect(getButton(page, 'Add your first patient')).toBeVisible();
});

test('a second account sees nothing of the first', async ({ page, account, request }) => {
  await account.createPatient();
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out').click();

  await submitSignIn(page, await createAccount(request));
  await getButton(page, 'Not now').click();

  await expect(getText(page, 'Your agenda starts here')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(account.id);
});

test('a profile change reaches the server', async ({ page, account }) => {
  await openApp(page, account);
  await selectTab(page, 'Settings');
  await getButton(page, new RegExp(account.email)).click();

  await getField(page, 'CRP').fill('CRP 05/98765');
  await getButton(page, 'Save').click();

  await expect.poll(async () => (await account.callApi('GET', '/account')).reg_number).toBe('05/98765');
});
