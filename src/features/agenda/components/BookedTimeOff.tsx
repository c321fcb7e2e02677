import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { useToast } from '@/components/overlays/ToastProvider';
import { IconAvatar } from '@/components/ui/Avatar';
import { CircleButton } from '@/components/ui/CircleButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { timeOffQuery } from '@/features/scheduling/queries';
import { createTimeOffWrite, deleteTimeOffWrite, formatPeriod } from '@/features/scheduling/timeOffWrites';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

export function BookedTimeOff(): ReactNode {
  const { t } = useTranslation('agenda');
  const outbox = useOutbox();
  const showToast = useToast();
  const periods = useServerQuery(timeOffQuery).data ?? [];

  async function removePeriod(period: Schemas['TimeOff']): Promise<void> {
    await outbox.queueWrite(deleteTimeOffWrite, period);
    showToast({ message: t('timeOff.removed'), onUndo: () => outbox.queueWrite(createTimeOffWrite, period) });
  }

  if (periods.length === 0) {
    return null;
  }
  return (
    <RowGroup label={t('timeOff.booked')}>
      {periods.map((period) => (
        <ListRow
          key={period.id}
          title={formatPeriod(period)}
          leading={<IconAvatar icon="airplane-outline" tone="info" />}
          trailing={
            <CircleButton
              icon="trash-outline"
              label={t('timeOff.remove', { period: formatPeriod(period) })}
              onPress={() => removePeriod(period)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
