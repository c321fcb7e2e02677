import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { getMonth, getMonthRange } from '@/utils/plainDates';

import { EntryFields } from '../components/EntryFields';
import {
  convertToEntryFields,
  convertToFormValues,
  DEFAULT_CATEGORIES,
  type EntryFormValues,
  suggestPaymentDate,
} from '../entryFormValues';
import { useSuggestedValue } from '../useSuggestedValue';
import { createEntryWrite } from '../writes/entryWrites';

const TYPES = ['income', 'expense'] as const;

export function NewEntryScreen({ route }: ScreenProps<'NewEntry'>): ReactNode {
  const { t } = useTranslation('finances');
  const { patientId, month, refusedItemId } = route.params;
  const outbox = useOutbox();
  const { currentDate } = useAccountCalendar();
  const patient = usePatient(patientId).data;
  const refusedInput = useRefusedInput(createEntryWrite, refusedItemId);
  const initialFields = refusedInput ?? {
    patient: patientId,
    amount: patient?.default_price ?? undefined,
    due_date: month && month !== getMonth(currentDate) ? getMonthRange(month).startDate : currentDate,
  };
  const form = useForm({
    defaultValues: convertToFormValues(
      initialFields,
      suggestPaymentDate(initialFields.due_date, currentDate),
    ),
  });
  const [type, dueDate] = useWatch({ control: form.control, name: ['type', 'due_date'] });
  useSuggestedValue(form, 'payment_date', suggestPaymentDate(dueDate, currentDate));

  function changeType(newType: EntryFormValues['type']): void {
    form.setValue('type', newType);
    form.setValue('category', DEFAULT_CATEGORIES[newType]);
  }

  function createEntry(values: EntryFormValues): Promise<void> {
    const request = { id: refusedInput?.id ?? randomUUID(), ...convertToEntryFields(values, randomUUID()) };
    return outbox.submitWrite(createEntryWrite, request, refusedItemId);
  }

  return (
    <FormScreen
      form={form}
      title={t('entryForm.newTitle')}
      submitLabel={t(`entryForm.add.${type}`)}
      successMessage={t('entryForm.added')}
      onSubmit={createEntry}
    >
      <SegmentedControl
        label={t('fields.type')}
        options={TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={type}
        onChange={changeType}
      />
      <EntryFields form={form} />
    </FormScreen>
  );
}
