import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateTime } from '@/components/forms/FormDateTime';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { PlainDate } from '@/utils/plainDates';

import type { PrefillValues } from '../../prefillValues';
import type { PrefillForm } from '../../queries';

type PeriodFieldsProps = { form: UseFormReturn<PrefillValues>; prefillForm: PrefillForm };

export function PeriodFields({ form, prefillForm }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation('documents');
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] });
  const { first_attended_date: firstDate, last_attended_date: lastDate } = prefillForm;

  function selectPeriod(start: PlainDate, end: PlainDate): void {
    form.setValue('start_date', start, { shouldValidate: true });
    form.setValue('end_date', end, { shouldValidate: true });
  }

  return (
    <>
      {firstDate !== null && lastDate !== null && firstDate !== lastDate && (
        <Row wraps role="tablist" gap="sm">
          {[
            { label: t('period.lastSession'), start: lastDate },
            { label: t('period.allSessions'), start: firstDate },
          ].map(({ label, start }) => (
            <Pill
              key={label}
              label={label}
              isSelected={startDate === start && endDate === lastDate}
              onPress={() => selectPeriod(start, lastDate)}
            />
          ))}
        </Row>
      )}
      <FormDateTime control={control} name="start_date" mode="date" label={t('inputs.start_date')} />
      <FormDateTime control={control} name="end_date" mode="date" label={t('inputs.end_date')} />
      <Typography variant="secondary">{t('period.hint')}</Typography>
    </>
  );
}
