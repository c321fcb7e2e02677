import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { buildSession } from '@test/factories/sessions';
import { renderApp } from '@test/renderApp';

const newAccount = buildAccount({ created_at: '2027-03-30T12:00:00Z', reg_number: '' });

it('starts a new account with no step done', async () => {
  await renderApp({ account: newAccount, patients: [] });

  expect(await screen.findByText('First steps · 0 of 3')).toBeOnTheScreen();
});

it('opens the form of a step', async () => {
  await renderApp({ account: newAccount });

  await pressButton('Profile: to do');

  expect(await screen.findByLabelText('CRP')).toBeOnTheScreen();
});

it('counts a session of the previous month', async () => {
  await renderApp({ account: newAccount, sessions: [buildSession({ start: '2027-03-31T13:00:00Z' })] });

  expect(await screen.findByRole('button', { name: '1st session: done' })).toBeOnTheScreen();
});

it.each([
  ['every step is done', { ...newAccount, reg_number: '06/123456' }],
  ['the account is older than four weeks', { ...newAccount, created_at: '2027-03-20T12:00:00Z' }],
])('disappears when %s', async (_, account) => {
  await renderApp({ account, sessions: [buildSession()] });

  await screen.findByText('Marina Albuquerque');

  expect(screen.queryByText(/First steps/)).not.toBeOnTheScreen();
});
