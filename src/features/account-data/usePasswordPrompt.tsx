import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPassword } from '@/components/forms/FormPassword';
import { showSubmitError } from '@/components/forms/submitErrors';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Typography } from '@/components/ui/Typography';
import { playCommitHaptic } from '@/utils/haptics';

type PasswordPrompt = {
  message: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** A rejection is shown on the sheet, which stays open. */
  onSubmit: (body: { password: string }) => Promise<void>;
};

function PasswordSheet({ prompt, onClose }: { prompt: PasswordPrompt; onClose: () => void }): ReactNode {
  const { t } = useTranslation('accountData');
  const form = useForm({ defaultValues: { password: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await prompt.onSubmit(values);
      playCommitHaptic();
      onClose();
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  return (
    <BottomSheet title={t('passwordPrompt.title')} onDismiss={onClose}>
      <Typography color="textSecondary">{prompt.message}</Typography>
      <FormPassword
        control={form.control}
        name="password"
        label={t('passwordPrompt.label')}
        inputProps={{ autoFocus: true, enterKeyHint: 'go', onSubmitEditing: () => submitForm() }}
      />
      {errors.root?.message !== undefined && <Banner tone="danger" message={errors.root.message} />}
      <ActionButton
        label={prompt.submitLabel}
        variant={prompt.isDestructive ? 'danger' : 'primary'}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}

/** Returns a function that opens a sheet for an action that needs the account's password. */
export function usePasswordPrompt(): (prompt: PasswordPrompt) => void {
  const openOverlay = useOverlay();
  return (prompt) => void openOverlay((close) => <PasswordSheet prompt={prompt} onClose={close} />);
}
