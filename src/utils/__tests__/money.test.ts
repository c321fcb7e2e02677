import { convertInputToDecimal, formatCents, maskMoney } from '../money';

it.each([
  [5, 'R$\u00A00,05'],
  [123456789, 'R$\u00A01.234.567,89'],
  [-140000, '− R$\u00A01.400,00'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

it('enters typed digits from the right', () => {
  const text = [...'22050'].reduce(
    (previousText, digit) => maskMoney(previousText + digit, previousText),
    '',
  );

  expect(convertInputToDecimal(text)).toBe('220.50');
});

it('removes the last digit on backspace', () => {
  expect(maskMoney(formatCents(22050).slice(0, -1), formatCents(22050))).toBe(formatCents(2205));
});

it.each([
  ['R$ 1.200,00', '1200.00'],
  ['1,200.5', '1200.50'],
  ['1.200', '1200.00'],
  ['220', '220.00'],
])('reads the pasted amount %s as %s', (text, expectedDecimal) => {
  expect(convertInputToDecimal(maskMoney(text, ''))).toBe(expectedDecimal);
});
