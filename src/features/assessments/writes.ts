import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';
import { appendRow, removeRow } from '@/utils/rows';
import { joinDetails } from '@/utils/text';

import { openRiskFlagsQuery, type RiskFlag } from './queries';

export type ResultInput = {
  body: Schemas['AssessmentResultRequest'];
  scaleName: string;
  indicatesRisk: boolean;
};

/** Only the server scores, so a pending result has no score. Its risk flag shows at once. */
export const createResultWrite: WriteDefinition<ResultInput> = {
  kind: 'assessmentResult.create',
  resources: ['assessment-results'],
  send: (api, { body }) => api.POST('/assessment-results', { body }),
  getRowIds: ({ body }) => [body.id],
  getCreatedId: ({ body }) => body.id,
  getOptimisticUpdates: ({ body: { id, patient }, indicatesRisk }) =>
    indicatesRisk ? [updateQuery(openRiskFlagsQuery, (flags) => appendRow(flags, { id, patient }))] : [],
  describeInput: ({ body, scaleName, indicatesRisk }, { getPatientName }) => ({
    title: joinDetails(scaleName, getPatientName(body.patient)),
    details: [
      { label: i18next.t('assessments:risk.title'), value: indicatesRisk ? i18next.t('yes') : undefined },
      {
        label: i18next.t('assessments:result.answers'),
        value: Object.values(body.answers).join(', '),
      },
    ],
  }),
};

export const acknowledgeRiskFlagWrite: WriteDefinition<RiskFlag> = {
  kind: 'riskFlag.acknowledge',
  resources: ['risk-flags', 'assessment-results'],
  send: (api, { id }) => api.POST('/risk-flags/{id}/acknowledge', { params: { path: { id } } }),
  getRowIds: () => [],
  getOptimisticUpdates: ({ id }) => [updateQuery(openRiskFlagsQuery, (flags) => removeRow(flags, id))],
  describeInput: ({ patient }, { getPatientName }) => ({
    title: joinDetails(i18next.t('assessments:risk.acknowledged'), getPatientName(patient)),
    details: [],
  }),
};
