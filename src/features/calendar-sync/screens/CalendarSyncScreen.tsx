import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';

import { CalendarIllustration } from '../components/CalendarIllustration';
import { CalendarNotice } from '../components/CalendarNotice';
import { ConnectionCard } from '../components/ConnectionCard';
import { SyncRules } from '../components/SyncRules';
import { calendarStatusQuery, isConnectionLost } from '../queries';
import { useCalendarActions } from '../useCalendarActions';

export function CalendarSyncScreen(): ReactNode {
  const { t } = useTranslation('calendarSync');
  const { askConfirmation } = useDialogs();
  const isPaused = useAccount().deletion_requested_at !== null;
  const { connect, disconnect, sync, consentFailure } = useCalendarActions();
  const query = useServerQuery(calendarStatusQuery);
  const calendar = query.data;
  if (!calendar) {
    return <FallbackScreen query={query} />;
  }
  const isConnected = calendar.status === 'connected';
  const isLost = isConnectionLost(calendar.status);
  const isDisabled = isPaused || !calendar.is_available;

  async function confirmDisconnection(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('disconnection.title'),
      message: t('disconnection.message'),
      confirmLabel: t('disconnection.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      disconnect.run();
    }
  }

  return (
    <Screen>
      <ScreenHeader exit="back" title={t('title')} />
      <ScreenContent onRefresh={query.refetch}>
        <SyncBanner />
        <CalendarNotice calendar={calendar} consentFailure={consentFailure} isPaused={isPaused} />
        {isConnected ? (
          <ConnectionCard calendar={calendar} isPaused={isPaused} />
        ) : (
          <>
            <CalendarIllustration />
            <Typography color="textSecondary" isCentered>
              {t('introduction')}
            </Typography>
          </>
        )}
        <SyncRules />
        {isLost && (
          <ActionButton
            variant="plain"
            label={t('disconnection.keep')}
            isBusy={disconnect.isRunning}
            onPress={disconnect.run}
          />
        )}
        {isConnected && (
          <ActionButton
            variant="danger"
            label={t('disconnection.action')}
            isBusy={disconnect.isRunning}
            onPress={confirmDisconnection}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        {isConnected ? (
          <ActionButton
            icon="sync-outline"
            label={t('syncNow')}
            isBusy={!isDisabled && (sync.isRunning || calendar.is_syncing)}
            isDisabled={isDisabled}
            onPress={sync.run}
          />
        ) : (
          <ActionButton
            icon="link-outline"
            label={t(isLost ? 'reconnect' : 'connect')}
            isBusy={connect.isRunning}
            isDisabled={isDisabled}
            onPress={connect.run}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
