import type { Schemas } from '@/api/client';

export function buildSupervisionCase(
  fields: Partial<Schemas['SupervisionCase']> = {},
): Schemas['SupervisionCase'] {
  return {
    id: 'case-1',
    alias: 'Ipê',
    summary: 'Anxiety at work.',
    opinion_count: 0,
    last_activity_at: '2027-04-18T13:00:00Z',
    ...fields,
  };
}

export function buildOpinion(fields: Partial<Schemas['Opinion']> = {}): Schemas['Opinion'] {
  return {
    id: 'opinion-1',
    case: 'case-1',
    case_alias: 'Ipê',
    date: '2027-04-18',
    body: 'Revisit the contract.',
    ...fields,
  };
}

export function buildSupervisionGroup(
  fields: Partial<Schemas['SupervisionGroup']> = {},
): Schemas['SupervisionGroup'] {
  return { id: 'group-1', name: 'Adult clinic', members: ['Paula Rezende', 'Diego Martins'], ...fields };
}

/** By default it is at 19:00, two days after `CURRENT_TIME`. */
export function buildMeeting(fields: Partial<Schemas['Meeting']> = {}): Schemas['Meeting'] {
  return { id: 'meeting-1', group: 'group-1', date: '2027-04-22T22:00:00Z', notes: '', ...fields };
}
