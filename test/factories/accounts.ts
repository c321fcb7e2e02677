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

export function buildAccountExport(fields: Partial<Schemas['AccountExport']> = {}): Schemas['AccountExport'] {
  return {
    id: 'export-1',
    state: 'ready',
    progress_percent: 100,
    byte_count: 12_400_000,
    created_at: '2027-04-20T12:00:00Z',
    expires_at: '2027-04-22T12:01:00Z',
    ...fields,
  };
}
