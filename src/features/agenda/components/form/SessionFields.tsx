import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormSegments, FormSwitch } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormInput } from '@/components/forms/FormInput';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';

import {
  isDurationValid,
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
  type SessionFormValues,
} from '../../sessionFormValues';

export function SessionFields({ form: { control } }: { form: UseFormReturn<SessionFormValues> }): ReactNode {
  const { t } = useTranslation(['scheduling', 'agenda']);
  const isFree = useWatch({ control, name: 'isFree' });
  return (
    <>
      <FieldRow minWidths={[190, 110]}>
        <FormDateTime control={control} name="date" mode="date" label={t('fields.date')} />
        <FormDateTime control={control} name="time" mode="time" label={t('fields.time')} />
      </FieldRow>
      <FieldRow>
        <FormInput
          control={control}
          name="duration_minutes"
          kind="integer"
          label={t('fields.duration')}
          findError={(text) =>
            isDurationValid(text)
              ? undefined
              : t('agenda:form.invalidDuration', { min: MIN_DURATION_MINUTES, max: MAX_DURATION_MINUTES })
          }
          trailing={<Typography color="textSecondary">{t('agenda:form.minutes')}</Typography>}
        />
        {!isFree && <FormInput control={control} name="price" kind="money" label={t('fields.price')} />}
      </FieldRow>
      <FormSegments
        control={control}
        name="modality"
        label={t('fields.modality')}
        options={[
          { value: 'in_person', label: t('modalities.in_person') },
          { value: 'online', label: t('modalities.online') },
        ]}
      />
      <RowGroup>
        <FormSwitch control={control} name="isFree" label={t('agenda:freeOfCharge')} />
      </RowGroup>
    </>
  );
}
