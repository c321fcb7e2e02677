import type { ReactNode } from 'react';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen, type DraftFormScreenProps } from '@/components/forms/DraftFormScreen';
import { SUBMIT_CANCELLED } from '@/components/forms/FormScreen';
import { useDialogs } from '@/components/overlays/useDialogs';
import { IconAvatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { SIZE } from '@/theme';

import { ENTITY_APPEARANCES, type EntityKind } from '../entityKinds';
import { findPersonalIdentifier, type PersonalIdentifier } from '../personalIdentifiers';

export type EditorProps<Values extends FieldValues> = Pick<
  DraftFormScreenProps<Values>,
  'title' | 'draftName' | 'savedValues' | 'storesOnlyChanges' | 'onSubmit' | 'onSubmitted'
>;

type SupervisionEditorProps<Values extends FieldValues> = EditorProps<Values> & {
  subjectKind: EntityKind;
  subjectName: string;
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

/** An editor that warns when its text holds a CPF or a phone number. */
export function SupervisionEditor<Values extends FieldValues>({
  subjectKind,
  subjectName,
  getAnonymousText,
  onSubmit,
  children,
  ...screenProps
}: SupervisionEditorProps<Values>): ReactNode {
  const { t } = useTranslation(['supervision', 'common']);
  const { askConfirmation } = useDialogs();

  function confirmIdentifier({ kind, text }: PersonalIdentifier): Promise<boolean> {
    return askConfirmation({
      title: t('identifiers.question'),
      message: t(`identifiers.${kind}`, { text }),
      confirmLabel: t('identifiers.saveAnyway'),
      cancelLabel: t('common:discardChanges.keep'),
      isDestructive: true,
    });
  }

  async function submitValues(values: Values, savedValues: Values): Promise<unknown> {
    const identifier = getAnonymousText && findPersonalIdentifier(getAnonymousText(values));
    if (identifier && !(await confirmIdentifier(identifier))) {
      return SUBMIT_CANCELLED;
    }
    return onSubmit(values, savedValues);
  }

  return (
    <DraftFormScreen
      {...screenProps}
      subject={{
        name: subjectName,
        avatar: <IconAvatar {...ENTITY_APPEARANCES[subjectKind]} size={SIZE.touchTarget} />,
      }}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={submitValues}
    >
      {(control) => (
        <>
          {children(control)}
          {getAnonymousText && <IdentifierWarning control={control} getText={getAnonymousText} />}
        </>
      )}
    </DraftFormScreen>
  );
}
