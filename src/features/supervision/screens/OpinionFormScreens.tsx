import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormTextCard } from '@/components/forms/FormTextCard';
import type { ScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { pickChanges } from '@/utils/rows';

import { SupervisionEditor, type EditorProps } from '../components/SupervisionEditor';
import { MAX_TEXT_LENGTH } from '../limits';
import { caseByIdQuery, opinionByIdQuery } from '../queries';
import { createOpinionWrite, type OpinionFields, updateOpinionWrite } from '../writes/opinionWrites';

function OpinionEditor({
  caseAlias,
  ...editorProps
}: EditorProps<OpinionFields> & { caseAlias: string }): ReactNode {
  const { t } = useTranslation(['supervision', 'common']);
  return (
    <SupervisionEditor
      {...editorProps}
      subjectKind="cases"
      subjectName={caseAlias}
      getAnonymousText={({ body }) => body}
    >
      {(control) => (
        <>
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
    </SupervisionEditor>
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
      onSubmit={(values) =>
        outbox.submitWrite(createOpinionWrite, { id, case: params.caseId, case_alias: alias, ...values })
      }
      onSubmitted={() => navigation.replace('Opinion', { opinionId: id })}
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
      storesOnlyChanges
      savedValues={{ date: opinion.date, body: opinion.body }}
      onSubmit={(values, savedValues) =>
        outbox.submitWrite(updateOpinionWrite, { id: opinion.id, changes: pickChanges(savedValues, values) })
      }
    />
  );
}
