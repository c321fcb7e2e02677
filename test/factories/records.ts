import type { Schemas } from '@/api/client';

export function buildNote(
  fields: Partial<Schemas['NoteWithTranscript']> = {},
): Schemas['NoteWithTranscript'] {
  return {
    id: 'note-1',
    patient: 'patient-1',
    session: null,
    clinical_date: '2027-04-13',
    complaint: 'Ansiedade em reuniões',
    content: 'Duas crises na semana',
    observations: '',
    plan: 'Registro de pensamentos',
    transcript: '',
    ai_generated: false,
    is_closing: false,
    revision_id: 'revision-1',
    revision_number: 1,
    created_at: '2027-04-13T14:00:00Z',
    updated_at: '2027-04-13T14:00:00Z',
    ...fields,
  };
}

export function buildFormulation(fields: Partial<Schemas['Formulation']> = {}): Schemas['Formulation'] {
  return {
    id: 'formulation-1',
    body: 'Ansiedade social',
    revision_id: 'revision-1',
    revision_number: 1,
    updated_at: '2027-04-13T14:00:00Z',
    ...fields,
  };
}

/** By default it is open for five days after `CURRENT_TIME`. */
export function buildPatientLink(fields: Partial<Schemas['PatientLink']> = {}): Schemas['PatientLink'] {
  return {
    state: 'open',
    created_at: '2027-04-18T14:00:00Z',
    expires_at: '2027-04-25T14:00:00Z',
    used_at: null,
    message: null,
    ...fields,
  };
}

export function buildAnamnesis(fields: Partial<Schemas['Anamnesis']> = {}): Schemas['Anamnesis'] {
  return {
    id: 'anamnesis-1',
    patient: 'patient-1',
    kind: 'adult',
    link: buildPatientLink(),
    sections: null,
    url: null,
    ...fields,
  };
}
