import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { BrandMark } from '@/components/ui/BrandMark';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';

import { useAuthenticator } from '../AuthenticatorProvider';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation('accounts');
  const authenticator = useAuthenticator();

  // Otherwise Android's back button would close the screens under the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen glow="warm">
        <Column isFlexible align="center" justify="center" gap="md" style={styles.content}>
          <BrandMark />
          <SplitTitle text={t('lock.title')} isCentered />
          <Typography color="textSecondary" isCentered>
            {t('lock.message')}
          </Typography>
        </Column>
        <ScreenFooter>
          <ActionButton icon="lock-open-outline" label={t('lock.unlock')} onPress={onUnlock} />
          <ActionButton
            variant="plain"
            label={t('lock.usePassword')}
            onPress={() => authenticator.requirePassword()}
          />
        </ScreenFooter>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.xxl } });
