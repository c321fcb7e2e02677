import type { Schemas } from '@/api/client';
import type { InputKind } from '@/components/forms/inputKinds';
import { formatCnpj } from '@/utils/cnpj';
import { formatCpf } from '@/utils/cpf';
import { formatPhone, parsePhone } from '@/utils/phone';
import { extractDigits } from '@/utils/text';

export type PixKeyType = Schemas['FinanceSettings']['pix_key_type'];

type PixKeyFormat = {
  inputKind: InputKind;
  /** Returns the key as a Pix code carries it. */
  parseKey: (text: string) => string;
  formatKey?: (key: string) => string;
};

export const MAX_PIX_KEY_LENGTH = 77;

export const PIX_KEY_FORMATS: Record<PixKeyType, PixKeyFormat> = {
  cpf: { inputKind: 'cpf', parseKey: extractDigits, formatKey: formatCpf },
  cnpj: { inputKind: 'cnpj', parseKey: (text) => text.replace(/[./-]/g, ''), formatKey: formatCnpj },
  phone: { inputKind: 'phone', parseKey: (text) => parsePhone(text) ?? text, formatKey: formatPhone },
  email: { inputKind: 'email', parseKey: (text) => text.toLowerCase() },
  random: { inputKind: 'text', parseKey: (text) => text.trim().toLowerCase() },
};
