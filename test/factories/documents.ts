import type { Schemas } from '@/api/client';

/** A draft of a contract. */
export function buildDocument(fields: Partial<Schemas['Document']> = {}): Schemas['Document'] {
  return {
    id: 'document-1',
    patient: 'patient-1',
    template: 'contract',
    state: 'draft',
    status: 'draft',
    body: 'Sessions are weekly.',
    has_recording_clause: false,
    content: {
      title: 'Psychotherapy contract',
      paragraphs: [{ text: 'Sessions are weekly.', is_heading: false }],
      recording_clause: [],
      dateline: 'São Paulo, April 20, 2027.',
      author_name: 'Helena Prado',
      author_registration: 'Psychologist · CRP 06/154321',
      signature_statement: '',
    },
    unfilled_blank: null,
    link: null,
    email: null,
    is_mail_available: true,
    sent_at: null,
    content_sha256: '',
    signed_at: null,
    declined_at: null,
    signer_name: '',
    signer_ip: '',
    is_recording_authorized: false,
    has_final_pdf: false,
    has_pades_signature: false,
    created_at: '2027-04-19T12:00:00Z',
    ...fields,
  };
}

export function buildDocumentSummary(
  fields: Partial<Schemas['DocumentSummary']> = {},
): Schemas['DocumentSummary'] {
  const { id, patient, template, created_at } = buildDocument();
  return { id, patient, template, created_at, status: 'draft', ...fields };
}

export function buildPrefillForm(fields: Partial<Schemas['PrefillForm']> = {}): Schemas['PrefillForm'] {
  return {
    input_names: ['city'],
    address: null,
    city: 'São Paulo',
    fee: null,
    frequency: null,
    duration_minutes: null,
    modality: null,
    first_attended_date: null,
    last_attended_date: null,
    requester: null,
    ...fields,
  };
}
