import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { PatientFields } from '@/features/patients/components/PatientFields';
import { convertToFormValues, convertToPatientFields } from '@/features/patients/patientFormValues';
import { createPatientWrite } from '@/features/patients/writes';
import type { ScreenProps } from '@/routes';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';

export function NewPatientScreen({ route: { params } }: ScreenProps<'NewPatient'>): ReactNode {
  const { t } = useTranslation('patientRecord');
  const outbox = useOutbox();
  const refusedPatient = useRefusedInput(createPatientWrite, params.refusedItemId);
  const [id] = useState(() => refusedPatient?.id ?? params.patientId ?? randomUUID());
  const form = useForm({ defaultValues: convertToFormValues(refusedPatient ?? { name: params.name }) });
  return (
    <FormScreen
      form={form}
      title={t('form.newTitle')}
      submitLabel={t('form.add')}
      successMessage={t('form.added')}
      onSubmit={(values) =>
        outbox.submitWrite(
          createPatientWrite,
          { id, ...convertToPatientFields(values) },
          params.refusedItemId,
        )
      }
    >
      <PatientFields control={form.control} />
    </FormScreen>
  );
}
