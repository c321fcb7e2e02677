import { buildPatient } from '@test/factories/patients';

import { buildSearchIndex, searchPatients } from '../search';

const index = buildSearchIndex([
  buildPatient({ name: 'João da Conceição', phone: '+5521912340000', cpf: '52998224725' }),
  buildPatient({ name: 'Álvaro Dias' }),
]);

it.each(['joao', 'CONCEIÇÃO', ' conceicao  jo ', '(21) 91234', '529.982.247-25'])(
  'finds a patient by %j',
  (text) => {
    expect(searchPatients(index, text).map(({ name }) => name)).toEqual(['João da Conceição']);
  },
);

it('sorts an accented initial with its base letter', () => {
  expect(searchPatients(index, '').map(({ name }) => name)).toEqual(['Álvaro Dias', 'João da Conceição']);
});
