import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPendingSync } from '@/sync/useOutbox';

import { Chip } from '../ui/Chip';

/** Shows "pending sync" while a write to the row is in the outbox, and `children` otherwise. */
export function PendingSyncChip({ rowId, children }: { rowId: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return useIsPendingSync(rowId) ? (
    <Chip tone="neutral" icon="cloud-upload-outline" label={t('sync.pending')} />
  ) : (
    children
  );
}
