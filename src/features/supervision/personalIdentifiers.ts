import { findPhoneNumbersInText } from 'libphonenumber-js/max';

import { isValidCpf } from '@/utils/cpf';

export type PersonalIdentifier = { kind: 'cpf' | 'phone'; text: string };

const CPF_CANDIDATE_PATTERN = /(?<!\d)\d{3}[. ]?\d{3}[. ]?\d{3}[-. /]?\d{2}(?!\d)/g;
const PUNCTUATED_CPF_PATTERN = /\d{3}\.\d{3}\.\d{3}-\d{2}/;
// A mobile or landline number without its area code, which libphonenumber does not accept.
const LOCAL_PHONE_PATTERN = /(?<!\d)(?:9[. ]?\d{4}[-. ]?|[2-5]\d{3}-)\d{4}(?!\d)/;
const YEAR_RANGE_PATTERN = /\b20\d{2}-20\d{2}\b/g;

function findCpf(text: string): string | undefined {
  // A CPF with a typing error still identifies its holder, so its punctuation is enough.
  return text.match(CPF_CANDIDATE_PATTERN)?.find(isValidCpf) ?? PUNCTUATED_CPF_PATTERN.exec(text)?.[0];
}

function findPhone(text: string): string | undefined {
  const [match] = findPhoneNumbersInText(text, 'BR');
  return match
    ? text.slice(match.startsAt, match.endsAt)
    : LOCAL_PHONE_PATTERN.exec(text.replace(YEAR_RANGE_PATTERN, ''))?.[0];
}

/** Returns the first CPF in `text`, or else its first phone number. */
export function findPersonalIdentifier(text: string): PersonalIdentifier | undefined {
  const cpf = findCpf(text);
  if (cpf) {
    return { kind: 'cpf', text: cpf };
  }
  const phone = findPhone(text);
  return phone ? { kind: 'phone', text: phone } : undefined;
}
