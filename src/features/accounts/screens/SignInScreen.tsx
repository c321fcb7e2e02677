import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Schemas } from '@/api/client';
import { translateError } from '@/api/errorMessages';
import { getAccessFailure, NetworkError } from '@/api/errors';
import { FormInput } from '@/components/forms/FormInput';
import { FormPassword } from '@/components/forms/FormPassword';
import { Screen } from '@/components/layout/Screen';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useServices } from '@/services/Services';
import { SPACING } from '@/theme';

import { useAuthenticator, useAuthState } from '../AuthenticatorProvider';

// Keeps the button above the keyboard from either field.
const KEYBOARD_OFFSET = 190;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { network } = useServices();
  const authenticator = useAuthenticator();
  const authState = useAuthState();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<
    Schemas['CredentialsRequest']
  >({
    defaultValues: { email: '', password: '' },
  });
  const submitError = formState.errors.root;
  const accessFailure = authState.status === 'signedOut' && !formState.isSubmitted && authState.accessFailure;
  const isSubscriptionInactive = [accessFailure, submitError?.type].includes('subscription_inactive');

  const submitForm = handleSubmit((values) =>
    authenticator.signIn(values).catch((error: unknown) => {
      setError('root', {
        type: error instanceof NetworkError ? 'network' : (getAccessFailure(error) ?? 'server'),
        message: translateError(error),
      });
    }),
  );

  return (
    <Screen glow="warm">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm" style={styles.brand}>
          <BrandMark />
          <SplitTitle text={t('signIn.appName')} variant="display" separator="" />
          <Typography color="textSecondary">{t('signIn.tagline')}</Typography>
        </Column>
        <Card gap="md" style={styles.card}>
          <FormInput
            control={control}
            name="email"
            kind="email"
            label={t('signIn.email')}
            inputProps={{
              autoComplete: 'username',
              enterKeyHint: 'next',
              onSubmitEditing: () => setFocus('password'),
            }}
          />
          <FormPassword
            control={control}
            name="password"
            label={t('signIn.password')}
            inputProps={{ enterKeyHint: 'go', onSubmitEditing: () => submitForm() }}
          />
          {accessFailure === 'token_rejected' && <Banner tone="info" message={t('signIn.tokenRejected')} />}
          {accessFailure === 'subscription_inactive' && (
            <Banner tone="danger" message={t('common:errors.subscription_inactive')} />
          )}
          {submitError?.message !== undefined && <Banner tone="danger" message={submitError.message} />}
          <ActionButton
            label={t(submitError?.type === 'network' ? 'common:actions.retry' : 'signIn.submit')}
            isBusy={formState.isSubmitting}
            onPress={submitForm}
          />
        </Card>
        <Column>
          {isSubscriptionInactive && (
            <ActionButton
              variant="plain"
              icon="open-outline"
              label={t('signIn.openMyData')}
              onPress={() => Linking.openURL(`${network.apiUrl}/my-data`)}
            />
          )}
          <ActionButton
            variant="plain"
            label={t('signIn.resetPassword')}
            onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
          />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  brand: { marginHorizontal: SPACING.sm, marginBottom: SPACING.xl },
  card: { paddingVertical: SPACING.lg },
});
