import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { FormScreen, SUBMIT_CANCELLED } from '@/components/forms/FormScreen';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Avatar } from '@/components/ui/Avatar';
import { CircleButton } from '@/components/ui/CircleButton';
import { ListRow } from '@/components/ui/ListRow';
import { usePatient } from '@/features/patients/queries';
import type { StoredDraft } from '@/sync/useStoredDraft';

type DraftFormScreenProps<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  draft: StoredDraft<Values>;
  patientId: string;
  title: string;
  submitLabel: string;
  successMessage?: string;
  onSubmit: (values: Values) => Promise<void>;
  /** Called when the server answers 412. The draft stays stored until the conflict is resolved. */
  onConflict?: (values: Values) => void;
  children: ReactNode;
};

/** An editor of one patient's text. Closing it keeps the draft; saving or discarding removes it. */
export function DraftFormScreen<Values extends FieldValues>({
  draft,
  patientId,
  onSubmit,
  onConflict,
  children,
  ...formScreenProps
}: DraftFormScreenProps<Values>): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const patientName = usePatient(patientId).data?.name ?? '';
  const { isDirty } = useFormState({ control: formScreenProps.form.control });
  const hasDraft = isDirty || draft.initialValues !== undefined;

  async function submitDraft(values: Values): Promise<unknown> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!onConflict || !hasErrorCode(error, 'revision_conflict')) {
        throw error;
      }
      onConflict(values);
      return SUBMIT_CANCELLED;
    }
    return draft.removeValues();
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:discardChanges.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.removeValues();
      navigation.goBack();
    }
  }

  return (
    <FormScreen {...formScreenProps} keepsDraft onSubmit={submitDraft}>
      <ListRow
        title={patientName}
        subtitle={t(hasDraft ? 'drafts.stored' : 'drafts.hint')}
        leading={<Avatar name={patientName} size={44} />}
        trailing={
          hasDraft && <CircleButton icon="trash-outline" label={t('drafts.discard')} onPress={discardDraft} />
        }
      />
      {children}
    </FormScreen>
  );
}
