import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { createApiClient } from '@/api/client';
import { FormInput } from '@/components/forms/FormInput';
import { showSubmitError } from '@/components/forms/submitErrors';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAvatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useServices } from '@/services/Services';
import { SPACING } from '@/theme';
import { playCommitHaptic } from '@/utils/haptics';

// Keeps the button above the keyboard.
const KEYBOARD_OFFSET = 110;

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useTranslation('accounts');
  const { network } = useServices();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (body) => {
    try {
      await createApiClient(network).POST('/auth/password-reset', { body });
      playCommitHaptic();
      setRecipient(body.email);
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  return (
    <Screen glow="warm">
      <ScreenHeader exit="back" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {recipient === undefined ? (
          <>
            <Column gap="md" style={styles.introduction}>
              <BrandMark />
              <SplitTitle text={t('reset.title')} />
              <Typography color="textSecondary">{t('reset.message')}</Typography>
            </Column>
            <Card gap="md">
              <FormInput
                control={form.control}
                name="email"
                kind="email"
                label={t('reset.email')}
                inputProps={{
                  autoComplete: 'username',
                  enterKeyHint: 'send',
                  onSubmitEditing: () => submitForm(),
                }}
              />
              {errors.root?.message !== undefined && <Banner tone="danger" message={errors.root.message} />}
              <ActionButton label={t('reset.submit')} isBusy={isSubmitting} onPress={submitForm} />
            </Card>
          </>
        ) : (
          <>
            <Column gap="md" aria-live="polite" style={styles.introduction}>
              <IconAvatar icon="mail-unread-outline" tone="success" size={64} />
              <SplitTitle text={t('reset.sentTitle')} />
              <Typography>{t('reset.sentMessage', { email: recipient })}</Typography>
              <Typography color="textSecondary">{t('reset.sentHint')}</Typography>
            </Column>
            <ActionButton label={t('reset.backToSignIn')} onPress={() => navigation.goBack()} />
            <ActionButton variant="plain" label={t('reset.resend')} onPress={() => setRecipient(undefined)} />
          </>
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  introduction: { marginHorizontal: SPACING.sm, marginBottom: SPACING.lg },
});
