import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegments } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Typography } from '@/components/ui/Typography';
import { formatDate } from '@/utils/dateFormatting';
import { formatCents, parseMaskedCents } from '@/utils/money';

import type { PackageFormValues } from '../packageFormValues';
import { MAX_INSTALLMENT_COUNT, previewInstallments } from '../packages';
import { useMethodOptions } from '../useMethodOptions';

export function InstallmentFields({ form }: { form: UseFormReturn<PackageFormValues> }): ReactNode {
  const { t } = useTranslation('finances');
  const methodOptions = useMethodOptions();
  const { control } = form;
  const [totalAmount, installmentCount, firstDueDate] = useWatch({
    control,
    name: ['total_amount', 'installment_count', 'first_due_date'],
  });
  const totalCents = parseMaskedCents(totalAmount);
  const installmentDetails = previewInstallments(totalCents, installmentCount, firstDueDate).map(
    ({ cents, dueDate }) => ({
      label: formatDate(dueDate, 'long'),
      value: formatCents(cents),
    }),
  );
  return (
    <Card label={t('payment.title')} gap="md">
      <Row gap="sm" justify="space-between">
        <Typography variant="rowTitle">
          {t('packageForm.installmentCount', { count: installmentCount })}
        </Typography>
        <Stepper
          value={installmentCount}
          min={1}
          max={MAX_INSTALLMENT_COUNT}
          decrementLabel={t('packageForm.fewerInstallments')}
          incrementLabel={t('packageForm.moreInstallments')}
          onChange={(count) => form.setValue('installment_count', count, { shouldDirty: true })}
        />
      </Row>
      <FormDateTime
        control={control}
        name="first_due_date"
        mode="date"
        label={t('packageForm.firstDueDate')}
      />
      <FormSegments control={control} name="method" label={t('fields.method')} options={methodOptions} />
      {totalCents >= installmentCount && (
        <>
          <DottedSeparator />
          <DetailList details={installmentDetails} />
        </>
      )}
    </Card>
  );
}
