import type { KindSelection } from '@/routes/invoices';
import { useServerQuery } from '@/sync/useServerQuery';

import { taxSettingsQuery } from './queries';

/** Returns the documents that the tax settings call for, or undefined while those load. */
export function useDefaultKind(): KindSelection | undefined {
  const { data: settings, error } = useServerQuery(taxSettingsQuery);
  if (!settings && !error) {
    return undefined;
  }
  if (!settings?.city_code) {
    return 'health_receipt';
  }
  // Receita Saúde is only for individuals.
  return settings.regime === 'simples' ? 'nfse' : 'all';
}
