import type { Schemas } from '@/api/client';

export const MISSING_CERTIFICATE: Schemas['Certificate'] = { state: 'missing', details: null };

export function buildCertificate(
  state: 'valid' | 'expired' = 'valid',
  expiresAt = '2028-01-10T15:00:00Z',
): Schemas['Certificate'] {
  return { state, details: { holder_name: 'HELENA PRADO', issuer_name: 'AC Teste', expires_at: expiresAt } };
}
