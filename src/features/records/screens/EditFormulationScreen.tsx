import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormTextCard } from '@/components/forms/FormTextCard';
import { useDraftForm } from '@/components/forms/useDraftForm';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';
import { type StoredDraft, useStoredDraft } from '@/sync/useStoredDraft';

import { DraftFormScreen } from '../components/DraftFormScreen';
import { getFormulationDraftName } from '../drafts';
import { MAX_TEXT_LENGTH } from '../noteTexts';
import { type Formulation, formulationQuery } from '../queries';
import { editFormulationWrite } from '../writes';

type EditValues = { body: string; base_revision_id: string };

type FormulationFormProps = {
  patientId: string;
  formulation: Formulation;
  draft: StoredDraft<EditValues>;
  onConflict: (values: EditValues) => void;
};

function FormulationForm({ patientId, formulation, draft, onConflict }: FormulationFormProps): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const outbox = useOutbox();
  const [savedValues] = useState({ body: formulation.body, base_revision_id: formulation.revision_id });
  const form = useDraftForm(draft, savedValues);

  async function saveEdit(values: EditValues): Promise<void> {
    if (values.body.trim() !== savedValues.body.trim()) {
      await outbox.submitWrite(editFormulationWrite, {
        patientId,
        edit: { ...values, revision_id: randomUUID() },
      });
    }
  }

  return (
    <DraftFormScreen
      form={form}
      draft={draft}
      patientId={patientId}
      title={t('formulation.title')}
      submitLabel={t('formulation.save')}
      successMessage={t('formulation.saved')}
      onSubmit={saveEdit}
      onConflict={onConflict}
    >
      <FormTextCard
        control={form.control}
        name="body"
        label={t('fields.body')}
        placeholder={t('placeholders.body')}
        maxLength={MAX_TEXT_LENGTH}
        minLineCount={12}
        findError={(text) => (text.trim() === '' ? t('common:errors.required') : undefined)}
      />
    </DraftFormScreen>
  );
}

export function EditFormulationScreen({ navigation, route }: ScreenProps<'EditFormulation'>): ReactNode {
  const { patientId } = route.params;
  const query = useServerQuery(formulationQuery, patientId);
  const draft = useStoredDraft<EditValues>(getFormulationDraftName(patientId));
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  return (
    draft && (
      <FormulationForm
        patientId={patientId}
        formulation={query.data}
        draft={draft}
        onConflict={(localText) => navigation.replace('FormulationConflict', { patientId, localText })}
      />
    )
  );
}
