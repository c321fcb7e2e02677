import type { Schemas } from '@/api/client';

const OPTIONS = [
  { value: 0, text: 'Not at all' },
  { value: 1, text: 'Several days' },
  { value: 2, text: 'More than half the days' },
  { value: 3, text: 'Nearly every day' },
];

function buildItem(fields: Pick<Schemas['ScaleItem'], 'id' | 'text'> & Partial<Schemas['ScaleItem']>) {
  return {
    stem: 'Over the last 2 weeks',
    options: OPTIONS,
    is_scored: true,
    min_risk_value: null,
    ...fields,
  };
}

/** A PHQ-9 cut down to an ordinary item, the risk item and the unscored one. */
export function buildScale(fields: Partial<Schemas['Scale']> = {}): Schemas['Scale'] {
  return {
    id: 'phq9',
    short_name: 'PHQ-9',
    name: 'Patient Health Questionnaire',
    topic: 'Depressive symptoms',
    duration_minutes: 3,
    credit: 'Developed by Drs. Spitzer, Williams and Kroenke.',
    instructions: '',
    min_score: 0,
    max_score: 27,
    items: [
      buildItem({ id: '1', text: 'Little interest or pleasure in doing things' }),
      buildItem({ id: '9', text: 'Thoughts that you would be better off dead', min_risk_value: 1 }),
      buildItem({ id: 'difficulty', text: 'How difficult have these problems made it?', is_scored: false }),
    ],
    bands: [
      { id: 'mild', min_score: 0, max_score: 9, severity: 'low', name: 'Mild', short_name: 'Mild' },
      { id: 'severe', min_score: 10, max_score: 27, severity: 'high', name: 'Severe', short_name: 'Severe' },
    ],
    ...fields,
  };
}

export function buildAssessmentResult(
  fields: Partial<Schemas['AssessmentResult']> = {},
): Schemas['AssessmentResult'] {
  return {
    id: 'result-1',
    patient: 'patient-1',
    scale_id: 'phq9',
    answers: { '1': 3, '9': 0 },
    score: 3,
    band: 'mild',
    source: 'link',
    taken_at: '2027-04-13T13:00:00Z',
    previous_score: null,
    risk_acknowledged_at: null,
    ...fields,
  };
}

export function buildAssessmentInvitation(
  fields: Partial<Schemas['AssessmentInvitation']> = {},
): Schemas['AssessmentInvitation'] {
  return {
    id: 'invitation-1',
    scale_id: 'phq9',
    url: null,
    link: {
      state: 'open',
      created_at: '2027-04-18T13:00:00Z',
      expires_at: '2027-04-25T13:00:00Z',
      used_at: null,
      message: null,
    },
    ...fields,
  };
}
