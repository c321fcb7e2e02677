import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';

import { financeSettingsQuery } from '../queries';

export const updateFinanceSettingsWrite: WriteDefinition<Schemas['FinanceSettingsRequest']> = {
  kind: 'financeSettings.update',
  resources: ['finance-settings'],
  send: (api, body) => api.PUT('/finance-settings', { body }),
  getRowIds: () => [],
  getOptimisticUpdates: (values) => [
    updateQuery(financeSettingsQuery, (settings) => ({ ...settings, ...values })),
  ],
  describeInput: (values) => ({
    title: i18next.t('finances:writes.updateSettings'),
    details: [
      { label: i18next.t('finances:settings.pixKey'), value: values.pix_key },
      { label: i18next.t('finances:settings.city'), value: values.pix_city },
      { label: i18next.t('finances:settings.accountantEmail'), value: values.accountant_email },
    ],
  }),
};
