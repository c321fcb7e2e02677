import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormScreen } from '@/components/forms/FormScreen';
import { useDialogs } from '@/components/overlays/useDialogs';
import { PatientFields } from '@/features/patients/components/PatientFields';
import {
  convertToFormValues,
  convertToPatientFields,
  type PatientFormValues,
} from '@/features/patients/patientFormValues';
import { type Patient, usePatient } from '@/features/patients/queries';
import { updatePatientWrite } from '@/features/patients/writes';
import { repriceSessionsWrite } from '@/features/scheduling/patientWrites';
import { useUpcomingSummary } from '@/features/scheduling/useUpcomingSummary';
import type { ScreenProps } from '@/routes';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { convertDecimalToInput } from '@/utils/money';
import { pickChanges } from '@/utils/rows';

function EditPatientForm({
  initialPatient,
  refusedItemId,
}: {
  initialPatient: Patient;
  refusedItemId?: string;
}): ReactNode {
  const { t } = useTranslation(['patientRecord', 'common']);
  const outbox = useOutbox();
  const { askConfirmation } = useDialogs();
  // Changes are measured against what the form opened with, so another device's edit of an untouched field stays.
  const [patient] = useState(initialPatient);
  const futureSessionCount = useUpcomingSummary(patient.id)?.session_count ?? 0;
  const refusedChanges = useRefusedInput(updatePatientWrite, refusedItemId)?.changes;
  const form = useForm({ defaultValues: convertToFormValues({ ...patient, ...refusedChanges }) });

  async function offerRepricing(price: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('reprice.title'),
      message: t('reprice.message', { count: futureSessionCount, price: convertDecimalToInput(price) }),
      confirmLabel: t('reprice.confirm'),
      cancelLabel: t('reprice.decline'),
    });
    if (isConfirmed) {
      await outbox.queueWrite(repriceSessionsWrite, { patientId: patient.id, price });
    }
  }

  async function saveChanges(values: PatientFormValues): Promise<void> {
    const changes = pickChanges(patient, convertToPatientFields(values));
    await outbox.submitWrite(updatePatientWrite, { patientId: patient.id, changes }, refusedItemId);
    if (changes.default_price && futureSessionCount > 0) {
      await offerRepricing(changes.default_price);
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('form.editTitle')}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={saveChanges}
    >
      <PatientFields control={form.control} isBirthDateOptional={patient.birth_date === null} />
    </FormScreen>
  );
}

export function EditPatientScreen({ route: { params } }: ScreenProps<'EditPatient'>): ReactNode {
  const query = usePatient(params.patientId);
  return query.data ? (
    <EditPatientForm initialPatient={query.data} refusedItemId={params.refusedItemId} />
  ) : (
    <FallbackScreen query={query} />
  );
}
