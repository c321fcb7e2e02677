import type { Schemas } from '@/api/client';

export function buildAccount(fields: Partial<Schemas['Account']> = {}): Schemas['Account'] {
  return {
    id: 'account-1',
    owner_email: 'helena@example.com',
    name: 'Helena Prado',
    reg_number: '06/123456',
    cpf: '52998224725',
    plan: 'performance',
    calendar_linked: false,
    time_zone: 'America/Sao_Paulo',
    language: 'en',
    deletion_requested_at: null,
    purge_at: null,
    created_at: '2026-01-05T12:00:00Z',
    ...fields,
  };
}
