import { extractDigits } from './text';

export const MAX_CENTS = 99_999_999_99;

// Whole units, optionally grouped by threes, then up to two decimals: 1.200,00 or 1,200.5 or 1200.
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?$/;

export function convertToCents(decimal: string): number {
  return Math.round(Number(decimal) * 100);
}

export function convertToDecimal(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function sumCents(rows: { amount: string }[]): number {
  return rows.reduce((total, { amount }) => total + convertToCents(amount), 0);
}

/** Formats reais as they are written in Brazil, in either language. */
export function formatCents(cents: number): string {
  const amount = convertToDecimal(Math.abs(cents))
    .replace('.', ',')
    .replace(/\B(?=(\d{3})+,)/g, '.');
  return `${cents < 0 ? '− ' : ''}R$\u00A0${amount}`;
}

export function formatAmount(decimal: string): string {
  return formatCents(convertToCents(decimal));
}

/** Returns the cents in a text that `maskMoney` or `formatCents` produced. */
export function parseMaskedCents(text: string): number {
  return Number(extractDigits(text));
}

/** Typed digits enter from the right, as in banking apps. A pasted amount keeps its value. */
export function maskMoney(text: string, previousText: string): string {
  const isTyped = previousText ? text.startsWith(previousText) || previousText.startsWith(text) : false;
  const pastedAmount =
    isTyped || text.length === 1 ? null : AMOUNT_PATTERN.exec(text.replace(/[^\d.,]/g, ''));
  const [, units = '', decimals = ''] = pastedAmount ?? [];
  const cents = parseMaskedCents(pastedAmount ? units + decimals.padEnd(2, '0') : text);
  if (cents > MAX_CENTS) {
    return previousText;
  }
  return cents === 0 ? '' : formatCents(cents);
}

export function convertDecimalToInput(decimal: string | null | undefined): string {
  return decimal ? formatAmount(decimal) : '';
}

export function convertInputToDecimal(text: string): string {
  return convertToDecimal(parseMaskedCents(text));
}
