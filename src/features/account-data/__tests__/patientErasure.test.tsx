import { act, screen, waitFor } from '@testing-library/react-native';

import { EncryptedStore } from '@/sync/EncryptedStore';
import { pressButton, setSwitch } from '@test/actions';
import { buildAccountExport } from '@test/factories/accounts';
import { buildSession } from '@test/factories/sessions';
import type { RouteHandler } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

const ERASURE_ROUTE = 'DELETE /patients/patient-1/data';

async function openWarning(handlers: Record<string, RouteHandler> = {}) {
  const app = await renderApp({
    route: { name: 'PatientRecord', params: { patientId: 'patient-1' } },
    sessions: [buildSession()],
    handlers: { [ERASURE_ROUTE]: {}, ...handlers },
  });
  await pressButton('More options');
  await pressButton('Erase patient');
  return app;
}

async function confirmErasure() {
  await setSwitch('I understand this cannot be undone', true);
  await pressButton('Erase for good');
}

it('disables the erasure until the warning is acknowledged', async () => {
  await openWarning();

  expect(await screen.findByRole('button', { name: 'Erase for good' })).toBeDisabled();
});

it('warns that the current export goes too', async () => {
  await openWarning({ 'GET /account-export': { export: buildAccountExport() } });

  expect(await screen.findByText(/export file is deleted too/)).toBeOnTheScreen();
});

it('erases the patient on the server', async () => {
  const { server } = await openWarning();

  await confirmErasure();

  await waitFor(() => expect(server.getBodies(ERASURE_ROUTE)).toHaveLength(1));
});

it('returns to an agenda without the sessions of the patient, even offline', async () => {
  const { server } = await openWarning();
  await act(() => server.setConnected(false));

  await confirmErasure();

  expect(await screen.findByText('Your agenda starts here')).toBeOnTheScreen();
});

it('removes only the drafts of that patient from the phone', async () => {
  const { services } = await openWarning();
  const store = await EncryptedStore.open(services, 'account-1');
  await store.writeEntry('drafts', 'formulation/patient-1', { body: 'Erased' });
  await store.writeEntry('drafts', 'formulation/patient-2', { body: 'Kept' });

  await confirmErasure();
  await screen.findByText('Patient erased');

  expect(await store.listNames('drafts')).toEqual(['formulation/patient-2']);
});
