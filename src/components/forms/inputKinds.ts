import type { TextInputProps } from 'react-native';
import isEmail from 'validator/lib/isEmail';

import { i18next } from '@/i18n';
import { formatCnpj } from '@/utils/cnpj';
import { formatCpf, isValidCpf } from '@/utils/cpf';
import { formatCents, maskMoney } from '@/utils/money';
import { formatPhone, parsePhone } from '@/utils/phone';
import { extractDigits } from '@/utils/text';

type InputKindDefinition = {
  inputProps: TextInputProps;
  maskText?: (text: string, previousText: string) => string;
  /** Returns the error message for a non-empty `text`, if it has one. */
  findError?: (text: string) => string | undefined;
};

export type InputKind =
  'text' | 'multiline' | 'name' | 'email' | 'phone' | 'cpf' | 'cnpj' | 'money' | 'integer';

/** The keyboard, mask and validation of each kind of value. */
export const INPUT_KINDS: Record<InputKind, InputKindDefinition> = {
  text: { inputProps: {} },
  multiline: { inputProps: { multiline: true, scrollEnabled: false, textAlignVertical: 'top' } },
  name: { inputProps: { autoCapitalize: 'words', autoCorrect: false } },
  email: {
    inputProps: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
    maskText: (text) => text.trim(),
    findError: (text) => (isEmail(text) ? undefined : i18next.t('errors.invalid_email')),
  },
  phone: {
    inputProps: { inputMode: 'tel', placeholder: '(00) 00000-0000' },
    maskText: formatPhone,
    findError: (text) => (parsePhone(text) ? undefined : i18next.t('errors.invalid_phone')),
  },
  cpf: {
    inputProps: { inputMode: 'numeric', placeholder: '000.000.000-00' },
    maskText: formatCpf,
    findError: (text) => (isValidCpf(text) ? undefined : i18next.t('errors.invalid_cpf')),
  },
  cnpj: {
    inputProps: { autoCapitalize: 'characters', autoCorrect: false, placeholder: '00.000.000/0000-00' },
    maskText: formatCnpj,
  },
  money: { inputProps: { inputMode: 'numeric', placeholder: formatCents(0) }, maskText: maskMoney },
  integer: { inputProps: { inputMode: 'numeric', selectTextOnFocus: true }, maskText: extractDigits },
};
