import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readBody } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormScreen } from '@/components/forms/FormScreen';
import { PersonCard } from '@/components/ui/PersonCard';
import { type Patient, usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useSyncClient } from '@/sync/SyncClient';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';

import { NoAttendanceNotice } from '../components/prefill/NoAttendanceNotice';
import { PrefillFields } from '../components/prefill/PrefillFields';
import { StepProgress } from '../components/StepProgress';
import { buildPrefillValues, convertToInputs, type PrefillValues } from '../prefillValues';
import { type PrefillForm, prefillFormQuery } from '../queries';
import type { TemplateName } from '../templates';

type NewDocumentFormProps = {
  documentId: string;
  template: TemplateName;
  patient: Patient;
  prefillForm: PrefillForm;
  onCreated: () => void;
};

function NewDocumentForm({
  documentId,
  template,
  patient,
  prefillForm,
  onCreated,
}: NewDocumentFormProps): ReactNode {
  const { t } = useTranslation('documents');
  const client = useSyncClient();
  const { currentDate } = useAccountCalendar();
  const form = useForm({ defaultValues: buildPrefillValues(prefillForm, currentDate) });

  // The server writes the text, so this step cannot wait in the outbox.
  async function createDraft(values: PrefillValues): Promise<void> {
    const target = { template, patient: patient.id };
    const inputs = convertToInputs(values, prefillForm.input_names);
    const { body } = await readBody(client.api.POST('/document-prefill', { body: { ...target, ...inputs } }));
    await client.api.POST('/documents', { body: { ...target, id: documentId, body } });
    client.invalidateResources(['documents', 'patients', 'account']);
  }

  return (
    <FormScreen
      form={form}
      title={t(`templates.${template}.newTitle`)}
      submitLabel={t('actions.continue')}
      onSubmit={createDraft}
      onSubmitted={onCreated}
    >
      <StepProgress step="details" />
      <PersonCard
        name={patient.name}
        subtitle={patient.guardian_name && t('guardianSigns', { name: patient.guardian_name })}
      />
      <PrefillFields form={form} prefillForm={prefillForm} />
    </FormScreen>
  );
}

export function NewDocumentScreen({ navigation, route }: ScreenProps<'NewDocument'>): ReactNode {
  const { template, patientId } = route.params;
  const [documentId] = useState(randomUUID);
  const query = useServerQuery(prefillFormQuery, { documentId, template, patient: patientId });
  const patientQuery = usePatient(patientId);
  if (!query.data || !patientQuery.data) {
    return <FallbackScreen query={query.data ? patientQuery : query} />;
  }
  if (query.data.input_names.includes('start_date') && query.data.last_attended_date === null) {
    return <NoAttendanceNotice patientName={patientQuery.data.name} />;
  }
  return (
    <NewDocumentForm
      documentId={documentId}
      template={template}
      patient={patientQuery.data}
      prefillForm={query.data}
      onCreated={() => navigation.replace('EditDocument', { documentId })}
    />
  );
}
