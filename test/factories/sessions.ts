import type { Schemas } from '@/api/client';

/** By default it starts at 10:00 on the date of `CURRENT_TIME`. */
export function buildSession(fields: Partial<Schemas['Session']> = {}): Schemas['Session'] {
  return {
    id: 'session-1',
    patient: 'patient-1',
    start: '2027-04-20T13:00:00Z',
    duration_minutes: 50,
    modality: 'in_person',
    price: '200.00',
    status: 'scheduled',
    previous_status: 'scheduled',
    series: null,
    series_position: null,
    series_session_count: null,
    reminder_state: null,
    reminder_sent_at: null,
    ...fields,
  };
}
