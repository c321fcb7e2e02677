import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildPackage, buildReceivedEntry } from '@test/factories/finances';
import { renderApp } from '@test/renderApp';

function renderPackageForm() {
  return renderApp({ route: { name: 'NewPackage', params: { patientId: 'patient-1' } } });
}

/** Three of ten sessions are used, which are worth 600.00. */
function renderClosingForm(paidAmount: string) {
  return renderApp({
    route: { name: 'ClosePackage', params: { packageId: 'package-1' } },
    handlers: {
      'GET /packages/package-1': buildPackage(),
      'GET /packages/package-1/entries': [buildReceivedEntry({ amount: paidAmount })],
      'POST /packages/package-1/close': {},
    },
  });
}

it('suggests the patient’s price times the session count', async () => {
  await renderPackageForm();

  await fillField('Sessions', '10');

  expect(await screen.findByDisplayValue(/R\$\s2\.000,00/)).toBeOnTheScreen();
});

it('keeps a typed total when the session count changes', async () => {
  await renderPackageForm();
  await fillField('Package total', '1.800,00');

  await fillField('Sessions', '10');

  expect(await screen.findByText(/R\$\s180,00 per session/)).toBeOnTheScreen();
});

it('refuses a total that is too small to split', async () => {
  await renderPackageForm();
  await fillField('Package total', '0,01');
  await pressButton('More installments');

  await pressButton('Create package');

  expect(await screen.findByText(/This total is too small to split/)).toBeOnTheScreen();
});

it('refuses a package that starts fully used', async () => {
  await renderPackageForm();
  await fillField('Already used', '4');

  await pressButton('Create package');

  expect(await screen.findByText('Leave at least one session unused.')).toBeOnTheScreen();
});

it.each([
  ['500.00', '100.00'],
  ['1000.00', '0.00'],
])('closes a package with %s paid as owing %s', async (paidAmount, expectedAmount) => {
  const { server } = await renderClosingForm(paidAmount);

  await pressButton('Close package');

  await waitFor(() =>
    expect(server.getBodies('POST /packages/package-1/close')).toMatchObject([
      { owed_amount: expectedAmount },
    ]),
  );
});

it('says how much was paid beyond the sessions used', async () => {
  await renderClosingForm('1000.00');

  expect(await screen.findByText(/paid R\$\s400,00 more than was used/)).toBeOnTheScreen();
});
