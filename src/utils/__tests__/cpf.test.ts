import { formatCpf, isValidCpf } from '../cpf';

it.each([
  ['529.982.247-25', true],
  ['52998224725', true],
  ['529.982.247-26', false],
  ['111.111.111-11', false],
  ['11.222.333/0001-81', false],
])('validates %s as %s', (text, expectedValidity) => {
  expect(isValidCpf(text)).toBe(expectedValidity);
});

it.each([
  ['5299', '529.9'],
  ['52998224725', '529.982.247-25'],
])('formats %s as %s', (text, expectedText) => {
  expect(formatCpf(text)).toBe(expectedText);
});
