import type { Schemas } from '@/api/client';

export function buildPatient(fields: Partial<Schemas['Patient']> = {}): Schemas['Patient'] {
  return {
    id: 'patient-1',
    name: 'Marina Albuquerque',
    birth_date: '1993-03-14',
    phone: '+5511987654321',
    email: '',
    cpf: '',
    notes: '',
    archived: false,
    default_price: '200.00',
    reminders_enabled: true,
    recording_consent_date: null,
    guardian_name: '',
    guardian_phone: '',
    guardian_cpf: '',
    payer_name: '',
    payer_cpf: '',
    created_at: '2027-02-01T12:00:00Z',
    ...fields,
  };
}
