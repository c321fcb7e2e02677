import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildAccount } from '@test/factories/accounts';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

async function submitSignIn(handler: RouteHandler) {
  await renderApp({ isSignedIn: false, handlers: { 'POST /auth/sign-in': handler } });
  await fillField('E-mail', 'helena@example.com');
  await fillField('Password', 'secret');
  await pressButton('Sign in');
}

it('opens the agenda after a sign-in', async () => {
  await submitSignIn({ token: 'token', account: buildAccount() });

  expect(await screen.findByRole('tab', { name: 'Agenda' })).toBeSelected();
});

it.each([
  [400, 'invalid_credentials', 'Wrong e-mail or password.'],
  [403, 'subscription_inactive', 'Subscription inactive — manage it on the website'],
  [429, 'throttled', /^Too many attempts/],
])('explains status %i %s', async (status, code, expectedText) => {
  await submitSignIn(createErrorResponse(status, code));

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

it('offers a retry when the server is unreachable', async () => {
  await submitSignIn(() => Promise.reject(new TypeError('Network request failed')));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
