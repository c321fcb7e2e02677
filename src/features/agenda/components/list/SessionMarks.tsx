import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Chip } from '@/components/ui/Chip';
import { SessionRiskChip } from '@/features/assessments/components/SessionRiskChip';
import { SessionRecordingChip } from '@/features/recordings/components/SessionRecordingChip';
import type { Session } from '@/features/scheduling/queries';
import { useOutboxState } from '@/sync/useOutbox';

/** The chips that a session has beside its status. Most sessions have none. */
export function SessionMarks({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('agenda');
  const isQueuedSeries = useOutboxState((state) =>
    state.pendingItems.some(({ createdId }) => createdId === session.series),
  );
  return (
    <>
      <SessionRiskChip session={session} />
      <SessionRecordingChip session={session} />
      {isQueuedSeries && (
        <Chip
          tone="neutral"
          icon="repeat"
          label={t('sessionCount', { count: session.series_session_count ?? 1 })}
        />
      )}
      <PendingSyncChip rowId={session.id} />
    </>
  );
}
