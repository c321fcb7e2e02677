import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormSegments, FormSelect } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormInput } from '@/components/forms/FormInput';
import { Card } from '@/components/ui/Card';
import { FormPatient } from '@/features/patients/components/FormPatient';
import type { Patient } from '@/features/patients/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { convertDecimalToInput } from '@/utils/money';

import { getSettledStatus } from '../entries';
import { CATEGORIES_BY_TYPE, type EntryFormValues, MAX_DESCRIPTION_LENGTH } from '../entryFormValues';
import { useMethodOptions } from '../useMethodOptions';

type EntryFieldsProps = {
  form: UseFormReturn<EntryFormValues>;
  /** A session or a package fixes the entry's patient and category. */
  hasSource?: boolean;
  /** An invoice or a receipt fixes its patient, amount and payment. */
  isLocked?: boolean;
};

export function EntryFields({ form, hasSource, isLocked }: EntryFieldsProps): ReactNode {
  const { t } = useTranslation('finances');
  const { currentDate } = useAccountCalendar();
  const methodOptions = useMethodOptions();
  const { control } = form;
  const [type, status] = useWatch({ control, name: ['type', 'status'] });

  function suggestAmount(patient: Patient): void {
    if (form.getValues('amount') === '' && patient.default_price !== null) {
      form.setValue('amount', convertDecimalToInput(patient.default_price), { shouldValidate: true });
    }
  }

  return (
    <>
      {type === 'income' && !hasSource && !isLocked && (
        <FormPatient control={control} name="patient" isOptional onSelect={suggestAmount} />
      )}
      <FieldRow minWidths={[140, 180]}>
        {!isLocked && <FormInput control={control} name="amount" kind="money" label={t('fields.amount')} />}
        <FormDateTime control={control} name="due_date" mode="date" label={t('fields.dueDate')} />
      </FieldRow>
      {!hasSource && (
        <FormSelect
          control={control}
          name="category"
          label={t('fields.category')}
          options={CATEGORIES_BY_TYPE[type].map((value) => ({ value, label: t(`categories.${value}`) }))}
        />
      )}
      <FormInput
        control={control}
        name="description"
        label={t('fields.description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        isOptional
      />
      {!isLocked && (
        <Card label={t('payment.title')} gap="md">
          <FormSegments
            control={control}
            name="status"
            label={t('fields.status')}
            options={[
              { value: 'pending', label: t('statuses.pending') },
              { value: 'settled', label: t(`statuses.${getSettledStatus(type)}`) },
            ]}
          />
          <FormSegments control={control} name="method" label={t('fields.method')} options={methodOptions} />
          {status === 'settled' && (
            <FormDateTime
              control={control}
              name="payment_date"
              mode="date"
              label={t('fields.paymentDate')}
              maxDate={currentDate}
            />
          )}
        </Card>
      )}
    </>
  );
}
