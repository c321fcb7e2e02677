import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { CircleButton } from '@/components/ui/CircleButton';
import type { WriteDefinition } from '@/sync/definitions';
import { removeDraftsOfRow } from '@/sync/drafts';
import { useSyncClient } from '@/sync/SyncClient';
import { playCommitHaptic } from '@/utils/haptics';

import type { EntityKind } from '../entityKinds';

type DetailHeaderProps = {
  kind: EntityKind;
  rowId: string;
  deleteWrite: WriteDefinition<{ id: string }>;
  onEdit: () => void;
};

/** The back, delete and edit buttons of a detail screen. */
export function DetailHeader({ kind, rowId, deleteWrite, onEdit }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation(['supervision', 'common']);
  const navigation = useNavigation();
  const { outbox, store } = useSyncClient();
  const { askConfirmation } = useDialogs();
  const showToast = useToast();

  async function deleteRow(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t(`${kind}.deleteQuestion`),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await outbox.queueWrite(deleteWrite, { id: rowId });
      await removeDraftsOfRow(store, rowId);
      playCommitHaptic();
      showToast({ message: t(`${kind}.deleted`) });
    }
  }

  return (
    <ScreenHeader exit="back">
      <CircleButton icon="trash-outline" label={t(`${kind}.delete`)} onPress={deleteRow} />
      <CircleButton icon="create-outline" label={t(`${kind}.edit`)} onPress={onEdit} />
    </ScreenHeader>
  );
}
