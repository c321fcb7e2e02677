import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { DraftFormScreen, type DraftFormScreenProps } from '@/components/forms/DraftFormScreen';
import { SUBMIT_CANCELLED } from '@/components/forms/FormScreen';
import { Avatar } from '@/components/ui/Avatar';
import { usePatient } from '@/features/patients/queries';
import { SIZE } from '@/theme';

type RecordEditorProps<Values extends FieldValues> = Omit<
  DraftFormScreenProps<Values>,
  'subject' | 'submitLabel'
> & {
  patientId: string;
  /** Called when the server answers 412. The draft stays stored until the conflict is resolved. */
  onConflict?: (values: Values) => void;
};

/** An editor of a note or of the formulation. */
export function RecordEditor<Values extends FieldValues>({
  patientId,
  onSubmit,
  onConflict,
  ...screenProps
}: RecordEditorProps<Values>): ReactNode {
  const { t } = useTranslation('records');
  const name = usePatient(patientId).data?.name ?? '';

  async function submitValues(values: Values, savedValues: Values): Promise<unknown> {
    try {
      return await onSubmit(values, savedValues);
    } catch (error) {
      if (!onConflict || !hasErrorCode(error, 'revision_conflict')) {
        throw error;
      }
      onConflict(values);
      return SUBMIT_CANCELLED;
    }
  }

  return (
    <DraftFormScreen
      {...screenProps}
      subject={{ name, avatar: <Avatar name={name} size={SIZE.touchTarget} /> }}
      submitLabel={t('save')}
      onSubmit={submitValues}
    />
  );
}
