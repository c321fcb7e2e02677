import { buildPixCode } from '../pixCode';

const RECIPIENT = { key: '123e4567-e12b-12d1-a456-426655440000', name: 'Fulano de Tal', city: 'BRASILIA' };

it('matches the example in the Banco Central manual', () => {
  expect(buildPixCode(RECIPIENT)).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D',
  );
});

it('keeps the leading zero of a checksum', () => {
  expect(buildPixCode({ ...RECIPIENT, cents: 21000 })).toBe(
    '00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865406210.005802BR5913Fulano de Tal6008BRASILIA62070503***63040483',
  );
});

it.each([
  [{ city: 'São Paulo' }, '6009Sao Paulo62'],
  [{ city: 'São José do Rio Preto' }, '6015Sao Jose do Rio62'],
  [{ name: 'Conceição Araújo 🌻' }, '5916Conceicao Araujo60'],
  [{ name: 'Maria Antonieta de Albuquerque Figueiredo' }, '5925Maria Antonieta de Albuqu60'],
])('folds %j to ASCII within its length limit', (fields, expectedField) => {
  expect(buildPixCode({ ...RECIPIENT, ...fields })).toContain(expectedField);
});

it('fits the longest key in the account field', () => {
  expect(buildPixCode({ ...RECIPIENT, key: 'a'.repeat(77) })).toContain('26990014br.gov.bcb.pix0177');
});
