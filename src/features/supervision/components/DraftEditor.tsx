import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, SUBMIT_CANCELLED } from '@/components/forms/FormScreen';
import { useDraftForm } from '@/components/forms/useDraftForm';
import { Screen } from '@/components/layout/Screen';
import { useDialogs } from '@/components/overlays/useDialogs';
import { Banner } from '@/components/ui/Banner';
import { type StoredDraft, useStoredDraft } from '@/sync/useStoredDraft';

import { findPersonalIdentifier, type PersonalIdentifier } from '../personalIdentifiers';

export type EditorProps<Values> = {
  title: string;
  /** Contains the id of the row or of its parent, so that deleting that row removes the draft. */
  draftName: string;
  savedValues: Values;
  /** `savedValues` is as it was when the editor opened. */
  onSave: (values: Values, savedValues: Values) => Promise<void>;
  /** The default goes back. */
  onSaved?: () => void;
};

type DraftEditorProps<Values extends FieldValues> = EditorProps<Values> & {
  /** Returns the text that must not identify anyone. */
  getAnonymousText?: (values: Values) => string;
  children: (control: Control<Values>) => ReactNode;
};

type IdentifierWarningProps<Values extends FieldValues> = {
  control: Control<Values>;
  getText: (values: Values) => string;
};

function IdentifierWarning<Values extends FieldValues>({
  control,
  getText,
}: IdentifierWarningProps<Values>): ReactNode {
  const { t } = useTranslation('supervision');
  const identifier = findPersonalIdentifier(useWatch({ control, compute: getText }));
  return (
    identifier && (
      <Banner
        tone="warning"
        icon="eye-off-outline"
        message={t(`identifiers.${identifier.kind}`, { text: identifier.text })}
      />
    )
  );
}

function DraftForm<Values extends FieldValues>({
  draft,
  title,
  savedValues: latestSavedValues,
  onSave,
  onSaved,
  getAnonymousText,
  children,
}: DraftEditorProps<Values> & { draft: StoredDraft<Values> }): ReactNode {
  const { t } = useTranslation(['supervision', 'common']);
  const { askConfirmation } = useDialogs();
  const [savedValues] = useState(latestSavedValues);
  const [isRestored, setIsRestored] = useState(draft.initialValues !== undefined);
  const form = useDraftForm(draft, savedValues);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('draft.discardQuestion'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:discardChanges.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset(savedValues);
      setIsRestored(false);
    }
  }

  function confirmIdentifier({ kind, text }: PersonalIdentifier): Promise<boolean> {
    return askConfirmation({
      title: t('identifiers.question'),
      message: t(`identifiers.${kind}`, { text }),
      confirmLabel: t('identifiers.saveAnyway'),
      cancelLabel: t('common:discardChanges.keep'),
      isDestructive: true,
    });
  }

  async function saveValues(values: Values): Promise<unknown> {
    const identifier = getAnonymousText && findPersonalIdentifier(getAnonymousText(values));
    if (identifier && !(await confirmIdentifier(identifier))) {
      return SUBMIT_CANCELLED;
    }
    await onSave(values, savedValues);
    return draft.removeValues();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={saveValues}
      onSubmitted={onSaved}
      keepsDraft
    >
      {isRestored && (
        <Banner tone="info" icon="create-outline" message={t('draft.restored')} onPress={discardDraft} />
      )}
      {children(form.control)}
      {getAnonymousText && <IdentifierWarning control={form.control} getText={getAnonymousText} />}
    </FormScreen>
  );
}

/** A form screen that keeps a draft, and warns when its text holds a CPF or a phone number. */
export function DraftEditor<Values extends FieldValues>(props: DraftEditorProps<Values>): ReactNode {
  const draft = useStoredDraft<Values>(`supervision/${props.draftName}`);
  return draft ? <DraftForm {...props} draft={draft} /> : <Screen glow="warm">{null}</Screen>;
}
