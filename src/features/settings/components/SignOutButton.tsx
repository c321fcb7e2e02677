import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAuthenticator } from '@/features/accounts/AuthenticatorProvider';
import { useUnsentRecordings } from '@/features/recordings/useUnsentRecordings';
import { useSyncClient } from '@/sync/SyncClient';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('settings');
  const authenticator = useAuthenticator();
  const { outbox, store } = useSyncClient();
  const { recordingCount, eraseRecordings } = useUnsentRecordings();
  const { askConfirmation } = useDialogs();

  async function listUnsentWork(): Promise<string[]> {
    const changeCount = outbox.state.getState().items.length;
    const draftCount = (await store.listNames('drafts')).length;
    return [
      changeCount > 0 && t('signOut.changes', { count: changeCount }),
      draftCount > 0 && t('signOut.drafts', { count: draftCount }),
      recordingCount > 0 && t('signOut.recordings', { count: recordingCount }),
    ].filter((text) => text !== false);
  }

  async function confirmSignOut(): Promise<void> {
    const unsentWork = await listUnsentWork();
    const hasUnsentWork = unsentWork.length > 0;
    const isConfirmed = await askConfirmation({
      title: t('signOut.title'),
      message: hasUnsentWork
        ? t('signOut.unsentMessage', { unsentWork: unsentWork.join(', ') })
        : t('signOut.message'),
      confirmLabel: t(hasUnsentWork ? 'signOut.confirmLoss' : 'signOut.action'),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) {
      await eraseRecordings();
      await authenticator.signOut();
    }
  }

  return (
    <ActionButton
      variant="secondary"
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
