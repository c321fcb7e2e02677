import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { Field } from '@/components/forms/Field';
import { FormSegments } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormScreen } from '@/components/forms/FormScreen';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { formatCents, sumCents } from '@/utils/money';

import { EntryChecklist } from '../components/EntryChecklist';
import { selectCurrentEntries } from '../entries';
import { type Entry, owedEntriesQuery } from '../queries';
import { useMethodOptions } from '../useMethodOptions';
import { createPaymentWrite } from '../writes/paymentWrites';

type NewPaymentFormProps = { patientId: string; initialEntries: Entry[] };

function NewPaymentForm({ patientId, initialEntries }: NewPaymentFormProps): ReactNode {
  const { t } = useTranslation('finances');
  const outbox = useOutbox();
  const methodOptions = useMethodOptions();
  const { currentDate } = useAccountCalendar();
  const patient = usePatient(patientId).data;
  // Submitting takes the entries out of the query; the form keeps showing them until it closes.
  const [entries] = useState(initialEntries);
  const currentEntries = selectCurrentEntries(entries, currentDate);
  const form = useForm({
    defaultValues: {
      entry_ids: currentEntries.map(({ id }) => id),
      date: currentDate,
      method: currentEntries[0]?.method ?? 'pix',
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'entry_ids',
    rules: { required: t('selectEntries') },
  });
  const selectedEntries = entries.filter(({ id }) => field.value.includes(id));
  const amount = formatCents(sumCents(selectedEntries));

  return (
    <FormScreen
      form={form}
      title={t('paymentForm.title')}
      submitLabel={t('paymentForm.submit', { amount })}
      successMessage={t('toasts.received', { amount })}
      onSubmit={({ date, method }) =>
        outbox.submitWrite(createPaymentWrite, {
          payment: { id: randomUUID(), date, method },
          entries: selectedEntries,
        })
      }
    >
      <Typography color="textSecondary">{t('paymentForm.introduction', { name: patient?.name })}</Typography>
      <FormDateTime
        control={form.control}
        name="date"
        mode="date"
        label={t('fields.paymentDate')}
        maxDate={currentDate}
      />
      <Field label={t('fields.method')}>
        <FormSegments
          control={form.control}
          name="method"
          label={t('fields.method')}
          options={methodOptions}
        />
      </Field>
      <EntryChecklist entries={entries} selectedIds={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Typography role="alert" variant="secondary" color="danger">
          {fieldState.error.message}
        </Typography>
      )}
    </FormScreen>
  );
}

export function NewPaymentScreen({ route: { params } }: ScreenProps<'NewPayment'>): ReactNode {
  const query = useServerQuery(owedEntriesQuery, params.patientId);
  return query.data ? (
    <NewPaymentForm patientId={params.patientId} initialEntries={query.data} />
  ) : (
    <FallbackScreen query={query} />
  );
}
