import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import type { Session } from '@/features/scheduling/queries';
import { isSessionOpen } from '@/features/scheduling/sessionStatus';
import { useAccountCalendar } from '@/sync/useAccount';

import { isDiscarded, useSessionRecordings } from '../recordingList';
import { useRecordingStart } from '../useRecordingStart';

/** A session that was marked done as it began can still be recorded on its day. */
export function RecordSessionButton({ session }: { session: Session }): ReactNode {
  const { label, openRecorder } = useRecordingStart(session);
  const { currentDate, toLocal } = useAccountCalendar();
  const isDoneToday = session.status === 'done' && toLocal(session.start).date === currentDate;
  const isRecorded = useSessionRecordings(session.id).some(
    (item) => item.state !== 'recording' && !isDiscarded(item),
  );
  return (
    (isSessionOpen(session) || isDoneToday) && (
      <ActionButton
        icon="mic"
        variant={isDoneToday || isRecorded ? 'secondary' : 'primary'}
        label={label}
        onPress={openRecorder}
      />
    )
  );
}
