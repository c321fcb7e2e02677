import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Returns the E.164 form, or undefined if `text` is not a valid number. */
export function parsePhone(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, 'BR');
  return phone?.isValid() ? phone.number : undefined;
}

/** Formats a complete or partial number. A Brazilian one is shown without its country code. */
export function formatPhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, 'BR');
  if (phone?.isValid()) {
    return phone.country === 'BR' ? phone.formatNational() : phone.formatInternational();
  }
  // Trailing punctuation would be restored after each backspace.
  return formatIncompletePhoneNumber(text.replace(/[^\d+]/g, ''), 'BR').replace(/[^\d+]+$/, '');
}
