import { findPersonalIdentifier } from '../personalIdentifiers';

it.each(['529.982.247-25', '52998224725', '529 982 247 25', '529982247-25', '529.982.247-26'])(
  'finds the CPF %s',
  (text) => {
    expect(findPersonalIdentifier(`Paciente de 34 anos, ${text}, casada.`)).toEqual({ kind: 'cpf', text });
  },
);

it.each([
  '(11) 98765-4321',
  '11987654321',
  '+55 11 98765 4321',
  '11 9 8765-4321',
  '(21) 2020-2021',
  '98765-4321',
  '987654321',
  '3456-7890',
  '+351 912 345 678',
])('finds the phone number %s', (text) => {
  expect(findPersonalIdentifier(`Contato da mãe: ${text}. Ligar à tarde.`)).toEqual({ kind: 'phone', text });
});

it.each([
  'Em terapia de 2019-2023, com alta em 2024.',
  'Sessões em 12/03/2026, 19.03.2026 e 2026-03-26, das 14:00 às 14:50.',
  'Dívida de R$ 123.456,78 e renda de R$ 4.500,00.',
  'CID F41.1, sertralina 50-100 mg, PHQ-9 de 19 para 8.',
  'Encaminhada por colega, CRP 06/154321.',
])('finds nothing in "%s"', (text) => {
  expect(findPersonalIdentifier(text)).toBeUndefined();
});
