import { FINANCE_RESOURCES } from '@/features/scheduling/resources';
import { i18next } from '@/i18n';
import {
  type DescriptionContext,
  updateQuery,
  type WriteDefinition,
  type WriteDescription,
} from '@/sync/definitions';

import { buildSessionEntry, type PricedSession } from '../entries';
import { describeService } from '../entryTexts';
import { projectedSessionsQuery, sessionChargeQuery } from '../queries';
import { insertCachedEntries, removeCachedEntries } from './entryUpdates';

function describeSessions(
  sessions: PricedSession[],
  { getPatientName, timeZone }: DescriptionContext,
): WriteDescription['details'] {
  const services = sessions.map((session) => describeService(buildSessionEntry(session, timeZone), timeZone));
  return [
    { label: i18next.t('patients:patient'), value: sessions[0] && getPatientName(sessions[0].patient) },
    { label: i18next.t('finances:entries'), value: services.join(', ') },
  ];
}

/** With `usesPackage`, the charge is expected to use a package session instead of creating an entry. */
export const chargeSessionsWrite: WriteDefinition<{ sessions: PricedSession[]; usesPackage?: boolean }> = {
  kind: 'sessions.charge',
  resources: FINANCE_RESOURCES,
  send: (api, { sessions }) =>
    api.POST('/session-charges', { body: { session_ids: sessions.map(({ id }) => id) } }),
  getRowIds: ({ sessions }) => sessions.map(({ id }) => id),
  getOptimisticUpdates: ({ sessions, usesPackage }, { timeZone }) => [
    ...insertCachedEntries(
      usesPackage ? [] : sessions.map((session) => buildSessionEntry(session, timeZone)),
    ),
    updateQuery(projectedSessionsQuery, (projectedSessions) =>
      projectedSessions.filter((projected) => !sessions.some(({ id }) => id === projected.id)),
    ),
  ],
  describeInput: ({ sessions }, context) => ({
    title: i18next.t('finances:writes.chargeSessions', { count: sessions.length }),
    details: describeSessions(sessions, context),
  }),
};

export const waiveSessionChargeWrite: WriteDefinition<PricedSession> = {
  kind: 'session.waiveCharge',
  resources: FINANCE_RESOURCES,
  send: (api, { id }) => api.DELETE('/session-charges/{id}', { params: { path: { id } } }),
  getRowIds: ({ id }) => [id],
  getOptimisticUpdates: (session) => [
    ...removeCachedEntries((entry) => entry.session === session.id && entry.status === 'pending'),
    updateQuery(sessionChargeQuery, (charge, id) =>
      id === session.id ? { ...charge, package: null } : charge,
    ),
  ],
  describeInput: (session, context) => ({
    title: i18next.t('finances:writes.waiveCharge'),
    details: describeSessions([session], context),
  }),
};
