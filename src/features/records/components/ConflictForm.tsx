import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { FormScreen } from '@/components/forms/FormScreen';
import { Banner } from '@/components/ui/Banner';

import { ConflictChoice, type ConflictChoices } from './ConflictChoice';
import {
  buildFields,
  findDifferingFieldNames,
  type RevisionMetadata,
  type TextFieldName,
} from '../textFields';

type Resolution<Text> = Text & { revision_id: string; base_revision_id: string; conflicting_text?: Text };

type ConflictFormProps<Name extends TextFieldName> = {
  fieldNames: readonly Name[];
  localText: Record<NoInfer<Name>, string>;
  remoteText: Record<NoInfer<Name>, string> & RevisionMetadata;
  refetchRemoteText: () => Promise<unknown>;
  saveResolution: (edit: Resolution<Record<NoInfer<Name>, string>>) => Promise<void>;
};

/** Shows both texts of each field that differs. Local text that is not chosen is saved as an earlier revision. */
export function ConflictForm<Name extends TextFieldName>({
  fieldNames,
  localText,
  remoteText,
  refetchRemoteText,
  saveResolution,
}: ConflictFormProps<Name>): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const form = useForm<ConflictChoices>();
  const differingNames = findDifferingFieldNames(fieldNames, localText, remoteText);

  async function saveChoices(choices: ConflictChoices): Promise<void> {
    const hasUnchosenLocalText = differingNames.some((name) => choices[name] === 'remote');
    try {
      await saveResolution({
        ...buildFields(fieldNames, (name) => (choices[name] === 'remote' ? remoteText : localText)[name]),
        revision_id: randomUUID(),
        base_revision_id: remoteText.revision_id,
        conflicting_text: hasUnchosenLocalText
          ? buildFields(fieldNames, (name) => localText[name])
          : undefined,
      });
    } catch (error) {
      if (hasErrorCode(error, 'revision_conflict')) {
        await refetchRemoteText();
      }
      throw error;
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('conflict.title')}
      submitLabel={t('conflict.save')}
      successMessage={t('common:saved')}
      keepsDraft
      onSubmit={saveChoices}
    >
      <Banner
        tone="info"
        icon="git-compare-outline"
        message={t(differingNames.length > 0 ? 'conflict.explanation' : 'conflict.identical')}
      />
      {differingNames.map((name) => (
        <ConflictChoice
          key={name}
          control={form.control}
          name={name}
          texts={{ local: localText[name], remote: remoteText[name] }}
        />
      ))}
    </FormScreen>
  );
}
