import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormScreen } from '@/components/forms/FormScreen';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Banner } from '@/components/ui/Banner';
import { CircleButton } from '@/components/ui/CircleButton';
import { PersonCard } from '@/components/ui/PersonCard';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { EntryFields } from '../components/EntryFields';
import { usePaymentEntries } from '../detailHooks';
import { convertToFormValues, type EntryFormValues, findEntryChanges } from '../entryFormValues';
import { describeService } from '../entryTexts';
import { type Entry, entryByIdQuery } from '../queries';
import { useGoBackOnRemoval } from '../useGoBackOnRemoval';
import { deleteEntryWrite, updateEntryWrite } from '../writes/entryWrites';

function SharedPaymentNote({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation('finances');
  const entryCount = usePaymentEntries(paymentId).data?.length ?? 0;
  return (
    entryCount > 1 && <Banner tone="info" message={t('entryForm.sharedPayment', { total: entryCount })} />
  );
}

type EditEntryFormProps = { initialEntry: Entry; refusedItemId?: string };

function EditEntryForm({ initialEntry, refusedItemId }: EditEntryFormProps): ReactNode {
  const { t } = useTranslation(['finances', 'common']);
  const navigation = useNavigation();
  const outbox = useOutbox();
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  const { currentDate } = useAccountCalendar();
  const timeZone = useAccount().time_zone;
  // Changes are measured against what the form opened with, so another device's edit of an untouched field stays.
  const [entry] = useState(initialEntry);
  const patient = usePatient(entry.patient ?? undefined).data;
  const refusedChanges = useRefusedInput(updateEntryWrite, refusedItemId)?.changes;
  const hasSource = entry.session !== null || entry.package !== null;
  const isLocked = entry.payment?.is_locked ?? false;
  const form = useForm({
    defaultValues: convertToFormValues(isLocked ? entry : { ...entry, ...refusedChanges }, currentDate),
  });

  function saveChanges(values: EntryFormValues): Promise<void> {
    return outbox.submitWrite(
      updateEntryWrite,
      { entry, changes: findEntryChanges(entry, values, randomUUID()) },
      refusedItemId,
    );
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('entryForm.deleteTitle'),
      message: t('entryForm.deleteMessage', { amount: formatAmount(entry.amount) }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.queueWrite(deleteEntryWrite, entry);
      showToast({ message: t('entryForm.deleted') });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t(`entryForm.editTitle.${entry.type}`)}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      headerButtons={
        !isLocked && <CircleButton icon="trash-outline" label={t('entryForm.delete')} onPress={deleteEntry} />
      }
      onSubmit={saveChanges}
    >
      {isLocked && <Banner tone="info" icon="lock-closed-outline" message={t('errors.payment_locked')} />}
      {patient && (hasSource || isLocked) && (
        <PersonCard
          name={patient.name}
          subtitle={joinDetails(describeService(entry, timeZone), isLocked && formatAmount(entry.amount))}
          onPress={() => navigation.navigate('PatientRecord', { patientId: patient.id, tab: 'finances' })}
        />
      )}
      <EntryFields form={form} hasSource={hasSource} isLocked={isLocked} />
      {entry.payment && !isLocked && <SharedPaymentNote paymentId={entry.payment.id} />}
    </FormScreen>
  );
}

export function EditEntryScreen({ route: { params } }: ScreenProps<'EditEntry'>): ReactNode {
  const query = useRowById(entryByIdQuery, params.entryId);
  useGoBackOnRemoval(query.data !== undefined);
  return query.data ? (
    <EditEntryForm initialEntry={query.data} refusedItemId={params.refusedItemId} />
  ) : (
    <FallbackScreen query={query} />
  );
}
