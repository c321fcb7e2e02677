import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStorageError } from '@/sync/useStorageError';
import { type StoredDraft, useStoredDraft } from '@/sync/useStoredDraft';

import { FormScreen, SUBMIT_CANCELLED } from './FormScreen';
import { type DraftFormOptions, useDraftForm } from './useDraftForm';
import { Screen } from '../layout/Screen';
import { useDialogs } from '../overlays/useDialogs';
import { CircleButton } from '../ui/CircleButton';
import { ListRow } from '../ui/ListRow';

export type DraftFormScreenProps<Values extends FieldValues> = DraftFormOptions & {
  title: string;
  /** Who or what the text is about. */
  subject: { name: string; avatar: ReactNode };
  draftName: string;
  savedValues: Values;
  submitLabel: string;
  successMessage?: string;
  /** `savedValues` is as it was when the editor opened. Returning `SUBMIT_CANCELLED` keeps the draft. */
  onSubmit: (values: Values, savedValues: Values) => Promise<unknown>;
  onSubmitted?: () => void;
  children: (control: Control<Values>) => ReactNode;
};

function DraftForm<Values extends FieldValues>({
  draft,
  subject,
  savedValues: latestSavedValues,
  storesOnlyChanges,
  onSubmit,
  children,
  ...formScreenProps
}: Omit<DraftFormScreenProps<Values>, 'draftName'> & { draft: StoredDraft<Partial<Values>> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const storageError = useStorageError();
  const [savedValues] = useState(latestSavedValues);
  const form = useDraftForm<Values>(draft, savedValues, { storesOnlyChanges });
  const hasDraft = useFormState({ control: form.control }).isDirty || draft.initialValues !== undefined;

  async function submitDraft(values: Values): Promise<unknown> {
    const result = await onSubmit(values, savedValues);
    return result === SUBMIT_CANCELLED ? result : draft.removeValues();
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardChanges.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.removeValues();
      navigation.goBack();
    }
  }

  return (
    <FormScreen {...formScreenProps} form={form} keepsDraft onSubmit={submitDraft}>
      <ListRow
        title={subject.name}
        subtitle={t(hasDraft && !storageError ? 'drafts.stored' : 'drafts.hint')}
        leading={subject.avatar}
        trailing={
          hasDraft && <CircleButton icon="trash-outline" label={t('drafts.discard')} onPress={discardDraft} />
        }
      />
      {children(form.control)}
    </FormScreen>
  );
}

/** An editor that stores a draft on each change. Closing it keeps the draft; saving or discarding removes it. */
export function DraftFormScreen<Values extends FieldValues>({
  draftName,
  ...formProps
}: DraftFormScreenProps<Values>): ReactNode {
  const draft = useStoredDraft<Partial<Values>>(draftName);
  return draft ? <DraftForm<Values> {...formProps} draft={draft} /> : <Screen glow="warm">{null}</Screen>;
}
