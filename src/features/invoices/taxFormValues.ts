import { formatCnpj } from '@/utils/cnpj';

import type { TaxSettings } from './queries';

export type TaxFormValues = Omit<TaxSettings, 'dps_series'> & { dps_series: string };

const PERCENT_PATTERN = /^(\d{1,2})(?:[.,](\d{1,2}))?\s*%?$/;

/** Converts "6", "6,5" or "6.50%" to a decimal string. Any other text gives the empty string. */
export function parsePercent(text: string): string {
  const [, units, decimals = ''] = PERCENT_PATTERN.exec(text.trim()) ?? [];
  return units === undefined ? '' : `${units}.${decimals.padEnd(2, '0')}`;
}

export function convertToFormValues(settings: TaxSettings): TaxFormValues {
  return {
    ...settings,
    cnpj: formatCnpj(settings.cnpj),
    federal_tax_percent: settings.federal_tax_percent.replace('.', ','),
    municipal_tax_percent: settings.municipal_tax_percent.replace('.', ','),
    simples_tax_percent: settings.simples_tax_percent.replace('.', ','),
    dps_series: String(settings.dps_series),
  };
}

/** The fields of another regime are hidden and not validated, so an invalid one keeps its `saved` value. */
export function convertToSettings(values: TaxFormValues, saved: TaxSettings): TaxSettings {
  return {
    ...values,
    cnpj: values.regime === 'simples' ? values.cnpj : saved.cnpj,
    federal_tax_percent: parsePercent(values.federal_tax_percent) || saved.federal_tax_percent,
    municipal_tax_percent: parsePercent(values.municipal_tax_percent) || saved.municipal_tax_percent,
    simples_tax_percent: parsePercent(values.simples_tax_percent) || saved.simples_tax_percent,
    dps_series: Number(values.dps_series),
  };
}
