import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/client';
import { fillField, pressButton } from '@test/actions';
import { buildTaxSettings } from '@test/factories/invoices';
import { createErrorResponse, type FakeServer } from '@test/FakeServer';
import { renderApp } from '@test/renderApp';

import { parsePercent } from '../taxFormValues';

const UNSAVED_FIELDS = { city_code: '', city_name: '' };

function renderSettings(fields: Partial<Schemas['TaxSettings']> = {}) {
  return renderApp({
    route: { name: 'TaxSettings', params: undefined },
    handlers: {
      'GET /tax-settings': buildTaxSettings(fields),
      'GET /cities': ({ query }) => (query.search ? [{ code: '3303302', name: 'Niterói', state: 'RJ' }] : []),
      'PUT /tax-settings': {},
    },
  });
}

async function saveSettings(server: FakeServer) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.getBodies('PUT /tax-settings')[0];
}

it('needs only the city on first use', async () => {
  const { server } = await renderSettings(UNSAVED_FIELDS);
  await pressButton(/^City of your practice:/);
  await fillField('City name', 'niteroi');
  await pressButton(/Niterói/);

  expect(await saveSettings(server)).toEqual(
    buildTaxSettings({ city_code: '3303302', city_name: 'Niterói, RJ' }),
  );
});

it('requires a city', async () => {
  await renderSettings(UNSAVED_FIELDS);

  await pressButton('Save');

  expect(await screen.findByText('Choose your city.')).toBeOnTheScreen();
});

it('accepts a code with its usual punctuation', async () => {
  const { server } = await renderSettings();
  await pressButton(/Codes and rates/);
  await fillField('National service code', '04.15.01');

  expect(await saveSettings(server)).toMatchObject({ national_service_code: '041501' });
});

it('formats an alphanumeric CNPJ', async () => {
  await renderSettings({ regime: 'simples' });

  await fillField('CNPJ', '12abc34501de35');

  expect(screen.getByLabelText('CNPJ')).toHaveDisplayValue('12.ABC.345/01DE-35');
});

it("shows the server's CNPJ error under its field", async () => {
  const { server } = await renderSettings({ regime: 'simples', cnpj: '11222333000182' });
  server.handlers['PUT /tax-settings'] = createErrorResponse(400, 'invalid_input', [
    { field: 'cnpj', code: 'invalid_cnpj', params: {} },
  ]);

  await pressButton('Save');

  expect(await screen.findByText('Check the CNPJ: its digits do not match.')).toBeOnTheScreen();
});

it.each([
  ['6', '6.00'],
  ['6,5', '6.50'],
  [' 15.50 % ', '15.50'],
  ['100', ''],
  ['6,555', ''],
])('parses the percentage %j as %j', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});
