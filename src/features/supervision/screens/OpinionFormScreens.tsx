import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormTextCard } from '@/components/forms/FormTextCard';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { pickChanges } from '@/utils/rows';

import { CaseAliasCard } from '../components/CaseAliasCard';
import { DraftEditor, type EditorProps } from '../components/DraftEditor';
import { MAX_TEXT_LENGTH } from '../limits';
import { caseByIdQuery, opinionByIdQuery } from '../queries';
import { useRowById } from '../useRowById';
import { createOpinionWrite, type OpinionFields, updateOpinionWrite } from '../writes/opinionWrites';

function OpinionEditor({
  caseAlias,
  ...editorProps
}: EditorProps<OpinionFields> & { caseAlias: string }): ReactNode {
  const { t } = useTranslation(['supervision', 'common']);
  return (
    <DraftEditor {...editorProps} getAnonymousText={({ body }) => body}>
      {(control) => (
        <>
          <CaseAliasCard alias={caseAlias} />
          <FormDateTime control={control} name="date" mode="date" label={t('date')} />
          <FormTextCard
            control={control}
            name="body"
            label={t('opinions.body')}
            placeholder={t('opinions.bodyPlaceholder')}
            maxLength={MAX_TEXT_LENGTH}
            minLineCount={10}
            findError={(text) => (text.trim() === '' ? t('common:errors.required') : undefined)}
          />
        </>
      )}
    </DraftEditor>
  );
}

export function NewOpinionScreen({ navigation, route: { params } }: ScreenProps<'NewOpinion'>): ReactNode {
  const { t } = useTranslation('supervision');
  const { currentDate } = useAccountCalendar();
  const outbox = useOutbox();
  const [id] = useState(() => randomUUID());
  const caseQuery = useRowById(caseByIdQuery, params.caseId);
  if (!caseQuery.data) {
    return <FallbackScreen query={caseQuery} />;
  }
  const { alias } = caseQuery.data;
  return (
    <OpinionEditor
      title={t('opinions.newTitle')}
      caseAlias={alias}
      draftName={`new-opinion/${params.caseId}`}
      savedValues={{ date: currentDate, body: '' }}
      onSave={(values) =>
        outbox.submitWrite(createOpinionWrite, { id, case: params.caseId, case_alias: alias, ...values })
      }
      onSaved={() => navigation.replace('Opinion', { opinionId: id })}
    />
  );
}

export function EditOpinionScreen({ route: { params } }: ScreenProps<'EditOpinion'>): ReactNode {
  const { t } = useTranslation('supervision');
  const outbox = useOutbox();
  const query = useRowById(opinionByIdQuery, params.opinionId);
  const opinion = query.data;
  if (!opinion) {
    return <FallbackScreen query={query} />;
  }
  return (
    <OpinionEditor
      title={t('opinions.editTitle')}
      caseAlias={opinion.case_alias}
      draftName={`opinion/${opinion.case}/${opinion.id}`}
      savedValues={{ date: opinion.date, body: opinion.body }}
      onSave={(values, savedValues) =>
        outbox.submitWrite(updateOpinionWrite, { id: opinion.id, changes: pickChanges(savedValues, values) })
      }
    />
  );
}
