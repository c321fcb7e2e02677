import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@/components/forms/FormInput';
import { IconAvatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, SectionLabel } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';

import { parsePercent, type TaxFormValues } from '../../taxFormValues';

const MAX_DPS_SERIES = 49_999;

const CODE_FIELDS = [
  { name: 'national_service_code', digitCount: 6, isOptional: false },
  { name: 'municipal_service_code', digitCount: 3, isOptional: true },
  { name: 'nbs_code', digitCount: 9, isOptional: false },
  { name: 'ibs_cbs_code', digitCount: 6, isOptional: true },
] as const;
const INDIVIDUAL_PERCENT_FIELDS = ['federal_tax_percent', 'municipal_tax_percent'] as const;
const SIMPLES_PERCENT_FIELDS = ['simples_tax_percent'] as const;

type TaxCodeFieldsProps = { control: Control<TaxFormValues>; isSimples: boolean };

/** The values that only an accountant would change. They stay behind one row until it is pressed. */
export function TaxCodeFields({ control, isSimples }: TaxCodeFieldsProps): ReactNode {
  const { t } = useTranslation('invoices');
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <RowGroup>
        <ListRow
          title={t('tax.codes')}
          subtitle={t('tax.codesHint')}
          leading={<IconAvatar icon="pricetag-outline" />}
          trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionLabel text={t('tax.codes')} />
      <Typography variant="secondary">{t('tax.codesHint')}</Typography>
      {CODE_FIELDS.map(({ name, digitCount, isOptional }) => (
        <FormInput
          key={name}
          control={control}
          name={name}
          kind="integer"
          label={t(`tax.fields.${name}`)}
          isOptional={isOptional}
          findError={(text) =>
            text.length === digitCount ? undefined : t('tax.digitsError', { digitCount })
          }
        />
      ))}
      {(isSimples ? SIMPLES_PERCENT_FIELDS : INDIVIDUAL_PERCENT_FIELDS).map((name) => (
        <FormInput
          key={name}
          control={control}
          name={name}
          label={t(`tax.fields.${name}`)}
          hint={t('tax.percentHint')}
          findError={(text) => (parsePercent(text) ? undefined : t('tax.percentError'))}
          inputProps={{ inputMode: 'decimal' }}
        />
      ))}
      <FormInput
        control={control}
        name="dps_series"
        kind="integer"
        label={t('tax.fields.dps_series')}
        hint={t('tax.seriesHint')}
        findError={(text) =>
          Number(text) >= 1 && Number(text) <= MAX_DPS_SERIES
            ? undefined
            : t('tax.seriesError', { max: MAX_DPS_SERIES })
        }
      />
    </>
  );
}
