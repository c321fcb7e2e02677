import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody } from '@/api/client';
import { useServerAction } from '@/components/data/useServerAction';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useToast } from '@/components/overlays/ToastProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useSyncClient } from '@/sync/SyncClient';
import { useAccount } from '@/sync/useAccount';
import { playCommitHaptic } from '@/utils/haptics';

import { DeletionCountdownCard } from '../components/DeletionCountdownCard';
import { usePasswordPrompt } from '../usePasswordPrompt';

const EFFECTS = [
  { key: 'deletion.effects.stop', icon: 'pause-outline', tone: 'warning' },
  { key: 'deletion.effects.grace', icon: 'arrow-undo-outline', tone: 'info' },
  { key: 'deletion.effects.purge', icon: 'trash-outline', tone: 'danger' },
] as const;

export function AccountDeletionScreen({ navigation }: ScreenProps<'AccountDeletion'>): ReactNode {
  const { t } = useTranslation('accountData');
  const client = useSyncClient();
  const showToast = useToast();
  const promptForPassword = usePasswordPrompt();
  const purgeAt = useAccount().purge_at;
  const cancellation = useServerAction(async (api) => {
    client.setAccount(await readBody(api.DELETE('/account/deletion')));
    playCommitHaptic();
    showToast({ message: t('deletion.cancelled') });
  });

  function requestDeletion(): void {
    promptForPassword({
      message: t('deletion.passwordMessage'),
      submitLabel: t('deletion.confirm'),
      isDestructive: true,
      onSubmit: async (body) =>
        client.setAccount(await readBody(client.api.POST('/account/deletion', { body }))),
    });
  }

  return (
    <Screen glow="warm">
      <ScreenHeader title={t('deletion.title')} exit="back" />
      <ScreenContent key={purgeAt}>
        {purgeAt !== null && <DeletionCountdownCard purgeAt={purgeAt} />}
        <Card gap="md" isHighlighted={purgeAt === null}>
          <SplitTitle text={t('deletion.dutyTitle')} variant="heading" />
          <Typography color="textSecondary">{t('deletion.dutyText')}</Typography>
          <ActionButton
            variant={purgeAt === null ? 'primary' : 'link'}
            icon="download-outline"
            label={t('deletion.export')}
            onPress={() => navigation.navigate('AccountExport')}
          />
        </Card>
        <RowGroup label={t('deletion.effects.label')}>
          {EFFECTS.map(({ key, ...appearance }) => (
            <InfoRow key={key} {...appearance} title={t(`${key}.title`)} text={t(`${key}.text`)} />
          ))}
        </RowGroup>
        <Typography variant="secondary" isCentered>
          {t('deletion.subscriptionNote')}
        </Typography>
      </ScreenContent>
      <ScreenFooter>
        {purgeAt === null ? (
          <ActionButton variant="danger" label={t('deletion.start')} onPress={requestDeletion} />
        ) : (
          <ActionButton
            label={t('deletion.cancel')}
            isBusy={cancellation.isRunning}
            onPress={cancellation.run}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
