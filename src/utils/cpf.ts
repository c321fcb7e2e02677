import isTaxID from 'validator/lib/isTaxID';

import { extractDigits } from './text';

const CPF_LENGTH = 11;

export function isValidCpf(text: string): boolean {
  const digits = extractDigits(text);
  return digits.length === CPF_LENGTH && isTaxID(digits, 'pt-BR');
}

/** Formats a complete or partial CPF as 000.000.000-00. */
export function formatCpf(text: string): string {
  return extractDigits(text)
    .replace(/^(\d{3})(\d)/, '$1.$2')
    .replace(/^(.{7})(\d)/, '$1.$2')
    .replace(/^(.{11})(\d)/, '$1-$2');
}
