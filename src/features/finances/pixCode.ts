import { convertToDecimal } from '@/utils/money';

const MAX_NAME_LENGTH = 25;
const MAX_CITY_LENGTH = 15;

type PixCharge = { key: string; name: string; city: string; cents?: number };

function encodeField(id: string, value: string): string {
  return `${id}${String(value.length).padStart(2, '0')}${value}`;
}

/** Banks refuse a code with accents. */
function foldToAscii(text: string, maxLength: number): string {
  return text
    .normalize('NFD')
    .replace(/[^A-Za-z0-9 ]/g, '')
    .trim()
    .slice(0, maxLength)
    .trim();
}

/** CRC-16/CCITT-FALSE, as four hexadecimal digits. */
function computeChecksum(text: string): string {
  let checksum = 0xffff;
  for (const character of text) {
    checksum ^= character.charCodeAt(0) << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      checksum = ((checksum << 1) ^ (checksum & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return checksum.toString(16).toUpperCase().padStart(4, '0');
}

/** Builds a static BR Code, the text that bank apps accept as "Pix copia e cola". */
export function buildPixCode({ key, name, city, cents }: PixCharge): string {
  const fields = {
    formatVersion: encodeField('00', '01'),
    account: encodeField('26', encodeField('00', 'br.gov.bcb.pix') + encodeField('01', key)),
    merchantCategory: encodeField('52', '0000'),
    currency: encodeField('53', '986'),
    amount: cents === undefined ? '' : encodeField('54', convertToDecimal(cents)),
    country: encodeField('58', 'BR'),
    name: encodeField('59', foldToAscii(name, MAX_NAME_LENGTH)),
    city: encodeField('60', foldToAscii(city, MAX_CITY_LENGTH)),
    transactionId: encodeField('62', encodeField('05', '***')),
    checksumHeader: '6304',
  };
  const payload = Object.values(fields).join('');
  return payload + computeChecksum(payload);
}
