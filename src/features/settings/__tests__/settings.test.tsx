import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { createErrorResponse } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

it('switches the language', async () => {
  await renderApp({ tab: 'Settings' });

  await pressButton(/^Language/);
  await pressButton('Português');

  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

it('switches to the dark theme', async () => {
  await renderApp({ tab: 'Settings' });

  await pressButton(/^Appearance/);
  await pressButton('Dark');

  expect(screen.getByText('Helena Prado')).toHaveStyle({ color: '#ECF0F2' });
});

it('sends only the profile fields that changed', async () => {
  const { server } = await renderApp({
    route: { name: 'Profile', params: undefined },
    handlers: { 'PATCH /account': {} },
  });

  await pressButton(/^Time zone:/);
  await pressButton(/^Acre/);
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getBodies('PATCH /account')).toEqual([{ time_zone: 'America/Rio_Branco' }]),
  );
});

it('warns about unsent work before signing out', async () => {
  await renderApp({
    tab: 'Settings',
    route: { name: 'Profile', params: undefined },
    handlers: { 'PATCH /account': createErrorResponse(503, 'unknown') },
  });
  await fillField('Full name', 'Helena Prado Lima');
  await pressButton('Save');

  await pressButton('Sign out');

  expect(await screen.findByText(/not in your account yet: 1 change/)).toBeOnTheScreen();
});
