import type { Schemas } from '@/api/client';

export const SUMMARY: Schemas['Summary'] = {
  complaint: 'Anxiety before meetings.',
  content: 'Two attacks this week.',
  observations: 'Noticed her own thoughts.',
  plan: 'Keep the thought record.',
};

/** By default its summary is ready to review. */
export function buildRecording(fields: Partial<Schemas['Recording']> = {}): Schemas['Recording'] {
  return {
    id: 'recording-1',
    session: 'session-1',
    language: 'en',
    state: 'ready',
    failure_reason: '',
    byte_count: 1000,
    received_byte_count: 1000,
    cut_seconds: null,
    duration_seconds: 2880,
    next_attempt_at: null,
    transcript: 'I had two attacks this week.',
    summary: SUMMARY,
    note: null,
    ...fields,
  };
}

export function buildRecordingOverview(...recordings: Schemas['Recording'][]): Schemas['RecordingOverview'] {
  return {
    is_transcription_available: true,
    recordings: recordings.map(({ id, session, state, failure_reason, duration_seconds }) => ({
      id,
      session,
      state,
      failure_reason,
      duration_seconds,
      patient: 'patient-1',
      session_start: '2027-04-20T13:00:00Z',
    })),
  };
}
