import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { renderApp } from '@test/renderApp';

const route = { name: 'AccountDeletion', params: undefined } as const;
const scheduledAccount = buildAccount({
  deletion_requested_at: '2027-04-20T12:41:00Z',
  purge_at: '2027-05-04T12:41:00Z',
});

it('offers the export first', async () => {
  await renderApp({ route, handlers: { 'GET /account-export': { export: null } } });

  await pressButton('Export my data first');

  expect(await screen.findByRole('button', { name: 'Prepare my file' })).toBeOnTheScreen();
});

it('starts the countdown once the password is confirmed', async () => {
  await renderApp({ route, handlers: { 'POST /account/deletion': scheduledAccount } });

  await pressButton('Delete my account');
  await fillField('Password', 'current password');
  await pressButton('Delete in 14 days');

  expect(await screen.findByText('14 days left')).toBeOnTheScreen();
});

it('gives the date on the agenda', async () => {
  await renderApp({ account: scheduledAccount });

  expect(await screen.findByText(/will be deleted on May 4, at 09:41/)).toBeOnTheScreen();
});

it('cancels a scheduled deletion', async () => {
  await renderApp({
    route,
    account: scheduledAccount,
    handlers: { 'DELETE /account/deletion': buildAccount() },
  });

  await pressButton('Keep my account');

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});
