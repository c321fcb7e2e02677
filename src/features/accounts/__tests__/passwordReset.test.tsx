import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressButton } from '@test/actions';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

async function requestLink(handler: RouteHandler = {}) {
  const { server } = await renderApp({
    isSignedIn: false,
    handlers: { 'POST /auth/password-reset': handler },
  });
  await fillField('E-mail', 'helena@example.com');
  await pressButton('I forgot my password');
  await pressButton('Send the link');
  return server;
}

it('requests a link for the e-mail typed on the sign-in screen', async () => {
  const server = await requestLink();

  expect(server.getBodies('POST /auth/password-reset')).toEqual([{ email: 'helena@example.com' }]);
});

it('confirms the request without saying whether the account exists', async () => {
  await requestLink();

  expect(await screen.findByText(/If helena@example.com has an account/)).toBeOnTheScreen();
});

it('explains a throttled request', async () => {
  await requestLink(createErrorResponse(429, 'throttled'));

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

it('leads a lapsed subscriber to the web page for export or deletion', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp({
    isSignedIn: false,
    handlers: { 'POST /auth/sign-in': createErrorResponse(403, 'subscription_inactive') },
  });
  await fillField('E-mail', 'helena@example.com');
  await fillField('Password', 'current password');
  await pressButton('Sign in');

  await pressButton('Export or delete my data');

  expect(openUrl).toHaveBeenCalledWith('http://localhost/my-data');
});
