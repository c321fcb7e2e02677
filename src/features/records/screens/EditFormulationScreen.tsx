import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormTextCard } from '@/components/forms/FormTextCard';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import { RecordEditor } from '../components/RecordEditor';
import { getFormulationDraftName } from '../draftNames';
import { MAX_TEXT_LENGTH } from '../noteTexts';
import { formulationQuery } from '../queries';
import { findDifferingFieldNames, FORMULATION_FIELD_NAMES } from '../textFields';
import { editFormulationWrite } from '../writes';

type EditValues = { body: string; base_revision_id: string };

export function EditFormulationScreen({ navigation, route }: ScreenProps<'EditFormulation'>): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const { patientId } = route.params;
  const outbox = useOutbox();
  const query = useServerQuery(formulationQuery, patientId);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }

  async function saveEdit(values: EditValues, savedValues: EditValues): Promise<void> {
    if (findDifferingFieldNames(FORMULATION_FIELD_NAMES, values, savedValues).length > 0) {
      const edit = { ...values, revision_id: randomUUID() };
      await outbox.submitWrite(editFormulationWrite, { patientId, edit });
    }
  }

  return (
    <RecordEditor
      patientId={patientId}
      title={t('formulation.title')}
      draftName={getFormulationDraftName(patientId)}
      savedValues={{ body: query.data.body, base_revision_id: query.data.revision_id }}
      successMessage={t('formulation.saved')}
      onSubmit={saveEdit}
      onConflict={(localText) => navigation.replace('FormulationConflict', { patientId, localText })}
    >
      {(control) => (
        <FormTextCard
          control={control}
          name="body"
          label={t('fields.body')}
          placeholder={t('placeholders.body')}
          maxLength={MAX_TEXT_LENGTH}
          minLineCount={12}
          findError={(text) => (text.trim() === '' ? t('common:errors.required') : undefined)}
        />
      )}
    </RecordEditor>
  );
}
