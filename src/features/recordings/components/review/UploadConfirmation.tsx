import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAccountCalendar } from '@/sync/useAccount';

import { CutConfirmation } from './CutConfirmation';
import { StatusLayout } from './StatusLayout';
import type { LocalRecording } from '../../local/LocalRecordingStore';
import { useRecordingClient } from '../../local/useRecordingClient';
import { STATE_APPEARANCES } from '../../recordingList';
import { findOverrunSession, getLastCheckpoint, MAX_DURATION_MS } from '../../timeline';
import { useNeighboringSessions } from '../../useNeighboringSessions';

// The native timer and the timeline measure the limit separately.
const LIMIT_TOLERANCE_MS = 5000;

/** A recording that the user did not stop, or that ran into the next session. */
export function UploadConfirmation({ recording }: { recording: LocalRecording }): ReactNode {
  const { t } = useTranslation('recordings');
  const { store } = useRecordingClient();
  const { toLocal } = useAccountCalendar();
  const { id, session, timeline } = recording;
  const sessionsQuery = useNeighboringSessions(timeline);
  const { time: endTime, durationMs } = getLastCheckpoint(timeline);

  if (!sessionsQuery.data) {
    return <FallbackScreen query={sessionsQuery} />;
  }
  const overrunSession = findOverrunSession(timeline, session.patient, sessionsQuery.data);
  if (overrunSession) {
    return <CutConfirmation recording={recording} overrunSession={overrunSession} />;
  }
  const message =
    durationMs >= MAX_DURATION_MS - LIMIT_TOLERANCE_MS
      ? t('confirmation.limitMessage')
      : t('confirmation.message', { time: toLocal(endTime).time });
  return (
    <StatusLayout
      recordingId={id}
      session={session}
      durationMs={durationMs}
      headline={{ ...STATE_APPEARANCES.unconfirmed, title: t('confirmation.title'), message }}
      footer={
        <ActionButton
          icon="cloud-upload-outline"
          label={t('confirmation.send')}
          onPress={() => store.updateRecording(id, { stage: 'queued' })}
        />
      }
    />
  );
}
