import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

import type { DocumentSummary } from '../queries';

const STATUS_ICONS: Record<DocumentSummary['status'], { icon: IconName; tone: Tone }> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  sent: { icon: 'time-outline', tone: 'info' },
  signed: { icon: 'checkmark', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  revoked: { icon: 'close', tone: 'neutral' },
  expired: { icon: 'hourglass-outline', tone: 'warning' },
  not_delivered: { icon: 'alert-circle-outline', tone: 'danger' },
};

type DocumentStatusChipProps = { documentId: string; status: DocumentSummary['status'] };

export function DocumentStatusChip({ documentId, status }: DocumentStatusChipProps): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <PendingSyncChip rowId={documentId}>
      <Chip {...STATUS_ICONS[status]} label={t(`statuses.${status}`)} />
    </PendingSyncChip>
  );
}
