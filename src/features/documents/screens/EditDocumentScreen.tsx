import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormSwitch } from '@/components/forms/FormChoices';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextCard } from '@/components/forms/FormTextCard';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import { StepProgress } from '../components/StepProgress';
import { documentQuery, type PatientDocument } from '../queries';
import { MAX_BODY_LENGTH } from '../templates';
import { type DraftText, updateDraftWrite } from '../writes';

function DraftForm({ document, onSaved }: { document: PatientDocument; onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const outbox = useOutbox();
  const { body, has_recording_clause } = document;
  const form = useForm<DraftText>({ defaultValues: { body, has_recording_clause } });

  function saveDraft(text: DraftText): Promise<void> {
    return outbox.submitWrite(updateDraftWrite, {
      documentId: document.id,
      patientId: document.patient,
      text,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('editor.title')}
      submitLabel={t('editor.submit')}
      onSubmit={saveDraft}
      onSubmitted={onSaved}
    >
      <StepProgress step="text" />
      <Banner
        tone="info"
        icon="information-circle-outline"
        message={t(`templates.${document.template}.rule`)}
      />
      {document.template === 'contract' && (
        <RowGroup>
          <FormSwitch
            control={form.control}
            name="has_recording_clause"
            label={t('editor.recordingClause')}
            description={t('editor.recordingClauseHint')}
          />
        </RowGroup>
      )}
      <FormTextCard
        control={form.control}
        name="body"
        label={t('editor.body')}
        placeholder={t('editor.placeholder')}
        maxLength={MAX_BODY_LENGTH}
        minLineCount={8}
        findError={(text) => (text.trim() ? undefined : t('common:errors.required'))}
      />
    </FormScreen>
  );
}

export function EditDocumentScreen({ navigation, route }: ScreenProps<'EditDocument'>): ReactNode {
  const query = useServerQuery(documentQuery, route.params.documentId);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  return <DraftForm document={query.data} onSaved={() => navigation.popTo('DocumentDetail', route.params)} />;
}
