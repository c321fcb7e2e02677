import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errorMessages';
import { FormInput } from '@/components/forms/FormInput';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { extractDigits } from '@/utils/text';

type CpfSheetProps = {
  title: string;
  onSave: (cpf: string) => Promise<void>;
  onSkip: () => void;
  onDismiss: () => void;
};

/** Asks for one CPF of a patient's record. Open it through `useOverlay`. */
export function CpfSheet({ title, onSave, onSkip, onDismiss }: CpfSheetProps): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const form = useForm({ defaultValues: { cpf: '' } });
  const { isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit(async ({ cpf }) => {
    try {
      await onSave(extractDigits(cpf));
      onDismiss();
    } catch (error) {
      form.setError('cpf', { message: translateError(error) });
    }
  });

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <FormInput
        control={form.control}
        name="cpf"
        kind="cpf"
        label={t('issue.cpf')}
        hint={t('issue.cpfHint')}
        inputProps={{ autoFocus: true }}
      />
      <ActionButton label={t('common:actions.save')} isBusy={isSubmitting} onPress={submitForm} />
      <ActionButton variant="plain" label={t('issue.skipPatient')} onPress={onSkip} />
    </BottomSheet>
  );
}
