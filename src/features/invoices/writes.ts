import { i18next } from '@/i18n';
import { updateQuery, type WriteDefinition } from '@/sync/definitions';

import { type TaxSettings, taxSettingsQuery } from './queries';

export const saveTaxSettingsWrite: WriteDefinition<TaxSettings> = {
  kind: 'taxSettings.save',
  // The preview of new documents lists missing tax settings.
  resources: ['tax-settings', 'invoices'],
  send: (api, body) => api.PUT('/tax-settings', { body }),
  getRowIds: () => [],
  getOptimisticUpdates: (settings) => [updateQuery(taxSettingsQuery, () => settings)],
  describeInput: (settings) => ({
    title: i18next.t('invoices:tax.name'),
    details: [
      { label: i18next.t('invoices:tax.city'), value: settings.city_name },
      {
        label: i18next.t('invoices:tax.regime'),
        value: i18next.t(`invoices:tax.regimes.${settings.regime}`),
      },
      { label: i18next.t('invoices:tax.cnpj'), value: settings.cnpj },
      { label: i18next.t('invoices:tax.registration'), value: settings.municipal_registration },
    ],
  }),
};
