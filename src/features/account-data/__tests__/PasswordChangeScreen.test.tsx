import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { createErrorResponse, type RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const NEW_PASSWORD = 'a quiet consulting room';

async function submitChange({ repeatedPassword = NEW_PASSWORD, handler = {} as RouteHandler } = {}) {
  const { server } = await renderApp({
    route: { name: 'ChangePassword', params: undefined },
    handlers: { 'POST /account/password': handler },
  });
  await fillField('Current password', 'old password');
  await fillField('New password', NEW_PASSWORD);
  await fillField('Repeat the new password', repeatedPassword);
  await pressButton('Save new password');
  return server;
}

it('sends the current and the new password', async () => {
  const server = await submitChange();

  expect(server.getBodies('POST /account/password')).toEqual([
    { password: 'old password', new_password: NEW_PASSWORD },
  ]);
});

it('refuses a repetition that differs', async () => {
  await submitChange({ repeatedPassword: 'something else' });

  expect(await screen.findByText('The two passwords are different.')).toBeOnTheScreen();
});

it('explains a password that the server finds weak', async () => {
  const code = 'password_too_common';

  await submitChange({
    handler: createErrorResponse(400, code, [{ field: 'new_password', code, params: {} }]),
  });

  expect(await screen.findByText(/This password is too common/)).toBeOnTheScreen();
});
