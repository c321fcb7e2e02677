import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormInput } from '@/components/forms/FormInput';
import { FormTextCard } from '@/components/forms/FormTextCard';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { pickChanges } from '@/utils/rows';

import { SupervisionEditor, type EditorProps } from '../components/SupervisionEditor';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { caseByIdQuery } from '../queries';
import { type CaseFields, createCaseWrite, updateCaseWrite } from '../writes/caseWrites';

function CaseEditor(props: EditorProps<CaseFields>): ReactNode {
  const { t } = useTranslation('supervision');
  return (
    <SupervisionEditor
      {...props}
      subjectKind="cases"
      subjectName={t('cases.subtitle')}
      getAnonymousText={({ alias, summary }) => `${alias}\n${summary}`}
    >
      {(control) => (
        <>
          <FormInput
            control={control}
            name="alias"
            label={t('cases.alias')}
            hint={t('cases.aliasHint')}
            maxLength={MAX_NAME_LENGTH}
          />
          <FormTextCard
            control={control}
            name="summary"
            label={t('cases.summary')}
            placeholder={t('cases.summaryPlaceholder')}
            maxLength={MAX_TEXT_LENGTH}
            minLineCount={8}
          />
        </>
      )}
    </SupervisionEditor>
  );
}

export function NewCaseScreen({ navigation }: ScreenProps<'NewSupervisionCase'>): ReactNode {
  const { t } = useTranslation('supervision');
  const outbox = useOutbox();
  const [id] = useState(() => randomUUID());
  return (
    <CaseEditor
      title={t('cases.newTitle')}
      draftName="new-case"
      savedValues={{ alias: '', summary: '' }}
      onSubmit={(values) => outbox.submitWrite(createCaseWrite, { id, ...values })}
      onSubmitted={() => navigation.replace('SupervisionCase', { caseId: id })}
    />
  );
}

export function EditCaseScreen({ route: { params } }: ScreenProps<'EditSupervisionCase'>): ReactNode {
  const { t } = useTranslation('supervision');
  const outbox = useOutbox();
  const query = useRowById(caseByIdQuery, params.caseId);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  const { id, alias, summary } = query.data;
  return (
    <CaseEditor
      title={t('cases.editTitle')}
      draftName={`case/${id}`}
      storesOnlyChanges
      savedValues={{ alias, summary }}
      onSubmit={(values, savedValues) =>
        outbox.submitWrite(updateCaseWrite, { id, changes: pickChanges(savedValues, values) })
      }
    />
  );
}
